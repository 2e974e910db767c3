import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, SectionHeader, spacing, Text, Touchable } from '../../design-system';
import { formatCount } from '../../domain/format';
import { BudgetGrid } from './BudgetGrid';

interface BudgetCardProps extends ComponentProps<typeof BudgetGrid> {
  title: string;
  /** Shown between the title and the bars. */
  children?: ReactNode;
}

/** The six bars, with the number of items that they could not count. */
export function BudgetCard({ title, children, ...gridProps }: BudgetCardProps): ReactElement {
  const router = useRouter();
  const { uncountedItemCount } = gridProps.load;
  const uncountedText =
    uncountedItemCount > 0 ? `${formatCount(uncountedItemCount, 'item')} not counted` : null;

  return (
    <Card>
      <SectionHeader
        title={title}
        accessory={
          <Touchable
            aria-label={uncountedText ? `${uncountedText}. About budgets` : 'About budgets'}
            onPress={() => router.push('/budget/about')}
            style={styles.informationButton}
          >
            {uncountedText && (
              <Text variant="caption" color="secondary" isCompact>
                {uncountedText}
              </Text>
            )}
            <Icon name="information-outline" size={18} color="secondary" />
          </Touchable>
        }
      />
      {children}
      <BudgetGrid {...gridProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  informationButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
});
