import { sql } from 'drizzle-orm';
import { check, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Settings } from '../../domain/settings';
import { SUBGROUPS } from '../../domain/subgroups';

/** Holds at most one row, with the settings that have been changed from their defaults. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  values: text('values_json', { mode: 'json' }).$type<Partial<Settings>>().notNull(),
});

/** A subgroup without a row has its default limit. */
export const budgets = sqliteTable(
  'budgets',
  {
    subgroup: text('subgroup', { enum: SUBGROUPS }).primaryKey(),
    dailyLimitG: real('daily_limit_g').notNull(),
  },
  (table) => [check('budgets_limit', sql`${table.dailyLimitG} between 0.01 and 10`)],
);
