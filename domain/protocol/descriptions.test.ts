import {
  createTestDose,
  createTestFood,
  createTestMeal,
  createTestProgress,
  createTestSymptom,
} from '../../test/support/protocol-fixtures';
import { describeConfounders, describeDay, describeStartDateError } from './descriptions';

const ONION = createTestFood('Onion, raw', { fructan: 2 });

test.each([
  [5, [createTestSymptom(2, 2)], 'Yesterday · worst so far\u00a02'],
  [25, [], 'Yesterday'],
  [25, [createTestSymptom(2, 0)], 'Yesterday · worst\u00a00'],
])('describeDay at hour %d with %j', (hour, symptoms, expected) => {
  const challenge = createTestProgress({ meals: [createTestDose(1)], symptoms, hour });
  expect(describeDay(challenge, challenge.days[0], '2026-06-16')).toBe(expected);
});

test.each([
  [null, { meals: [createTestDose(2)] }],
  [
    'Hard to read: you had symptoms in the 24 hours before.',
    { meals: [createTestDose(2)], symptoms: [createTestSymptom(40, 4)] },
  ],
  [
    'Hard to read: that day had other high foods (onion).',
    { meals: [createTestDose(2), createTestMeal('lunch', { hour: 50, food: ONION })] },
  ],
  [
    'Hard to read: its time is before an earlier day’s dose.',
    { meals: [createTestDose(1), createTestDose(2, { hour: -48 })] },
  ],
  [
    'Hard to read: the next dose was less than 24 hours later.',
    { meals: [createTestDose(2), createTestDose(3, { hour: 66 })], symptoms: [createTestSymptom(68, 6)] },
  ],
  [null, { meals: [createTestDose(2), createTestDose(3, { hour: 66 })] }],
  [
    'This meal no longer has the test food, so it does not count as a dose.',
    { meals: [createTestDose(2, { food: ONION })] },
  ],
])('describeConfounders returns %j', (expected, entries) => {
  const challenge = createTestProgress(entries);
  expect(describeConfounders(challenge, challenge.days[1])).toBe(expected);
});

test.each([
  ['2026-06-09', 'Elimination began on 10 Jun. Choose that day or later, or edit its start date first.'],
  ['2026-06-10', undefined],
  ['2026-06-15', undefined],
  ['2026-06-16', 'Choose 15 Jun or earlier.'],
])('describeStartDateError for %s returns %j', (startedAt, expected) => {
  const previousPhase = { kind: 'elimination', startedAt: '2026-06-10' };
  expect(
    describeStartDateError(startedAt, { previousPhase, latestDate: '2026-06-15', today: '2026-06-15' }),
  ).toBe(expected);
});
