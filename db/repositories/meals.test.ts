import { buildFoodSnapshot, buildItem, buildMeal } from '../../test/support/factories';
import { openTestDatabase } from '../../test/support/sql-js-connection';
import { mealItems } from '../schema/meals';
import { deleteMeal, findMeal, listLatestMeals, listMeals, saveMeal } from './meals';

const NOON = new Date(2026, 10, 3, 12);

async function openDatabaseWithMeals(meals) {
  const database = await openTestDatabase();
  for (const meal of meals) await database.runTransaction((queries) => saveMeal(queries, meal));
  return database;
}

test('a meal is read back as it was saved', async () => {
  const meal = buildMeal(NOON, [buildItem(buildFoodSnapshot(), 1.5), buildItem(null)], {
    notes: "'); drop table meals; --",
  });
  const database = await openDatabaseWithMeals([meal]);
  expect(await database.runQuery((queries) => findMeal(queries, meal.id))).toEqual(meal);
});

test('saving a meal again replaces it', async () => {
  const meal = buildMeal(NOON, [buildItem(null)]);
  const editedMeal = { ...meal, items: [buildItem(null, 200)] };
  const database = await openDatabaseWithMeals([meal, editedMeal]);
  expect(await database.runQuery((queries) => listLatestMeals(queries, 10))).toEqual([editedMeal]);
});

test('the same day of another year is a separate day', async () => {
  const earlierMeal = buildMeal(new Date(2025, 10, 3, 12), [buildItem(null)]);
  const database = await openDatabaseWithMeals([earlierMeal, buildMeal(NOON, [buildItem(null)])]);
  const range = { startDate: '2025-11-03', endDate: '2025-11-03' };
  expect(await database.runQuery((queries) => listMeals(queries, range))).toEqual([earlierMeal]);
});

test('a meal stays on its day after a change of zone', async () => {
  setTimeZone('Pacific/Auckland');
  const meal = buildMeal(new Date(2026, 4, 27, 0, 30), [buildItem(null)]);
  const database = await openDatabaseWithMeals([meal]);
  setTimeZone('Asia/Kathmandu');
  const range = { startDate: '2026-05-27', endDate: '2026-05-27' };
  expect(await database.runQuery((queries) => listMeals(queries, range))).toEqual([meal]);
});

test('deleting a meal deletes its items', async () => {
  const meal = buildMeal(NOON, [buildItem(null)]);
  const database = await openDatabaseWithMeals([meal]);
  await database.runTransaction((queries) => deleteMeal(queries, meal.id));
  expect(await database.runQuery((queries) => queries.select().from(mealItems))).toEqual([]);
});
