import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { recordMeal } from '../../db/diary-day';
import { getFoodHistory, refreshPortions, type FoodHistory } from '../../db/food-history';
import { deleteMeal, listMeals, saveMeal } from '../../db/repositories/meals';
import { createEmptyMeal } from '../../domain/meals/draft';
import { findJoinableMeal } from '../../domain/meals/history';
import type { FoodPortion } from '../../domain/meals/meal';
import { getCalendarDate, type Timestamp } from '../../domain/timestamp';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryAction, useDiaryQuery } from '../useDiary';
import { useEntryTimeGetter } from '../useSelectedDate';
import { useUndoToast } from '../useUndoToast';
import { useCreateMealDraft, useOpenMealReview } from './useMealDraft';
import { useMealFeedback } from './useMealFeedback';

export type { FoodHistory };

interface QuickLogEntry {
  /** What the toast says was logged. */
  description: string;
  portions: readonly FoodPortion[];
  /** Starts a meal of its own instead of joining one from the last 30 minutes. */
  isSeparateMeal?: boolean;
}

export function useFoodHistoryQuery(): UseQueryResult<FoodHistory> {
  // Comparing a month of meals with their previous copy would cost more than it saves.
  return useDiaryQuery(queryKeys.foodHistory(), getFoodHistory, { structuralSharing: false });
}

/** Logs foods on the day in view without Meal Review, and offers Undo. */
export function useQuickLog(): UseMutationResult<void, Error, QuickLogEntry> {
  const { database, clock, generateId } = useServices();
  const getEntryTime = useEntryTimeGetter();
  const playMealFeedback = useMealFeedback();
  const showUndoToast = useUndoToast();

  return useDiaryAction(async ({ description, portions, isSeparateMeal }: QuickLogEntry) => {
    const now = clock.getNow();
    const eatenAt = getEntryTime();
    const date = getCalendarDate(eatenAt);

    const { meal, joinedMeal, reachedLevel } = await database.runTransaction(async (queries) => {
      const dayMeals = await listMeals(queries, { startDate: date, endDate: date });
      const joinedMeal = isSeparateMeal ? null : findJoinableMeal(dayMeals, eatenAt);
      const baseMeal = joinedMeal ?? createEmptyMeal(generateId(), eatenAt, now);
      const additions = (await refreshPortions(queries, portions)).map((portion) => ({
        ...portion,
        id: generateId(),
      }));
      // A repeated food is a separate item. A summed portion would be learned as the food's default.
      const meal = { ...baseMeal, items: [...baseMeal.items, ...additions], updatedAt: now.getTime() };
      return { meal, joinedMeal, reachedLevel: await recordMeal(queries, meal) };
    });

    playMealFeedback(meal, reachedLevel);
    showUndoToast(`${description} added to ${meal.mealType}`, () =>
      database.runTransaction((queries) =>
        joinedMeal ? saveMeal(queries, joinedMeal) : deleteMeal(queries, meal.id),
      ),
    );
  });
}

interface ReviewRequest {
  portions: readonly FoodPortion[];
  /** Defaults to the current time of day on the day in view. */
  eatenAt?: Timestamp;
}

/** Opens Meal Review with a copy of an earlier meal's foods, to adjust them before logging. */
export function useReviewPortions(): UseMutationResult<void, Error, ReviewRequest> {
  const { database } = useServices();
  const createDraft = useCreateMealDraft();
  const openMealReview = useOpenMealReview();
  const getEntryTime = useEntryTimeGetter();
  return useDiaryAction(async ({ portions, eatenAt = getEntryTime() }: ReviewRequest) => {
    const items = await database.runQuery((queries) => refreshPortions(queries, portions));
    openMealReview(createDraft({ items, eatenAt, hasChanges: false }));
  });
}
