import type { Queries, SqlConnection } from '../../db/database';
import {
  deleteHealthValues,
  listHealthDays,
  replaceHealthValues,
  type PartialHealthDay,
} from '../../db/health/health-days';
import { HEALTH_MIGRATION_SCRIPTS } from '../../db/health/schema';
import { createLazyDatabase } from '../../db/lazy-database';
import { addCalendarDays, toCalendarDate, type DateRange } from '../../domain/calendar';
import { deriveCyclePhases } from '../../domain/health/cycle';
import { HEALTH_FIELDS, type HealthContext, type HealthStatus } from '../../domain/health/health-day';
import { HEALTH_TYPES, type HealthType } from '../../domain/settings';
import type { Clock } from '../clock';
import type { HealthSource } from './health-source';

export interface HealthCache {
  /** Reads `types` from the platform again and deletes the other types. A failed read keeps its cached values. */
  refresh(types: readonly HealthType[]): Promise<HealthContext>;
  /** Deletes the values of `types`, by default all, after any refresh in progress. SQLite overwrites them. */
  erase(types?: readonly HealthType[]): Promise<void>;
}

/** The longest Patterns range, and enough days before it to find the preceding period. */
const HISTORY_DAYS = 125;

/** `days` is null when the read failed. */
interface ReadResult {
  status: HealthStatus;
  days: PartialHealthDay[] | null;
}

async function readHealthType(source: HealthSource, type: HealthType, range: DateRange): Promise<ReadResult> {
  const access = await source.getAccess(type);
  if (access !== 'granted' && access !== 'undisclosed') return { status: access, days: [] };

  const values = (await source.readDailyValues(type, range)).filter(
    ({ date }) => date >= range.startDate && date <= range.endDate,
  );
  if (values.length === 0) return { status: access === 'granted' ? 'empty' : 'deniedOrEmpty', days: [] };
  if (type === 'cycle') {
    const flowDates = values.map(({ date }) => date);
    return { status: 'connected', days: deriveCyclePhases(flowDates, range.endDate) };
  }
  return {
    status: 'connected',
    days: values.map(({ date, value }) => ({ date, [HEALTH_FIELDS[type]]: value })),
  };
}

export function createHealthCache(
  source: HealthSource,
  clock: Clock,
  openConnection: () => Promise<SqlConnection>,
): HealthCache {
  const database = createLazyDatabase(openConnection, HEALTH_MIGRATION_SCRIPTS);

  async function refreshTypes(queries: Queries, types: readonly HealthType[]): Promise<HealthContext> {
    const now = clock.getNow();
    const endDate = toCalendarDate(now);
    const range = { startDate: addCalendarDays(endDate, -HISTORY_DAYS), endDate };
    const statuses: HealthContext['statuses'] = {};
    for (const type of HEALTH_TYPES) {
      if (!types.includes(type)) {
        await deleteHealthValues(queries, type);
        continue;
      }
      // The error is dropped, because a platform's message could quote a health value.
      const { status, days } = await readHealthType(source, type, range).catch((): ReadResult => ({
        status: 'failed',
        days: null,
      }));
      statuses[type] = status;
      if (days) await replaceHealthValues(queries, type, days, now.getTime());
    }
    return { statuses, days: await listHealthDays(queries) };
  }

  return {
    async refresh(types) {
      // Reading inside the transaction stops a slow read from restoring values that were erased meanwhile.
      return database.runTransaction((queries) => refreshTypes(queries, types));
    },
    async erase(types = HEALTH_TYPES) {
      await database.runTransaction(async (queries) => {
        for (const type of types) await deleteHealthValues(queries, type);
      });
    },
  };
}
