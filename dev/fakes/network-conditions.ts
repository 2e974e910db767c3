import type { FetchFunction } from '../../services/http/request-json';
import type { FakeControls } from './controls';

type FetchResponse = Awaited<ReturnType<FetchFunction>>;

export function createJsonResponse(status: number, body: unknown): FetchResponse {
  return { ok: status < 300, status, text: async () => JSON.stringify(body) };
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('request was aborted')));
  });
}

/** Makes `fetch` follow `networkMode`, so that the real clients run their own timeouts and error handling. */
export function applyNetworkConditions(controls: FakeControls, fetch: FetchFunction): FetchFunction {
  return async (url, init) => {
    switch (controls.getState().networkMode) {
      case 'online':
        return fetch(url, init);
      case 'offline':
        throw new TypeError('networkMode is offline');
      case 'timeout':
        return rejectOnAbort(init.signal);
      case 'serverError':
        return createJsonResponse(500, null);
    }
  };
}
