import type { Context } from 'hono';
import { API_ERROR_STATUSES, type ApiErrorCode, type ApiErrorResponse } from '../domain/api/errors';

/** An expected failure. `message` is sent to the client and may be logged, so it never quotes the input. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function logError(error: Error, path: string): void {
  if (error instanceof ApiError) {
    if (error.code.startsWith('upstream_')) console.error(`${path}: ${error.message}`);
    return;
  }
  // The message of an unexpected error can quote the request, so only its type and stack frames are logged.
  const stackFrames = error.stack?.match(/^ +at .*$/gm) ?? [];
  console.error([`${path}: unexpected ${error.name}`, ...stackFrames].join('\n'));
}

export function handleError(error: Error, context: Context): Response {
  const isClientConnected = !context.req.raw.signal.aborted;
  if (isClientConnected) logError(error, context.req.path);
  const { code, message } =
    error instanceof ApiError ? error : new ApiError('internal_error', 'unexpected server error');
  return context.json({ error: { code, message } } satisfies ApiErrorResponse, API_ERROR_STATUSES[code]);
}
