import { and, isNull, sql } from 'drizzle-orm';
import { HEALTH_FIELDS, type HealthDay } from '../../domain/health/health-day';
import type { HealthType } from '../../domain/settings';
import type { Queries } from '../database';
import { healthDays } from './schema';

/** A date and the field of one type. */
export type PartialHealthDay = Pick<HealthDay, 'date'> & Partial<HealthDay>;

export async function listHealthDays(queries: Queries): Promise<HealthDay[]> {
  const rows = await queries.select().from(healthDays).orderBy(healthDays.date);
  return rows.map(({ fetchedAt, ...day }) => day);
}

/** Also deletes the rows that are left without a value, since a date alone shows that a record existed. */
export async function deleteHealthValues(queries: Queries, type: HealthType): Promise<void> {
  await queries.update(healthDays).set({ [HEALTH_FIELDS[type]]: null });
  const isEmptyRow = and(...Object.values(HEALTH_FIELDS).map((field) => isNull(healthDays[field])));
  await queries.delete(healthDays).where(isEmptyRow);
}

export async function replaceHealthValues(
  queries: Queries,
  type: HealthType,
  days: readonly PartialHealthDay[],
  fetchedAt: number,
): Promise<void> {
  await deleteHealthValues(queries, type);
  if (days.length === 0) return;
  const field = HEALTH_FIELDS[type];
  await queries
    .insert(healthDays)
    .values(days.map((day) => ({ ...day, fetchedAt })))
    .onConflictDoUpdate({
      target: healthDays.date,
      set: { [field]: sql`excluded.${sql.identifier(healthDays[field].name)}`, fetchedAt },
    });
}
