import { millisecondsInDay } from 'date-fns/constants';
import { ratePortion } from '../foods/rating';
import { calculateLoad } from '../meals/load';
import type { Meal, MealItem } from '../meals/meal';
import { sumNumbers } from '../numbers';
import { ATTRIBUTION_WINDOW_MS, getMaxSeverity, isAttributedToMeal, type Symptom } from '../symptoms/symptom';
import { createTimestamp, getCalendarDate, type Timestamp } from '../timestamp';
import type { Challenge, ChallengeDay, ChallengeOutcome } from './challenge';

/** The lowest severity that gives a day the result `symptoms`. */
const SYMPTOMS_RESULT_SEVERITY = 4;

export type DayResult = 'pending' | 'ok' | 'symptoms' | 'stopped';

export interface Dose {
  mealId: string;
  eatenAt: Timestamp;
  /** The weight of the test food in the meal, which can differ from the plan. 0 if it was removed. */
  eatenG: number;
  /** Grams of the tested subgroup in `eatenG`, or null if the food has no estimate. */
  amountG: number | null;
  /** Null when no symptom entry is attributed to the meal. */
  maxSeverity: number | null;
  /** True when `SYMPTOMS_RESULT_SEVERITY` was reached in the 24 hours before the meal. */
  hasPriorSymptoms: boolean;
  /** The labels of the other high-rated items eaten on the same calendar day. */
  otherHighFoods: string[];
}

export interface DayProgress extends ChallengeDay {
  /** Null until a meal is linked to the day. */
  dose: Dose | null;
  result: DayResult;
}

export interface ChallengeProgress extends Challenge {
  days: DayProgress[];
  /** The result of `findToleratedDose` for the recorded outcome. */
  toleratedDose: Dose | null;
  /** True for an active challenge in which every day has its result. */
  needsOutcome: boolean;
}

export interface DiaryEntries {
  meals: readonly Meal[];
  symptoms: readonly Symptom[];
}

/** The item that the log button creates has the day's id, which identifies a typed food after matching. */
function isDoseItem(item: MealItem, challenge: Challenge, day: ChallengeDay): boolean {
  if (challenge.food) return item.food?.id === challenge.food.id;
  return item.id === day.id || item.label === challenge.testFood;
}

/** Returns true if `SYMPTOMS_RESULT_SEVERITY` was reached in the 24 hours before `epochMs`. */
export function hasSymptomsBefore(symptoms: readonly Symptom[], epochMs: number): boolean {
  return symptoms.some(
    ({ severity, occurredAt }) =>
      severity >= SYMPTOMS_RESULT_SEVERITY &&
      occurredAt.epochMs < epochMs &&
      occurredAt.epochMs >= epochMs - ATTRIBUTION_WINDOW_MS,
  );
}

function findDose(challenge: Challenge, day: ChallengeDay, { meals, symptoms }: DiaryEntries): Dose | null {
  const meal = meals.find(({ challengeDayId }) => challengeDayId === day.id);
  if (!meal) return null;

  const { eatenAt } = meal;
  const date = getCalendarDate(eatenAt);
  const doseItems = meal.items.filter((item) => isDoseItem(item, challenge, day));
  const { loadG, incompleteSubgroups } = calculateLoad(doseItems);
  const otherHighItems = meals
    // Comparing instants first avoids formatting the date of every meal for every dose.
    .filter((other) => Math.abs(other.eatenAt.epochMs - eatenAt.epochMs) <= 2 * millisecondsInDay)
    .filter((other) => getCalendarDate(other.eatenAt) === date)
    .flatMap(({ items }) => items.filter((item) => !doseItems.includes(item)))
    .filter(({ food, portionG }) => food && ratePortion(food, portionG).rating === 'high');

  return {
    mealId: meal.id,
    eatenAt,
    eatenG: sumNumbers(doseItems.map(({ portionG }) => portionG)),
    amountG: incompleteSubgroups.includes(challenge.subgroup) ? null : loadG[challenge.subgroup],
    maxSeverity: getMaxSeverity(symptoms.filter((symptom) => isAttributedToMeal(symptom, eatenAt.epochMs))),
    hasPriorSymptoms: hasSymptomsBefore(symptoms, eatenAt.epochMs),
    otherHighFoods: [...new Set(otherHighItems.map(({ label }) => label))],
  };
}

/** Returns the time from which a day without symptoms is `ok`. */
export function getResultTime({ eatenAt }: Dose): Timestamp {
  return createTimestamp(new Date(eatenAt.epochMs + ATTRIBUTION_WINDOW_MS));
}

function getDayResult({ status }: Challenge, dose: Dose | null, now: Date): DayResult {
  if (!dose) return status === 'planned' || status === 'active' ? 'pending' : 'stopped';
  if ((dose.maxSeverity ?? 0) >= SYMPTOMS_RESULT_SEVERITY) return 'symptoms';
  return now.getTime() >= getResultTime(dose).epochMs ? 'ok' : 'pending';
}

/** Returns the doses that had `result` and contained the test food. */
function listDoses(days: readonly DayProgress[], result: DayResult): Dose[] {
  return days.flatMap((day) => (day.result === result && day.dose && day.dose.eatenG > 0 ? [day.dose] : []));
}

/**
 * Returns the largest `ok` dose below every dose with symptoms. The user's `outcome` can only lower it:
 * `partial` excludes the largest dose eaten, and `not_tolerated` excludes every dose.
 */
export function findToleratedDose(
  days: readonly DayProgress[],
  outcome: ChallengeOutcome | null,
): Dose | null {
  if (outcome === 'not_tolerated') return null;
  const largestEatenG = Math.max(...days.map(({ dose }) => dose?.eatenG ?? 0));
  const upperBoundG = Math.min(
    outcome === 'partial' ? largestEatenG : Infinity,
    ...listDoses(days, 'symptoms').map(({ eatenG }) => eatenG),
  );
  const toleratedDoses = listDoses(days, 'ok').filter(({ eatenG }) => eatenG < upperBoundG);
  return toleratedDoses.sort((first, second) => second.eatenG - first.eatenG)[0] ?? null;
}

/** Returns null when the days support no outcome, as for a challenge stopped early without symptoms. */
export function suggestOutcome(days: readonly DayProgress[]): ChallengeOutcome | null {
  if (listDoses(days, 'symptoms').length > 0) {
    return findToleratedDose(days, null) ? 'partial' : 'not_tolerated';
  }
  return listDoses(days, 'ok').length === days.length ? 'tolerated' : null;
}

/** `entries` must hold the meals of every dose's date and the symptoms within 24 hours of every dose. */
export function calculateProgress(challenge: Challenge, entries: DiaryEntries, now: Date): ChallengeProgress {
  const days = challenge.days.map((day) => {
    const dose = findDose(challenge, day, entries);
    return { ...day, dose, result: getDayResult(challenge, dose, now) };
  });
  return {
    ...challenge,
    days,
    toleratedDose: findToleratedDose(days, challenge.outcome),
    needsOutcome: challenge.status === 'active' && days.every(({ result }) => result !== 'pending'),
  };
}

/** Returns the only day whose dose can be logged, since days go in order. */
export function findNextDay({ status, days }: ChallengeProgress): DayProgress | null {
  return status === 'active' ? (days.find(({ dose }) => dose === null) ?? null) : null;
}

export function findActiveChallenge(challenges: readonly ChallengeProgress[]): ChallengeProgress | null {
  return challenges.find(({ status }) => status === 'active') ?? null;
}
