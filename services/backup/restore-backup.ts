import { deleteAllRows, insertDiaryPage } from '../../db/backup/diary-pages';
import { updateSettings } from '../../db/repositories/settings';
import { readBackup } from '../../domain/backup/backup-reader';
import type { ByteSource } from '../../domain/backup/byte-streams';
import type { BackupMetadata } from '../../domain/backup/records';
import { addPageToSummary, EMPTY_SUMMARY, type DiarySummary } from '../../domain/backup/summary';
import { createPhotoPath } from '../photos/photo-store';
import type { Services } from '../services';
import type { ReportProgress } from './output-files';
import { deleteUnreferencedPhotos } from './photo-cleanup';

type RestoreServices = Pick<Services, 'database' | 'photoStore' | 'generateId' | 'calculateSha256'>;

export interface BackupContents extends BackupMetadata {
  summary: DiarySummary;
}

/** Validates the whole file and counts its records. It writes nothing. */
export async function inspectBackup(
  { calculateSha256 }: Pick<Services, 'calculateSha256'>,
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<BackupContents> {
  let summary = EMPTY_SUMMARY;
  const metadata = await readBackup(source, {
    calculateSha256,
    reportProgress,
    handlePhoto: async () => createPhotoPath('unstored'),
    async handlePage(page) {
      summary = addPageToSummary(summary, page);
    },
  });
  return { ...metadata, summary };
}

/**
 * Replaces the whole diary, or nothing. Restored photos get new paths and overwrite no file, so the one
 * commit switches the rows and the photos together.
 */
export async function restoreBackup(
  { database, photoStore, generateId, calculateSha256 }: RestoreServices,
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<void> {
  async function storePhoto(bytes: Uint8Array): Promise<string> {
    const path = createPhotoPath(generateId());
    await photoStore.writeBytes(path, bytes);
    return path;
  }

  try {
    await database.runTransaction(async (queries) => {
      await deleteAllRows(queries);
      const { createdAt } = await readBackup(source, {
        calculateSha256,
        reportProgress,
        handlePhoto: storePhoto,
        handlePage: (page) => insertDiaryPage(queries, page),
      });
      await updateSettings(queries, { lastBackupAt: createdAt.epochMs });
    });
  } finally {
    // Removes the old photos after a commit and the new ones after a rollback. The next start retries it.
    await deleteUnreferencedPhotos(database, photoStore).catch(() => undefined);
  }
}
