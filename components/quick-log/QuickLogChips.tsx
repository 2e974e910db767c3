import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip, ChipScroller, Column, Row } from '../../design-system';
import { formatPortion } from '../../domain/format';
import { createFoodPortion } from '../../domain/meals/draft';
import { getDefaultPortionG } from '../../domain/meals/history';
import { getMealEmoji } from '../../domain/meals/summary';
import { useQuickLog, useReviewPortions, type FoodHistory } from '../../hooks/meals/useQuickLog';
import { useStableOrder } from './useStableOrder';

export function hasQuickLogChips({ savedMeals, pinnedFoods, frequentFoods }: FoodHistory): boolean {
  return savedMeals.length + pinnedFoods.length + frequentFoods.length > 0;
}

interface QuickLogChipsProps {
  history: FoodHistory;
  rowCount: 1 | 2;
}

/** Saved meals, then pinned and frequent foods. A tap logs, and a long press adjusts first. */
export function QuickLogChips({ history, rowCount }: QuickLogChipsProps): ReactElement | null {
  const router = useRouter();
  const quickLog = useQuickLog();
  const reviewPortions = useReviewPortions();
  const frequentFoods = useStableOrder(history.frequentFoods);
  if (!hasQuickLogChips(history)) return null;

  const mealChips = history.savedMeals.map(({ id, name, items }) => (
    <Chip
      key={id}
      emoji={getMealEmoji(items)}
      label={name}
      aria-label={`Log ${name}`}
      onPress={() => quickLog.mutate({ description: name, portions: items })}
      longPress={{ label: 'Adjust first', onLongPress: () => reviewPortions.mutate({ portions: items }) }}
    />
  ));
  const foodChips = [...history.pinnedFoods, ...frequentFoods].map((food) => {
    const portionG = getDefaultPortionG(history.latestMeals, food);
    const description = `${food.name} (${formatPortion(portionG)})`;
    return (
      <Chip
        key={food.id}
        emoji={food.emoji}
        label={food.name}
        aria-label={`Log ${description}`}
        onPress={() => quickLog.mutate({ description, portions: [createFoodPortion(food, portionG)] })}
        longPress={{
          label: 'Adjust first',
          onLongPress: () =>
            router.push({ pathname: '/food/[id]', params: { id: food.id, target: 'diary' } }),
        }}
      />
    );
  });
  const chips = [...mealChips, ...foodChips];

  return (
    <ChipScroller>
      <Column gap="sm">
        {Array.from({ length: Math.min(rowCount, chips.length) }, (_, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {chips.filter((_chip, index) => index % rowCount === rowIndex)}
          </Row>
        ))}
      </Column>
    </ChipScroller>
  );
}
