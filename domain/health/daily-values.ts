import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { calculateMean } from '../averages';
import { toCalendarDate, type CalendarDate } from '../calendar';
import { sumNumbers } from '../numbers';
import type { DailyValue } from './health-day';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Sleep that resumes within this time belongs to the same night. */
const MAX_AWAKENING_MS = 2 * millisecondsInHour;

/** Returns the union of `intervals` as disjoint intervals in time order. */
function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => endMs > startMs)
    .sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals: TimeInterval[] = [];
  for (const interval of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs)
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    else mergedIntervals.push({ ...interval });
  }
  return mergedIntervals;
}

function aggregateByDate(
  samples: readonly DailyValue[],
  aggregateValues: (values: number[]) => number,
): DailyValue[] {
  const valuesByDate = new Map<CalendarDate, number[]>();
  for (const { date, value } of samples) {
    const values = valuesByDate.get(date) ?? [];
    values.push(value);
    valuesByDate.set(date, values);
  }
  return [...valuesByDate].map(([date, values]) => ({ date, value: aggregateValues(values) }));
}

/** Counts overlapping intervals once, and assigns a whole night to the date on which it ends. */
export function calculateSleepHours(asleepIntervals: readonly TimeInterval[]): DailyValue[] {
  const nights: { endMs: number; asleepMs: number }[] = [];
  for (const { startMs, endMs } of mergeIntervals(asleepIntervals)) {
    const night = nights.at(-1);
    if (night && startMs - night.endMs <= MAX_AWAKENING_MS) {
      night.asleepMs += endMs - startMs;
      night.endMs = endMs;
    } else {
      nights.push({ endMs, asleepMs: endMs - startMs });
    }
  }
  const samples = nights.map(({ endMs, asleepMs }) => ({
    date: toCalendarDate(new Date(endMs)),
    value: asleepMs / millisecondsInHour,
  }));
  return aggregateByDate(samples, sumNumbers);
}

/** Counts overlapping sessions once, on the date on which they start. */
export function calculateExerciseMinutes(sessions: readonly TimeInterval[]): DailyValue[] {
  const samples = mergeIntervals(sessions).map(({ startMs, endMs }) => ({
    date: toCalendarDate(new Date(startMs)),
    value: (endMs - startMs) / millisecondsInMinute,
  }));
  return aggregateByDate(samples, sumNumbers);
}

export function calculateDailyMeans(samples: readonly DailyValue[]): DailyValue[] {
  return aggregateByDate(samples, calculateMean);
}
