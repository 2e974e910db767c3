import type { Meal } from '../meals/meal';
import { BackupError } from './backup-error';
import type { ByteSource, CalculateSha256 } from './byte-streams';
import { readFrames } from './frames';
import { createIntegrityCheck } from './integrity';
import {
  backupMetadataSchema,
  parseFilePage,
  type BackupMetadata,
  type DiaryPage,
  type FileRecords,
} from './records';

interface BackupReaderOptions {
  calculateSha256: CalculateSha256;
  /** Returns the `photoPath` for the photo's meal. */
  handlePhoto: (bytes: Uint8Array) => Promise<string>;
  handlePage: (page: DiaryPage) => Promise<void>;
  /** Receives the fraction of the file read. Throwing from it cancels the read. */
  reportProgress: (fraction: number) => void;
}

function decodeJson<Value>(payload: Uint8Array, parseValue: (value: unknown) => Value): Value {
  try {
    return parseValue(JSON.parse(new TextDecoder().decode(payload)));
  } catch (error) {
    throw new BackupError('corrupt', `a frame has invalid content: ${String(error)}`);
  }
}

/** The photos of a page of meals precede it in the file, in the order of the meals. */
function attachPhotos(records: readonly FileRecords['meals'][], photoPaths: readonly string[]): Meal[] {
  const expectedCount = records.filter(({ hasPhoto }) => hasPhoto).length;
  if (photoPaths.length !== expectedCount) {
    throw new BackupError('corrupt', `expected ${expectedCount} photos, found ${photoPaths.length}`);
  }
  const remainingPaths = [...photoPaths];
  return records.map(({ hasPhoto, ...fields }) => ({
    ...fields,
    photoPath: hasPhoto ? (remainingPaths.shift() ?? null) : null,
  }));
}

/** Streams a backup through the handlers. The file is known to be valid only once this has resolved. */
export async function readBackup(source: ByteSource, options: BackupReaderOptions): Promise<BackupMetadata> {
  const checkIntegrity = createIntegrityCheck();
  const pendingPhotoPaths: string[] = [];
  let metadata: BackupMetadata | undefined;

  async function handleRecords(payload: Uint8Array): Promise<void> {
    const page = decodeJson(payload, parseFilePage);
    checkIntegrity(page);
    if (page.collection !== 'meals') return options.handlePage(page);
    const records = attachPhotos(page.records, pendingPhotoPaths.splice(0));
    return options.handlePage({ collection: 'meals', records });
  }

  await readFrames(source, options.calculateSha256, async ({ kind, payload }, fraction) => {
    if (kind === 'metadata') metadata = decodeJson(payload, backupMetadataSchema.parse);
    if (kind === 'photo') pendingPhotoPaths.push(await options.handlePhoto(payload));
    if (kind === 'records') await handleRecords(payload);
    options.reportProgress(fraction);
  });

  if (!metadata) throw new BackupError('corrupt', 'the file has no metadata frame');
  if (pendingPhotoPaths.length > 0) throw new BackupError('corrupt', 'the last photos belong to no meal');
  return metadata;
}
