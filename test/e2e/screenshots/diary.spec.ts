import { test } from '../preview';

test('first run', async ({ preview }) => {
  await preview.openPath('/');
  await preview.captureScreen('welcome');
  await preview.pressControl('When to see a doctor first');
  await preview.captureScreen('see-a-doctor');
  await preview.pressControl('Back');
  await preview.pressControl('I understand');
  await preview.captureScreen('welcome-phase');
  await preview.pressControl('Continue');
  await preview.pressControl('Skip');
  await preview.getControl('Log meal').waitFor();
  await preview.captureScreen('today-empty');
  await preview.pressControl('Log meal');
  await preview.captureScreen('log-empty');
});

test('today and its sheets', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 18 });
  await preview.captureScreen('today');
  await preview.pressControl(/^Fructans:/);
  await preview.captureScreen('budget-contributions');
  await preview.pressControl('Close');
  await preview.pressControl('About budgets');
  await preview.captureScreen('budget-about');
  await preview.pressControl('Close');
  await preview.pressControl(/^Lunch,/);
  await preview.captureScreen('meal-detail');
  await preview.pressControl('Save under a name');
  await preview.captureScreen('name-meal');
  await preview.pressControl('Close');
  await preview.pressControl('Back');
  await preview.pressControl(/^Tuesday 5 January/);
  await preview.pressControl('Log Usual breakfast');
  await preview.captureScreen('today-past-undo');
});

test('week ten', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 68 });
  await preview.captureScreen('today-week-ten');
  await preview.pressControl('Log meal');
  await preview.scrollToText('Eat again');
  await preview.captureScreen('log-week-ten');
});

test('symptom entry', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Log symptom');
  await preview.captureScreen('symptom-empty');
  await preview.pressControl('Bloating');
  await page.getByRole('slider').click({ position: { x: 125, y: 22 } });
  await preview.pressControl(/^Stool form 5/);
  await preview.captureScreen('symptom');
});

test('search, amount sheet and Meal Review', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 18 });
  await preview.pressControl('Log meal');
  await preview.captureScreen('log');
  await preview.pressControl('Manual');
  await preview.captureScreen('search-browse');
  await preview.enterText('Food or meal', 'xyzzy');
  await preview.getControl('Create a food').waitFor();
  await preview.captureScreen('search-no-result');
  await preview.enterText('Food or meal', 'milk');
  await preview.getControl(/^Milk, whole/).waitFor();
  await preview.captureScreen('search');
  await preview.pressControl(/^Milk, whole/);
  await preview.captureScreen('food');
  await preview.scrollToText(/^In \d+ g$/);
  await preview.captureScreen('food-sources');
  await preview.pressControl('Close');
  await preview.enterText('Food or meal', '30 g avocado, 75 g broccoli, house dressing');
  await preview.captureScreen('search-meal');
  await preview.pressControl('Add 3 items');
  await preview.captureScreen('meal-review');
  await preview.scrollToText('Today, with this meal');
  await preview.captureScreen('meal-review-details');
  await preview.enterText('Portion of Avocado', '0');
  await preview.captureScreen('meal-review-invalid');
});

test('settings', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 18 });
  await preview.pressControl('Settings');
  await preview.captureScreen('settings');
  await preview.pressControl('Daily budgets');
  await preview.captureScreen('budgets');
  await preview.pressControl('Back');
  await preview.pressControl('Your usual');
  await preview.captureScreen('your-usual');
  await preview.pressControl('Back');
  await preview.scrollToText('About');
  await preview.captureScreen('settings-about');
  await preview.pressControl('Data sources');
  await preview.captureScreen('data-sources');
  await preview.pressControl('Back');
  await preview.pressControl('My foods');
  await preview.captureScreen('my-foods-empty');
  await preview.pressControl('Create a food');
  await preview.captureScreen('custom-food-ingredients');
  await preview.pressControl('From grams');
  await preview.enterText('Name', 'Mum’s tomato sauce');
  await preview.enterText('Fructans, in grams', '0,4');
  await preview.captureScreen('custom-food-grams');
  await preview.pressControl('Save food');
  await preview.captureScreen('my-foods');
});
