import { act, fireEvent, screen } from 'expo-router/testing-library';
import { saveSymptom } from '../../db/repositories/symptoms';
import {
  getBar,
  listAllMeals,
  listAllSymptoms,
  reviewTypedMeal,
  seedLunch,
  TODAY_NOON,
} from '../support/diary';
import { buildSymptom } from '../support/factories';
import { renderApp } from '../support/render-app';

describe('Meal Review', () => {
  test('a decimal comma is read as a decimal point', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.enterText('Portion of Egg', '1,5');
    await app.pressControl('Save meal');

    expect((await listAllMeals(app))[0].items[0].portionG).toBe(1.5);
  });

  test('a time more than an hour ahead disables Save', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.pressControl(/^Time:/);
    await app.pickDateTime(new Date(2027, 0, 8, 14));

    expect(await app.findControl('Save meal')).toBeDisabled();
    expect(screen.getByText('Choose a time up to 1 hour from now')).toBeOnTheScreen();
  });

  test('three presses of Save during a slow write store one meal', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.setConditions({ storageMode: 'slow' });
    const saveButton = await app.findControl('Save meal');
    for (let pressCount = 0; pressCount < 3; pressCount += 1) await fireEvent.press(saveButton);
    await app.setConditions({ storageMode: 'working' });
    await app.findControl(/^Lunch,/);

    expect(await listAllMeals(app)).toHaveLength(1);
  });

  test('the footer names the item whose portion disables Save', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs, 30 g cheddar');
    await app.enterText('Portion of Cheddar', '');

    expect(screen.getByText('Check the portion of Cheddar')).toBeOnTheScreen();
  });

  test('two presses of "Add to meal" add the food once', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.pressControl('Add food');
    await app.enterText('Food or meal', 'cheddar');
    await app.pressControl(/^Cheddar, /);
    const addButton = await app.findControl('Add to meal');
    // One act scope keeps the sheet mounted for both presses, as its closing animation does.
    await act(async () => {
      await fireEvent.press(addButton);
      await fireEvent.press(addButton);
    });
    await app.pressControl('Save meal');

    expect((await listAllMeals(app))[0].items).toHaveLength(2);
  });

  test('Undo also removes the name that the meal was saved under', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.enterText('Save as', 'Omelette');
    await app.pressControl('Save meal');
    await app.pressControl('Undo');

    expect(screen.queryByRole('button', { name: 'Log Omelette' })).toBeNull();
  });

  test('a failed save says so and keeps the draft', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '150 g egg');
    await app.setConditions({ storageMode: 'full' });
    await app.pressControl('Save meal');

    expect(screen.getByText(/space|storage/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Portion of Egg')).toHaveDisplayValue('150');
  });

  test('discarding asks first, and "Keep editing" keeps the draft', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.pressControl('Discard');
    await app.answerAlert('Keep editing');

    expect(app.getPathname()).toBe('/meal/review');
  });

  test('a draft reopens after a restart', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.enterText('Notes', 'Runny');
    await app.restartApp();

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Runny');
  });

  test('a discarded draft does not reopen after a restart', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.pressControl('Discard');
    await app.answerAlert('Discard');
    await app.restartApp();

    expect(app.getPathname()).toBe('/');
  });

  test('a meal with an unmatched item is not labelled low', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs, 20 g xyzzy');
    await app.pressControl('Save meal');

    expect(await app.findControl(/^Lunch,/)).toHaveAccessibleName(/Not rated$/);
    expect(screen.getByText('1 item not counted')).toBeOnTheScreen();
  });

  test.each([
    ['50 g egg', 'success'],
    ['18 g whole milk', 'warning'],
    ['250 g whole milk', 'error'],
  ])('saving %s plays the %s haptic', async (text, expectedKind) => {
    const app = await renderApp();
    await reviewTypedMeal(app, text);
    await app.pressControl('Save meal');

    expect(app.services.haptics.playFeedback.mock.calls).toEqual([[expectedKind]]);
  });
});

describe('Meal Detail', () => {
  test('a deleted meal returns with Undo', async () => {
    const app = await renderApp({ seedDatabase: seedLunch });
    const meals = await listAllMeals(app);
    await app.pressControl(/^Lunch,/);
    await app.pressControl('Delete');
    await app.answerAlert('Delete');
    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();

    await app.pressControl('Undo');
    expect(await listAllMeals(app)).toEqual(meals);
  });
});

describe('symptoms', () => {
  const seedSymptom = (queries) => saveSymptom(queries, buildSymptom(TODAY_NOON, 4));

  test('several types are saved at once, with one stool form', async () => {
    const app = await renderApp();
    await app.pressControl('Log symptom');
    await app.pressControl('Bloating');
    await app.pressControl('Gas');
    await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 5);
    await app.pressControl(/^Stool form 6/);
    await app.pressControl('Save');

    expect(await listAllSymptoms(app)).toMatchObject([
      { type: 'bloating', severity: 5, stoolForm: 6 },
      { type: 'gas', severity: 5, stoolForm: null },
    ]);
  });

  test('Save is disabled until a severity is chosen', async () => {
    const app = await renderApp();
    await app.pressControl('Log symptom');
    await app.pressControl('Bloating');

    expect(await app.findControl('Save')).toBeDisabled();
  });

  test('a severity without a type says what is missing', async () => {
    await renderApp({ initialUrl: '/symptom' });
    await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 5);

    expect(await screen.findByText('Choose at least one symptom')).toBeOnTheScreen();
  });

  test('"No symptoms today" records severity 0', async () => {
    const app = await renderApp();
    await app.pressControl('Log symptom');
    await app.pressControl('No symptoms today');

    expect(await app.findControl(/^Friday 8 January/)).toHaveAccessibleName(/worst symptom 0 of 10/);
  });

  test('an edited symptom replaces the stored one', async () => {
    const app = await renderApp({ seedDatabase: seedSymptom });
    await app.pressControl(/^Bloating,/);
    await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 7);
    await app.pressControl('Save');

    expect(await listAllSymptoms(app)).toMatchObject([{ severity: 7 }]);
  });

  test('a symptom is deleted after confirmation', async () => {
    const app = await renderApp({ seedDatabase: seedSymptom });
    await app.pressControl(/^Bloating,/);
    await app.pressControl('Delete');
    await app.answerAlert('Delete');

    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a limit with a decimal comma applies to its bar', async () => {
    const app = await renderApp({ seedDatabase: seedLunch, initialUrl: '/budgets' });
    await app.enterText('Fructans, in grams', '0,15');
    await app.pressControl('Save budgets');

    expect(getBar('Fructans')).toHaveAccessibleName('Fructans: 0.1 of 0.15 g, 67%, green');
  });

  test('a limit out of range disables Save and shows the range', async () => {
    const app = await renderApp({ initialUrl: '/budgets' });
    await app.enterText('Lactose, in grams', '11');

    expect(await app.findControl('Save budgets')).toBeDisabled();
    expect(screen.getByText('0.01–10 g')).toBeOnTheScreen();
  });

  test('"Reset to defaults" restores the default limit', async () => {
    const app = await renderApp({ initialUrl: '/budgets' });
    await app.enterText('Lactose, in grams', '5');
    await app.pressControl('Reset to defaults');

    expect(screen.getByLabelText('Lactose, in grams')).toHaveDisplayValue('1');
  });

  test('the chosen appearance applies after a restart', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.pressControl('Dark');
    await app.restartApp();

    expect(app.services.setSystemAppearance).toHaveBeenLastCalledWith('dark');
  });
});
