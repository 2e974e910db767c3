import { saveChallengeOutcome, saveChallengePlan, startChallenge } from '../../db/repositories/challenges';
import { pinFood, saveStoredFood } from '../../db/repositories/foods';
import { saveMealDraft } from '../../db/repositories/meal-draft';
import { saveMeal } from '../../db/repositories/meals';
import { startPhase } from '../../db/repositories/phases';
import { saveSavedMeal } from '../../db/repositories/saved-meals';
import { saveLimit, updateSettings } from '../../db/repositories/settings';
import { saveSymptom } from '../../db/repositories/symptoms';
import { saveToleranceNote } from '../../db/repositories/tolerance-notes';
import { createEmptyDraft } from '../../domain/meals/draft';
import { mapSubgroups } from '../../domain/subgroups';
import { buildFoodSnapshot, buildItem, buildMeal, buildSymptom } from './factories';
import { createTestPlan, MILK } from './protocol-fixtures';

export const SAMPLE_PHOTO = {
  path: 'photos/sample.jpg',
  bytes: Uint8Array.of(0xff, 0xd8, 0x0d, 0x0a, 0x00, 0xff, 0xd9),
};

const CREATED_AT = Date.UTC(2026, 5, 1);

export function buildFood(overrides) {
  return {
    ...buildFoodSnapshot(overrides),
    category: 'Other',
    aliases: [],
    measures: [{ unit: 'bowl', weightG: 250 }],
    rating: 'low',
    provenance: mapSubgroups(() => ({ basis: 'entered', source: 'Entered by you' })),
  };
}

export const SAMPLE_FOOD = buildFood({
  id: 'custom-soup',
  name: 'Crème de céleri',
  amountsG: { mannitol: 0.1 },
});

const PRODUCT = buildFood({
  id: 'barcode-5000000000005',
  name: 'Oat biscuits',
  source: 'barcode',
  barcode: '5000000000005',
  amountsG: { fructan: null },
  flags: [{ subgroup: 'fructan', ingredient: 'wheat' }],
});

async function writeProtocol(queries) {
  await startPhase(queries, { id: 'phase-1', kind: 'elimination', startedAt: '2026-06-01' });
  await startPhase(queries, { id: 'phase-2', kind: 'reintroduction', startedAt: '2026-06-10' });
  const garlicTarget = { subgroup: 'fructan', fructanSource: 'garlic', testFood: 'Garlic', food: null };
  await saveChallengePlan(queries, createTestPlan('garlic', garlicTarget));
  await startChallenge(queries, 'garlic', '2026-06-10');
  await saveChallengeOutcome(queries, { id: 'garlic', outcome: 'partial', notes: 'Half a clove is fine' });
  await saveChallengePlan(queries, createTestPlan('lactose'));
  await startChallenge(queries, 'lactose', '2026-06-15');
  await saveToleranceNote(queries, {
    id: 'note-1',
    subgroup: 'gos',
    text: 'Tinned lentils suit me',
    createdAt: CREATED_AT,
  });
}

async function writeEntries(queries) {
  const dose = buildMeal(new Date('2026-06-15T08:00Z'), [{ ...buildItem(MILK, 125), id: 'item-milk' }], {
    id: 'dose',
    eatenAt: { epochMs: Date.UTC(2026, 5, 15, 8), utcOffsetMinutes: 345 },
    challengeDayId: 'lactose-1',
  });
  const dinnerItems = [
    { ...buildItem(buildFoodSnapshot({ id: 'custom-rice', name: 'Rice' }), 180.5), id: 'item-rice' },
    { ...buildItem(null, 40), id: 'item-unmatched' },
  ];
  const dinner = buildMeal(new Date('2026-06-16T12:00Z'), dinnerItems, {
    id: 'dinner',
    notes: 'Jalapeño on the side 🌶️\n"Hot"',
    photoPath: SAMPLE_PHOTO.path,
    sourceUrl: 'https://example.com/rice',
    queuedInput: { kind: 'photo' },
  });
  await saveMeal(queries, dose);
  await saveMeal(queries, dinner);
  await saveSymptom(
    queries,
    buildSymptom(new Date('2026-06-15T11:00Z'), 5, {
      id: 'bloating',
      stoolForm: 6,
      notes: 'After the train',
    }),
  );
}

/** Gives every column of every table a value in at least one row. The photo file is `SAMPLE_PHOTO`. */
export async function writeSampleRows(queries) {
  const portions = [{ label: 'Milk', portionG: 200, food: MILK }];
  await updateSettings(queries, {
    disclaimerAcceptedAt: CREATED_AT,
    appearance: 'dark',
    checkInReminderTime: '20:30',
  });
  await saveLimit(queries, 'lactose', 4.5);
  await saveStoredFood(queries, {
    food: SAMPLE_FOOD,
    ingredients: portions,
    batchWeightG: 180,
    updatedAt: CREATED_AT,
  });
  await saveStoredFood(queries, { food: PRODUCT, ingredients: null, updatedAt: CREATED_AT });
  await pinFood(queries, SAMPLE_FOOD.id, CREATED_AT);
  await saveSavedMeal(queries, {
    id: 'saved-1',
    name: 'Usual breakfast',
    items: portions,
    createdAt: CREATED_AT,
  });
  await saveMealDraft(queries, createEmptyDraft('draft', { epochMs: CREATED_AT, utcOffsetMinutes: 0 }));
  await writeProtocol(queries);
  await writeEntries(queries);
}

export async function writeSampleDiary({ database, photoStore }) {
  await database.runTransaction(writeSampleRows);
  await photoStore.writeBytes(SAMPLE_PHOTO.path, SAMPLE_PHOTO.bytes);
}
