import { BUILTIN_FOODS } from '../foods/catalog';
import { createFoodIndex } from '../foods/search';
import { matchSuggestions, parseMealQuery } from './suggestions';

const index = createFoodIndex(BUILTIN_FOODS);

describe('matchSuggestions', () => {
  it('names a matched item after its food', () => {
    expect(matchSuggestions(index, [{ label: 'zucchini', portionG: 80, confidence: 0.9 }])).toMatchObject([
      { label: 'Courgette', portionG: 80, food: { id: 'courgette' }, isUncertain: false },
    ]);
  });

  it('keeps the label of an unmatched item', () => {
    expect(matchSuggestions(index, [{ label: 'bibimbap', portionG: 300, confidence: 0.9 }])).toMatchObject([
      { label: 'bibimbap', portionG: 300, food: null },
    ]);
  });

  it('marks an item with low confidence as uncertain', () => {
    expect(matchSuggestions(index, [{ label: 'rice', portionG: 80, confidence: 0.3 }])[0].isUncertain).toBe(
      true,
    );
  });
});

describe('parseMealQuery', () => {
  it.each([
    ['2 eggs, 150 g rice', ['egg', 'rice-white-cooked']],
    ['200g milk', ['milk-whole']],
    ['rice and chicken', ['rice-white-cooked', 'chicken-breast']],
    ['rice, bibimbap', ['rice-white-cooked', null]],
  ])('returns the items of "%s"', (query, expectedIds) => {
    expect(parseMealQuery(index, query).map(({ food }) => food?.id ?? null)).toEqual(expectedIds);
  });

  it.each([
    '',
    'rice',
    'brown ri',
    'milk, whole',
    'milk, wh',
    'fish and chips',
    'fish and ch',
    '2% milk',
    '150 g',
  ])('returns null for the plain search %j', (query) => {
    expect(parseMealQuery(index, query)).toBeNull();
  });

  it('returns null for the name of every food', () => {
    expect(BUILTIN_FOODS.filter(({ name }) => parseMealQuery(index, name))).toEqual([]);
  });
});
