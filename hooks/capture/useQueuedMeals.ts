import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { listQueuedMeals, saveMeal } from '../../db/repositories/meals';
import { findPendingInput } from '../../domain/capture/queue';
import type { Meal, QueuedInput } from '../../domain/meals/meal';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryAction, useDiaryQuery } from '../useDiary';

export interface QueuedMeal {
  meal: Meal;
  pendingInput: QueuedInput;
}

/** Lists the meals that have something left to analyse, oldest first. */
export function useQueuedMealsQuery(): UseQueryResult<QueuedMeal[]> {
  return useDiaryQuery(queryKeys.queuedMeals(), async (queries) =>
    (await listQueuedMeals(queries)).flatMap((meal) => {
      const pendingInput = findPendingInput(meal);
      return pendingInput ? [{ meal, pendingInput }] : [];
    }),
  );
}

/** Takes a meal out of the queue with its items unchanged, and deletes a photo that was kept for analysis. */
export function useDequeueMeal(): UseMutationResult<void, Error, Meal> {
  const { database, clock, photoStore } = useServices();
  return useDiaryAction(async (meal: Meal) => {
    const queuedPhotoPath = meal.queuedInput?.kind === 'photo' ? meal.photoPath : null;
    const photoPath = queuedPhotoPath ? null : meal.photoPath;
    const updatedAt = clock.getNow().getTime();
    await database.runTransaction((queries) =>
      saveMeal(queries, { ...meal, queuedInput: null, photoPath, updatedAt }),
    );
    if (queuedPhotoPath) await photoStore.deletePhoto(queuedPhotoPath);
  });
}
