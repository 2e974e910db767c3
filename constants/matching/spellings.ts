/** Each term, with the irregular plurals, regional spellings and abbreviations that stand for it. */
const VARIANTS_BY_TERM: Record<string, string> = {
  and: 'n',
  barbecue: 'bbq barbeque',
  // Cocktail bitters are not beer.
  bitters: 'bitters',
  brioche: 'brioches',
  brownie: 'brownies',
  calorie: 'calories',
  canned: 'tinned',
  chilli: 'chili chile chilly chilies chillies',
  chocolate: 'choc',
  cookie: 'cookies',
  decaf: 'decaffeinated decaff',
  doughnut: 'donut',
  fillet: 'filet',
  flavour: 'flavor',
  flavoured: 'flavored',
  // Onion greens are not green onions.
  greens: 'greens',
  half: 'halves',
  hummus: 'houmous humous hommus hoummos',
  leaf: 'leaves',
  liquorice: 'licorice',
  loaf: 'loaves',
  mayonnaise: 'mayo',
  // Mints are sweets, not the herb.
  mints: 'mints',
  mousse: 'mousses',
  omelette: 'omelet',
  lasagne: 'lasagna',
  pie: 'pies',
  pitta: 'pita',
  quiche: 'quiches',
  savoury: 'savory',
  skimmed: 'skim',
  smoothie: 'smoothies',
  soy: 'soya',
  vegetable: 'veg veggie veggies',
  whisky: 'whiskey',
  yogurt: 'yoghurt yoghourt',
};

export const IRREGULAR_TERMS: ReadonlyMap<string, string> = new Map(
  Object.entries(VARIANTS_BY_TERM).flatMap(([term, variants]) =>
    variants.split(' ').map((variant): [string, string] => [variant, term]),
  ),
);

/** Real words that are one edit from a different food, and so are never treated as typing errors. */
export const UNCORRECTABLE_WORDS = `
  bitters spaghettio macaron macaroon lactase chilled chicle pastis pastie pastry sherbet current cracked crackle pickled
  pickler battered buttered buttery creamed creamer peppered peppery sugared sugary lemony limeade
  orangeade honeyed gingered garlicky oniony cheesy custard mustang corned salted malted pollack
  biscotti granita marinade marinata tortelli tortellini spelled scallop chipper cropped
`;
