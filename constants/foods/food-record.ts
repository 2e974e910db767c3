import type { FoodComposition } from '../../domain/foods/food';
import type { Subgroup } from '../../domain/subgroups';
import type { Evidence } from './evidence';

interface FoodDescription {
  /** Stored in diaries, so it never changes. */
  id: string;
  name: string;
  emoji: string;
  /** Lower-case names of foods with the same FODMAP content. No two foods share one. */
  aliases: string[];
  /** An ordinary portion as eaten. */
  servingG: number;
  /** Grams by singular unit. The first unit is the one that a bare count refers to. */
  measuresG: Record<string, number>;
  /** Overrides the category's group. */
  cutoffGroup?: FoodComposition['cutoffGroup'];
}

export interface SimpleFoodRecord extends FoodDescription, Record<Subgroup, Evidence> {
  isNeverLow?: true;
}

export interface RecipeRecord extends FoodDescription {
  /** Grams by food id. */
  ingredientsG: Record<string, number>;
  /** The finished weight, where cooking changes it from the sum of `ingredientsG`. */
  yieldG?: number;
}

export type FoodRecord = SimpleFoodRecord | RecipeRecord;

export interface FoodCategory {
  name: string;
  cutoffGroup: FoodComposition['cutoffGroup'];
  foods: FoodRecord[];
}
