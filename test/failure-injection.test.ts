import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { recordMeal } from '../db/diary-day';
import * as challenges from '../db/repositories/challenges';
import * as foods from '../db/repositories/foods';
import * as mealDraft from '../db/repositories/meal-draft';
import * as meals from '../db/repositories/meals';
import * as phases from '../db/repositories/phases';
import * as savedMeals from '../db/repositories/saved-meals';
import * as settings from '../db/repositories/settings';
import * as symptoms from '../db/repositories/symptoms';
import * as notes from '../db/repositories/tolerance-notes';
import { createEmptyDraft } from '../domain/meals/draft';
import { describeStorageError } from '../domain/storage-errors';
import { deleteAllData } from '../services/backup/delete-all-data';
import { deleteUnreferencedPhotos } from '../services/backup/photo-cleanup';
import { restoreBackup } from '../services/backup/restore-backup';
import { buildItem, buildMeal, buildSymptom } from './support/factories';
import { createTestPlan } from './support/protocol-fixtures';
import { SAMPLE_FOOD } from './support/sample-diary';
import {
  createBackupBytes,
  createSampleServices,
  createSource,
  dumpDiary,
  dumpTables,
  ignoreProgress,
} from './support/storage-services';

const NOON = new Date(2026, 5, 17, 12);
const EDITED_MEAL = buildMeal(NOON, [buildItem(null), buildItem(null)], { id: 'dose' });

/** One call of each repository function that writes, which changes the sample diary. */
const WRITES = {
  saveMeal: (queries) => meals.saveMeal(queries, EDITED_MEAL),
  deleteMeal: (queries) => meals.deleteMeal(queries, 'dose'),
  saveMealDraft: (queries) =>
    mealDraft.saveMealDraft(queries, createEmptyDraft('other', EDITED_MEAL.eatenAt)),
  deleteMealDraft: mealDraft.deleteMealDraft,
  saveSavedMeal: (queries) =>
    savedMeals.saveSavedMeal(queries, { id: 'new', name: 'Tea', items: [], createdAt: 1 }),
  deleteSavedMeal: (queries) => savedMeals.deleteSavedMeal(queries, 'saved-1'),
  saveSymptom: (queries) => symptoms.saveSymptom(queries, buildSymptom(NOON, 2, { id: 'new' })),
  deleteSymptom: (queries) => symptoms.deleteSymptom(queries, 'bloating'),
  saveStoredFood: (queries) =>
    foods.saveStoredFood(queries, { food: SAMPLE_FOOD, ingredients: null, updatedAt: 1 }),
  deleteStoredFood: (queries) => foods.deleteStoredFood(queries, SAMPLE_FOOD.id),
  pinFood: (queries) => foods.pinFood(queries, 'kiwi', 1),
  unpinFood: (queries) => foods.unpinFood(queries, SAMPLE_FOOD.id),
  updateSettings: (queries) => settings.updateSettings(queries, { appearance: 'light' }),
  saveLimit: (queries) => settings.saveLimit(queries, 'gos', 1),
  startPhase: (queries) =>
    phases.startPhase(queries, { id: 'new', kind: 'personalisation', startedAt: '2026-06-17' }),
  movePhaseStart: (queries) => phases.movePhaseStart(queries, 'phase-2', '2026-06-09'),
  saveChallengePlan: (queries) => challenges.saveChallengePlan(queries, createTestPlan('new')),
  async startChallenge(queries) {
    await challenges.stopChallenge(queries, 'lactose');
    await challenges.saveChallengePlan(queries, createTestPlan('new'));
    await challenges.startChallenge(queries, 'new', '2026-06-17');
  },
  stopChallenge: (queries) => challenges.stopChallenge(queries, 'lactose'),
  saveChallengeOutcome: (queries) =>
    challenges.saveChallengeOutcome(queries, { id: 'lactose', outcome: 'tolerated', notes: '' }),
  deleteChallenge: (queries) => challenges.deleteChallenge(queries, 'lactose'),
  saveToleranceNote: (queries) =>
    notes.saveToleranceNote(queries, { id: 'new', subgroup: null, text: 'Kiwi', createdAt: 1 }),
  deleteToleranceNote: (queries) => notes.deleteToleranceNote(queries, 'note-1'),
};

/** `error` fails one call. `crash` also fails every later call, so that no error handler can clean up. */
const FAILURE_MODES = ['error', 'crash'];

async function dumpState(services) {
  return { ...(await dumpDiary(services)), drafts: (await dumpTables(services)).meal_drafts };
}

/** Runs `operation` on the sample diary with its SQL statement or photo call number `failingIndex` failing. */
async function runWithFailure(operation, failingIndex, mode) {
  let callCount = null;
  const shouldFail = (index) => (mode === 'crash' ? index >= failingIndex : index === failingIndex);
  const wrapMethod =
    (method) =>
    async (...parameters) => {
      if (callCount !== null && shouldFail(callCount++)) throw new Error('disk I/O error');
      return method(...parameters);
    };
  const wrapService = (service) =>
    Object.fromEntries(Object.entries(service).map(([name, method]) => [name, wrapMethod(method)]));
  const services = await createSampleServices({ wrapService });

  callCount = 0;
  const [{ status }] = await Promise.allSettled([operation(services)]);
  const totalCallCount = callCount;
  callCount = null;

  // As at the next start: SQLite discards an unfinished transaction, and the app deletes unreferenced photos.
  if (mode === 'crash') await services.connection.executeScript('ROLLBACK').catch(() => undefined);
  await deleteUnreferencedPhotos(services.database, services.photoStore);
  return { isRejected: status === 'rejected', totalCallCount, state: await dumpState(services) };
}

async function expectAtomicity(operation, mode) {
  const stateBefore = await dumpState(await createSampleServices());
  const { state: stateAfter, totalCallCount } = await runWithFailure(operation, Infinity, mode);
  expect(stateAfter).not.toEqual(stateBefore);

  for (let failingIndex = 0; failingIndex < totalCallCount; failingIndex += 1) {
    const { isRejected, state } = await runWithFailure(operation, failingIndex, mode);
    expect({ failingIndex, state }).toEqual({ failingIndex, state: isRejected ? stateBefore : stateAfter });
  }
}

async function createOtherBackup() {
  const services = await createSampleServices();
  await services.photoStore.writeBytes('photos/other.jpg', Uint8Array.of(1, 2, 3));
  const meal = { ...EDITED_MEAL, notes: 'x'.repeat(50_000), photoPath: 'photos/other.jpg' };
  await services.database.runTransaction((queries) => meals.saveMeal(queries, meal));
  return createSource(await createBackupBytes(services));
}

test('WRITES lists every repository function that is not a read', () => {
  const directory = join(__dirname, '../db/repositories');
  const writeNames = readdirSync(directory)
    .filter((fileName) => !fileName.includes('.test.'))
    .flatMap((fileName) => Object.keys(jest.requireActual(join(directory, fileName))))
    .filter((name) => /^[a-z]/.test(name) && !/^(list|find|get|count|has)[A-Z]/.test(name));
  expect(Object.keys(WRITES).sort()).toEqual(writeNames.sort());
});

describe.each(FAILURE_MODES)(
  'after a failure (%s) at any step, the diary is wholly before or wholly after',
  (mode) => {
    test.each(Object.keys(WRITES))('%s', (name) =>
      expectAtomicity(({ database }) => database.runTransaction(WRITES[name]), mode),
    );

    test('recordMeal', () =>
      expectAtomicity(
        ({ database }) => database.runTransaction((queries) => recordMeal(queries, EDITED_MEAL)),
        mode,
      ));

    test('restoreBackup', async () => {
      const source = await createOtherBackup();
      await expectAtomicity((services) => restoreBackup(services, source, ignoreProgress), mode);
    });

    test('deleteAllData', () => expectAtomicity(deleteAllData, mode));
  },
);

describe('when SQLite reaches its page limit, as on a full disk', () => {
  async function createFullServices() {
    const services = await createSampleServices();
    await services.connection.executeScript('PRAGMA max_page_count = 1');
    return services;
  }

  test('a restore changes nothing and says that storage is full', async () => {
    const services = await createFullServices();
    const stateBefore = await dumpState(services);
    const error = await restoreBackup(services, await createOtherBackup(), ignoreProgress).catch(
      (reason) => reason,
    );
    expect(describeStorageError(error)).toMatch(/storage is full/);
    expect(await dumpState(services)).toEqual(stateBefore);
  });

  test('a failed save can be repeated once there is space', async () => {
    const { database, connection } = await createFullServices();
    const saveLongMeal = (queries) => meals.saveMeal(queries, { ...EDITED_MEAL, notes: 'x'.repeat(50_000) });
    await expect(database.runTransaction(saveLongMeal)).rejects.toThrow();
    await connection.executeScript('PRAGMA max_page_count = 1000');
    await database.runTransaction(saveLongMeal);
    expect((await database.runQuery((queries) => meals.findMeal(queries, 'dose'))).notes).toHaveLength(
      50_000,
    );
  });
});
