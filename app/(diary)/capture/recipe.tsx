export { RecipeScreen as default } from '../../../components/capture/RecipeScreen';
