import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationMs, Icon, radius, spacing, Touchable, useTheme } from '../../design-system';

const BUTTON_SIZE = 88;

interface RecordButtonProps {
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while held. A tap, which is all that a screen reader can send, starts or stops instead. */
export function RecordButton({ isRecording, onStart, onStop }: RecordButtonProps): ReactElement {
  const { colors } = useTheme();
  const isHeldRef = useRef(false);

  function startHold(): void {
    isHeldRef.current = true;
    onStart();
  }

  function endHold(): void {
    if (isHeldRef.current) onStop();
    isHeldRef.current = false;
  }

  return (
    <View style={[styles.recordingIndicator, isRecording && { backgroundColor: colors.action.tint }]}>
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        blockNativeResponder
        delayLongPress={durationMs.medium}
        pressRetentionOffset={BUTTON_SIZE}
        onLongPress={startHold}
        onPressOut={endHold}
        onPress={isRecording ? onStop : onStart}
        style={[styles.button, { backgroundColor: colors.action.fill }]}
      >
        <Icon name={isRecording ? 'stop' : 'microphone-outline'} size={36} color="onAction" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  recordingIndicator: { padding: spacing.md, borderRadius: radius.pill },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: radius.pill, alignItems: 'center' },
});
