import type { DraftItem } from '../../domain/meals/draft';
import { useScreenStore } from '../../providers/ScreenStateProvider';
import { useEditMealDraft } from './useMealDraft';

/** The items of the open meal draft, or the ingredients of the custom food that is being edited. */
export type DraftItemTarget = 'meal' | 'ingredients';

type EditDraftItems = (target: DraftItemTarget, getItems: (items: DraftItem[]) => DraftItem[]) => void;

/** Returns a function that replaces the items of `target`. The caller does not re-render when they change. */
export function useEditDraftItems(): EditDraftItems {
  const store = useScreenStore();
  const editMealDraft = useEditMealDraft();
  return (target, getItems) => {
    if (target === 'meal') editMealDraft(({ items }) => ({ items: getItems(items) }));
    else store.setState(({ ingredients }) => ({ ingredients: getItems(ingredients) }));
  };
}
