import { useEffect } from 'react';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import type { InputFile } from '../../services/backup/backup-services';
import { inspectBackup, restoreBackup, type BackupContents } from '../../services/backup/restore-backup';
import { useRefreshDiary } from '../useDiary';
import { useFileTask, type FileTask } from './useFileTask';

export interface PickedBackup extends BackupContents {
  file: InputFile;
}

/** Asks for a file and validates it. The file stays open until the task is reset or the screen closes. */
export function usePickBackup(): FileTask<void, PickedBackup> {
  const services = useServices();
  const task = useFileTask<void, PickedBackup>(async (reportProgress) => {
    const file = await services.filePicker.pickInputFile();
    if (!file) return null;
    try {
      reportProgress(0);
      return { ...(await inspectBackup(services, file, reportProgress)), file };
    } catch (error) {
      file.close();
      throw error;
    }
  });

  const openFile = task.mutation.data?.file;
  useEffect(() => () => openFile?.close(), [openFile]);
  return task;
}

export function useRestoreBackup(): FileTask<PickedBackup, BackupContents> {
  const services = useServices();
  const refreshDiary = useRefreshDiary();
  const showToast = useShowToast();
  return useFileTask(async (reportProgress, { file, ...contents }) => {
    // An open undo toast would write an entry of the replaced diary into the restored one.
    showToast(null);
    reportProgress(0);
    // The restored settings can turn Health types off. If this fails, the next refresh deletes their values.
    await services.healthCache.erase().catch(() => undefined);
    await restoreBackup(services, file, reportProgress);
    await refreshDiary();
    return contents;
  });
}
