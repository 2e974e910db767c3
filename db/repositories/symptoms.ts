import { between, eq, sql, type SQL } from 'drizzle-orm';
import type { DateRange } from '../../domain/calendar';
import type { Symptom } from '../../domain/symptoms/symptom';
import type { Queries } from '../database';
import { symptoms } from '../schema/symptoms';
import { toTimestampColumns } from '../timestamp-columns';

/** Returns the symptoms that match `condition`, oldest first. */
export async function listSymptomsWhere(queries: Queries, condition: SQL): Promise<Symptom[]> {
  const rows = await queries
    .select()
    .from(symptoms)
    .where(condition)
    .orderBy(symptoms.epochMs, sql`rowid`);
  return rows.map(({ epochMs, utcOffsetMinutes, localDate, ...columns }) => ({
    ...columns,
    occurredAt: { epochMs, utcOffsetMinutes },
  }));
}

export function listSymptoms(queries: Queries, { startDate, endDate }: DateRange): Promise<Symptom[]> {
  return listSymptomsWhere(queries, between(symptoms.localDate, startDate, endDate));
}

export async function findSymptom(queries: Queries, symptomId: string): Promise<Symptom | null> {
  const [symptom] = await listSymptomsWhere(queries, eq(symptoms.id, symptomId));
  return symptom ?? null;
}

/** Inserts the symptom, or replaces the one with the same id. */
export async function saveSymptom(queries: Queries, { occurredAt, ...columns }: Symptom): Promise<void> {
  const row = { ...columns, ...toTimestampColumns(occurredAt) };
  await queries.insert(symptoms).values(row).onConflictDoUpdate({ target: symptoms.id, set: row });
}

export async function deleteSymptom(queries: Queries, symptomId: string): Promise<void> {
  await queries.delete(symptoms).where(eq(symptoms.id, symptomId));
}
