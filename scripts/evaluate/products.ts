import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILTIN_FOODS } from '../../domain/foods/catalog';
import { foodRatingSchema, type Food } from '../../domain/foods/food';
import { createFoodIndex } from '../../domain/foods/search';
import { sumNumbers } from '../../domain/numbers';
import { estimateShares, WHOLE_PRODUCT } from '../../domain/products/ingredient-shares';
import { openFoodFactsResponseSchema } from '../../domain/products/open-food-facts';
import type { Product } from '../../domain/products/product';
import { createProductFood, hasCompositionData } from '../../domain/products/product-food';
import { hasUnknownAmount, SUBGROUPS } from '../../domain/subgroups';
import { formatShare, type ReportRow } from '../report';

interface EvaluatedProduct {
  product: Product;
  food: Food;
  /** The ingredient ids from Open Food Facts' own parser, which serve as the reference. */
  taxonomyIds: string[];
}

const NEVER_LOW_ID_PATTERN = /^en:.*\b(onion|garlic|shallot|inulin|chicory|oligofructose)\b(?!-oil)/;

function listTaxonomyIds(responseText: string): string[] {
  return [...responseText.matchAll(/"id": ?"([^"]+)"/g)].map(([, id = '']) => id);
}

/** Hides the stated percentages of a list and returns the error of each estimate, in percentage points. */
function listShareErrors({ ingredients, nutrientsG }: Product): number[] {
  const maskedIngredients = ingredients.map((ingredient) => ({ ...ingredient, percent: null }));
  const shares = estimateShares(maskedIngredients, WHOLE_PRODUCT, nutrientsG.salt ?? 0);
  return ingredients.flatMap(({ percent }, index) =>
    percent === null ? [] : [Math.abs(percent - (shares[index]?.percent ?? 0))],
  );
}

function formatMatching<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): string {
  return formatShare(items.filter(isMatch).length, items.length);
}

function createRows(results: readonly EvaluatedProduct[]): ReportRow[] {
  const listedResults = results.filter(({ product }) => product.ingredients.length > 0);
  const listedFoods = listedResults.map(({ food }) => food);
  const hasNeverLowId = ({ taxonomyIds }: EvaluatedProduct): boolean =>
    taxonomyIds.some((id) => NEVER_LOW_ID_PATTERN.test(id));
  const shareErrors = listedResults.flatMap(({ product }) => listShareErrors(product));
  const ratingCounts = foodRatingSchema.options.map(
    (rating) => `${results.filter(({ food }) => food.rating === rating).length} ${rating}`,
  );

  return [
    { metric: 'Ratings of one serving', result: ratingCounts.join(', ') },
    {
      metric: 'Onion, garlic or inulin flagged when the reference has it',
      result: formatMatching(listedResults.filter(hasNeverLowId), ({ food }) => food.isNeverLow),
      target: '100%',
    },
    {
      metric: 'Onion, garlic or inulin flagged when the reference has none',
      result: formatMatching(
        listedResults.filter((result) => !hasNeverLowId(result)),
        ({ food }) => food.isNeverLow,
      ),
    },
    {
      metric: 'Ingredient lists with all six amounts',
      result: formatMatching(listedFoods, ({ amountsG }) => !hasUnknownAmount(amountsG)),
    },
    {
      metric: 'Amounts known, over all ingredient lists',
      result: formatMatching(
        listedFoods.flatMap(({ amountsG }) => SUBGROUPS.map((subgroup) => amountsG[subgroup])),
        (amountG) => amountG !== null,
      ),
    },
    {
      metric: 'Mean error of an ingredient share, with percentages hidden',
      result: `${(sumNumbers(shareErrors) / shareErrors.length).toFixed(1)} points (n=${shareErrors.length})`,
    },
  ];
}

/** Evaluates the Open Food Facts response bodies in `off_products/`, each named after its barcode. */
export async function evaluateProducts(inputDirectory: string): Promise<ReportRow[]> {
  const productDirectory = path.join(inputDirectory, 'off_products');
  const fileNames = (await readdir(productDirectory)).filter((fileName) => fileName.endsWith('.json'));
  const index = createFoodIndex(BUILTIN_FOODS);

  const results: EvaluatedProduct[] = [];
  for (const fileName of fileNames) {
    const responseText = await readFile(path.join(productDirectory, fileName), 'utf8');
    const product = openFoodFactsResponseSchema.parse(JSON.parse(responseText));
    if (!product || !hasCompositionData(product)) continue;
    const food = createProductFood(index, { barcode: path.basename(fileName, '.json') }, [product]);
    results.push({ product, food, taxonomyIds: listTaxonomyIds(responseText) });
  }
  return [
    { metric: 'Responses that hold a product', result: formatShare(results.length, fileNames.length) },
    ...createRows(results),
  ];
}
