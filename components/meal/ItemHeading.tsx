import type { ReactElement } from 'react';
import { Badge, Column, Row, spacing, Text } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';
import { ratePortion } from '../../domain/foods/rating';
import { capitalizeFirstLetter } from '../../domain/format';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { FoodTile } from '../food/FoodTile';
import { RATING_BADGES } from '../shared/RatingBadge';

interface ItemHeadingProps {
  label: string;
  food: FoodSnapshot | null;
  /** Undefined while the typed portion is invalid. */
  portionG: number | undefined;
  isUncertain?: boolean;
  isEditable?: boolean;
}

/** An item's emoji, name and rating. */
export function ItemHeading({
  label,
  food,
  portionG,
  isUncertain,
  isEditable,
}: ItemHeadingProps): ReactElement {
  // The portion field and the tile together leave a narrow window too little width for the name.
  const hasTile = !useIsNarrowWindow() || !isEditable;
  const badge = food && portionG !== undefined ? RATING_BADGES[ratePortion(food, portionG).rating] : null;
  return (
    <Row gap="md">
      {hasTile && <FoodTile food={food} />}
      <Column fill gap="xxs">
        <Text variant="bodyStrong" numberOfLines={4}>
          {capitalizeFirstLetter(label)}
        </Text>
        <Row wrap style={{ columnGap: spacing.sm, rowGap: spacing.xxs }}>
          {badge && (
            <Text variant="caption" color={badge.tone}>
              {badge.label}
            </Text>
          )}
          {!food && <Badge label="No estimate" />}
          {!food && isEditable && (
            <Text variant="captionStrong" color="action">
              Match food
            </Text>
          )}
          {food && isUncertain && <Badge label="Check this" tone="action" />}
        </Row>
      </Column>
    </Row>
  );
}
