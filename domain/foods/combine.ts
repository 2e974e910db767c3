import { removeFloatError, sumNumbers } from '../numbers';
import { mapSubgroups } from '../subgroups';
import type { FoodComposition, IngredientFlag } from './food';
import { calculatePortionAmounts } from './portion';

export interface Ingredient {
  food: FoodComposition;
  portionG: number;
}

function mergeFlags(ingredients: readonly Ingredient[]): IngredientFlag[] {
  const flags = ingredients.flatMap(({ food }) => food.flags);
  return [...new Map(flags.map((flag) => [`${flag.subgroup}:${flag.ingredient}`, flag])).values()];
}

/**
 * Returns the composition of a whole batch. `totalWeightG` is its finished weight, by default the sum of the
 * portions. A subgroup that is unknown in any ingredient is unknown in the batch.
 */
export function combineIngredients(
  ingredients: readonly Ingredient[],
  totalWeightG = sumNumbers(ingredients.map(({ portionG }) => portionG)),
): Pick<FoodComposition, 'refServingG' | 'amountsG' | 'isNeverLow' | 'flags'> {
  if (ingredients.length === 0) throw new RangeError('ingredients must not be empty');
  if (!(totalWeightG > 0)) throw new RangeError(`totalWeightG must be above 0, received ${totalWeightG}`);

  const portionAmounts = ingredients.map(({ food, portionG }) => calculatePortionAmounts(food, portionG));
  return {
    refServingG: totalWeightG,
    amountsG: mapSubgroups((subgroup) => {
      const amountsG = portionAmounts.map((amounts) => amounts[subgroup]);
      return amountsG.every((amountG) => amountG !== null) ? removeFloatError(sumNumbers(amountsG)) : null;
    }),
    isNeverLow: ingredients.some(({ food }) => food.isNeverLow),
    flags: mergeFlags(ingredients),
  };
}
