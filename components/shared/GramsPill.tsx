import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, Row, spacing, Text, TextInput, useTheme } from '../../design-system';

interface GramsPillProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  placeholder?: string;
}

/** A compact field for a weight, at the end of a row on a card. */
export function GramsPill({ isInvalid, ...inputProps }: GramsPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.pill,
        { backgroundColor: colors.page, borderColor: isInvalid ? colors.red.fill : colors.page },
      ]}
    >
      <TextInput
        {...inputProps}
        variant="bodyStrong"
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={8}
        style={styles.input}
      />
      <Text aria-hidden variant="caption" color="secondary" isCompact>
        g
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, borderWidth: 1, paddingLeft: spacing.xs, paddingRight: spacing.md },
  input: { width: 48, textAlign: 'right' },
});
