/** What SQLite, POSIX (Android, Node) and Foundation (iOS) say when the disk is full. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|not enough space|isn.t enough space|out of space|NSCocoaErrorDomain Code=640/i;
const MAX_CAUSE_DEPTH = 10;

/** Returns the innermost message. The outer ones can quote the user's text as query parameters. */
function getRootMessage(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null) return String(error);
  if ('cause' in error && error.cause && depth < MAX_CAUSE_DEPTH) {
    return getRootMessage(error.cause, depth + 1);
  }
  return 'message' in error ? String(error.message) : '';
}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(getRootMessage(error));
}

/** Returns the sentence that users see after a failed write, which has always been rolled back. */
export function describeStorageError(error: unknown): string {
  return isDiskFullError(error)
    ? 'Your phone’s storage is full, so nothing was changed. Free up some space, then try again.'
    : 'That could not be saved, so nothing was changed. Please try again.';
}
