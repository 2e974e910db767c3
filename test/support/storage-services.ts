import { sql } from 'drizzle-orm';
import { openDatabase } from '../../db/database';
import { createFakeBackupServices, createFakeInputFile } from '../../dev/fakes/backup';
import { createFakeControls } from '../../dev/fakes/controls';
import { createFakeHealthServices } from '../../dev/fakes/health';
import { createFakePhotoStore } from '../../dev/fakes/photo-store';
import { createFakeReminderServices } from '../../dev/fakes/reminders';
import { saveBackup } from '../../services/backup/save-backup';
import { writeSampleDiary } from './sample-diary';
import { openSqlJsConnection } from './sql-js-connection';

export const BACKUP_TIME = new Date('2026-06-20T09:15:30Z');

export function ignoreProgress() {}

/** Creates the services that touch storage. `wrapService` can intercept the connection and the photo store. */
export async function createStorageServices({
  fileBytes = undefined,
  wrapService = (service) => service,
} = {}) {
  const controls = createFakeControls();
  const clock = { getNow: () => BACKUP_TIME };
  const connection = await openSqlJsConnection(fileBytes);
  let idCount = 0;
  return {
    controls,
    connection,
    clock,
    database: await openDatabase(wrapService(connection)),
    photoStore: wrapService(createFakePhotoStore()),
    generateId: () => `generated-${(idCount += 1)}`,
    ...createFakeBackupServices(controls),
    ...createFakeReminderServices(controls),
    ...createFakeHealthServices(controls, { clock, openConnection: () => openSqlJsConnection() }),
  };
}

export async function createSampleServices(options?) {
  const services = await createStorageServices(options);
  await writeSampleDiary(services);
  return services;
}

export async function createBackupBytes(services) {
  await saveBackup(services, await services.filePicker.pickOutputDirectory(), ignoreProgress);
  return services.fakeFileSystem.userFiles.at(-1).bytes;
}

export function createSource(bytes) {
  return createFakeInputFile({ name: 'backup.sixleaf', bytes });
}

/** Returns the rows of every table that SQLite lists, as objects in primary key order. */
export function dumpTables({ database }) {
  return database.runQuery(async (queries) => {
    const tables = {};
    for (const [table] of await queries.values(sql`select name from sqlite_master where type = 'table'`)) {
      const columns = await queries.values(sql`select name from pragma_table_info(${table})`);
      const rows = await queries.values(sql`select * from ${sql.identifier(table)} order by 1`);
      tables[table] = rows.map((row) =>
        Object.fromEntries(columns.map(([name], index) => [name, parseCell(row[index])])),
      );
    }
    return tables;
  });
}

/** JSON columns are compared by value, since the order of their keys has no meaning. */
function parseCell(value) {
  try {
    return /^(\{"|\[\{")/.test(value) ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** Returns what a backup must preserve: every row except the draft, with each photo's bytes for its path. */
export async function dumpDiary(services) {
  const { meal_drafts, settings, meals, ...tables } = await dumpTables(services);
  const { lastBackupAt, ...settingValues } = settings[0]?.values_json ?? {};
  const mealsWithPhotos = [];
  for (const { photo_path, ...columns } of meals) {
    const photo = photo_path && (await services.photoStore.readBytes(photo_path));
    mealsWithPhotos.push({ ...columns, photo: photo && [...photo] });
  }
  const photoFileCount = (await services.photoStore.listPaths()).length;
  return { ...tables, settings: settingValues, meals: mealsWithPhotos, photoFileCount };
}
