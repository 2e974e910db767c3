import { listReferencedPhotoPaths } from '../../db/backup/diary-summary';
import type { Database } from '../../db/database';
import type { PhotoStore } from '../photos/photo-store';

/**
 * Deletes the photo files that no meal references. Files are not part of a database transaction, so a write
 * that fails or is killed can leave them behind. This must not start while a meal is being saved.
 */
export async function deleteUnreferencedPhotos(database: Database, photoStore: PhotoStore): Promise<void> {
  // Listing comes first, so that a photo stored during the cleanup is never a candidate.
  const storedPaths = await photoStore.listPaths();
  if (storedPaths.length === 0) return;
  const referencedPaths = new Set(await database.runQuery(listReferencedPhotoPaths));
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await photoStore.deletePhoto(path);
  }
}
