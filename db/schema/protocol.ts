import { isNull, sql } from 'drizzle-orm';
import { check, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { FoodSnapshot } from '../../domain/foods/food';
import { CHALLENGE_OUTCOMES, CHALLENGE_STATUSES, FRUCTAN_SOURCES } from '../../domain/protocol/challenge';
import { PHASE_KINDS } from '../../domain/protocol/phase';
import { SUBGROUPS } from '../../domain/subgroups';

export const phases = sqliteTable(
  'phases',
  {
    id: text('id').primaryKey(),
    /** The start order. `startedAt` alone cannot give it, because phases can share a start date. */
    position: integer('position').notNull().unique(),
    kind: text('kind', { enum: PHASE_KINDS }).notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
  },
  (table) => [
    // NULLs are distinct in a unique index, so this indexes an expression that is 1 for every open phase.
    uniqueIndex('phases_one_open')
      .on(sql`(ended_at is null)`)
      .where(isNull(table.endedAt)),
    check('phases_dates', sql`${table.endedAt} >= ${table.startedAt}`),
  ],
);

export const challenges = sqliteTable(
  'challenges',
  {
    id: text('id').primaryKey(),
    subgroup: text('subgroup', { enum: SUBGROUPS }).notNull(),
    fructanSource: text('fructan_source', { enum: FRUCTAN_SOURCES }),
    testFood: text('test_food').notNull(),
    food: text('food', { mode: 'json' }).$type<FoodSnapshot>(),
    status: text('status', { enum: CHALLENGE_STATUSES }).notNull(),
    startedAt: text('started_at'),
    outcome: text('outcome', { enum: CHALLENGE_OUTCOMES }),
    notes: text('notes').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('challenges_one_active')
      .on(table.status)
      .where(sql`${table.status} = 'active'`),
    check('challenges_source', sql`(${table.subgroup} = 'fructan') = (${table.fructanSource} is not null)`),
  ],
);

export const challengeDays = sqliteTable(
  'challenge_days',
  {
    id: text('id').primaryKey(),
    challengeId: text('challenge_id')
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    dayNumber: integer('day_number').notNull(),
    plannedDoseG: real('planned_dose_g').notNull(),
  },
  (table) => [
    uniqueIndex('challenge_days_order').on(table.challengeId, table.dayNumber),
    check('challenge_days_number', sql`${table.dayNumber} between 1 and 3`),
    check('challenge_days_dose', sql`${table.plannedDoseG} between 1 and 2000`),
  ],
);

export const toleranceNotes = sqliteTable('tolerance_notes', {
  id: text('id').primaryKey(),
  subgroup: text('subgroup', { enum: SUBGROUPS }),
  text: text('text').notNull(),
  createdAt: integer('created_at').notNull(),
});
