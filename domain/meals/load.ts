import { calculatePortionAmount } from '../foods/portion';
import { removeFloatError } from '../numbers';
import { mapSubgroups, SUBGROUPS, type Subgroup, type SubgroupTotals } from '../subgroups';
import type { FoodPortion } from './meal';

export interface Load {
  /** The sum of the known amounts. It is a lower bound when `uncountedItemCount` is above 0. */
  loadG: SubgroupTotals;
  /** Items that are unmatched or have at least one unknown amount. */
  uncountedItemCount: number;
  /** The subgroups for which at least one item has no amount. */
  incompleteSubgroups: Subgroup[];
}

export interface Contribution {
  label: string;
  emoji: string;
  portionG: number;
  amountG: number;
}

export function calculateLoad(items: readonly FoodPortion[]): Load {
  const sumsG = mapSubgroups(() => 0);
  const isIncomplete = mapSubgroups(() => false);
  let uncountedItemCount = 0;

  for (const { food, portionG } of items) {
    let isUncounted = false;
    for (const subgroup of SUBGROUPS) {
      const amountG = food && calculatePortionAmount(food, portionG, subgroup);
      if (amountG === null) {
        isIncomplete[subgroup] = true;
        isUncounted = true;
      } else {
        sumsG[subgroup] += amountG;
      }
    }
    if (isUncounted) uncountedItemCount += 1;
  }

  return {
    loadG: mapSubgroups((subgroup) => removeFloatError(sumsG[subgroup])),
    uncountedItemCount,
    incompleteSubgroups: SUBGROUPS.filter((subgroup) => isIncomplete[subgroup]),
  };
}

export function calculateMealsLoad(meals: readonly { items: readonly FoodPortion[] }[]): Load {
  return calculateLoad(meals.flatMap((meal) => meal.items));
}

/** Sums each food's share of `subgroup` over `items`, largest first. Foods that add nothing are omitted. */
export function listContributions(items: readonly FoodPortion[], subgroup: Subgroup): Contribution[] {
  const contributionsByFoodId = new Map<string, Contribution>();
  for (const { food, portionG } of items) {
    const amountG = food && calculatePortionAmount(food, portionG, subgroup);
    if (!food || !amountG) continue;
    const previous = contributionsByFoodId.get(food.id);
    contributionsByFoodId.set(food.id, {
      label: food.name,
      emoji: food.emoji,
      portionG: portionG + (previous?.portionG ?? 0),
      amountG: removeFloatError(amountG + (previous?.amountG ?? 0)),
    });
  }
  return [...contributionsByFoodId.values()].sort((first, second) => second.amountG - first.amountG);
}
