import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { floatingShadow, sizes } from '../tokens/components';
import { durationMs, radius, spacing } from '../tokens/primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<Toast | null>(null);

/** Shows the current toast at the bottom of its parent, so that it never covers a screen's own buttons. */
export function ToastOutlet(): ReactElement | null {
  const { colors } = useTheme();
  const toast = use(ToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.medium)}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Text variant="caption" numberOfLines={4} style={[styles.message, { color: colors.page }]}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={toast.action.onPress}>
          <Text variant="bodyStrong" align="right" style={{ color: colors.action.tint }}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.screenEdge,
    right: sizes.screenEdge,
    bottom: spacing.sm,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.lg,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
