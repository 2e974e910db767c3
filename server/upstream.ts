import axios, { isAxiosError } from 'axios';
import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

/** The request to an upstream service is cancelled at `timeoutMs`, or earlier when `signal` aborts. */
export interface RequestDeadline {
  timeoutMs: number;
  signal?: AbortSignal;
}

interface UpstreamRequest<Body> extends RequestDeadline {
  serviceName: string;
  baseUrl: string;
  path: string;
  headers?: Record<string, string>;
  body: object;
  responseSchema: z.ZodType<Body>;
}

export function combineSignals(...signals: (AbortSignal | undefined)[]): AbortSignal {
  return AbortSignal.any(signals.filter((signal) => signal !== undefined));
}

function describeFailure(error: unknown): string {
  if (!isAxiosError(error)) return 'an unknown error';
  return error.response ? `status ${error.response.status}` : `code ${error.code}`;
}

/** Posts JSON to a service that the operator configured, and returns the validated response body. */
export async function postUpstreamJson<Body>(request: UpstreamRequest<Body>): Promise<Body> {
  const { serviceName, timeoutMs } = request;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await axios
    .post<unknown>(request.path, request.body, {
      baseURL: request.baseUrl,
      headers: request.headers,
      signal: combineSignals(timeoutSignal, request.signal),
      maxContentLength: MAX_RESPONSE_BYTES,
      // A redirect or a proxy from the environment would hand the photo or the key to another host.
      maxRedirects: 0,
      proxy: false,
    })
    .catch((error: unknown) => {
      throw timeoutSignal.aborted
        ? new ApiError('upstream_timeout', `${serviceName} request exceeded ${timeoutMs} ms`)
        : new ApiError('upstream_failed', `${serviceName} request failed with ${describeFailure(error)}`);
    });

  const result = request.responseSchema.safeParse(response.data);
  if (!result.success) throw new ApiError('upstream_failed', `${serviceName} response is invalid`);
  return result.data;
}
