import {
  FRACTION_BY_WORD,
  MULTIPLIER_BY_WORD,
  NUMBER_BY_WORD,
  VAGUE_NUMBER_BY_WORD,
} from '../../constants/matching/numbers';
import { getWord, skipWords, type Token } from './tokens';

/** A value read from tokens. `end` is the position after its last token. */
export interface Parsed<Value> {
  value: Value;
  end: number;
}

export const ARTICLES = ['a', 'an'];

/** Reads "twenty five" or "three". */
function readNumberBelowHundred(tokens: readonly Token[], start: number): Parsed<number> | null {
  const value = NUMBER_BY_WORD.get(getWord(tokens, start));
  if (value === undefined) return null;
  const ones = NUMBER_BY_WORD.get(getWord(tokens, start + 1)) ?? Infinity;
  return value >= 20 && ones < 10 ? { value: value + ones, end: start + 2 } : { value, end: start + 1 };
}

/** Reads "150", "a dozen", "two hundred and fifty" or "one point five". */
function readCardinal(tokens: readonly Token[], start: number): Parsed<number> | null {
  const digitValue = tokens[start]?.value ?? null;
  const base =
    digitValue === null ? readNumberBelowHundred(tokens, start) : { value: digitValue, end: start + 1 };
  const baseEnd = base?.end ?? skipWords(tokens, start, ARTICLES);

  const decimal = getWord(tokens, baseEnd) === 'point' ? readNumberBelowHundred(tokens, baseEnd + 1) : null;
  if (base && decimal) return { value: Number(`${base.value}.${decimal.value}`), end: decimal.end };

  const multiplier = MULTIPLIER_BY_WORD.get(getWord(tokens, baseEnd));
  if (multiplier === undefined) return base;
  const value = (base?.value ?? 1) * multiplier;
  const rest = multiplier >= 100 ? readCardinal(tokens, skipWords(tokens, baseEnd + 1, ['and'])) : null;
  return rest && rest.value < multiplier
    ? { value: value + rest.value, end: rest.end }
    : { value, end: baseEnd + 1 };
}

/** Reads "1/2", "half", "a third" or "three quarters". */
export function readFraction(tokens: readonly Token[], start: number): Parsed<number> | null {
  const position = skipWords(tokens, start, ARTICLES);
  const token = tokens[position];
  if (token?.value && token.value < 1 && token.text.includes('/'))
    return { value: token.value, end: position + 1 };

  const numerator = NUMBER_BY_WORD.get(getWord(tokens, position));
  const end = position + (numerator === undefined ? 1 : 2);
  const fraction = FRACTION_BY_WORD.get(tokens[end - 1]?.term ?? '');
  return fraction === undefined ? null : { value: (numerator ?? 1) * fraction, end };
}

/** Reads a fraction, a cardinal, or both: "2 1/2", "1-1/2", "one and a half", "half a dozen". */
function readNumber(tokens: readonly Token[], start: number): Parsed<number> | null {
  const fraction = readFraction(tokens, start);
  if (fraction) {
    const dozenPosition = skipWords(tokens, fraction.end, ARTICLES);
    return getWord(tokens, dozenPosition) === 'dozen'
      ? { value: fraction.value * 12, end: dozenPosition + 1 }
      : fraction;
  }
  const cardinal = readCardinal(tokens, start);
  if (!cardinal) return null;
  const fractionStart = skipWords(tokens, cardinal.end, ['and', '-']);
  const isJoined = fractionStart > cardinal.end || typeof tokens[fractionStart]?.value === 'number';
  const remainder = isJoined ? readFraction(tokens, fractionStart) : null;
  return remainder ? { value: cardinal.value + remainder.value, end: remainder.end } : cardinal;
}

/** Reads a number in digits or words. A range, such as "2-3" or "two or three", gives its lower end. */
export function readQuantity(tokens: readonly Token[], start: number): Parsed<number> | null {
  const vaguePosition = skipWords(tokens, start, ARTICLES);
  const vagueValue = VAGUE_NUMBER_BY_WORD.get(getWord(tokens, vaguePosition));
  if (vagueValue !== undefined) return { value: vagueValue, end: vaguePosition + 1 };

  const lower = readNumber(tokens, start);
  if (!lower) return null;
  const upperStart = skipWords(tokens, lower.end, ['-', 'to', 'or']);
  const upper = upperStart > lower.end ? readNumber(tokens, upperStart) : null;
  return upper && upper.value > lower.value ? { value: lower.value, end: upper.end } : lower;
}
