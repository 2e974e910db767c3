import { screen } from 'expo-router/testing-library';
import { listMeals, saveMeal } from '../../db/repositories/meals';
import { listSymptoms } from '../../db/repositories/symptoms';
import { buildFoodSnapshot, buildItem, buildMeal } from './factories';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2100-01-01' };
export const TODAY_NOON = new Date(2027, 0, 8, 12);
export const FLATBREAD = buildFoodSnapshot({ name: 'Flatbread', amountsG: { fructan: 0.1 } });

export const seedLunch = (queries) => saveMeal(queries, buildMeal(TODAY_NOON, [buildItem(FLATBREAD, 100)]));
export const listAllMeals = (app) => app.readDatabase((queries) => listMeals(queries, ALL_DATES));
export const listAllSymptoms = (app) => app.readDatabase((queries) => listSymptoms(queries, ALL_DATES));
export const getBar = (label) => screen.getByRole('button', { name: new RegExp(`^${label}:`) });

export async function reviewTypedMeal(app, text) {
  await app.pressControl('Search foods');
  await app.enterText('Food or meal', text);
  await app.pressControl(/^Add \d+ item/);
}
