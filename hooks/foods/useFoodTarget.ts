import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef } from 'react';
import { formatPortion } from '../../domain/format';
import {
  createDraftItem,
  replaceDraftItem,
  type DraftItem,
  type DraftItemInput,
} from '../../domain/meals/draft';
import { useScreenState } from '../../providers/ScreenStateProvider';
import { useServices } from '../../providers/services';
import { useEditDraftItems, type DraftItemTarget } from '../meals/useDraftItems';
import { MEAL_REVIEW_ROUTE, useCreateMealDraft, useSetMealDraft } from '../meals/useMealDraft';
import { useQuickLog } from '../meals/useQuickLog';

export const CUSTOM_FOOD_ROUTE = '/my-foods/edit';

/**
 * The route parameters that say where a chosen food goes. `newMeal` starts a draft, `meal` adds to the open
 * draft, `ingredients` adds to the custom food being edited, and `diary` logs at once. With `itemId`, the food
 * replaces that item of the draft or the ingredients.
 */
export type FoodTargetParams = {
  target?: DraftItemTarget | 'newMeal' | 'diary';
  itemId?: string;
};

interface FoodTarget {
  /** The parameters to pass on to the next screen. */
  params: FoodTargetParams;
  replacedItem: DraftItem | undefined;
  submitLabel: string;
  isSubmitting: boolean;
  /** Delivers the items once, and returns to the screen that receives them. */
  submitItems(inputs: DraftItemInput[]): void;
}

const SUBMIT_LABELS = {
  newMeal: 'Add to meal',
  meal: 'Add to meal',
  ingredients: 'Add ingredient',
  diary: 'Log it',
};

export function useFoodTarget(): FoodTarget {
  const { target = 'newMeal', itemId } = useLocalSearchParams<FoodTargetParams>();
  const { generateId } = useServices();
  const router = useRouter();
  const createDraft = useCreateMealDraft();
  const setMealDraft = useSetMealDraft();
  const editItems = useEditDraftItems();
  const quickLog = useQuickLog();
  // The screen still receives presses while it closes.
  const hasSubmittedRef = useRef(false);
  const replacedItem = useScreenState(({ ingredients, mealDraft }) =>
    (target === 'ingredients' ? ingredients : mealDraft?.items)?.find(({ id }) => id === itemId),
  );

  function applyInputs(items: DraftItem[], inputs: DraftItemInput[]): DraftItem[] {
    const [firstInput, ...otherInputs] = inputs;
    const additions = (itemId ? otherInputs : inputs).map((input) => createDraftItem(generateId(), input));
    const keptItems =
      itemId && firstInput ? replaceDraftItem(items, createDraftItem(itemId, firstInput)) : items;
    return [...keptItems, ...additions];
  }

  function logItems(portions: DraftItemInput[]): void {
    const description = portions
      .map(({ label, portionG }) => `${label} (${formatPortion(portionG)})`)
      .join(', ');
    quickLog.mutate(
      { description, portions },
      {
        onSuccess: () => router.back(),
        onError: () => {
          hasSubmittedRef.current = false;
        },
      },
    );
  }

  function submitItems(inputs: DraftItemInput[]): void {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    if (target === 'diary') return logItems(inputs);

    if (target === 'newMeal') setMealDraft(createDraft({ items: inputs }));
    else editItems(target, (items) => applyInputs(items, inputs));
    router.dismissTo(target === 'ingredients' ? CUSTOM_FOOD_ROUTE : MEAL_REVIEW_ROUTE);
  }

  return {
    params: itemId ? { target, itemId } : { target },
    replacedItem,
    submitLabel: itemId ? 'Done' : SUBMIT_LABELS[target],
    isSubmitting: quickLog.isPending || quickLog.isSuccess,
    submitItems,
  };
}
