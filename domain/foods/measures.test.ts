import * as fc from 'fast-check';
import { BUILTIN_FOODS } from './catalog';
import { describeServing, listPortionPresets, roundPortionBelow, stepPortion } from './measures';
import { getPortionThresholds, ratePortion } from './rating';

test.each([
  ['slice', '2 slices'],
  ['glass', '2 glasses'],
  ['leaf', '2 leaves'],
  ['berry', '2 berries'],
  ['medium', '2 medium'],
])('two of "%s" reads "%s"', (unit, expected) => {
  expect(listPortionPresets([{ unit, weightG: 10 }])).toContainEqual({ label: expected, portionG: 20 });
});

test('a preset under 1 g is omitted', () => {
  expect(listPortionPresets([{ unit: 'sprig', weightG: 1 }]).map(({ portionG }) => portionG)).toEqual([1, 2]);
});

test.each([
  [125, '½ cup · 125 g'],
  [90, '90 g'],
])('a serving of %d g reads "%s"', (refServingG, expected) => {
  expect(describeServing({ refServingG, measures: [{ unit: 'cup', weightG: 250 }] })).toBe(expected);
});

test('a step always moves the portion in its direction', () => {
  fc.assert(
    fc.property(fc.integer({ min: 11, max: 19_999 }), (tenthsG) => {
      expect(stepPortion(tenthsG / 10, 1)).toBeGreaterThan(tenthsG / 10);
      expect(stepPortion(tenthsG / 10, -1)).toBeLessThan(tenthsG / 10);
    }),
  );
});

test('every built-in food is low at its "low up to" portion', () => {
  const misratedFoods = BUILTIN_FOODS.filter((food) => {
    const portionG = roundPortionBelow(getPortionThresholds(food)?.moderateFromG ?? 2000);
    return portionG > 0 && ratePortion(food, portionG).rating !== 'low';
  });
  expect(misratedFoods.map(({ id }) => id)).toEqual([]);
});
