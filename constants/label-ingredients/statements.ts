// These patterns are tested against a label's own text.

/** The start of a statement that runs to the end of its sentence and names no ingredient of the product. */
export const ADVISORY_PATTERN = new RegExp(
  [
    '(?:(?:this )?product |it )?(?:may|might|can) (?:also )?(?:contain|be present)(?! (?:one or more|\\d|less))',
    '(?:(?:also )?contains? |possible )?traces? (?:amounts? )?(?:of\\b|possible|éventuelles)',
    '(?:made|produced|manufactured|processed|packed|packaged|prepared) (?:in|on|using|with) (?:an? |the )?' +
      '(?:same |shared )?(?:factory|facility|facilities|plant|bakery|kitchen|site|premises|environment|equipment|line|area|protective)',
    '(?:not |un)?suitable for',
    '(?:allergy|allergen) (?:advice|information|warning|statement)',
    'for allergens',
    '(?:does not|doesn.t) contain',
    'contains? no\\b',
    'contains? a source of',
    'free (?:from|of):? ?(?=$|added|artificial|gluten|wheat|dairy|milk|lactose|soy|egg|nuts?\\b|onion|garlic)',
    'no artificial',
    'excessive consumption',
    'keep (?:refrigerated|frozen|chilled)',
    'store in',
    '(?:typical|average|mineral) (?:analysis|composition|values)',
    '(?:prepared|made) with \\d',
    'peut contenir|kann spuren|puede contener|pu[oò] contenere|kan sporen',
  ]
    .map((alternative) => `\\b(?:${alternative})`)
    .join('|'),
  'i',
);

/** A statement that lists what the product lacks. */
export const DENIAL_PATTERN = /\b(?:free|contains? no|(?:not|doesn.t) contain|avoiding)\b/i;

export const ALLIUM_PATTERN = /\b(?:onion|garlic|shallot|leek)s?\b/i;

/** A sentence that only summarises the list: "Milk chocolate contains cocoa solids 30% minimum". */
export const COMPOSITION_STATEMENT_PATTERN =
  /\b(?:(?:cocoa|milk) solids\b.{0,20}\bmin|chocolate contains\b|total \w+ content|(?:signifies|denotes|indicates)\b)/i;

/** The heading that starts the list. Anything before it is other text from the pack. */
export const LIST_HEADING_PATTERN = /\bingr[eé]dients?\s*(?::|\.{3}|…)/i;

/** "Contains 2% or less of", which caps the share of every later ingredient. */
export const MINOR_INGREDIENTS_PATTERN =
  /(?:and )?(?:contains? )?(?:(?:less than|not more than) ([\d.]{1,4}) ?%|([\d.]{1,4}) ?% or less)(?: of)?(?: each)?(?: of)?(?: the following)?/i;

/** Allergens as a label names them in a note, such as "(milk)" or "Contains wheat and soya". */
export const ALLERGEN_WORDS = `
  milk dairy lactose wheat barley rye oat spelt gluten cereal soy soybean soyabean egg fish crustacean shellfish
  mollusc nut peanut almond hazelnut walnut pecan cashew pistachio macadamia coconut sesame mustard celery
  lupin sulphite sulfite sulphur dioxide
`;

/** Words that may surround the allergens in a note. */
export const ALLERGEN_NOTE_WORDS = `
  contains contain containing including includes from derived of and or with tree cows ingredient product
  derivative
`;
