import type { IngredientFlag } from '../../domain/foods/food';

// Patterns are tested against an ingredient's `name`: lower-case singular terms, separated by single spaces,
// with "soy" for soya, "yogurt" for yoghurt, "flavour" for flavor and "e420" for every spelling of E 420.

type FlagSubgroup = IngredientFlag['subgroup'];

export interface Signal {
  subgroup: FlagSubgroup;
  pattern: RegExp;
  /** Counts only among the leading ingredients. */
  isPositional?: true;
  /** No portion of a product that contains it is low. */
  isNeverLow?: true;
  /** Does not count when the label lists what it is made of. */
  isExplainedByChildren?: true;
}

/** Returns a pattern that matches any of `alternatives` as whole words. */
function matchWords(alternatives: string[], flags?: string): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}

const STONE_FRUITS = 'apricot|cherry|peach|nectarine|plum|prune|damson|greengage|mirabelle|lychee';
const CONCENTRATED_FRUITS = `fruit|grape|date|mango|pineapple|orange|melon|watermelon|raisin|fig|${STONE_FRUITS}`;
const ALLIUMS = 'onion|garlic|shallot|leek';
const GRAINS = 'wheat|barley|rye';
const PLANT_BASES =
  'almond|cashew|coconut|cocoa|cacao|hazelnut|hemp|macadamia|nut|tigernut|oat|pea|peanut|pistachio|quinoa|rice|' +
  'seed|shea|soy|soybean|walnut|plant|plant based|vegan|non dairy';
const AVOIDED_FOODS = `${ALLIUMS}|${GRAINS}|gluten|milk|dairy|lactose|soy|fructose|honey|sorbitol`;
const DAIRY_FORMS = 'milk|cream|yogurt|kefir|cream cheese|soft cheese|custard|ice cream';

export const SIGNALS: Signal[] = [
  {
    subgroup: 'fructose',
    pattern: matchWords([
      'fructose|hfcs?|isoglucose|la?evulose|fruit sugar|honey|agave|apple|pear|applesauce',
      `(?:${CONCENTRATED_FRUITS})(?: and vegetable)?(?: juice| puree| must)? (?:concentrated?|syrup)`,
      `concentrated (?:\\w+ ){0,3}(?:${CONCENTRATED_FRUITS})`,
    ]),
  },
  {
    subgroup: 'fructan',
    isNeverLow: true,
    pattern: matchWords([
      'onion|garlic|shallot|eschallot|eshallot|echalion|scallion|allium',
      'inulin|chicory|fos|scfos|fructan|oligo ?fructose|(?:fructo|fructose) ?oligo ?saccharide|agave fib(?:re|er)',
    ]),
  },
  { subgroup: 'fructan', pattern: matchWords(['leek|jerusalem artichoke|sunchoke|topinambur|yacon']) },
  {
    subgroup: 'fructan',
    isPositional: true,
    pattern: matchWords([
      `${GRAINS}|wholewheat|wheatflour|wheatgerm|wheatbran|wheatmeal`,
      'spelt|durum|semolina|cous ?cous|atta|maida|bulgh?ur|bulgar|freekeh|farro|emmer|einkorn|kamut|khorasan|triticale',
      '(?:enriched|graham) (?:bleached |unbleached )?flour',
    ]),
  },
  {
    subgroup: 'gos',
    pattern: matchWords([
      'gos|galacto ?oligo ?saccharide|oligo ?galactose|raffinose',
      'chick ?pea|garbanzo|gram flour|besan|hummus|lentil|dh?al|bean|split (?:yellow |green )?pea',
      '(?:marrowfat|black eyed?|yellow|pigeon) pea|pea flour|cowpea|lupine?|cannellini|borlotti|haricot',
      'soy|soybean|soyabean|soymilk|mungbean|flageolet|cashew|cashewnut|pistachio',
    ]),
  },
  {
    subgroup: 'lactose',
    pattern: matchWords([
      'lactose|milk|(?:butter|goat|hay|skim)milk|whey|yogurt|yogourt|dulce de leche|kefir|cream|creme fraiche|custard|dairy (?:product )?solid',
      'ricotta|mascarpone|quark|skyr|fromage (?:frai|blanc)|(?:cottage|curd|fresh|processed|soft) cheese',
    ]),
  },
  {
    subgroup: 'sorbitol',
    pattern: matchWords([`sorbitol|glucitol|e420i{0,2}|apple|applesauce|pear|${STONE_FRUITS}`]),
  },
  { subgroup: 'mannitol', pattern: matchWords(['mannitol|e421']) },
  {
    subgroup: 'otherPolyol',
    pattern: matchWords([
      'isomalt|isomaltitol|maltitol|xylitol|lactitol|polyglycitol|hydrogenated (?:glucose syrup|starch hydrolysate)',
      'e953|e964|e965i{0,2}|e966|e967',
    ]),
  },
  { subgroup: 'otherPolyol', isExplainedByChildren: true, pattern: matchWords(['polyol|sugar alcohol']) },
  { subgroup: 'uncertain', pattern: matchWords(['flavour|flavou?ring|aroma']) },
  {
    subgroup: 'uncertain',
    isExplainedByChildren: true,
    pattern: matchWords([
      'vegetable (?:powder|extract|concentrate|flake|juice)|(?:dehydrated|dried|powdered|powder) vegetable',
      'seasoning|spice|stock|broth|bouillon|curry (?:powder|paste)',
    ]),
  },
];

/** Ingredients that are polyols themselves, so that a stated polyol total measures them. */
export const ADDED_POLYOL_PATTERN = matchWords([
  'sorbitol|glucitol|mannitol|isomalt|maltitol|xylitol|lactitol|erythritol|polyglycitol|glycerol|glycerine?',
  'e42[012]i{0,2}|e953|e96[4-8]i{0,2}',
]);

/** A plant "milk" or "cream" is judged by the plant, which is the capture group. */
export const PLANT_DAIRY_PATTERN = new RegExp(`\\b(${PLANT_BASES}) (?:${DAIRY_FORMS})\\b`, 'g');

/** Phrases that contain a signal word but not its FODMAP. */
export const EXEMPT_PHRASE_PATTERNS: RegExp[] = [
  matchWords(
    [
      `(?:${ALLIUMS})(?: and \\w+)? (?:infused|flavoured) (?:\\w+ ){0,4}oil`,
      `oil infused with (?:\\w+ )?(?:${ALLIUMS})|infused (?:${ALLIUMS})(?: \\w+)? oil`,
      '(?:spring onion|green onion|scallion|leek) (?:green )?(?:top|green|leaf|part)',
      'green (?:top|part|leaf) (?:only |of |the )*(?:spring onion|green onion|scallion|leek)',
      'garlic chive|onion seed|soy(?:bean)? (?:and )?or (?:\\w+ ){1,4}oil',
      `(?:${GRAINS}|soy|soybean|soyabean|soy bean|${ALLIUMS}|apricot|peach|plum|cashew|pistachio)(?: germ| kernel| seed| nut)? (?:oil|shortening)`,
      `(?:wheat|soy|soybean) (?:and|or) \\w+ (?:lecithin|shortening|dextrose|starch)`,
      `(?:${GRAINS}|bean|lentil|chickpea) (?:starch|maltodextrin|dextrin|dextrose|glucose|gluten|grass|fib(?:re|er))`,
      `(?:starch|maltodextrin|dextrose|glucose syrup|glucose) (?:derived )?(?:from|of) (?:${GRAINS})`,
      'wheat protein|buck wheat|(?:corn|maize|rice) (?:semolina|couscous)|barley (?:malt )?vinegar',
      'soy(?:bean| bean)? (?:lecithin|sauce|protein isolate)|isolated soy protein|lecithin (?:from|of) soy',
      '(?:cocoa|cacao|coffee|espresso|vanilla|tonka|green|french|string|runner|locust|carob|jelly) bean',
      '(?:mung |soy )?bean sprout|bean gum',
      'whey protein isolate|milk protein isolate|milk (?:fat|thistle|acid|culture|mineral|calcium)',
      '(?:yogurt|kefir|skyr) (?:culture|ferment)|cream of (?:tartar|coconut|rice)|(?:sweet )?cream butter',
      '(?:apple cider|apple|plum) vinegar|apple pectin|(?:cherry|plum) (?:\\w+ )?(?:tomato|pepper)|prickly pear',
      'acerola cherry|pine apple|honey dew|chicory leaf',
      '(?:lemon|lime)(?: juice)? concentrate|concentrated (?:lemon|lime)',
      '(?:vanilla|vanillin|almond|apple|apricot|banana|berry|blackcurrant|blueberry|butter|caramel|cherry|' +
        'chocolate|cinnamon|citrus|cocoa|coconut|coffee|cola|fruit|ginger|hazelnut|honey|lemon|lime|mango|' +
        'maple|mint|orange|peach|pear|peppermint|pineapple|raspberry|rum|smoke|strawberry|toffee) ' +
        '(?:natural )?(?:flavour|flavou?ring|aroma)',
      'flavour enhancer|all spice|mixed spice|spice (?:and herb )?extract',
    ],
    'g',
  ),
  new RegExp(`\\bdairy free (?:${DAIRY_FORMS})\\b`, 'g'),
  new RegExp(`\\b(?:(?:${AVOIDED_FOODS}) (?:and |or )?){1,4}free\\b`, 'g'),
  new RegExp(`\\b(?:without|no|no added) (?:${AVOIDED_FOODS})(?: (?:and|or) (?:${AVOIDED_FOODS}))?\\b`, 'g'),
];

/** Phrases whose presence in a name cancels its lactose signal. */
export const LACTOSE_FREE_PATTERN = matchWords([
  'lactose free|lactase|(?:no|without|san|sin|senza|ohne) (?:lactose|lactosa|lattosio|laktose)',
]);

export const LOW_LACTOSE_CHEESES =
  'cheddar|parmesan|parmigiano|reggiano|grana|padano|pecorino|romano|gruyere|emmental|emmenthal|emmentaler|' +
  'comte|edam|gouda|manchego|provolone|asiago|colby|monterey jack|leicester|gloucester|stilton|brie|' +
  'camembert|feta|mozzarella|hard cheese|swiss cheese|blue cheese';

export interface CompoundException {
  pattern: RegExp;
  /** Signals of these subgroups are ignored in the sub-ingredients. Lactose is ignored in the name too. */
  subgroups: FlagSubgroup[];
  /** Onion and garlic among the sub-ingredients are ignored too. */
  includesNeverLow?: true;
}

export const LACTOSE_FREE_EXCEPTION: CompoundException = {
  pattern: LACTOSE_FREE_PATTERN,
  subgroups: ['lactose'],
};

export const SOY_SAUCE_EXCEPTION: CompoundException = {
  pattern: /\b(?:soy sauce(?: powder)?|tamari|shoyu)$/,
  subgroups: ['gos', 'fructan'],
};

/** Foods that are low although their own ingredients are not. The name must end with the food. */
export const COMPOUND_EXCEPTIONS: CompoundException[] = [
  {
    pattern: new RegExp(
      `\\b(?:${LOW_LACTOSE_CHEESES})(?: (?:full|medium|reduced|half) fat)?(?: hard| soft)?(?: cheese)?(?: pdo| dop| aop)?$`,
    ),
    subgroups: ['lactose'],
  },
  { pattern: /^(?:(?:grated|mature|matured|aged|organic) )?cheese$/, subgroups: ['lactose'] },
  {
    pattern: /^(?:(?:salted|unsalted|organic|clarified|concentrated|sweet|cream) )*butter$/,
    subgroups: ['lactose'],
  },
  { pattern: /\b(?:butterfat|butter ?oil|ghee|milk ?fat|whey protein isolate)$/, subgroups: ['lactose'] },
  { pattern: /\b(?:oil|fat|shortening|starch|lecithin)$/, subgroups: ['gos', 'fructan'] },
  SOY_SAUCE_EXCEPTION,
  {
    pattern: /^(?:(?:tomato )?ketchup|worcester(?:shire)? sauce)$/,
    subgroups: ['fructan', 'uncertain'],
    includesNeverLow: true,
  },
  { pattern: /\binfused (?:\w+ ){0,4}oil$/, subgroups: ['fructan', 'uncertain'], includesNeverLow: true },
];

/** Refined ingredients that keep none of the FODMAPs of the allergen named after them, as in "starch (wheat)". */
export const REFINED_INGREDIENT_PATTERN = new RegExp(
  '\\b(?:starch|maltodextrin|dextrin|dextrose|glucose|syrup|lecithin|emulsifier|oil|fat|gluten|vinegar|' +
    'alcohol|flavour|flavou?ring|colour|caramel|isolate|caseinate|casein|culture|enzyme|tocopherol|acid|' +
    'yeast extract|fib(?:re|er)|thickener|e\\d{3,4}[a-z]*)$',
);
