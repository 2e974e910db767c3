import { createTimestamp } from '../../domain/timestamp';
import { mapSubgroups } from '../../domain/subgroups';

let idCount = 0;

function generateId(prefix) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Builds a food with a 100 g reference serving. Subgroups missing from `amountsG` are 0. */
export function buildFoodSnapshot({ amountsG = {}, ...overrides } = {}) {
  return {
    id: generateId('food'),
    name: 'Test food',
    emoji: '🍽️',
    source: 'custom',
    refServingG: 100,
    cutoffGroup: 'other',
    isNeverLow: false,
    flags: [],
    amountsG: { ...mapSubgroups(() => 0), ...amountsG },
    ...overrides,
  };
}

export function buildItem(food, portionG = 100) {
  return { id: generateId('item'), label: food?.name ?? 'Unknown food', portionG, food };
}

export function buildMeal(eatenAt, items, overrides = {}) {
  return {
    id: generateId('meal'),
    eatenAt: createTimestamp(eatenAt),
    mealType: 'lunch',
    method: 'manual',
    items,
    notes: '',
    photoPath: null,
    sourceUrl: null,
    challengeDayId: null,
    queuedInput: null,
    createdAt: eatenAt.getTime(),
    updatedAt: eatenAt.getTime(),
    ...overrides,
  };
}

export function buildSymptom(occurredAt, severity, overrides = {}) {
  return {
    id: generateId('symptom'),
    occurredAt: createTimestamp(occurredAt),
    type: 'bloating',
    severity,
    stoolForm: null,
    notes: '',
    ...overrides,
  };
}

export function buildCustomFood(overrides = {}) {
  return {
    ...buildFoodSnapshot(overrides),
    category: 'My foods',
    aliases: [],
    measures: [],
    rating: 'low',
    provenance: mapSubgroups(() => ({ basis: 'entered', source: 'Entered by you' })),
  };
}
