import { CHALLENGE_PRESETS } from '../../constants/challenge-presets';
import { createTestDose, createTestProgress, createTestSymptom } from '../../test/support/protocol-fixtures';
import { getNextStep } from './next-step';

const ALL_DOSES = [1, 2, 3].map((dayNumber) => createTestDose(dayNumber));

function getStep(kind, challenges, today = '2026-06-15') {
  return getNextStep({ id: 'phase', kind, startedAt: '2026-06-01', endedAt: null }, challenges, today);
}

test.each([
  ['2026-07-05', 'continueElimination'],
  ['2026-07-06', 'reviewElimination'],
])('elimination from 2026-06-01 on %s gives %s', (today, expected) => {
  expect(getStep('elimination', [], today).kind).toBe(expected);
});

test('reintroduction suggests the first untested target', () => {
  const lactoseResult = createTestProgress({ status: 'completed', outcome: 'tolerated' });
  expect(getStep('reintroduction', [lactoseResult]).target.subgroup).toBe('fructose');
});

test('a planned challenge comes before the suggested plan', () => {
  const planned = createTestProgress({ status: 'planned', subgroup: 'gos' });
  expect(getStep('reintroduction', [planned])).toMatchObject({
    plannedId: 'challenge',
    target: { subgroup: 'gos' },
  });
});

test.each([
  ['2026-06-15', '2026-06-16'],
  ['2026-06-20', '2026-06-20'],
])('after a dose on 2026-06-15, on %s the next is due on %s', (today, dueDate) => {
  const challenge = createTestProgress({ meals: [createTestDose(1)], hour: 1 });
  expect(getStep('reintroduction', [challenge], today)).toMatchObject({
    kind: 'logDose',
    day: { dayNumber: 2 },
    dueDate,
  });
});

test('symptoms suggest stopping', () => {
  const challenge = createTestProgress({ meals: [createTestDose(1)], symptoms: [createTestSymptom(2, 5)] });
  expect(getStep('reintroduction', [challenge]).kind).toBe('considerStopping');
});

test.each([
  [100, 'awaitResult'],
  [120, 'recordOutcome'],
])('with the last dose at hour 96, hour %d gives %s', (hour, expected) => {
  expect(getStep('reintroduction', [createTestProgress({ meals: ALL_DOSES, hour })]).kind).toBe(expected);
});

test.each([
  ['2026-06-18', '2026-06-19'],
  ['2026-06-19', null],
])('after a last dose on 2026-06-15, on %s resumeDate is %s', (today, expected) => {
  const challenge = createTestProgress({ status: 'stopped', meals: [createTestDose(1)] });
  expect(getStep('reintroduction', [challenge], today).resumeDate).toBe(expected);
});

test('nine results lead to personalisation', () => {
  const results = CHALLENGE_PRESETS.map(({ subgroup, fructanSource }) =>
    createTestProgress({ subgroup, fructanSource, status: 'completed', outcome: 'partial' }),
  );
  expect(getStep('reintroduction', results).kind).toBe('startPersonalisation');
});

test('personalisation does not ask for the untested targets', () => {
  expect(getStep('personalisation', []).kind).toBe('keepNotes');
});
