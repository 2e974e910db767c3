import { act, screen } from 'expo-router/testing-library';
import { saveMeal } from '../../db/repositories/meals';
import { getLimits } from '../../db/repositories/settings';
import { listToleranceNotes, saveToleranceNote } from '../../db/repositories/tolerance-notes';
import { buildItem, buildMeal } from '../support/factories';
import { getJanuaryDate, logDose, renderProtocol, seedChallenge } from '../support/protocol-app';
import { renderApp } from '../support/render-app';

const GARLIC = { subgroup: 'fructan', fructanSource: 'garlic' };

describe('personalisation', () => {
  const doseDates = [1, 2, 3].map((day) => getJanuaryDate(day));
  const seedNote = (queries) =>
    saveToleranceNote(queries, { id: 'note', subgroup: null, text: 'First', createdAt: 0 });

  test('a budget stays as it is without confirmation', async () => {
    const seedDatabase = (queries) => seedChallenge(queries, { doseDates, outcome: 'tolerated' });
    const app = await renderProtocol({ phase: 'personalisation', seedDatabase });
    await app.pressControl('Raise budget for lactose');
    await app.answerAlert('Cancel');

    expect((await app.readDatabase(getLimits)).lactose).toBe(1);
  });

  test.each([
    ['garlic', 1],
    ['bread-white', 0],
  ])('the amount sheet of %s shows a garlic result %d times', async (foodId, expectedCount) => {
    const seedDatabase = (queries) =>
      seedChallenge(queries, { target: GARLIC, doseDates, outcome: 'tolerated' });
    const app = await renderProtocol({ initialUrl: `/food/${foodId}`, seedDatabase });
    await app.findControl('Add to meal');

    expect(screen.queryAllByText(/You tolerated up to 3 g garlic/)).toHaveLength(expectedCount);
  });

  test('a note can be edited', async () => {
    const app = await renderProtocol({ seedDatabase: seedNote });
    await app.pressControl(/^First/);
    await app.enterText('Note', 'Second');
    await app.pressControl('GOS', 'radio');
    await app.pressControl('Save note');

    expect(await app.readDatabase(listToleranceNotes)).toMatchObject([{ text: 'Second', subgroup: 'gos' }]);
  });

  test('a deleted note comes back with Undo', async () => {
    const app = await renderProtocol({ seedDatabase: seedNote });
    await app.pressControl(/^First/);
    await app.pressControl('Delete note');
    expect(screen.queryByText('First')).toBeNull();
    await app.pressControl('Undo');

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});

test('a dose meal without its test food is not shown as tolerated', async () => {
  async function seedDatabase(queries) {
    await seedChallenge(queries);
    await saveMeal(queries, buildMeal(getJanuaryDate(2), [buildItem(null)], { challengeDayId: 'seeded-1' }));
  }
  await renderProtocol({ seedDatabase });

  expect(await screen.findByText('Not counted')).toBeOnTheScreen();
  expect(screen.queryByText('Tolerated')).toBeNull();
});

describe('reminders', () => {
  function listTriggers(app) {
    return app.services.reminders.listScheduledReminders().map(({ trigger }) => trigger);
  }

  async function renderWithDoseReminder() {
    const app = await renderProtocol({
      initialUrl: '/settings',
      now: getJanuaryDate(8, 7),
      seedDatabase: seedChallenge,
    });
    await app.toggleSwitch('Challenge dose');
    await app.pressControl('Protocol');
    return app;
  }

  test('the check-in is scheduled at the chosen time', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.toggleSwitch('Evening check-in');
    await app.pressControl('Check-in time: 20:00');
    await app.pickDateTime(getJanuaryDate(8, 21, 15));

    expect(listTriggers(app)).toEqual([{ type: 'daily', hour: 21, minute: 15 }]);
  });

  test('logging the dose moves its reminder to the next day', async () => {
    const app = await renderWithDoseReminder();
    expect(listTriggers(app)[0].epochMs).toBe(getJanuaryDate(8, 9, 0).getTime());
    await logDose(app);

    expect(listTriggers(app)[0].epochMs).toBe(getJanuaryDate(9, 9, 0).getTime());
  });

  test('stopping the challenge cancels its reminders', async () => {
    const app = await renderWithDoseReminder();
    await app.pressControl('Stop challenge');
    await app.answerAlert('Stop challenge');

    expect(listTriggers(app)).toEqual([]);
  });

  test.each(['/', '/budgets'])('a dose reminder pressed on %s opens the Protocol tab', async (initialUrl) => {
    const app = await renderApp({ initialUrl });
    await act(async () => app.services.reminders.pressReminder('dose'));
    await app.flushUpdates();

    expect(app.getPathname()).toBe('/protocol');
  });

  test('a check-in reminder opens today, also when a past day was in view', async () => {
    const app = await renderApp();
    await app.pressControl(/^Thursday 7 January/);
    expect(screen.queryByText('Nothing logged today.')).toBeNull();
    await act(async () => app.services.reminders.pressReminder('checkIn'));

    expect(await screen.findByText('Nothing logged today.')).toBeOnTheScreen();
  });

  test('deleting all data cancels the reminders', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.toggleSwitch('Evening check-in');
    await app.pressControl(/^Delete all data/);
    await app.enterText(/DELETE/, 'DELETE');
    await app.pressControl(/^Delete (all data|everything)/);

    expect(listTriggers(app)).toEqual([]);
  });

  test('denied permission is explained and schedules nothing', async () => {
    const app = await renderApp({ initialUrl: '/settings', conditions: { isPermissionDenied: true } });
    await app.toggleSwitch('Evening check-in');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(listTriggers(app)).toEqual([]);
  });
});
