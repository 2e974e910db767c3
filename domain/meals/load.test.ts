import * as fc from 'fast-check';
import { buildFoodSnapshot, buildItem } from '../../test/support/factories';
import { SUBGROUPS } from '../subgroups';
import { calculateLoad, listContributions } from './load';

const bread = buildFoodSnapshot({ name: 'Bread', refServingG: 50, amountsG: { fructan: 0.1 } });

test('an item load is portion ÷ reference serving × subgroup grams', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), (portionG) => {
      expect(calculateLoad([buildItem(bread, portionG)]).loadG.fructan).toBeCloseTo((portionG / 50) * 0.1, 8);
    }),
  );
});

test('a sum has no floating-point error', () => {
  expect(calculateLoad([buildItem(bread, 50), buildItem(bread, 100)]).loadG.fructan).toBe(0.3);
});

test('an unmatched item leaves every subgroup incomplete', () => {
  expect(calculateLoad([buildItem(null)])).toMatchObject({
    uncountedItemCount: 1,
    incompleteSubgroups: SUBGROUPS,
  });
});

test('an item with one unknown amount still adds its known amounts', () => {
  const product = buildFoodSnapshot({ amountsG: { lactose: 2, fructan: null } });
  expect(calculateLoad([buildItem(product)])).toMatchObject({
    loadG: { lactose: 2 },
    uncountedItemCount: 1,
    incompleteSubgroups: ['fructan'],
  });
});

test('contributions are summed by food, largest first', () => {
  const onion = buildFoodSnapshot({ name: 'Onion', amountsG: { fructan: 2 } });
  const items = [
    buildItem(bread, 50),
    buildItem(onion, 50),
    buildItem(bread, 50),
    buildItem(buildFoodSnapshot()),
  ];
  expect(listContributions(items, 'fructan')).toMatchObject([
    { label: 'Onion', amountG: 1 },
    { label: 'Bread', amountG: 0.2, portionG: 100 },
  ]);
});
