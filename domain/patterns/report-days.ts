import { listDates, type CalendarDate, type DateRange } from '../calendar';
import type { HealthDay } from '../health/health-day';
import { calculateMealsLoad } from '../meals/load';
import type { Meal } from '../meals/meal';
import { findPhaseOnDate, type Phase } from '../protocol/phase';
import { ATTRIBUTION_WINDOW_MS, getMaxSeverity, isAttributedToMeal, type Symptom } from '../symptoms/symptom';
import { getCalendarDate, type Timestamp } from '../timestamp';
import type { ContextDay } from './context-findings';
import type { PatternDay } from './findings';

export interface ReportDay extends PatternDay, ContextDay {
  meals: Meal[];
  /** The symptoms that occurred on this date, which can differ from those attributed to its meals. */
  symptoms: Symptom[];
  /** True until 24 hours after the day's last meal. */
  isWindowOpen: boolean;
}

export interface DiaryRecords {
  range: DateRange;
  meals: readonly Meal[];
  /** Must include the 24 hours after the last meal. */
  symptoms: readonly Symptom[];
  phases: readonly Phase[];
  healthDays: readonly HealthDay[];
}

function groupByDate<Entry>(
  entries: readonly Entry[],
  getTimestamp: (entry: Entry) => Timestamp,
): Map<CalendarDate, Entry[]> {
  const entriesByDate = new Map<CalendarDate, Entry[]>();
  for (const entry of entries) {
    const date = getCalendarDate(getTimestamp(entry));
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return entriesByDate;
}

function listAttributedSymptoms(meals: readonly Meal[], symptoms: readonly Symptom[]): Symptom[] {
  const mealTimes = meals.map(({ eatenAt }) => eatenAt.epochMs);
  const startMs = Math.min(...mealTimes);
  const endMs = Math.max(...mealTimes) + ATTRIBUTION_WINDOW_MS;
  return symptoms
    .filter(({ occurredAt }) => occurredAt.epochMs >= startMs && occurredAt.epochMs <= endMs)
    .filter((symptom) => mealTimes.some((eatenAtMs) => isAttributedToMeal(symptom, eatenAtMs)));
}

/**
 * Returns one day for each date of the range. `maxSeverity` covers the 24 hours after any of the day's meals, or
 * the date itself when it has no meal.
 */
export function listReportDays(records: DiaryRecords, now: Date): ReportDay[] {
  const mealsByDate = groupByDate(records.meals, ({ eatenAt }) => eatenAt);
  const symptomsByDate = groupByDate(records.symptoms, ({ occurredAt }) => occurredAt);
  const healthByDate = new Map(records.healthDays.map((day) => [day.date, day]));

  return listDates(records.range).map((date) => {
    const meals = mealsByDate.get(date) ?? [];
    const symptoms = symptomsByDate.get(date) ?? [];
    const { loadG, uncountedItemCount } = calculateMealsLoad(meals);
    // A meal that still waits for analysis can have no items, and its load is unknown.
    const emptyMealCount = meals.filter(({ items }) => items.length === 0).length;
    return {
      date,
      phaseId: findPhaseOnDate(records.phases, date)?.id ?? null,
      meals,
      symptoms,
      loadG,
      uncountedItemCount: uncountedItemCount + emptyMealCount,
      maxSeverity: getMaxSeverity(
        meals.length > 0 ? listAttributedSymptoms(meals, records.symptoms) : symptoms,
      ),
      isWindowOpen: meals.some(({ eatenAt }) => now.getTime() < eatenAt.epochMs + ATTRIBUTION_WINDOW_MS),
      health: healthByDate.get(date) ?? null,
    };
  });
}

export function hasEntries({ meals, symptoms }: ReportDay): boolean {
  return meals.length > 0 || symptoms.length > 0;
}

export function isComparable({ meals, isWindowOpen }: ReportDay): boolean {
  return meals.length > 0 && !isWindowOpen;
}
