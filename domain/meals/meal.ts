import { z } from 'zod';
import { foodSnapshotSchema } from '../foods/food';
import { MAX_PORTION_G, MIN_PORTION_G } from '../foods/portion';
import { getWallClockText, timestampSchema, type Timestamp } from '../timestamp';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const MEAL_METHODS = ['camera', 'library', 'barcode', 'voice', 'url', 'manual'] as const;
export type MealMethod = (typeof MEAL_METHODS)[number];

export const MAX_NOTES_LENGTH = 2000;

/** An amount of one food. `food` is null for an unmatched item, which has no estimate. */
export const foodPortionSchema = z.object({
  label: z.string(),
  portionG: z.number().min(MIN_PORTION_G).max(MAX_PORTION_G),
  food: foodSnapshotSchema.nullable(),
});
export type FoodPortion = z.infer<typeof foodPortionSchema>;

export const mealItemSchema = foodPortionSchema.extend({ id: z.string() });
export type MealItem = z.infer<typeof mealItemSchema>;

/** Input that could not be analysed without a connection. A queued photo is the meal's own photo. */
export const queuedInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo') }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('barcode'), barcode: z.string(), barcodeType: z.string().optional() }),
  z.object({ kind: z.literal('url'), url: z.string() }),
]);
export type QueuedInput = z.infer<typeof queuedInputSchema>;

/** A meal has no stored phase: it is derived from `eatenAt`, so that editing either cannot leave it stale. */
export const mealSchema = z.object({
  id: z.string(),
  eatenAt: timestampSchema,
  mealType: z.enum(MEAL_TYPES),
  method: z.enum(MEAL_METHODS),
  items: z.array(mealItemSchema),
  notes: z.string(),
  /** Relative to the document directory. */
  photoPath: z.string().nullable(),
  sourceUrl: z.string().nullable(),
  challengeDayId: z.string().nullable(),
  queuedInput: queuedInputSchema.nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Meal = z.infer<typeof mealSchema>;

export const savedMealSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: z.array(foodPortionSchema),
  createdAt: z.int(),
});
export type SavedMeal = z.infer<typeof savedMealSchema>;

export function getDefaultMealType(eatenAt: Timestamp): MealType {
  const time = getWallClockText(eatenAt).slice(11);
  if (time >= '05:00' && time < '10:30') return 'breakfast';
  if (time >= '11:30' && time < '14:30') return 'lunch';
  if (time >= '17:00' && time < '21:30') return 'dinner';
  return 'snack';
}

/** The saved meal has the id of `meal`, so saving the same meal again renames it. */
export function createSavedMeal(meal: Meal, name: string, createdAt: number): SavedMeal {
  return { id: meal.id, name, items: meal.items.map(({ id, ...portion }) => portion), createdAt };
}
