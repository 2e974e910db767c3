import { subDays } from 'date-fns/subDays';
import { fireEvent, screen } from 'expo-router/testing-library';
import { saveMeal } from '../../db/repositories/meals';
import { updateSettings } from '../../db/repositories/settings';
import { saveSymptom } from '../../db/repositories/symptoms';
import { saveToleranceNote } from '../../db/repositories/tolerance-notes';
import { HEALTH_TYPES } from '../../domain/settings';
import { buildFoodSnapshot, buildItem, buildMeal, buildSymptom } from '../support/factories';
import { renderApp } from '../support/render-app';

const ONION = buildFoodSnapshot({ name: 'Onion', amountsG: { fructan: 2 } });
const RICE = buildFoodSnapshot({ name: 'Rice' });

/** Logs `dayCount` days that end on Wednesday 6 January. Every third has onion and severity 6, the rest 1. */
function renderDiary({ dayCount, hasHealth = false, ...options }) {
  async function seedDatabase(queries) {
    for (let index = 0; index < dayCount; index += 1) {
      const hasOnion = index % 3 === 0;
      await saveMeal(
        queries,
        buildMeal(subDays(new Date(2027, 0, 6, 12), index), [buildItem(hasOnion ? ONION : RICE)]),
      );
      await saveSymptom(
        queries,
        buildSymptom(subDays(new Date(2027, 0, 6, 15), index), hasOnion ? 6 : 1, { stoolForm: 6 }),
      );
    }
    if (hasHealth) await updateSettings(queries, { healthEnabled: true, healthTypes: [...HEALTH_TYPES] });
    await saveToleranceNote(queries, {
      id: 'note',
      subgroup: 'lactose',
      text: 'Milk in tea is fine',
      createdAt: 0,
    });
  }
  return renderApp({ initialUrl: '/patterns', phaseStartedAt: '2026-12-01', seedDatabase, ...options });
}

function queryOverlayChips() {
  return screen.queryAllByRole('checkbox', { name: /^(Sleep|HRV|Exercise)$/ });
}

describe('acceptance checks', () => {
  test('9: five logged days are not enough entries', async () => {
    await renderDiary({ dayCount: 5 });
    expect(await screen.findByText('Not enough entries yet.')).toBeOnTheScreen();
    expect(screen.getByText(/after 2 more days/)).toBeOnTheScreen();
  });

  test('10: with Health refused there are no overlays, and Settings shows "Not permitted"', async () => {
    const app = await renderDiary({
      dayCount: 21,
      initialUrl: '/settings',
      conditions: { isPermissionDenied: true },
    });
    await app.pressControl('Connect Health');
    expect(await screen.findAllByText('Not permitted')).toHaveLength(4);

    await app.pressControl(/^Patterns/);
    expect(await screen.findByText('Worst symptom, 0–10')).toBeOnTheScreen();
    expect(queryOverlayChips()).toHaveLength(0);
  });
});

describe('findings', () => {
  test('a link that stands out has the sentence and the clinician note', async () => {
    await renderDiary({ dayCount: 21 });
    expect(
      await screen.findByText(
        'Average severity was 5.0 higher on days with fructan load above budget (n=7 days).',
      ),
    ).toBeOnTheScreen();
    for (const text of ['Possible link · Fructans', 'Stands out', 'Discuss with your clinician.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a card opens its foods and the days left out', async () => {
    const app = await renderDiary({ dayCount: 21 });
    await app.pressControl('See the days: Fructans');
    expect(await screen.findByText('Onion')).toBeOnTheScreen();
    expect(screen.getByText('No meal logged: 9 days')).toBeOnTheScreen();
  });

  test('a finding offers a challenge', async () => {
    const app = await renderDiary({ dayCount: 21, initialUrl: '/finding/fructan?days=30' });
    await app.pressControl('Check with a challenge');
    expect(app.getPathname()).toBe('/challenge/new');
  });

  test('a shorter range compares only its own days', async () => {
    const app = await renderDiary({ dayCount: 21 });
    await app.pressControl('14 days');
    expect(await screen.findByText(/\(n=4 days\)/)).toBeOnTheScreen();
  });

  test('a changed budget shows on return to the tab', async () => {
    const app = await renderDiary({ dayCount: 21 });
    await app.pressControl(/^Settings/);
    await app.pressControl(/budgets/i);
    await app.enterText('Fructans, in grams', '5');
    await app.pressControl(/^Save/);
    await app.pressControl(/^Patterns/);
    expect(await screen.findByText('Fructans · budget 5 g')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('has a text summary', async () => {
    await renderDiary({ dayCount: 21 });
    const name = 'Fructans by day. Above the 0.3 g budget on 7 of 21 days with meals. Highest 2 g.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('a touched day shows its values and leads to that day', async () => {
    const app = await renderDiary({ dayCount: 21 });
    await fireEvent(await screen.findByTestId('pattern-chart'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    const touchArea = screen.getByTestId('pattern-chart-touch-area', { includeHiddenElements: true });
    await fireEvent(touchArea, 'responderRelease', { nativeEvent: { locationX: 245 } });
    await app.pressControl(/Sun 3 Jan.*Worst 6 within 24 h\s+Fructans 2 g/s);
    expect(app.getPathname()).toBe('/');
    expect(await screen.findByText(/Onion/)).toBeOnTheScreen();
  });
});

describe('Health', () => {
  test('an overlay has its own scale', async () => {
    const app = await renderDiary({ dayCount: 21, hasHealth: true });
    await app.pressControl('Sleep', 'checkbox');
    expect(screen.getByText(/^Sleep, \d+–\d+ h$/)).toBeOnTheScreen();
  });

  test('turning a type off removes its overlay', async () => {
    const app = await renderDiary({ dayCount: 21, hasHealth: true });
    await app.findControl('Sleep', 'checkbox');
    await app.pressControl(/^Settings/);
    await app.toggleSwitch('Sleep');
    await app.pressControl(/^Patterns/);
    await app.findControl('HRV', 'checkbox');
    expect(screen.queryByRole('checkbox', { name: 'Sleep' })).toBeNull();
  });

  test('permission revoked in the background hides the overlays on return', async () => {
    const app = await renderDiary({ dayCount: 21, hasHealth: true });
    await app.findControl('Sleep', 'checkbox');
    await app.setConditions({ isPermissionDenied: true });
    await app.resumeAt(new Date(2027, 0, 8, 12, 31));
    expect(queryOverlayChips()).toHaveLength(0);
  });

  test('a hidden denial shows "Not permitted, or no data" and where to check', async () => {
    const app = await renderDiary({ dayCount: 0, initialUrl: '/settings' });
    Object.assign(app.services.healthSource, {
      getAccess: async () => 'undisclosed',
      readDailyValues: async () => [],
    });
    await app.toggleSwitch('Sleep');
    expect(await screen.findByText('Not permitted, or no data')).toBeOnTheScreen();
    expect(screen.getByText(/In the Health app/)).toBeOnTheScreen();
  });

  test('is not read while Patterns is not focused', async () => {
    const app = await renderDiary({ dayCount: 21, hasHealth: true });
    await app.pressControl(/^Today/);
    const refresh = jest.spyOn(app.services.healthCache, 'refresh');
    await app.resumeAt(new Date(2027, 0, 9, 8));
    expect(refresh).not.toHaveBeenCalled();
  });

  test('connecting at first run turns every type on', async () => {
    const app = await renderApp({ phase: null });
    for (const name of ['I understand', 'Continue', 'Connect Health']) await app.pressControl(name);
    await app.pressControl(/^Settings/);
    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});

test('the appointment summary shows the period, symptoms, stool forms, links and notes', async () => {
  const app = await renderDiary({ dayCount: 21 });
  await app.pressControl('Appointment summary');
  for (const text of [
    '17 Dec 2026 to 8 Jan 2027',
    /^Days with bloating:\s21$/,
    /5\.0 higher/,
    'Milk in tea is fine',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/^Loose\s6–7: 21$/)).toBeOnTheScreen();
});
