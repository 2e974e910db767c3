import { COMMON_FOOD_WORDS } from '../../constants/matching/common-foods';
import type { Food } from './food';
import type { FoodIndex, IndexedFood, IndexedName } from './food-index';
import { matchFood, MAX_LABEL_LENGTH } from './match';
import { isNeutralTerm, isQualifierTerm } from './qualifiers';
import { findSimilarWords } from './spelling';
import { createTermSet, getTerm, splitTerms, splitWords } from './terms';

export { createFoodIndex, type FoodIndex } from './food-index';
export { matchFood } from './match';

const MAX_RESULT_COUNT = 50;
/** No name has more words, so a longer query can only be a label with neutral words, or a whole meal. */
const MAX_QUERY_WORD_COUNT = 7;
const MAX_SUGGESTION_COUNT = 3;
const COMMON_TERMS = createTermSet(COMMON_FOOD_WORDS);
const STOP_WORDS = new Set(['and', 'with', 'or', 'in', 'on', 'of', 'the']);

/** The ranking costs of a name. The food with the cheapest name comes first. */
const COSTS = {
  prefix: 0.8,
  uncommonPrefix: 0.4,
  perMissingLetter: 0.02,
  perEdit: 3,
  wordFromOtherName: 2,
  unmatchedMainTerm: 1,
  unmatchedQualifier: 0.3,
  unmatchedHead: 0.5,
  alias: 0.2,
  builtinFood: 0.1,
};

/** The indexed words that one query word may stand for, with the cost of each. */
type WordCosts = Map<string, number>;

function findPrefixCosts(index: FoodIndex, word: string): WordCosts {
  const costs: WordCosts = new Map();
  for (const completion of index.namesByWord.atPrefix(word).keys()) {
    const rarityCost = COMMON_TERMS.has(completion) ? 0 : COSTS.uncommonPrefix;
    costs.set(
      completion,
      COSTS.prefix + rarityCost + (completion.length - word.length) * COSTS.perMissingLetter,
    );
  }
  // One letter is the start of a word, even if a name has it as a whole word.
  if (word.length > 1 && index.namesByWord.has(getTerm(word))) costs.set(getTerm(word), 0);
  return costs;
}

function findTypoCosts(index: FoodIndex, word: string): WordCosts {
  const costs: WordCosts = new Map();
  if (word.length < 3) return costs;
  const closeWords = findSimilarWords(index, word, 1);
  const similarWords =
    closeWords.size === 0 && word.length >= 6 ? findSimilarWords(index, word, 2) : closeWords;
  for (const [similarWord, distance] of similarWords) {
    // People seldom mistype the first letter.
    const editCount = distance + (similarWord.charAt(0) === word.charAt(0) ? 0 : 1);
    if (editCount > 2) continue;
    const rarityCost = COMMON_TERMS.has(similarWord) ? 0 : COSTS.uncommonPrefix;
    costs.set(similarWord, editCount * COSTS.perEdit + rarityCost);
  }
  return costs;
}

function findWordCosts(index: FoodIndex, word: string): WordCosts {
  const costs = findPrefixCosts(index, word);
  return costs.size > 0 ? costs : findTypoCosts(index, word);
}

/** The names and foods that contain one query word, with its lowest cost in each. */
interface WordHits {
  wordCosts: WordCosts;
  costByName: Map<IndexedName, number>;
  costByFood: Map<IndexedFood, number>;
}

function collectHits(index: FoodIndex, wordCosts: WordCosts): WordHits {
  const costByName = new Map<IndexedName, number>();
  const costByFood = new Map<IndexedFood, number>();
  for (const [word, cost] of wordCosts) {
    for (const name of index.namesByWord.get(word) ?? []) {
      if (cost < (costByName.get(name) ?? Infinity)) costByName.set(name, cost);
      if (cost < (costByFood.get(name.entry) ?? Infinity)) costByFood.set(name.entry, cost);
    }
  }
  return { wordCosts, costByName, costByFood };
}

/** Returns Infinity if the name's food lacks one of the query words. */
function calculateNameCost(name: IndexedName, queryHits: readonly WordHits[]): number {
  let cost = name.isAlias ? COSTS.alias : 0;
  if (name.entry.food.source === 'builtin') cost += COSTS.builtinFood;
  for (const { costByName, costByFood } of queryHits) {
    cost += costByName.get(name) ?? (costByFood.get(name.entry) ?? Infinity) + COSTS.wordFromOtherName;
  }
  if (cost === Infinity) return cost;

  name.terms.forEach((term, position) => {
    const word = name.words[position] ?? term;
    if (queryHits.some(({ wordCosts }) => wordCosts.has(term) || wordCosts.has(word))) return;
    cost += position < name.mainTermCount ? COSTS.unmatchedMainTerm : COSTS.unmatchedQualifier;
    if (position === name.mainTermCount - 1) cost += COSTS.unmatchedHead;
  });
  return cost;
}

/** Ranks the foods whose names contain every query word. */
function rankFoods(index: FoodIndex, queryCosts: readonly WordCosts[]): Food[] {
  const queryHits = queryCosts.map((wordCosts) => collectHits(index, wordCosts));
  const costByFood = new Map<Food, number>();
  for (const { costByName } of queryHits) {
    for (const name of costByName.keys()) {
      const cost = calculateNameCost(name, queryHits);
      if (cost < (costByFood.get(name.entry.food) ?? Infinity)) costByFood.set(name.entry.food, cost);
    }
  }
  return [...costByFood].sort((first, second) => first[1] - second[1]).map(([food]) => food);
}

function rankFoodsByWords(index: FoodIndex, words: readonly string[]): Food[] {
  return rankFoods(
    index,
    words.map((word) => findWordCosts(index, word)),
  );
}

function removeFillerWords(words: readonly string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word) && !isNeutralTerm(getTerm(word)));
}

/** Allows a typing error even in a word that starts some other food's name, as in "sweat potato". */
function rankFoodsWithTypos(index: FoodIndex, words: readonly string[]): Food[] {
  return rankFoods(
    index,
    words.map((word) => new Map([...findTypoCosts(index, word), ...findPrefixCosts(index, word)])),
  );
}

function findRankedFoods(index: FoodIndex, words: readonly string[]): Food[] {
  if (words.length > MAX_QUERY_WORD_COUNT) return [];
  // "Straw ber" is the start of one word.
  const isSplitWord = words.length === 2 && words.every(({ length }) => length >= 3);
  const joinedFoods = isSplitWord ? rankFoods(index, [findPrefixCosts(index, words.join(''))]) : [];
  const foods = [...joinedFoods, ...rankFoodsByWords(index, words)];
  return foods.length > 0 || words.length < 2 ? foods : rankFoodsWithTypos(index, removeFillerWords(words));
}

/** Returns up to 50 foods for a complete or partly typed query, best first. */
export function searchFoods(index: FoodIndex, query: string): Food[] {
  if (query.length > MAX_LABEL_LENGTH) return [];
  const foods = findRankedFoods(index, splitWords(query));

  const matchedFood = matchFood(index, query);
  return [...new Set(matchedFood ? [matchedFood, ...foods] : foods)].slice(0, MAX_RESULT_COUNT);
}

/**
 * Returns up to 3 foods to offer for a label that `matchFood` refused: the search results, then the foods
 * named by parts of the label. The last words come first, because they say what kind of food it is.
 */
export function suggestFoods(index: FoodIndex, label: string): Food[] {
  if (label.length > MAX_LABEL_LENGTH) return [];
  const words = removeFillerWords(splitWords(label)).reverse();
  const wordPairs = words.slice(1).map((word, position) => `${word} ${words[position]}`);
  const nouns = words.filter((word) => !isQualifierTerm(getTerm(word)) || matchFood(index, word));
  const foods = [
    ...searchFoods(index, label),
    ...wordPairs.flatMap((wordPair) => matchFood(index, wordPair) ?? []),
    ...nouns.flatMap((word) => matchFood(index, word) ?? []),
    ...nouns.flatMap((word) => rankFoods(index, [new Map([[getTerm(word), 0]])])),
  ];
  return [...new Set(foods)].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the alias that explains why `query` found the food, or null when its own name does. */
export function findMatchingAlias(food: Food, query: string): string | null {
  const queryTerms = splitTerms(query);
  const matchingName = [food.name, ...food.aliases].find((name) => {
    const nameTerms = splitTerms(name);
    return queryTerms.every((queryTerm) => nameTerms.some((term) => term.startsWith(queryTerm)));
  });
  return matchingName === undefined || matchingName === food.name ? null : matchingName;
}
