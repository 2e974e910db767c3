export { MealReviewScreen as default } from '../../../components/meal/MealReviewScreen';
