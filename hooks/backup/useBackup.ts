import type { UseQueryResult } from '@tanstack/react-query';
import { getDiarySummary } from '../../db/backup/diary-summary';
import type { DiarySummary } from '../../domain/backup/summary';
import { useServices } from '../../providers/services';
import { exportCsv, type CsvOptions } from '../../services/backup/export-csv';
import { saveBackup } from '../../services/backup/save-backup';
import { queryKeys } from '../query-keys';
import { useDiaryQuery, useRefreshDiary } from '../useDiary';
import { useFileTask, type FileTask } from './useFileTask';

export function useDiarySummaryQuery(): UseQueryResult<DiarySummary> {
  return useDiaryQuery(queryKeys.backup('summary'), getDiarySummary);
}

/** Asks for a directory and saves a backup there. The result is the file's name. */
export function useSaveBackup(): FileTask<void, string> {
  const services = useServices();
  const refreshDiary = useRefreshDiary();
  return useFileTask(async (reportProgress) => {
    const directory = await services.filePicker.pickOutputDirectory();
    if (!directory) return null;
    reportProgress(0);
    const fileName = await saveBackup(services, directory, reportProgress);
    await refreshDiary();
    return fileName;
  });
}

/** Asks for a directory and saves the CSV files there. The result is their names. */
export function useExportCsv(): FileTask<CsvOptions, string[]> {
  const services = useServices();
  return useFileTask(async (reportProgress, options) => {
    const directory = await services.filePicker.pickOutputDirectory();
    if (!directory) return null;
    reportProgress(0);
    return exportCsv(services, directory, options, reportProgress);
  });
}
