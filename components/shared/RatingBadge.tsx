import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../design-system';
import type { FoodRating } from '../../domain/foods/food';

export const RATING_BADGES: Record<FoodRating, Required<Pick<BadgeProps, 'label' | 'tone'>>> = {
  low: { label: 'Low', tone: 'green' },
  moderate: { label: 'Moderate', tone: 'amber' },
  high: { label: 'High', tone: 'red' },
  unknown: { label: 'Not rated', tone: 'neutral' },
};

export function RatingBadge({ rating }: { rating: FoodRating }): ReactElement {
  return <Badge {...RATING_BADGES[rating]} />;
}
