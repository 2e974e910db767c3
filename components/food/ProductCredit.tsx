import type { ReactElement } from 'react';
import { Text } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';
import { formatList } from '../../domain/format';

const CREDITS = [
  { source: 'barcode', name: 'Open Food Facts (ODbL)' },
  { source: 'usda', name: 'USDA FoodData Central' },
];

/** Credits the product databases on a screen that shows their data. */
export function ProductCredit({ foods }: { foods: readonly (FoodSnapshot | null)[] }): ReactElement | null {
  const names = CREDITS.filter(({ source }) => foods.some((food) => food?.source === source)).map(
    ({ name }) => name,
  );
  if (names.length === 0) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      Product data from {formatList(names)}.
    </Text>
  );
}
