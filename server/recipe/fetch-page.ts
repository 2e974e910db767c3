import type { AgentOptions } from 'node:http';
import { addAbortSignal, type Readable } from 'node:stream';
import axios, { isAxiosError } from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { ApiError } from '../api-error';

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

export interface PageResponse {
  /** The charset of the Content-Type header. */
  charset: string | undefined;
  /** The decompressed bytes that `readUpTo` has read. */
  chunks: Buffer[];
  /** Reads until the body ends or exceeds `maxBytes` in total. Returns true when it ended. */
  readUpTo(maxBytes: number): Promise<boolean>;
}

function throwPageError(error: unknown): never {
  if (isAxiosError(error) && error.code === 'ERR_FR_TOO_MANY_REDIRECTS') {
    throw new ApiError('too_many_redirects', `page redirects more than ${MAX_REDIRECT_COUNT} times`);
  }
  if (isAxiosError(error) && ADDRESS_REFUSAL_PATTERN.test(error.message)) {
    throw new ApiError('address_not_allowed', 'url must resolve to a public address');
  }
  throw new ApiError('page_unavailable', 'page could not be downloaded');
}

/** Requests a page from a public address. The connection stays open until the body ends or `signal` aborts. */
export async function fetchPage(
  url: string,
  signal: AbortSignal,
  agentOptions?: PageAgentOptions,
): Promise<PageResponse> {
  const { status, headers, data } = await axios
    .get<Readable>(url, {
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
    })
    .catch(throwPageError);
  if (status !== 200) {
    data.destroy();
    throw new ApiError('page_unavailable', `page responded with status ${status}`);
  }

  const iterator = addAbortSignal(signal, data)[Symbol.asyncIterator]();
  const chunks: Buffer[] = [];
  let byteCount = 0;
  return {
    charset: CHARSET_PATTERN.exec(String(headers['content-type']))?.[1],
    chunks,
    async readUpTo(maxBytes) {
      while (byteCount <= maxBytes) {
        const { done, value } = await iterator.next().catch(throwPageError);
        if (done) return true;
        chunks.push(value);
        byteCount += value.length;
      }
      return false;
    },
  };
}
