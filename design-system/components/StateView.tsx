import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface StateViewProps {
  title: string;
  message?: string;
  /** Without an icon, a spinner shows that work is in progress. */
  icon?: IconName;
  /** Takes only its own height, for a state with content below it. */
  isCompact?: boolean;
  /** The way forward: one or more buttons. */
  children?: ReactNode;
}

/** An empty, error, offline, denied or in-progress state, centred in the space that it is given. */
export function StateView({ title, message, icon, isCompact, children }: StateViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      gap="md"
      align="center"
      justify="center"
      aria-live="polite"
      style={[styles.container, isCompact && styles.compact]}
    >
      <View style={[styles.circle, { backgroundColor: colors.action.tint }]}>
        {icon ? (
          <Icon name={icon} size={26} color="action" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.action.fill} />
        )}
      </View>
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="largeStrong" align="center">
          {title}
        </Text>
        {message && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function LoadingView(): ReactElement {
  const { colors } = useTheme();
  return (
    <Column justify="center" style={styles.container}>
      <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.action.fill} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
  compact: { flexGrow: 0 },
  circle: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 300, marginTop: spacing.xs },
});
