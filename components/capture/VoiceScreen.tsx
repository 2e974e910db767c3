import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Screen, TextField } from '../../design-system';
import { mealTextSchema } from '../../domain/api/meal-items';
import { createPlaceholderItems } from '../../domain/capture/queue';
import { useCancellableRequest } from '../../hooks/capture/useCancellableRequest';
import { useCaptureNavigation } from '../../hooks/capture/useCaptureNavigation';
import { useDictation } from '../../hooks/capture/useDictation';
import { useMealAnalyzer } from '../../hooks/capture/useMealAnalyzer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useShowToast } from '../../providers/ToastProvider';
import { isConnectionFailure } from '../../services/http/request-error';
import { describeFailure, EMPTY_RESULT_MESSAGES, PROGRESS_MESSAGES } from './capture-messages';
import { CaptureStateScreen } from './CaptureStateScreen';
import { DictationPanel } from './DictationPanel';

const SCREEN_TITLE = 'Voice';
const TRANSCRIPT_MIN_HEIGHT = 132;
const formSchema = z.object({ text: mealTextSchema });

export function VoiceScreen(): ReactElement {
  const showToast = useShowToast();
  const { reviewMeal, reviewQueuedMeal, openManualSearch } = useCaptureNavigation();
  const { analyzeText } = useMealAnalyzer();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { value: text, onChange: setText } = field;
  // Each request remounts the field, which then takes the focus.
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const dictation = useDictation(text, setText);
  const allowLeaving = useDiscardGuard(text.trim() !== '');

  const parsing = useCancellableRequest({
    runRequest: analyzeText,
    onSuccess(items) {
      if (items.length === 0) {
        const { title, message } = EMPTY_RESULT_MESSAGES.text;
        form.setError('text', { message: `${title}. ${message}` });
        return;
      }
      allowLeaving();
      reviewMeal({ method: 'voice', items });
    },
    onError(error, submittedText) {
      const input = { kind: 'text', text: submittedText } as const;
      const { title } = describeFailure(error, 'text');
      allowLeaving();
      if (isConnectionFailure(error)) {
        showToast({ message: `${title}. Match the foods now, or save and finish later.` });
        reviewQueuedMeal(input, { method: 'voice' });
      } else {
        showToast({ message: `${title}. Match each food to count it.` });
        reviewMeal({ method: 'voice', items: createPlaceholderItems(input) });
      }
    },
  });

  function submitText(): void {
    dictation.abortListening();
    void form.handleSubmit((values) => parsing.start(values.text))();
  }

  if (parsing.isPending) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={PROGRESS_MESSAGES.text}
        onBack={parsing.reset}
        secondaryActions={[{ label: 'Cancel', onPress: parsing.reset }]}
      />
    );
  }

  const isSpeechBlocked = dictation.engine === null || dictation.failure === 'denied';
  const footer = (
    <>
      <Button label="Review meal" onPress={submitText} />
      {isSpeechBlocked && <Button label="Add manually" variant="text" onPress={openManualSearch} />}
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} footer={footer}>
      <TextField
        key={focusRequestCount}
        autoFocus={focusRequestCount > 0}
        label="What you ate"
        placeholder="For example, “a bowl of porridge with strawberries”"
        hint="Sent only to find the foods, and not kept."
        variant="large"
        multiline
        style={{ minHeight: TRANSCRIPT_MIN_HEIGHT }}
        readOnly={dictation.isListening}
        value={text}
        onChangeText={setText}
        error={fieldState.error?.message}
      />
      <DictationPanel
        dictation={dictation}
        onTypeInstead={() => setFocusRequestCount(focusRequestCount + 1)}
      />
    </Screen>
  );
}
