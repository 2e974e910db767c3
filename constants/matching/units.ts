export interface UnitDefinition {
  /** Other spellings. Regular plurals need no entry. */
  spellings?: string;
  massG?: number;
  /** US measures, except where a comment says otherwise. */
  volumeMl?: number;
  /** The weight to assume for a food that has no measure with this unit. Model-labelled. */
  typicalG?: number;
  /** The multiple of the food's reference serving to assume when it has no measure with this unit. */
  servingCount?: number;
}

/** Units by their singular name. A unit with no conversion counts pieces of the food. */
export const UNITS: Readonly<Record<string, UnitDefinition>> = {
  gram: { spellings: 'g gr gm gms gramme', massG: 1 },
  kilogram: { spellings: 'kg kgs kilo', massG: 1000 },
  milligram: { spellings: 'mg', massG: 0.001 },
  ounce: { spellings: 'oz ozs', massG: 28.35 },
  pound: { spellings: 'lb lbs', massG: 453.6 },

  milliliter: { spellings: 'ml mls mil millilitre cc', volumeMl: 1 },
  centiliter: { spellings: 'cl centilitre', volumeMl: 10 },
  deciliter: { spellings: 'dl decilitre', volumeMl: 100 },
  liter: { spellings: 'l ltr litre', volumeMl: 1000 },
  teaspoon: { spellings: 'tsp tspn teaspoonful', volumeMl: 5 },
  dessertspoon: { spellings: 'dsp dstspn', volumeMl: 10 },
  tablespoon: { spellings: 'tbsp tbs tbl tblsp tb tablespoonful', volumeMl: 15 },
  'fluid ounce': { spellings: 'floz fluidounce flounce fluidoz', volumeMl: 29.57 },
  cup: { spellings: 'c cupful', volumeMl: 240 },
  // Between the US pint (473 ml) and the imperial pint (568 ml), the larger never understates a load.
  pint: { spellings: 'pt', volumeMl: 568 },
  quart: { spellings: 'qt', volumeMl: 946 },
  gallon: { spellings: 'gal', volumeMl: 3785 },
  spoon: { spellings: 'spoonful', volumeMl: 15 },
  glass: { volumeMl: 250 },
  mug: { volumeMl: 300 },
  shot: { volumeMl: 35 },
  ladle: { spellings: 'ladleful', volumeMl: 120 },

  drop: { typicalG: 0.05 },
  pinch: { typicalG: 0.4 },
  dash: { typicalG: 0.6 },
  sprinkle: { spellings: 'sprinkling dusting', typicalG: 2 },
  sprig: { typicalG: 1 },
  leaf: { typicalG: 2 },
  clove: { typicalG: 3 },
  pat: { typicalG: 5 },
  drizzle: { typicalG: 7 },
  squeeze: { spellings: 'squirt', typicalG: 7 },
  splash: { spellings: 'glug', typicalG: 15 },
  knob: { typicalG: 15 },
  bite: { spellings: 'mouthful sip', typicalG: 15 },
  dollop: { typicalG: 25 },
  handful: { spellings: 'handfull hanful', typicalG: 30 },
  cube: { typicalG: 10 },
  square: { typicalG: 10 },
  sheet: { typicalG: 20 },
  wedge: { typicalG: 20 },
  slice: { typicalG: 25 },
  sachet: { spellings: 'envelope', typicalG: 10 },
  scoop: { typicalG: 60 },
  bunch: { typicalG: 100 },
  head: { typicalG: 500 },
  loaf: { typicalG: 600 },
  block: { typicalG: 250 },
  can: { spellings: 'tin', typicalG: 400 },
  jar: { typicalG: 350 },
  bottle: { typicalG: 500 },

  serving: { spellings: 'portion helping side order', servingCount: 1 },
  bowl: { spellings: 'bowlful', servingCount: 1 },
  plate: { spellings: 'plateful', servingCount: 1.5 },
  package: { spellings: 'pkg pack packet', servingCount: 1 },
  bag: { servingCount: 1 },
  box: { servingCount: 1 },
  carton: { servingCount: 1 },
  container: { spellings: 'tub punnet', servingCount: 1 },
  pot: { servingCount: 1 },

  piece: { spellings: 'pc pcs chunk' },
  stalk: { spellings: 'stem' },
  rib: {},
  stick: {},
  strip: {},
  rasher: {},
  fillet: {},
  link: {},
  ear: {},
  bulb: {},
  bar: {},
  ball: {},
};

/** Units that name the same measure of a food. */
export const EQUIVALENT_UNITS: readonly (readonly string[])[] = [
  ['stalk', 'rib', 'stick', 'spear'],
  ['slice', 'rasher', 'strip'],
  ['head', 'bulb'],
  ['ear', 'cob'],
  ['package', 'packet', 'pack', 'bag', 'sachet'],
  ['pot', 'container', 'tub', 'carton'],
  ['serving', 'portion'],
];

/** Size words, each with the size that it stands for. */
export const SIZE_BY_WORD: ReadonlyMap<string, 'small' | 'medium' | 'large'> = new Map([
  ...'small sm little mini tiny thin scant'.split(' ').map((word) => [word, 'small'] as const),
  ...'medium md med regular level'.split(' ').map((word) => [word, 'medium'] as const),
  ...'large lg lge big huge jumbo tall thick generous good heaped heaping rounded'
    .split(' ')
    .map((word) => [word, 'large'] as const),
]);

/** The weight of each size relative to medium, for a food without its own measure. Model-labelled. */
export const SIZE_FACTORS = { small: 0.7, medium: 1, large: 1.35 };

/** The weight of a baby carrot or a pearl onion relative to an ordinary one. Model-labelled. */
export const BABY_SIZE_FACTOR = 0.2;

/** The weight of one piece, by the last word of a label, for a food without that measure. Model-labelled. */
export const PIECE_WEIGHTS_G: ReadonlyMap<string, number> = new Map(
  Object.entries({
    floret: 11,
    nugget: 17,
    finger: 28,
    strip: 30,
    tender: 40,
    wing: 35,
    wedge: 10,
    leaf: 2,
    slice: 25,
  }),
);

/** A name whose meaning depends on the unit. The unit `count` is a number with no unit. */
export interface UnitLabelRule {
  name: string;
  units: string[];
  label: string;
}

export const RECIPE_LABEL_RULES: readonly UnitLabelRule[] = [
  { name: 'pepper', units: ['count', 'cup', 'slice', 'handful', 'pound'], label: 'bell pepper' },
  { name: 'red pepper', units: ['teaspoon', 'pinch', 'dash'], label: 'red pepper flakes' },
  { name: 'stock', units: ['cube'], label: 'stock cube' },
  { name: 'chilli', units: ['bowl', 'plate', 'can', 'serving'], label: 'chilli con carne' },
];

export const MEAL_LABEL_RULES: readonly UnitLabelRule[] = [
  ...RECIPE_LABEL_RULES,
  { name: 'chilli', units: ['cup'], label: 'chilli con carne' },
  { name: 'chip', units: ['bag', 'package', 'handful'], label: 'potato chips' },
  { name: 'cocoa', units: ['cup', 'mug', 'glass'], label: 'hot cocoa' },
  { name: 'squash', units: ['glass'], label: 'orange squash' },
];
