import { findReachedLevel } from '../domain/budget';
import { addCalendarDays, type CalendarDate } from '../domain/calendar';
import { calculateMealsLoad } from '../domain/meals/load';
import type { Meal } from '../domain/meals/meal';
import type { SubgroupTotals } from '../domain/subgroups';
import type { Symptom } from '../domain/symptoms/symptom';
import { getCalendarDate } from '../domain/timestamp';
import type { Queries } from './database';
import { listMeals, saveMeal } from './repositories/meals';
import { getLimits } from './repositories/settings';
import { listSymptoms } from './repositories/symptoms';

export interface DiaryDay {
  date: CalendarDate;
  meals: Meal[];
  /** The meals of this day and the day before, because the stacking window crosses midnight. */
  nearbyMeals: Meal[];
  symptoms: Symptom[];
  limitsG: SubgroupTotals;
}

export async function getDiaryDay(queries: Queries, date: CalendarDate): Promise<DiaryDay> {
  const nearbyMeals = await listMeals(queries, { startDate: addCalendarDays(date, -1), endDate: date });
  return {
    date,
    meals: nearbyMeals.filter(({ eatenAt }) => getCalendarDate(eatenAt) === date),
    nearbyMeals,
    symptoms: await listSymptoms(queries, { startDate: date, endDate: date }),
    limitsG: await getLimits(queries),
  };
}

/** Saves the meal, and returns the budget level that its day newly reaches, if any. */
export async function recordMeal(queries: Queries, meal: Meal): Promise<'amber' | 'red' | null> {
  const date = getCalendarDate(meal.eatenAt);
  const previousMeals = await listMeals(queries, { startDate: date, endDate: date });
  const nextMeals = [...previousMeals.filter(({ id }) => id !== meal.id), meal];
  await saveMeal(queries, meal);
  return findReachedLevel(
    calculateMealsLoad(previousMeals).loadG,
    calculateMealsLoad(nextMeals).loadG,
    await getLimits(queries),
  );
}
