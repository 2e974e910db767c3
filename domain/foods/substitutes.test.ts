import { SUBSTITUTE_GROUPS } from '../../constants/foods/substitute-groups';
import { BUILTIN_FOODS, findBuiltinFood } from './catalog';
import { findSubstitutes } from './substitutes';

const replacedIds = SUBSTITUTE_GROUPS.flatMap(({ foodIds }) => foodIds);

test('garlic is replaced by infused oil, then chives', () => {
  expect(findSubstitutes({ id: 'garlic' }).map(({ id }) => id)).toEqual(['garlic-infused-oil', 'chives']);
});

test('a food outside the catalogue has no substitutes', () => {
  expect(findSubstitutes({ id: 'custom-1' })).toEqual([]);
});

test('every substitute is a low built-in food', () => {
  const substituteIds = SUBSTITUTE_GROUPS.flatMap((group) => group.substituteIds);
  expect(substituteIds.filter((id) => findBuiltinFood(id)?.rating !== 'low')).toEqual([]);
});

test('every replaced food is a moderate or high built-in food', () => {
  expect(replacedIds.filter((id) => !['moderate', 'high'].includes(findBuiltinFood(id)?.rating))).toEqual([]);
});

test('no food is in two groups', () => {
  expect(new Set(replacedIds).size).toBe(replacedIds.length);
});

test('no food has more than three substitutes', () => {
  expect(BUILTIN_FOODS.filter((food) => findSubstitutes(food).length > 3)).toEqual([]);
});
