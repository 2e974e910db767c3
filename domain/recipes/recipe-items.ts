import { clampPortion, MAX_PORTION_G } from '../foods/portion';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet, splitTerms } from '../foods/terms';
import { createFoodPortion, type DraftItemInput } from '../meals/draft';
import { parseIngredientLine, type IngredientLine } from '../parsing/ingredient-line';
import { matchIngredient } from './ingredient-match';
import { weighIngredient } from './ingredient-weight';

export interface RecipePortion {
  ingredients: readonly string[];
  /** The number of servings that the recipe makes. */
  servings: number;
  servingsEaten: number;
}

const HEADING_PATTERN = /^(for (the|a)\b|to [a-z]|#)|:$/i;
const SECTION_NAMES =
  createTermSet(`ingredients sauce dressing salad filling topping garnish marinade glaze frosting icing
  base crust dough batter cake soup assembly equipment`);

/** Returns true for a line with no words, or a section heading such as "For the sauce:" or "Dressing". */
function isHeading(text: string): boolean {
  if (!/\p{L}/u.test(text)) return true;
  if (/^\d|:\s?\S|^to taste|^to [^\d]*\d|^for a [^\d]+\d[^:]*$/i.test(text)) return false;
  return HEADING_PATTERN.test(text) || SECTION_NAMES.has(splitTerms(text).join(' '));
}

/** Removes the heading from "For the glaze: 2 tbsp honey" or "Optional: chives". */
function removeInlineHeading(text: string): string {
  return text.replace(/^(for |to |optional|garnish|topping)[^:]{0,40}:|^to taste/i, '');
}

/** Splits "1 onion and 2 garlic cloves" or "1 carrot, 1 onion" at each amount that follows the name of a food. */
function splitAtAmounts(index: FoodIndex, text: string): string[] {
  const isFood = (part: string): boolean =>
    !/[,(]/.test(part) && matchFood(index, parseIngredientLine(part).name) !== null;
  // After a comma, an amount can describe the same food ("salmon, 150 g each"), so every part must be a food.
  const listedParts = text.split(/(?:[,;]| and|,? plus) (?=[\d¼-¾⅓⅔])/);
  const isJuiceNote = listedParts.some((part) => parseIngredientLine(part).name === 'juice');
  if (listedParts.every(isFood) && !isJuiceNote) return listedParts;
  const parts = text.split(/ (?:and|&|\+) (?=[\d¼-¾⅓⅔])/);
  return parts.slice(0, -1).every(isFood) ? parts : [text];
}

/** Splits "salt and pepper" or "blueberries, raspberries and grapes" into one line for each food. */
function splitFoodList(index: FoodIndex, text: string): IngredientLine[] {
  const line = parseIngredientLine(text);
  const splitNames = (part: string): string[] => part.split(/\band\b|&/i).map((name) => name.trim());
  const nameFoods = splitNames(line.name).map((name) => matchFood(index, name));
  const wholeFood = matchFood(index, line.name);
  // "Macaroni and cheese" is a food that neither of its parts names.
  if (nameFoods.includes(null) || (wholeFood && !nameFoods.includes(wholeFood))) return [line];

  const hasAmount = line.quantity !== null || line.unit !== null;
  const isAmountEach = /^[^,(]*\beach\b/i.test(text);
  const listedNames =
    hasAmount && !isAmountEach ? [] : line.notes.flatMap(splitNames).filter((name) => matchFood(index, name));
  const names = [...splitNames(line.name), ...listedNames];
  if (names.length === 1) return [line];
  const quantity = line.quantity && line.quantity / (/\beach\b/i.test(text) ? 1 : names.length);
  const notes = line.notes.filter((note) => !listedNames.some((name) => note.includes(name)));
  return names.map((name) => ({ ...line, name, quantity, notes, exactAmount: null }));
}

/** Converts each ingredient line to the grams eaten. A line with no matching food becomes an unmatched item. */
export function convertRecipeToItems(
  index: FoodIndex,
  { ingredients, servings, servingsEaten }: RecipePortion,
): DraftItemInput[] {
  const eatenShare = servingsEaten / servings;
  if (!(servings > 0 && eatenShare > 0 && Number.isFinite(eatenShare))) {
    throw new RangeError(
      `servings and servingsEaten must be positive, received ${servings} and ${servingsEaten}`,
    );
  }
  return ingredients
    .map((text) => text.trim())
    .filter((text) => !isHeading(text))
    .flatMap((text) => splitAtAmounts(index, removeInlineHeading(text)))
    .flatMap((text) =>
      splitFoodList(index, text).map((line) => {
        const match = matchIngredient(index, line);
        const { weightG, isGuessed } = weighIngredient(match?.food ?? null, line, servings);
        const eatenG = weightG * eatenShare;
        const portionG = clampPortion(eatenG);
        const isUncertain = isGuessed || eatenG > MAX_PORTION_G || (match?.isUncertain ?? false);
        if (match) return { ...createFoodPortion(match.food, portionG), isUncertain };
        // A name that matches alone was refused because of a note, so the label keeps the notes.
        const label = matchFood(index, line.name) ? [line.name, ...line.notes].join(', ') : line.name;
        return { label: label || text, portionG, food: null, isUncertain };
      }),
    );
}
