import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { SqlConnection } from '../../db/database';
import { countDaysBetween, listDates, type CalendarDate } from '../../domain/calendar';
import { HEALTH_TYPES, type HealthType } from '../../domain/settings';
import type { Clock } from '../../services/clock';
import { createHealthCache } from '../../services/health/health-cache';
import type { HealthServices } from '../../services/health/health-services';
import type { HealthSource } from '../../services/health/health-source';
import type { FakeControls } from './controls';

const CYCLE_LENGTH_DAYS = 28;
const PERIOD_LENGTH_DAYS = 5;

/** Returns the same value for a type and date on every read, or null for a day without a record. */
function generateValue(type: HealthType, date: CalendarDate): number | null {
  const dayNumber = countDaysBetween('2000-01-01', date);
  if (type === 'cycle') return dayNumber % CYCLE_LENGTH_DAYS < PERIOD_LENGTH_DAYS ? 1 : null;

  const generator = mersenne(dayNumber * HEALTH_TYPES.length + HEALTH_TYPES.indexOf(type));
  if (uniformFloat64(generator) < (type === 'exercise' ? 0.4 : 0.05)) return null;
  const level = (uniformFloat64(generator) + uniformFloat64(generator)) / 2;
  if (type === 'sleep') return 4.5 + level * 4.5;
  return type === 'hrv' ? 25 + level * 40 : level * 70;
}

function createFakeHealthSource(controls: FakeControls): HealthSource {
  return {
    name: 'Apple Health',
    permissionHint: 'In the Health app, tap your picture, then Apps, then Sixleaf.',
    getAccess: async () => (controls.getState().isPermissionDenied ? 'denied' : 'granted'),
    requestAccess: async () => undefined,
    readDailyValues: async (type, range) =>
      listDates(range).flatMap((date) => {
        const value = generateValue(type, date);
        return value === null ? [] : [{ date, value }];
      }),
    openPermissions: async () => undefined,
  };
}

export function createFakeHealthServices(
  controls: FakeControls,
  { clock, openConnection }: { clock: Clock; openConnection: () => Promise<SqlConnection> },
): HealthServices {
  const healthSource = createFakeHealthSource(controls);
  return { healthSource, healthCache: createHealthCache(healthSource, clock, openConnection) };
}
