import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HealthDay } from '../../domain/health/health-day';

export const healthDays = sqliteTable('health_days', {
  date: text('date').primaryKey(),
  sleepHours: real('sleep_hours'),
  hrvMs: real('hrv_ms'),
  exerciseMin: real('exercise_min'),
  cyclePhase: text('cycle_phase').$type<HealthDay['cyclePhase']>(),
  fetchedAt: integer('fetched_at').notNull(),
});

/** The cache is a database of its own, so drizzle-kit and the diary's migrations do not cover it. */
export const HEALTH_MIGRATION_SCRIPTS = [
  `CREATE TABLE health_days (
    date text PRIMARY KEY NOT NULL,
    sleep_hours real,
    hrv_ms real,
    exercise_min real,
    cycle_phase text,
    fetched_at integer NOT NULL
  )`,
];
