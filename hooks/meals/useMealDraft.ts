import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { deleteMealDraft, findMealDraft, saveMealDraft } from '../../db/repositories/meal-draft';
import {
  createDraftItem,
  createEmptyDraft,
  type DraftItemInput,
  type MealDraft,
} from '../../domain/meals/draft';
import { useScreenStore } from '../../providers/ScreenStateProvider';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useEntryTimeGetter } from '../useSelectedDate';

export const MEAL_REVIEW_ROUTE = '/meal/review';

export type NewDraftFields = Partial<Omit<MealDraft, 'items'>> & { items: DraftItemInput[] };

/** Loads the draft that was being edited when the app last stopped. */
export function useInitialMealDraftQuery(): UseQueryResult<MealDraft | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.initialMealDraft(),
    queryFn: () => database.runQuery(findMealDraft),
    gcTime: 0,
  });
}

/** Returns a function that builds a draft on the day in view, at the current time of day. */
export function useCreateMealDraft(): (fields: NewDraftFields) => MealDraft {
  const { generateId } = useServices();
  const getEntryTime = useEntryTimeGetter();
  return ({ items, ...fields }) => ({
    ...createEmptyDraft(generateId(), fields.eatenAt ?? getEntryTime()),
    hasChanges: true,
    ...fields,
    items: items.map((item) => createDraftItem(generateId(), item)),
  });
}

/** Returns a function that replaces the current draft and stores it, so that it survives a restart. */
export function useSetMealDraft(): (draft: MealDraft) => void {
  const { database } = useServices();
  const store = useScreenStore();
  return (draft) => {
    store.setState({ mealDraft: draft });
    database
      .runTransaction((queries) =>
        draft.hasChanges ? saveMealDraft(queries, draft) : deleteMealDraft(queries),
      )
      // The draft is still in memory, and saving the meal reports the same storage failure to the user.
      .catch(() => undefined);
  };
}

/** Returns a function that applies an edit to the current draft. */
export function useEditMealDraft(): (getChanges: (draft: MealDraft) => Partial<MealDraft>) => void {
  const store = useScreenStore();
  const setMealDraft = useSetMealDraft();
  return (getChanges) => {
    const { mealDraft } = store.getState();
    if (mealDraft) setMealDraft({ ...mealDraft, hasChanges: true, ...getChanges(mealDraft) });
  };
}

/** Returns a function that shows `draft` in Meal Review. `replace` closes the current screen or sheet. */
export function useOpenMealReview(): (draft: MealDraft, navigation?: 'push' | 'replace') => void {
  const router = useRouter();
  const setMealDraft = useSetMealDraft();
  return (draft, navigation = 'push') => {
    setMealDraft(draft);
    router[navigation](MEAL_REVIEW_ROUTE);
  };
}

/** Returns a function that forgets the stored draft and deletes its temporary photo. */
export function useDiscardMealDraft(): (draft: MealDraft) => void {
  const { photoStore } = useServices();
  const setMealDraft = useSetMealDraft();
  return (draft) => {
    setMealDraft({ ...draft, hasChanges: false });
    if (draft.photo?.location === 'temporary') void photoStore.deleteTemporaryFile(draft.photo.uri);
  };
}
