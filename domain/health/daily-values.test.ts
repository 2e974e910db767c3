import * as fc from 'fast-check';
import { calculateExerciseMinutes, calculateSleepHours } from './daily-values';

function buildInterval(start, end) {
  return { startMs: new Date(`2026-03-${start}`).getTime(), endMs: new Date(`2026-03-${end}`).getTime() };
}

test('overlapping sleep from two sources counts once, on the waking date', () => {
  const intervals = [buildInterval('09T23:00', '10T05:00'), buildInterval('09T23:30', '10T05:30')];
  expect(calculateSleepHours(intervals)).toEqual([{ date: '2026-03-10', value: 6.5 }]);
});

test('sleep before a brief awakening ahead of midnight belongs to the waking date', () => {
  const intervals = [buildInterval('09T22:00', '09T23:30'), buildInterval('10T00:00', '10T06:00')];
  expect(calculateSleepHours(intervals)).toEqual([{ date: '2026-03-10', value: 7.5 }]);
});

test('an afternoon nap counts on its own date', () => {
  const intervals = [buildInterval('09T14:00', '09T15:00'), buildInterval('09T23:00', '10T06:00')];
  expect(calculateSleepHours(intervals)).toEqual([
    { date: '2026-03-09', value: 1 },
    { date: '2026-03-10', value: 7 },
  ]);
});

test('a night with a clock change counts elapsed hours', () => {
  setTimeZone('Europe/Berlin');
  expect(calculateSleepHours([buildInterval('28T23:00', '29T07:00')])).toEqual([
    { date: '2026-03-29', value: 7 },
  ]);
});

test('repeating and reordering intervals does not change sleep', () => {
  const interval = fc.tuple(fc.nat(100), fc.nat(10)).map(([startHour, hours]) => ({
    startMs: startHour * 3_600_000,
    endMs: (startHour + hours) * 3_600_000,
  }));
  fc.assert(
    fc.property(fc.array(interval), (intervals) => {
      expect(calculateSleepHours([...intervals.toReversed(), ...intervals])).toEqual(
        calculateSleepHours(intervals),
      );
    }),
  );
});

test('a workout recorded by two apps counts once', () => {
  const sessions = [buildInterval('09T18:00', '09T18:40'), buildInterval('09T18:05', '09T18:45')];
  expect(calculateExerciseMinutes(sessions)).toEqual([{ date: '2026-03-09', value: 45 }]);
});
