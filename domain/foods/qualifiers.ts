import { DISTINCT_FOOD_NAMES, NEUTRAL_PHRASES, NEUTRAL_WORDS } from '../../constants/matching/qualifiers';
import { SCOPED_QUALIFIERS } from '../../constants/matching/scoped-qualifiers';
import type { Food } from './food';
import { createTermSet, splitTerms } from './terms';

const NEUTRAL_TERMS = createTermSet(NEUTRAL_WORDS);
const NEUTRAL_PHRASE_PATTERN = new RegExp(
  ` (${NEUTRAL_PHRASES.map((phrase) => splitTerms(phrase).join(' ')).join('|')})(?= )`,
  'g',
);
const DISTINCT_FOOD_TERMS = DISTINCT_FOOD_NAMES.map(splitTerms);
const CONJUNCTIONS = new Set(['and', 'or']);

/** The food ids and categories for which each term is neutral. */
const SCOPES_BY_TERM = new Map<string, string[]>();
for (const { scope, words } of SCOPED_QUALIFIERS) {
  for (const term of splitTerms(words)) {
    SCOPES_BY_TERM.set(term, [...(SCOPES_BY_TERM.get(term) ?? []), ...scope.split('; ')]);
  }
}

export function isNeutralTerm(term: string): boolean {
  return NEUTRAL_TERMS.has(term);
}

/** Returns true for a term that is neutral for at least some foods. */
export function isQualifierTerm(term: string): boolean {
  return isNeutralTerm(term) || SCOPES_BY_TERM.has(term);
}

export function isNeutralForFood(term: string, food: Food): boolean {
  const scopes = SCOPES_BY_TERM.get(term) ?? [];
  return isNeutralTerm(term) || scopes.includes(food.id) || scopes.includes(food.category);
}

/** Removes phrases such as "low sodium", and the conjunction in "peeled and chopped". */
export function removeNeutralPhrases(terms: readonly string[]): string[] {
  const keptTerms = ` ${terms.join(' ')} `.replace(NEUTRAL_PHRASE_PATTERN, '').split(' ').filter(Boolean);
  return keptTerms.filter((term, position) => {
    if (!CONJUNCTIONS.has(term)) return true;
    const nextTerm = keptTerms[position + 1];
    // "Half" is neutral, but "half and half" is a cream.
    if (nextTerm === 'half') return true;
    return (
      nextTerm !== undefined && !(isNeutralTerm(keptTerms[position - 1] ?? '') && isNeutralTerm(nextTerm))
    );
  });
}

/** Returns true if `terms` contains a name such as "French toast" that `nameTerms` does not account for. */
export function hasDistinctFoodName(terms: readonly string[], nameTerms: readonly string[]): boolean {
  const text = ` ${terms.join(' ')} `;
  return DISTINCT_FOOD_TERMS.some(
    (distinctTerms) =>
      text.includes(` ${distinctTerms.join(' ')} `) &&
      !distinctTerms.every((term) => nameTerms.includes(term)),
  );
}
