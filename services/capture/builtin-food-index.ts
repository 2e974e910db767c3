import { BUILTIN_FOODS } from '../../domain/foods/catalog';
import { createFoodIndex, type FoodIndex } from '../../domain/foods/search';

let builtinFoodIndex: FoodIndex | undefined;

/** Builds the index on the first call. Product estimates never use the user's own foods. */
export function getBuiltinFoodIndex(): FoodIndex {
  builtinFoodIndex ??= createFoodIndex(BUILTIN_FOODS);
  return builtinFoodIndex;
}
