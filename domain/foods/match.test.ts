import * as fc from 'fast-check';
import { SCOPED_QUALIFIERS } from '../../constants/matching/scoped-qualifiers';
import { BUILTIN_FOODS } from './catalog';
import { createFoodIndex, matchFood } from './search';

const index = createFoodIndex(BUILTIN_FOODS);
const matchId = (label) => matchFood(index, label)?.id ?? null;

describe('matchFood', () => {
  it('resolves every name and alias to its own food', () => {
    const unresolvedNames = BUILTIN_FOODS.flatMap((food) =>
      [food.name, ...food.aliases].filter((name) => matchFood(index, name) !== food),
    );
    expect(unresolvedNames).toEqual([]);
  });

  it.each([
    ['finely chopped fresh parsley', 'parsley'],
    ['peeled and diced carrots', 'carrot'],
    ['low-sodium beef broth', 'stock'],
    ['Cheese, cheddar', 'cheddar'],
    ['cold half-and-half', 'cream-single'],
    ['dried tarragon', 'dill'],
    ['large heirloom carrots', 'carrot'],
  ])('ignores the neutral words of "%s"', (label, expectedId) => {
    expect(matchId(label)).toBe(expectedId);
  });

  it.each([
    ['chopped green onions', 'spring-onion'],
    ['green spring onions', 'spring-onion'],
    ['green onion, white part', 'spring-onion'],
    ['chopped dried apricots', 'apricots-dried'],
    ['cold lactose-free milk', 'milk-lactose-free'],
    ['garlic-infused olive oil', 'garlic-infused-oil'],
    ['wings', 'fried-chicken'],
    ['calamari', 'battered-fish'],
    ['sliced peppers', 'pepper-red'],
    ['milk chocolate', 'chocolate-milk'],
    ['chocolate milk', 'hot-chocolate'],
    ['Milk, chocolate', 'hot-chocolate'],
  ])('tells "%s" from a similar name', (label, expectedId) => {
    expect(matchId(label)).toBe(expectedId);
  });

  it.each([
    'lactose-free ice cream',
    'gluten-free pizza',
    'garlic butter',
    'garlic curry powder',
    'dried mango',
    'honey roasted peanuts',
    'vegan cheese',
    'Korean beef',
    'Greek potatoes',
    'spicy mayo',
    'stewed tomatoes',
    'balsamic glaze',
    'mints',
  ])('refuses to drop a word that changes the FODMAP content of "%s"', (label) => {
    expect(matchId(label)).toBeNull();
  });

  it.each(['chicken salad', 'French toast', 'onion rings', 'venison stew', 'rice salad', 'lemon chicken'])(
    'refuses to reduce the dish "%s" to an ingredient',
    (label) => {
      expect(matchId(label)).toBeNull();
    },
  );

  it.each([
    ['brocolli', 'broccoli'],
    ['tumeric', 'turmeric'],
    ['raw spinich', 'spinach'],
    ['onoin', 'onion'],
  ])('corrects the misspelling "%s"', (label, expectedId) => {
    expect(matchId(label)).toBe(expectedId);
  });

  it.each(['batter', 'toffee', 'macaron', 'bitters', 'malted butter'])(
    'does not correct the real food "%s" into another',
    (label) => {
      expect(matchId(label)).toBeNull();
    },
  );

  it('prefers a custom food to a built-in food of the same name', () => {
    const customFood = { ...BUILTIN_FOODS[0], id: 'custom', name: 'Granola', aliases: [], source: 'custom' };
    expect(matchFood(createFoodIndex([...BUILTIN_FOODS, customFood]), 'granola')).toBe(customFood);
  });

  it.each(['', 'fresh', 'finely chopped', '—'])('returns null for %j, which names no food', (label) => {
    expect(matchId(label)).toBeNull();
  });

  it('never matches a food without garlic when "garlic" is added to its name', () => {
    const isUnchanged = (food) => matchFood(index, `garlic ${food.name}`) === food;
    expect(
      BUILTIN_FOODS.filter((food) => food.rating === 'low' && isUnchanged(food)).map(({ id }) => id),
    ).toEqual([
      // "Garlic chives" is an alias.
      'chives',
    ]);
  });

  it('returns null when an unknown word is added to any name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...BUILTIN_FOODS), fc.stringMatching(/^zq[a-z]{3,8}$/), (food, word) => {
        expect(matchId(`${word} ${food.name}`)).toBeNull();
      }),
    );
  });
});

it('scopes qualifiers only to food ids and categories that exist', () => {
  const knownScopes = BUILTIN_FOODS.flatMap(({ id, category }) => [id, category]);
  const scopes = SCOPED_QUALIFIERS.flatMap(({ scope }) => scope.split('; '));
  expect(scopes.filter((scope) => !knownScopes.includes(scope))).toEqual([]);
});
