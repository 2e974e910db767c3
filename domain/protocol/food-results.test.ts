import { FOOD_IDS_BY_FRUCTAN_SOURCE } from '../../constants/fructan-sources';
import { createTestFood, createTestProgress } from '../../test/support/protocol-fixtures';
import { findBuiltinFood } from '../foods/catalog';
import { findResultForFood } from './food-results';

const CRACKERS = createTestFood('scanned-crackers', { fructan: 1 });

function createFructanResult(fructanSource, food = null) {
  return createTestProgress({
    subgroup: 'fructan',
    fructanSource,
    food,
    status: 'completed',
    outcome: 'tolerated',
  });
}

test.each([
  ['garlic', 'garlic', true],
  ['garlic', 'bread-white', false],
  ['garlic', 'onion', false],
  ['wheat', 'bread-white', true],
  ['garlic', 'garlic-bread', false],
  ['wheat', 'bread-rye', false],
  ['other', 'banana-ripe', true],
  ['other', 'onion', false],
])('a %s result applies to %s: %s', (fructanSource, foodId, expected) => {
  const result = findResultForFood([createFructanResult(fructanSource)], findBuiltinFood(foodId), 'fructan');
  expect(result !== null).toBe(expected);
});

test('no fructan result applies to a food of unknown source', () => {
  const results = ['wheat', 'garlic', 'onion', 'other'].map((source) => createFructanResult(source));
  expect(findResultForFood(results, CRACKERS, 'fructan')).toBeNull();
});

test('a fructan result applies to its own test food', () => {
  expect(findResultForFood([createFructanResult('wheat', CRACKERS)], CRACKERS, 'fructan')).not.toBeNull();
});

test('a challenge with garlic that was started under wheat does not apply to bread', () => {
  const result = createFructanResult('wheat', findBuiltinFood('garlic'));
  expect(findResultForFood([result], findBuiltinFood('bread-white'), 'fructan')).toBeNull();
});

test('every listed food id is in the catalogue', () => {
  const foodIds = Object.values(FOOD_IDS_BY_FRUCTAN_SOURCE).flat();
  expect(foodIds.filter((id) => !findBuiltinFood(id))).toEqual([]);
});
