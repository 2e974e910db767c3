import { NUMERIC_NAME_PATTERN } from '../../constants/matching/numbers';
import { foldText, getTerm } from '../foods/terms';
import { parseDecimal } from './decimal';

export interface Token {
  /** The token as written. */
  text: string;
  /** The folded text, such as "tbsps". */
  word: string;
  /** The singular of `word`. */
  term: string;
  /** The value of a token written in digits, else null. */
  value: number | null;
  /** The white space or hyphen before the token. */
  separator: string;
}

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const TOKEN_PATTERN = new RegExp(
  [
    NUMERIC_NAME_PATTERN.source,
    /\d{1,9}(?:\.\d{1,9})?%|\d{1,9}(?:st|nd|rd|th)\b/.source,
    /\d{1,9}\/\d{1,9}(?![\d/])|\d+(?:[.,]\d+)?|\B\.\d+/.source,
    "v8|\\p{L}[\\p{L}\\p{M}]*(?:['’]\\p{L}+)*",
    '\\n|\\S',
  ].join('|'),
  'giu',
);

function parseNumber(text: string): number | null {
  const [numerator = '', denominator] = text.split('/');
  if (denominator !== undefined)
    return Number(denominator) > 0 ? Number(numerator) / Number(denominator) : null;
  // `parseDecimal` refuses "1,500" as ambiguous. In English text it is a thousands separator.
  return parseDecimal(text) ?? parseDecimal(text.replace(',', ''));
}

/** Splits `text` into words, numbers and punctuation marks. A hyphen after a letter or before one is a separator. */
export function splitTokens(text: string): Token[] {
  const source = text
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .replace(/[®™*]/g, '')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‐-―]/g, '-');

  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const { 0: tokenText, index: start } of source.matchAll(TOKEN_PATTERN)) {
    const isWordHyphen =
      tokenText === '-' && start === previousEnd && /\p{L}/u.test(source.charAt(start + 1));
    if (isWordHyphen) continue;
    const word = tokenText === '\n' ? tokenText : foldText(tokenText).trim();
    const value = /^[\d.]/.test(tokenText) && /\d$/.test(tokenText) ? parseNumber(tokenText) : null;
    const separator = source.slice(previousEnd, start).replace(/\s+/, ' ');
    tokens.push({ text: tokenText, word, term: getTerm(word), value, separator });
    previousEnd = start + tokenText.length;
  }
  return tokens;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ separator, text }, position) => (position === 0 ? text : separator + text)).join('');
}

/** Returns the word at `position`, or an empty string outside `tokens`. */
export function getWord(tokens: readonly Token[], position: number): string {
  return tokens[position]?.word ?? '';
}

/** Returns the first position from `start` whose word is not in `words`. */
export function skipWords(tokens: readonly Token[], start: number, words: readonly string[]): number {
  let position = start;
  while (words.includes(getWord(tokens, position))) position += 1;
  return position;
}

export function isWordToken({ word }: Token): boolean {
  return /[\p{L}\d]/u.test(word);
}
