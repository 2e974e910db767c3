import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/theme';
import { sizes } from '../tokens/components';
import { radius, spacing } from '../tokens/primitives';
import { maxFontScale } from '../tokens/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  emoji?: string;
  icon?: IconName;
  /** `radio` for one choice among several, `checkbox` for independent choices. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** A secondary action, which screen readers offer under `label`. */
  longPress?: { label: string; onLongPress: () => void };
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  emoji,
  icon,
  role = 'button',
  isSelected = false,
  longPress,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLongPress={longPress?.onLongPress}
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress?.onLongPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.action.tint, borderColor: colors.action.fill }
          : { backgroundColor: colors.card, borderColor: colors.track },
      ]}
    >
      {icon && <Icon name={icon} size={18} color="action" />}
      {emoji && <Text isCompact>{emoji}</Text>}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'action' : 'primary'}
        numberOfLines={fontScale > maxFontScale.control ? 2 : 1}
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  unselectedLabel: { fontWeight: '500' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenEdge },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: sizes.screenEdge },
});
