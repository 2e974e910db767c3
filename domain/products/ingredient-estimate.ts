import type { FoodComposition, Provenance } from '../foods/food';
import { ratePortion } from '../foods/rating';
import type { FoodIndex } from '../foods/search';
import { mapSubgroups, type Subgroup, type SubgroupTotals } from '../subgroups';
import { calculateTotals, type IngredientTotals } from './ingredient-totals';
import type { Product } from './product';

export interface AmountEstimate extends Provenance {
  /** Grams per 100 g, or null when unknown. */
  amountG: number | null;
}

export interface IngredientEstimate {
  amounts: Record<Subgroup, AmountEstimate>;
  cutoffGroup: FoodComposition['cutoffGroup'];
}

/** A list whose shares cannot reach this weight per 100 g is missing ingredients. */
const MIN_LISTED_WEIGHT_G = 80;
/** More carbohydrate than this needs an ingredient that supplies it. */
const MAX_UNEXPLAINED_CARBOHYDRATE_G = 5;
/** A partial sum is reported only if the ingredients left out weigh at most this much per 100 g. */
const MAX_UNKNOWN_WEIGHT_G = 25;
const MIN_STAPLE_WEIGHT_G = 50;
const MIN_DRY_SOLIDS_G = 50;
const TYPICAL_DRY_SOLIDS_G = 85;
const DRY_PRODUCT_PATTERN = /\b(dried|dehydrated|powder|crisps|jerky)\b/i;
const OLIGOSACCHARIDES: Subgroup[] = ['fructan', 'gos'];
const MAX_NAMED_INGREDIENT_COUNT = 3;

export function createUnknownAmount(source: string): AmountEstimate {
  return { amountG: null, basis: 'unknown', source };
}

/** Labels list "mango" for dried mango. The stated nutrients show how much water was removed. */
function getDryingFactor({ name, categories, nutrientsG }: Product, totals: IngredientTotals): number {
  const isDescribedAsDry = DRY_PRODUCT_PATTERN.test(`${name} ${categories.at(-1)}`);
  const solidsG = nutrientsG.solids ?? (isDescribedAsDry ? TYPICAL_DRY_SOLIDS_G : 0);
  return solidsG >= MIN_DRY_SOLIDS_G && totals.solidsG > 0 ? Math.max(solidsG / totals.solidsG, 1) : 1;
}

/** Lactose and fructose are sugars, so neither can exceed the stated total. */
function limitToSugars(amountsG: SubgroupTotals, { nutrientsG }: Product): SubgroupTotals {
  const sugarsG = nutrientsG.sugars ?? 100;
  return {
    ...amountsG,
    fructose: Math.min(amountsG.fructose, sugarsG),
    lactose: Math.min(amountsG.lactose, sugarsG),
  };
}

function isListIncomplete({ nutrientsG }: Product, totals: IngredientTotals): boolean {
  const hasUnexplainedCarbohydrate =
    totals.carbohydrateSourceWeightG === 0 && (nutrientsG.sugars ?? 0) > MAX_UNEXPLAINED_CARBOHYDRATE_G;
  return totals.weightG < MIN_LISTED_WEIGHT_G || hasUnexplainedCarbohydrate;
}

/** Fructans and GOS share one cut-off. The smaller of the two counts only if it is a real part of their sum. */
function isAtCutoff(
  subgroup: Subgroup,
  amountsG: SubgroupTotals,
  exceededSubgroups: readonly Subgroup[],
): boolean {
  const sharingSubgroups = OLIGOSACCHARIDES.includes(subgroup) ? OLIGOSACCHARIDES : [subgroup];
  return exceededSubgroups.some(
    (exceededSubgroup) =>
      sharingSubgroups.includes(exceededSubgroup) && amountsG[subgroup] >= amountsG[exceededSubgroup] / 3,
  );
}

function describeUnknownIngredients({ unknownTexts }: IngredientTotals): string {
  const texts = [...new Set(unknownTexts)];
  const otherCount = texts.length - MAX_NAMED_INGREDIENT_COUNT;
  const namedTexts = texts.slice(0, MAX_NAMED_INGREDIENT_COUNT).join(', ');
  return `No data for ${namedTexts}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

/** Estimates each subgroup from the ingredient list. `servingG` decides which uncertainties matter. */
export function estimateFromIngredients(
  index: FoodIndex,
  product: Product,
  servingG: number,
  hasFlags: boolean,
): IngredientEstimate {
  const totals = calculateTotals(index, product.ingredients, product.nutrientsG.salt ?? 0);
  const cutoffGroup = totals.stapleWeightG >= MIN_STAPLE_WEIGHT_G ? 'staple' : 'other';
  const dryingFactor = getDryingFactor(product, totals);
  const adjustAmounts = (amountsG: SubgroupTotals): SubgroupTotals =>
    limitToSugars(
      mapSubgroups((subgroup) => Math.min(amountsG[subgroup] * dryingFactor, 100)),
      product,
    );
  const listExceededSubgroups = (amountsG: SubgroupTotals): Subgroup[] =>
    ratePortion({ refServingG: 100, amountsG, cutoffGroup, isNeverLow: false, flags: [] }, servingG)
      .subgroups;

  const amountsG = adjustAmounts(totals.amountsG);
  const exceededSubgroups = listExceededSubgroups(amountsG);
  // Unstated shares matter only to a product that would otherwise be low.
  const wouldBeLow = exceededSubgroups.length === 0 && !hasFlags;
  const undecidedSubgroups = wouldBeLow ? listExceededSubgroups(adjustAmounts(totals.maxAmountsG)) : [];

  const amounts = mapSubgroups((subgroup): AmountEstimate => {
    if (product.ingredients.length === 0) return createUnknownAmount('No ingredient list');
    if (isListIncomplete(product, totals)) return createUnknownAmount('The ingredient list looks incomplete');

    const unknownWeightG = totals.unknownWeightG[subgroup];
    const amountG = amountsG[subgroup];
    if (unknownWeightG > 0) {
      // A partial sum is a lower bound, which is worth reporting once it reaches the cut-off.
      return isAtCutoff(subgroup, amountsG, exceededSubgroups) && unknownWeightG <= MAX_UNKNOWN_WEIGHT_G
        ? { amountG, basis: 'estimated', source: `At least this much. ${describeUnknownIngredients(totals)}` }
        : createUnknownAmount(describeUnknownIngredients(totals));
    }
    if (undecidedSubgroups.includes(subgroup))
      return createUnknownAmount('Depends on amounts that the label omits');
    return { amountG, basis: 'estimated', source: `From the ingredients in ${product.provider}` };
  });
  return { amounts, cutoffGroup };
}
