import { act, fireEvent, screen } from 'expo-router/testing-library';
import { storedFoods } from '../../db/schema/foods';
import { createFakePhotoStore } from '../../dev/fakes/photo-store';
import { RequestError } from '../../services/http/request-error';
import {
  advanceTime,
  expectText,
  RECIPE_URL,
  renderLogTab,
  saveOnlyMeal,
  SUBMIT_INPUT,
} from '../support/capture';
import { renderApp } from '../support/render-app';

const DENIED = { conditions: { isPermissionDenied: true } };
const TIMEOUTS_MS = { camera: 20_000, library: 20_000, barcode: 8000, url: 15_000, voice: 8000 };

describe('acceptance checks', () => {
  test('5: an unknown barcode shows "Product not found" and opens Manual', async () => {
    const app = await renderLogTab();
    await SUBMIT_INPUT.barcode(app, 'Unknown');
    await expectText(/^Product not found/);
    expect(app.getPathname()).toBe('/search');
  });

  test('6: Camera shows "Needs connection" offline and offers Manual', async () => {
    const app = await renderLogTab({ conditions: { networkMode: 'offline' } });
    await app.pressControl('Camera');
    await expectText('Needs connection');
    await app.pressControl('Add manually');
    expect(app.getPathname()).toBe('/search');
  });
});

describe('success', () => {
  test.each(['camera', 'library'])('%s saves the recognised foods without the photo', async (method) => {
    const app = await renderLogTab();
    await SUBMIT_INPUT[method](app);
    const meal = await saveOnlyMeal(app);
    expect(meal).toMatchObject({ method, photoPath: null, queuedInput: null });
    expect(meal.items.map(({ portionG, food }) => [portionG, food?.name ?? null])).toEqual([
      [140, expect.stringMatching(/salmon/i)],
      [180, expect.stringMatching(/rice/i)],
      [75, expect.stringMatching(/broccoli/i)],
      [20, null],
    ]);
  });

  test('barcode saves one serving of the product with its ingredient flags', async () => {
    const app = await renderLogTab();
    await SUBMIT_INPUT.barcode(app);
    const { method, items } = await saveOnlyMeal(app);
    expect(method).toBe('barcode');
    expect(items).toMatchObject([{ label: 'Tomato and basil sauce', portionG: 125 }]);
    expect(items[0].food.flags).toContainEqual({ subgroup: 'fructan', ingredient: 'garlic' });
  });

  test('voice saves the foods that were spoken while the button was held', async () => {
    const app = await renderLogTab();
    await app.pressControl('Voice');
    await app.longPressControl('Start recording');
    await app.pressControl('Review meal');
    const { method, items } = await saveOnlyMeal(app);
    expect(method).toBe('voice');
    expect(items.map(({ label }) => label)).toEqual([
      expect.stringMatching(/egg/i),
      expect.stringMatching(/toast|bread/i),
      expect.stringMatching(/avocado/i),
    ]);
  });

  test('url saves the share of the recipe that was eaten', async () => {
    const app = await renderLogTab();
    await SUBMIT_INPUT.url(app);
    await app.enterText('Servings you ate', '2');
    await app.pressControl('Review meal');
    const meal = await saveOnlyMeal(app);
    expect(meal).toMatchObject({ method: 'url', sourceUrl: RECIPE_URL });
    expect(meal.items).toHaveLength(5);
    expect(meal.items.at(-1)).toMatchObject({ label: expect.stringMatching(/spinach/i), portionG: 60 });
  });
});

describe('denial', () => {
  test.each(['Camera', 'Barcode'])('%s links to system settings', async (methodLabel) => {
    const app = await renderLogTab(DENIED);
    await app.pressControl(methodLabel);
    await expectText('Camera access is off');
    await app.pressControl('Open settings');
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['Camera', 'Barcode'])('%s offers Manual', async (methodLabel) => {
    const app = await renderLogTab(DENIED);
    await app.pressControl(methodLabel);
    await app.pressControl('Add manually');
    expect(app.getPathname()).toBe('/search');
  });

  test('library works, since the system picker needs no permission', async () => {
    const app = await renderLogTab(DENIED);
    await SUBMIT_INPUT.library(app);
    expect(app.getPathname()).toBe('/meal/review');
  });

  test('barcode accepts a typed code', async () => {
    const app = await renderLogTab(DENIED);
    await app.pressControl('Barcode');
    await app.pressControl('Type the code');
    await app.enterText('Barcode number', '2 000000 000022');
    await app.pressControl('Look up');
    expect((await saveOnlyMeal(app)).items).toMatchObject([{ label: 'Natural yoghurt' }]);
  });

  test('voice falls back to typed text', async () => {
    const app = await renderLogTab(DENIED);
    await app.pressControl('Voice');
    await app.pressControl('Start recording');
    await expectText('Microphone or speech access is off');
    await app.enterText('What you ate', 'carrot');
    await app.pressControl('Review meal');
    expect((await saveOnlyMeal(app)).items).toMatchObject([{ label: expect.stringMatching(/carrot/i) }]);
  });

  test('url accepts typed ingredients when the site refuses the page', async () => {
    const error = new RequestError('rejected', 'page has status 403', { code: 'page_unavailable' });
    const app = await renderLogTab({
      services: { recipeImporter: { importRecipe: () => Promise.reject(error) } },
    });
    await SUBMIT_INPUT.url(app);
    await expectText('Could not read this page');
    await app.pressControl('Type ingredients');
    await app.enterText('Ingredients', '200 g raw carrots');
    await app.enterText('The recipe makes', '2');
    await app.pressControl('Review meal');
    expect((await saveOnlyMeal(app)).items).toMatchObject([{ portionG: 100 }]);
  });
});

describe.each([
  ['timeout', (method) => TIMEOUTS_MS[method]],
  ['serverError', () => 0],
])('%s', (networkMode, getDelayMs) => {
  test.each([
    ['camera', 'photo'],
    ['library', 'photo'],
    ['barcode', 'barcode'],
    ['url', 'url'],
  ])('%s shows "Needs connection" with Manual and a queued draft', async (method, kind) => {
    const app = await renderLogTab({ conditions: { networkMode } });
    await SUBMIT_INPUT[method](app);
    await advanceTime(app, getDelayMs(method));
    await expectText('Needs connection');
    expect(await app.findControl('Add manually')).toBeEnabled();
    await app.pressControl('Save for later');
    expect(await saveOnlyMeal(app)).toMatchObject({ method, queuedInput: { kind }, items: [{ food: null }] });
  });

  test('voice sends the text to Meal Review as queued, unmatched items', async () => {
    const app = await renderLogTab({ conditions: { networkMode } });
    await SUBMIT_INPUT.voice(app);
    await advanceTime(app, getDelayMs('voice'));
    await expectText(/^Needs connection/);
    expect(await saveOnlyMeal(app)).toMatchObject({
      queuedInput: { kind: 'text', text: 'banana, carrot' },
      items: [
        { label: 'banana', food: null },
        { label: 'carrot', food: null },
      ],
    });
  });
});

describe('scanning', () => {
  test('a scan with a non-default amount takes 4 actions from Today', async () => {
    const app = await renderApp();
    await app.pressControl('Scan a barcode');
    await app.pressControl('Scan sample: Yoghurt');
    await app.enterText('Portion of Natural yoghurt', '80');
    const meal = await saveOnlyMeal(app);
    expect(meal.items).toMatchObject([{ portionG: 80 }]);
    expect(app.getPathname()).toBe('/');
  });

  test('a product that was scanned once is found offline', async () => {
    const app = await renderLogTab();
    await SUBMIT_INPUT.barcode(app);
    await app.pressControl('Save meal');
    await app.setConditions({ networkMode: 'offline' });
    await app.pressControl('Scan a barcode');
    await app.pressControl('Scan sample: Pasta sauce');
    expect(await screen.findByLabelText('Portion of Tomato and basil sauce')).toBeOnTheScreen();
    expect(await app.readDatabase((queries) => queries.select().from(storedFoods))).toHaveLength(1);
  });

  test('five scan events for one code in 500 ms make one request and one item', async () => {
    const Scanner = jest.fn((_props) => null);
    const app = await renderLogTab({ services: { Scanner } });
    const lookUpProduct = jest.spyOn(app.services.productLookup, 'lookUpProduct');
    await app.pressControl('Barcode');
    const [{ onScan }] = Scanner.mock.lastCall;
    for (const delayMs of [0, 0, 100, 100, 300]) {
      await act(async () => onScan({ barcode: '2000000000015', barcodeType: 'ean13' }));
      await act(() => jest.advanceTimersByTimeAsync(delayMs));
    }
    expect((await saveOnlyMeal(app)).items).toHaveLength(1);
    expect(lookUpProduct).toHaveBeenCalledTimes(1);
  });

  test('a product without ingredients prefills Manual with its name', async () => {
    const app = await renderLogTab();
    await SUBMIT_INPUT.barcode(app, 'Name only');
    expect(await screen.findByDisplayValue('Oat crackers')).toBeOnTheScreen();
  });
});

describe('a kept photo', () => {
  async function renderMealWithKeptPhoto() {
    const documentDirectory = { uri: 'file:///first' };
    const photoStore = { ...createFakePhotoStore(), getUri: (path) => `${documentDirectory.uri}/${path}` };
    const app = await renderLogTab({ services: { photoStore } });
    await SUBMIT_INPUT.camera(app);
    await fireEvent(await screen.findByLabelText('Keep photo'), 'valueChange', true);
    const { photoPath } = await saveOnlyMeal(app);
    documentDirectory.uri = 'file:///second';
    await app.restartApp();
    await app.pressControl(/^Lunch/);
    return { app, photoPath };
  }

  test('is shown after the document directory moves', async () => {
    const { photoPath } = await renderMealWithKeptPhoto();
    expect(JSON.stringify((await screen.findByLabelText(/photo/i)).props.source)).toContain(
      `file:///second/${photoPath}`,
    );
  });

  test('is deleted with its meal', async () => {
    const { app, photoPath } = await renderMealWithKeptPhoto();
    expect(await app.services.photoStore.listPaths()).toEqual([photoPath]);
    await app.pressControl(/^Delete/);
    await app.answerAlert('Delete');
    await advanceTime(app, 10_000);
    expect(await app.services.photoStore.listPaths()).toEqual([]);
  });
});
