import { millisecondsInMinute } from 'date-fns/constants';
import type { Timestamp } from '../timestamp';
import type { Meal, MealItem } from './meal';

const JOIN_WINDOW_MS = 30 * millisecondsInMinute;
const PORTION_SAMPLE_COUNT = 5;

/** Excludes challenge doses, whose portions are planned, and queued meals, whose items are placeholders. */
function isEligibleForHistory({ challengeDayId, queuedInput }: Meal): boolean {
  return challengeDayId === null && queuedInput === null;
}

/** Returns the items that the user chose one by one, newest first. A recipe's ingredients are not. */
function listIndividuallyLoggedItems(meals: readonly Meal[]): MealItem[] {
  return meals
    .filter((meal) => isEligibleForHistory(meal) && meal.method !== 'url')
    .reverse()
    .flatMap((meal) => meal.items);
}

/** Returns the distinct values, most frequent first. Ties keep their order. */
function rankByFrequency<Value>(values: readonly Value[]): Value[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]).map(([value]) => value);
}

/** `meals` is oldest first, here and in the functions below. */
export function listFrequentFoodIds(meals: readonly Meal[]): string[] {
  return rankByFrequency(listIndividuallyLoggedItems(meals).flatMap(({ food }) => food?.id ?? []));
}

/** Returns the most common of the food's last five portions, or its reference serving if it has none. */
export function getDefaultPortionG(
  meals: readonly Meal[],
  food: { id: string; refServingG: number },
): number {
  const portionsG = listIndividuallyLoggedItems(meals)
    .filter((item) => item.food?.id === food.id)
    .slice(0, PORTION_SAMPLE_COUNT)
    .map(({ portionG }) => portionG);
  return rankByFrequency(portionsG)[0] ?? food.refServingG;
}

/** Returns the latest meal with each distinct set of foods, newest first. */
export function listRepeatableMeals(meals: readonly Meal[]): Meal[] {
  const mealsByContent = new Map<string, Meal>();
  for (const meal of meals.filter(isEligibleForHistory).reverse()) {
    const content = JSON.stringify(meal.items.map(({ label }) => label).sort());
    if (!mealsByContent.has(content)) mealsByContent.set(content, meal);
  }
  return [...mealsByContent.values()];
}

/** Returns the meal that a one-tap entry at `eatenAt` joins: the latest one of the 30 minutes before it. */
export function findJoinableMeal(meals: readonly Meal[], eatenAt: Timestamp): Meal | null {
  const joinableMeal = meals.findLast((meal) => {
    const ageMs = eatenAt.epochMs - meal.eatenAt.epochMs;
    return isEligibleForHistory(meal) && ageMs >= 0 && ageMs <= JOIN_WINDOW_MS;
  });
  return joinableMeal ?? null;
}
