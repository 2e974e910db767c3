import { z } from 'zod';
import { linkSchema } from './link';

export const recipeRequestSchema = z.object({ url: linkSchema });

export const recipeResponseSchema = z.object({
  ingredients: z.array(z.string()).min(1),
  /** The count of servings or pieces. Null when the page gives a volume, a weight or no yield. */
  servings: z.number().positive().nullable(),
  name: z.string().optional(),
  /** The yield in the page's words, such as "Makes 2 1/2 cups". */
  yieldText: z.string().optional(),
});
export type ImportedRecipe = z.infer<typeof recipeResponseSchema>;
