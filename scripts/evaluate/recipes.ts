import type { ImportedRecipe } from '../../domain/api/recipe';
import { extractRecipe } from '../../server/recipe/extract';
import { loadBaselineExtractor } from '../recipes/baseline';
import { readLabelledPages, type LabelledPage } from '../recipes/labelled-pages';
import { formatShare, type ReportRow } from '../report';

const MEASURE_LABEL_PATTERN =
  /\b(?:cups?|tablespoons?|quarts?|pints?|gallons?|lit(?:re|er)s?|ounces?|pounds?|grams?)$/i;
const RANGE_PATTERN = /(\d+) ?(?:-|–|to) ?(\d+)/;

function getComparisonKey(ingredients: readonly string[]): string {
  return ingredients
    .map((line) =>
      line
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim(),
    )
    .join('\n');
}

function hasLabelledIngredients(page: LabelledPage, ingredients: readonly string[]): boolean {
  return getComparisonKey(ingredients) === getComparisonKey(page.ingredients);
}

/** Converts a label to this app's definition: null for a measure, and the lower end of a range. */
function getExpectedServings(page: LabelledPage, yieldText = ''): number | null {
  if (MEASURE_LABEL_PATTERN.test(page.yields ?? '')) return null;
  const [, lowerEnd, upperEnd] = RANGE_PATTERN.exec(yieldText) ?? [];
  return Number(upperEnd) === page.yield_count ? Number(lowerEnd) : page.yield_count;
}

function scoreServings(page: LabelledPage, recipe: ImportedRecipe | null): 'right' | 'wrong' | 'missing' {
  const servings = recipe?.servings ?? null;
  if (servings === getExpectedServings(page, recipe?.yieldText)) return 'right';
  return servings === null ? 'missing' : 'wrong';
}

export async function evaluateRecipes(inputDirectory: string): Promise<ReportRow[]> {
  const pages = await readLabelledPages(inputDirectory);
  const extractBaseline = await loadBaselineExtractor();
  const counts = { ingredients: 0, baselineIngredients: 0, right: 0, wrong: 0, missing: 0 };
  for (const page of pages) {
    const recipe = extractRecipe(page.html);
    if (hasLabelledIngredients(page, recipe?.ingredients ?? [])) counts.ingredients += 1;
    if (hasLabelledIngredients(page, await extractBaseline(page))) counts.baselineIngredients += 1;
    counts[scoreServings(page, recipe)] += 1;
  }

  const formatCount = (count: number): string => formatShare(count, pages.length);
  return [
    { metric: 'Ingredients right', result: formatCount(counts.ingredients), target: '85%' },
    { metric: 'Ingredients right, recipe-scrapers', result: formatCount(counts.baselineIngredients) },
    { metric: 'Servings right', result: formatCount(counts.right), target: '75%' },
    { metric: 'Servings wrong', result: formatCount(counts.wrong), target: 'at most 5%' },
    { metric: 'Servings left to the user', result: formatCount(counts.missing) },
  ];
}
