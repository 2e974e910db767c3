import {
  createTestDose,
  createTestFood,
  createTestMeal,
  createTestProgress,
  createTestSymptom,
  MILK,
} from '../../test/support/protocol-fixtures';
import { findNextDay, suggestOutcome } from './progress';

const ALL_DOSES = [1, 2, 3].map((dayNumber) => createTestDose(dayNumber));
const ONION = createTestFood('onion', { fructan: 2 });

function getFirstDay(options) {
  return createTestProgress({ meals: [createTestDose(1)], ...options }).days[0];
}

describe('a day result', () => {
  test('is symptoms as soon as severity 4 is logged', () => {
    expect(getFirstDay({ symptoms: [createTestSymptom(2, 4)], hour: 2 }).result).toBe('symptoms');
  });

  test('is pending with the maximum severity until 24 hours have passed', () => {
    const symptoms = [createTestSymptom(2, 3), createTestSymptom(5, 1)];
    expect(getFirstDay({ symptoms, hour: 23.9 })).toMatchObject({
      result: 'pending',
      dose: { maxSeverity: 3 },
    });
  });

  test('is ok after 24 hours with severity 3', () => {
    expect(getFirstDay({ symptoms: [createTestSymptom(2, 3)], hour: 24 }).result).toBe('ok');
  });

  test('has no severity when there is no symptom entry', () => {
    expect(getFirstDay({})).toMatchObject({ result: 'ok', dose: { maxSeverity: null } });
  });

  test.each([
    [-0.1, 'ok'],
    [0, 'symptoms'],
    [24, 'symptoms'],
    [24.1, 'ok'],
  ])('with severity 8 at hour %d is %s', (hour, expected) => {
    expect(getFirstDay({ symptoms: [createTestSymptom(hour, 8)] }).result).toBe(expected);
  });

  test('is stopped only for the days of a stopped challenge that have no dose', () => {
    const { days } = createTestProgress({ status: 'stopped', meals: [createTestDose(1)] });
    expect(days.map(({ result }) => result)).toEqual(['ok', 'stopped', 'stopped']);
  });
});

describe('a dose', () => {
  test('reports symptoms in the 24 hours before it', () => {
    expect(getFirstDay({ symptoms: [createTestSymptom(-3, 5)] }).dose.hasPriorSymptoms).toBe(true);
  });

  test('lists the other high foods of its date only', () => {
    const meals = [
      createTestDose(1),
      createTestMeal('lunch', { hour: 4, food: ONION }),
      createTestMeal('small', { hour: 5, food: MILK, portionG: 10 }),
      createTestMeal('next-day', { hour: 20, food: MILK, portionG: 500 }),
    ];
    expect(getFirstDay({ meals }).dose.otherHighFoods).toEqual(['onion']);
  });

  test('is not its own other high food', () => {
    expect(getFirstDay({ meals: [createTestDose(1, { portionG: 500 })] }).dose.otherHighFoods).toEqual([]);
  });

  test('of a typed food has an unknown amount', () => {
    const meals = [createTestDose(1, { food: null })];
    expect(getFirstDay({ food: null, meals }).dose).toMatchObject({ eatenG: 100, amountG: null });
  });

  test('of a typed food takes the estimate of the food that it was matched to', () => {
    expect(getFirstDay({ food: null, testFood: 'Kefir' }).dose).toMatchObject({ eatenG: 100, amountG: 2 });
  });
});

describe('the tolerated dose', () => {
  test('is the portion eaten, not the portion planned', () => {
    const { toleratedDose } = createTestProgress({ meals: [createTestDose(1, { portionG: 60 })] });
    expect(toleratedDose).toMatchObject({ eatenG: 60, amountG: 1.2 });
  });

  test('is the largest dose before symptoms', () => {
    const { toleratedDose } = createTestProgress({ meals: ALL_DOSES, symptoms: [createTestSymptom(98, 6)] });
    expect(toleratedDose.eatenG).toBe(200);
  });

  test('is never above a dose that had symptoms', () => {
    const { toleratedDose } = createTestProgress({ meals: ALL_DOSES, symptoms: [createTestSymptom(50, 6)] });
    expect(toleratedDose.eatenG).toBe(100);
  });

  test('excludes a pending dose', () => {
    expect(createTestProgress({ meals: ALL_DOSES, hour: 100 }).toleratedDose.eatenG).toBe(200);
  });

  test('excludes a meal in which another food replaced the test food', () => {
    expect(createTestProgress({ meals: [createTestDose(1, { food: ONION })] }).toleratedDose).toBeNull();
  });

  test('is below the largest dose for the outcome partial, even when every day is ok', () => {
    expect(createTestProgress({ meals: ALL_DOSES, outcome: 'partial' }).toleratedDose.eatenG).toBe(200);
  });

  test('is null for the outcome not_tolerated', () => {
    expect(createTestProgress({ meals: ALL_DOSES, outcome: 'not_tolerated' }).toleratedDose).toBeNull();
  });
});

test.each([
  ['tolerated', 3, []],
  ['partial', 2, [createTestSymptom(50, 4)]],
  ['not_tolerated', 1, [createTestSymptom(2, 4)]],
  [null, 2, []],
])('suggestOutcome returns %s after %d doses', (expected, doseCount, symptoms) => {
  const { days } = createTestProgress({ meals: ALL_DOSES.slice(0, doseCount), symptoms });
  expect(suggestOutcome(days)).toBe(expected);
});

test('findNextDay returns the first day without a dose', () => {
  expect(findNextDay(createTestProgress({ meals: [createTestDose(2)] })).dayNumber).toBe(1);
});
