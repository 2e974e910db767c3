import * as fc from 'fast-check';
import { buildFoodSnapshot, buildItem, buildMeal } from '../../test/support/factories';
import { labelMeal } from './label';

const NOON = new Date(2027, 0, 8, 12);

function buildMealOfAmounts(amountsList, eatenAt = NOON) {
  return buildMeal(
    eatenAt,
    amountsList.map((amountsG) => buildItem(buildFoodSnapshot({ amountsG }))),
  );
}

test('a meal of low foods is low', () => {
  expect(labelMeal(buildMealOfAmounts([{ fructan: 0.1 }]), [])).toEqual({ kind: 'low' });
});

test('the subgroup of a high item comes before that of a moderate one', () => {
  const meal = buildMealOfAmounts([{ sorbitol: 0.3 }, { lactose: 5 }]);
  expect(labelMeal(meal, [])).toMatchObject({ kind: 'high', subgroups: ['lactose', 'sorbitol'] });
});

test('a food split over two items is rated at its total portion', () => {
  const food = buildFoodSnapshot({ amountsG: { sorbitol: 0.15 } });
  expect(labelMeal(buildMeal(NOON, [buildItem(food), buildItem(food)]), []).kind).toBe('moderate');
});

test('low foods that total exactly 0.5 g are stacking', () => {
  const meal = buildMealOfAmounts([{ fructan: 0.18 }, { sorbitol: 0.18 }, { fructose: 0.14 }]);
  expect(labelMeal(meal, [])).toEqual({ kind: 'stacking', windowLoadG: 0.5, isLactose: false });
});

test('lactose does not count towards the 0.5 g', () => {
  expect(labelMeal(buildMealOfAmounts([{ lactose: 0.9 }, { fructan: 0.1 }]), []).kind).toBe('low');
});

test.each([
  ['3 hours before', new Date(2027, 0, 8, 9), 'stacking'],
  ['over 3 hours before', new Date(2027, 0, 8, 8, 59), 'low'],
  ['afterwards', new Date(2027, 0, 8, 12, 1), 'low'],
])('stacking with a meal eaten %s', (_description, otherTime, expected) => {
  const otherMeal = buildMealOfAmounts([{ lactose: 0.5 }], otherTime);
  expect(labelMeal(buildMealOfAmounts([{ lactose: 0.5 }]), [otherMeal]).kind).toBe(expected);
});

test('a meal does not stack with its own saved copy', () => {
  const meal = buildMealOfAmounts([{ lactose: 0.5 }]);
  expect(labelMeal(meal, [meal]).kind).toBe('low');
});

test('a meal with an unmatched item, an unknown amount or a flag is never low', () => {
  const incompleteFood = fc.constantFrom(
    null,
    buildFoodSnapshot({ amountsG: { gos: null } }),
    buildFoodSnapshot({ flags: [{ subgroup: 'fructan', ingredient: 'garlic' }] }),
  );
  fc.assert(
    fc.property(incompleteFood, fc.integer({ min: 1, max: 2000 }), (food, portionG) => {
      const meal = buildMeal(NOON, [buildItem(buildFoodSnapshot()), buildItem(food, portionG)]);
      expect(labelMeal(meal, []).kind).toBe('unknown');
    }),
  );
});
