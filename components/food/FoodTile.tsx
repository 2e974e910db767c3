import type { ReactElement } from 'react';
import { Tile } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';

export function FoodTile({ food }: { food: FoodSnapshot | null }): ReactElement {
  return food ? <Tile emoji={food.emoji} /> : <Tile icon="help-circle-outline" color="secondary" />;
}
