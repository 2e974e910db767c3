import { millisecondsInHour } from 'date-fns/constants';
import { isFullyEstimated, rateSubgroups } from '../foods/rating';
import { removeFloatError, sumNumbers } from '../numbers';
import { SUBGROUPS, type Subgroup } from '../subgroups';
import { calculateMealsLoad } from './load';
import type { FoodPortion, Meal } from './meal';

const STACKING_WINDOW_MS = 3 * millisecondsInHour;
const STACKING_NON_LACTOSE_G = 0.5;
const STACKING_LACTOSE_G = 1;

export type MealLabel =
  | { kind: 'moderate' | 'high'; subgroups: Subgroup[]; highSubgroups: Subgroup[] }
  | { kind: 'stacking'; windowLoadG: number; isLactose: boolean }
  | { kind: 'low' }
  | { kind: 'unknown' };

type LabelledMeal = Pick<Meal, 'id' | 'eatenAt'> & { items: readonly FoodPortion[] };

/** Rates each food at its total portion, so that splitting a food over two items cannot make it low. */
function findExceededLabel(items: readonly FoodPortion[]): MealLabel | null {
  const ratings = items.flatMap(({ food }) => {
    if (!food) return [];
    const portionsG = items.filter((item) => item.food?.id === food.id).map((item) => item.portionG);
    return rateSubgroups(food, sumNumbers(portionsG));
  });
  if (ratings.length === 0) return null;
  const highRatings = ratings.filter(({ rating }) => rating === 'high');
  const highSubgroups = [...new Set(highRatings.map(({ subgroup }) => subgroup))];
  return {
    kind: highRatings.length > 0 ? 'high' : 'moderate',
    subgroups: [...new Set([...highSubgroups, ...ratings.map(({ subgroup }) => subgroup)])],
    highSubgroups,
  };
}

function findStackingLabel(meal: LabelledMeal, nearbyMeals: readonly LabelledMeal[]): MealLabel | null {
  const earlierMeals = nearbyMeals.filter(({ id, eatenAt }) => {
    const ageMs = meal.eatenAt.epochMs - eatenAt.epochMs;
    return id !== meal.id && ageMs >= 0 && ageMs <= STACKING_WINDOW_MS;
  });
  const { loadG } = calculateMealsLoad([meal, ...earlierMeals]);
  const nonLactoseG = removeFloatError(
    sumNumbers(SUBGROUPS.filter((subgroup) => subgroup !== 'lactose').map((subgroup) => loadG[subgroup])),
  );
  if (nonLactoseG >= STACKING_NON_LACTOSE_G)
    return { kind: 'stacking', windowLoadG: nonLactoseG, isLactose: false };
  if (loadG.lactose >= STACKING_LACTOSE_G)
    return { kind: 'stacking', windowLoadG: loadG.lactose, isLactose: true };
  return null;
}

/** `nearbyMeals` must include the meals of the 3 hours before `meal`. Others, and `meal` itself, are ignored. */
export function labelMeal(meal: LabelledMeal, nearbyMeals: readonly LabelledMeal[]): MealLabel {
  const isComplete = meal.items.length > 0 && meal.items.every(({ food }) => food && isFullyEstimated(food));
  return (
    findExceededLabel(meal.items) ??
    findStackingLabel(meal, nearbyMeals) ?? { kind: isComplete ? 'low' : 'unknown' }
  );
}
