import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, TextInput } from '../../design-system';
import { MAX_NOTES_LENGTH } from '../../domain/meals/meal';

/** The notes row of a ListCard. */
export function NotesInput(props: { value: string; onChangeText: (text: string) => void }): ReactElement {
  return (
    <TextInput
      {...props}
      label="Notes"
      placeholder="Add a note"
      multiline
      maxLength={MAX_NOTES_LENGTH}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.listRow,
    maxHeight: 3 * sizes.listRow,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    verticalAlign: 'top',
  },
});
