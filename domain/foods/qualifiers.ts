import { NEUTRAL_PHRASES, NEUTRAL_WORDS, SCOPED_QUALIFIERS } from '../../constants/matching/qualifiers';
import type { Food } from './food';
import { createTermSet, splitTerms } from './terms';

const NEUTRAL_TERMS = createTermSet(NEUTRAL_WORDS);
const NEUTRAL_PHRASE_PATTERN = new RegExp(
  ` (${NEUTRAL_PHRASES.map((phrase) => splitTerms(phrase).join(' ')).join('|')})(?= )`,
  'g',
);
const SCOPES = SCOPED_QUALIFIERS.map(({ scope, words }) => ({
  scopeTerms: createTermSet(scope),
  terms: createTermSet(words),
}));
const CONJUNCTIONS = new Set(['and', 'or']);

export function isNeutralTerm(term: string): boolean {
  return NEUTRAL_TERMS.has(term);
}

/** Returns true for a term that is neutral for at least some foods. */
export function isQualifierTerm(term: string): boolean {
  return isNeutralTerm(term) || SCOPES.some(({ terms }) => terms.has(term));
}

export function isNeutralForFood(term: string, food: Food): boolean {
  if (isNeutralTerm(term)) return true;
  const scopes = SCOPES.filter(({ terms }) => terms.has(term));
  if (scopes.length === 0) return false;
  const foodTerms = splitTerms(`${food.category} ${food.name}`);
  return scopes.some(({ scopeTerms }) => foodTerms.some((foodTerm) => scopeTerms.has(foodTerm)));
}

/** Removes phrases such as "low sodium", and the conjunction in "peeled and chopped". */
export function removeNeutralPhrases(terms: readonly string[]): string[] {
  const keptTerms = ` ${terms.join(' ')} `.replace(NEUTRAL_PHRASE_PATTERN, '').split(' ').filter(Boolean);
  return keptTerms.filter((term, position) => {
    if (!CONJUNCTIONS.has(term)) return true;
    const nextTerm = keptTerms[position + 1];
    return (
      nextTerm !== undefined && !(isNeutralTerm(keptTerms[position - 1] ?? '') && isNeutralTerm(nextTerm))
    );
  });
}
