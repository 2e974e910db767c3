import type { Food } from '../foods/food';
import { isNeutralTerm } from '../foods/qualifiers';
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
const PRODUCT_CHANGE_TERMS = createTermSet('lactose gluten dairy wheat infused vegan flavoured fodmap');
/** A note with one of these terms may add FODMAPs, or limit the part that is used. */
const CONTENT_HINT_TERMS = createTermSet('garlic onion honey syrup part top');
/** In a note, these terms say what the cook does, not what was bought: "potatoes, mashed". */
const PREPARATION_TERMS = createTermSet('mashed fried whipped scrambled dried ground stewed pureed');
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
  const mayShareHead =
    lastTerms.filter((term) => !isNeutralTerm(term)).length > 1 &&
    SHARED_HEAD_TERMS.has(lastTerms[lastTerms.length - 1] ?? '') &&
    firstFood?.category !== lastFood?.category;
  const food = completedFoods.find(Boolean) ?? (mayShareHead ? null : firstFood);
  return food ? { food, isUncertain: food.rating !== lastFood?.rating } : null;
}

function matchName(index: FoodIndex, name: string): IngredientMatch | null {
  const food = matchFood(index, name);
  return food ? { food, isUncertain: false } : matchAlternatives(index, name);
}

/** Returns true if a note, other than an alternative such as "or oat milk", has one of `terms` that `food` lacks. */
function hasNoteTerm({ notes }: IngredientLine, food: Food, terms: ReadonlySet<string>): boolean {
  const foodTerms = splitTerms(food.name);
  return notes
    .map(splitTerms)
    .some(
      (noteTerms) =>
        noteTerms[0] !== 'or' && noteTerms.some((term) => terms.has(term) && !foodTerms.includes(term)),
    );
}

/** Matches the line's name, unless a note such as "canned" or "green tops only" selects another food. */
export function matchIngredient(index: FoodIndex, line: IngredientLine): IngredientMatch | null {
  const name = resolveLabel(index, line.name, line);
  const match = matchName(index, name);
  const notedFood = line.notes
    .filter((note) => !splitTerms(note).every((term) => isNeutralTerm(term) || PREPARATION_TERMS.has(term)))
    .map((note) => matchFood(index, `${note} ${name}`))
    .find((food) => food && food !== match?.food);
  if (notedFood) return { food: notedFood, isUncertain: false };
  if (!match || hasNoteTerm(line, match.food, PRODUCT_CHANGE_TERMS)) return null;
  return {
    food: match.food,
    isUncertain: match.isUncertain || hasNoteTerm(line, match.food, CONTENT_HINT_TERMS),
  };
}
