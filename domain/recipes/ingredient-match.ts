import { RECIPE_LABEL_RULES } from '../../constants/matching/units';
import type { Food } from '../foods/food';
import { isNeutralTerm, removeNeutralPhrases } from '../foods/qualifiers';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet, splitTerms } from '../foods/terms';
import { resolveLabel } from '../parsing/amount-label';
import type { IngredientLine } from '../parsing/ingredient-line';

export interface IngredientMatch {
  food: Food;
  /** True when the line allows or mentions something with a different FODMAP content. */
  isUncertain: boolean;
}

/** A note with one of these terms describes a different product: "milk (lactose-free)". */
const PRODUCT_CHANGE_TERMS = createTermSet('free lactose gluten infused vegan flavoured fodmap');
/** A note with one of these terms may add FODMAPs, or limit the part that is used. */
const CONTENT_HINT_TERMS = createTermSet('garlic onion honey syrup part top marinated marinade stuffed');
/** In a note, these terms say what the cook does, not what was bought: "potatoes, mashed". */
const PREPARATION_TERMS = createTermSet('mashed fried whipped scrambled dried ground stewed pureed');
const FORM_PATTERN = /^((freeze|sun)[ -]?dried|dried|canned|tinned|pickled|candied|sweetened)$/i;
/** A note that offers a choice: "gluten-free if needed". The line keeps its own food, as the safer assumption. */
const OPTION_PATTERN = /\b(or|if|use|preferably|ideally|optional|such|like|substitute|sub|for)\b/i;
/** A note about the part that is thrown away: "tops trimmed" must not select the green tops. */
const DISCARD_PATTERN = /\b(trimmed|removed|discarded|off)\b/i;
/** After "A or B", these terms may belong to both alternatives: "corn or canola oil". */
const SHARED_HEAD_TERMS =
  createTermSet(`oil stock broth juice flour sauce vinegar jelly jam powder paste puree
  milk butter syrup extract egg zest peel seed noodle cream marmalade liqueur tortilla bread`);

/** Matches the first alternative of "chicken or vegetable stock" or "butter or margarine". */
function matchAlternatives(index: FoodIndex, name: string): IngredientMatch | null {
  const options = name.split(/,? (?:and\/)?or |, |\//).map(splitTerms);
  const [firstTerms = []] = options;
  const lastTerms = options[options.length - 1] ?? [];
  if (options.length < 2) return null;

  const lastFood = matchFood(index, lastTerms.join(' '));
  const completedFoods = lastTerms
    .slice(1)
    .map((_, position) => matchFood(index, [...firstTerms, ...lastTerms.slice(position + 1)].join(' ')));
  const firstFood = matchFood(index, firstTerms.join(' '));
  const isLastCompound = lastTerms.filter((term) => !isNeutralTerm(term)).length > 1;
  const mayShareHead =
    isLastCompound &&
    SHARED_HEAD_TERMS.has(lastTerms[lastTerms.length - 1] ?? '') &&
    firstFood?.category !== lastFood?.category;
  const food = completedFoods.find(Boolean) ?? (mayShareHead ? null : firstFood);
  if (food) return { food, isUncertain: food.rating !== lastFood?.rating };
  // An unknown first alternative is usually a variety of the last: "strozzapreti or penne pasta".
  return lastFood && isLastCompound && !firstFood ? { food: lastFood, isUncertain: true } : null;
}

function matchName(index: FoodIndex, name: string): IngredientMatch | null {
  const food = matchFood(index, name);
  return food ? { food, isUncertain: false } : matchAlternatives(index, name);
}

/** Returns true if `note` has one of `terms`, and the name of `food` does not. */
function addsTerm(note: string, food: Food, terms: ReadonlySet<string>): boolean {
  const foodTerms = splitTerms(food.name);
  return removeNeutralPhrases(splitTerms(note)).some((term) => terms.has(term) && !foodTerms.includes(term));
}

/** Matches the line's name, unless a note such as "canned" or "green tops only" selects another food. */
export function matchIngredient(index: FoodIndex, line: IngredientLine): IngredientMatch | null {
  const [firstNote = ''] = line.notes;
  // "Apricots, dried" says what was bought, but "lettuce, washed, dried" does not.
  const formPrefix = FORM_PATTERN.test(firstNote) ? `${firstNote} ` : '';
  const name = resolveLabel(index, formPrefix + line.name, line, RECIPE_LABEL_RULES);
  const match = matchName(index, name);

  const definiteNotes = line.notes.filter((note) => !OPTION_PATTERN.test(note));
  const notedFood = definiteNotes
    .filter((note) => !DISCARD_PATTERN.test(note))
    .filter((note) => !splitTerms(note).every((term) => isNeutralTerm(term) || PREPARATION_TERMS.has(term)))
    .map((note) => matchFood(index, `${note} ${name}`))
    .find((food) => food && food !== match?.food);
  if (notedFood) return { food: notedFood, isUncertain: false };
  if (!match || definiteNotes.some((note) => addsTerm(note, match.food, PRODUCT_CHANGE_TERMS))) return null;

  const mayDiffer = line.notes.some(
    (note) =>
      addsTerm(note, match.food, CONTENT_HINT_TERMS) || addsTerm(note, match.food, PRODUCT_CHANGE_TERMS),
  );
  return { food: match.food, isUncertain: match.isUncertain || mayDiffer };
}
