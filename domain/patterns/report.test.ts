import { buildFoodSnapshot, buildItem, buildMeal, buildSymptom } from '../../test/support/factories';
import { DEFAULT_LIMITS_G } from '../budget';
import { createLoadSeries, createSeveritySeries } from './chart-series';
import { getFindingDetails } from './finding-details';
import { describeFinding, describeUncomparedSubgroups } from './finding-text';
import { summarizePhases } from './phase-summary';
import { createPatternReport } from './report';

const ONION = buildFoodSnapshot({ name: 'Onion', amountsG: { fructan: 2 } });
const RICE = buildFoodSnapshot({ name: 'Rice' });
const PHASES = [{ id: 'first', kind: 'elimination', startedAt: '2026-03-01', endedAt: null }];

function getTime(day, hour, minute = 0) {
  return new Date(2026, 2, day, hour, minute);
}

function buildLunch(day, food) {
  return buildMeal(getTime(day, 12), [buildItem(food)]);
}

/** Covers 1 to 14 March, at 18:00 on the 14th. */
function createReport(meals, symptoms = []) {
  const range = { startDate: '2026-03-01', endDate: '2026-03-14' };
  return createPatternReport(
    { range, meals, symptoms, phases: PHASES, healthDays: [] },
    DEFAULT_LIMITS_G,
    getTime(14, 18),
  );
}

/** Onion on the 1st to 3rd and rice on the 4th to 7th. */
const WEEK_OF_MEALS = [1, 2, 3, 4, 5, 6, 7].map((day) => buildLunch(day, day <= 3 ? ONION : RICE));

describe("a day's severity", () => {
  test('includes a symptom exactly 24 hours after a meal', () => {
    expect(createReport([buildLunch(1, RICE)], [buildSymptom(getTime(2, 12), 6)]).days[0].maxSeverity).toBe(
      6,
    );
  });

  test('excludes symptoms before the first meal and more than 24 hours after the last', () => {
    const symptoms = [buildSymptom(getTime(1, 11), 6), buildSymptom(getTime(2, 12, 1), 6)];
    expect(createReport([buildLunch(1, RICE)], symptoms).days[0].maxSeverity).toBeNull();
  });

  test('is the maximum after any of its meals', () => {
    const meals = [buildLunch(1, RICE), buildMeal(getTime(1, 20), [buildItem(RICE)])];
    const symptoms = [buildSymptom(getTime(1, 13), 3), buildSymptom(getTime(2, 19), 7)];
    expect(createReport(meals, symptoms).days[0].maxSeverity).toBe(7);
  });
});

describe('findings', () => {
  test('need seven logged days', () => {
    expect(createReport(WEEK_OF_MEALS.slice(0, 6)).findings).toEqual([]);
  });

  test('say which days were left out and why', () => {
    const mealWithoutItems = buildMeal(getTime(9, 12), []);
    const report = createReport([
      ...WEEK_OF_MEALS,
      buildLunch(8, null),
      mealWithoutItems,
      buildLunch(14, ONION),
    ]);
    expect(getFindingDetails(report, report.findings[0]).excludedDayCounts).toEqual({
      withoutMeal: 4,
      windowOpen: 1,
      unclassified: 2,
    });
  });

  test('list the foods that added most on the days above the limit', () => {
    const report = createReport(WEEK_OF_MEALS);
    expect(getFindingDetails(report, report.findings[0]).contributions).toMatchObject([
      { label: 'Onion', amountG: 6 },
    ]);
  });

  test.each([
    [[buildSymptom(getTime(1, 13), 6)], '2.0 higher'],
    [[buildSymptom(getTime(5, 13), 6)], '1.5 lower'],
    [[], 'no higher or lower'],
  ])('state the direction of the difference %#', (symptoms, expectedChange) => {
    expect(describeFinding(createReport(WEEK_OF_MEALS, symptoms).findings[0])).toBe(
      `Average severity was ${expectedChange} on days with fructan load above budget (n=3\u00a0days).`,
    );
  });

  test('give way to a note when a subgroup is above budget nearly every day', () => {
    const report = createReport(
      [1, 2, 3, 4, 5, 6, 7].map((day) => buildLunch(day, day === 1 ? RICE : ONION)),
    );
    expect(describeUncomparedSubgroups(report.uncomparedSubgroups)).toContain(
      'Nearly every day was above budget for fructans, so there is nothing to compare.',
    );
  });
});

describe('the chart', () => {
  test('has a gap for a day without entries and 0 for a day with only meals', () => {
    expect(createSeveritySeries(createReport([buildLunch(2, RICE)]).days).values.slice(0, 3)).toEqual([
      null,
      0,
      null,
    ]);
  });

  test('has no severity for a day whose 24 hours are running without a symptom', () => {
    expect(createSeveritySeries(createReport([buildLunch(14, RICE)]).days).values.at(-1)).toBeNull();
  });

  test('names the days of unknown load in its text summary', () => {
    const { days } = createReport([buildLunch(1, RICE), buildLunch(2, null)]);
    expect(createLoadSeries(days, 'fructan', 0.3).summary).toContain('Unknown on 1 day.');
  });

  test('has no load for a day with only a symptom', () => {
    const { days } = createReport([], [buildSymptom(getTime(1, 9), 4)]);
    expect(createLoadSeries(days, 'fructan', 0.3).values[0]).toBeNull();
  });
});

describe('a phase summary', () => {
  test('averages the worst severity of each logged day', () => {
    const symptoms = [buildSymptom(getTime(1, 9), 2), buildSymptom(getTime(1, 15), 6, { type: 'gas' })];
    expect(summarizePhases(createReport([buildLunch(2, RICE)], symptoms))).toMatchObject([
      { loggedDayCount: 2, symptomDayCount: 1, meanSeverity: 3, maxSeverity: 6 },
    ]);
  });

  test('counts a symptom type once a day', () => {
    const symptoms = [getTime(1, 9), getTime(1, 15), getTime(2, 9)].map((time) => buildSymptom(time, 3));
    expect(summarizePhases(createReport([], symptoms))[0].symptomTypes).toEqual([
      { type: 'bloating', dayCount: 2 },
    ]);
  });

  test('counts stool forms by band', () => {
    const symptoms = [1, 2, 3, 4, 5, 6, 7].map((stoolForm) => buildSymptom(getTime(1, 9), 1, { stoolForm }));
    expect(summarizePhases(createReport([], symptoms))[0].stoolCounts).toEqual([2, 3, 2]);
  });
});
