import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { deleteMealDraft } from '../../db/repositories/meal-draft';
import { updateSettings } from '../../db/repositories/settings';
import { createJsonResponse } from '../../dev/fakes/network-conditions';
import { SAMPLE_PRODUCTS } from '../../dev/fakes/products';
import { OPEN_FOOD_FACTS_FIELDS } from '../../domain/products/open-food-facts';
import { HEALTH_TYPES } from '../../domain/settings';
import { createBackendClients } from '../../services/backend/backend-clients';
import { getBuiltinFoodIndex } from '../../services/capture/builtin-food-index';
import { createProductLookup } from '../../services/products/create-product-lookup';
import { renderApp } from '../support/render-app';
import { writeSampleRows } from '../support/sample-diary';

const BACKEND_URL = 'https://backend.invalid';
const RECIPE_URL = 'https://recipes.invalid/risotto';
const PRODUCT = SAMPLE_PRODUCTS[0];
/** It lacks a sugar profile, so that USDA is asked too. */
const PRODUCT_RESPONSE = { status: 1, product: { product_name: 'Sauce', nutriments: { sugars_100g: 10 } } };
const ITEMS_RESPONSE = { items: [{ label: 'carrot', portionG: 80, confidence: 0.9 }] };
const BACKEND_RESPONSES = {
  '/recognize': ITEMS_RESPONSE,
  '/parse-meal': ITEMS_RESPONSE,
  '/recipe': { ingredients: ['300 g rice'], servings: 2 },
  '/usda/product': { product: null },
};

/** Renders a populated diary with Health connected, and the real clients over a `fetch` that only records. */
async function renderRecordingApp() {
  const requests = [];
  async function recordRequest(url, { signal, ...init }) {
    requests.push({ url, ...init });
    const body = BACKEND_RESPONSES[url.replace(BACKEND_URL, '')] ?? PRODUCT_RESPONSE;
    return createJsonResponse(200, body);
  }
  // Anything that bypasses the services is recorded too.
  globalThis.fetch = recordRequest;
  globalThis.XMLHttpRequest = globalThis.WebSocket = jest.fn(() =>
    requests.push({ url: 'not through fetch' }),
  );

  const { recognizer, mealTextParser, recipeImporter, usdaLookup } = createBackendClients({
    baseUrl: BACKEND_URL,
    fetch: recordRequest,
  });
  const productLookup = createProductLookup({
    fetch: recordRequest,
    usdaLookup,
    getFoodIndex: getBuiltinFoodIndex,
    userAgent: 'Sixleaf/1',
  });
  async function seedDatabase(queries) {
    await writeSampleRows(queries);
    await deleteMealDraft(queries);
    await updateSettings(queries, {
      healthEnabled: true,
      healthTypes: [...HEALTH_TYPES],
      photoUploadAcceptedAt: 1,
    });
  }
  const services = { recognizer, mealTextParser, recipeImporter, productLookup };
  const app = await renderApp({ now: new Date(2026, 5, 16, 20), phase: null, seedDatabase, services });
  return { app, requests };
}

function createPost(path, contentType, body) {
  const headers = { Accept: 'application/json', 'Content-Type': contentType };
  return { url: BACKEND_URL + path, method: 'POST', credentials: 'omit', headers, body };
}

function createJsonPost(path, value) {
  return createPost(path, 'application/json', JSON.stringify(value));
}

async function logMeal(app, method, enterInput = async () => undefined) {
  await app.pressControl('Log meal');
  await app.pressControl(method);
  await enterInput();
  await app.enterText('Notes', 'A private note');
  await app.pressControl('Save meal');
}

async function logMealsByEveryMethod(app) {
  await logMeal(app, 'Camera');
  await logMeal(app, 'Photo library');
  await logMeal(app, 'Barcode', () => app.pressControl(`Scan sample: ${PRODUCT.label}`));
  await logMeal(app, 'Voice', async () => {
    await app.enterText('What you ate', 'two carrots');
    await app.pressControl('Review meal');
  });
  await logMeal(app, 'Recipe URL', async () => {
    await app.enterText('Link to the recipe', RECIPE_URL);
    await app.pressControl('Get recipe');
    await app.pressControl('Review meal');
  });
}

async function logSymptom(app) {
  await app.pressControl('Log symptom');
  await app.pressControl('Nausea');
  await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 7);
  await app.pressControl('Save');
}

async function saveFilesAndDeleteAll(app) {
  await app.pressControl(/^Settings/);
  for (const label of [
    /Save a backup/,
    'Save a backup',
    'Done',
    /Export for/,
    'Save 3 files',
    'Done',
    /^Delete all data/,
  ]) {
    await app.pressControl(label);
  }
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Delete everything');
}

test('a full journey sends only the photo, barcode, text or link of the action in hand', async () => {
  const { app, requests } = await renderRecordingApp();
  const healthRefresh = jest.spyOn(app.services.healthCache, 'refresh');

  await logSymptom(app);
  for (const tab of [/^Patterns/, /^Protocol/, /^Today/]) await app.pressControl(tab);
  expect(healthRefresh).toHaveBeenCalled();
  await logMealsByEveryMethod(app);
  await saveFilesAndDeleteAll(app);
  expect(app.getPathname()).toBe('/welcome');

  const photoRequest = createPost('/recognize', 'image/jpeg', await app.services.photoSource.readBytes());
  expect(requests).toEqual([
    photoRequest,
    photoRequest,
    {
      url: `https://world.openfoodfacts.org/api/v2/product/${PRODUCT.barcode}.json?fields=${OPEN_FOOD_FACTS_FIELDS.join(',')}`,
      method: 'GET',
      credentials: 'omit',
      headers: { Accept: 'application/json', 'User-Agent': 'Sixleaf/1' },
    },
    createJsonPost('/usda/product', { barcode: PRODUCT.barcode }),
    createJsonPost('/parse-meal', { text: 'two carrots' }),
    createJsonPost('/recipe', { url: RECIPE_URL }),
  ]);
});

test('the privacy page opens before first run, as Health Connect’s link requires', async () => {
  await renderApp({ initialUrl: '/privacy', phase: null });
  expect(await screen.findByText('Your diary stays on this phone')).toBeVisible();
});

test('the privacy page discloses ML Kit on Android only', async () => {
  await renderApp({ initialUrl: '/privacy' });
  expect(screen.queryAllByText(/ML Kit/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
