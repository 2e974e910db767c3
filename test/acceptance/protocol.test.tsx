import { fireEvent, screen } from 'expo-router/testing-library';
import { listLatestMeals } from '../../db/repositories/meals';
import { listPhases } from '../../db/repositories/phases';
import { getLimits } from '../../db/repositories/settings';
import { saveSymptom } from '../../db/repositories/symptoms';
import { buildSymptom } from '../support/factories';
import {
  getJanuaryDate,
  listChallenges,
  logDose,
  renderProtocol,
  seedChallenge,
} from '../support/protocol-app';
import { renderApp } from '../support/render-app';

async function saveBloating(app, severity) {
  await app.pressControl('Bloating');
  await fireEvent(screen.getByLabelText('Severity'), 'valueChange', severity);
  await app.pressControl('Save');
}

async function changePhase(app, label) {
  await app.pressControl('Change phase');
  await app.pressControl(new RegExp(`^${label}`), 'radio');
  await app.pressControl(`Start ${label}`);
}

describe('acceptance checks', () => {
  test('severity 5 two hours after the first lactose dose gives day 1 the result symptoms', async () => {
    const app = await renderProtocol();
    await app.pressControl('Start challenge');
    await app.pressControl('Start now');
    await logDose(app);
    await app.resumeAt(getJanuaryDate(8, 14));
    await app.pressControl('Log symptom');
    await saveBloating(app, 5);

    expect(await app.findControl('Day 1, 125 g milk, Today · worst 5, Symptoms')).toBeOnTheScreen();
    expect(screen.getByText('Lactose: consider stopping')).toBeOnTheScreen();
  });

  test('a second challenge is blocked with an explanation', async () => {
    const app = await renderProtocol({ seedDatabase: seedChallenge });
    await app.pressControl('New challenge');

    expect(await app.findControl('Start now')).toBeDisabled();
    expect(screen.getByText('One challenge at a time')).toBeOnTheScreen();
  });

  test('a journey through all three phases ends with a raised budget and a note', async () => {
    const app = await renderApp({ phaseStartedAt: '2026-12-01' });
    await app.pressControl(/Elimination · week 6: time to review/);
    await app.pressControl('Start reintroduction');
    await app.pressControl('Start Reintroduction');
    await app.answerAlert('Change phase');

    await app.pressControl('Start challenge');
    await app.pressControl('Start now');
    for (const day of [8, 9, 11]) {
      await app.resumeAt(getJanuaryDate(day, 13));
      await logDose(app);
    }
    await app.resumeAt(getJanuaryDate(11, 18));
    await app.pressControl('Log symptom');
    await saveBloating(app, 6);
    await app.pressControl('Record outcome');
    expect(await app.findControl(/Partly tolerated \(suggested\)/)).toBeChecked();
    await app.pressControl('Save outcome');
    expect(screen.getByText('Take a break, then test excess fructose on 15 Jan')).toBeOnTheScreen();

    await changePhase(app, 'Personalisation');
    await app.answerAlert('Change phase');
    expect(screen.getByText('Milk · up to 250 g')).toBeOnTheScreen();
    await app.pressControl('Raise budget for lactose');
    await app.answerAlert('Raise budget');
    await app.pressControl('Add a tolerance note');
    await app.enterText('Note', 'One glass is fine');
    await app.pressControl('Save note');

    const [{ toleratedDose }] = await listChallenges(app);
    expect((await app.readDatabase(getLimits)).lactose).toBeCloseTo(Math.min(toleratedDose.amountG, 10), 1);
    expect(screen.getByText('One glass is fine')).toBeOnTheScreen();
    expect((await app.readDatabase(listPhases)).map(({ endedAt }) => endedAt)).toEqual([
      '2027-01-08',
      '2027-01-11',
      null,
    ]);
  });
});

describe('phases', () => {
  test('a phase can start in the past', async () => {
    const app = await renderProtocol();
    await app.pressControl('Change phase');
    await app.pressControl(/^Personalisation/, 'radio');
    await app.pressControl('Start date: Today');
    await app.pickDateTime(getJanuaryDate(2));
    await app.pressControl('Start Personalisation');
    await app.answerAlert('Change phase');

    expect(screen.getByText('from 2 Jan')).toBeOnTheScreen();
  });

  test('an earlier start date changes the elimination week', async () => {
    const app = await renderApp({ initialUrl: '/protocol' });
    await app.pressControl('I started earlier');
    await app.pressControl('Elimination: 8 Jan 2027');
    await app.pickDateTime(new Date(2026, 11, 20));
    await app.pressControl('Done');

    expect(screen.getByText('Week 3 of 2–6')).toBeOnTheScreen();
  });

  test('the week 6 review advises the clinician when symptoms have not eased', async () => {
    async function seedDatabase(queries) {
      for (const day of [1, 2, 3]) {
        await saveSymptom(queries, buildSymptom(new Date(2026, 11, day, 12), 5));
        await saveSymptom(queries, buildSymptom(getJanuaryDate(day + 4), 5));
      }
    }
    await renderApp({ initialUrl: '/protocol', phaseStartedAt: '2026-12-01', seedDatabase });

    expect(await screen.findByText(/See your clinician before going on/)).toBeOnTheScreen();
  });

  test.each([
    ['Stop and change phase', 'stopped'],
    ['Cancel', 'active'],
  ])('answering "%s" to a phase change leaves the challenge %s', async (answer, status) => {
    const app = await renderProtocol({ seedDatabase: seedChallenge });
    await changePhase(app, 'Elimination');
    await app.answerAlert(answer);

    expect(await listChallenges(app)).toMatchObject([{ status }]);
  });

  test('starting a challenge from a link during elimination starts reintroduction', async () => {
    const app = await renderProtocol({ initialUrl: '/challenge/new?subgroup=fructan', phase: 'elimination' });
    await app.pressControl('Start now');
    await app.answerAlert('Change phase');

    expect(await screen.findByText('Wheat fructans, day 1: 75 g cooked pasta')).toBeOnTheScreen();
    expect((await app.readDatabase(listPhases)).at(-1).kind).toBe('reintroduction');
  });
});

describe('challenges', () => {
  test('a dietitian’s food and doses can be planned and started later', async () => {
    const app = await renderProtocol();
    await app.pressControl('New challenge');
    await app.enterText('Test food', 'Farm shake');
    await app.enterText('Day 1', '62,5');
    await app.pressControl('Plan for later');
    await app.pressControl('Start challenge');
    await app.pressControl('Start now');

    expect(await listChallenges(app)).toMatchObject([
      { status: 'active', testFood: 'Farm shake', food: null, days: [{ plannedDoseG: 62.5 }, {}, {}] },
    ]);
  });

  test('another fructan source replaces the suggested food, also after a dose was edited', async () => {
    const app = await renderProtocol({ initialUrl: '/challenge/new?subgroup=fructan&source=wheat' });
    await app.enterText('Day 1', '50');
    await app.pressControl('Garlic');
    await app.pressControl('Start now');

    expect(await listChallenges(app)).toMatchObject([
      { fructanSource: 'garlic', testFood: 'Garlic', days: [{ plannedDoseG: 1 }, {}, {}] },
    ]);
  });

  test('a dose below 1 g is refused beside its field', async () => {
    const app = await renderProtocol({ initialUrl: '/challenge/new' });
    await app.enterText('Day 1', '0.5');
    await app.pressControl('Start now');

    expect(screen.getByText('1–2000 g')).toBeOnTheScreen();
    expect(await listChallenges(app)).toEqual([]);
  });

  test('recent symptoms give advice and do not block the start', async () => {
    const seedDatabase = (queries) => saveSymptom(queries, buildSymptom(getJanuaryDate(8, 9), 6));
    const app = await renderProtocol({ initialUrl: '/challenge/new', seedDatabase });

    expect(await app.findControl('Start now')).toBeEnabled();
    expect(screen.getByText('It may help to wait')).toBeOnTheScreen();
  });

  test('a dose gives no warning haptic', async () => {
    const app = await renderProtocol({ seedDatabase: seedChallenge });
    await logDose(app);

    expect(app.services.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('a pending day becomes tolerated when 24 hours have passed', async () => {
    const app = await renderProtocol({
      seedDatabase: (queries) => seedChallenge(queries, { doseDates: [getJanuaryDate(8, 9)] }),
    });
    expect(await app.findControl(/^Day 1.*Pending$/)).toBeOnTheScreen();
    await app.resumeAt(getJanuaryDate(9, 10));

    expect(await app.findControl(/^Day 1.*Tolerated$/)).toBeOnTheScreen();
    expect(screen.getByText('No symptoms logged.')).toBeOnTheScreen();
  });

  test('a symptom added to a finished day counts for that day', async () => {
    const app = await renderProtocol({
      seedDatabase: (queries) => seedChallenge(queries, { doseDates: [getJanuaryDate(5)] }),
    });
    await app.pressControl('Add one symptom to day 1');
    await saveBloating(app, 7);

    expect(await app.findControl(/^Day 1.*worst 7, Symptoms$/)).toBeOnTheScreen();
  });

  test('editing the portion and day of a dose updates its result', async () => {
    async function seedDatabase(queries) {
      await seedChallenge(queries, { doseDates: [getJanuaryDate(8, 9)] });
      await saveSymptom(queries, buildSymptom(getJanuaryDate(8, 11), 5));
    }
    const app = await renderProtocol({ seedDatabase });
    await app.pressControl(/^Day 1.*Symptoms$/);
    await app.pressControl(/^Edit/);
    await app.enterText(/^Portion of/, '200');
    await app.pressControl(/^Time:/);
    await app.pickDateTime(getJanuaryDate(7, 9));
    await app.pressControl('Save meal');

    const [{ days }] = await listChallenges(app);
    expect(days[0]).toMatchObject({ result: 'ok', dose: { eatenG: 200 } });
  });

  test('stopping after a dose asks for the outcome', async () => {
    const app = await renderProtocol({
      seedDatabase: (queries) => seedChallenge(queries, { doseDates: [getJanuaryDate(5)] }),
    });
    await app.pressControl('Stop challenge');
    await app.answerAlert('Stop challenge');
    await app.pressControl(/^Partly tolerated/, 'radio');
    await app.pressControl('Save outcome');

    expect(await listChallenges(app)).toMatchObject([{ status: 'stopped', outcome: 'partial' }]);
  });

  test('repeating a challenge keeps the first', async () => {
    const seedDatabase = (queries) => seedChallenge(queries, { outcome: 'not_tolerated' });
    const app = await renderProtocol({ initialUrl: '/challenge/seeded', seedDatabase });
    await app.pressControl('Repeat');
    await app.pressControl('Start now');

    expect(await listChallenges(app)).toMatchObject([{ status: 'completed' }, { status: 'active' }]);
  });

  test('deleting a challenge keeps its meal', async () => {
    const app = await renderProtocol({
      seedDatabase: (queries) => seedChallenge(queries, { doseDates: [getJanuaryDate(5)] }),
    });
    await app.pressControl('Details');
    await app.pressControl('Delete challenge');
    await app.answerAlert('Delete');

    expect(await app.readDatabase((queries) => listLatestMeals(queries, 5))).toMatchObject([
      { challengeDayId: null },
    ]);
    expect(app.getPathname()).toBe('/protocol');
  });
});
