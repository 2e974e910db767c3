import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, FieldError, Screen, Text, TextField } from '../../design-system';
import type { ImportedRecipe } from '../../domain/api/recipe';
import { NO_INGREDIENTS_MESSAGE, recipeFormSchema } from '../../domain/capture/recipe-form';
import type { DraftItemInput } from '../../domain/meals/draft';
import { convertRecipeToItems } from '../../domain/recipes/recipe-items';
import { useFoodIndexGetter } from '../../hooks/foods/useFoods';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ServingsEatenCard } from './ServingsEatenCard';

const INGREDIENT_LINE_HEIGHT = 26;
const MIN_VISIBLE_LINE_COUNT = 4;

interface RecipeFormScreenProps {
  /** Null when the user types the ingredients. */
  recipe: ImportedRecipe | null;
  onSubmit: (items: DraftItemInput[]) => void;
}

function describeYield(recipe: ImportedRecipe | null): string | undefined {
  if (!recipe || recipe.servings !== null) return undefined;
  return recipe.yieldText
    ? `The page says “${recipe.yieldText}”. How many servings is that?`
    : 'The page does not say how many it serves.';
}

/** Fits every line, and an empty one to continue on. */
function calculateFieldHeight(text: string): number {
  const lineCount = Math.max(text.split('\n').length, MIN_VISIBLE_LINE_COUNT);
  return (lineCount + 1) * INGREDIENT_LINE_HEIGHT;
}

export function RecipeFormScreen({ recipe, onSubmit }: RecipeFormScreenProps): ReactElement {
  const getFoodIndex = useFoodIndexGetter();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: {
      ingredients: recipe?.ingredients.join('\n') ?? '',
      servings: String(recipe?.servings ?? ''),
      servingsEaten: '1',
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((portion) => {
    const items = convertRecipeToItems(getFoodIndex(), portion);
    if (items.length === 0) return setError('ingredients', { message: NO_INGREDIENTS_MESSAGE });
    allowLeaving();
    onSubmit(items);
  });

  // A long ingredient list can push a field's own error out of view.
  const hasErrors = Object.keys(formState.errors).length > 0;
  const footer = (
    <>
      <FieldError message={hasErrors ? 'Check the marked field above' : undefined} />
      <Button label="Review meal" onPress={submitForm} />
    </>
  );

  return (
    <Screen title="Recipe" footer={footer}>
      {recipe?.name ? (
        <Text role="heading" variant="heading">
          {recipe.name}
        </Text>
      ) : null}
      <Controller
        control={control}
        name="servings"
        render={({ field, fieldState }) => (
          <TextField
            label="The recipe makes"
            suffix="servings"
            hint={describeYield(recipe)}
            inputMode="decimal"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="servingsEaten"
        render={({ field, fieldState }) => (
          <ServingsEatenCard
            servingsText={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="ingredients"
        render={({ field, fieldState }) => (
          <TextField
            label="Ingredients"
            placeholder={'400 g potatoes\n2 tbsp olive oil'}
            hint="One on each line, for the whole recipe. Change anything you swapped or left out."
            multiline
            scrollEnabled={false}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            style={{ minHeight: calculateFieldHeight(field.value), lineHeight: INGREDIENT_LINE_HEIGHT }}
          />
        )}
      />
    </Screen>
  );
}
