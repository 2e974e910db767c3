import {
  COMPOSITION_CONNECTORS,
  CONNECTORS,
  CONTEXT_MARKERS,
  FILLER_WORDS,
  FIXED_NAMES,
  NARRATION,
  NEGATIONS,
} from '../../constants/matching/speech';
import { findFoodByTerms } from '../foods/match';
import { isQualifierTerm } from '../foods/qualifiers';
import type { FoodIndex } from '../foods/search';
import { splitWords } from '../foods/terms';
import { NO_AMOUNT, readAmount, type Amount } from './amount';
import type { Parsed } from './quantity';
import { getWord, isWordToken, splitTokens, type Token } from './tokens';

/** What separates a phrase from the one before it. `none` is a new amount with no word between. */
export type Boundary =
  'none' | 'comma' | 'and' | 'or' | 'connector' | 'composition' | 'sentence' | 'context' | 'negation' | 'no';

/** An amount and the words after it. Either can be missing. */
export interface Phrase {
  boundary: Boundary;
  /** The tokens of the boundary, as written. */
  boundaryTokens: Token[];
  amount: Amount | null;
  nameTokens: Token[];
}

const MAX_NAME_TOKEN_COUNT = 8;
const FILLERS = new Set(splitWords(FILLER_WORDS));

function listEntries<Value>(list: string, value: Value): [string, Value][] {
  return list.split(',').map((entry) => [
    splitTokens(entry.trim().replace(/\s+/g, ' '))
      .map(({ word }) => word)
      .join(' '),
    value,
  ]);
}

const BOUNDARY_BY_TEXT = new Map<string, Boundary>([
  ...listEntries<Boundary>(CONNECTORS, 'connector'),
  ...listEntries<Boundary>(COMPOSITION_CONNECTORS, 'composition'),
  ...listEntries<Boundary>(NARRATION, 'sentence'),
  ...listEntries<Boundary>(CONTEXT_MARKERS, 'context'),
  ...listEntries<Boundary>(NEGATIONS, 'negation'),
  ...['.', '!', '?', ';', ':', '\n'].map((mark): [string, Boundary] => [mark, 'sentence']),
  ...[',', '(', ')', '-', '+', '/', '•'].map((mark): [string, Boundary] => [mark, 'comma']),
  ['and', 'and'],
  ['or', 'or'],
  ['nor', 'or'],
  ['no', 'no'],
]);
const FIXED_NAME_TEXTS = new Map(listEntries(FIXED_NAMES, true));

/** Reads the longest run of tokens for which `find` returns a value. */
function readLongest<Value>(
  tokens: readonly Token[],
  start: number,
  find: (run: Token[]) => Value | null | undefined,
): Parsed<Value> | null {
  for (let end = Math.min(start + MAX_NAME_TOKEN_COUNT, tokens.length); end > start; end -= 1) {
    const value = find(tokens.slice(start, end));
    if (value) return { value, end };
  }
  return null;
}

function joinWords(tokens: readonly Token[]): string {
  return tokens.map(({ word }) => word).join(' ');
}

function readBoundary(tokens: readonly Token[], start: number): Parsed<Boundary> | null {
  // Part of a hyphenated word, such as "bone-in", separates nothing.
  if (tokens[start]?.separator === '-') return null;
  const boundary = readLongest(tokens, start, (run) => BOUNDARY_BY_TEXT.get(joinWords(run)));
  return boundary && tokens[boundary.end]?.separator !== '-' ? boundary : null;
}

/** Reads a name of several words that must not be split, such as "fish and chips" or "milk, whole". */
function readCompoundName(index: FoodIndex, tokens: readonly Token[], start: number): number | null {
  const name = readLongest(tokens, start, (run) => {
    const words = run.filter(isWordToken);
    if (words.length < 2 || words[0] !== run[0] || words[words.length - 1] !== run[run.length - 1])
      return false;
    if (FIXED_NAME_TEXTS.has(joinWords(run))) return true;
    const food = findFoodByTerms(
      index,
      words.map(({ term }) => term),
    );
    // Punctuation belongs to a name only if the food's own name has it: "chicken, soup" is two foods.
    return (
      food && (words.length === run.length || joinWords(splitTokens(food.name)).startsWith(joinWords(run)))
    );
  });
  return name?.end ?? null;
}

/** Reads an amount, unless its words are part of the name: "chicken strips", "rib eye", "bay leaf". */
function readPhraseAmount(
  index: FoodIndex,
  tokens: readonly Token[],
  start: number,
  hasName: boolean,
): Parsed<Amount> | null {
  if (getWord(tokens, start) === 'x' && hasName) return readAmount(tokens, start + 1);
  const amount = readAmount(tokens, start);
  if (!amount) return null;
  const { quantity, unit } = amount.value;
  const isFollowedByOf = getWord(tokens, amount.end) === 'of';
  if (quantity === null && hasName && !isFollowedByOf) return null;
  if (
    hasName &&
    tokens[start]?.term === 'half' &&
    unit === null &&
    !['a', 'an', 'of'].includes(getWord(tokens, start + 1))
  )
    return null;

  const unitStart = amount.end - 1;
  const isUnitInName =
    unit !== null && !isFollowedByOf && readCompoundName(index, tokens, unitStart) !== null;
  if (!isUnitInName) return amount;
  return quantity === null ? null : { value: { ...amount.value, unit: null, size: null }, end: unitStart };
}

function trimFillers(tokens: readonly Token[]): Token[] {
  const isContent = (token: Token): boolean => isWordToken(token) && !FILLERS.has(token.word);
  const start = tokens.findIndex(isContent);
  const trailingCount = [...tokens].reverse().findIndex((token) => isContent(token) || token.word === ')');
  return start === -1 ? [] : tokens.slice(start, tokens.length - trailingCount);
}

/** Splits a description at connectors, narration and new amounts. Phrases with no content are included. */
export function splitPhrases(index: FoodIndex, text: string): Phrase[] {
  const tokens = splitTokens(text);
  let phrase: Phrase = { boundary: 'sentence', boundaryTokens: [], amount: null, nameTokens: [] };
  const phrases = [phrase];
  /** The fillers at these tokens are part of a known name, such as "breakfast cereal". */
  const startPhrase = (boundary: Boundary, boundaryTokens: Token[], amount: Amount | null): void => {
    phrase = { boundary, boundaryTokens, amount, nameTokens: [] };
    phrases.push(phrase);
  };

  let position = 0;
  while (position < tokens.length) {
    const hasName = trimFillers(phrase.nameTokens).some(
      ({ term }) => !isQualifierTerm(term) || index.headTerms.has(term),
    );
    const nameEnd = readCompoundName(index, tokens, position);
    const boundary = nameEnd === null ? readBoundary(tokens, position) : null;
    const amount = nameEnd === null && !boundary ? readPhraseAmount(index, tokens, position, hasName) : null;
    const end = nameEnd ?? boundary?.end ?? amount?.end ?? position + 1;

    if (boundary) startPhrase(boundary.value, tokens.slice(position, end), null);
    else if (amount && hasName) startPhrase('none', [], amount.value);
    else if (amount) phrase.amount = combineAmounts(phrase.amount, amount.value);
    else phrase.nameTokens.push(...tokens.slice(position, end));
    position = end;
  }
  return phrases.map((each) => ({ ...each, nameTokens: trimFillers(each.nameTokens) }));
}

/** Combines two amounts of one item: "half of a 12 oz can", "two slices of a large pizza". */
function combineAmounts(first: Amount | null, second: Amount): Amount {
  if (!first) return second;
  if (first.unit !== null && (second.unit === null || second.quantity === null)) return first;
  return { ...NO_AMOUNT, ...second, quantity: (first.quantity ?? 1) * (second.quantity ?? 1) };
}
