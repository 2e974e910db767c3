import { screen } from 'expo-router/testing-library';
import { saveStoredFood } from '../../db/repositories/foods';
import { saveMeal } from '../../db/repositories/meals';
import { BUILTIN_FOODS, findBuiltinFood } from '../../domain/foods/catalog';
import { formatAmount } from '../../domain/format';
import { SUBGROUP_LABELS, SUBGROUPS } from '../../domain/subgroups';
import { FLATBREAD, getBar, listAllMeals, reviewTypedMeal, seedLunch } from '../support/diary';
import { buildCustomFood, buildItem, buildMeal } from '../support/factories';
import { renderApp } from '../support/render-app';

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
    const app = await renderApp({
      seedDatabase: (queries) => saveStoredFood(queries, { food, updatedAt: 0 }),
    });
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
    const app = await renderApp({ seedDatabase: seedLunch });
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
    const app = await renderApp({ seedDatabase: seedLunch });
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
    const app = await renderApp({ seedDatabase: (queries) => saveMeal(queries, oldMeal) });
    await app.pressControl('Choose a day');
    await app.pickDateTime(new Date(2025, 10, 3));

    expect(screen.getByText('3 Nov 2025')).toBeOnTheScreen();
    expect(await app.findControl(/^Lunch, 12:00/)).toBeOnTheScreen();
  });

  test('moving a meal to yesterday updates the bars of both days', async () => {
    const app = await renderApp({ seedDatabase: seedLunch });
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
    const app = await renderApp({ seedDatabase: seedLunch });
    await app.pressControl(/^Fructans:/);

    expect(screen.getByText('Flatbread')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('a diary that cannot be read offers a retry', async () => {
    const app = await renderApp({ seedDatabase: seedLunch, conditions: { storageMode: 'unreadable' } });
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
