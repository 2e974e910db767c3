import { z } from 'zod';
import { subgroupAmountsSchema, subgroupSchema, SUBGROUPS } from '../subgroups';

/**
 * A label ingredient that signals FODMAPs. `otherPolyol` is a polyol without a subgroup, such as maltitol.
 * `uncertain` is wording that may hide onion or garlic.
 */
export const ingredientFlagSchema = z.object({
  subgroup: z.enum([...SUBGROUPS, 'otherPolyol', 'uncertain']),
  ingredient: z.string(),
});
export type IngredientFlag = z.infer<typeof ingredientFlagSchema>;

/** Everything that rating a portion needs. */
export const foodCompositionSchema = z.object({
  refServingG: z.number().positive(),
  /** Grams per reference serving. */
  amountsG: subgroupAmountsSchema,
  /** Selects the published cut-offs. `staple` covers grains, legumes, nuts and seeds. */
  cutoffGroup: z.enum(['staple', 'freshProduce', 'other']),
  /** True for garlic, onion, their powders, added inulin, and dishes made with them. */
  isNeverLow: z.boolean(),
  flags: z.array(ingredientFlagSchema),
});
export type FoodComposition = z.infer<typeof foodCompositionSchema>;

/** A food as it was when logged. Meal items store this, so that later changes do not rewrite history. */
export const foodSnapshotSchema = foodCompositionSchema.extend({
  id: z.string(),
  name: z.string(),
  emoji: z.string(),
  source: z.enum(['builtin', 'barcode', 'usda', 'custom']),
});
export type FoodSnapshot = z.infer<typeof foodSnapshotSchema>;

/** `unknown` is for a food that would be low, except that it has an unknown amount or an ingredient flag. */
export const foodRatingSchema = z.enum(['low', 'moderate', 'high', 'unknown']);
export type FoodRating = z.infer<typeof foodRatingSchema>;

/** `unit` is a singular word such as "cup", "slice" or "medium", and `weightG` is the weight of one. */
export const householdMeasureSchema = z.object({ unit: z.string(), weightG: z.number().positive() });
export type HouseholdMeasure = z.infer<typeof householdMeasureSchema>;

/** `source` is a citation or reason that users can read. Built-in foods never have the basis `unknown`. */
export const provenanceSchema = z.object({
  basis: z.enum(['measured', 'calculated', 'absent', 'estimated', 'label', 'entered', 'unknown']),
  source: z.string(),
});
export type Provenance = z.infer<typeof provenanceSchema>;

export const foodSchema = foodSnapshotSchema.extend({
  category: z.string(),
  aliases: z.array(z.string()),
  /** The first measure is the one that a bare count refers to, as in "2 eggs". */
  measures: z.array(householdMeasureSchema),
  /** The rating of one reference serving. */
  rating: foodRatingSchema,
  provenance: z.record(subgroupSchema, provenanceSchema),
  barcode: z.string().optional(),
});
export type Food = z.infer<typeof foodSchema>;

export function createFoodSnapshot(food: FoodSnapshot): FoodSnapshot {
  const { id, name, emoji, source, refServingG, amountsG, cutoffGroup, isNeverLow, flags } = food;
  return { id, name, emoji, source, refServingG, amountsG, cutoffGroup, isNeverLow, flags };
}
