import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimeDialogProps } from './date-time-dialog';

export function IosDateTimeDialog({
  value,
  colors,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimeDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable aria-hidden onPress={onDismiss} style={[styles.scrim, { backgroundColor: colors.scrim }]} />
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
      >
        <View style={styles.buttons}>
          <Button title="Cancel" color={colors.accent} onPress={onDismiss} />
          <Button title="Done" color={colors.accent} onPress={() => onConfirm(pickedValue)} />
        </View>
        <DateTimePicker
          {...pickerProps}
          value={pickedValue}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setPickedValue(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  panel: { alignItems: 'center' },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
});
