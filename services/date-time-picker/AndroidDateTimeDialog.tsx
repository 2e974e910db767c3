import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimeDialogProps } from './date-time-dialog';

/** Android has separate dialogs for a date and a time, so `datetime` shows one after the other. */
export function AndroidDateTimeDialog(props: DateTimeDialogProps): null {
  const openDialogs = useEffectEvent(() => {
    const { mode, value, maximumDate, onConfirm, onDismiss } = props;

    function openTimeDialog(initialValue: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: initialValue,
        is24Hour: true,
        onValueChange: (_event, date) => onConfirm(date),
        onDismiss,
        onError: onDismiss,
      });
    }

    if (mode === 'time') return openTimeDialog(value);
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}
