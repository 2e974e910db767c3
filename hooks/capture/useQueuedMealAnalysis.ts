import type { ImportedRecipe } from '../../domain/api/recipe';
import { analyzeQueuedText, createFinishedDraft, findEnteredPortionG } from '../../domain/capture/queue';
import { createDraftItem, createFoodPortion, type DraftItemInput } from '../../domain/meals/draft';
import type { Meal } from '../../domain/meals/meal';
import { useServices } from '../../providers/services';
import { useOpenMealReview } from '../meals/useMealDraft';
import { useCancellableRequest, type CancellableRequest } from './useCancellableRequest';
import { useMealAnalyzer } from './useMealAnalyzer';
import type { QueuedMeal } from './useQueuedMeals';

/** A recipe needs the user's servings before it has items. */
type AnalysisResult = { items: DraftItemInput[] } | { recipe: ImportedRecipe };

/** Returns a function that opens a queued meal in Meal Review with its analysed items. It saves nothing. */
export function useReviewFinishedMeal(): (meal: Meal, items: DraftItemInput[]) => void {
  const { generateId } = useServices();
  const openMealReview = useOpenMealReview();
  return (meal, items) => {
    const draftItems = items.map((item) => createDraftItem(generateId(), item));
    openMealReview(createFinishedDraft(meal, draftItems), 'replace');
  };
}

/** Analyses a queued meal, and opens Meal Review when that yields items. */
export function useQueuedMealAnalysis(): CancellableRequest<QueuedMeal, AnalysisResult> {
  const { photoStore } = useServices();
  const analyzer = useMealAnalyzer();
  const reviewFinishedMeal = useReviewFinishedMeal();

  async function analyzeMeal(
    { meal, pendingInput }: QueuedMeal,
    signal: AbortSignal,
  ): Promise<AnalysisResult> {
    switch (pendingInput.kind) {
      case 'photo': {
        const bytes = meal.photoPath === null ? null : await photoStore.readBytes(meal.photoPath);
        if (!bytes) throw new Error(`photo file of meal ${meal.id} is missing`);
        return { items: await analyzer.analyzePhoto(new Uint8Array(bytes), signal) };
      }
      case 'text':
        return {
          items: await analyzeQueuedText(meal, pendingInput.text, (text) =>
            analyzer.analyzeText(text, signal),
          ),
        };
      case 'barcode': {
        const result = await analyzer.lookUpProduct(pendingInput, signal);
        if (result.status === 'notFound') return { items: [] };
        return {
          items: [createFoodPortion(result.food, findEnteredPortionG(meal) ?? result.food.refServingG)],
        };
      }
      case 'url':
        return { recipe: await analyzer.importRecipe(pendingInput.url, signal) };
    }
  }

  return useCancellableRequest({
    runRequest: analyzeMeal,
    onSuccess(result, { meal }) {
      if ('items' in result && result.items.length > 0) reviewFinishedMeal(meal, result.items);
    },
  });
}
