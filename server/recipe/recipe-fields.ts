import { isSectionHeading, removeBullet } from './line-kinds';
import { cleanText } from './text';
import { hasYieldAmount } from './yield';

export const MAX_INGREDIENT_COUNT = 200;
const MAX_YIELD_COUNT = 4;
const MAX_FIELD_LENGTH = 500;
/** Leaves room for the tags and entities that cleaning removes. */
const MAX_MARKUP_LENGTH = 4 * MAX_FIELD_LENGTH;

/** What one kind of markup says about a recipe. */
export interface RecipeFields {
  names: string[];
  ingredients: string[];
  yields: string[];
}

function cleanTexts(markups: readonly string[], maximumCount: number): string[] {
  return markups
    .slice(0, maximumCount)
    .map((markup) => removeBullet(cleanText(markup.slice(0, MAX_MARKUP_LENGTH))).slice(0, MAX_FIELD_LENGTH))
    .filter((text) => text !== '');
}

/** Converts the fields to plain text of bounded size, and drops subheadings and yields without a number. */
export function cleanRecipeFields({ names, ingredients, yields }: RecipeFields): RecipeFields {
  return {
    names: cleanTexts(names, 1),
    ingredients: cleanTexts(ingredients, MAX_INGREDIENT_COUNT).filter((text) => !isSectionHeading(text)),
    yields: cleanTexts(yields, MAX_YIELD_COUNT).filter(hasYieldAmount),
  };
}

export function hasIngredients({ ingredients }: RecipeFields): boolean {
  return ingredients.length > 0;
}
