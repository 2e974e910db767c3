import { useLocalSearchParams, useRouter } from 'expo-router';
import { formatPortion } from '../../domain/format';
import {
  createDraftItem,
  replaceDraftItem,
  type DraftItem,
  type DraftItemInput,
} from '../../domain/meals/draft';
import { useScreenState, useScreenStore } from '../../providers/ScreenStateProvider';
import { useServices } from '../../providers/services';
import {
  MEAL_REVIEW_ROUTE,
  useCreateMealDraft,
  useEditMealDraft,
  useSetMealDraft,
} from '../meals/useMealDraft';
import { useQuickLog } from '../meals/useQuickLog';

export const CUSTOM_FOOD_ROUTE = '/my-foods/edit';

/**
 * The route parameters that say where a chosen food goes. `newMeal` starts a draft, `meal` adds to the open
 * draft, `ingredients` adds to the custom food being edited, and `diary` logs at once. With `itemId`, the food
 * replaces that item of the draft or the ingredients.
 */
export type FoodTargetParams = {
  target?: 'newMeal' | 'meal' | 'ingredients' | 'diary';
  itemId?: string;
};

interface FoodTarget {
  /** The parameters to pass on to the next screen. */
  params: FoodTargetParams;
  replacedItem: DraftItem | undefined;
  submitLabel: string;
  isSubmitting: boolean;
  /** Delivers the items and returns to the screen that receives them. */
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
  const store = useScreenStore();
  const createDraft = useCreateMealDraft();
  const setMealDraft = useSetMealDraft();
  const editMealDraft = useEditMealDraft();
  const quickLog = useQuickLog();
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

  function submitItems(inputs: DraftItemInput[]): void {
    if (target === 'diary') {
      const description = inputs
        .map(({ label, portionG }) => `${label} (${formatPortion(portionG)})`)
        .join(', ');
      quickLog.mutate({ description, portions: inputs }, { onSuccess: () => router.back() });
    } else if (target === 'ingredients') {
      store.setState(({ ingredients }) => ({ ingredients: applyInputs(ingredients, inputs) }));
      router.dismissTo(CUSTOM_FOOD_ROUTE);
    } else {
      if (target === 'meal') editMealDraft(({ items }) => ({ items: applyInputs(items, inputs) }));
      else setMealDraft(createDraft({ items: inputs }));
      router.dismissTo(MEAL_REVIEW_ROUTE);
    }
  }

  return {
    params: itemId ? { target, itemId } : { target },
    replacedItem,
    submitLabel: itemId ? 'Done' : SUBMIT_LABELS[target],
    isSubmitting: quickLog.isPending || quickLog.isSuccess,
    submitItems,
  };
}
