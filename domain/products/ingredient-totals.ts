import type { FoodIndex } from '../foods/search';
import { sumNumbers } from '../numbers';
import { mapSubgroups, type SubgroupTotals } from '../subgroups';
import { hasSourceNote, type LabelIngredient } from './ingredient';
import { findComposition, type IngredientComposition } from './ingredient-composition';
import { listExceptions, matchSignals } from './ingredient-flags';
import { estimateShares, WHOLE_PRODUCT, type Share } from './ingredient-shares';
import { isMixtureName, listSignificantTerms } from './ingredient-vocabulary';

/** What some ingredients add to 100 g of the product. */
export interface IngredientTotals {
  amountsG: SubgroupTotals;
  /** The amounts if every ingredient had its largest possible share. */
  maxAmountsG: SubgroupTotals;
  /** The weight of the ingredients whose amount of each subgroup is unknown. */
  unknownWeightG: SubgroupTotals;
  /** The label's words for those ingredients. */
  unknownTexts: string[];
  weightG: number;
  solidsG: number;
  stapleWeightG: number;
  /** The weight of everything except water, salt, additives, fat and protein. */
  carbohydrateSourceWeightG: number;
}

interface TotalsContext {
  index: FoodIndex;
  saltPercent: number;
}

/** An ingredient is present even when the stated percentages leave no room for it. */
const MIN_INGREDIENT_WEIGHT_G = 0.01;
const CARBOHYDRATE_SOURCE_KINDS = ['carbohydrate', 'staple', 'food'];

function createTotals(
  text: string,
  composition: IngredientComposition | null,
  share: Share,
): IngredientTotals {
  const weightG = Math.max(share.percent, MIN_INGREDIENT_WEIGHT_G);
  const amountsPer100G = composition?.amountsPer100G ?? mapSubgroups(() => null);
  const kind = composition?.kind ?? 'food';
  return {
    amountsG: mapSubgroups((subgroup) => ((amountsPer100G[subgroup] ?? 0) * weightG) / 100),
    maxAmountsG: mapSubgroups((subgroup) => ((amountsPer100G[subgroup] ?? 0) * share.maxPercent) / 100),
    unknownWeightG: mapSubgroups((subgroup) => (amountsPer100G[subgroup] === null ? weightG : 0)),
    unknownTexts: Object.values(amountsPer100G).includes(null) ? [text] : [],
    weightG,
    solidsG: weightG * (composition?.solidsFraction ?? 1),
    stapleWeightG: kind === 'staple' ? weightG : 0,
    carbohydrateSourceWeightG: CARBOHYDRATE_SOURCE_KINDS.includes(kind) ? weightG : 0,
  };
}

function sumTotals(totals: readonly IngredientTotals[]): IngredientTotals {
  const sumBy = (getValue: (part: IngredientTotals) => number): number => sumNumbers(totals.map(getValue));
  return {
    amountsG: mapSubgroups((subgroup) => sumBy((part) => part.amountsG[subgroup])),
    maxAmountsG: mapSubgroups((subgroup) => sumBy((part) => part.maxAmountsG[subgroup])),
    unknownWeightG: mapSubgroups((subgroup) => sumBy((part) => part.unknownWeightG[subgroup])),
    unknownTexts: totals.flatMap((part) => part.unknownTexts),
    weightG: sumBy((part) => part.weightG),
    solidsG: sumBy((part) => part.solidsG),
    stapleWeightG: sumBy((part) => part.stapleWeightG),
    carbohydrateSourceWeightG: sumBy((part) => part.carbohydrateSourceWeightG),
  };
}

/** A parent and its children are the same weight seen twice, so each subgroup takes the larger amount. */
function mergeParentAndChildren(parent: IngredientTotals, children: IngredientTotals): IngredientTotals {
  return {
    ...parent,
    amountsG: mapSubgroups((subgroup) => Math.max(parent.amountsG[subgroup], children.amountsG[subgroup])),
    maxAmountsG: mapSubgroups((subgroup) =>
      Math.max(parent.maxAmountsG[subgroup], children.maxAmountsG[subgroup]),
    ),
    unknownWeightG: mapSubgroups((subgroup) =>
      Math.max(parent.unknownWeightG[subgroup], children.unknownWeightG[subgroup]),
    ),
    unknownTexts: [...parent.unknownTexts, ...children.unknownTexts],
    carbohydrateSourceWeightG: Math.max(parent.carbohydrateSourceWeightG, children.carbohydrateSourceWeightG),
  };
}

/** True when the children say only where the parent comes from: "cheddar (milk, salt)", "oil (palm, olive)". */
function isDescribedByParent(ingredient: LabelIngredient, { kind }: IngredientComposition): boolean {
  const isRefined = ['fat', 'additive', 'carbohydrate'].includes(kind);
  const isExplained = isRefined || hasSourceNote(ingredient) || listExceptions(ingredient).length > 0;
  const hasChildSignal = matchSignals([ingredient]).some(({ signal }) => signal.subgroup !== 'uncertain');
  return isExplained && (hasSourceNote(ingredient) || !hasChildSignal);
}

/** False for "medlars (sunflower oil, preservative)", where the children are only additions to the parent. */
function isDescribedByChildren({ name, children }: LabelIngredient, childTotals: IngredientTotals): boolean {
  const childTerms = children.flatMap((child) => listSignificantTerms(child.name));
  return (
    isMixtureName(name) ||
    listSignificantTerms(name).some((term) => childTerms.includes(term)) ||
    (children.length > 1 && childTotals.carbohydrateSourceWeightG >= childTotals.weightG / 4)
  );
}

function calculateIngredientTotals(
  ingredient: LabelIngredient,
  share: Share,
  context: TotalsContext,
): IngredientTotals {
  const composition = ingredient.isEnglish ? findComposition(context.index, ingredient.name) : null;
  const ownTotals = createTotals(ingredient.text, composition, share);
  if (ingredient.children.length === 0) return ownTotals;
  if (composition && isDescribedByParent(ingredient, composition)) return ownTotals;

  const childTotals = calculateListTotals(ingredient.children, share, context);
  if (!composition && isDescribedByChildren(ingredient, childTotals)) return childTotals;
  return mergeParentAndChildren(ownTotals, childTotals);
}

function calculateListTotals(
  ingredients: readonly LabelIngredient[],
  whole: Share,
  context: TotalsContext,
): IngredientTotals {
  const shares = estimateShares(ingredients, whole, context.saltPercent);
  return sumTotals(
    ingredients.map((ingredient, index) =>
      calculateIngredientTotals(ingredient, shares[index] ?? whole, context),
    ),
  );
}

/** `saltPercent` is the label's stated salt, which limits every ingredient listed after salt. */
export function calculateTotals(
  index: FoodIndex,
  ingredients: readonly LabelIngredient[],
  saltPercent: number,
): IngredientTotals {
  return calculateListTotals(ingredients, WHOLE_PRODUCT, { index, saltPercent });
}
