import { SUBSTITUTE_GROUPS } from '../../constants/foods/substitute-groups';
import { findBuiltinFood } from './catalog';
import type { Food } from './food';

/** Returns up to three low foods that can replace `food`, closest first. Empty when none is known. */
export function findSubstitutes(food: Pick<Food, 'id'>): Food[] {
  const group = SUBSTITUTE_GROUPS.find(({ foodIds }) => foodIds.includes(food.id));
  return group?.substituteIds.flatMap((id) => findBuiltinFood(id) ?? []) ?? [];
}
