import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays, countDaysBetween, type CalendarDate, type DateRange } from '../calendar';
import { roundTo, sumNumbers } from '../numbers';
import { getMaxSeverity } from '../symptoms/symptom';
import { getCalendarDate } from '../timestamp';
import type { DiaryEntries } from './progress';

export const MIN_ELIMINATION_WEEKS = 2;
export const MAX_ELIMINATION_WEEKS = 6;

/** A week with fewer logged days is shown but not compared. */
export const MIN_COMPARED_DAY_COUNT = 3;
/** A smaller change in mean severity reads as `similar`. */
const MIN_SEVERITY_CHANGE = 1;

export interface WeekSeverity {
  /** The mean of each logged day's maximum, to one decimal. Null when no day is logged. */
  meanSeverity: number | null;
  loggedDayCount: number;
}

export type SymptomTrend = 'lower' | 'similar' | 'higher' | 'unknown';

export interface WeekComparison {
  firstWeek: WeekSeverity;
  /** Null during the first week. */
  recentWeek: WeekSeverity | null;
  trend: SymptomTrend;
}

/** Returns 1 for the seven days from `startedAt`, and for any earlier date. */
export function getWeekNumber(startedAt: CalendarDate, date: CalendarDate): number {
  return Math.floor(Math.max(countDaysBetween(startedAt, date), 0) / daysInWeek) + 1;
}

export function getFirstWeekRange(startedAt: CalendarDate): DateRange {
  return { startDate: startedAt, endDate: addCalendarDays(startedAt, daysInWeek - 1) };
}

/** Returns the last seven days without those of the first week, or null if that leaves none. */
export function getRecentWeekRange(startedAt: CalendarDate, today: CalendarDate): DateRange | null {
  const dayCount = Math.min(countDaysBetween(startedAt, today) + 1 - daysInWeek, daysInWeek);
  return dayCount > 0 ? { startDate: addCalendarDays(today, 1 - dayCount), endDate: today } : null;
}

/** A day before `today` with meals and no symptom counts as 0, because many users log only their symptomatic days. */
function calculateWeekSeverity({ meals, symptoms }: DiaryEntries, today: CalendarDate): WeekSeverity {
  const mealDates = meals.map(({ eatenAt }) => getCalendarDate(eatenAt)).filter((date) => date < today);
  const symptomDates = symptoms.map(({ occurredAt }) => getCalendarDate(occurredAt));
  const dates = [...new Set([...mealDates, ...symptomDates])];
  const dailyMaxima = dates.map(
    (date) => getMaxSeverity(symptoms.filter(({ occurredAt }) => getCalendarDate(occurredAt) === date)) ?? 0,
  );
  return {
    meanSeverity: dates.length === 0 ? null : roundTo(sumNumbers(dailyMaxima) / dates.length, 1),
    loggedDayCount: dates.length,
  };
}

function getTrend(firstWeek: WeekSeverity, recentWeek: WeekSeverity | null): SymptomTrend {
  if (firstWeek.meanSeverity === null || !recentWeek || recentWeek.meanSeverity === null) return 'unknown';
  if (Math.min(firstWeek.loggedDayCount, recentWeek.loggedDayCount) < MIN_COMPARED_DAY_COUNT)
    return 'unknown';
  const change = roundTo(recentWeek.meanSeverity - firstWeek.meanSeverity, 1);
  if (Math.abs(change) < MIN_SEVERITY_CHANGE) return 'similar';
  return change < 0 ? 'lower' : 'higher';
}

export function compareWeeks(
  firstWeekEntries: DiaryEntries,
  recentWeekEntries: DiaryEntries | null,
  today: CalendarDate,
): WeekComparison {
  const firstWeek = calculateWeekSeverity(firstWeekEntries, today);
  const recentWeek = recentWeekEntries && calculateWeekSeverity(recentWeekEntries, today);
  return { firstWeek, recentWeek, trend: getTrend(firstWeek, recentWeek) };
}
