import { FOOD_CATEGORIES } from '../../constants/foods/categories';
import { buildCatalog } from './catalog-builder';
import type { Food } from './food';

export const BUILTIN_FOODS: Food[] = buildCatalog(FOOD_CATEGORIES);

const BUILTIN_FOODS_BY_ID = new Map(BUILTIN_FOODS.map((food) => [food.id, food]));

export function findBuiltinFood(id: string): Food | null {
  return BUILTIN_FOODS_BY_ID.get(id) ?? null;
}
