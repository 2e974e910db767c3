import { calculateProgress } from '../../domain/protocol/progress';
import { buildFoodSnapshot, buildMeal, buildSymptom } from './factories';

const START_MS = Date.UTC(2026, 5, 15, 8);

/** Returns the instant `hourCount` hours after 08:00 UTC on 2026-06-15. */
export function getDateAtHour(hourCount) {
  return new Date(START_MS + hourCount * 3_600_000);
}

function getTimestampAtHour(hourCount) {
  return { epochMs: getDateAtHour(hourCount).getTime(), utcOffsetMinutes: 0 };
}

/** `amountsG` is per 100 g. Omitted subgroups are 0. */
export function createTestFood(id, amountsG) {
  return buildFoodSnapshot({ id, name: id, amountsG });
}

export const MILK = createTestFood('milk', { lactose: 2 });

/** The days have the ids `${id}-1` to `${id}-3` and plan 100, 200 and 300 g. */
export function createTestPlan(id = 'challenge', overrides = {}) {
  return {
    id,
    subgroup: 'lactose',
    fructanSource: null,
    testFood: 'Milk',
    food: MILK,
    days: [1, 2, 3].map((dayNumber) => ({
      id: `${id}-${dayNumber}`,
      dayNumber,
      plannedDoseG: dayNumber * 100,
    })),
    createdAt: START_MS,
    ...overrides,
  };
}

export function createTestMeal(id, { hour = 0, portionG = 100, food = MILK, challengeDayId = null } = {}) {
  const items = [{ id: challengeDayId ?? id, label: food?.name ?? 'Unmatched', portionG, food }];
  return buildMeal(getDateAtHour(hour), items, { id, eatenAt: getTimestampAtHour(hour), challengeDayId });
}

/** By default the doses of the default plan are eaten as planned, 48 hours apart. */
export function createTestDose(dayNumber, overrides = {}) {
  return createTestMeal(`dose-${dayNumber}`, {
    hour: (dayNumber - 1) * 48,
    portionG: dayNumber * 100,
    challengeDayId: `challenge-${dayNumber}`,
    ...overrides,
  });
}

export function createTestSymptom(hour, severity) {
  const occurredAt = getTimestampAtHour(hour);
  return buildSymptom(getDateAtHour(hour), severity, { id: `symptom-${hour}`, occurredAt });
}

/** Derives an active challenge of the default plan as of `hour`. */
export function createTestProgress({ meals = [], symptoms = [], hour = 1000, ...overrides } = {}) {
  const challenge = {
    ...createTestPlan(),
    status: 'active',
    startedAt: '2026-06-15',
    outcome: null,
    notes: '',
  };
  return calculateProgress({ ...challenge, ...overrides }, { meals, symptoms }, getDateAtHour(hour));
}
