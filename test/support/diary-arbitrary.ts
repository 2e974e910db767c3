import * as fc from 'fast-check';
import { saveChallengePlan } from '../../db/repositories/challenges';
import { pinFood, saveStoredFood } from '../../db/repositories/foods';
import { saveMeal } from '../../db/repositories/meals';
import { startPhase } from '../../db/repositories/phases';
import { saveSavedMeal } from '../../db/repositories/saved-meals';
import { saveLimit, updateSettings } from '../../db/repositories/settings';
import { saveSymptom } from '../../db/repositories/symptoms';
import { saveToleranceNote } from '../../db/repositories/tolerance-notes';
import { MEAL_METHODS, MEAL_TYPES } from '../../domain/meals/meal';
import { PHASE_KINDS } from '../../domain/protocol/phase';
import { APPEARANCES, HEALTH_TYPES } from '../../domain/settings';
import { mapSubgroups, SUBGROUPS } from '../../domain/subgroups';
import { SYMPTOM_TYPES } from '../../domain/symptoms/symptom';
import { buildFoodSnapshot } from './factories';
import { createTestPlan } from './protocol-fixtures';
import { buildFood } from './sample-diary';

const text = fc.string({
  unit: fc.oneof(fc.constantFrom('"', '\\', '\n', "'"), fc.string({ unit: 'grapheme', maxLength: 1 })),
});
const epochMs = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2040, 0) });
const timestamp = fc.record({ epochMs, utcOffsetMinutes: fc.integer({ min: -720, max: 840 }) });
const createGrams = (min, max) => fc.double({ min, max, noNaN: true });
const foodFields = fc.record({
  name: text,
  refServingG: createGrams(1, 500),
  amountsG: fc.record(mapSubgroups(() => fc.option(createGrams(0, 50)))),
});
const portion = fc.record({
  label: text,
  portionG: createGrams(1, 2000),
  food: fc.option(foodFields.map(buildFoodSnapshot)),
});
const meal = fc.record({
  eatenAt: timestamp,
  mealType: fc.constantFrom(...MEAL_TYPES),
  method: fc.constantFrom(...MEAL_METHODS),
  items: fc.array(portion, { maxLength: 4 }),
  notes: text,
  photo: fc.option(fc.uint8Array({ maxLength: 64 }), { freq: 2 }),
  sourceUrl: fc.option(text),
  queuedInput: fc.option(text.map((input) => ({ kind: 'text', text: input }))),
  createdAt: epochMs,
  updatedAt: epochMs,
});
const symptom = fc.record({
  occurredAt: timestamp,
  type: fc.constantFrom(...SYMPTOM_TYPES, 'none'),
  severity: fc.integer({ min: 0, max: 10 }),
  stoolForm: fc.option(fc.integer({ min: 1, max: 7 })),
  notes: text,
});

export const diaryArbitrary = fc.record({
  settings: fc.record(
    {
      appearance: fc.constantFrom(...APPEARANCES),
      healthTypes: fc.subarray([...HEALTH_TYPES]),
      disclaimerAcceptedAt: epochMs,
    },
    { requiredKeys: [] },
  ),
  limits: fc.array(fc.tuple(fc.constantFrom(...SUBGROUPS), createGrams(0.01, 10))),
  phaseKinds: fc.array(fc.constantFrom(...PHASE_KINDS), { maxLength: 5 }),
  challengeFoods: fc.array(text, { maxLength: 3 }),
  notes: fc.array(
    fc.record({ subgroup: fc.option(fc.constantFrom(...SUBGROUPS)), text, createdAt: epochMs }),
  ),
  foods: fc.array(
    fc.record({
      food: foodFields.map(buildFood),
      ingredients: fc.option(fc.array(portion)),
      updatedAt: epochMs,
    }),
    { maxLength: 3 },
  ),
  savedMeals: fc.array(fc.record({ name: text, items: fc.array(portion), createdAt: epochMs }), {
    maxLength: 3,
  }),
  meals: fc.array(meal),
  symptoms: fc.array(symptom),
});

async function writeMeals(queries, photoStore, { meals, challengeFoods }) {
  for (const [index, { photo, items, ...fields }] of meals.entries()) {
    const id = `meal-${index}`;
    if (photo) await photoStore.writeBytes(`photos/${id}.jpg`, photo);
    await saveMeal(queries, {
      ...fields,
      id,
      items: items.map((item, position) => ({ ...item, id: `${id}-${position}` })),
      photoPath: photo && `photos/${id}.jpg`,
      challengeDayId: index < challengeFoods.length ? `challenge-${index}-1` : null,
    });
  }
}

export function writeGeneratedDiary({ database, photoStore }, diary) {
  return database.runTransaction(async (queries) => {
    await updateSettings(queries, diary.settings);
    for (const [subgroup, limitG] of diary.limits) await saveLimit(queries, subgroup, limitG);
    for (const [index, kind] of diary.phaseKinds.entries()) {
      await startPhase(queries, { id: `phase-${index}`, kind, startedAt: `202${index}-01-01` });
    }
    for (const [index, testFood] of diary.challengeFoods.entries()) {
      await saveChallengePlan(queries, createTestPlan(`challenge-${index}`, { testFood }));
    }
    for (const [index, note] of diary.notes.entries())
      await saveToleranceNote(queries, { ...note, id: `note-${index}` });
    for (const storedFood of diary.foods) {
      await saveStoredFood(queries, storedFood);
      await pinFood(queries, storedFood.food.id, storedFood.updatedAt);
    }
    for (const [index, saved] of diary.savedMeals.entries())
      await saveSavedMeal(queries, { ...saved, id: `saved-${index}` });
    for (const [index, entry] of diary.symptoms.entries())
      await saveSymptom(queries, { ...entry, id: `symptom-${index}` });
    await writeMeals(queries, photoStore, diary);
  });
}
