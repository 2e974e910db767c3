import { createFakeControls } from '../../dev/fakes/controls';
import { createFakeHealthServices } from '../../dev/fakes/health';
import { SAMPLE_PHOTO } from '../../test/support/sample-diary';
import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { createSampleServices, dumpTables } from '../../test/support/storage-services';
import { deleteAllData } from './delete-all-data';
import { deleteUnreferencedPhotos } from './photo-cleanup';

const SAMPLE_TEXTS = [
  'Jalapeño',
  'After the train',
  'Tinned lentils',
  'Oat biscuits',
  '2026-06-15',
  'Usual breakfast',
];

function listTextsInFile({ connection }) {
  const fileBytes = Buffer.from(connection.exportFile());
  return SAMPLE_TEXTS.filter((text) => fileBytes.includes(text));
}

test('every table is empty afterwards', async () => {
  const services = await createSampleServices();
  await deleteAllData(services);
  expect(Object.values(await dumpTables(services)).flat()).toEqual([]);
});

test('the database file has no free pages afterwards', async () => {
  const services = await createSampleServices();
  await services.connection.executeScript("UPDATE symptoms SET notes = printf('%.50000c', 'x')");
  await deleteAllData(services);
  expect(await services.connection.queryRows('PRAGMA freelist_count', [])).toEqual([[0]]);
});

test('the bytes of the database file hold no diary text afterwards', async () => {
  expect(listTextsInFile(await createSampleServices())).toEqual(SAMPLE_TEXTS);
  const services = await createSampleServices();
  await deleteAllData(services);
  expect(listTextsInFile(services)).toEqual([]);
});

test('the text is gone even when the file cannot be shrunk', async () => {
  const services = await createSampleServices();
  const { queryRows } = services.connection;
  services.connection.queryRows = (sql, parameters) =>
    sql === 'VACUUM' ? Promise.reject(new Error('database or disk is full')) : queryRows(sql, parameters);
  await deleteAllData(services);
  expect(listTextsInFile(services)).toEqual([]);
});

test('photos are deleted, including one that no meal references', async () => {
  const services = await createSampleServices();
  await services.photoStore.writeBytes('photos/orphan.jpg', SAMPLE_PHOTO.bytes);
  await deleteAllData(services);
  expect(await services.photoStore.listPaths()).toEqual([]);
});

test('a photo that cannot be deleted is reported', async () => {
  const services = await createSampleServices();
  services.photoStore.deletePhoto = () => Promise.reject(new Error('I/O error'));
  expect(await deleteAllData(services)).toEqual({ hasRemainingPhotos: true });
});

test('the Health cache is emptied', async () => {
  const services = await createSampleServices();
  const connection = await openSqlJsConnection();
  const { healthCache } = createFakeHealthServices(createFakeControls(), {
    clock: services.clock,
    openConnection: async () => connection,
  });
  expect((await healthCache.refresh(['sleep', 'hrv', 'exercise', 'cycle'])).days).not.toEqual([]);
  await deleteAllData({ ...services, healthCache });
  expect(await connection.queryRows('SELECT * FROM health_days', [])).toEqual([]);
});

test('scheduled reminders are cancelled', async () => {
  const services = await createSampleServices();
  await services.reminders.replaceReminders([{ kind: 'checkIn' }]);
  await deleteAllData(services);
  expect(services.reminders.listScheduledReminders()).toEqual([]);
});

test('temporary files are deleted', async () => {
  const services = await createSampleServices();
  await deleteAllData(services);
  expect(services.fakeFileSystem.hasTemporaryFiles).toBe(false);
});

test('deleteUnreferencedPhotos keeps the photo of a meal', async () => {
  const { database, photoStore } = await createSampleServices();
  await photoStore.writeBytes('photos/orphan.jpg', SAMPLE_PHOTO.bytes);
  await deleteUnreferencedPhotos(database, photoStore);
  expect(await photoStore.listPaths()).toEqual([SAMPLE_PHOTO.path]);
});
