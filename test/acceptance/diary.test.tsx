import { fireEvent, screen } from 'expo-router/testing-library';
import { listMeals, saveMeal } from '../../db/repositories/meals';
import { saveStoredFood } from '../../db/repositories/foods';
import { listSymptoms, saveSymptom } from '../../db/repositories/symptoms';
import { BUILTIN_FOODS, findBuiltinFood } from '../../domain/foods/catalog';
import { formatAmount } from '../../domain/format';
import { SUBGROUP_LABELS, SUBGROUPS } from '../../domain/subgroups';
import { buildCustomFood, buildFoodSnapshot, buildItem, buildMeal, buildSymptom } from '../support/factories';
import { renderApp } from '../support/render-app';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2100-01-01' };
const TODAY_NOON = new Date(2027, 0, 8, 12);
const FLATBREAD = buildFoodSnapshot({ name: 'Flatbread', amountsG: { fructan: 0.1 } });

const seedLunch = (queries) => saveMeal(queries, buildMeal(TODAY_NOON, [buildItem(FLATBREAD, 100)]));
const listAllMeals = (app) => app.readDatabase((queries) => listMeals(queries, ALL_DATES));
const listAllSymptoms = (app) => app.readDatabase((queries) => listSymptoms(queries, ALL_DATES));
const getBar = (label) => screen.getByRole('button', { name: new RegExp(`^${label}:`) });

async function reviewTypedMeal(app, text) {
  await app.pressControl('Search foods');
  await app.enterText('Food or meal', text);
  await app.pressControl(/^Add \d+ item/);
}

async function editLunch(app) {
  await app.pressControl(/^Lunch,/);
  await app.pressControl('Edit');
}

describe('acceptance checks', () => {
  test('1: a fresh install leads to an empty Today with six empty green bars', async () => {
    const app = await renderApp({ phase: null });
    await app.pressControl('I understand');
    expect(await app.findControl(/^Elimination/)).toBeChecked();
    await app.pressControl('Continue');
    await app.pressControl('Skip');

    expect(await screen.findByText('Nothing logged today.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /: 0 of [\d.]+ g, 0%, green$/ })).toHaveLength(6);
  });

  test('2: twice the reference serving shows twice the grams on each bar', async () => {
    const apple = findBuiltinFood('apple');
    const app = await renderApp();
    await app.pressControl('Log meal');
    await app.pressControl('Manual');
    await app.enterText('Food or meal', 'apple');
    await app.pressControl(/^Apple, \d/);
    await app.enterText('Portion in grams', String(2 * apple.refServingG));
    await app.pressControl('Add to meal');
    await app.pressControl('Save meal');

    for (const subgroup of SUBGROUPS) {
      const expectedAmount = formatAmount(2 * apple.amountsG[subgroup]);
      expect(getBar(SUBGROUP_LABELS[subgroup])).toHaveAccessibleName(new RegExp(`: ${expectedAmount} of `));
    }
  });

  test('3: 0.25 g of fructans against 0.3 g is amber at 83%', async () => {
    const food = buildCustomFood({ name: 'Flatbread', amountsG: { fructan: 0.1 } });
    const app = await renderApp({ seed: (queries) => saveStoredFood(queries, { food, updatedAt: 0 }) });
    await reviewTypedMeal(app, '250 g flatbread');
    await app.pressControl('Save meal');

    expect(getBar('Fructans')).toHaveAccessibleName('Fructans: 0.25 of 0.3 g, 83%, amber');
  });

  test('4: a portion of 0 g disables Save and shows the range', async () => {
    const app = await renderApp();
    await reviewTypedMeal(app, '2 eggs');
    await app.enterText('Portion of Egg', '0');

    expect(await app.findControl('Save meal')).toBeDisabled();
    expect(screen.getByText('1–2000 g')).toBeOnTheScreen();
  });

  test('11: Delete all data returns to first run and keeps the built-in foods', async () => {
    const app = await renderApp({ seed: seedLunch });
    await app.pressControl('Settings');
    await app.pressControl('Delete all data');
    await app.enterText(/DELETE/, 'DELETE');
    await app.pressControl(/^Delete (all|everything)/);
    await app.pressControl('I understand');
    await app.pressControl('Continue');
    await app.pressControl('Skip');
    expect(await screen.findByText('Nothing logged today.')).toBeOnTheScreen();

    await app.pressControl('Search foods');
    expect(await app.findControl(new RegExp(`^${BUILTIN_FOODS[0].name}, `))).toBeOnTheScreen();
  });

  test('12: changing the portion of a saved meal updates the bars', async () => {
    const app = await renderApp({ seed: seedLunch });
    await editLunch(app);
    await app.enterText('Portion of Flatbread', '200');
    await app.pressControl('Save meal');

    expect(getBar('Fructans')).toHaveAccessibleName(/^Fructans: 0.2 of/);
  });
});

describe('days', () => {
  test('a meal logged while viewing yesterday is on yesterday', async () => {
    const app = await renderApp();
    await app.pressControl(/^Thursday 7 January/);
    await app.pressControl('Log meal');
    await app.pressControl('Manual');
    await app.enterText('Food or meal', '2 eggs');
    await app.pressControl('Add 1 item');
    await app.pressControl('Save meal');

    expect((await listAllMeals(app))[0].eatenAt.epochMs).toBe(new Date(2027, 0, 7, 12, 30).getTime());
  });

  test('after resuming on the next day, the picker and the meal are on that day', async () => {
    const saturdayMorning = new Date(2027, 0, 9, 8);
    const app = await renderApp({ now: new Date(2027, 0, 8, 23) });
    await app.resumeAt(saturdayMorning);
    await reviewTypedMeal(app, '2 eggs');
    await app.pressControl('Time: Today, 8:00');
    expect(screen.getByTestId('date-time-dialog').props.maximumDate).toEqual(new Date(2027, 0, 9, 9));
    await app.pickDateTime(saturdayMorning);
    await app.pressControl('Save meal');

    expect(await app.findControl(/^Saturday 9 January/)).toBeChecked();
    expect(await app.findControl(/^Breakfast, 8:00/)).toBeOnTheScreen();
  });

  test('the calendar opens a day of an earlier year', async () => {
    const oldMeal = buildMeal(new Date(2025, 10, 3, 12), [buildItem(FLATBREAD)]);
    const app = await renderApp({ seed: (queries) => saveMeal(queries, oldMeal) });
    await app.pressControl('Choose a day');
    await app.pickDateTime(new Date(2025, 10, 3));

    expect(screen.getByText('3 Nov 2025')).toBeOnTheScreen();
    expect(await app.findControl(/^Lunch, 12:00/)).toBeOnTheScreen();
  });

  test('moving a meal to yesterday updates the bars of both days', async () => {
    const app = await renderApp({ seed: seedLunch });
    await editLunch(app);
    await app.enterText('Portion of Flatbread', '200');
    await app.pressControl(/^Time:/);
    await app.pickDateTime(new Date(2027, 0, 7, 12));
    await app.pressControl('Save meal');
    expect(getBar('Fructans')).toHaveAccessibleName(/^Fructans: 0.2 of/);

    await app.pressControl('Back to today');
    expect(getBar('Fructans')).toHaveAccessibleName(/^Fructans: 0 of/);
  });

  test('a bar lists the foods that contribute to it', async () => {
    const app = await renderApp({ seed: seedLunch });
    await app.pressControl(/^Fructans:/);

    expect(screen.getByText('Flatbread')).toBeOnTheScreen();
  });
});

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
    const app = await renderApp({ seed: seedLunch });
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

  test('"No symptoms today" records severity 0', async () => {
    const app = await renderApp();
    await app.pressControl('Log symptom');
    await app.pressControl('No symptoms today');

    expect(await app.findControl(/^Friday 8 January/)).toHaveAccessibleName(/worst symptom 0 of 10/);
  });

  test('an edited symptom replaces the stored one', async () => {
    const app = await renderApp({ seed: seedSymptom });
    await app.pressControl(/^Bloating,/);
    await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 7);
    await app.pressControl('Save');

    expect(await listAllSymptoms(app)).toMatchObject([{ severity: 7 }]);
  });

  test('a symptom is deleted after confirmation', async () => {
    const app = await renderApp({ seed: seedSymptom });
    await app.pressControl(/^Bloating,/);
    await app.pressControl('Delete');
    await app.answerAlert('Delete');

    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a limit with a decimal comma applies to its bar', async () => {
    const app = await renderApp({ seed: seedLunch, initialUrl: '/budgets' });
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

describe('recovery', () => {
  test('a diary that cannot be read offers a retry', async () => {
    const app = await renderApp({ seed: seedLunch, conditions: { storageMode: 'unreadable' } });
    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();

    await app.setConditions({ storageMode: 'working' });
    await app.pressControl('Try again');
    expect(await app.findControl(/^Lunch,/)).toBeOnTheScreen();
  });

  test('a render error shows the recovery screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const DateTimeDialog = () => {
      throw new Error('render failed');
    };
    const app = await renderApp({ services: { DateTimeDialog } });
    await app.pressControl('Choose a day');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
