import { expect, test } from '../preview';

const LONG_NAME = 'Grandma’s slow-cooked Sunday vegetable and pearl barley casserole with dumplings';
const THIRTY_FOODS =
  'egg, rice, carrot, spinach, salmon, kiwi, oats, cheddar, apple, pear, mango, milk, bread, pasta, onion, ' +
  'garlic, honey, celery, potato, tomato, lettuce, butter, bacon, tuna, peas, orange, grapes, feta, ham, kale';

test('a long food name', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Search foods');
  await preview.enterText('Food or meal', 'zzzz');
  await preview.pressControl('Create a food');
  await preview.enterText('Name', LONG_NAME);
  await preview.pressControl('From grams');
  await preview.enterText('Fructans, in grams', '12');
  await preview.pressControl('Save food');
  await preview.getControl('Add to meal').waitFor();
  await preview.captureScreen('long-name-food');
  await preview.pressControl('Add to meal');
  await preview.captureScreen('long-name-review');
  await preview.pressControl('Save meal');
  await preview.captureScreen('long-name-today');
});

test('30 items in a meal', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Search foods');
  await preview.enterText('Food or meal', THIRTY_FOODS);
  await preview.pressControl('Add 30 items');
  await preview.scrollToText('Kale');
  await preview.captureScreen('thirty-items-review');
  await preview.pressControl('Save meal');
  await preview.captureScreen('thirty-items-today');
});

test('40 entries in a day', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  for (let entryCount = 0; entryCount < 40; entryCount += 5) {
    await preview.pressControl('Log symptom');
    for (const type of ['Bloating', 'Abdominal pain', 'Gas', 'Nausea', 'Other'])
      await preview.pressControl(type);
    await page.getByRole('slider').click();
    await preview.pressControl('Save');
  }
  await preview.getControl('Log meal').waitFor();
  await expect(page.getByRole('button', { name: /, \d+ of 10$/ })).toHaveCount(40);
  await preview.scrollToText(/^Other$/);
  await preview.captureScreen('forty-entries');
});

test('pending queries', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 18 });
  await preview.waitUntilLoaded();
  await page.evaluate(() => {
    const { database } = globalThis.sixleafDev.services;
    const { runQuery } = database;
    // Only the settings and the stored draft load, which the app needs before it shows Today.
    database.runQuery = (task) =>
      ['getSettings', 'findMealDraft'].includes(task.name) ? runQuery(task) : new Promise(() => undefined);
    return globalThis.sixleafDev.restartApp();
  });
  await page.getByLabel('Loading').waitFor();
  await preview.captureScreen('today-loading', { isLoading: true });
});

test('storage failures', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 18 });
  await preview.pressControl(/^Lunch,/);
  await preview.pressControl('Edit');
  await preview.setConditions({ storageMode: 'full' });
  await preview.pressControl('Save meal');
  await preview.captureScreen('save-failed');
  await preview.setConditions({ storageMode: 'working' });
  await preview.pressControl('Save meal');
  await preview.getControl('Log meal').waitFor();
  await preview.setConditions({ storageMode: 'unreadable' });
  await preview.pressControl(/^Monday 4 January/);
  await preview.captureScreen('today-error');
  await page.evaluate(() => globalThis.sixleafDev.restartApp());
  await preview.captureScreen('database-error');
});

test('unknown records and routes', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.openPath('/meal/missing');
  await preview.captureScreen('meal-not-found');
  await preview.openPath('/capture/finish?mealId=missing');
  await preview.captureScreen('capture-nothing-to-finish');
  await preview.openPath('/no-such-page');
  await preview.captureScreen('page-not-found');
});
