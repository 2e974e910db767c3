import type { Meal } from '../meals/meal';
import type { ByteSink, CalculateSha256 } from './byte-streams';
import { createFrameWriter } from './frames';
import { parseFilePage, type BackupMetadata, type DiaryPage, type FileRecords } from './records';

interface BackupWriterOptions {
  metadata: BackupMetadata;
  calculateSha256: CalculateSha256;
  /** Returns null for a missing file, whose meal is then written without a photo. */
  readPhoto: (path: string) => Promise<Uint8Array | null>;
}

interface BackupWriter {
  /** Pages must arrive in the order of `COLLECTION_NAMES`. */
  writePage(page: DiaryPage): Promise<void>;
  finish(): Promise<void>;
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export async function createBackupWriter(
  sink: ByteSink,
  { metadata, calculateSha256, readPhoto }: BackupWriterOptions,
): Promise<BackupWriter> {
  const { writeFrame, writeEpilogue } = await createFrameWriter(sink, calculateSha256);
  await writeFrame({ kind: 'metadata', payload: encodeJson(metadata) });

  async function writePhotos(meals: readonly Meal[]): Promise<FileRecords['meals'][]> {
    const records: FileRecords['meals'][] = [];
    for (const { photoPath, ...fields } of meals) {
      const payload = photoPath === null ? null : await readPhoto(photoPath);
      if (payload) await writeFrame({ kind: 'photo', payload });
      records.push({ ...fields, hasPhoto: payload !== null });
    }
    return records;
  }

  return {
    async writePage(page) {
      const records = page.collection === 'meals' ? await writePhotos(page.records) : page.records;
      // A record that restore would reject must fail now, while the user still has the diary.
      const filePage = parseFilePage({ collection: page.collection, records });
      await writeFrame({ kind: 'records', payload: encodeJson(filePage) });
    },
    finish: writeEpilogue,
  };
}
