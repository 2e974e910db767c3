import type { UseMutationResult } from '@tanstack/react-query';
import { recordMeal } from '../../db/diary-day';
import { deleteMealDraft } from '../../db/repositories/meal-draft';
import { deleteMeal, findMeal } from '../../db/repositories/meals';
import { deleteSavedMeal, saveSavedMeal } from '../../db/repositories/saved-meals';
import { clearResolvedInput } from '../../domain/capture/queue';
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

/** Deletes the draft's temporary file, and a stored photo that the saved meal no longer keeps. */
async function deleteReplacedPhotos(
  photoStore: PhotoStore,
  { photo }: MealDraft,
  previousMeal: Meal | null,
): Promise<void> {
  if (photo?.location === 'temporary') await photoStore.deleteTemporaryFile(photo.uri);
  if (previousMeal?.photoPath && !photo?.isKept) await photoStore.deletePhoto(previousMeal.photoPath);
}

/** Saves a draft as a meal. Files are deleted only after the transaction, so a failed save loses nothing. */
export function useSaveMealDraft(): UseMutationResult<Meal, Error, MealDraft> {
  const { database, clock, photoStore } = useServices();
  const playMealFeedback = useMealFeedback();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  return useDiaryAction(async (draft: MealDraft) => {
    const photoPath = await storeKeptPhoto(photoStore, draft);
    const meal = clearResolvedInput(createMealFromDraft(draft, photoPath, clock.getNow()));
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

    // The meal is stored, so a file that cannot be deleted must not be reported as a failed save.
    await deleteReplacedPhotos(photoStore, draft, previousMeal).catch(() => undefined);

    playMealFeedback(meal, reachedLevel);
    const message = `${getMealTypeLabel(meal.mealType)} saved`;
    if (previousMeal) {
      showToast({ message });
    } else {
      showUndoToast(message, async () => {
        await database.runTransaction(async (queries) => {
          await deleteMeal(queries, meal.id);
          await deleteSavedMeal(queries, meal.id);
        });
        if (meal.photoPath !== null) await photoStore.deletePhoto(meal.photoPath);
      });
    }
    return meal;
  });
}
