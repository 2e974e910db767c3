import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: 'action' | 'red';
  'aria-label'?: string;
}

/** An inline link. Its 44-point target overlaps the space around it, so it lays out like a line of text. */
export function TextButton({ label, onPress, color = 'action', ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.target} {...props}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -spacing.md, paddingVertical: spacing.md, flexShrink: 1 },
});
