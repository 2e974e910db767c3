import type { Food } from '../domain/foods/food';
import { createFoodPortion } from '../domain/meals/draft';
import { listFrequentFoodIds } from '../domain/meals/history';
import type { FoodPortion, Meal, SavedMeal } from '../domain/meals/meal';
import type { Queries } from './database';
import { listFoodsById, listPinnedFoodIds } from './repositories/foods';
import { listLatestMeals } from './repositories/meals';
import { listSavedMeals } from './repositories/saved-meals';

/** About a month of meals. A fixed count keeps the cost the same for a diary of any length. */
const HISTORY_MEAL_COUNT = 100;
const FREQUENT_FOOD_COUNT = 10;

export interface FoodHistory {
  /** Oldest first. */
  latestMeals: Meal[];
  savedMeals: SavedMeal[];
  pinnedFoods: Food[];
  /** Excludes the pinned foods. */
  frequentFoods: Food[];
}

export async function getFoodHistory(queries: Queries): Promise<FoodHistory> {
  const latestMeals = await listLatestMeals(queries, HISTORY_MEAL_COUNT);
  const pinnedFoodIds = await listPinnedFoodIds(queries);
  const frequentFoodIds = listFrequentFoodIds(latestMeals).filter((id) => !pinnedFoodIds.includes(id));
  return {
    latestMeals,
    savedMeals: await listSavedMeals(queries),
    pinnedFoods: await listFoodsById(queries, pinnedFoodIds),
    frequentFoods: await listFoodsById(queries, frequentFoodIds.slice(0, FREQUENT_FOOD_COUNT)),
  };
}

/** Gives a repeated meal today's values of its foods. A food that no longer exists keeps its snapshot. */
export async function refreshPortions(
  queries: Queries,
  portions: readonly FoodPortion[],
): Promise<FoodPortion[]> {
  const foods = await listFoodsById(
    queries,
    portions.flatMap(({ food }) => food?.id ?? []),
  );
  return portions.map(({ label, portionG, food }) => {
    const currentFood = foods.find(({ id }) => id === food?.id);
    return currentFood ? createFoodPortion(currentFood, portionG) : { label, portionG, food };
  });
}
