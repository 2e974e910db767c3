import { buildFoodSnapshot, buildItem, buildMeal } from '../../test/support/factories';
import { createTimestamp } from '../timestamp';
import { findJoinableMeal, getDefaultPortionG, listFrequentFoodIds, listRepeatableMeals } from './history';

const NOON = new Date(2027, 0, 8, 12);
const rice = buildFoodSnapshot({ name: 'Rice' });
const milk = buildFoodSnapshot({ name: 'Milk' });

const buildRiceMeals = (portionsG) =>
  portionsG.map((portionG) => buildMeal(NOON, [buildItem(rice, portionG)]));

test('frequent foods are ranked by how often they were logged', () => {
  const meals = [...buildRiceMeals([100, 100]), buildMeal(NOON, [buildItem(milk)])];
  expect(listFrequentFoodIds(meals)).toEqual([rice.id, milk.id]);
});

test('a challenge dose does not become a frequent food', () => {
  expect(listFrequentFoodIds([buildMeal(NOON, [buildItem(milk)], { challengeDayId: 'day' })])).toEqual([]);
});

test.each([
  ['the reference serving without history', [], 100],
  ['the most common recent portion', [150, 150, 80], 150],
  ['the latest portion in a tie', [150, 80], 80],
  ['a new habit after three meals', [150, 150, 150, 150, 80, 80, 80], 80],
])('the default portion is %s', (_description, portionsG, expected) => {
  expect(getDefaultPortionG(buildRiceMeals(portionsG), rice)).toBe(expected);
});

test('meals with the same foods are offered once, as the latest', () => {
  const meals = buildRiceMeals([100, 150]);
  expect(listRepeatableMeals(meals)).toEqual([meals[1]]);
});

test('a one-tap entry does not join a challenge dose', () => {
  const dose = buildMeal(NOON, [buildItem(milk)], { challengeDayId: 'day' });
  expect(findJoinableMeal([dose], createTimestamp(NOON))).toBeNull();
});
