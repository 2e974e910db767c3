import type * as HealthConnect from 'react-native-health-connect';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { toCalendarDate, type DateRange } from '../../domain/calendar';
import { listFlowDays } from '../../domain/health/cycle';
import {
  calculateDailyMeans,
  calculateExerciseMinutes,
  calculateSleepHours,
  type TimeInterval,
} from '../../domain/health/daily-values';
import type { DailyValue } from '../../domain/health/health-day';
import type { HealthType } from '../../domain/settings';
import type { HealthSource } from './health-source';
import { getQueryInterval } from './query-interval';

type HealthConnectClient = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'getGrantedPermissions'
  | 'requestPermission'
  | 'readRecords'
  | 'openHealthConnectSettings'
>;

/** The permission for `MenstruationFlow` also covers `MenstruationPeriod`. */
const PERMISSION_RECORD_TYPES = {
  sleep: 'SleepSession',
  hrv: 'HeartRateVariabilityRmssd',
  exercise: 'ExerciseSession',
  cycle: 'MenstruationFlow',
} as const;

const SDK_AVAILABLE = 3;
/** Awake, out of bed, and awake in bed. */
const AWAKE_STAGES = [1, 3, 7];
/** Without the history permission, reading more than 30 days before the first grant is an error. */
const DEFAULT_HISTORY_DAYS = 30;
const RETRY_STEP_DAYS = 14;

/** The library types `MenstruationPeriod` with one `time`, while its native code returns an interval. */
const periodRecordSchema = z.object({ startTime: z.string(), endTime: z.string() });

function toTimeInterval({ startTime, endTime }: { startTime: string; endTime: string }): TimeInterval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function listAsleepIntervals(session: HealthConnect.RecordResult<'SleepSession'>): TimeInterval[] {
  if (!session.stages?.length) return [toTimeInterval(session)];
  return session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage)).map(toTimeInterval);
}

export function createHealthConnectSource(healthConnect: HealthConnectClient): HealthSource {
  async function initializeClient(): Promise<boolean> {
    return (await healthConnect.getSdkStatus()) === SDK_AVAILABLE && healthConnect.initialize();
  }

  async function readAllPages<Type extends HealthConnect.RecordType>(
    recordType: Type,
    startDate: Date,
    endDate: Date,
  ): Promise<HealthConnect.RecordResult<Type>[]> {
    const records: HealthConnect.RecordResult<Type>[] = [];
    let pageToken: string | undefined;
    do {
      const page = await healthConnect.readRecords(recordType, {
        timeRangeFilter: {
          operator: 'between',
          startTime: startDate.toISOString(),
          endTime: endDate.toISOString(),
        },
        ...(pageToken && { pageToken }),
      });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  }

  /** The library never reports the history permission as granted, so a refused range is shortened and retried. */
  async function readRecords<Type extends HealthConnect.RecordType>(
    recordType: Type,
    range: DateRange,
  ): Promise<HealthConnect.RecordResult<Type>[]> {
    const { startDate, endDate } = getQueryInterval(range);
    const latestStartDate = subDays(endDate, DEFAULT_HISTORY_DAYS);
    for (
      let attemptDate = startDate;
      attemptDate < latestStartDate;
      attemptDate = addDays(attemptDate, RETRY_STEP_DAYS)
    ) {
      const records = await readAllPages(recordType, attemptDate, endDate).catch(() => null);
      if (records) return records;
    }
    return readAllPages(recordType, max([startDate, latestStartDate]), endDate);
  }

  const readers: Record<HealthType, (range: DateRange) => Promise<DailyValue[]>> = {
    async sleep(range) {
      return calculateSleepHours((await readRecords('SleepSession', range)).flatMap(listAsleepIntervals));
    },
    async hrv(range) {
      const records = await readRecords('HeartRateVariabilityRmssd', range);
      return calculateDailyMeans(
        records.map(({ time, heartRateVariabilityMillis }) => ({
          date: toCalendarDate(new Date(time)),
          value: heartRateVariabilityMillis,
        })),
      );
    },
    async exercise(range) {
      return calculateExerciseMinutes((await readRecords('ExerciseSession', range)).map(toTimeInterval));
    },
    async cycle(range) {
      const flowRecords = await readRecords('MenstruationFlow', range);
      const periodRecords = await readRecords('MenstruationPeriod', range);
      return listFlowDays([
        ...flowRecords.map(({ time }) => toTimeInterval({ startTime: time, endTime: time })),
        ...periodRecords.map((record) => toTimeInterval(periodRecordSchema.parse(record))),
      ]);
    },
  };

  return {
    name: 'Health Connect',
    permissionHint: 'In Health Connect, choose App permissions, then Sixleaf.',
    async getAccess(type) {
      if (!(await initializeClient())) return 'unavailable';
      const permissions = await healthConnect.getGrantedPermissions();
      const isGranted = permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === PERMISSION_RECORD_TYPES[type],
      );
      return isGranted ? 'granted' : 'denied';
    },
    async requestAccess(types) {
      if (!(await initializeClient())) return;
      await healthConnect.requestPermission([
        ...types.map((type) => ({ accessType: 'read' as const, recordType: PERMISSION_RECORD_TYPES[type] })),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    },
    readDailyValues: (type, range) => readers[type](range),
    openPermissions: async () => healthConnect.openHealthConnectSettings(),
  };
}
