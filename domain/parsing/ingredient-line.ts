import { isQualifierTerm } from '../foods/qualifiers';
import {
  isMassUnit,
  isMeasurementUnit,
  NO_AMOUNT,
  readAmount,
  readMeasurement,
  readUnit,
  type Amount,
  type Measurement,
} from './amount';
import { readQuantity } from './quantity';
import { getWord, isWordToken, joinTokens, skipWords, splitTokens, type Token } from './tokens';

export interface IngredientLine extends Amount {
  name: string;
  /** The remarks after the name, such as "finely chopped" and "optional". */
  notes: string[];
  /** A second amount, in mass units: 65 grams in "1/2 cup (65 g) flour". */
  statedMass: (Measurement & { isPerPiece: boolean }) | null;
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
const TRAILING_UNITS = ['clove', 'stalk', 'rib', 'sprig', 'rasher'];
const FRUIT_PARTS = ['juice', 'zest', 'rind', 'peel'];

function isQualifierSegment(tokens: readonly Token[]): boolean {
  return tokens.every(
    ({ term }) => isQualifierTerm(term) || term === 'and' || term === 'free' || term === 'fat',
  );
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
    const isMark = NOTE_MARKS.includes(token.word);
    const startsNote =
      isMark || NOTE_WORDS.includes(token.word) || readMeasurement(tokens, position) !== null;
    if (token.word === '(' || token.word === '[') isInBrackets = true;
    if (startsNote && !isInBrackets && !isQualifierSegment(name.filter(isWordToken))) {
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

function findMeasurement(tokens: readonly Token[]): Measurement | null {
  for (let position = 0; position < tokens.length; position += 1) {
    const measurement = readMeasurement(tokens, position);
    if (measurement) return measurement.value;
  }
  return null;
}

/** Finds a note that is only a mass, such as "about 1 pound" or "6 ounces each". */
function findStatedMass(notes: readonly Token[][]): IngredientLine['statedMass'] {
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

/** Skips "or 5 small" in "4 large or 5 small eggs", and a unit that is written twice. */
function skipAlternativeAmount(tokens: readonly Token[], start: number, unit: string | null): number {
  const repeatedUnit = readUnit(tokens, start);
  if (repeatedUnit && repeatedUnit.value === unit && isMeasurementUnit(unit)) return repeatedUnit.end;
  const orPosition = start + (isQualifierTerm(tokens[start]?.term ?? '') ? 1 : 0);
  const isAlternative = ['or', 'plus', '+'].includes(getWord(tokens, orPosition));
  const alternative = isAlternative ? readAmount(tokens, orPosition + 1) : null;
  return alternative?.end ?? start;
}

/** Reads the first amount of a recipe line, and separates the ingredient's name from the remarks about it. */
export function parseIngredientLine(line: string): IngredientLine {
  const tokens = moveFruitPartLast(splitTokens(line.slice(0, MAX_LINE_LENGTH)));
  const start = skipWords(tokens, 0, BULLETS);
  const parsed = readAmount(tokens, start);
  const restStart = skipAlternativeAmount(tokens, parsed?.end ?? start, parsed?.value.unit ?? null);
  const [nameSegment = [], ...notes] = splitSegments(tokens.slice(restStart));
  let name = nameSegment.slice(skipWords(nameSegment, 0, ['of', 'each', ...NOTE_MARKS]));
  let amount = parsed?.value ?? { ...NO_AMOUNT, ...findMeasurement(notes.flat()) };

  if (name.length === 0 && parsed && amount.unit !== null) {
    // In "4 whole cloves", the unit is the ingredient.
    name = tokens.slice(parsed.end - 1, parsed.end);
    amount = { ...amount, unit: null };
  }
  const trailingUnit = name.length > 1 && amount.unit === null ? readUnit(name, name.length - 1) : null;
  const nameBeforeUnit = name.slice(0, -1);
  const isMeat = trailingUnit?.value === 'rib' && !name.some(({ word }) => word === 'celery');
  if (
    trailingUnit &&
    TRAILING_UNITS.includes(trailingUnit.value) &&
    !isMeat &&
    !isQualifierSegment(nameBeforeUnit)
  ) {
    amount = { ...amount, unit: trailingUnit.value };
    name = nameBeforeUnit;
  }
  return {
    ...amount,
    name: joinTokens(name),
    notes: notes.map(joinTokens),
    statedMass: findStatedMass(notes),
  };
}
