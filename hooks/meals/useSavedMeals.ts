import type { UseMutationResult } from '@tanstack/react-query';
import { deleteSavedMeal, saveSavedMeal } from '../../db/repositories/saved-meals';
import type { SavedMeal } from '../../domain/meals/meal';
import { useServices } from '../../providers/services';
import { useDiaryAction, useDiaryMutation } from '../useDiary';
import { useUndoToast } from '../useUndoToast';

export function useSaveSavedMeal(): UseMutationResult<void, Error, SavedMeal> {
  return useDiaryMutation(saveSavedMeal);
}

export function useDeleteSavedMeal(): UseMutationResult<void, Error, SavedMeal> {
  const { database } = useServices();
  const showUndoToast = useUndoToast();
  return useDiaryAction(async (savedMeal: SavedMeal) => {
    await database.runTransaction((queries) => deleteSavedMeal(queries, savedMeal.id));
    showUndoToast(`${savedMeal.name} removed`, () =>
      database.runTransaction((queries) => saveSavedMeal(queries, savedMeal)),
    );
  });
}
