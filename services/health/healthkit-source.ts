import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { toCalendarDate, type DateRange } from '../../domain/calendar';
import { listFlowDays } from '../../domain/health/cycle';
import { calculateSleepHours, type TimeInterval } from '../../domain/health/daily-values';
import type { DailyValue } from '../../domain/health/health-day';
import type { HealthType } from '../../domain/settings';
import type { HealthAccess, HealthSource } from './health-source';
import { getQueryInterval } from './query-interval';

type HealthKitClient = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'getRequestStatusForAuthorization'
  | 'requestAuthorization'
  | 'queryCategorySamples'
  | 'queryStatisticsCollectionForQuantity'
>;

const IDENTIFIERS = {
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  exercise: 'HKQuantityTypeIdentifierAppleExerciseTime',
  cycle: 'HKCategoryTypeIdentifierMenstrualFlow',
} as const;

const COUNTED_CATEGORY_VALUES = {
  /** Unspecified, core, deep and REM sleep. 0 is in bed and 2 is awake. */
  sleep: [1, 3, 4, 5],
  /** Unspecified, light, medium and heavy flow. 5 is no flow. */
  cycle: [1, 2, 3, 4],
};

/** HealthKit's statistics merge the sources that overlap. */
const DAILY_STATISTICS = {
  hrv: { option: 'discreteAverage', field: 'averageQuantity', unit: 'ms' },
  exercise: { option: 'cumulativeSum', field: 'sumQuantity', unit: 'min' },
} as const;

/** `AuthorizationRequestStatus.unnecessary`: the user has already seen the prompt for the type. */
const REQUEST_UNNECESSARY = 2;
const UNLIMITED_SAMPLE_COUNT = 0;

export function createHealthKitSource(
  healthKit: HealthKitClient,
  openUrl: (url: string) => Promise<unknown>,
): HealthSource {
  async function getAccess(type: HealthType): Promise<HealthAccess> {
    if (!healthKit.isHealthDataAvailable()) return 'unavailable';
    const requestStatus = await healthKit.getRequestStatusForAuthorization({ toRead: [IDENTIFIERS[type]] });
    return requestStatus === REQUEST_UNNECESSARY ? 'undisclosed' : 'notRequested';
  }

  async function readIntervals(type: 'sleep' | 'cycle', range: DateRange): Promise<TimeInterval[]> {
    const samples = await healthKit.queryCategorySamples(IDENTIFIERS[type], {
      limit: UNLIMITED_SAMPLE_COUNT,
      filter: { date: getQueryInterval(range) },
    });
    return samples
      .filter(({ value }) => COUNTED_CATEGORY_VALUES[type].includes(value))
      .map(({ startDate, endDate }) => ({ startMs: startDate.getTime(), endMs: endDate.getTime() }));
  }

  async function readStatistics(type: 'hrv' | 'exercise', range: DateRange): Promise<DailyValue[]> {
    const { option, field, unit } = DAILY_STATISTICS[type];
    const interval = getQueryInterval(range);
    const statistics = await healthKit.queryStatisticsCollectionForQuantity(
      IDENTIFIERS[type],
      [option],
      interval.startDate,
      { day: 1 },
      { unit, filter: { date: interval } },
    );
    return statistics.flatMap(({ startDate, [field]: quantity }) =>
      startDate && quantity ? [{ date: toCalendarDate(startDate), value: quantity.quantity }] : [],
    );
  }

  return {
    name: 'Apple Health',
    permissionHint: 'In the Health app, tap your picture, then Apps, then Sixleaf.',
    getAccess,
    async requestAccess(types) {
      if (!healthKit.isHealthDataAvailable()) return;
      await healthKit.requestAuthorization({ toRead: types.map((type) => IDENTIFIERS[type]) });
    },
    async readDailyValues(type, range) {
      // A query for a type that was never requested crashes the app instead of rejecting.
      const access = await getAccess(type);
      if (access !== 'undisclosed')
        throw new Error(`access to ${type} must be undisclosed, received ${access}`);
      if (type === 'sleep') return calculateSleepHours(await readIntervals(type, range));
      if (type === 'cycle') return listFlowDays(await readIntervals(type, range));
      return readStatistics(type, range);
    },
    async openPermissions() {
      await openUrl('x-apple-health://');
    },
  };
}
