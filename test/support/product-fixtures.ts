import { createFoodIndex } from '../../domain/foods/search';
import { mapSubgroups } from '../../domain/subgroups';

function createFood(name, cutoffGroup, amountsPer100G, aliases = []) {
  return {
    id: name,
    name,
    aliases,
    emoji: '',
    source: 'builtin',
    category: name.startsWith('Milk') ? 'Milk' : 'Test',
    refServingG: 100,
    amountsG: { ...mapSubgroups(() => 0), ...amountsPer100G },
    cutoffGroup,
    isNeverLow: false,
    flags: [],
    measures: [],
    rating: 'low',
    provenance: mapSubgroups(() => ({ basis: 'estimated', source: 'Test' })),
  };
}

/** A catalogue with invented round amounts, so that expected values can be worked out by hand. */
export const TEST_FOOD_INDEX = createFoodIndex([
  createFood('Rice, cooked', 'staple', {}, ['rice']),
  createFood('Oats', 'staple', { fructan: 0.25 }),
  createFood('Wheat flour', 'staple', { fructan: 1 }),
  createFood('Potato', 'freshProduce', {}),
  createFood('Tomato', 'freshProduce', {}),
  createFood('Onion', 'freshProduce', { fructan: 2 }),
  createFood('Mushroom', 'freshProduce', { mannitol: 3 }),
  createFood('Strawberry', 'freshProduce', { fructose: 0.13 }),
  createFood('Milk', 'other', { lactose: 5 }),
  createFood('Milk powder', 'other', { lactose: 50 }),
  createFood('Cheddar', 'other', { lactose: 0.1 }),
]);
