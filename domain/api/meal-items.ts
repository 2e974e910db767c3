import { z } from 'zod';
import { MAX_PORTION_G, MIN_PORTION_G } from '../foods/portion';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_MEAL_TEXT_LENGTH = 2000;

export const mealTextSchema = z
  .string()
  .trim()
  .min(1, 'Describe what you ate')
  .max(MAX_MEAL_TEXT_LENGTH, `Use up to ${MAX_MEAL_TEXT_LENGTH} characters`);

export const parseMealRequestSchema = z.object({ text: mealTextSchema });

const suggestedItemSchema = z.object({
  label: z.string().min(1),
  portionG: z.number().min(MIN_PORTION_G).max(MAX_PORTION_G),
  confidence: z.number().min(0).max(1),
});
/** A food found in a photo or a description. */
export type SuggestedItem = z.infer<typeof suggestedItemSchema>;

/** The response of both /recognize and /parse-meal. `items` is empty when no food was found. */
export const mealItemsResponseSchema = z.object({ items: z.array(suggestedItemSchema) });
