import { isNotNull, sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { FoodSnapshot } from '../../domain/foods/food';
import type { MealDraft } from '../../domain/meals/draft';
import { MEAL_METHODS, MEAL_TYPES, type FoodPortion, type QueuedInput } from '../../domain/meals/meal';
import { timestampColumns } from '../timestamp-columns';
import { challengeDays } from './protocol';

export const meals = sqliteTable(
  'meals',
  {
    id: text('id').primaryKey(),
    ...timestampColumns,
    mealType: text('meal_type', { enum: MEAL_TYPES }).notNull(),
    method: text('method', { enum: MEAL_METHODS }).notNull(),
    notes: text('notes').notNull(),
    photoPath: text('photo_path'),
    sourceUrl: text('source_url'),
    challengeDayId: text('challenge_day_id').references(() => challengeDays.id, { onDelete: 'set null' }),
    queuedInput: text('queued_input', { mode: 'json' }).$type<QueuedInput>(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('meals_local_date').on(table.localDate),
    index('meals_epoch_ms').on(table.epochMs),
    uniqueIndex('meals_challenge_day').on(table.challengeDayId).where(isNotNull(table.challengeDayId)),
    index('meals_photo').on(table.photoPath).where(isNotNull(table.photoPath)),
    index('meals_queued').on(table.epochMs).where(isNotNull(table.queuedInput)),
  ],
);

export const mealItems = sqliteTable(
  'meal_items',
  {
    id: text('id').primaryKey(),
    mealId: text('meal_id')
      .notNull()
      .references(() => meals.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    label: text('label').notNull(),
    portionG: real('portion_g').notNull(),
    food: text('food', { mode: 'json' }).$type<FoodSnapshot>(),
  },
  (table) => [
    index('meal_items_meal').on(table.mealId, table.position),
    check('meal_items_portion', sql`${table.portionG} between 1 and 2000`),
  ],
);

export const savedMeals = sqliteTable('saved_meals', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  items: text('items', { mode: 'json' }).$type<FoodPortion[]>().notNull(),
  createdAt: integer('created_at').notNull(),
});

/** Holds at most one row: the meal that is open in Meal Review. */
export const mealDrafts = sqliteTable('meal_drafts', {
  id: integer('id').primaryKey(),
  draft: text('draft', { mode: 'json' }).$type<MealDraft>().notNull(),
});
