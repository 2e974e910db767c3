import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, spacing, Text } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';
import { calculatePortionAmounts } from '../../domain/foods/portion';
import { rateSubgroups } from '../../domain/foods/rating';
import { formatAmount } from '../../domain/format';
import { SUBGROUP_LABELS, SUBGROUPS, type Subgroup } from '../../domain/subgroups';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { RATING_BADGES } from '../shared/RatingBadge';

/** The six estimates of one item. A subgroup over its cut-off takes the colour of its rating. */
export function ItemEstimates({ food, portionG }: { food: FoodSnapshot; portionG: number }): ReactElement {
  const cellStyle = useIsNarrowWindow() ? styles.wrappedCell : styles.cell;
  const amountsG = calculatePortionAmounts(food, portionG);
  const ratings = rateSubgroups(food, portionG);

  function formatEstimate(subgroup: Subgroup): string {
    const amountG = amountsG[subgroup];
    if (amountG === null) return 'unknown';
    return amountG === 0 ? '0' : `${formatAmount(amountG)} g`;
  }

  return (
    <Row
      wrap
      justify="space-between"
      accessible
      role="img"
      aria-label={SUBGROUPS.map(
        (subgroup) => `${SUBGROUP_LABELS[subgroup]} ${formatEstimate(subgroup)}`,
      ).join(', ')}
      style={styles.grid}
    >
      {SUBGROUPS.map((subgroup) => {
        const rating = ratings.find((subgroupRating) => subgroupRating.subgroup === subgroup)?.rating;
        const amountColor = amountsG[subgroup] ? 'primary' : 'secondary';
        return (
          <Column key={subgroup} style={cellStyle}>
            <Text variant="micro" color="secondary" numberOfLines={1} isCompact>
              {SUBGROUP_LABELS[subgroup]}
            </Text>
            <Text
              variant={amountsG[subgroup] ? 'microStrong' : 'micro'}
              color={rating ? RATING_BADGES[rating].tone : amountColor}
              numberOfLines={1}
              isCompact
            >
              {formatEstimate(subgroup)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.xs },
  cell: { minWidth: 42 },
  wrappedCell: { width: '33.33%' },
});
