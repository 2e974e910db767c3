import type { Food, FoodComposition } from '../foods/food';
import { calculatePortionAmounts, clampPortion, MAX_PORTION_G, UNMATCHED_PORTION_G } from '../foods/portion';
import { ratePortion } from '../foods/rating';
import type { FoodIndex } from '../foods/search';
import { foldText } from '../foods/terms';
import { mapSubgroups } from '../subgroups';
import { getProductFoodId, listLookupCodes, type BarcodeInput } from './barcode';
import { createFlags } from './ingredient-flags';
import type { Product } from './product';
import { estimateProduct, mergeEstimates } from './product-estimate';

/** False for a record that holds only a name, which is no better than typing the food by hand. */
export function hasCompositionData({ ingredients, hasNutritionTable }: Product): boolean {
  return ingredients.length > 0 || hasNutritionTable;
}

/** Returns the first known name, followed by its brand unless the name already contains it. */
export function getProductName(products: readonly Product[]): string | null {
  const { name = null, brand = null } = products.find((product) => product.name !== null) ?? {};
  if (name === null) return null;
  const hasBrandSuffix = brand !== null && !foldText(name).includes(foldText(brand));
  return (hasBrandSuffix ? `${name} (${brand})` : name).replace(/[\s\p{Cc}]+/gu, ' ');
}

function findServing(products: readonly Product[]): number | null {
  const servingG = products
    .map((product) => product.servingG ?? 0)
    .find((weightG) => weightG > 0 && weightG <= MAX_PORTION_G);
  return servingG === undefined ? null : clampPortion(servingG);
}

/** Creates the food for one barcode. Earlier records take precedence, and later ones fill their gaps. */
export function createProductFood(index: FoodIndex, input: BarcodeInput, products: readonly Product[]): Food {
  const [primaryProduct] = products;
  if (!primaryProduct) throw new RangeError('products must not be empty');

  const servingG = findServing(products);
  const refServingG = servingG ?? UNMATCHED_PORTION_G;
  const { amounts, cutoffGroup, matches } = products
    .map((product) => estimateProduct(index, product, refServingG))
    .reduce(mergeEstimates);
  const amountsPer100G = mapSubgroups((subgroup) => amounts[subgroup].amountG);
  const composition: FoodComposition = {
    refServingG,
    amountsG: calculatePortionAmounts({ amountsG: amountsPer100G, refServingG: 100 }, refServingG),
    cutoffGroup,
    isNeverLow: matches.some(({ signal }) => signal.isNeverLow),
    flags: createFlags(matches),
  };
  const [barcode = input.barcode] = listLookupCodes(input);

  return {
    ...composition,
    id: getProductFoodId(input.barcode, input.barcodeType),
    name: getProductName(products) ?? `Product ${barcode}`,
    emoji: '🛒',
    source: primaryProduct.provider === 'Open Food Facts' ? 'barcode' : 'usda',
    category: 'Packaged foods',
    aliases: [],
    measures: servingG === null ? [] : [{ unit: 'serving', weightG: servingG }],
    rating: ratePortion(composition, refServingG).rating,
    provenance: mapSubgroups((subgroup) => ({
      basis: amounts[subgroup].basis,
      source: amounts[subgroup].source,
    })),
    barcode,
  };
}
