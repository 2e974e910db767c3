import * as fc from 'fast-check';
import { buildFoodSnapshot } from '../../test/support/factories';
import { SUBGROUPS } from '../subgroups';
import { getPortionThresholds, ratePortion } from './rating';

const rate100G = (overrides) => ratePortion(buildFoodSnapshot(overrides), 100);

describe.each([
  ['fructose', 'other', 0.15],
  ['fructose', 'freshProduce', 0.4],
  ['lactose', 'other', 1],
  ['fructan', 'other', 0.2],
  ['fructan', 'staple', 0.3],
  ['gos', 'freshProduce', 0.2],
  ['gos', 'staple', 0.3],
  ['sorbitol', 'other', 0.2],
  ['mannitol', 'other', 0.2],
])('%s in the group %s, with a cut-off of %d g', (subgroup, cutoffGroup, cutoffG) => {
  const food = buildFoodSnapshot({ cutoffGroup, amountsG: { [subgroup]: cutoffG } });

  test.each([
    [99, 'low'],
    [100, 'moderate'],
    [200, 'moderate'],
    [201, 'high'],
  ])('%d percent of the cut-off is %s', (portionG, expected) => {
    expect(ratePortion(food, portionG).rating).toBe(expected);
  });
});

test('fructans and GOS share one cut-off, reported under the larger', () => {
  expect(rate100G({ amountsG: { fructan: 0.08, gos: 0.12 } })).toEqual({
    rating: 'moderate',
    subgroups: ['gos'],
  });
});

test('subgroups are ordered by their multiple of the cut-off', () => {
  expect(rate100G({ amountsG: { lactose: 1.5, sorbitol: 1 } }).subgroups).toEqual(['sorbitol', 'lactose']);
});

describe('the higher fructose cut-off for fresh produce', () => {
  const rateWithSorbitol = (sorbitol) =>
    rate100G({ cutoffGroup: 'freshProduce', amountsG: { fructose: 0.25, sorbitol } }).rating;

  test('applies despite a trace of another subgroup', () => {
    expect(rateWithSorbitol(0.04)).toBe('low');
  });

  test('does not apply beside 0.05 g per 100 g of another subgroup', () => {
    expect(rateWithSorbitol(0.05)).toBe('moderate');
  });

  test('does not apply beside an unknown amount', () => {
    expect(rateWithSorbitol(null)).toBe('moderate');
  });
});

test('an unknown amount rules out low', () => {
  expect(rate100G({ amountsG: { fructan: null } }).rating).toBe('unknown');
});

test('an unknown amount does not hide a known high one', () => {
  expect(rate100G({ amountsG: { fructan: null, lactose: 5 } }).rating).toBe('high');
});

test('an ingredient flag rules out low', () => {
  expect(rate100G({ flags: [{ subgroup: 'otherPolyol', ingredient: 'maltitol' }] }).rating).toBe('unknown');
});

describe('a food that is never low', () => {
  const garlic = buildFoodSnapshot({ isNeverLow: true, amountsG: { fructan: 17.4 } });

  test('is moderate below the cut-off', () => {
    expect(ratePortion(garlic, 1)).toEqual({ rating: 'moderate', subgroups: ['fructan'] });
  });

  test('has no low portion', () => {
    expect(getPortionThresholds(garlic)).toMatchObject({ subgroup: 'fructan', moderateFromG: 0 });
  });
});

test('thresholds name the subgroup that reaches its cut-off first', () => {
  const food = buildFoodSnapshot({ amountsG: { lactose: 2, mannitol: 0.8 } });
  expect(getPortionThresholds(food)).toEqual({ subgroup: 'mannitol', moderateFromG: 25, highAboveG: 50 });
});

test('a food without FODMAPs has no thresholds', () => {
  expect(getPortionThresholds(buildFoodSnapshot())).toBeNull();
});

test('the rating changes at the reported thresholds', () => {
  const amountArbitrary = fc.integer({ min: 1, max: 3000 }).map((amountMg) => amountMg / 1000);
  const foodArbitrary = fc.record({
    amountsG: fc.record(Object.fromEntries(SUBGROUPS.map((subgroup) => [subgroup, amountArbitrary]))),
    cutoffGroup: fc.constantFrom('staple', 'freshProduce', 'other'),
  });
  fc.assert(
    fc.property(foodArbitrary.map(buildFoodSnapshot), (food) => {
      const { moderateFromG, highAboveG } = getPortionThresholds(food);
      const portionsG = [
        moderateFromG * 0.999,
        moderateFromG * 1.001,
        highAboveG * 0.999,
        highAboveG * 1.001,
      ];
      const ratings = portionsG.map((portionG) => ratePortion(food, portionG).rating);
      expect(ratings).toEqual(['low', 'moderate', 'moderate', 'high']);
    }),
  );
});
