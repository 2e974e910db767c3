import type { ReactElement } from 'react';
import { ListRow, Tile } from '../../design-system';
import type { Food } from '../../domain/foods/food';
import { describeServing } from '../../domain/foods/measures';
import { formatAmount } from '../../domain/format';
import { getSubgroupNoun, type Subgroup } from '../../domain/subgroups';
import { RATING_BADGES, RatingBadge } from '../shared/RatingBadge';

interface FoodRowProps {
  food: Food;
  /** Adds the serving's amount of this subgroup. */
  subgroup?: Subgroup | null;
  /** The other name under which the search found it. */
  alias?: string | null;
  onPress: () => void;
}

export function FoodRow({ food, subgroup, alias, onPress }: FoodRowProps): ReactElement {
  const amountG = subgroup && food.amountsG[subgroup];
  const amountText = subgroup && amountG ? ` · ${formatAmount(amountG)} g ${getSubgroupNoun(subgroup)}` : '';
  const subtitle = describeServing(food) + amountText + (alias ? ` · also for ${alias}` : '');
  return (
    <ListRow
      leading={<Tile emoji={food.emoji} />}
      title={food.name}
      subtitle={subtitle}
      trailing={<RatingBadge rating={food.rating} />}
      aria-label={`${food.name}, ${subtitle}, ${RATING_BADGES[food.rating].label}`}
      onPress={onPress}
    />
  );
}
