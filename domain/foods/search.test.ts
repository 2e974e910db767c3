import * as fc from 'fast-check';
import { BUILTIN_FOODS, findBuiltinFood } from './catalog';
import { createFoodIndex, findMatchingAlias, searchFoods, suggestFoods } from './search';

const index = createFoodIndex(BUILTIN_FOODS);
const searchIds = (query) => searchFoods(index, query).map(({ id }) => id);
const suggestIds = (label) => suggestFoods(index, label).map(({ id }) => id);

describe('searchFoods', () => {
  it.each([
    ['a prefix', 'brocc', 'broccoli'],
    ['a partly typed plural', 'tomatoe', 'tomato'],
    ['a missing letter', 'chiken', 'chicken-breast'],
    ['swapped letters', 'oinon', 'onion'],
    ['a typing error that is another word', 'sweat potato', 'sweet-potato'],
    ['a singular for a plural name', 'strawberry', 'strawberries'],
    ['missing accents', 'creme fraiche', 'sour-cream'],
    ['a missing tilde', 'jalapeno', 'chilli'],
    ['accents', 'JALAPEÑO', 'chilli'],
    ['another word order', 'rice brown', 'rice-brown-cooked'],
    ['a regional name', 'eggplant', 'aubergine'],
    ['a regional spelling', 'greek yogurt', 'yoghurt-greek'],
    ['a missing space', 'peanutbutter', 'peanut-butter'],
    ['an extra space', 'straw ber', 'strawberries'],
    ['a neutral word before a prefix', 'grilled chicken br', 'chicken-breast'],
  ])('tolerates %s', (_, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ranks egg above egg noodles for "eggs"', () => {
    const ids = searchIds('eggs');
    expect(ids[0]).toBe('egg');
    expect(ids).toContain('noodles-wheat-cooked');
  });

  it('ranks egg above eggplant for "egg"', () => {
    const ids = searchIds('egg');
    expect(ids[0]).toBe('egg');
    expect(ids).toContain('aubergine');
  });

  it('ranks every food first for its own name', () => {
    expect(BUILTIN_FOODS.filter((food) => searchFoods(index, food.name)[0] !== food)).toEqual([]);
  });

  it('finds a custom food', () => {
    const customFood = {
      ...BUILTIN_FOODS[0],
      id: 'custom',
      name: 'Gran’s Stollen',
      aliases: [],
      source: 'custom',
    };
    expect(searchFoods(createFoodIndex([...BUILTIN_FOODS, customFood]), 'grans sto')).toEqual([customFood]);
  });

  it.each(['', '  ', '?!', 'xylophone', 'rice '.repeat(100)])('returns nothing for %j', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns each food at most once for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});

describe('suggestFoods', () => {
  it('offers the foods that parts of the label name, the last part first', () => {
    expect(suggestIds('honey glazed carrots').slice(0, 2)).toEqual(['carrot', 'honey']);
  });

  it('offers a food of two words before its single words', () => {
    expect(suggestIds('artisanal maple syrup')[0]).toBe('maple-syrup');
  });

  it('offers at most three foods', () => {
    expect(suggestIds('bean cheese rice tomato bake')).toHaveLength(3);
  });

  it('offers nothing for unknown words', () => {
    expect(suggestIds('fresh xylophone')).toEqual([]);
  });
});

test.each([
  ['zucchini', 'zucchini'],
  ['courg', null],
])('the alias of courgette that explains "%s" is %s', (query, expected) => {
  expect(findMatchingAlias(findBuiltinFood('courgette'), query)).toBe(expected);
});

test('"GF" means gluten-free', () => {
  expect(searchFoods(index, 'GF bread')[0].id).toBe('bread-gluten-free');
});
