export { MyFoodsScreen as default } from '../../../components/custom-food/MyFoodsScreen';
