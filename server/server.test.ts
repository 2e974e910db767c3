import { startBackend } from '../test/support/server/loopback';

const PREVIEW_ORIGIN = 'http://localhost:8081';

function postMeal(url, headers = {}, body = '{"text":"rice"}') {
  return fetch(`${url}/parse-meal`, { method: 'POST', headers, body });
}

async function readError(response) {
  return [response.status, (await response.json()).error.code];
}

async function listStatuses(url, forwardedAddresses) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await postMeal(url, { 'X-Forwarded-For': address })).status);
  }
  return statuses;
}

describe('health', () => {
  test('reports that nothing is configured by default', async () => {
    const { checkHealth } = await startBackend();
    expect(await checkHealth()).toEqual({
      status: 'ok',
      isRecognitionConfigured: false,
      isUsdaConfigured: false,
    });
  });

  test('reports a USDA key without revealing it', async () => {
    const { url } = await startBackend({ USDA_API_KEY: 'secret' });
    const body = await (await fetch(`${url}/health`)).json();
    expect(body).toEqual({ status: 'ok', isRecognitionConfigured: false, isUsdaConfigured: true });
  });
});

describe('meal text', () => {
  test('a description becomes items with portions', async () => {
    const { mealTextParser } = await startBackend();
    expect(await mealTextParser.parseText('I had 150 g of rice and 80 grams of carrots')).toMatchObject([
      { label: expect.stringMatching(/rice/i), portionG: 150 },
      { label: expect.stringMatching(/carrot/i), portionG: 80 },
    ]);
  });

  test('text at the length limit is accepted', async () => {
    const { mealTextParser } = await startBackend();
    expect(await mealTextParser.parseText('rice, '.repeat(400).slice(0, 2000))).not.toHaveLength(0);
  });

  test.each([
    ['text over the length limit', JSON.stringify({ text: 'a'.repeat(2001) }), [413, 'text_too_long']],
    ['blank text', '{"text":" "}', [400, 'invalid_text']],
    ['text that is a number', '{"text":5}', [400, 'invalid_text']],
    ['a null body', 'null', [400, 'invalid_text']],
    ['a body that is not JSON', 'rice', [400, 'invalid_request']],
    ['a body over the size limit', JSON.stringify({ text: 'a'.repeat(40_000) }), [413, 'body_too_large']],
  ])('%s is refused', async (_, body, expected) => {
    const { url } = await startBackend();
    expect(await readError(await postMeal(url, {}, body))).toEqual(expected);
  });
});

test('an unknown path gets a JSON error', async () => {
  const { url } = await startBackend();
  expect(await readError(await fetch(`${url}/meals`))).toEqual([404, 'route_not_found']);
});

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };
  const proxiedEnvironment = { ...environment, TRUSTED_PROXIES: '127.0.0.1' };

  test('a request over the limit gets 429 with Retry-After', async () => {
    const { url } = await startBackend(environment);
    await postMeal(url);
    const response = await postMeal(url);
    expect(await readError(response)).toEqual([429, 'rate_limited']);
    expect(response.headers.get('Retry-After')).toBe('60');
  });

  test('health checks are exempt', async () => {
    const { url, checkHealth } = await startBackend(environment);
    await postMeal(url);
    expect(await checkHealth()).toMatchObject({ status: 'ok' });
  });

  test('X-Forwarded-For is ignored without a trusted proxy', async () => {
    const { url } = await startBackend(environment);
    expect(await listStatuses(url, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const { url } = await startBackend(proxiedEnvironment);
    expect(await listStatuses(url, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('an address that the client prepends behind a trusted proxy is ignored', async () => {
    const { url } = await startBackend(proxiedEnvironment);
    expect(await listStatuses(url, ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1'])).toEqual([200, 429]);
  });

  test('IPv6 addresses of one /64 network share a limit', async () => {
    const { url } = await startBackend(proxiedEnvironment);
    expect(await listStatuses(url, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'])).toEqual([
      200, 429, 200,
    ]);
  });
});

describe('CORS', () => {
  async function getAllowedOrigin(environment, origin, body) {
    const { url } = await startBackend(environment);
    return (await postMeal(url, { Origin: origin }, body)).headers.get('Access-Control-Allow-Origin');
  }

  test('no origin is allowed by default', async () => {
    expect(await getAllowedOrigin({}, PREVIEW_ORIGIN)).toBeNull();
  });

  test('the configured origin is allowed', async () => {
    expect(await getAllowedOrigin({ CORS_ORIGIN: PREVIEW_ORIGIN }, PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
  });

  test('the configured origin can read an error', async () => {
    expect(await getAllowedOrigin({ CORS_ORIGIN: PREVIEW_ORIGIN }, PREVIEW_ORIGIN, '{}')).toBe(
      PREVIEW_ORIGIN,
    );
  });

  test('another origin is not allowed', async () => {
    expect(await getAllowedOrigin({ CORS_ORIGIN: PREVIEW_ORIGIN }, 'http://other.test')).toBeNull();
  });
});
