import {
  COMPOSITION_CONNECTORS,
  CONNECTORS,
  CONTEXT_MARKERS,
  FILLER_WORDS,
  FIXED_NAMES,
  NARRATION,
  NEGATIONS,
  SMALL_AMOUNTS,
} from '../../constants/matching/speech';
import { listFoodsByTerms } from '../foods/match';
import { isQualifierTerm } from '../foods/qualifiers';
import type { FoodIndex } from '../foods/search';
import { splitWords } from '../foods/terms';
import { addMeasurements, NO_AMOUNT, readAmount, type Amount } from './amount';
import { ARTICLES, type Parsed } from './quantity';
import { getWord, isWordToken, splitTokens, type Token } from './tokens';

/** What separates a phrase from the one before it. `none` is a new amount with no word between. */
type Boundary =
  'none' | 'comma' | 'and' | 'or' | 'connector' | 'composition' | 'sentence' | 'context' | 'negation' | 'no';

/** An amount and the words after it. Either can be missing. */
export interface Phrase {
  boundary: Boundary;
  boundaryTokens: Token[];
  amount: Amount | null;
  /** True when "each" follows the amount. */
  isAmountEach?: boolean;
  nameTokens: Token[];
}

const MAX_NAME_TOKEN_COUNT = 8;
const FILLERS = new Set(splitWords(FILLER_WORDS));
const CLOCK_TIME_PATTERN =
  /\b(?:\d\d?(?:[:.]\d\d)? ?(?:[ap]\.?m\b|o['’]?clock)|\d\d?:\d\d|at \d\d?(?:\.\d\d)?\b(?![:\d]| ?[ap]\.?m\b))/gi;
/** Units that are also foods, when no name follows: "a 10 ounce fillet". */
const FOOD_UNITS = ['fillet', 'rib', 'bar', 'wedge', 'rasher', 'shot', 'pint', 'clove'];

function joinWords(tokens: readonly Token[]): string {
  return tokens.map(({ word }) => word).join(' ');
}

function splitList(list: string): string[] {
  return list.split(',').map((entry) => joinWords(splitTokens(entry.trim())));
}

function listBoundaries(texts: readonly string[], boundary: Boundary): [string, Boundary][] {
  return texts.map((text) => [text, boundary]);
}

const BOUNDARY_BY_TEXT = new Map<string, Boundary>([
  ...listBoundaries(splitList(CONNECTORS), 'connector'),
  ...listBoundaries(splitList(COMPOSITION_CONNECTORS), 'composition'),
  ...listBoundaries(splitList(NARRATION), 'sentence'),
  ...listBoundaries(splitList(CONTEXT_MARKERS), 'context'),
  ...listBoundaries(splitList(NEGATIONS), 'negation'),
  ...listBoundaries(['.', '!', '?', ';', '\n'], 'sentence'),
  ...listBoundaries([',', ':', '(', ')', '-', '+', '/', '•'], 'comma'),
  ...listBoundaries(['and'], 'and'),
  ...listBoundaries(['or', 'nor'], 'or'),
  ...listBoundaries(['no', 'no added'], 'no'),
]);
const FIXED_NAME_TEXTS = new Set(splitList(FIXED_NAMES));
const SMALL_AMOUNT_TEXTS = new Set(splitList(SMALL_AMOUNTS));

/** Reads the longest run of tokens for which `find` returns a value. */
function readLongest<Value>(
  tokens: readonly Token[],
  start: number,
  find: (run: Token[]) => Value | false | null | undefined,
): Parsed<Value> | null {
  for (let end = Math.min(start + MAX_NAME_TOKEN_COUNT, tokens.length); end > start; end -= 1) {
    const value = find(tokens.slice(start, end));
    if (value) return { value, end };
  }
  return null;
}

function readBoundary(tokens: readonly Token[], start: number): Parsed<Boundary> | null {
  // The word after "I" in "I devoured a pizza" is a verb, whether or not it is listed.
  const isVerb = ['i', 'we'].includes(getWord(tokens, start - 1)) && getWord(tokens, start).endsWith('ed');
  const boundary =
    readLongest(tokens, start, (run) => BOUNDARY_BY_TEXT.get(joinWords(run))) ??
    (isVerb ? { value: 'sentence', end: start + 1 } : null);
  // Part of a hyphenated word, such as "bone-in", separates nothing.
  const isHyphenated =
    boundary && [start, boundary.end].some((position) => tokens[position]?.separator === '-');
  return isHyphenated && tokens.slice(start, boundary.end).every(isWordToken) ? null : boundary;
}

/** Returns the end of a name of several words that must not be split: "fish and chips", "milk, whole". */
function findCompoundNameEnd(index: FoodIndex, tokens: readonly Token[], start: number): number | undefined {
  return readLongest(tokens, start, (run) => {
    const words = run.filter(isWordToken);
    if (words.length < 2) return false;
    // A token such as "half-and-half" holds several terms.
    const foods = listFoodsByTerms(
      index,
      words.flatMap(({ term }) => term.split(/[ -]/)),
    );
    if (words.length === run.length) return foods.length > 0 || FIXED_NAME_TEXTS.has(joinWords(run));
    // Punctuation belongs to a name only if the food's own name has it: "chicken, soup" is two foods.
    return foods.some(({ name }) => joinWords(splitTokens(name)) === joinWords(run));
  })?.end;
}

/** Reads an amount, unless its words are part of the name: "chicken strips", "rib eye", "apricot half". */
function readPhraseAmount(
  index: FoodIndex,
  tokens: readonly Token[],
  start: number,
  isAfterName: boolean,
): Parsed<Amount> | null {
  const smallAmount = readLongest(tokens, start, (run) => SMALL_AMOUNT_TEXTS.has(joinWords(run)));
  if (smallAmount && findCompoundNameEnd(index, tokens, smallAmount.end - 1) === undefined) {
    return { value: { ...NO_AMOUNT, size: 'small' }, end: smallAmount.end };
  }
  const firstToken = tokens[start];
  const amount = readAmount(tokens, firstToken?.word === 'x' ? start + 1 : start);
  if (!amount) return null;

  const { quantity, unit } = amount.value;
  const isBeforeOf = getWord(tokens, amount.end) === 'of';
  if (isAfterName && quantity === null && !(isBeforeOf && firstToken?.word === firstToken?.term)) return null;
  const isHalfOfNext = unit !== null || [...ARTICLES, 'of'].includes(getWord(tokens, start + 1));
  if (isAfterName && firstToken?.term === 'half' && !isHalfOfNext) return null;

  const unitStart = amount.end - 1;
  const isLastWord = amount.end >= tokens.length || readBoundary(tokens, amount.end) !== null;
  const isUnitName =
    (isLastWord && !isAfterName && FOOD_UNITS.includes(tokens[unitStart]?.term ?? '')) ||
    (unit !== null && !isBeforeOf && findCompoundNameEnd(index, tokens, unitStart) !== undefined);
  if (!isUnitName) return amount;
  return quantity === null ? null : { value: { ...amount.value, unit: null }, end: unitStart };
}

/** Combines two amounts of one item: "half of a 12 oz can", "two slices of a large pizza", "1 lb 2 oz". */
function combineAmounts(first: Amount | null, second: Amount): Amount {
  if (!first) return second;
  const total = addMeasurements(first, second);
  if (total) return { ...first, ...total };
  const isSecondVague = second.quantity === null || (second.unit === null && second.packageSize === null);
  if ((first.unit !== null || first.packageSize !== null) && isSecondVague) return first;
  return { ...second, quantity: (first.quantity ?? 1) * (second.quantity ?? 1) };
}

function trimTokens(tokens: readonly Token[], isContent: (token: Token) => boolean): Token[] {
  const contentFlags = tokens.map(isContent);
  return tokens.slice(Math.max(contentFlags.indexOf(true), 0), contentFlags.lastIndexOf(true) + 1);
}

/** Splits a description at connectors, narration and new amounts. Phrases with no content are included. */
export function splitPhrases(index: FoodIndex, text: string): Phrase[] {
  const tokens = splitTokens(text.replace(CLOCK_TIME_PATTERN, ';'));
  const compoundNameTokens = new Set<Token>();
  const isContent = (token: Token): boolean =>
    compoundNameTokens.has(token) || (isWordToken(token) && !FILLERS.has(token.word));

  let phrase: Phrase = { boundary: 'sentence', boundaryTokens: [], amount: null, nameTokens: [] };
  const phrases = [phrase];
  let hasName = false;
  let position = 0;
  while (position < tokens.length) {
    const nameEnd = findCompoundNameEnd(index, tokens, position);
    const boundary = nameEnd ? null : readBoundary(tokens, position);
    const amount: Parsed<Amount> | null =
      nameEnd || boundary ? null : readPhraseAmount(index, tokens, position, hasName);
    const run = tokens.slice(position, nameEnd ?? boundary?.end ?? amount?.end ?? position + 1);
    position += run.length;

    if (boundary || (amount && hasName)) {
      // The remark "while watching a film" goes on past its article.
      const isRemark =
        phrase.boundary === 'context' && getWord(tokens, position - run.length - 1).endsWith('ing');
      phrase = {
        boundary: boundary?.value ?? (isRemark ? 'context' : 'none'),
        boundaryTokens: boundary ? run : [],
        amount: amount?.value ?? null,
        nameTokens: [],
      };
      phrases.push(phrase);
      hasName = false;
    } else if (amount) {
      phrase.amount = combineAmounts(phrase.amount, amount.value);
    } else {
      if (nameEnd) run.forEach((token) => compoundNameTokens.add(token));
      phrase.nameTokens.push(...run);
      hasName ||= run.some(
        (token) => isContent(token) && (!isQualifierTerm(token.term) || index.headTerms.has(token.term)),
      );
    }
    if (amount) phrase.isAmountEach = getWord(tokens, position) === 'each';
  }
  return phrases.map((each) => ({ ...each, nameTokens: trimTokens(each.nameTokens, isContent) }));
}
