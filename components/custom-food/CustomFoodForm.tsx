import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, ListCard, Row, Screen, Section, SegmentedControl, useGoBack } from '../../design-system';
import {
  createCustomFood,
  createCustomFoodForm,
  customFoodFormSchema,
  MAX_NAME_LENGTH,
  type CustomFoodInput,
  type CustomFoodValues,
} from '../../domain/foods/custom-food';
import { createDraftItem, listValidItems } from '../../domain/meals/draft';
import { SUBGROUP_LABELS, SUBGROUPS } from '../../domain/subgroups';
import { useDeleteCustomFood, useSaveCustomFood, type StoredFood } from '../../hooks/foods/useFoods';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useScreenState, useScreenStore } from '../../providers/ScreenStateProvider';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { DraftItemList } from '../meal/DraftItemList';
import { FormGramsRow, FormTextField } from '../shared/FormFields';

const METHOD_LABELS = { ingredients: 'From ingredients', grams: 'From grams' };

interface CustomFoodFormProps {
  /** The food to edit, or null for a new one. */
  storedFood: StoredFood | null;
  initialName: string;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (foodId: string) => void;
}

export function CustomFoodForm({ storedFood, initialName, onSaved }: CustomFoodFormProps): ReactElement {
  const { alerts, clock, generateId } = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const saveFood = useSaveCustomFood();
  const deleteFood = useDeleteCustomFood();
  const [foodId] = useState(() => storedFood?.food.id ?? generateId());

  // The ingredients are screen state because the search and the amount sheet add to them.
  const store = useScreenStore();
  const ingredients = useScreenState((state) => state.ingredients);
  const [initialIngredients] = useState(() =>
    (storedFood?.ingredients ?? []).map((portion) => createDraftItem(generateId(), portion)),
  );
  useLayoutEffect(() => store.setState({ ingredients: initialIngredients }), [store, initialIngredients]);

  const { control, formState, handleSubmit, setValue } = useForm<CustomFoodInput, unknown, CustomFoodValues>({
    resolver: zodResolver(customFoodFormSchema),
    mode: 'onChange',
    defaultValues: createCustomFoodForm(storedFood, initialName),
  });
  const method = useWatch({ control, name: 'method' });
  const allowLeaving = useDiscardGuard(formState.isDirty || ingredients !== initialIngredients);
  const portions = listValidItems(ingredients).map(({ id, ...portion }) => portion);
  const hasValidIngredients = portions.length > 0 && portions.length === ingredients.length;

  function closeAfterSave(name: string): void {
    showToast({ message: `${name} saved to My foods` });
    allowLeaving();
    if (onSaved) onSaved(foodId);
    else goBack();
  }

  function closeAfterDeletion(): void {
    showToast({ message: 'Food deleted' });
    allowLeaving();
    goBack();
  }

  const submitForm = handleSubmit((values) => {
    saveFood.mutate(
      { ...createCustomFood(foodId, values, portions), updatedAt: clock.getNow().getTime() },
      { onSuccess: () => closeAfterSave(values.name) },
    );
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Delete this food?',
      message: 'Meals that you have logged with it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteFood.mutate(foodId, { onSuccess: closeAfterDeletion });
  }

  return (
    <Screen
      title={storedFood ? 'Edit food' : 'Create a food'}
      backLabel="Cancel"
      footer={
        <Row gap="sm">
          {storedFood && <Button fill variant="destructive" label="Delete" onPress={confirmDeletion} />}
          <Button
            fill
            label="Save food"
            isDisabled={!formState.isValid || (method === 'ingredients' && !hasValidIngredients)}
            isLoading={saveFood.isPending || saveFood.isSuccess}
            onPress={submitForm}
          />
        </Row>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Mum’s tomato sauce"
        maxLength={MAX_NAME_LENGTH}
      />
      <SegmentedControl
        label="How to estimate it"
        values={['ingredients', 'grams'] as const}
        value={method}
        getLabel={(value) => METHOD_LABELS[value]}
        onChange={(value) => setValue('method', value, { shouldDirty: true, shouldValidate: true })}
      />
      <ListCard>
        <FormGramsRow control={control} name="servingG" title="One serving" />
        {method === 'ingredients' && (
          <FormGramsRow
            control={control}
            name="batchWeightG"
            title="Finished weight"
            subtitle="Optional. Cooking can remove water."
            placeholder="–"
          />
        )}
      </ListCard>
      {method === 'ingredients' ? (
        <Section
          title="Ingredients of the whole batch"
          footnote="An ingredient with no estimate leaves the whole food unrated."
        >
          <DraftItemList items={ingredients} target="ingredients" />
        </Section>
      ) : (
        <Section
          title="In one serving"
          footnote="Leave an amount empty if you do not know it, and type 0 if there is none."
        >
          <ListCard>
            {SUBGROUPS.map((subgroup) => (
              <FormGramsRow
                key={subgroup}
                control={control}
                name={`amountsG.${subgroup}`}
                title={SUBGROUP_LABELS[subgroup]}
                placeholder="?"
                dependentName="servingG"
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
