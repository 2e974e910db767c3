import { NUMBER_BY_WORD } from '../../constants/matching/numbers';
import { sumNumbers } from '../../domain/numbers';

const MAX_SERVING_COUNT = 1000;
const NUMBER_WORD_PATTERN = new RegExp(`\\b(?:${[...NUMBER_BY_WORD.keys()].join('|')})\\b`, 'g');

/** A whole, decimal or mixed number: "4", "2.5", "2 1/2". */
const NUMBER_SOURCE = String.raw`(?:\d+/\d+|\d+(?:[.,]\d+| \d+/\d+)?)`;
/** Captures a number and consumes the upper end of a range. */
const AMOUNT_PATTERN = new RegExp(String.raw`(${NUMBER_SOURCE})(?: ?(?:-|to|or) ?${NUMBER_SOURCE})?`, 'g');
const MEASURE_PATTERN =
  /^[ -]?(?:(?:heaped|heaping|generous|scant|level|us|fl\.?|fluid) ?)?(?:cups?|c|tablespoons?|tbsps?|tbs|teaspoons?|tsps?|quarts?|qts?|pints?|gallons?|lit(?:re|er)s?|l|[mcd]l|millilit(?:re|er)s?|ounces?|oz|pounds?|lbs?|g|gr|gms?|grams?|kgs?|kilos?|kilograms?)(?![\p{L}-])/u;
/** Follows a size or a time, as in "9-inch", "9x13" and "15 min". */
const NON_YIELD_SUFFIX_PATTERN =
  /^[ -]?(?:(?:inch(?:es)?|in|cm|mins?|minutes?|hrs?|hours?)\b|["”″]|(?:x|×|by) ?\d)/;
const DIMENSION_PREFIX_PATTERN = /\d\W?(?:x|×|by) ?$/;
const DOZEN_PATTERN = /^ ?doz/;
const SERVING_NOUN_PATTERN = /^ ?(?:[a-z-]+ )?(?:servings?|portions?|people|persons?|serves)\b(?! size)/;
const SERVING_VERB_PATTERN = /\b(?:serves|servings?|feeds|portions):? (?:about |up to )?$/;

interface YieldAmount {
  kind: 'servings' | 'pieces' | 'measure' | 'unitless';
  /** The number as written: 2 for "2 dozen". */
  value: number;
  /** The number of units: 24 for "2 dozen". */
  count: number;
}

function normalizeYield(text: string): string {
  return text
    .replace(/(\d)(\p{No})/gu, '$1 $2')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/\bhalf a dozen\b/g, '6')
    .replace(/\ba dozen\b/g, '12')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_BY_WORD.get(word)));
}

function parseMixedNumber(text: string): number {
  return sumNumbers(
    text.split(' ').map((part) => {
      const [numerator = 0, denominator = 1] = part.replace(',', '.').split('/').map(Number);
      return numerator / denominator;
    }),
  );
}

function classifyAmount(textBefore: string, textAfter: string): YieldAmount['kind'] | null {
  if (NON_YIELD_SUFFIX_PATTERN.test(textAfter) || DIMENSION_PREFIX_PATTERN.test(textBefore)) return null;
  if (MEASURE_PATTERN.test(textAfter)) return 'measure';
  if (SERVING_NOUN_PATTERN.test(textAfter) || SERVING_VERB_PATTERN.test(textBefore)) return 'servings';
  return textAfter.trim() === '' ? 'unitless' : 'pieces';
}

function listAmounts(yieldText: string): YieldAmount[] {
  const text = normalizeYield(yieldText);
  return [...text.matchAll(AMOUNT_PATTERN)].flatMap(({ 0: amountText, 1: numberText = '', index }) => {
    const textAfter = text.slice(index + amountText.length);
    const kind = classifyAmount(text.slice(0, index), textAfter);
    const value = parseMixedNumber(numberText);
    return kind === null ? [] : [{ kind, value, count: DOZEN_PATTERN.test(textAfter) ? value * 12 : value }];
  });
}

export function hasYieldAmount(yieldText: string): boolean {
  return listAmounts(yieldText).length > 0;
}

/**
 * Returns the count of servings or pieces: the lower end of a range, and null for a volume or a weight.
 * A unitless number counts as servings, unless another text gives its unit, as in ["2", "2 cups"].
 */
export function parseServings(yieldTexts: readonly string[]): number | null {
  const amountLists = yieldTexts.map(listAmounts);
  const firstAmounts = amountLists.flatMap((amounts) => amounts.slice(0, 1));
  const amountsWithUnit = firstAmounts.filter(({ kind }) => kind !== 'unitless');
  const amount =
    amountLists.flat().find(({ kind }) => kind === 'servings') ??
    firstAmounts.find(({ value }) => amountsWithUnit.every((other) => other.value !== value)) ??
    amountsWithUnit[0];
  if (amount === undefined || amount.kind === 'measure') return null;
  return amount.count >= 1 && amount.count <= MAX_SERVING_COUNT ? amount.count : null;
}
