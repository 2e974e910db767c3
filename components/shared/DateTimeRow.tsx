import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Column, FieldError, Row, sizes, spacing, Text, Touchable } from '../../design-system';
import {
  applyPickerDate,
  formatDateAndTime,
  FUTURE_TIME_MESSAGE,
  isTooFarInFuture,
  MAX_FUTURE_MS,
  toPickerDate,
  type Timestamp,
} from '../../domain/timestamp';
import { useNow, useToday } from '../../providers/NowProvider';
import type { DateTimeDialogProps } from '../../services/date-time-picker/date-time-dialog';
import { DateTimeDialog } from './DateTimeDialog';

interface DateTimeRowProps extends Pick<DateTimeDialogProps, 'mode' | 'value' | 'maximumDate'> {
  label: string;
  valueText: string;
  error?: string;
  onChange: (value: Date) => void;
}

/** A row of a ListCard that opens the date and time picker. */
export function DateTimeRow({
  label,
  valueText,
  error,
  onChange,
  ...dialogProps
}: DateTimeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Column style={error && { paddingBottom: spacing.md }}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openDialog}
        style={{ minHeight: sizes.listRow }}
      >
        <Row gap="sm" justify="space-between" wrap>
          <Text>{label}</Text>
          <Text variant="bodyStrong" color={error ? 'red' : 'primary'}>
            {valueText}
          </Text>
        </Row>
      </Touchable>
      <FieldError message={error} />
      {isOpen && (
        <DateTimeDialog {...dialogProps} onConfirm={handleConfirm} onDismiss={() => setIsOpen(false)} />
      )}
    </Column>
  );
}

interface TimestampRowProps {
  value: Timestamp;
  onChange: (value: Timestamp) => void;
}

/** The time of a meal or symptom. */
export function TimestampRow({ value, onChange }: TimestampRowProps): ReactElement {
  const now = useNow();
  const today = useToday();
  return (
    <DateTimeRow
      label="Time"
      mode="datetime"
      value={toPickerDate(value)}
      valueText={formatDateAndTime(value, today)}
      maximumDate={new Date(now.getTime() + MAX_FUTURE_MS)}
      error={isTooFarInFuture(value, now) ? FUTURE_TIME_MESSAGE : undefined}
      onChange={(pickerDate) => onChange(applyPickerDate(value, pickerDate))}
    />
  );
}
