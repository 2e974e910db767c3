import { countDiaryRecords, readDiaryPages } from '../../db/backup/diary-pages';
import type { Queries } from '../../db/database';
import { updateSettings } from '../../db/repositories/settings';
import { createBackupWriter } from '../../domain/backup/backup-writer';
import type { ByteSink } from '../../domain/backup/byte-streams';
import { createTimestamp } from '../../domain/timestamp';
import type { Services } from '../services';
import type { OutputDirectory } from './backup-services';
import { createFileName, writeOutputFiles, type ReportProgress } from './output-files';

type SaveBackupServices = Pick<Services, 'database' | 'photoStore' | 'clock' | 'calculateSha256'>;

/** Writes the whole diary to one new file in `directory`, and returns the file's name. */
export async function saveBackup(
  { database, photoStore, clock, calculateSha256 }: SaveBackupServices,
  directory: OutputDirectory,
  reportProgress: ReportProgress,
): Promise<string> {
  const now = clock.getNow();
  const fileName = createFileName('backup', 'sixleaf', now);

  async function writeDiary(queries: Queries, sink: ByteSink): Promise<void> {
    const recordCount = await countDiaryRecords(queries);
    let writtenCount = 0;
    const writer = await createBackupWriter(sink, {
      metadata: { createdAt: createTimestamp(now) },
      calculateSha256,
      readPhoto: (path) => photoStore.readBytes(path),
    });
    await readDiaryPages(queries, async (page) => {
      await writer.writePage(page);
      writtenCount += page.records.length;
      reportProgress(writtenCount / recordCount);
    });
    await writer.finish();
  }

  await writeOutputFiles(directory, (createFile) =>
    database.runQuery((queries) => writeDiary(queries, createFile(fileName, 'application/octet-stream'))),
  );
  // The file is complete, so a phone too full to record the date has still been backed up.
  await database
    .runTransaction((queries) => updateSettings(queries, { lastBackupAt: now.getTime() }))
    .catch(() => undefined);
  return fileName;
}
