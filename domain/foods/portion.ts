import { clampNumber, removeFloatError, roundTo } from '../numbers';
import { createGramsFieldSchema } from '../parsing/decimal';
import { mapSubgroups, type Subgroup, type SubgroupAmounts } from '../subgroups';
import type { FoodComposition } from './food';

export const MIN_PORTION_G = 1;
export const MAX_PORTION_G = 2000;
/** The starting portion of an item that has no food to take a reference serving from. */
export const UNMATCHED_PORTION_G = 100;

export const portionFieldSchema = createGramsFieldSchema(MIN_PORTION_G, MAX_PORTION_G);

/** Rounds an estimated weight to 0.1 g within the allowed range. Typed portions are validated instead. */
export function clampPortion(portionG: number): number {
  return clampNumber(roundTo(portionG, 1), MIN_PORTION_G, MAX_PORTION_G);
}

type ServingAmounts = Pick<FoodComposition, 'amountsG' | 'refServingG'>;

/** Returns the unrounded grams of `subgroup` in a portion, or null if the food's amount is unknown. */
export function calculatePortionAmount(
  food: ServingAmounts,
  portionG: number,
  subgroup: Subgroup,
): number | null {
  const amountG = food.amountsG[subgroup];
  return amountG === null ? null : (portionG / food.refServingG) * amountG;
}

export function calculatePortionAmounts(food: ServingAmounts, portionG: number): SubgroupAmounts {
  return mapSubgroups((subgroup) => {
    const amountG = calculatePortionAmount(food, portionG, subgroup);
    return amountG && removeFloatError(amountG);
  });
}
