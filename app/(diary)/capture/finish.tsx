export { FinishMealScreen as default } from '../../../components/capture/FinishMealScreen';
