import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Food } from '../../domain/foods/food';
import type { FoodPortion } from '../../domain/meals/meal';

/** Custom foods and cached products. Built-in foods ship in the bundle. */
export const storedFoods = sqliteTable(
  'stored_foods',
  {
    id: text('id').primaryKey(),
    source: text('source').$type<Food['source']>().notNull(),
    food: text('food', { mode: 'json' }).$type<Food>().notNull(),
    /** What a custom food was made from, or null if its grams were entered directly. */
    ingredients: text('ingredients', { mode: 'json' }).$type<FoodPortion[]>(),
    /** The finished weight of those ingredients, or null if it is their sum. */
    batchWeightG: real('batch_weight_g'),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [index('stored_foods_source').on(table.source, table.updatedAt)],
);

export const pinnedFoods = sqliteTable('pinned_foods', {
  foodId: text('food_id').primaryKey(),
  pinnedAt: integer('pinned_at').notNull(),
});
