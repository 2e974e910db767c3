import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { getContentColor } from '../tokens/colors';
import { sizes } from '../tokens/components';
import { radius, spacing } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shares the width of a row with the other filling buttons. */
  fill?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  fill,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const variants = {
    primary: { backgroundColor: colors.action.fill, color: 'onAction' },
    secondary: { backgroundColor: colors.action.tint, color: 'action' },
    destructive: { backgroundColor: colors.red.tint, color: 'red' },
    text: { backgroundColor: 'transparent', color: 'action' },
  } as const;
  const { backgroundColor, color } = variants[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, variant === 'text' && styles.text, fill && styles.fill]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={getContentColor(colors, color)} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" isCompact style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  text: { minHeight: sizes.touchTarget },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
