import { between, eq, isNotNull, max, min } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import { extendRange, type DiarySummary } from '../../domain/backup/summary';
import type { CalendarDate, DateRange } from '../../domain/calendar';
import type { Queries } from '../database';
import { storedFoods } from '../schema/foods';
import { meals } from '../schema/meals';
import { challenges, toleranceNotes } from '../schema/protocol';
import { symptoms } from '../schema/symptoms';

async function getEntryRange(queries: Queries): Promise<DateRange | null> {
  const dates: (CalendarDate | null)[] = [];
  for (const table of [meals, symptoms]) {
    const rows = await queries
      .select({ first: min(table.localDate), last: max(table.localDate) })
      .from(table);
    dates.push(...rows.flatMap(({ first, last }) => [first, last]));
  }
  return extendRange(
    null,
    dates.filter((date) => date !== null),
  );
}

export async function getDiarySummary(queries: Queries): Promise<DiarySummary> {
  return {
    mealCount: await queries.$count(meals),
    symptomCount: await queries.$count(symptoms),
    photoCount: await queries.$count(meals, isNotNull(meals.photoPath)),
    challengeCount: await queries.$count(challenges),
    toleranceNoteCount: await queries.$count(toleranceNotes),
    customFoodCount: await queries.$count(storedFoods, eq(storedFoods.source, 'custom')),
    entryRange: await getEntryRange(queries),
  };
}

/** Returns the dates in `range` that have a meal or symptom, in order. */
export async function listEntryDates(
  queries: Queries,
  { startDate, endDate }: DateRange,
): Promise<CalendarDate[]> {
  const rows = await union(
    queries
      .select({ date: meals.localDate })
      .from(meals)
      .where(between(meals.localDate, startDate, endDate)),
    queries
      .select({ date: symptoms.localDate })
      .from(symptoms)
      .where(between(symptoms.localDate, startDate, endDate)),
  );
  return rows.map(({ date }) => date).sort();
}

export async function listReferencedPhotoPaths(queries: Queries): Promise<string[]> {
  const rows = await queries.select({ path: meals.photoPath }).from(meals).where(isNotNull(meals.photoPath));
  return rows.flatMap(({ path }) => path ?? []);
}
