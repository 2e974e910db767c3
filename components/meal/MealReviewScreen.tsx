import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Button,
  Callout,
  FieldError,
  ListCard,
  Screen,
  SegmentedControl,
  sizes,
  SwitchRow,
  TextInput,
  useGoBack,
} from '../../design-system';
import { MAX_NAME_LENGTH } from '../../domain/foods/custom-food';
import { canSaveDraft, findInvalidItem, moveDraft, type MealDraft } from '../../domain/meals/draft';
import { MEAL_TYPES, type Meal, type MealMethod } from '../../domain/meals/meal';
import { getMealTypeLabel } from '../../domain/meals/summary';
import { getCalendarDate, isTooFarInFuture } from '../../domain/timestamp';
import { useDiscardMealDraft, useEditMealDraft } from '../../hooks/meals/useMealDraft';
import { useSaveMealDraft } from '../../hooks/meals/useSaveMeal';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReturnToDay } from '../../hooks/useReturnToDay';
import { useNow } from '../../providers/NowProvider';
import { useScreenState } from '../../providers/ScreenStateProvider';
import { useServices } from '../../providers/services';
import { ProductCredit } from '../food/ProductCredit';
import { TimestampRow } from '../shared/DateTimeRow';
import { NotesInput } from '../shared/NotesInput';
import { DraftBudgetCard } from './DraftBudgetCard';
import { DraftItemList } from './DraftItemList';
import { HiddenIngredientChips } from './HiddenIngredientChips';
import { MealPhoto } from './MealPhoto';

const SUGGESTING_METHODS: MealMethod[] = ['camera', 'library', 'voice'];

/** Names the field that disables Save, since it can be scrolled out of view. */
function describeInvalidField({ items, eatenAt }: MealDraft, now: Date): string | undefined {
  const invalidItem = findInvalidItem(items);
  if (invalidItem) return `Check the portion of ${invalidItem.label}`;
  return isTooFarInFuture(eatenAt, now) ? 'Check the time' : undefined;
}

function DraftDetails({ draft }: { draft: MealDraft }): ReactElement {
  const editDraft = useEditMealDraft();
  const { photoStore } = useServices();
  const { photo } = draft;
  return (
    <>
      <ListCard>
        <TimestampRow
          value={draft.eatenAt}
          onChange={(eatenAt) => editDraft((current) => moveDraft(current, eatenAt))}
        />
        {photo && (
          <SwitchRow
            title="Keep photo"
            subtitle={
              draft.queuedInput?.kind === 'photo'
                ? 'Needed until this meal is finished'
                : 'Stored only on this phone'
            }
            isOn={photo.isKept}
            onChange={(isKept) => editDraft(() => ({ photo: { ...photo, isKept } }))}
          />
        )}
        <TextInput
          label="Save as"
          placeholder="Name it to keep it in Your usual"
          maxLength={MAX_NAME_LENGTH}
          value={draft.savedMealName}
          onChangeText={(savedMealName) => editDraft(() => ({ savedMealName }))}
          style={{ minHeight: sizes.listRow }}
        />
        <NotesInput value={draft.notes} onChangeText={(notes) => editDraft(() => ({ notes }))} />
      </ListCard>
      {photo && <MealPhoto uri={photo.location === 'stored' ? photoStore.getUri(photo.path) : photo.uri} />}
    </>
  );
}

function MealReviewForm({ draft }: { draft: MealDraft }): ReactElement {
  const now = useNow();
  const goBack = useGoBack();
  const returnToDay = useReturnToDay();
  const editDraft = useEditMealDraft();
  const discardDraft = useDiscardMealDraft();
  const saveDraft = useSaveMealDraft();
  const allowLeaving = useDiscardGuard(draft.hasChanges, () => discardDraft(draft));
  const isNewDose = draft.challengeDayId !== null && draft.createdAt === null;

  function closeAfterSave(meal: Meal): void {
    allowLeaving();
    if (isNewDose) goBack();
    else returnToDay(getCalendarDate(meal.eatenAt));
  }

  return (
    <Screen
      title="Review meal"
      backLabel="Discard"
      footer={
        <>
          <FieldError message={describeInvalidField(draft, now)} />
          <Button
            label="Save meal"
            isDisabled={!canSaveDraft(draft, now)}
            isLoading={saveDraft.isPending || saveDraft.isSuccess}
            onPress={() => saveDraft.mutate(draft, { onSuccess: closeAfterSave })}
          />
        </>
      }
    >
      <SegmentedControl
        label="Meal type"
        values={MEAL_TYPES}
        value={draft.mealType}
        getLabel={getMealTypeLabel}
        onChange={(mealType) => editDraft(() => ({ mealType }))}
      />
      {draft.challengeDayId !== null && (
        <Callout
          icon="flag-outline"
          message="This is a planned challenge dose, so it is meant to go over the budget."
        />
      )}
      {draft.queuedInput !== null && (
        <Callout
          icon="cloud-off-outline"
          message="You can match these items now, or save them as they are. Today will offer to finish the meal when there is a connection."
        />
      )}
      {draft.items.length === 0 && (
        <Callout tone="neutral" message="Add at least one food to save this meal." />
      )}
      <DraftItemList items={draft.items} target="meal" />
      {SUGGESTING_METHODS.includes(draft.method) && <HiddenIngredientChips items={draft.items} />}
      <DraftBudgetCard draft={draft} />
      <DraftDetails draft={draft} />
      <ProductCredit foods={draft.items.map(({ food }) => food)} />
    </Screen>
  );
}

export function MealReviewScreen(): ReactElement {
  const draft = useScreenState((state) => state.mealDraft);
  return draft ? <MealReviewForm key={draft.id} draft={draft} /> : <Redirect href="/" />;
}
