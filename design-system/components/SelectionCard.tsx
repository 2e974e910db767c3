import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../tokens/primitives';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionCardProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice among a few, with room to explain it. */
export function SelectionCard({
  title,
  description,
  leading,
  isSelected,
  onPress,
}: SelectionCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors.action.tint, borderColor: colors.action.fill }
          : { backgroundColor: colors.card, borderColor: colors.card },
      ]}
    >
      {leading}
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        {description && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'action' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
});
