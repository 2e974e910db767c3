import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { maxFontScale, radius, Row, spacing, Text, TextInput, useTheme } from '../../design-system';

const INPUT_WIDTH = 48;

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
  const { fontScale } = useWindowDimensions();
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
        style={[styles.input, { width: INPUT_WIDTH * Math.min(fontScale, maxFontScale.control) }]}
      />
      <Text aria-hidden variant="caption" color="secondary" isCompact>
        g
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, borderWidth: 1, paddingLeft: spacing.xs, paddingRight: spacing.md },
  input: { textAlign: 'right' },
});
