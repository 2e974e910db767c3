import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Screen, useGoBack } from '../../design-system';
import { useQueuedMealAnalysis, useReviewFinishedMeal } from '../../hooks/capture/useQueuedMealAnalysis';
import { useQueuedMealsQuery, type QueuedMeal } from '../../hooks/capture/useQueuedMeals';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../providers/services';
import { QueryView } from '../shared/QueryView';
import { canQueueAfter, describeFailure, EMPTY_RESULT_MESSAGES, PROGRESS_MESSAGES } from './capture-messages';
import { CaptureStateScreen } from './CaptureStateScreen';
import { PhotoNoticeScreen } from './PhotoNoticeScreen';
import { RecipeFormScreen } from './RecipeFormScreen';

const SCREEN_TITLE = 'Finish meal';

function AnalysisScreen({ queuedMeal }: { queuedMeal: QueuedMeal }): ReactElement {
  const { photoStore } = useServices();
  const goBack = useGoBack();
  const analysis = useQueuedMealAnalysis();
  const reviewFinishedMeal = useReviewFinishedMeal();
  const startAnalysis = (): void => analysis.start(queuedMeal);
  const startOnMount = useEffectEvent(startAnalysis);
  useEffect(() => startOnMount(), []);

  function cancelAnalysis(): void {
    analysis.reset();
    goBack();
  }

  const { meal, pendingInput } = queuedMeal;
  const { result, error } = analysis;
  if (result && 'recipe' in result) {
    return <RecipeFormScreen recipe={result.recipe} onSubmit={(items) => reviewFinishedMeal(meal, items)} />;
  }

  const screenProps = {
    screenTitle: SCREEN_TITLE,
    photoUri: meal.photoPath && photoStore.getUri(meal.photoPath),
  };
  const manualAction = { label: 'Match manually', onPress: () => reviewFinishedMeal(meal, []) };
  const postponeAction = { label: 'Not now', onPress: goBack };
  if (error && canQueueAfter(error)) {
    return (
      <CaptureStateScreen
        {...screenProps}
        state={describeFailure(error, pendingInput.kind)}
        primaryAction={{ label: 'Try again', onPress: startAnalysis }}
        secondaryActions={[postponeAction, manualAction]}
      />
    );
  }
  if (error || result?.items.length === 0) {
    return (
      <CaptureStateScreen
        {...screenProps}
        state={error ? describeFailure(error, pendingInput.kind) : EMPTY_RESULT_MESSAGES[pendingInput.kind]}
        primaryAction={manualAction}
        secondaryActions={[postponeAction]}
      />
    );
  }
  return (
    <CaptureStateScreen
      {...screenProps}
      state={PROGRESS_MESSAGES[pendingInput.kind]}
      secondaryActions={[{ label: 'Cancel', onPress: cancelAnalysis }]}
    />
  );
}

/** Analyses a queued meal and opens it in Meal Review. The saved meal changes only when it is saved there. */
export function FinishMealScreen(): ReactElement {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  const goBack = useGoBack();
  const queuedMealsQuery = useQueuedMealsQuery();
  const { photoUploadAcceptedAt } = useSettings();
  const [isNoticeAccepted, setIsNoticeAccepted] = useState(photoUploadAcceptedAt !== null);
  const queuedMeal = queuedMealsQuery.data?.find(({ meal }) => meal.id === mealId);

  if (!queuedMealsQuery.data) {
    return (
      <Screen title={SCREEN_TITLE}>
        <QueryView query={queuedMealsQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!queuedMeal) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={{ icon: 'check', title: 'Nothing to finish', message: 'This meal is no longer waiting.' }}
        primaryAction={{ label: 'Done', onPress: goBack }}
      />
    );
  }
  if (queuedMeal.pendingInput.kind === 'photo' && !isNoticeAccepted) {
    return (
      <PhotoNoticeScreen
        screenTitle={SCREEN_TITLE}
        alternative={{ label: 'Not now', onPress: goBack }}
        onAccept={() => setIsNoticeAccepted(true)}
      />
    );
  }
  return <AnalysisScreen queuedMeal={queuedMeal} />;
}
