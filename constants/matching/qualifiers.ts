/**
 * Words that a label can lose without changing its FODMAP content. A word that is not listed here,
 * and is not in one of the food's own names, prevents a match.
 */
export const NEUTRAL_WORDS = `
  a an the some any of my your about approximately additional extra more plus optional optionally
  very finely fine coarsely coarse roughly thinly thin thickly thick freshly lightly loosely firmly gently well
  softly preferably ideally just only
  chopped diced sliced minced grated shredded crushed cubed halved quartered torn julienned slivered shaved
  snipped crumbled cut cracked broken split smashed bruised pounded flaked sifted sieved beaten whisked
  peeled unpeeled skinned skinless boneless boned deboned deveined shelled shucked cored seeded deseeded seedless
  pitted stoned stemmed hulled trimmed cleaned washed scrubbed rinsed drained picked squeezed packed
  separated divided melted softened chilled cooled warmed heated reheated thawed defrosted frozen refrigerated
  fresh raw uncooked cooked precooked boiled steamed grilled broiled poached blanched roasted roast baked toasted
  seared sauteed microwaved charred chargrilled wilted cold cool warm lukewarm boiling room temperature
  small medium large big little jumbo mini tiny huge size sized
  piece slice chunk strip wedge half sprig floret spear portion serving
  organic natural pure plain regular ordinary normal standard classic original basic good best quality premium
  homemade prepared store bought shop prepackaged imported assorted favourite favorite unsalted salted
  unflavoured unsweetened unbleached packaged partially made
  mcdonalds wendys dennys applebees kelloggs kellogs quaker quakers campbells heinz kraft tyson nestle
  tesco sainsburys asda waitrose aldi lidl coles woolworths starbucks costa greggs
`;

/** Phrases that a label can lose as a whole, although their single words can matter. */
export const NEUTRAL_PHRASES = [
  'bite size',
  'bite sized',
  'medium to large',
  'small to medium',
  'to taste',
  'to serve',
  'to garnish',
  'to finish',
  'to decorate',
  'as needed',
  'as desired',
  'if needed',
  'if desired',
  'at room temperature',
  'burger king',
  'free range',
  'grass fed',
  'wild caught',
  'bone in',
  'skin on',
  'on the bone',
  'home made',
  'ready made',
  'ready to eat',
  'ready to drink',
  'ready to serve',
  'low sodium',
  'lower sodium',
  'less sodium',
  'reduced sodium',
  'low salt',
  'reduced salt',
  'no salt added',
  'no added salt',
  'no added fat',
  'low fat',
  'lower fat',
  'reduced fat',
  'full fat',
  'half fat',
  'fat free',
  'non fat',
  'nonfat',
  'lowfat',
  'part skim',
  'from frozen',
  'from fresh',
  'from restaurant',
  'fast food',
  'with calcium added',
  'not further specified',
  'subcategory assigned',
  '100%',
];

/** Foods whose name looks like another food with a neutral word, but whose FODMAP content differs. */
export const DISTINCT_FOOD_NAMES = [
  'french toast',
  'french onion',
  'baked oats',
  'baked oatmeal',
  'baked ziti',
  'baked pasta',
  'baked rice',
  'spanish rice',
  'fried green tomato',
  'black garlic',
  'sweet bread',
  'dry milk',
  'soft cheese',
  'chicken fried',
  'cheese ball',
  'chicken patty',
  'fresh cheese',
  'frozen coffee',
  'greek potatoes',
  'indian potatoes',
  'spanish potatoes',
  'spicy mayonnaise',
  'stewed tomatoes',
  'white chilli',
];
