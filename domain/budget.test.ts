import * as fc from 'fast-check';
import { findReachedLevel, getBudgetLevel, getBudgetPercent } from './budget';
import { mapSubgroups } from './subgroups';

test.each([
  [0, 0.3, 'green'],
  [0.224, 0.3, 'green'],
  [0.225, 0.3, 'amber'],
  [0.3, 0.3, 'amber'],
  [0.301, 0.3, 'red'],
])('%d g of a %d g limit is %s', (loadG, limitG, expected) => {
  expect(getBudgetLevel(loadG, limitG)).toBe(expected);
});

test('floating-point error does not cross the red threshold', () => {
  expect(getBudgetLevel(0.1 + 0.2, 0.3)).toBe('amber');
});

test('floating-point error does not miss the amber threshold', () => {
  expect(getBudgetLevel(0.3, 0.4)).toBe('amber');
});

test('the displayed percentage has the same level as the exact load', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1200 }), (loadMg) => {
      const percent = getBudgetPercent(loadMg / 1000, 1);
      expect(getBudgetLevel(percent, 100)).toBe(getBudgetLevel(loadMg / 1000, 1));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [0.1, 0.5, null],
  [0.5, 0.8, 'amber'],
  [0.8, 0.9, null],
  [0.5, 1.5, 'red'],
  [1.5, 0.8, null],
])('a change from %d g to %d g of a 1 g limit reaches %s', (previousG, nextG, expected) => {
  const [previousLoadG, nextLoadG, limitsG] = [previousG, nextG, 1].map((grams) => mapSubgroups(() => grams));
  expect(findReachedLevel(previousLoadG, nextLoadG, limitsG)).toBe(expected);
});
