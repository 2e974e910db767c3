import * as fc from 'fast-check';
import { parseServings } from './yield';

test.each([
  [['4'], 4],
  [['Serves 6'], 6],
  [['4 (2 small tacos each)'], 4],
  [['Serves 4-6'], 4],
  [['6 to 8 servings'], 6],
  [['28', '28–32 cookies'], 28],
  [['Serves four'], 4],
  [['about 2 dozen'], 24],
  [['2', '2 dozen'], 24],
  [['1½ dozen rolls'], 18],
  [['Makes a dozen'], 12],
  [['8 (1/2-cup) servings'], 8],
  [['8 half-cup servings'], 8],
  [['Serves 2 (serving size: 1 1/2 cups)'], 2],
  [['16', '16 servings (2 pies)'], 16],
  [['20', '2 pies'], 20],
  [['1 loaf (10 servings)'], 10],
  [['Makes 3 cups, serves 6'], 6],
  [['One 9-inch pie, 8 servings'], 8],
  [['9x13 pan, 24 squares'], 24],
  [['12 cupcakes'], 12],
  [['6 large pancakes'], 6],
  [['4 Portionen'], 4],
])('%j is %d servings', (yieldTexts, expected) => {
  expect(parseServings(yieldTexts)).toBe(expected);
});

test.each([
  [[]],
  [['']],
  [['0']],
  [['a crowd']],
  [['2 1/2 cups']],
  [['2½ cups']],
  [['2', '2 cups']],
  [['0.75', '0.75 cup']],
  [['3-4 cups']],
  [['6.5 gallons']],
  [['1,5 l']],
  [['500g']],
  [['1,000 ml']],
  [['5 cups (about 120 crackers)']],
  [['9-inch cake']],
])('%j is no serving count', (yieldTexts) => {
  expect(parseServings(yieldTexts)).toBeNull();
});

test('a range gives its lower end', () => {
  const rangeArbitrary = fc.tuple(
    fc.integer({ min: 1, max: 99 }),
    fc.constantFrom('-', ' - ', '–', ' to ', ' or '),
  );
  fc.assert(
    fc.property(rangeArbitrary, ([lowerEnd, separator]) => {
      expect(parseServings([`${lowerEnd}${separator}${lowerEnd + 2} servings`])).toBe(lowerEnd);
    }),
  );
});
