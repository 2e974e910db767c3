import { useEffect } from 'react';
import { useServices } from '../providers/services';
import { deleteUnreferencedPhotos } from '../services/backup/photo-cleanup';

/** Runs once per start: keeps the diary out of cloud backups, and removes photos left by an interrupted write. */
export function useStorageMaintenance(): void {
  const { database, photoStore, excludeDiaryFromCloudBackup } = useServices();
  useEffect(() => {
    void excludeDiaryFromCloudBackup();
    // A failed clean-up loses nothing and is repeated at the next start.
    deleteUnreferencedPhotos(database, photoStore).catch(() => undefined);
  }, [database, photoStore, excludeDiaryFromCloudBackup]);
}
