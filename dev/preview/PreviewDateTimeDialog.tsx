import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Button, Row } from '../../design-system';
import type { DateTimeDialogProps } from '../../services/date-time-picker/date-time-dialog';
import { PreviewDialog } from './PreviewDialog';

const INPUTS = {
  date: { title: 'Choose a date', type: 'date', pattern: 'yyyy-MM-dd' },
  time: { title: 'Choose a time', type: 'time', pattern: 'HH:mm' },
  datetime: { title: 'Choose a date and time', type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's own date input, in place of the phone's picker. */
export function PreviewDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, value, maximumDate, onConfirm, onDismiss } = props;
  const { title, type, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  const pickedDate = parse(text, pattern, value);

  return (
    <PreviewDialog title={title} onDismiss={onDismiss}>
      <input
        aria-label={title}
        type={type}
        value={text}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          font: '17px system-ui',
          padding: 12,
          borderRadius: 14,
          border: 0,
          colorScheme: 'light dark',
        }}
      />
      <Row gap="sm">
        <Button fill label="Cancel" variant="secondary" onPress={onDismiss} />
        <Button fill label="Done" isDisabled={!isValid(pickedDate)} onPress={() => onConfirm(pickedDate)} />
      </Row>
    </PreviewDialog>
  );
}
