import type { z } from 'zod';
import { apiErrorResponseSchema } from '../../domain/api/errors';
import { RequestError } from './request-error';

/** The part of the global `fetch` that requests use. */
export type FetchFunction = (
  url: string,
  init: RequestInit,
) => Promise<Pick<Response, 'ok' | 'status' | 'text'>>;

export interface JsonRequest<Body> extends Pick<RequestInit, 'method' | 'body'> {
  url: string;
  headers?: Record<string, string>;
  responseSchema: z.ZodType<Body>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  signal?: AbortSignal;
}

interface TextResponse {
  ok: boolean;
  status: number;
  text: string;
}

const RETRYABLE_CLIENT_STATUSES = [408, 429];

async function requestText(
  fetch: FetchFunction,
  { url, method = 'GET', headers, body, timeoutMs, signal }: JsonRequest<unknown>,
): Promise<TextResponse> {
  if (signal?.aborted) throw new RequestError('cancelled', 'signal was aborted before the request');

  // Unlike AbortSignal.timeout, this timer is cleared when the request ends.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method,
      headers: { Accept: 'application/json', ...headers },
      body,
      credentials: 'omit',
      signal: controller.signal,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (cause) {
    if (signal?.aborted) throw new RequestError('cancelled', 'signal was aborted', { cause });
    if (controller.signal.aborted) {
      throw new RequestError('timeout', `request exceeded timeoutMs ${timeoutMs}`, { cause });
    }
    throw new RequestError('network', 'request failed without a complete response', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns undefined for an empty body, and the text itself when it is not JSON, such as an HTML error page. */
function parseJsonBody(text: string): unknown {
  if (text.trim() === '') return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function createStatusError(status: number, body: unknown): RequestError {
  const { code, message = `response has status ${status}` } =
    apiErrorResponseSchema.safeParse(body).data?.error ?? {};
  if (code === 'not_configured') return new RequestError('notConfigured', message, { status, code });
  const isRejected = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  return new RequestError(isRejected ? 'rejected' : 'server', message, { status, code });
}

/** Sends a request and returns its validated JSON body. Every failure is a `RequestError`. */
export async function requestJson<Body>(fetch: FetchFunction, request: JsonRequest<Body>): Promise<Body> {
  const { ok, status, text } = await requestText(fetch, request);
  const body = parseJsonBody(text);
  if (!ok) throw createStatusError(status, body);

  const result = request.responseSchema.safeParse(body);
  if (result.success) return result.data;
  throw new RequestError('server', 'response body does not match responseSchema', {
    status,
    cause: result.error,
  });
}
