import { buildFoodSnapshot } from '../../test/support/factories';
import { combineIngredients } from './combine';

const buildIngredient = (portionG, overrides) => ({ food: buildFoodSnapshot(overrides), portionG });

test('amounts are the sums at each ingredient’s portion', () => {
  const batch = combineIngredients([
    buildIngredient(200, { amountsG: { lactose: 5, fructan: 0.1 } }),
    buildIngredient(10, { refServingG: 20, amountsG: { fructan: 1 } }),
  ]);
  expect(batch.amountsG).toMatchObject({ lactose: 10, fructan: 0.7, sorbitol: 0 });
});

test('the batch weighs the sum of its portions by default', () => {
  expect(combineIngredients([buildIngredient(200), buildIngredient(10)]).refServingG).toBe(210);
});

test('a finished weight changes the batch weight but not its amounts', () => {
  const batch = combineIngredients([buildIngredient(200, { amountsG: { lactose: 5 } })], 150);
  expect(batch).toMatchObject({ refServingG: 150, amountsG: { lactose: 10 } });
});

test('an amount that is unknown in one ingredient is unknown in the batch', () => {
  const batch = combineIngredients([
    buildIngredient(100, { amountsG: { gos: 1 } }),
    buildIngredient(1, { amountsG: { gos: null } }),
  ]);
  expect(batch.amountsG).toMatchObject({ gos: null, fructan: 0 });
});

test('one ingredient that is never low makes the batch never low', () => {
  const batch = combineIngredients([buildIngredient(500), buildIngredient(1, { isNeverLow: true })]);
  expect(batch.isNeverLow).toBe(true);
});

test('flags are merged without duplicates', () => {
  const garlic = { subgroup: 'fructan', ingredient: 'garlic' };
  const honey = { subgroup: 'fructose', ingredient: 'honey' };
  const batch = combineIngredients([
    buildIngredient(10, { flags: [garlic] }),
    buildIngredient(10, { flags: [{ ...garlic }, honey] }),
  ]);
  expect(batch.flags).toEqual([garlic, honey]);
});

test('an empty ingredient list is rejected', () => {
  expect(() => combineIngredients([], 100)).toThrow('ingredients must not be empty');
});

test.each([0, -1, NaN])('a finished weight of %d is rejected', (totalWeightG) => {
  expect(() => combineIngredients([buildIngredient(10)], totalWeightG)).toThrow(RangeError);
});
