import { clampNumber, removeFloatError, roundTo } from '../numbers';
import { createGramsFieldSchema } from '../parsing/decimal';
import { mapSubgroups, type SubgroupAmounts } from '../subgroups';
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

export function calculatePortionAmounts(
  { amountsG, refServingG }: Pick<FoodComposition, 'amountsG' | 'refServingG'>,
  portionG: number,
): SubgroupAmounts {
  return mapSubgroups((subgroup) => {
    const amountG = amountsG[subgroup];
    return amountG === null ? null : removeFloatError((portionG / refServingG) * amountG);
  });
}
