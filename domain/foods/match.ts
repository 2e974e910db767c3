import type { Food } from './food';
import { countMainTerms, type FoodIndex, type IndexedName } from './food-index';
import { isNeutralForFood, isNeutralTerm, removeNeutralPhrases } from './qualifiers';
import { correctTerm } from './spelling';
import { splitTerms } from './terms';

/** Longer text is not the name of one food. */
export const MAX_LABEL_LENGTH = 200;

function isCustomName({ entry }: IndexedName): boolean {
  return entry.food.source !== 'builtin';
}

/** Picks among names that fit equally well: the user's own food, then a name over an alias. */
function selectFood(names: readonly IndexedName[]): Food | null {
  const preferredNames =
    [names.filter(isCustomName), names.filter(({ isAlias }) => !isAlias)].find(({ length }) => length > 0) ??
    names;
  const [food, ...otherFoods] = new Set(preferredNames.map(({ entry }) => entry.food));
  return food && otherFoods.length === 0 ? food : null;
}

/** Returns the food that has exactly these terms, in this order, as its name or an alias. */
export function findFoodByTerms(index: FoodIndex, terms: readonly string[]): Food | null {
  return terms.length === 0 ? null : selectFood(index.namesByKey.get(terms.join('')) ?? []);
}

/** "Chocolate milk" has the terms of "milk chocolate", but its last term names another kind of food. */
function hasOtherHead(index: FoodIndex, name: IndexedName, mainTerms: readonly string[]): boolean {
  const sharedTerms = mainTerms.filter((term) => name.terms.includes(term));
  const head = sharedTerms[sharedTerms.length - 1];
  if (head === undefined || !index.headTerms.has(head)) return false;
  return name.terms.slice(0, name.mainTermCount - 1).includes(head) && sharedTerms.length > 1;
}

/** Finds the name that accounts for most of `terms`, when every other term is neutral for its food. */
function findFoodWithQualifiers(index: FoodIndex, terms: string[], mainTerms: string[]): Food | null {
  const candidates = new Set(terms.flatMap((term) => index.namesByWord.get(term) ?? []));
  const names = [...candidates].filter(
    (name) =>
      name.terms.every((term) => terms.includes(term)) &&
      terms.every((term) => name.entry.terms.has(term) || isNeutralForFood(term, name.entry.food)) &&
      !hasOtherHead(index, name, mainTerms),
  );
  const scoreName = (name: IndexedName): number =>
    terms.filter((term) => name.entry.terms.has(term) && !isNeutralTerm(term)).length + name.terms.length;
  const bestScore = Math.max(...names.map(scoreName));
  return selectFood(names.filter((name) => scoreName(name) === bestScore));
}

function matchTerms(index: FoodIndex, labelTerms: string[], mainTermCount: number): Food | null {
  const terms = removeNeutralPhrases(labelTerms);
  return (
    findFoodByTerms(index, labelTerms) ??
    findFoodByTerms(index, terms) ??
    findFoodWithQualifiers(index, terms, labelTerms.slice(0, mainTermCount)) ??
    findFoodByTerms(
      index,
      terms.filter((term) => !isNeutralTerm(term)),
    )
  );
}

/** Returns the food that `label` names, or null if any of its words could mean a different food. */
export function matchFood(index: FoodIndex, label: string): Food | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  const terms = splitTerms(label);
  const mainTermCount = countMainTerms(label);
  const food = matchTerms(index, terms, mainTermCount);
  if (food) return food;

  const correctedTerms = terms.map((term) => correctTerm(index, term));
  const hasCorrection = correctedTerms.some((term, position) => term !== terms[position]);
  return hasCorrection ? matchTerms(index, correctedTerms, mainTermCount) : null;
}
