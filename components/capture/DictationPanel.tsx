import type { ReactElement } from 'react';
import { Callout, Column, Text } from '../../design-system';
import type { Dictation } from '../../hooks/capture/useDictation';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useServices } from '../../providers/services';
import { RecordButton } from './RecordButton';

const FAILURE_MESSAGES = {
  noSpeech: 'Nothing was heard. Try again, or type above.',
  network: 'Speech needs connection on this phone. You can type above.',
  unavailable: 'Speech stopped working. Try again, or type above.',
};

interface DictationPanelProps {
  dictation: Dictation;
  onTypeInstead: () => void;
}

/** The record button, or the reason why speech cannot be used yet. */
export function DictationPanel({ dictation, onTypeInstead }: DictationPanelProps): ReactElement | null {
  const { clock, openSystemSettings } = useServices();
  const { networkSpeechAcceptedAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const { engine, failure, isListening, startListening, stopListening } = dictation;
  const typeAction = { label: 'Type instead', onPress: onTypeInstead };

  if (engine === undefined) return null;
  if (engine === null) {
    return (
      <Callout
        tone="neutral"
        icon="microphone-off"
        title="Speech is not available"
        message="This phone has no speech recognition. Type what you ate instead."
      />
    );
  }
  if (!engine.isOnDevice && networkSpeechAcceptedAt === null) {
    const acceptNetworkSpeech = (): void =>
      updateSettings.mutate({ networkSpeechAcceptedAt: clock.getNow().getTime() });
    return (
      <Callout
        icon="microphone-outline"
        title="Use your phone’s speech service?"
        message="This phone cannot turn speech into text by itself. What you say would go to its speech service, usually run by Apple or Google."
        actions={[{ label: 'Allow', onPress: acceptNetworkSpeech }, typeAction]}
      />
    );
  }
  if (failure === 'denied') {
    return (
      <Callout
        tone="neutral"
        icon="microphone-off"
        title="Microphone or speech access is off"
        message="Type what you ate, or allow access in your phone’s settings."
        actions={[
          { label: 'Open settings', onPress: () => void openSystemSettings() },
          { label: 'Try again', onPress: startListening },
        ]}
      />
    );
  }

  const privacyNote = engine.isOnDevice
    ? 'Your voice stays on this phone.'
    : 'Your voice goes to your phone’s speech service.';
  return (
    <Column gap="xs" align="center" justify="center" style={{ flexGrow: 1 }}>
      <RecordButton isRecording={isListening} onStart={startListening} onStop={stopListening} />
      <Text variant="bodyStrong" align="center">
        {isListening ? 'Listening…' : 'Hold to speak, or tap'}
      </Text>
      <Text aria-live="polite" variant="caption" color="secondary" align="center">
        {failure ? FAILURE_MESSAGES[failure] : privacyNote}
      </Text>
    </Column>
  );
}
