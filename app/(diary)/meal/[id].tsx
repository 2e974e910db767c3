export { MealDetailScreen as default } from '../../../components/meal/MealDetailScreen';
