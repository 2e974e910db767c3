import type { UseMutationResult } from '@tanstack/react-query';
import { recordMeal } from '../../db/diary-day';
import { deleteMealDraft } from '../../db/repositories/meal-draft';
import { deleteMeal, findMeal } from '../../db/repositories/meals';
import { saveSavedMeal } from '../../db/repositories/saved-meals';
import { createMealFromDraft, type MealDraft } from '../../domain/meals/draft';
import { createSavedMeal, type Meal } from '../../domain/meals/meal';
import { getMealTypeLabel } from '../../domain/meals/summary';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { createPhotoPath, type PhotoStore } from '../../services/photos/photo-store';
import { useDiaryAction } from '../useDiary';
import { useUndoToast } from '../useUndoToast';
import { useMealFeedback } from './useMealFeedback';

/** Returns the path of the photo that the meal keeps, after copying a temporary one into the store. */
async function storeKeptPhoto(photoStore: PhotoStore, { id, photo }: MealDraft): Promise<string | null> {
  if (!photo?.isKept) return null;
  if (photo.location === 'stored') return photo.path;
  const path = createPhotoPath(id);
  await photoStore.copyFrom(photo.uri, path);
  return path;
}

/** Saves a draft as a meal. Files are deleted only after the transaction, so a failed save loses nothing. */
export function useSaveMealDraft(): UseMutationResult<Meal, Error, MealDraft> {
  const { database, clock, photoStore } = useServices();
  const playMealFeedback = useMealFeedback();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  return useDiaryAction(async (draft: MealDraft) => {
    const meal = createMealFromDraft(draft, await storeKeptPhoto(photoStore, draft), clock.getNow());
    const savedMealName = draft.savedMealName.trim();

    const { previousMeal, reachedLevel } = await database.runTransaction(async (queries) => {
      if (savedMealName !== '')
        await saveSavedMeal(queries, createSavedMeal(meal, savedMealName, meal.updatedAt));
      await deleteMealDraft(queries);
      return {
        previousMeal: await findMeal(queries, meal.id),
        reachedLevel: await recordMeal(queries, meal),
      };
    });

    if (draft.photo?.location === 'temporary') await photoStore.deleteTemporaryFile(draft.photo.uri);
    if (previousMeal?.photoPath && previousMeal.photoPath !== meal.photoPath) {
      await photoStore.deletePhoto(previousMeal.photoPath);
    }

    playMealFeedback(meal, reachedLevel);
    const message = `${getMealTypeLabel(meal.mealType)} saved`;
    if (previousMeal) {
      showToast({ message });
    } else {
      showUndoToast(message, async () => {
        await database.runTransaction((queries) => deleteMeal(queries, meal.id));
        if (meal.photoPath !== null) await photoStore.deletePhoto(meal.photoPath);
      });
    }
    return meal;
  });
}
