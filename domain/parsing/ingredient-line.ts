import { isNeutralTerm, isQualifierTerm } from '../foods/qualifiers';
import { createTermSet } from '../foods/terms';
import {
  addMeasurements,
  isMassUnit,
  isMeasurementUnit,
  NO_AMOUNT,
  readAmount,
  readMeasurement,
  readUnit,
  type Amount,
  type Measurement,
} from './amount';
import { readQuantity, type Parsed } from './quantity';
import { getWord, isWordToken, joinTokens, skipWords, splitTokens, type Token } from './tokens';

export interface IngredientLine extends Amount {
  name: string;
  /** The remarks after the name, such as "finely chopped" and "optional". */
  notes: string[];
  /** An amount that says more than the first: 65 grams in "1/2 cup (65 g) flour", the sum of "1 lb 2 oz". */
  exactAmount: (Measurement & { isPerPiece: boolean }) | null;
}

const MAX_LINE_LENGTH = 500;
const BULLETS = ['-', '•', '▢', '☐', '□', '·', '+', '\n'];
const NOTE_MARKS = [',', ';', '(', ')', '[', ']', '-', ':', '.', '\n'];
const NOTE_WORDS = [
  'for',
  'to',
  'plus',
  'such',
  'like',
  'from',
  'about',
  'at',
  'as',
  'if',
  'cut',
  'preferably',
];
/** Units that can follow the name, as in "2 garlic cloves". */
const TRAILING_UNITS = ['clove', 'stalk', 'sprig', 'rasher'];
const LEADING_ADJECTIVES =
  createTermSet(`and whole long short firm ripe soft hard crisp crusty sweet tart lean dry dried ground hot
  mild strong young low fat free bone in skin on`);
const FRUIT_PARTS = ['juice', 'zest', 'rind', 'peel'];

/** Returns true if the name has no noun yet: the "boneless" of "boneless, skinless chicken". */
function isQualifierSegment(tokens: readonly Token[]): boolean {
  return tokens.every(({ term }) => isNeutralTerm(term) || LEADING_ADJECTIVES.has(term));
}

/** Returns true if a list of alternatives continues from `start`: the "peanut or" of "corn, peanut or canola oil". */
function isAlternativeList(tokens: readonly Token[], start: number): boolean {
  const words = tokens.slice(start, start + 6).map(({ word }) => word);
  const orPosition = words.indexOf('or');
  const firstToken = tokens[start];
  if (orPosition < 1 || !firstToken || isQualifierSegment([firstToken]) || firstToken.word.endsWith('ed'))
    return false;
  return words.slice(0, orPosition).every((word) => !NOTE_WORDS.includes(word) && word !== '(');
}

/** Splits at punctuation, and at words such as "for" and "plus". The first segment is the name. */
function splitSegments(tokens: readonly Token[]): Token[][] {
  const name: Token[] = [];
  const notes: Token[][] = [];
  let isInBrackets = false;
  let isNameComplete = false;
  tokens.forEach((token, position) => {
    // The hyphen of "red- or green-leaf" is not a dash.
    const isMark = NOTE_MARKS.includes(token.word) && (token.word !== '-' || token.separator === ' ');
    const startsNote =
      isMark || NOTE_WORDS.includes(token.word) || readMeasurement(tokens, position) !== null;
    if (token.word === '(' || token.word === '[') isInBrackets = true;
    if (
      startsNote &&
      !isInBrackets &&
      (token.word === 'for' || !isQualifierSegment(name.filter(isWordToken)))
    ) {
      isNameComplete ||= !(token.word === ',' && isAlternativeList(tokens, position + 1));
    }
    if (!isInBrackets && !isNameComplete) name.push(token);
    else if (isMark) notes.push([]);
    else if (notes.length === 0) notes.push([token]);
    else notes[notes.length - 1]?.push(token);
    if (token.word === ')' || token.word === ']') isInBrackets = false;
  });
  return [name, ...notes.filter(({ length }) => length > 0)];
}

/** Finds the amount of a line that starts with its name: "Onions, 2" or "cilantro (about 1/2 cup)". */
function findAmountInNotes(notes: readonly Token[][]): Amount {
  for (const note of notes) {
    const amount = readAmount(note, 0);
    // `readAmount` ends before the size word of "2 large".
    const sizeWordCount = amount?.value.size && amount.value.unit === null ? 1 : 0;
    if (amount && amount.end + sizeWordCount === note.length) return amount.value;
  }
  const tokens = notes.flat();
  const measurement = tokens.map((_, position) => readMeasurement(tokens, position)).find(Boolean);
  return { ...NO_AMOUNT, ...measurement?.value };
}

/** Finds a note that is only a mass, such as "about 1 pound" or "6 ounces each". */
function findStatedMass(notes: readonly Token[][]): IngredientLine['exactAmount'] {
  for (const note of notes) {
    const measurement = readMeasurement(note, skipWords(note, 0, ['each', 'weighing']));

    if (
      measurement &&
      isMassUnit(measurement.value.unit) &&
      ['', '/', 'each', 'total', 'in'].includes(getWord(note, measurement.end))
    ) {
      return { ...measurement.value, isPerPiece: note.some(({ word }) => word === 'each') };
    }
  }
  return null;
}

/** Reorders "grated zest of 1 lemon" as "1 lemon zest". */
function moveFruitPartLast(tokens: readonly Token[]): readonly Token[] {
  const ofPosition = tokens.findIndex(({ word }) => word === 'of' || word === 'from');
  const parts = tokens.slice(0, Math.max(ofPosition, 0)).filter(({ word }) => FRUIT_PARTS.includes(word));
  const part = parts.find(({ word }) => word === 'juice') ?? parts[0];
  if (!part || readQuantity(tokens, 0) || !readAmount(tokens, ofPosition + 1)) return tokens;
  const rest = tokens.slice(ofPosition + 1);
  const noteStart = rest.findIndex(({ word }) => word === ',' || word === '(');
  const nameEnd = noteStart === -1 ? rest.length : noteStart;
  return [...rest.slice(0, nameEnd), { ...part, text: part.word, separator: ' ' }, ...rest.slice(nameEnd)];
}

/** Reads the "2 oz" of "1 lb 2 oz", or the "plus 2 tbsp" of "1 cup plus 2 tbsp", and returns the total. */
function readTotal(tokens: readonly Token[], { value, end }: Parsed<Amount>): Parsed<Measurement> | null {
  const addition = readAmount(tokens, skipWords(tokens, end, ['plus', '+', 'and']));
  const total = addition && addMeasurements(value, addition.value);
  return total && { value: total, end: addition.end };
}

/** Skips the "or 5 small" of "4 large or 5 small eggs", and a unit that is written twice. */
function skipAlternativeAmount(tokens: readonly Token[], { value, end }: Parsed<Amount>): number {
  const repeatedUnit = readUnit(tokens, end);
  if (repeatedUnit?.value === value.unit && isMeasurementUnit(value.unit)) return repeatedUnit.end;
  const orPosition = end + (isQualifierTerm(tokens[end]?.term ?? '') ? 1 : 0);
  return (getWord(tokens, orPosition) === 'or' ? readAmount(tokens, orPosition + 1)?.end : undefined) ?? end;
}

/** Returns the unit that ends a name, as in "garlic cloves". Only celery has ribs that are a unit. */
function findTrailingUnit(name: readonly Token[]): string | null {
  const unit = readUnit(name, name.length - 1)?.value ?? '';
  if (isQualifierSegment(name.slice(0, -1))) return null;
  return TRAILING_UNITS.includes(unit) || (unit === 'rib' && name.some(({ word }) => word === 'celery'))
    ? unit
    : null;
}

/** Reads the first amount of a recipe line, and separates the ingredient's name from the remarks about it. */
export function parseIngredientLine(line: string): IngredientLine {
  const tokens = moveFruitPartLast(splitTokens(line.slice(0, MAX_LINE_LENGTH)));
  const start = skipWords(tokens, 0, BULLETS);
  const firstAmount = readAmount(tokens, start);
  const total = firstAmount && readTotal(tokens, firstAmount);
  const restStart = total?.end ?? (firstAmount ? skipAlternativeAmount(tokens, firstAmount) : start);
  const [nameSegment = [], ...notes] = splitSegments(tokens.slice(restStart));
  const name = nameSegment.slice(skipWords(nameSegment, 0, ['of', 'each', ...NOTE_MARKS]));

  const amount = firstAmount?.value ?? findAmountInNotes(notes);
  const exactAmount = total ? { ...total.value, isPerPiece: false } : findStatedMass(notes);
  const parsedLine = { ...amount, name: joinTokens(name), notes: notes.map(joinTokens), exactAmount };
  if (name.length === 0 && firstAmount && amount.unit !== null && !isMeasurementUnit(amount.unit)) {
    // In "4 whole cloves", the unit is the ingredient.
    return {
      ...parsedLine,
      unit: null,
      name: joinTokens(tokens.slice(firstAmount.end - 1, firstAmount.end)),
    };
  }
  const trailingUnit = amount.unit === null ? findTrailingUnit(name) : null;
  return trailingUnit
    ? { ...parsedLine, unit: trailingUnit, name: joinTokens(name.slice(0, -1)) }
    : parsedLine;
}
