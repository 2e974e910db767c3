import { toCalendarDate } from './calendar';
import {
  applyPickerDate,
  createTimestamp,
  createTimestampOnDate,
  formatTime,
  getCalendarDate,
  isTooFarInFuture,
  toPickerDate,
} from './timestamp';

test.each(['00:30', '12:30', '23:30'])('%s in Singapore is on the local date', (time) => {
  setTimeZone('Asia/Singapore');
  const now = new Date(`2026-03-10T${time}+08:00`);
  expect([toCalendarDate(now), getCalendarDate(createTimestamp(now))]).toEqual(['2026-03-10', '2026-03-10']);
});

test('an entry keeps its date and time after a change of zone', () => {
  setTimeZone('Pacific/Auckland');
  const eatenAt = createTimestamp(new Date(2026, 4, 27, 0, 30));
  setTimeZone('Asia/Kathmandu');
  expect([getCalendarDate(eatenAt), formatTime(eatenAt)]).toEqual(['2026-05-27', '0:30']);
});

test('editing an entry from another zone keeps its offset', () => {
  setTimeZone('Pacific/Auckland');
  const eatenAt = createTimestamp(new Date(2026, 4, 27, 0, 30));
  setTimeZone('Asia/Kathmandu');
  const pickerDate = toPickerDate(eatenAt);
  pickerDate.setHours(1);
  expect(applyPickerDate(eatenAt, pickerDate)).toEqual({ ...eatenAt, epochMs: eatenAt.epochMs + 3_600_000 });
});

test('a time picked before a daylight saving change has the offset of its own date', () => {
  setTimeZone('Europe/Berlin');
  const eatenAt = applyPickerDate(createTimestamp(new Date(2026, 3, 14, 12)), new Date(2026, 2, 27, 21, 15));
  expect(formatTime(eatenAt)).toBe('21:15');
  expect(new Date(eatenAt.epochMs).toISOString()).toBe('2026-03-27T20:15:00.000Z');
});

test.each([
  ['2026-03-07', '23:59'],
  ['2026-11-01', '23:30'],
])('%s at %s in New York counts on its own date', (date, time) => {
  setTimeZone('America/New_York');
  expect(getCalendarDate(createTimestamp(new Date(`${date}T${time}`)))).toBe(date);
});

test('an entry for a past date has the current time of day', () => {
  setTimeZone('Europe/Berlin');
  const eatenAt = createTimestampOnDate('2026-03-27', new Date(2026, 3, 14, 8, 5));
  expect([getCalendarDate(eatenAt), formatTime(eatenAt)]).toEqual(['2026-03-27', '8:05']);
});

test.each([
  [60, false],
  [61, true],
])('%d minutes ahead is too far in the future: %s', (minuteCount, expected) => {
  const now = new Date(2026, 0, 1, 12);
  expect(isTooFarInFuture(createTimestamp(new Date(2026, 0, 1, 12, minuteCount)), now)).toBe(expected);
});
