export { FoodSheet as default } from '../../../../components/food/FoodSheet';
