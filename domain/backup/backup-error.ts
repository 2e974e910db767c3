import { isDiskFullError } from '../storage-errors';

/** Ten years with three kept photos a day take about a third of this. */
export const MAX_BACKUP_GB = 8;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1e9;

export type BackupProblem = 'foreign' | 'truncated' | 'newer' | 'oversized' | 'corrupt';

/** A file that cannot be restored, or a diary whose backup could not be. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

export interface ErrorDescription {
  title: string;
  message: string;
}

const RESTORE_PROBLEMS: Record<BackupProblem, ErrorDescription> = {
  foreign: {
    title: 'This is not a Sixleaf backup',
    message: 'Choose the file made by “Save a backup”. Spreadsheet files cannot be restored.',
  },
  truncated: {
    title: 'This file is incomplete',
    message:
      'Its end is missing. If it is still downloading or copying, let that finish and choose it again.',
  },
  newer: {
    title: 'This backup is from a newer Sixleaf',
    message: 'Update the app, then choose the file again.',
  },
  oversized: {
    title: 'This file is too large',
    message: `A Sixleaf backup is at most ${MAX_BACKUP_GB} GB.`,
  },
  corrupt: {
    title: 'This backup is damaged',
    message: 'It has changed since it was saved. Try another copy, or an earlier backup.',
  },
};

export function describeRestoreError(error: unknown): ErrorDescription {
  if (error instanceof BackupError) return RESTORE_PROBLEMS[error.problem];
  if (isDiskFullError(error))
    return {
      title: 'Your phone’s storage is full',
      message: 'Free up some space, then choose the file again.',
    };
  return {
    title: 'The backup could not be restored',
    message: 'If the file is in cloud storage, download it to this phone first, then choose it again.',
  };
}

/** Describes a failure to write a backup or CSV file. */
export function describeSaveError(error: unknown): string {
  if (error instanceof BackupError && error.problem === 'oversized') {
    return `The backup would be over the ${MAX_BACKUP_GB} GB limit. Remove some meal photos, then try again.`;
  }
  return isDiskFullError(error)
    ? 'There is not enough space there. Free up some space or choose another folder.'
    : 'Nothing was saved. Try again, or choose another folder.';
}
