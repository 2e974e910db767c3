import { COOKED_TO_DRY_WEIGHT_RATIOS, DRY_GRAMS_PER_CUP } from '../../constants/foods/cooking-ratios';
import { hasUnknownAmount } from '../subgroups';
import { BUILTIN_FOODS, findBuiltinFood } from './catalog';
import { foodSchema } from './food';
import { MIN_PORTION_G } from './portion';
import { ratePortion } from './rating';

const listIds = (predicate) => BUILTIN_FOODS.filter(predicate).map(({ id }) => id);

test('there are 429 foods with distinct ids', () => {
  expect(BUILTIN_FOODS).toHaveLength(429);
  expect(new Set(BUILTIN_FOODS.map(({ id }) => id)).size).toBe(429);
});

test('every food satisfies the schema', () => {
  expect(listIds((food) => !foodSchema.safeParse(food).success)).toEqual([]);
});

test('every food has all six amounts', () => {
  expect(listIds(({ amountsG }) => hasUnknownAmount(amountsG))).toEqual([]);
});

test('every food has a household measure', () => {
  expect(listIds(({ measures }) => measures.length === 0)).toEqual([]);
});

test('no name or alias is used twice', () => {
  const labels = BUILTIN_FOODS.flatMap(({ name, aliases }) => [name.toLowerCase(), ...aliases]);
  expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
});

test('every cooking ratio belongs to a food and has a dry cup weight', () => {
  const foodIds = Object.keys(COOKED_TO_DRY_WEIGHT_RATIOS);
  expect(foodIds.filter((id) => !findBuiltinFood(id) || !DRY_GRAMS_PER_CUP[id])).toEqual([]);
});

test('an unknown id finds nothing', () => {
  expect(findBuiltinFood('constructor')).toBeNull();
});

test.each(['garlic', 'garlic-powder', 'onion', 'onion-powder', 'inulin', 'stock', 'pizza-pepperoni'])(
  '%s is not low at the smallest portion',
  (id) => {
    expect(ratePortion(findBuiltinFood(id), MIN_PORTION_G).rating).not.toBe('low');
  },
);

test.each([
  ['apple', 'fructose'],
  ['milk-whole', 'lactose'],
  ['bread-white', 'fructan'],
  ['kidney-beans-canned', 'gos'],
  ['apricot', 'sorbitol'],
  ['mushrooms', 'mannitol'],
])('%s is high, mainly in %s', (id, expectedSubgroup) => {
  const food = findBuiltinFood(id);
  const { rating, subgroups } = ratePortion(food, food.refServingG);
  expect([rating, subgroups[0]]).toEqual(['high', expectedSubgroup]);
});

test.each([
  ['milk', 'milk-lactose-free'],
  ['banana', 'banana-firm'],
  ['spring onion', 'spring-onion-greens'],
  ['tofu', 'tofu-firm'],
  ['stock', 'stock-onion-free'],
  ['soy milk', 'soy-protein-milk'],
])('"%s" names a high form, although %s is low', (alias, lowFormId) => {
  const aliasedFood = BUILTIN_FOODS.find(({ aliases }) => aliases.includes(alias));
  expect([aliasedFood.rating, findBuiltinFood(lowFormId).rating]).toEqual(['high', 'low']);
});
