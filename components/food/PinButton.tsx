import type { ReactElement } from 'react';
import { IconButton } from '../../design-system';
import type { Food } from '../../domain/foods/food';
import { useSetFoodPinned } from '../../hooks/foods/useFoods';
import { useFoodHistoryQuery } from '../../hooks/meals/useQuickLog';

export function PinButton({ food }: { food: Food }): ReactElement {
  const { data: history } = useFoodHistoryQuery();
  const setFoodPinned = useSetFoodPinned();
  const isPinned = history?.pinnedFoods.some(({ id }) => id === food.id) ?? false;
  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      color={isPinned ? 'action' : 'secondary'}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${food.name}`}
      onPress={() => setFoodPinned.mutate({ foodId: food.id, isPinned: !isPinned })}
    />
  );
}
