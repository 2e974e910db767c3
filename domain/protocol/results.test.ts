import { createTestDose, createTestFood, createTestProgress } from '../../test/support/protocol-fixtures';
import { DEFAULT_LIMITS_G } from '../budget';
import { listBudgetOffers } from './results';

function createResult({ portionG = 100, ...overrides } = {}) {
  const meals = [createTestDose(1, { portionG, food: overrides.food })];
  return createTestProgress({ status: 'completed', outcome: 'tolerated', meals, ...overrides });
}

function createFructanResult(fructanSource, amountG, outcome = 'tolerated') {
  const food = createTestFood(fructanSource, { fructan: amountG });
  return createResult({ subgroup: 'fructan', fructanSource, food, outcome });
}

function listOfferedLimits(challenges, limitsG = DEFAULT_LIMITS_G) {
  return listBudgetOffers(challenges, limitsG).map(({ subgroup, offeredLimitG }) => [
    subgroup,
    offeredLimitG,
  ]);
}

const THREE_FRUCTAN_RESULTS = [
  createFructanResult('wheat', 2),
  createFructanResult('garlic', 0.52),
  createFructanResult('onion', 0.7),
];

test('offers the tolerated amount, rounded down', () => {
  expect(listOfferedLimits([createResult({ portionG: 123.4 })])).toEqual([['lactose', 2.46]]);
});

test('offers at most the maximum limit', () => {
  expect(listOfferedLimits([createResult({ portionG: 900 })])).toEqual([['lactose', 10]]);
});

test('never offers to lower a limit', () => {
  expect(listOfferedLimits([createResult()], { ...DEFAULT_LIMITS_G, lactose: 2 })).toEqual([]);
});

test('offers nothing before an outcome is recorded', () => {
  expect(listOfferedLimits([createResult({ status: 'active', outcome: null })])).toEqual([]);
});

test('offers nothing for a food without an estimate', () => {
  expect(listOfferedLimits([createResult({ food: null })])).toEqual([]);
});

test('uses the latest result of a repeated challenge', () => {
  expect(listOfferedLimits([createResult(), createResult({ outcome: 'not_tolerated' })])).toEqual([]);
});

test('offers no fructan limit after three of the four challenges', () => {
  expect(listOfferedLimits(THREE_FRUCTAN_RESULTS)).toEqual([]);
});

test('offers the lowest amount after all four fructan challenges', () => {
  expect(listOfferedLimits([...THREE_FRUCTAN_RESULTS, createFructanResult('other', 1)])).toEqual([
    ['fructan', 0.52],
  ]);
});

test('offers no fructan limit when one source was not tolerated', () => {
  expect(
    listOfferedLimits([...THREE_FRUCTAN_RESULTS, createFructanResult('other', 1, 'not_tolerated')]),
  ).toEqual([]);
});
