import * as fc from 'fast-check';
import { EXEMPT_INGREDIENTS, INGREDIENTS_BY_SUBGROUP } from '../../test/support/label-ingredients';
import { detectFodmapIngredients } from './ingredient-flags';

const listSubgroups = (text) => [...new Set(detectFodmapIngredients(text).map(({ subgroup }) => subgroup))];

describe.each(Object.entries(INGREDIENTS_BY_SUBGROUP))('%s', (subgroup, ingredients) => {
  test.each(ingredients)('flags %s', (ingredient) => {
    expect(listSubgroups(`Rice, ${ingredient}, salt.`)).toContain(subgroup);
  });
});

test.each(EXEMPT_INGREDIENTS)('does not flag %s', (ingredient) => {
  expect(detectFodmapIngredients(`Rice, ${ingredient}, salt.`)).toEqual([]);
});

describe('position', () => {
  test('does not flag wheat after the third ingredient', () => {
    expect(listSubgroups('Pork, water, rice, wheat flour')).toEqual([]);
  });

  test('counts a bracketed list as one position', () => {
    expect(listSubgroups('Oil (palm, rapeseed, olive), sugar, wheat flour')).toEqual(['fructan']);
  });

  test('flags wheat that leads a leading compound ingredient', () => {
    expect(listSubgroups('Cod, batter [wheat flour (calcium, iron), water], oil')).toEqual(['fructan']);
  });

  test('does not flag wheat that leads a minor compound ingredient', () => {
    expect(listSubgroups('Pork, water, rice, rusk (wheat flour, salt)')).toEqual([]);
  });

  test('flags later wheat whose stated share is large', () => {
    expect(listSubgroups('Oats, rice, maize, wheat flakes (15%)')).toEqual(['fructan']);
  });

  test('flags garlic in any position and at any depth', () => {
    expect(listSubgroups('Rice, oil, salt, sugar, sauce (water, paste [chilli, {garlic}])')).toEqual([
      'fructan',
    ]);
  });
});

describe('statements', () => {
  test.each([
    'Rice, salt. May contain milk and wheat.',
    'Rice, salt may contain traces of milk, wheat and soya',
    'Rice, salt.\nMAY CONTAIN: NUTS (CASHEW, PISTACHIO), MILK',
    'Rice, salt. Made in a factory that handles milk, wheat and soya.',
    'Rice, salt. Free from milk, wheat and onion.',
    'Rice, salt. Wheat, milk and gluten free.',
    'Rice, salt. Onion & garlic free.',
    'Rice, salt. No onion, no garlic.',
    'Rice, butter. Contains: milk, soy.',
    'Rice, salt. Not suitable for people with a milk or wheat allergy.',
    'Rice, salt. Free from gluten, onion and garlic.',
    'Rice, salt. No artificial colours, flavours or preservatives.',
  ])('finds nothing in %j', (text) => {
    expect(detectFodmapIngredients(text)).toEqual([]);
  });

  test.each([
    'Rice (may contain wheat), onion',
    'May contain milk. Rice, onion',
    'Rice, no artificial colours, onion',
    'May contain milk\nIngredients: rice, onion',
    'Rice. Contains 2% or less of: salt, onion.',
    'Free From Pasta (maize flour, onion)',
    'Rice, ketchup (tomatoes, sugar, onion',
  ])('still finds the onion in %j', (text) => {
    expect(detectFodmapIngredients(text)).toEqual([{ subgroup: 'fructan', ingredient: 'onion' }]);
  });
});

describe('lactose-free dairy', () => {
  test('does not flag milk listed with lactase', () => {
    expect(listSubgroups('Whole milk, cream, lactase enzyme')).toEqual([]);
  });

  test('flags other dairy beside lactose-free milk', () => {
    expect(detectFodmapIngredients('Lactose-free milk (milk, lactase), whey powder')).toEqual([
      { subgroup: 'lactose', ingredient: 'whey powder' },
    ]);
  });
});

describe('label wording', () => {
  test('keeps the words without allergen marks or percentages', () => {
    expect(detectFodmapIngredients('_WHEAT_ Flour* (40%), 2,5 % Onion Purée')).toEqual([
      { subgroup: 'fructan', ingredient: 'WHEAT Flour' },
      { subgroup: 'fructan', ingredient: 'Onion Purée' },
    ]);
  });

  test('reports a repeated ingredient once', () => {
    expect(detectFodmapIngredients('Sauce (tomato, onion), Onion')).toHaveLength(1);
  });

  test('reads one ingredient a line', () => {
    expect(detectFodmapIngredients('Rice\r\nHoney\r\nSalt')).toEqual([
      { subgroup: 'fructose', ingredient: 'Honey' },
    ]);
  });

  test('joins a wrapped line', () => {
    expect(listSubgroups('Rice, wheat\r\nstarch, salt')).toEqual([]);
  });
});

describe('properties', () => {
  const ingredientLists = fc.array(fc.constantFrom(...EXEMPT_INGREDIENTS), { maxLength: 8 });

  test('finds garlic among any exempt ingredients', () => {
    fc.assert(
      fc.property(ingredientLists, ingredientLists, (before, after) => {
        expect(detectFodmapIngredients([...before, 'garlic', ...after].join(', '))).toEqual([
          { subgroup: 'fructan', ingredient: 'garlic' },
        ]);
      }),
    );
  });

  test('ignores letter case', () => {
    const ingredients = fc.constantFrom(
      ...Object.values(INGREDIENTS_BY_SUBGROUP).flat(),
      ...EXEMPT_INGREDIENTS,
    );
    fc.assert(
      fc.property(fc.array(ingredients), (list) => {
        expect(listSubgroups(list.join(', ').toUpperCase())).toEqual(listSubgroups(list.join(', ')));
      }),
    );
  });

  test('gives every flag words, whatever the punctuation', () => {
    const fragments = fc.constantFrom(...'()[]{},;:.%\n', 'onion', 'milk', '5', ' ', 'contains', 'lactase');
    fc.assert(
      fc.property(fc.array(fragments, { maxLength: 40 }), (parts) => {
        for (const { ingredient } of detectFodmapIngredients(parts.join('')))
          expect(ingredient).toMatch(/onion|milk/);
      }),
    );
  });

  test('reads deeply nested brackets', () => {
    expect(listSubgroups(`${'('.repeat(20_000)}onion${')'.repeat(20_000)}`)).toEqual(['fructan']);
  });
});
