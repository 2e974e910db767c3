import { getTableName } from 'drizzle-orm';
import * as fc from 'fast-check';
import { BACKED_UP_TABLES, EXCLUDED_TABLES } from '../../db/backup/collections';
import { getDiarySummary } from '../../db/backup/diary-summary';
import { deleteStoredFood, listCustomFoods } from '../../db/repositories/foods';
import { findMealDraft } from '../../db/repositories/meal-draft';
import { findMeal, saveMeal } from '../../db/repositories/meals';
import { getSettings } from '../../db/repositories/settings';
import { diaryArbitrary, writeGeneratedDiary } from '../../test/support/diary-arbitrary';
import { buildItem, buildMeal } from '../../test/support/factories';
import { SAMPLE_FOOD, SAMPLE_PHOTO } from '../../test/support/sample-diary';
import {
  BACKUP_TIME,
  createBackupBytes,
  createSampleServices,
  createSource,
  createStorageServices,
  dumpDiary,
  dumpTables,
  ignoreProgress,
} from '../../test/support/storage-services';
import { inspectBackup, restoreBackup } from './restore-backup';
import { saveBackup } from './save-backup';

async function restoreOnNewPhone(services) {
  const newPhone = await createStorageServices();
  await restoreBackup(newPhone, createSource(await createBackupBytes(services)), ignoreProgress);
  return newPhone;
}

function writeMeals({ database }, mealCount, overrides = () => ({})) {
  return database.runTransaction(async (queries) => {
    for (let index = 0; index < mealCount; index += 1) {
      await saveMeal(queries, buildMeal(new Date(2026, 0, 1, index), [buildItem(null)], overrides(index)));
    }
  });
}

describe('coverage of the schema', () => {
  test('every table is either backed up or deliberately excluded', async () => {
    const tables = await dumpTables(await createStorageServices());
    const listedNames = [...BACKED_UP_TABLES, ...EXCLUDED_TABLES].map(getTableName);
    expect(listedNames.sort()).toEqual(Object.keys(tables).sort());
  });

  test('the sample diary gives every column a value, so that its round trip covers them all', async () => {
    const tables = await dumpTables(await createSampleServices());
    const gaps = Object.entries(tables).flatMap(([table, rows]) => {
      if (rows.length === 0) return [table];
      return Object.keys(rows[0]).filter((column) => rows.every((row) => row[column] === null));
    });
    expect(gaps).toEqual([]);
  });
});

describe('a round trip', () => {
  test('preserves the sample diary', async () => {
    const services = await createSampleServices();
    expect(await dumpDiary(await restoreOnNewPhone(services))).toEqual(await dumpDiary(services));
  });

  test('preserves any generated diary, and replaces the one that was there', async () => {
    await fc.assert(
      fc.asyncProperty(diaryArbitrary, async (diary) => {
        const [source, target] = [await createStorageServices(), await createSampleServices()];
        await writeGeneratedDiary(source, diary);
        await restoreBackup(target, createSource(await createBackupBytes(source)), ignoreProgress);
        expect(await dumpDiary(target)).toEqual(await dumpDiary(source));
      }),
      { numRuns: 40 },
    );
  });

  test('keeps each photo with its meal across several pages', async () => {
    const services = await createStorageServices();
    await writeMeals(services, 250, (index) => ({ photoPath: index % 3 ? null : `photos/${index}.jpg` }));
    for (let index = 0; index < 250; index += 3) {
      await services.photoStore.writeBytes(`photos/${index}.jpg`, Uint8Array.of(index));
    }
    expect(await dumpDiary(await restoreOnNewPhone(services))).toEqual(await dumpDiary(services));
  });

  test('keeps a meal whose photo file is missing, without the photo', async () => {
    const services = await createSampleServices();
    await services.photoStore.deletePhoto(SAMPLE_PHOTO.path);
    const { database } = await restoreOnNewPhone(services);
    expect(await database.runQuery((queries) => findMeal(queries, 'dinner'))).toMatchObject({
      photoPath: null,
    });
  });

  test('carries over the date of the backup', async () => {
    const { database } = await restoreOnNewPhone(await createSampleServices());
    expect((await database.runQuery(getSettings)).lastBackupAt).toBe(BACKUP_TIME.getTime());
  });
});

describe('saveBackup', () => {
  test('records the date of the backup', async () => {
    const services = await createSampleServices();
    await createBackupBytes(services);
    expect((await services.database.runQuery(getSettings)).lastBackupAt).toBe(BACKUP_TIME.getTime());
  });

  test('writes no Health value', async () => {
    const services = await createSampleServices();
    const bytesBeforeRefresh = await createBackupBytes(await createSampleServices());
    const { days } = await services.healthCache.refresh(['sleep', 'hrv', 'exercise', 'cycle']);
    expect(days.length).toBeGreaterThan(0);
    expect(await createBackupBytes(services)).toEqual(bytesBeforeRefresh);
  });

  test('leaves no file and no date when the destination is full', async () => {
    const services = await createSampleServices();
    const filesBefore = [...services.fakeFileSystem.userFiles];
    services.controls.setState({ storageMode: 'full' });
    await expect(createBackupBytes(services)).rejects.toThrow('ENOSPC');
    expect(services.fakeFileSystem.userFiles).toEqual(filesBefore);
    expect((await services.database.runQuery(getSettings)).lastBackupAt).toBeNull();
  });

  test('fails rather than write a record that restore would reject', async () => {
    const services = await createStorageServices();
    await writeMeals(services, 1, () => ({ mealType: 'brunch' }));
    await expect(createBackupBytes(services)).rejects.toThrow('mealType');
  });

  test('reports progress that rises to 1', async () => {
    const services = await createStorageServices();
    await writeMeals(services, 250);
    const fractions = [];
    await saveBackup(services, await services.filePicker.pickOutputDirectory(), (fraction) =>
      fractions.push(fraction),
    );
    expect(fractions).toEqual([0.4, 0.8, 1]);
  });
});

describe('inspectBackup', () => {
  test('gives the same summary as the diary that was backed up', async () => {
    const services = await createSampleServices();
    const { summary } = await inspectBackup(
      services,
      createSource(await createBackupBytes(services)),
      ignoreProgress,
    );
    expect(summary).toEqual(await services.database.runQuery(getDiarySummary));
    expect(summary).toEqual({
      mealCount: 2,
      symptomCount: 1,
      photoCount: 1,
      challengeCount: 2,
      toleranceNoteCount: 1,
      customFoodCount: 1,
      entryRange: { startDate: '2026-06-15', endDate: '2026-06-16' },
    });
  });
});

describe('restoreBackup', () => {
  test('brings a deleted custom food back once, however often it is restored', async () => {
    const services = await createSampleServices();
    const source = createSource(await createBackupBytes(services));
    await restoreBackup(services, source, ignoreProgress);
    await services.database.runTransaction((queries) => deleteStoredFood(queries, SAMPLE_FOOD.id));
    await restoreBackup(services, source, ignoreProgress);
    expect(await services.database.runQuery(listCustomFoods)).toEqual([SAMPLE_FOOD]);
  });

  test('discards the draft, which belongs to the replaced diary', async () => {
    const services = await createSampleServices();
    await restoreBackup(services, createSource(await createBackupBytes(services)), ignoreProgress);
    expect(await services.database.runQuery(findMealDraft)).toBeNull();
  });

  test('never uses a path from the backed-up diary', async () => {
    const services = await createStorageServices();
    await writeMeals(services, 1, () => ({ id: 'meal', photoPath: '../SQLite/diary.db' }));
    await services.photoStore.writeBytes('../SQLite/diary.db', SAMPLE_PHOTO.bytes);
    const { database } = await restoreOnNewPhone(services);
    const meal = await database.runQuery((queries) => findMeal(queries, 'meal'));
    expect(meal.photoPath).toBe('photos/generated-1.jpg');
  });

  test('changes nothing when it is cancelled at the last frame', async () => {
    const services = await createStorageServices();
    await writeMeals(services, 3);
    const diaryBefore = await dumpDiary(services);
    const source = createSource(await createBackupBytes(await createSampleServices()));
    const cancelAtEnd = (fraction) => {
      if (fraction === 1) throw new Error('cancelled');
    };
    await expect(restoreBackup(services, source, cancelAtEnd)).rejects.toThrow('cancelled');
    expect(await dumpDiary(services)).toEqual(diaryBefore);
  });
});
