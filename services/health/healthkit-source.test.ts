import { createHealthKitSource } from './healthkit-source';

const RANGE = { startDate: '2026-03-01', endDate: '2026-03-10' };

function createClient(overrides = {}) {
  return {
    isHealthDataAvailable: () => true,
    getRequestStatusForAuthorization: async () => 2,
    requestAuthorization: jest.fn(async () => true),
    queryCategorySamples: jest.fn(async () => []),
    queryStatisticsCollectionForQuantity: jest.fn(async () => []),
    ...overrides,
  };
}

function createSource(client) {
  return createHealthKitSource(client, async () => undefined);
}

function buildSample(value, start, end) {
  return {
    uuid: start,
    value,
    startDate: new Date(`2026-03-${start}`),
    endDate: new Date(`2026-03-${end}`),
    metadata: {},
  };
}

function readSamples(type, samples) {
  return createSource(createClient({ queryCategorySamples: async () => samples })).readDailyValues(
    type,
    RANGE,
  );
}

test('sleep, its stages and time in bed over one span count as the time asleep', async () => {
  const values = await readSamples('sleep', [
    buildSample(0, '09T22:30', '10T06:30'),
    buildSample(1, '09T23:00', '10T06:00'),
    buildSample(3, '09T23:00', '10T02:00'),
    buildSample(4, '10T02:00', '10T04:00'),
    buildSample(5, '10T04:00', '10T06:00'),
  ]);
  expect(values).toEqual([{ date: '2026-03-10', value: 7 }]);
});

test('an awake stage is not sleep', async () => {
  const values = await readSamples('sleep', [
    buildSample(3, '10T00:00', '10T05:00'),
    buildSample(2, '10T05:00', '10T06:00'),
  ]);
  expect(values).toEqual([{ date: '2026-03-10', value: 5 }]);
});

test('the flow value "none" is not a period day', async () => {
  const values = await readSamples('cycle', [
    buildSample(3, '04T12:00', '04T12:00'),
    buildSample(5, '05T12:00', '05T12:00'),
  ]);
  expect(values).toEqual([{ date: '2026-03-04', value: 1 }]);
});

test.each([
  ['hrv', { averageQuantity: { unit: 'ms', quantity: 42 } }],
  ['exercise', { sumQuantity: { unit: 'min', quantity: 42 } }],
])('%s omits the days whose statistics have no quantity', async (type, quantities) => {
  const statistics = [
    { startDate: new Date(2026, 2, 8), endDate: new Date(2026, 2, 9), sources: [] },
    { startDate: new Date(2026, 2, 9), endDate: new Date(2026, 2, 10), sources: [], ...quantities },
  ];
  const source = createSource(createClient({ queryStatisticsCollectionForQuantity: async () => statistics }));
  expect(await source.readDailyValues(type, RANGE)).toEqual([{ date: '2026-03-09', value: 42 }]);
});

test('a type that was never requested is not queried', async () => {
  const client = createClient({ getRequestStatusForAuthorization: async () => 1 });
  await expect(createSource(client).readDailyValues('sleep', RANGE)).rejects.toThrow('notRequested');
  expect(client.queryCategorySamples).not.toHaveBeenCalled();
});

test('access is unavailable on a device without Health', async () => {
  const source = createSource(createClient({ isHealthDataAvailable: () => false }));
  expect(await source.getAccess('sleep')).toBe('unavailable');
});

test('only read access is requested', async () => {
  const client = createClient();
  await createSource(client).requestAccess(['sleep']);
  expect(client.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKCategoryTypeIdentifierSleepAnalysis'],
  });
});
