import { useRouter, type Href } from 'expo-router';
import { createPlaceholderItems } from '../../domain/capture/queue';
import type { QueuedInput } from '../../domain/meals/meal';
import { useCreateMealDraft, useOpenMealReview, type NewDraftFields } from '../meals/useMealDraft';

/** The ways out of a capture screen. Each replaces the screen. */
interface CaptureNavigation {
  reviewMeal(fields: NewDraftFields): void;
  /** Opens Meal Review with unmatched items that Today later offers to finish. */
  reviewQueuedMeal(queuedInput: QueuedInput, fields: Omit<NewDraftFields, 'items'>): void;
  openManualSearch(query?: string | null): void;
}

export function getManualSearchRoute(query?: string | null): Href {
  return { pathname: '/search', params: query ? { query } : {} };
}

export function useCaptureNavigation(): CaptureNavigation {
  const router = useRouter();
  const createDraft = useCreateMealDraft();
  const openMealReview = useOpenMealReview();

  function reviewMeal(fields: NewDraftFields): void {
    openMealReview(createDraft(fields), 'replace');
  }

  return {
    reviewMeal,
    reviewQueuedMeal: (queuedInput, fields) =>
      reviewMeal({ ...fields, queuedInput, items: createPlaceholderItems(queuedInput) }),
    openManualSearch: (query) => router.replace(getManualSearchRoute(query)),
  };
}
