import { listReferencedPhotoPaths } from '../../db/backup/diary-summary';
import type { Database } from '../../db/database';
import type { PhotoStore } from '../photos/photo-store';

/**
 * Deletes the photo files that no meal references. Files are not part of a database transaction, so a write
 * that fails or is killed can leave them behind. This must not run while a meal is being saved.
 */
export function deleteUnreferencedPhotos(database: Database, photoStore: PhotoStore): Promise<void> {
  return database.runQuery(async (queries) => {
    const referencedPaths = new Set(await listReferencedPhotoPaths(queries));
    for (const path of await photoStore.listPaths()) {
      if (!referencedPaths.has(path)) await photoStore.deletePhoto(path);
    }
  });
}
