import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import type { ApiErrorCode } from '../domain/api/errors';
import { ApiError } from './api-error';

export function limitBodySize(maxBytes: number, code: ApiErrorCode): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError(code, `request body exceeds ${maxBytes} bytes`);
    },
  });
}

/** Returns the validated JSON body, or throws the error that `createError` makes from the first issue. */
export async function readJsonBody<Body>(
  context: Context,
  schema: z.ZodType<Body>,
  createError: (issue: z.core.$ZodIssue | undefined) => ApiError,
): Promise<Body> {
  const json: unknown = await context.req.json().catch(() => {
    throw new ApiError('invalid_request', 'request body must be JSON');
  });
  const result = schema.safeParse(json);
  if (!result.success) throw createError(result.error.issues[0]);
  return result.data;
}
