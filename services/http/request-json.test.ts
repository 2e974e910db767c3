import { z } from 'zod';
import { isConnectionFailure } from './request-error';
import { requestJson } from './request-json';

const REQUEST = {
  url: 'https://api.test/',
  responseSchema: z.object({ count: z.number() }),
  timeoutMs: 1000,
};

function createFetch(body, status = 200) {
  return jest.fn(async () => ({ ok: status < 300, status, text: async () => body }));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
}

const fetchWithoutResponse = (_, { signal }) => rejectOnAbort(signal);
const fetchWithoutBody = async (_, { signal }) => ({
  ok: true,
  status: 200,
  text: () => rejectOnAbort(signal),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the validated body', async () => {
  expect(await requestJson(createFetch('{"count":2,"extra":1}'), REQUEST)).toEqual({ count: 2 });
});

test('leaves no timer running', async () => {
  await requestJson(createFetch('{"count":2}'), REQUEST);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [200, '{"count":"two"}', { kind: 'server' }],
  [200, '<html>Sign in to Wi-Fi</html>', { kind: 'server' }],
  [404, '{"status":0}', { kind: 'rejected', status: 404 }],
  [422, '{"error":{"code":"recipe_not_found","message":""}}', { kind: 'rejected', code: 'recipe_not_found' }],
  [429, '<html>Too many requests</html>', { kind: 'server', status: 429 }],
  [500, '', { kind: 'server' }],
  [503, '<html>Unavailable</html>', { kind: 'server' }],
  [503, '{"error":{"code":"not_configured","message":""}}', { kind: 'notConfigured' }],
])('status %d with body %j fails as %j', async (status, body, expected) => {
  await expect(requestJson(createFetch(body, status), REQUEST)).rejects.toMatchObject(expected);
});

describe('with a schema that accepts a missing body', () => {
  const request = { ...REQUEST, responseSchema: REQUEST.responseSchema.optional() };

  test('an empty body is accepted', async () => {
    expect(await requestJson(createFetch(''), request)).toBeUndefined();
  });

  test('truncated JSON is a server error', async () => {
    await expect(requestJson(createFetch('{"count":'), request)).rejects.toMatchObject({ kind: 'server' });
  });
});

test('a failed connection is a network error', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await expect(requestJson(fetch, REQUEST)).rejects.toMatchObject({ kind: 'network' });
});

test.each([
  ['response', fetchWithoutResponse],
  ['body', fetchWithoutBody],
])('a %s that never arrives times out', async (_, fetch) => {
  const failure = requestJson(fetch, REQUEST).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST.timeoutMs);
  expect(await failure).toMatchObject({ kind: 'timeout' });
});

test('aborting the signal cancels the request', async () => {
  const controller = new AbortController();
  const result = requestJson(fetchWithoutResponse, { ...REQUEST, signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});

test('a signal that is already aborted sends nothing', async () => {
  const fetch = createFetch('{"count":2}');
  await expect(requestJson(fetch, { ...REQUEST, signal: AbortSignal.abort() })).rejects.toMatchObject({
    kind: 'cancelled',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [500, true],
  [400, false],
])('for status %d, isConnectionFailure is %s', async (status, expected) => {
  const error = await requestJson(createFetch('', status), REQUEST).catch((error) => error);
  expect(isConnectionFailure(error)).toBe(expected);
});
