import {
  ADDED_POLYOL_PATTERN,
  LACTOSE_FREE_PATTERN,
  LOW_LACTOSE_CHEESES,
  SOY_SAUCE_EXCEPTION,
} from '../../constants/label-ingredients/signals';
import type { FoodIndex } from '../foods/search';
import { mapSubgroups, type Subgroup } from '../subgroups';
import { flattenIngredients, getIngredientName } from './ingredient';
import {
  createUnknownAmount,
  estimateFromIngredients,
  type AmountEstimate,
  type IngredientEstimate,
} from './ingredient-estimate';
import { listSignals, matchSignals, type SignalMatch } from './ingredient-flags';
import { CONJUNCTION_PATTERN } from './ingredient-vocabulary';
import type { Product } from './product';

export interface ProductEstimate extends IngredientEstimate {
  matches: SignalMatch[];
}

const CHEESE_OR_BUTTER_PATTERN = new RegExp(`\\b(?:cheeses?|butters?|${LOW_LACTOSE_CHEESES})\\b`, 'i');
const FERMENTED_CABBAGE_PATTERN = /sauerkraut|choucroute|kimchi/i;
/** A cheese or butter with at most this much sugar per 100 g has lost its milk's lactose. */
const MAX_LOW_LACTOSE_SUGARS_G = 1;

function isDescribedAs({ name, categories }: Product, pattern: RegExp): boolean {
  return pattern.test([name, ...categories].join(' '));
}

function isLowLactoseDairy(product: Product): boolean {
  const isCheeseOrButter = isDescribedAs(product, CHEESE_OR_BUTTER_PATTERN);
  return isCheeseOrButter && (product.nutrientsG.sugars ?? Infinity) <= MAX_LOW_LACTOSE_SUGARS_G;
}

/** "Noodles with soy sauce" also ends with the words, but is not the sauce. */
function isSoySauce({ name }: Product): boolean {
  const productName = getIngredientName(name ?? '');
  return SOY_SAUCE_EXCEPTION.pattern.test(productName) && !CONJUNCTION_PATTERN.test(productName);
}

/** A polyol total measures one polyol only when the label lists no other. */
function getPolyolFromTotal({ ingredients, nutrientsG }: Product, subgroup: Subgroup): number | null {
  const polyolNames = flattenIngredients(ingredients)
    .map(({ name }) => name)
    .filter((name) => ADDED_POLYOL_PATTERN.test(name));
  const isOnlyPolyol =
    polyolNames.length > 0 &&
    polyolNames.every(
      (name) =>
        listSignals(name)
          .map((signal) => signal.subgroup)
          .join() === subgroup,
    );
  return isOnlyPolyol ? (nutrientsG.polyols ?? null) : null;
}

function getStatedFructose({ nutrientsG: { fructose = null, glucose = null } }: Product): number | null {
  if (fructose === null || fructose === 0) return fructose;
  return glucose === null ? null : Math.max(fructose - glucose, 0);
}

/** Returns the grams per 100 g that the nutrition table states or implies. */
function getStatedAmount(product: Product, subgroup: Subgroup): number | null {
  const { sugars, lactose, sorbitol } = product.nutrientsG;
  const sugarFreeAmountG = sugars === 0 ? 0 : null;
  switch (subgroup) {
    case 'fructose':
      return getStatedFructose(product) ?? sugarFreeAmountG;
    case 'lactose':
      return lactose ?? sugarFreeAmountG;
    case 'sorbitol':
      return sorbitol ?? getPolyolFromTotal(product, subgroup);
    case 'mannitol':
      return getPolyolFromTotal(product, subgroup);
    default:
      return null;
  }
}

function isLactoseFree(product: Product, matches: readonly SignalMatch[]): boolean {
  const hasLactoseFreeIngredient = flattenIngredients(product.ingredients).some(({ name }) =>
    LACTOSE_FREE_PATTERN.test(name),
  );
  const hasOtherDairy = matches.some(({ signal }) => signal.subgroup === 'lactose');
  return product.isLabelledLactoseFree || (hasLactoseFreeIngredient && !hasOtherDairy);
}

/** Estimates grams per 100 g from the stated nutrients, else from the ingredients, and finds the flags. */
export function estimateProduct(index: FoodIndex, product: Product, servingG: number): ProductEstimate {
  const allMatches = matchSignals(product.ingredients, isSoySauce(product) ? [SOY_SAUCE_EXCEPTION] : []);
  const hasNoLactose = isLactoseFree(product, allMatches);
  const isMilkExempt = hasNoLactose || isLowLactoseDairy(product);
  const matches = allMatches.filter(({ signal }) => !isMilkExempt || signal.subgroup !== 'lactose');
  const { amounts, cutoffGroup } = estimateFromIngredients(index, product, servingG, matches.length > 0);

  const selectAmount = (subgroup: Subgroup): AmountEstimate => {
    const source = `The label, from ${product.provider}`;
    const statedAmountG = getStatedAmount(product, subgroup);
    if (statedAmountG !== null) return { amountG: statedAmountG, basis: 'label', source };
    if (subgroup === 'lactose' && hasNoLactose) return { amountG: 0, basis: 'label', source };
    // The label lists only cabbage and salt, but fermentation turns the cabbage's fructose into mannitol.
    if (subgroup === 'mannitol' && isDescribedAs(product, FERMENTED_CABBAGE_PATTERN))
      return createUnknownAmount('Fermenting cabbage makes mannitol');

    const estimate = amounts[subgroup];
    // Stated inulin leaves out the fructans of other ingredients, so it only raises the estimate.
    const inulinG = subgroup === 'fructan' ? (product.nutrientsG.inulin ?? 0) : 0;
    if (inulinG > (estimate.amountG ?? 0)) return { amountG: inulinG, basis: 'label', source };

    const match = matches.find(({ signal }) => signal.subgroup === subgroup);
    return match && estimate.amountG === 0 ? createUnknownAmount(`No data for ${match.text}`) : estimate;
  };
  return { amounts: mapSubgroups(selectAmount), cutoffGroup, matches };
}

/** Fills the unknown amounts of `primary` from another record of the same product, and keeps every flag. */
export function mergeEstimates(primary: ProductEstimate, secondary: ProductEstimate): ProductEstimate {
  const amounts = mapSubgroups((subgroup) => {
    const amount = secondary.amounts[subgroup];
    const isContradicted =
      amount.amountG === 0 && primary.matches.some(({ signal }) => signal.subgroup === subgroup);
    const isUsable = amount.amountG !== null && !isContradicted;
    return primary.amounts[subgroup].amountG === null && isUsable ? amount : primary.amounts[subgroup];
  });
  const newMatches = secondary.matches.filter(
    ({ signal }) => !primary.matches.some((match) => match.signal === signal),
  );
  return { ...primary, amounts, matches: [...primary.matches, ...newMatches] };
}
