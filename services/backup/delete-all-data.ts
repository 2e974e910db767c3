import { deleteAllRows, removeFreePages } from '../../db/backup/diary-pages';
import type { Services } from '../services';
import { deleteUnreferencedPhotos } from './photo-cleanup';

type DeletionServices = Pick<
  Services,
  'database' | 'photoStore' | 'healthCache' | 'reminders' | 'deleteTemporaryFiles'
>;

/**
 * A rejection means that the diary is intact: the steps before the transaction remove only what the app can
 * recreate. Photos and reminders that could not be removed afterwards are removed at the next start.
 */
export async function deleteAllData(services: DeletionServices): Promise<{ hasRemainingPhotos: boolean }> {
  const { database, photoStore, healthCache, reminders } = services;
  await healthCache.erase();
  await services.deleteTemporaryFiles();

  await database.runTransaction(deleteAllRows);

  const [photoResult] = await Promise.allSettled([
    deleteUnreferencedPhotos(database, photoStore),
    reminders.cancelAllReminders(),
    // secure_delete has already zeroed the free pages, so a failure here only leaves the file larger.
    database.runQuery(removeFreePages),
  ]);
  return { hasRemainingPhotos: photoResult.status === 'rejected' };
}
