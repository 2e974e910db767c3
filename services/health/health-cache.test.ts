import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { createHealthCache } from './health-cache';

const DATE = '2026-03-10';
const CLOCK = { getNow: () => new Date(2026, 2, 10, 12) };

async function createFixture(sourceOverrides = {}) {
  const connection = await openSqlJsConnection();
  const source = {
    getAccess: async () => 'granted',
    readDailyValues: jest.fn(async (type) => [{ date: DATE, value: type === 'sleep' ? 7 : 40 }]),
    ...sourceOverrides,
  };
  return {
    source,
    connection,
    cache: createHealthCache(source, CLOCK, async () => connection),
    readRows: () => connection.queryRows('SELECT sleep_hours, hrv_ms FROM health_days', []),
  };
}

test('the types are merged into one day', async () => {
  const { cache } = await createFixture();
  expect(await cache.refresh(['sleep', 'hrv'])).toEqual({
    statuses: { sleep: 'connected', hrv: 'connected' },
    days: [{ date: DATE, sleepHours: 7, hrvMs: 40, exerciseMin: null, cyclePhase: null }],
  });
});

test('an empty read with undisclosed access gives no days and no zeros', async () => {
  const { cache } = await createFixture({
    getAccess: async () => 'undisclosed',
    readDailyValues: async () => [],
  });
  expect(await cache.refresh(['sleep'])).toEqual({ statuses: { sleep: 'deniedOrEmpty' }, days: [] });
});

test.each(['denied', 'notRequested', 'unavailable'])(
  'a type whose access is %s is not read',
  async (access) => {
    const { cache, source } = await createFixture({ getAccess: async () => access });
    expect((await cache.refresh(['sleep'])).statuses).toEqual({ sleep: access });
    expect(source.readDailyValues).not.toHaveBeenCalled();
  },
);

test('revoking access deletes the cached values', async () => {
  const { cache, source, readRows } = await createFixture();
  await cache.refresh(['sleep']);
  source.getAccess = async () => 'denied';
  await cache.refresh(['sleep']);
  expect(await readRows()).toEqual([]);
});

test('a failed read keeps the cached values', async () => {
  const { cache, source } = await createFixture();
  await cache.refresh(['sleep']);
  source.readDailyValues.mockRejectedValue(new Error('Protected health data is inaccessible'));
  expect(await cache.refresh(['sleep'])).toMatchObject({
    statuses: { sleep: 'failed' },
    days: [{ sleepHours: 7 }],
  });
});

test('erasing one type keeps the others', async () => {
  const { cache, readRows } = await createFixture();
  await cache.refresh(['sleep', 'hrv']);
  await cache.erase(['sleep']);
  expect(await readRows()).toEqual([[null, 40]]);
});

test('a refresh in progress does not restore erased values', async () => {
  const { cache, readRows } = await createFixture();
  await Promise.all([cache.refresh(['sleep', 'hrv']), cache.erase()]);
  expect(await readRows()).toEqual([]);
});

test('erasing leaves no period day in the database file', async () => {
  const { cache, connection } = await createFixture();
  await cache.refresh(['cycle']);
  await cache.erase();
  expect(Buffer.from(connection.exportFile()).includes(DATE)).toBe(false);
});

test('a cache that failed to open is opened again', async () => {
  const { source } = await createFixture();
  const openConnection = jest
    .fn(() => openSqlJsConnection())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const cache = createHealthCache(source, CLOCK, openConnection);
  await expect(cache.refresh(['sleep'])).rejects.toThrow('disk I/O error');
  expect((await cache.refresh(['sleep'])).days).toHaveLength(1);
});
