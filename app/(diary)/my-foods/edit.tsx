export { CustomFoodScreen as default } from '../../../components/custom-food/CustomFoodScreen';
