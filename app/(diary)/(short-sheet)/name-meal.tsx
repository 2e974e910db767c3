export { NameMealSheet as default } from '../../../components/meal/NameMealSheet';
