import type { Food } from './food';
import { countMainTerms, type FoodIndex, type IndexedName } from './food-index';
import { hasDistinctFoodName, isNeutralForFood, isNeutralTerm, removeNeutralPhrases } from './qualifiers';
import { correctTerm } from './spelling';
import { getTerm, splitWords } from './terms';

/** Longer text is not the name of one food. */
export const MAX_LABEL_LENGTH = 200;

interface Label {
  words: string[];
  terms: string[];
  /** The terms before the first comma or bracket. */
  mainTerms: string[];
}

function listNames(index: FoodIndex, terms: readonly string[]): IndexedName[] {
  return index.namesByKey.get(terms.join('')) ?? [];
}

/** Returns the foods that have exactly these terms, in this order, as their name or an alias. */
export function listFoodsByTerms(index: FoodIndex, terms: readonly string[]): Food[] {
  return listNames(index, terms)
    .filter((name) => name.terms.length === terms.length)
    .map(({ entry }) => entry.food);
}

function namesOtherFood(index: FoodIndex, term: string, food: Food): boolean {
  const foods = listFoodsByTerms(index, [term]);
  return foods.length > 0 && !foods.includes(food);
}

/** "Chocolate milk" has the terms of "milk chocolate", but it ends in a different food. */
function hasOtherHead(index: FoodIndex, name: IndexedName, { mainTerms }: Label): boolean {
  const labelHead = mainTerms.filter((term) => name.terms.includes(term)).pop();
  const nameHead = name.terms[name.mainTermCount - 1] ?? '';
  if (labelHead === undefined || labelHead === nameHead) return false;
  return namesOtherFood(index, labelHead, name.entry.food) && listNames(index, [nameHead]).length > 0;
}

/**
 * Returns true if `term` is neutral for the food, or is used by one of its other names: the "cheese" of
 * "aged gouda cheese". The "stew" of the alias "stew meat" does not count, because stew is another food.
 */
function isImpliedTerm(index: FoodIndex, term: string, { entry }: IndexedName): boolean {
  if (isNeutralForFood(term, entry.food) || entry.headTerms.has(term)) return true;
  return entry.terms.has(term) && !namesOtherFood(index, term, entry.food);
}

/** Returns the terms that remain after removing those of `name`, or null if one of them is missing. */
function subtractName(terms: readonly string[], name: IndexedName): string[] | null {
  if (!name.terms.every((term) => terms.includes(term))) return null;
  const remainingTerms = [...terms];
  for (const term of name.terms) {
    const position = remainingTerms.indexOf(term);
    if (position === -1) return null;
    remainingTerms.splice(position, 1);
  }
  return remainingTerms;
}

/** Lists the longest names that `terms` contains in any order, when its other terms change nothing. */
function listContainedNames(index: FoodIndex, terms: readonly string[]): IndexedName[] {
  const candidates = new Set(terms.flatMap((term) => index.namesByWord.get(term) ?? []));
  const names = [...candidates].filter((name) =>
    subtractName(terms, name)?.every((term) => isImpliedTerm(index, term, name)),
  );
  const scoreName = (name: IndexedName): number =>
    name.terms.length + terms.filter((term) => name.entry.terms.has(term) && !isNeutralTerm(term)).length;
  const bestScore = Math.max(...names.map(scoreName));
  return names.filter((name) => scoreName(name) === bestScore);
}

/** Picks the one food of `names`, or returns null if several foods fit equally well. */
function selectFood(index: FoodIndex, names: readonly IndexedName[], label: Label): Food | null {
  const preferences: ((name: IndexedName) => boolean)[] = [
    ({ entry }) => entry.food.source !== 'builtin',
    // The plural decides between "pepper" and "peppers".
    ({ words }) => words.every((word) => label.words.includes(word)),
    ({ isAlias }) => !isAlias,
  ];
  let remainingNames = names.filter((name) => !hasOtherHead(index, name, label));
  for (const isPreferred of preferences) {
    if (remainingNames.some(isPreferred)) remainingNames = remainingNames.filter(isPreferred);
  }
  const [food, ...otherFoods] = new Set(remainingNames.map(({ entry }) => entry.food));
  return food && otherFoods.length === 0 ? food : null;
}

function matchLabel(index: FoodIndex, label: Label): Food | null {
  const exactFood = selectFood(index, listNames(index, label.terms), label);
  if (exactFood) return exactFood;

  const terms = removeNeutralPhrases(label.terms);
  // Joining the terms also finds a name that is spaced differently: "chopped corn bread".
  const respacedNames = listNames(
    index,
    terms.filter((term) => !isNeutralTerm(term)),
  );
  const containedNames = listContainedNames(index, terms);
  const names = containedNames.length > 0 ? containedNames : respacedNames;
  return selectFood(
    index,
    names.filter((name) => !hasDistinctFoodName(terms, name.terms)),
    label,
  );
}

/** Returns the food that `text` names, or null if any of its words could mean a different food. */
export function matchFood(index: FoodIndex, text: string): Food | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const words = splitWords(text);
  const mainTermCount = countMainTerms(text);
  const matchTerms = (terms: string[]): Food | null =>
    matchLabel(index, { words, terms, mainTerms: terms.slice(0, mainTermCount) });

  const terms = words.map(getTerm);
  const food = matchTerms(terms);
  if (food) return food;
  const correctedTerms = terms.map((term) => correctTerm(index, term));
  return correctedTerms.some((term, position) => term !== terms[position])
    ? matchTerms(correctedTerms)
    : null;
}
