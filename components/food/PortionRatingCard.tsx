import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Chip, Column, radius, Row, sizes, spacing, Text, useTheme } from '../../design-system';
import type { Food, FoodSnapshot } from '../../domain/foods/food';
import { roundPortionBelow } from '../../domain/foods/measures';
import { MAX_PORTION_G } from '../../domain/foods/portion';
import {
  getPortionThresholds,
  isFullyEstimated,
  ratePortion,
  type PortionThresholds,
} from '../../domain/foods/rating';
import { findSubstitutes } from '../../domain/foods/substitutes';
import { formatPortion } from '../../domain/format';
import { getSubgroupNoun } from '../../domain/subgroups';
import { RATING_BADGES } from '../shared/RatingBadge';
import { IngredientFlags } from './IngredientFlags';

const MARKER_SIZE = 16;

function describeLowPortion(
  food: FoodSnapshot,
  thresholds: PortionThresholds | null,
): { title: string; detail?: string } {
  const lowPortionG = thresholds ? roundPortionBelow(thresholds.moderateFromG) : Infinity;
  const detail = thresholds ? `Limited by ${getSubgroupNoun(thresholds.subgroup)}.` : undefined;
  if (lowPortionG === 0) return { title: 'No amount is low', detail };
  if (!isFullyEstimated(food)) {
    return { title: 'No low amount is known', detail: 'An amount is unknown, or an ingredient is flagged.' };
  }
  if (lowPortionG >= MAX_PORTION_G) return { title: 'Low at any usual amount' };
  return { title: `Low up to about ${formatPortion(lowPortionG)}`, detail };
}

/** The low, moderate and high ranges of a food, with a marker at the chosen portion. */
function PortionScale({
  thresholds,
  portionG,
}: {
  thresholds: PortionThresholds;
  portionG: number;
}): ReactElement {
  const { colors } = useTheme();
  const scaleEndG = Math.min(
    Math.max(thresholds.highAboveG * 1.5, portionG * 1.1),
    thresholds.highAboveG * 4,
  );
  const ranges = [
    { tone: 'green', widthG: thresholds.moderateFromG },
    { tone: 'amber', widthG: thresholds.highAboveG - thresholds.moderateFromG },
    { tone: 'red', widthG: scaleEndG - thresholds.highAboveG },
  ] as const;
  const markerPercent = Math.min(portionG / scaleEndG, 0.98) * 100;

  return (
    <Row aria-hidden gap="xxs" style={styles.scale}>
      {ranges
        .filter(({ widthG }) => widthG > 0)
        .map(({ tone, widthG }) => (
          <View
            key={tone}
            style={[styles.range, { flex: widthG / scaleEndG, backgroundColor: colors[tone].fill }]}
          />
        ))}
      <View
        style={[
          styles.marker,
          { left: `${markerPercent}%`, backgroundColor: colors.text, borderColor: colors.card },
        ]}
      />
    </Row>
  );
}

interface PortionRatingCardProps {
  food: FoodSnapshot;
  portionG: number;
  onPressSubstitute: (substitute: Food) => void;
}

export function PortionRatingCard({
  food,
  portionG,
  onPressSubstitute,
}: PortionRatingCardProps): ReactElement {
  const { rating, subgroups } = ratePortion(food, portionG);
  const thresholds = getPortionThresholds(food);
  const { title, detail } = describeLowPortion(food, thresholds);
  const badge = RATING_BADGES[rating];
  const substitutes = rating === 'low' ? [] : findSubstitutes(food);
  const hasScale =
    thresholds && thresholds.moderateFromG < MAX_PORTION_G && Number.isFinite(thresholds.highAboveG);

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        <Badge
          tone={badge.tone}
          label={subgroups[0] ? `${badge.label} in ${getSubgroupNoun(subgroups[0])}` : badge.label}
        />
      </Row>
      {hasScale && isFullyEstimated(food) && <PortionScale thresholds={thresholds} portionG={portionG} />}
      {detail && (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      )}
      <IngredientFlags flags={food.flags} />
      {substitutes.length > 0 && (
        <Column gap="sm">
          <Text variant="captionStrong" color="secondary">
            Try instead
          </Text>
          <Row gap="sm" wrap>
            {substitutes.map((substitute) => (
              <Chip
                key={substitute.id}
                emoji={substitute.emoji}
                label={substitute.name}
                onPress={() => onPressSubstitute(substitute)}
              />
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE },
  range: { height: sizes.progressBar, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
  },
});
