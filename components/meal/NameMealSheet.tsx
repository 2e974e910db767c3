import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, ShortSheet, useGoBack } from '../../design-system';
import { MAX_NAME_LENGTH, nameFieldSchema } from '../../domain/foods/custom-food';
import { createSavedMeal } from '../../domain/meals/meal';
import { useMealQuery } from '../../hooks/meals/useMeal';
import { useSaveSavedMeal } from '../../hooks/meals/useSavedMeals';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { FormTextField } from '../shared/FormFields';

const formSchema = z.object({ name: nameFieldSchema });

export function NameMealSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clock } = useServices();
  const { data: meal } = useMealQuery(id);
  const goBack = useGoBack();
  const showToast = useShowToast();
  const saveSavedMeal = useSaveSavedMeal();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ name }) => {
    if (!meal) return;
    saveSavedMeal.mutate(createSavedMeal(meal, name, clock.getNow().getTime()), {
      onSuccess: () => {
        showToast({ message: `${name} is in Your usual` });
        allowLeaving();
        goBack();
      },
    });
  });

  return (
    <ShortSheet
      title="Save under a name"
      footer={
        <Button label="Save" isDisabled={!meal} isLoading={saveSavedMeal.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label="Name"
        placeholder="Usual breakfast"
        hint="It appears in Your usual, to log in one tap."
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => submitForm()}
      />
    </ShortSheet>
  );
}
