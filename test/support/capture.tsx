import { act, screen } from 'expo-router/testing-library';
import { listLatestMeals } from '../../db/repositories/meals';
import { updateSettings } from '../../db/repositories/settings';
import { renderApp } from './render-app';

export const RECIPE_URL = 'https://recipes.example/pasta';

/** Opens the Log tab with the photo upload notice already accepted. */
export function renderLogTab(options = {}) {
  const seedDatabase = (queries) => updateSettings(queries, { photoUploadAcceptedAt: 1 });
  return renderApp({ initialUrl: '/log', seedDatabase, ...options });
}

/** From the Log tab, performs each method up to its request. */
export const SUBMIT_INPUT = {
  camera: (app) => app.pressControl('Camera'),
  library: (app) => app.pressControl('Photo library'),
  async barcode(app, sampleLabel = 'Pasta sauce') {
    await app.pressControl('Barcode');
    await app.pressControl(`Scan sample: ${sampleLabel}`);
  },
  async voice(app) {
    await app.pressControl('Voice');
    await app.enterText('What you ate', 'banana, carrot');
    await app.pressControl('Review meal');
  },
  async url(app) {
    await app.pressControl('Recipe URL');
    await app.enterText('Link to the recipe', RECIPE_URL);
    await app.pressControl('Get recipe');
  },
};

export function listSavedMeals(app) {
  return app.readDatabase((queries) => listLatestMeals(queries, 10));
}

/** Saves the meal in Meal Review and returns the only meal in the database. */
export async function saveOnlyMeal(app) {
  await app.pressControl('Save meal');
  const meals = await listSavedMeals(app);
  expect(meals).toHaveLength(1);
  return meals[0];
}

export async function advanceTime(app, durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await app.flushUpdates();
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
