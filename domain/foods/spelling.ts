import { UNCORRECTABLE_WORDS } from '../../constants/matching/spellings';
import type { FoodIndex } from './food-index';
import { isQualifierTerm } from './qualifiers';
import { collapseDoubleLetters, createTermSet, getTerm } from './terms';

const UNCORRECTABLE_TERMS = createTermSet(UNCORRECTABLE_WORDS);
const MIN_CORRECTABLE_LENGTH = 5;
/** Shorter words that differ by a letter are often both real: batter and butter, port and pork. */
const MIN_LENGTH_FOR_LETTER_EDIT = 7;
const MAX_WORD_LENGTH = 24;

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, position) =>
      word.slice(0, position) + word.charAt(position + 1) + word.charAt(position) + word.slice(position + 2),
  );
}

/** Returns the indexed words within `maxDistance` edits of `word`. A transposition counts as one edit. */
export function findSimilarWords(index: FoodIndex, word: string, maxDistance: number): Map<string, number> {
  const distances = new Map<string, number>();
  if (word.length > MAX_WORD_LENGTH) return distances;
  for (const [similarWord, [, distance]] of index.namesByWord.fuzzyGet(word, maxDistance)) {
    distances.set(similarWord, distance);
  }
  for (const transposition of listTranspositions(word)) {
    if (transposition !== word && index.namesByWord.has(transposition)) distances.set(transposition, 1);
  }
  return distances;
}

function maskVowels(word: string): string {
  return word.replace(/[aeiouy]/g, '*');
}

/** `candidate` is one edit from `word`. */
function isLikelyTypo(word: string, candidate: string): boolean {
  if (word.charAt(0) !== candidate.charAt(0)) return false;

  if (listTranspositions(word).includes(candidate)) return true;
  if (Math.max(word.length, candidate.length) < MIN_LENGTH_FOR_LETTER_EDIT) return false;
  return word.length !== candidate.length || maskVowels(word) === maskVowels(candidate);
}

/** Returns the one indexed term that `term` is a likely misspelling of, or else `term` itself. */
export function correctTerm(index: FoodIndex, term: string): string {
  const isKnown = index.namesByWord.has(term) || isQualifierTerm(term) || UNCORRECTABLE_TERMS.has(term);
  if (isKnown || term.length < MIN_CORRECTABLE_LENGTH) return term;
  const doubledTerm = index.termsBySingleLetters.get(collapseDoubleLetters(term));
  if (doubledTerm !== undefined) return doubledTerm;
  const [correction, ...otherCorrections] = new Set(
    [...findSimilarWords(index, term, 1).keys()]
      .filter((candidate) => isLikelyTypo(term, candidate))
      .map(getTerm),
  );
  return correction !== undefined && otherCorrections.length === 0 ? correction : term;
}
