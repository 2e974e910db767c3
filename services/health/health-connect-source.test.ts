import { createHealthConnectSource } from './health-connect-source';

const RANGE = { startDate: '2025-12-11', endDate: '2026-03-10' };

function createSource(overrides = {}) {
  return createHealthConnectSource({
    getSdkStatus: async () => 3,
    initialize: async () => true,
    getGrantedPermissions: async () => [],
    ...overrides,
  });
}

function toInstant(dayAndTime) {
  return new Date(`2026-03-${dayAndTime}`).toISOString();
}

function buildInterval(start, end, fields = {}) {
  return { startTime: toInstant(start), endTime: toInstant(end), ...fields };
}

function buildHrvRecord(time, heartRateVariabilityMillis) {
  return { time: toInstant(time), heartRateVariabilityMillis };
}

function readValues(type, recordsByType) {
  const readRecords = async (recordType) => ({ records: recordsByType[recordType] ?? [], pageToken: null });
  return createSource({ readRecords }).readDailyValues(type, RANGE);
}

test('overlapping sessions without stages count once', async () => {
  const SleepSession = [
    buildInterval('09T23:00', '10T05:00'),
    buildInterval('09T23:30', '10T05:30', { stages: [] }),
  ];
  expect(await readValues('sleep', { SleepSession })).toEqual([{ date: '2026-03-10', value: 6.5 }]);
});

test('awake and out-of-bed stages are not sleep', async () => {
  const stages = [
    buildInterval('09T22:30', '09T23:00', { stage: 1 }),
    buildInterval('09T23:00', '10T03:00', { stage: 2 }),
    buildInterval('10T03:00', '10T06:00', { stage: 6 }),
    buildInterval('10T06:00', '10T06:30', { stage: 3 }),
  ];
  const SleepSession = [buildInterval('09T22:30', '10T06:30', { stages })];
  expect(await readValues('sleep', { SleepSession })).toEqual([{ date: '2026-03-10', value: 7 }]);
});

test('exercise is the length of the sessions', async () => {
  const ExerciseSession = [buildInterval('09T18:00', '09T18:35', { exerciseType: 56 })];
  expect(await readValues('exercise', { ExerciseSession })).toEqual([{ date: '2026-03-09', value: 35 }]);
});

test('period days come from flow records and period intervals', async () => {
  const values = await readValues('cycle', {
    MenstruationFlow: [{ time: toInstant('01T09:00'), flow: 2 }],
    MenstruationPeriod: [buildInterval('01T00:00', '03T00:00')],
  });
  expect(values.map(({ date }) => date)).toEqual(['2026-03-01', '2026-03-02']);
});

test('every page is read, until the token is empty', async () => {
  const readRecords = async (_recordType, { pageToken }) =>
    pageToken === 'second'
      ? { records: [buildHrvRecord('09T04:00', 50)], pageToken: '' }
      : { records: [buildHrvRecord('09T03:00', 40)], pageToken: 'second' };
  expect(await createSource({ readRecords }).readDailyValues('hrv', RANGE)).toEqual([
    { date: '2026-03-09', value: 45 },
  ]);
});

describe('without the history permission', () => {
  function readHrvSince(historyStart, record) {
    async function readRecords(_recordType, { timeRangeFilter: { startTime } }) {
      if (new Date(startTime) < historyStart) throw new Error('PERMISSION_ERROR');
      return { records: record.time >= startTime ? [record] : [] };
    }
    return createSource({ readRecords }).readDailyValues('hrv', RANGE);
  }

  test('the last 30 days are read on the day of the grant', async () => {
    const record = { time: new Date(2026, 1, 9, 3).toISOString(), heartRateVariabilityMillis: 40 };
    expect(await readHrvSince(new Date(2026, 1, 8, 12), record)).toEqual([{ date: '2026-02-09', value: 40 }]);
  });

  test('more than 30 days are read after an earlier grant', async () => {
    const record = { time: new Date(2026, 0, 20, 3).toISOString(), heartRateVariabilityMillis: 40 };
    expect(await readHrvSince(new Date(2026, 0, 1), record)).toEqual([{ date: '2026-01-20', value: 40 }]);
  });
});

test('a read that fails for every range rejects', async () => {
  const readRecords = jest.fn().mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
  await expect(createSource({ readRecords }).readDailyValues('hrv', RANGE)).rejects.toThrow(
    'SERVICE_UNAVAILABLE',
  );
});

test('access is reported for each type', async () => {
  const source = createSource({
    getGrantedPermissions: async () => [{ accessType: 'read', recordType: 'SleepSession' }],
  });
  expect([await source.getAccess('sleep'), await source.getAccess('hrv')]).toEqual(['granted', 'denied']);
});

test('access is unavailable when Health Connect needs an update', async () => {
  expect(await createSource({ getSdkStatus: async () => 2 }).getAccess('sleep')).toBe('unavailable');
});

test('a request asks only for reading, including history', async () => {
  const requestPermission = jest.fn(async () => []);
  await createSource({ requestPermission }).requestAccess(['cycle']);
  expect(requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'MenstruationFlow' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
});
