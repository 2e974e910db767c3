import { BUILTIN_FOODS } from '../../domain/foods/catalog';
import type { Food } from '../../domain/foods/food';
import { createFoodIndex, matchFood, searchFoods } from '../../domain/foods/search';
import { createTermSet, splitTerms } from '../../domain/foods/terms';
import { formatShare, type ReportRow } from '../report';
import { CONFUSABLE_LABELS } from './labels/confusable-labels';
import { ORDINARY_QUERIES } from './labels/ordinary-queries';
import { REGIONAL_NAMES } from './labels/regional-names';
import { TUNING_QUERIES } from './labels/tuning-queries';
import { readCsvRows } from './read-csv';
import { createFuseSearch, type SearchFunction } from './search-baseline';

const index = createFoodIndex(BUILTIN_FOODS);

/** A match that loses one of these terms has changed the FODMAP content. */
const SIGNIFICANT_TERMS =
  createTermSet(`garlic onion shallot leek lactose gluten infused honey wheat rye milk cream
  apple pear mango mushroom bean cashew pistachio breaded battered stuffed sauce soup juice syrup`);

function reportMatches(
  metric: string,
  outcomes: readonly ('right' | 'wrong' | 'missed')[],
  target?: string,
): ReportRow {
  const countOutcomes = (expected: string): number =>
    outcomes.filter((outcome) => outcome === expected).length;
  const share = formatShare(countOutcomes('right'), outcomes.length);
  return {
    metric,
    result: `${share}; ${countOutcomes('wrong')} wrong, ${countOutcomes('missed')} missed`,
    target,
  };
}

function scoreLabelled(food: Food | null | undefined, acceptedIds: string): 'right' | 'wrong' | 'missed' {
  if (!food) return acceptedIds === '' ? 'right' : 'missed';
  return acceptedIds.split(' ').includes(food.id) ? 'right' : 'wrong';
}

function reportSearch(
  metric: string,
  queries: Record<string, string>,
  search: SearchFunction,
  target?: string,
): ReportRow {
  const outcomes = Object.entries(queries).map(([query, ids]) => scoreLabelled(search(query)[0], ids));
  return reportMatches(metric, outcomes, target);
}

/** Scores a label that has no expected food. Only a match that loses a significant term can be counted as wrong. */
function scoreUnlabelled(label: string): 'right' | 'wrong' | 'missed' {
  const food = matchFood(index, label);
  if (!food) return 'missed';
  const foodTerms = createTermSet([food.name, food.category, ...food.aliases].join(' '));
  return splitTerms(label).some((term) => SIGNIFICANT_TERMS.has(term) && !foodTerms.has(term))
    ? 'wrong'
    : 'right';
}

export async function evaluateSearch(inputDirectory: string): Promise<ReportRow[]> {
  const readQueries = async (fileName: string): Promise<string[]> =>
    (await readCsvRows<'query'>(inputDirectory, fileName)).map(({ query }) => query);
  const recipeNames = await readQueries('food_queries.csv');
  const surveyNames = await readQueries('food_queries_nhanes.csv');
  const search: SearchFunction = (query) => searchFoods(index, query);
  const foundCount = recipeNames.filter((name) => search(name).length > 0).length;

  return [
    reportSearch('Right food first, ordinary queries', ORDINARY_QUERIES, search, '95%'),
    reportSearch('Right food first, tuning queries', TUNING_QUERIES, search),
    reportSearch('Fuse.js, ordinary queries', ORDINARY_QUERIES, createFuseSearch(BUILTIN_FOODS)),
    {
      metric: 'Recipe ingredient names with a search result',
      result: formatShare(foundCount, recipeNames.length),
    },
    reportMatches('Recipe ingredient names matched', recipeNames.map(scoreUnlabelled), '85%'),
    reportMatches('Dietary survey names matched', surveyNames.map(scoreUnlabelled)),
    reportMatches(
      'Confusable labels matched or refused correctly',
      Object.entries(CONFUSABLE_LABELS).map(([label, ids]) => scoreLabelled(matchFood(index, label), ids)),
    ),
    reportMatches(
      'Regional names matched or refused correctly',
      Object.entries(REGIONAL_NAMES).map(([label, ids]) => scoreLabelled(matchFood(index, label), ids)),
    ),
  ];
}
