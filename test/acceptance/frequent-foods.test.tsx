import { fireEvent, screen } from 'expo-router/testing-library';
import { listCustomFoods, saveStoredFood } from '../../db/repositories/foods';
import { listMeals, saveMeal } from '../../db/repositories/meals';
import { findBuiltinFood } from '../../domain/foods/catalog';
import { createFoodSnapshot } from '../../domain/foods/food';
import { buildCustomFood, buildItem, buildMeal } from '../support/factories';
import { renderApp } from '../support/render-app';

const TODAY = { startDate: '2027-01-08', endDate: '2027-01-08' };
const EGG = createFoodSnapshot(findBuiltinFood('egg'));
const CHEDDAR = createFoodSnapshot(findBuiltinFood('cheddar'));

const seedYesterdayLunch = (queries) =>
  saveMeal(queries, buildMeal(new Date(2027, 0, 7, 12), [buildItem(EGG, 120), buildItem(CHEDDAR, 25)]));

/** Returns today's meals as lists of [food id, grams]. */
async function listTodayPortions(app) {
  const meals = await app.readDatabase((queries) => listMeals(queries, TODAY));
  return meals.map(({ items }) => items.map(({ food, portionG }) => [food?.id ?? null, portionG]));
}

async function openFood(app, query, name) {
  await app.pressControl('Search foods');
  await app.enterText('Food or meal', query);
  await app.pressControl(name);
}

describe('actions from Today, one per line', () => {
  test('two searched foods with non-default amounts take 4', async () => {
    const app = await renderApp();

    await app.pressControl('Search foods');
    await app.enterText('Food or meal', '3 eggs, 120 g rice');
    await app.pressControl('Add 2 items');
    await app.pressControl('Save meal');

    const eggWeightG = findBuiltinFood('egg').measures[0].weightG;
    expect(await listTodayPortions(app)).toEqual([
      [
        ['egg', 3 * eggWeightG],
        ['rice-white-cooked', 120],
      ],
    ]);
  });

  test('two foods logged before take 2, at their learned amounts', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });

    await app.pressControl(/^Log Egg/);
    await app.pressControl(/^Log Cheddar/);

    expect(await listTodayPortions(app)).toEqual([
      [
        ['egg', 120],
        ['cheddar', 25],
      ],
    ]);
  });

  test('repeating a meal takes 2', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });

    await app.pressControl('Log meal');
    await app.pressControl('Eat again: Egg, Cheddar');

    expect(await listTodayPortions(app)).toEqual([
      [
        ['egg', 120],
        ['cheddar', 25],
      ],
    ]);
    expect(app.getPathname()).toBe('/');
  });

  test('a symptom takes 4', async () => {
    const app = await renderApp();

    await app.pressControl('Log symptom');
    await app.pressControl('Bloating');
    await fireEvent(screen.getByLabelText('Severity'), 'valueChange', 4);
    await app.pressControl('Save');

    expect(await app.findControl(/^Bloating, .*4 of 10$/)).toBeOnTheScreen();
  });
});

describe('Your usual', () => {
  test('a tap after 30 minutes starts another meal', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    await app.pressControl(/^Log Egg/);
    await app.resumeAt(new Date(2027, 0, 8, 13, 1));
    await app.pressControl(/^Log Cheddar/);

    expect(await listTodayPortions(app)).toEqual([[['egg', 120]], [['cheddar', 25]]]);
  });

  test('Undo removes only the last tap', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    await app.pressControl(/^Log Egg/);
    await app.pressControl(/^Log Cheddar/);
    await app.pressControl('Undo');

    expect(await listTodayPortions(app)).toEqual([[['egg', 120]]]);
  });

  test('repeated taps each log the same amount', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    for (let tapCount = 0; tapCount < 3; tapCount += 1) await app.pressControl(/^Log Egg/);

    expect(await listTodayPortions(app)).toEqual([Array(3).fill(['egg', 120])]);
    expect(await app.findControl(/^Lunch, .*Egg ×3/)).toBeOnTheScreen();
  });

  test('chips keep their order after a tap', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    const listChips = () => screen.getAllByRole('button', { name: /^Log (Egg|Cheddar)/ });
    await app.pressControl(/^Log Cheddar/);

    expect(listChips()[0]).toHaveAccessibleName(/^Log Egg/);
  });

  test('a long press adjusts the amount before logging', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    await app.longPressControl(/^Log Egg/);
    await app.enterText('Portion in grams', '60');
    await app.pressControl('Log it');

    expect(await listTodayPortions(app)).toEqual([[['egg', 60]]]);
  });

  test('a pinned food appears without having been logged', async () => {
    const app = await renderApp();
    await openFood(app, 'cheddar', /^Cheddar, /);
    await app.pressControl('Pin Cheddar');
    await app.pressControl('Close');
    await app.pressControl('Cancel');

    expect(await app.findControl(/^Log Cheddar/)).toBeOnTheScreen();
  });

  test('a meal saved under a name is logged in one tap', async () => {
    const app = await renderApp({ seedDatabase: seedYesterdayLunch });
    await app.pressControl(/^Thursday 7 January/);
    await app.pressControl(/^Lunch,/);
    await app.pressControl('Save under a name');
    await app.enterText('Name', 'Omelette');
    await app.pressControl('Save');
    await app.pressControl('Back');
    await app.pressControl('Back to today');
    await app.pressControl('Log Omelette');

    expect(await listTodayPortions(app)).toEqual([
      [
        ['egg', 120],
        ['cheddar', 25],
      ],
    ]);
  });
});

describe('search and the amount sheet', () => {
  test('the subgroup filter hides foods without that subgroup', async () => {
    const app = await renderApp({ initialUrl: '/search?query=milk' });
    await app.pressControl('Lactose');

    expect(await app.findControl(/^Milk, whole/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Almond milk/ })).toBeNull();
  });

  test('text without a result is logged with no estimate', async () => {
    const app = await renderApp();
    await openFood(app, 'xyzzy', 'Add with no estimate');
    await app.pressControl('Save meal');

    expect(await listTodayPortions(app)).toEqual([[[null, 100]]]);
  });

  test('an unmatched item is matched through the search', async () => {
    const app = await renderApp();
    await openFood(app, '20 g xyzzy', 'Add 1 item');
    await app.pressControl(/^Match food for/);
    await app.enterText('Food or meal', 'cheddar');
    await app.pressControl(/^Cheddar, /);
    await app.pressControl('Done');
    await app.pressControl('Save meal');

    expect(await listTodayPortions(app)).toEqual([[['cheddar', 20]]]);
  });

  test('the rating follows the portion', async () => {
    const app = await renderApp({ initialUrl: '/food/milk-whole' });
    expect(screen.getByText('High in lactose')).toBeOnTheScreen();

    await app.enterText('Portion in grams', '10');
    expect(screen.getByText('Low')).toBeOnTheScreen();
  });

  test('garlic has no low amount', async () => {
    await renderApp({ initialUrl: '/food/garlic' });

    expect(screen.getByText('No amount is low')).toBeOnTheScreen();
  });

  test('a substitute opens in place of the food', async () => {
    const app = await renderApp({ initialUrl: '/food/milk-whole' });
    await app.pressControl('Milk, lactose-free');

    expect(screen.getByRole('heading', { name: /Milk, lactose-free/ })).toBeOnTheScreen();
  });
});

describe('My foods', () => {
  const sauce = buildCustomFood({ name: 'House sauce', amountsG: { fructan: 0.2 } });
  const seedSauceLunch = async (queries) => {
    await saveStoredFood(queries, { food: sauce, updatedAt: 0 });
    await saveMeal(queries, buildMeal(new Date(2027, 0, 8, 12), [buildItem(createFoodSnapshot(sauce), 100)]));
  };

  test('a food made from ingredients is calculated per serving', async () => {
    const app = await renderApp({ initialUrl: '/my-foods' });
    await app.pressControl('Create a food');
    await app.enterText('Name', 'Half milk');
    await app.pressControl('Add an ingredient');
    await app.enterText('Food or meal', '100 g whole milk, 100 g water');
    await app.pressControl('Add 2 items');
    await app.pressControl('Save food');

    const milk = findBuiltinFood('milk-whole');
    const [food] = await app.readDatabase(listCustomFoods);
    expect(food.amountsG.lactose).toBeCloseTo((50 / milk.refServingG) * milk.amountsG.lactose);
  });

  test('a food created from the search replaces the unmatched item', async () => {
    const app = await renderApp();
    await openFood(app, '20 g xyzzy', 'Add 1 item');
    await app.pressControl(/^Match food for/);
    await app.pressControl('Create a food');
    await app.enterText('Name', 'Pesto base');
    await app.pressControl('Add an ingredient');
    await app.enterText('Food or meal', '100 g cheddar');
    await app.pressControl('Add 1 item');
    await app.pressControl('Save food');
    await app.pressControl('Done');
    await app.pressControl('Save meal');

    const [food] = await app.readDatabase(listCustomFoods);
    expect(await listTodayPortions(app)).toEqual([[[food.id, 20]]]);
  });

  test('changing a food does not change a meal that was logged with it', async () => {
    const app = await renderApp({
      seedDatabase: seedSauceLunch,
      initialUrl: `/my-foods/edit?id=${sauce.id}`,
    });
    await app.enterText('Fructans, in grams', '1');
    await app.pressControl('Save food');
    expect(await app.findControl(/^Fructans: 0.2 of/)).toBeOnTheScreen();

    await app.pressControl(/^Lunch,/);
    await app.pressControl('Edit');
    await app.pressControl('Edit House sauce');
    await app.enterText('Portion in grams', '200');
    await app.pressControl('Done');
    await app.pressControl('Save meal');
    expect(await app.findControl(/^Fructans: 0.4 of/)).toBeOnTheScreen();
  });

  test('deleting a food keeps the meals that were logged with it', async () => {
    const app = await renderApp({
      seedDatabase: seedSauceLunch,
      initialUrl: `/my-foods/edit?id=${sauce.id}`,
    });
    await app.pressControl('Delete');
    await app.answerAlert('Delete');

    expect(await app.readDatabase(listCustomFoods)).toEqual([]);
    expect(await listTodayPortions(app)).toEqual([[[sauce.id, 100]]]);
  });
});
