import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, ListCard, ListRow, Screen, TextField, Tile } from '../../design-system';
import { recipeRequestSchema } from '../../domain/api/recipe';
import { useCancellableRequest } from '../../hooks/capture/useCancellableRequest';
import { useCaptureNavigation } from '../../hooks/capture/useCaptureNavigation';
import { useMealAnalyzer } from '../../hooks/capture/useMealAnalyzer';
import { isConnectionFailure } from '../../services/http/request-error';
import { addQueueExplanation, describeFailure, PROGRESS_MESSAGES } from './capture-messages';
import { CaptureStateScreen } from './CaptureStateScreen';
import { RecipeFormScreen } from './RecipeFormScreen';

const SCREEN_TITLE = 'Recipe URL';

export function RecipeScreen(): ReactElement {
  const { reviewMeal, reviewQueuedMeal, openManualSearch } = useCaptureNavigation();
  const { importRecipe } = useMealAnalyzer();
  const recipeImport = useCancellableRequest({ runRequest: importRecipe });
  const [isTypingIngredients, setIsTypingIngredients] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recipeRequestSchema),
    defaultValues: { url: '' },
  });
  const submitLink = handleSubmit((values) => recipeImport.start(values.url));

  const { input: url, result: recipe, error } = recipeImport;
  const manualAction = { label: 'Add manually', onPress: () => openManualSearch() };
  const typeAction = { label: 'Type ingredients', onPress: () => setIsTypingIngredients(true) };

  if (recipe || isTypingIngredients) {
    return (
      <RecipeFormScreen
        recipe={recipe ?? null}
        onSubmit={(items) => reviewMeal({ method: 'url', items, sourceUrl: url ?? null })}
      />
    );
  }
  if (url && error && isConnectionFailure(error)) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={addQueueExplanation(describeFailure(error, 'url'), 'url')}
        onBack={recipeImport.reset}
        inlineAction={typeAction}
        primaryAction={{
          label: 'Save for later',
          onPress: () => reviewQueuedMeal({ kind: 'url', url }, { method: 'url', sourceUrl: url }),
        }}
        secondaryActions={[{ label: 'Try again', onPress: () => recipeImport.start(url) }, manualAction]}
      />
    );
  }
  if (error) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={describeFailure(error, 'url')}
        onBack={recipeImport.reset}
        primaryAction={typeAction}
        secondaryActions={[{ label: 'Change link', onPress: recipeImport.reset }, manualAction]}
      />
    );
  }
  if (recipeImport.isPending) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={PROGRESS_MESSAGES.url}
        onBack={recipeImport.reset}
        secondaryActions={[{ label: 'Cancel', onPress: recipeImport.reset }]}
      />
    );
  }

  return (
    <Screen title={SCREEN_TITLE} footer={<Button label="Get recipe" onPress={submitLink} />}>
      <Controller
        control={control}
        name="url"
        render={({ field, fieldState }) => (
          <TextField
            label="Link to the recipe"
            placeholder="https://"
            hint="The Sixleaf server reads the page and keeps nothing."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="go"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitLink()}
            error={fieldState.error?.message}
          />
        )}
      />
      <ListCard>
        <ListRow
          leading={<Tile icon="format-list-bulleted" color="action" />}
          title={typeAction.label}
          subtitle="From a book, or your own recipe"
          hasChevron
          onPress={typeAction.onPress}
        />
      </ListCard>
    </Screen>
  );
}
