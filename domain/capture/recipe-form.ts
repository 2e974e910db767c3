import { z } from 'zod';
import { parseDecimal } from '../parsing/decimal';

const MAX_INGREDIENT_TEXT_LENGTH = 20_000;
const MAX_INGREDIENT_COUNT = 100;
const MIN_SERVINGS = 0.1;
const MAX_SERVINGS = 500;
const SERVINGS_STEP = 0.5;
const SERVINGS_MESSAGE = `Enter a number from ${MIN_SERVINGS} to ${MAX_SERVINGS}`;

export const NO_INGREDIENTS_MESSAGE = 'Add the ingredients, one on each line';

const ingredientsFieldSchema = z
  .string()
  .max(MAX_INGREDIENT_TEXT_LENGTH, 'That is too much text. Keep only the ingredients.')
  .transform((text) => text.split(/[\r\n]/).filter((line) => line.trim() !== ''))
  .pipe(
    z
      .array(z.string())
      .min(1, NO_INGREDIENTS_MESSAGE)
      .max(MAX_INGREDIENT_COUNT, `Use up to ${MAX_INGREDIENT_COUNT} lines`),
  );

const servingsFieldSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(z.number(SERVINGS_MESSAGE).min(MIN_SERVINGS, SERVINGS_MESSAGE).max(MAX_SERVINGS, SERVINGS_MESSAGE));

export const recipeFormSchema = z.object({
  ingredients: ingredientsFieldSchema,
  servings: servingsFieldSchema,
  servingsEaten: servingsFieldSchema,
});

/** Moves a typed number of servings to the next half serving in `direction`. */
export function stepServings(servingsText: string, direction: 1 | -1): string {
  const stepCount = (parseDecimal(servingsText) ?? 0) / SERVINGS_STEP;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.min(Math.max(nextStepCount, 1) * SERVINGS_STEP, MAX_SERVINGS));
}
