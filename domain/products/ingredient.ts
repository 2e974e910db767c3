import { ALLERGEN_NOTE_WORDS, ALLERGEN_WORDS } from '../../constants/label-ingredients/statements';
import { createTermSet, splitTerms } from '../foods/terms';

/** One entry of an ingredient list. Its weight includes its children. */
export interface LabelIngredient {
  /** The label's own words. */
  text: string;
  /** The terms that rules are tested against. */
  name: string;
  /** False when `name` is in a language other than English, so that it must not be matched to a food. */
  isEnglish: boolean;
  /** The stated share, of the parent or of the whole product: labels use both. */
  percent: number | null;
  /** A stated upper limit on the share of the whole product, as in "2% or less of". */
  maxPercent: number | null;
  children: LabelIngredient[];
}

const ALLERGEN_TERMS = createTermSet(ALLERGEN_WORDS);
const ALLERGEN_NOTE_TERMS = createTermSet(ALLERGEN_NOTE_WORDS);
const QUANTITY_PATTERN = /\b\d+(?:[.,]\d+)? ?(?:%|(?:g|mg|mcg|kg|ml|l|ppm|kcal)\b)/gi;
/** Only the plural tells the vegetable from the spice. */
const BELL_PEPPERS_PATTERN = /^((?:mixed|roasted|grilled|diced) )?peppers\b/i;
/** Australian labels give the number alone, and others prefix it with E or INS. */
const ADDITIVE_NUMBER_PATTERN = /\b(?:(?:e|ins) ?)?(\d{3,4}[a-f]?)(?: ?(i{1,3}|iv|v))?\b/g;

/** Returns the singular terms of `text`, with additive numbers in the form "e420ii" and no other numbers. */
export function getIngredientName(text: string): string {
  return splitTerms(text.replace(QUANTITY_PATTERN, ' ').replace(BELL_PEPPERS_PATTERN, '$1bell peppers'))
    .join(' ')
    .replace(ADDITIVE_NUMBER_PATTERN, 'e$1$2')
    .split(' ')
    .filter((term) => !/^\d*%?$/.test(term))
    .join(' ');
}

/** Returns true for a name such as "milk" or "contains wheat and soy". */
export function isAllergenName(name: string): boolean {
  const terms = name.split(' ');
  return (
    terms.some((term) => ALLERGEN_TERMS.has(term)) &&
    terms.every((term) => ALLERGEN_TERMS.has(term) || ALLERGEN_NOTE_TERMS.has(term))
  );
}

/** Returns true when the brackets name only the ingredient's source, as in "lecithin (soy)". */
export function hasSourceNote({ children }: LabelIngredient): boolean {
  return children.length > 0 && children.every(({ name }) => isAllergenName(name));
}

export function flattenIngredients(ingredients: readonly LabelIngredient[]): LabelIngredient[] {
  return ingredients.flatMap((ingredient) => [ingredient, ...flattenIngredients(ingredient.children)]);
}
