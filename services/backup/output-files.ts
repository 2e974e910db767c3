import { format } from 'date-fns/format';
import type { ByteSink } from '../../domain/backup/byte-streams';
import type { OutputDirectory, OutputFile } from './backup-services';

/** Receives the fraction of the work that is done. Throwing from it cancels the work. */
export type ReportProgress = (fraction: number) => void;

/** The time in the name keeps a new file from colliding with an earlier one. */
export function createFileName(subject: string, extension: string, now: Date): string {
  return `sixleaf-${subject}-${format(now, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

/** Keeps the files that `writeFiles` creates only if it succeeds, so that no partial file is left. */
export async function writeOutputFiles(
  directory: OutputDirectory,
  writeFiles: (createFile: (name: string, mimeType: string) => ByteSink) => Promise<void>,
): Promise<void> {
  const files: OutputFile[] = [];
  try {
    await writeFiles((name, mimeType) => {
      const file = directory.createFile(name, mimeType);
      files.push(file);
      return file;
    });
    for (const file of files) file.close();
  } catch (error) {
    // A failure to discard must not hide the original error.
    await Promise.allSettled(files.map(async (file) => file.discard()));
    throw error;
  }
}
