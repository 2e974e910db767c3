import { SIZE_BY_WORD, UNITS, type SIZE_FACTORS } from '../../constants/matching/units';
import { ARTICLES, readFraction, readQuantity, type Parsed } from './quantity';
import { getWord, skipWords, type Token } from './tokens';

/** A quantity of a mass or volume unit. */
export interface Measurement {
  quantity: number;
  unit: string;
}

export interface Amount {
  /** Null when no number is written, as in "pinch of salt". */
  quantity: number | null;
  /** A key of `UNITS`. Null for a count of the food itself or of packages of a stated size. */
  unit: string | null;
  size: keyof typeof SIZE_FACTORS | null;
  /** The size of each counted package or piece: 15 ounces in "2 (15 ounce) cans". */
  packageSize: Measurement | null;
  /** The unit that only holds a stated size: "can" in "2 (15 ounce) cans" and in "400 g can". */
  container: string | null;
}

export const NO_AMOUNT: Amount = {
  quantity: null,
  unit: null,
  size: null,
  packageSize: null,
  container: null,
};

const UNIT_BY_SPELLING = new Map(
  Object.entries(UNITS).flatMap(([unit, { spellings }]) =>
    [unit, ...(spellings?.split(' ') ?? [])].map((spelling): [string, string] => [spelling, unit]),
  ),
);
const LENGTH_WORDS = ['inch', 'inches', 'in', 'cm', 'mm', 'centimeter', 'centimetre', '"', '”', '′'];
const APPROXIMATION_WORDS = [
  'about',
  'approx',
  'approximately',
  'around',
  'roughly',
  'nearly',
  'almost',
  '~',
];
const CONTAINER_UNITS = [
  'can',
  'jar',
  'bottle',
  'package',
  'bag',
  'box',
  'carton',
  'container',
  'pot',
  'block',
  'bar',
  'sachet',
  'piece',
  'bunch',
  'ball',
];
const TIMES_WORDS = ['x', '×'];
/** Words between a number and its unit that do not affect the amount. */
const UNIT_ADJECTIVES = [
  'whole',
  'full',
  'more',
  'extra',
  'very',
  'size',
  'sized',
  'packed',
  'hot',
  'cold',
  'nice',
  'fat',
];

export function isMassUnit(unit: string | null): boolean {
  return UNITS[unit ?? '']?.massG !== undefined;
}

/** Returns true for a unit with a fixed mass or volume. */
export function isMeasurementUnit(unit: string | null): boolean {
  const definition = UNITS[unit ?? ''];
  return (definition?.massG ?? definition?.volumeMl) !== undefined;
}

export function readUnit(tokens: readonly Token[], start: number): Parsed<string> | null {
  const token = tokens[start];
  if (!token) return null;
  const secondPosition = skipWords(tokens, start + 1, ['.']);
  const twoWordUnit =
    tokens[secondPosition] && UNIT_BY_SPELLING.get(token.word + tokens[secondPosition].term);
  // Recipes write T for tablespoon and t for teaspoon.
  const letterUnit = token.word === 't' && (token.text === 'T' ? 'tablespoon' : 'teaspoon');
  const unit =
    twoWordUnit || letterUnit || (UNIT_BY_SPELLING.get(token.word) ?? UNIT_BY_SPELLING.get(token.term));
  if (!unit || (letterUnit && getWord(tokens, start + 1) === 'bone')) return null;

  const end = twoWordUnit ? secondPosition + 1 : start + 1;
  const hasFullStop =
    getWord(tokens, end) === '.' && getWord(tokens, end - 1).length <= 4 && isMeasurementUnit(unit);
  return { value: unit, end: hasFullStop ? end + 1 : end };
}

/** Reads "150 g", "about 2 cups" or "1 lb 2 oz". */
export function readMeasurement(tokens: readonly Token[], start: number): Parsed<Measurement> | null {
  const quantity = readQuantity(tokens, skipWords(tokens, start, APPROXIMATION_WORDS));
  const unit = quantity && readUnit(tokens, skipWords(tokens, quantity.end, ['-']));
  if (!quantity || !unit || !isMeasurementUnit(unit.value)) return null;
  return { value: { quantity: quantity.value, unit: unit.value }, end: unit.end };
}

/** Skips the same amount in other units, as in "600g/1lb 6oz". */
function skipConversions(tokens: readonly Token[], start: number): number {
  if (getWord(tokens, start) !== '/') return start;
  let end = start;
  for (
    let next = readMeasurement(tokens, end + 1);
    next;
    next = readMeasurement(tokens, skipWords(tokens, end, ['/']))
  ) {
    end = next.end;
  }
  return end;
}

function skipBrackets(tokens: readonly Token[], start: number): number {
  if (getWord(tokens, start) !== '(') return start;
  let end = start;
  while (end < tokens.length && getWord(tokens, end) !== ')') end += 1;
  return end + 1;
}

/** Skips "2-inch", "(1 inch)" or "2.5cm/1in". */
function skipLength(tokens: readonly Token[], start: number): number {
  const quantity = readQuantity(tokens, skipWords(tokens, start, ['(']));
  if (!quantity || !LENGTH_WORDS.includes(getWord(tokens, quantity.end))) return start;
  if (getWord(tokens, start) === '(') return skipBrackets(tokens, start);
  const end = skipWords(tokens, quantity.end, [...LENGTH_WORDS, 'long', 'thick', 'wide']);
  return getWord(tokens, end) === '/' ? skipLength(tokens, end + 1) : end;
}

/** Reads "(15 ounce)", "x 400g" or "8-ounce" after a count. */
function readPackageSize(tokens: readonly Token[], start: number): Parsed<Measurement> | null {
  const measurement = readMeasurement(tokens, skipWords(tokens, start, [...TIMES_WORDS, '(', '-']));
  if (!measurement) return null;
  const end = getWord(tokens, start) === '(' ? start : skipConversions(tokens, measurement.end);
  return { value: measurement.value, end: skipBrackets(tokens, end) };
}

/** Reads the number, or the article that stands for 1. */
function readCount(tokens: readonly Token[], start: number): Parsed<number> | null {
  const articleEnd = skipWords(tokens, start, ARTICLES);
  const quantity = readQuantity(tokens, start);
  if (!quantity) return articleEnd > start ? { value: 1, end: articleEnd } : null;
  // "Half of a cup" and "half of cup".
  return {
    value: quantity.value,
    end: skipWords(tokens, quantity.end, quantity.value < 1 ? ['of', ...ARTICLES] : []),
  };
}

/** Reads the "and a half" of "a cup and a half of rice", but not of "a cup and a half cup of rice". */
function readTrailingFraction(tokens: readonly Token[], start: number): Parsed<number> | null {
  const fraction = getWord(tokens, start) === 'and' ? readFraction(tokens, start + 1) : null;
  return fraction && !readUnit(tokens, skipWords(tokens, fraction.end, ['of', ...ARTICLES]))
    ? fraction
    : null;
}

/** Reads the amount that starts at `start`: a count, a package size, a size word and a unit, each optional. */
export function readAmount(tokens: readonly Token[], start: number): Parsed<Amount> | null {
  const countStart = skipWords(tokens, start, APPROXIMATION_WORDS);
  const count = skipLength(tokens, countStart) > countStart ? null : readCount(tokens, countStart);
  let position = skipLength(tokens, count?.end ?? countStart);

  const sizePosition = skipWords(tokens, position, UNIT_ADJECTIVES);
  const size = SIZE_BY_WORD.get(getWord(tokens, sizePosition)) ?? null;
  // A size word stays in the name unless a unit follows, since it can be part of it: "little gem".
  const afterSize = skipLength(tokens, skipWords(tokens, sizePosition + (size ? 1 : 0), UNIT_ADJECTIVES));
  const packageSize = count && readPackageSize(tokens, afterSize);
  const unit = readUnit(tokens, packageSize?.end ?? afterSize);
  // A length alone, as in "2 cm ginger", gives no weight.
  if (!count && !unit) return position > countStart ? { value: NO_AMOUNT, end: position } : null;
  position = skipConversions(
    tokens,
    unit?.end ?? packageSize?.end ?? skipWords(tokens, position, TIMES_WORDS),
  );

  if (packageSize) {
    const container = unit?.value ?? null;
    return {
      value: { ...NO_AMOUNT, quantity: count.value, packageSize: packageSize.value, container },
      end: position,
    };
  }
  const amount = { ...NO_AMOUNT, quantity: count?.value ?? null, unit: unit?.value ?? null, size };
  const container = isMeasurementUnit(amount.unit) ? readUnit(tokens, skipBrackets(tokens, position)) : null;
  if (container && CONTAINER_UNITS.includes(container.value)) {
    return { value: { ...amount, container: container.value }, end: container.end };
  }
  const fraction = count && unit && readTrailingFraction(tokens, position);
  if (!fraction) return { value: amount, end: position };
  return { value: { ...amount, quantity: count.value + fraction.value }, end: fraction.end };
}

/** Adds "2 oz" to "1 lb". Returns null unless both are masses or both are volumes. */
export function addMeasurements(first: Amount, second: Amount): Measurement | null {
  const [firstUnit, secondUnit] = [first, second].map(({ unit }) => UNITS[unit ?? '']);
  const dimension = firstUnit?.massG ? 'massG' : 'volumeMl';
  const [firstSize, secondSize] = [firstUnit?.[dimension], secondUnit?.[dimension]];
  if (!first.unit || !firstSize || !secondSize || secondSize >= firstSize) return null;
  return {
    quantity: (first.quantity ?? 1) + ((second.quantity ?? 1) * secondSize) / firstSize,
    unit: first.unit,
  };
}
