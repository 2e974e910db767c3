import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { deleteMeal, findMeal, saveMeal } from '../../db/repositories/meals';
import type { Meal } from '../../domain/meals/meal';
import { getMealTypeLabel } from '../../domain/meals/summary';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryAction, useDiaryQuery } from '../useDiary';
import { useUndoToast } from '../useUndoToast';

export function useMealQuery(mealId: string): UseQueryResult<Meal | null> {
  return useDiaryQuery(queryKeys.meal(mealId), (queries) => findMeal(queries, mealId));
}

/** Deletes a meal and its photo file. The photo stays in memory for as long as Undo is offered. */
export function useDeleteMeal(): UseMutationResult<void, Error, Meal> {
  const { database, photoStore } = useServices();
  const showUndoToast = useUndoToast();

  return useDiaryAction(async (meal: Meal) => {
    const { photoPath } = meal;
    const photoBytes = photoPath === null ? null : await photoStore.readBytes(photoPath);
    await database.runTransaction((queries) => deleteMeal(queries, meal.id));
    // The meal is gone, so this failure is not reported. The next start deletes unreferenced photos.
    if (photoPath !== null) await photoStore.deletePhoto(photoPath).catch(() => undefined);

    showUndoToast(`${getMealTypeLabel(meal.mealType)} deleted`, async () => {
      if (photoPath !== null && photoBytes) await photoStore.writeBytes(photoPath, photoBytes);
      await database.runTransaction((queries) => saveMeal(queries, meal));
    });
  });
}
