import type { AgentOptions } from 'node:http';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import axios, { isAxiosError } from 'axios';
import { DecodeStream } from 'encoding-sniffer';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { ApiError } from '../api-error';
import { combineSignals, type RequestDeadline } from '../upstream';

const MAX_PAGE_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.5',
  'Accept-Language': 'en',
  'User-Agent': 'Mozilla/5.0 (compatible; Sixleaf/1.0; recipe import)',
};
const CHARSET_PATTERN = /charset="?([\w:.-]+)/i;
/** The errors of request-filtering-agent have no code. */
const ADDRESS_REFUSAL_PATTERN = /^DNS lookup .* is not allowed\./;

/** A DNS resolver and exceptions to the address filter. Production sets neither. */
export type PageAgentOptions = Pick<AgentOptions, 'lookup'> &
  Pick<RequestFilteringAgentOptions, 'allowIPAddressList'>;

interface PageRequest extends RequestDeadline {
  url: string;
  agentOptions?: PageAgentOptions;
  /** Receives the decoded page in chunks. */
  onText: (text: string) => void;
}

async function* limitPageSize(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_PAGE_BYTES) {
      throw new ApiError('page_too_large', `page exceeds ${MAX_PAGE_BYTES} bytes after decompression`);
    }
    yield chunk;
  }
}

async function streamPage({ url, agentOptions, onText }: PageRequest, signal: AbortSignal): Promise<void> {
  const { status, headers, data } = await axios.get<Readable>(url, {
    headers: REQUEST_HEADERS,
    responseType: 'stream',
    validateStatus: null,
    maxRedirects: MAX_REDIRECT_COUNT,
    // The agents check each connection's resolved address, so they also cover redirects.
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would see only the proxy's address.
    proxy: false,
    signal,
  });
  if (status !== 200) {
    data.destroy();
    throw new ApiError('page_unavailable', `page responded with status ${status}`);
  }

  const decoder = new DecodeStream({
    transportLayerEncodingLabel: CHARSET_PATTERN.exec(String(headers['content-type']))?.[1],
    defaultEncoding: 'utf-8',
  });
  async function consumeText(texts: AsyncIterable<string>): Promise<void> {
    for await (const text of texts) {
      onText(text);
      await yieldToEventLoop();
    }
  }
  await pipeline(data, limitPageSize, decoder, consumeText, { signal });
}

function createPageError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isAxiosError(error) && error.code === 'ERR_FR_TOO_MANY_REDIRECTS') {
    return new ApiError('too_many_redirects', `page redirects more than ${MAX_REDIRECT_COUNT} times`);
  }
  if (isAxiosError(error) && ADDRESS_REFUSAL_PATTERN.test(error.message)) {
    return new ApiError('address_not_allowed', 'url must resolve to a public address');
  }
  return new ApiError('page_unavailable', 'page could not be downloaded');
}

/** Downloads a page from a public address, within the limits on size, redirects and time. */
export async function fetchPage(request: PageRequest): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(request.timeoutMs);
  try {
    await streamPage(request, combineSignals(timeoutSignal, request.signal));
  } catch (error) {
    if (timeoutSignal.aborted) throw new ApiError('page_timeout', `page exceeded ${request.timeoutMs} ms`);
    throw createPageError(error);
  }
}
