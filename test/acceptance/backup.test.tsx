import { screen } from 'expo-router/testing-library';
import { listCustomFoods } from '../../db/repositories/foods';
import { deleteMealDraft } from '../../db/repositories/meal-draft';
import { saveMeal } from '../../db/repositories/meals';
import { buildItem, buildMeal } from '../support/factories';
import { renderApp } from '../support/render-app';
import { SAMPLE_FOOD, SAMPLE_PHOTO, writeSampleRows } from '../support/sample-diary';
import {
  createBackupBytes,
  createSampleServices,
  createStorageServices,
  dumpDiary,
  dumpTables,
} from '../support/storage-services';

const NOW = new Date(2026, 5, 16, 20, 0);

async function renderSampleDiary(initialUrl) {
  async function seedDatabase(queries) {
    await writeSampleRows(queries);
    // A stored draft would open Meal Review at launch.
    await deleteMealDraft(queries);
  }
  const app = await renderApp({ initialUrl, now: NOW, phase: null, seedDatabase });
  await app.services.photoStore.writeBytes(SAMPLE_PHOTO.path, SAMPLE_PHOTO.bytes);
  return app;
}

function renderHundredMeals() {
  async function seedDatabase(queries) {
    for (let index = 0; index < 100; index += 1) {
      await saveMeal(queries, buildMeal(new Date(2026, 0, index + 1, 12), [buildItem(null)]));
    }
  }
  return renderApp({ initialUrl: '/restore', seedDatabase });
}

async function chooseFile(app, bytes, name = 'backup.sixleaf') {
  app.services.fakeFileSystem.userFiles.push({ name, bytes });
  await app.pressControl('Choose a file');
}

async function deleteAllData(app) {
  await app.pressControl(/^Delete all data/);
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Delete everything');
}

test('a diary that is backed up, deleted and restored at first run is the same diary', async () => {
  const app = await renderSampleDiary('/settings');
  const diaryBefore = await dumpDiary(app.services);

  await app.pressControl(/Save a backup/);
  await app.pressControl('Save a backup');
  await screen.findByText('Backup saved');
  await app.pressControl('Done');
  await deleteAllData(app);
  expect((await dumpDiary(app.services)).meals).toEqual([]);

  await app.pressControl('Restore a backup');
  await app.pressControl('Choose a file');
  await app.pressControl('Restore this backup');
  await app.pressControl('Open your diary');

  expect(app.getPathname()).toBe('/');
  expect(await screen.findByText(/Rice, /)).toBeVisible();
  expect(await dumpDiary(app.services)).toEqual(diaryBefore);
});

describe('saving a backup', () => {
  test('Settings shows the date of the last backup', async () => {
    const app = await renderSampleDiary('/settings');
    expect(await screen.findByText('No backup yet')).toBeVisible();
    await app.pressControl(/Save a backup/);
    await app.pressControl('Save a backup');
    await app.pressControl('Done');
    expect(await screen.findByText('Last backup: Today')).toBeVisible();
  });

  test('closing the picker saves nothing', async () => {
    const app = await renderSampleDiary('/backup');
    app.services.fakeFileSystem.isPickerCancelled = true;
    await app.pressControl('Save a backup');
    expect(screen.getByText('None yet')).toBeVisible();
  });

  test('cancelling midway leaves no partial file', async () => {
    const app = await renderSampleDiary('/backup');
    const filesBefore = [...app.services.fakeFileSystem.userFiles];
    await app.setConditions({ storageMode: 'slow' });
    await app.pressControl('Save a backup');
    await app.pressControl('Cancel');
    await app.setConditions({ storageMode: 'working' });
    await screen.findByText('None yet');
    expect(app.services.fakeFileSystem.userFiles).toEqual(filesBefore);
  });

  test('going back midway asks first', async () => {
    const app = await renderSampleDiary('/settings');
    await app.pressControl(/Save a backup/);
    await app.setConditions({ storageMode: 'slow' });
    await app.pressControl('Save a backup');
    await app.pressControl('Back');
    await app.answerAlert('Carry on');
    expect(app.getPathname()).toBe('/backup');
  });

  test('a full disk is named', async () => {
    const app = await renderSampleDiary('/backup');
    await app.setConditions({ storageMode: 'full' });
    await app.pressControl('Save a backup');
    expect(await screen.findByText(/not enough space/)).toBeVisible();
  });
});

describe('restoring', () => {
  test('an empty backup shows its counts beside 100 meals, and declining changes nothing', async () => {
    const app = await renderHundredMeals();
    const diaryBefore = await dumpDiary(app.services);
    await chooseFile(app, await createBackupBytes(await createStorageServices()));

    expect(await screen.findByLabelText('This phone 100')).toBeVisible();
    expect(screen.getByText(/This backup has no meals or symptoms/)).toBeVisible();
    await app.pressControl('Restore this backup');
    await app.answerAlert('Cancel');
    expect(await dumpDiary(app.services)).toEqual(diaryBefore);
  });

  test('a truncated backup is rejected, with 100 meals intact', async () => {
    const app = await renderHundredMeals();
    const diaryBefore = await dumpDiary(app.services);
    await chooseFile(app, (await createBackupBytes(await createSampleServices())).subarray(0, -100));

    expect(await screen.findByText('This file is incomplete')).toBeVisible();
    expect(await dumpDiary(app.services)).toEqual(diaryBefore);
  });

  test('a backup that is older than the diary says which entries would be removed', async () => {
    const seedDatabase = (queries) => saveMeal(queries, buildMeal(new Date(2026, 6, 1), [buildItem(null)]));
    const app = await renderApp({ initialUrl: '/restore', seedDatabase });
    await chooseFile(app, await createBackupBytes(await createSampleServices()));
    expect(await screen.findByText(/This phone has entries after 16 Jun 2026/)).toBeVisible();
  });

  test('a full disk during the restore is named', async () => {
    const app = await renderApp({ initialUrl: '/restore', conditions: { storageMode: 'full' } });
    await chooseFile(app, await createBackupBytes(await createSampleServices()));
    await app.pressControl('Restore this backup');
    await app.answerAlert('Replace');
    expect(await screen.findByText('Your phone’s storage is full')).toBeVisible();
  });

  test('a foreign file is named as such', async () => {
    const app = await renderApp({ initialUrl: '/restore' });
    await chooseFile(app, new TextEncoder().encode('Date,Time,Phase,Meal,Food,Portion (g)'));
    expect(await screen.findByText('This is not a Sixleaf backup')).toBeVisible();
  });

  test('a renamed backup replaces the diary once confirmed', async () => {
    const app = await renderHundredMeals();
    await chooseFile(app, await createBackupBytes(await createSampleServices()), 'diary copy (2).txt');
    await app.pressControl('Restore this backup');
    await app.answerAlert('Replace');
    await app.pressControl('Open your diary');

    expect(app.getPathname()).toBe('/');
    expect(await app.readDatabase(listCustomFoods)).toEqual([SAMPLE_FOOD]);
    expect((await dumpDiary(app.services)).meals).toHaveLength(2);
  });
});

describe('after a restore', () => {
  async function restoreSampleBackup(app) {
    await app.pressControl(/Restore a backup/);
    await chooseFile(app, await createBackupBytes(await createSampleServices()));
    await app.pressControl('Restore this backup');
    await app.answerAlert('Replace');
    await screen.findByText('Backup restored');
  }

  test('the reminders are those of the backup', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.toggleSwitch('Evening check-in');
    await restoreSampleBackup(app);

    expect(app.services.reminders.listScheduledReminders()).toMatchObject([
      { kind: 'checkIn', trigger: { hour: 20, minute: 30 } },
    ]);
  });

  test('no cached Health value remains when the backup has Health off', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.toggleSwitch('Sleep');
    await restoreSampleBackup(app);
    // A failed read returns the cached values.
    jest.spyOn(app.services.healthSource, 'getAccess').mockRejectedValue(new Error('unavailable'));

    expect((await app.services.healthCache.refresh(['sleep'])).days).toEqual([]);
  });
});

describe('exporting', () => {
  test('three CSV files are saved', async () => {
    const app = await renderSampleDiary('/export');
    await app.pressControl('Save 3 files');
    await screen.findByText('Files saved');
    expect(app.services.fakeFileSystem.userFiles.slice(-3).map(({ name }) => name)).toEqual([
      'sixleaf-meals-2026-06-16-200000.csv',
      'sixleaf-symptoms-2026-06-16-200000.csv',
      'sixleaf-daily-totals-2026-06-16-200000.csv',
    ]);
  });

  test('an empty diary has nothing to export', async () => {
    await renderApp({ initialUrl: '/export' });
    expect(await screen.findByText('Nothing to export yet')).toBeVisible();
  });
});

describe('deleting all data', () => {
  test('is disabled until DELETE is typed', async () => {
    const app = await renderSampleDiary('/delete-all');
    await app.enterText('Type DELETE to confirm', 'DELET');
    expect(await app.findControl('Delete everything')).toBeDisabled();
  });

  test('returns to first run with every table empty', async () => {
    const app = await renderSampleDiary('/settings');
    await deleteAllData(app);
    expect(app.getPathname()).toBe('/welcome');
    expect(Object.values(await dumpTables(app.services)).flat()).toEqual([]);
  });

  test('keeps the built-in foods', async () => {
    const app = await renderSampleDiary('/settings');
    await deleteAllData(app);
    await app.pressControl('I understand');
    await app.pressControl('Continue');
    await app.pressControl('Skip');
    await app.pressControl('Search foods');
    await app.enterText('Food or meal', 'garlic');
    expect(await screen.findByText('Garlic')).toBeVisible();
  });

  test('says so when it fails, and keeps the diary', async () => {
    const app = await renderSampleDiary('/settings');
    const diaryBefore = await dumpDiary(app.services);
    await app.setConditions({ storageMode: 'full' });
    await deleteAllData(app);
    expect(await screen.findByText(/Your diary was not deleted/)).toBeVisible();
    expect(await dumpDiary(app.services)).toEqual(diaryBefore);
  });
});
