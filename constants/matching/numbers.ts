const SMALL_NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const NUMBER_BY_WORD: ReadonlyMap<string, number> = new Map([
  ...SMALL_NUMBER_WORDS.map((word, position) => [word, position + 1] as const),
  ...TENS_WORDS.map((word, position) => [word, (position + 2) * 10] as const),
]);

export const MULTIPLIER_BY_WORD: ReadonlyMap<string, number> = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
]);

export const FRACTION_BY_WORD: ReadonlyMap<string, number> = new Map([
  ['half', 1 / 2],
  ['third', 1 / 3],
  ['quarter', 1 / 4],
  ['fourth', 1 / 4],
  ['eighth', 1 / 8],
]);

export const VAGUE_NUMBER_BY_WORD: ReadonlyMap<string, number> = new Map([
  ['couple', 2],
  ['pair', 2],
  ['few', 3],
  ['several', 4],
]);

/** Food names that start like an amount. */
export const NUMERIC_NAME_PATTERN =
  /\b(?:half[ -](?:and|&|n)[ -]half|half[ -]fat|thousand island|quarter[ -]pounders?|pound cake|(?:five|5|seven|7)[ -]spice|7[ -]?up|(?:three|four|five|3|4|5)[ -](?:bean|cheese|grain)(?= [a-z]{3})(?! and| with| slices| sticks| sandwiches| crackers)|00 flour)\b/;
