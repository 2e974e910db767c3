import { createTestMeal, createTestSymptom } from '../../test/support/protocol-fixtures';
import { compareWeeks, getRecentWeekRange, getWeekNumber } from './elimination';

const TODAY = '2026-06-21';

function createWeekEntries(severities) {
  return {
    meals: [],
    symptoms: severities.map((severity, index) => createTestSymptom(index * 24, severity)),
  };
}

test.each([
  ['2026-06-10', 1],
  ['2026-06-21', 1],
  ['2026-06-22', 2],
  ['2026-07-20', 6],
])('%s is in week %d of a phase that started on 2026-06-15', (date, expected) => {
  expect(getWeekNumber('2026-06-15', date)).toBe(expected);
});

test.each([
  ['2026-06-21', null],
  ['2026-06-23', { startDate: '2026-06-22', endDate: '2026-06-23' }],
  ['2026-07-20', { startDate: '2026-07-14', endDate: '2026-07-20' }],
])('the recent week on %s excludes the first week', (today, expected) => {
  expect(getRecentWeekRange('2026-06-15', today)).toEqual(expected);
});

test('a week averages the daily maxima of the logged days only', () => {
  const symptoms = [createTestSymptom(0, 2), createTestSymptom(1, 6), createTestSymptom(72, 3)];
  expect(compareWeeks({ meals: [], symptoms }, null, TODAY).firstWeek).toEqual({
    meanSeverity: 4.5,
    loggedDayCount: 2,
  });
});

test('a past day with a meal and no symptom counts as 0', () => {
  const entries = { meals: [createTestMeal('lunch', { hour: 24 })], symptoms: [createTestSymptom(0, 6)] };
  expect(compareWeeks(entries, null, TODAY).firstWeek).toEqual({ meanSeverity: 3, loggedDayCount: 2 });
});

test('today does not count until it has a symptom entry', () => {
  const entries = { meals: [createTestMeal('breakfast')], symptoms: [] };
  expect(compareWeeks(entries, null, '2026-06-15').firstWeek.meanSeverity).toBeNull();
});

test.each([
  [[4, 4, 4], 'lower'],
  [[4, 5, 5], 'similar'],
  [[6, 6, 6], 'higher'],
  [[0, 0], 'unknown'],
  [[], 'unknown'],
])('recent severities %j against a first week of 5 are %s', (severities, expected) => {
  expect(compareWeeks(createWeekEntries([5, 5, 5]), createWeekEntries(severities), TODAY).trend).toBe(
    expected,
  );
});
