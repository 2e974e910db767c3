import { createBackendClients } from './backend-clients';

afterEach(() => jest.useRealTimers());

test.each([undefined, ''])(
  'with baseUrl %j, a call fails as not configured and sends nothing',
  async (baseUrl) => {
    const fetch = jest.fn();
    const { mealTextParser } = createBackendClients({ baseUrl, fetch });
    await expect(mealTextParser.parseText('rice')).rejects.toMatchObject({ kind: 'notConfigured' });
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('baseUrl may have a path and a trailing slash', async () => {
  const fetch = jest.fn(async () => Response.json({ items: [] }));
  await createBackendClients({ baseUrl: 'https://api.test/sixleaf/', fetch }).mealTextParser.parseText(
    'rice',
  );
  expect(fetch.mock.calls[0][0]).toBe('https://api.test/sixleaf/parse-meal');
});

test('recognition is aborted after 20 seconds', () => {
  jest.useFakeTimers();
  const fetch = jest.fn(() => new Promise(() => {}));
  createBackendClients({ baseUrl: 'https://api.test', fetch }).recognizer.recognizePhoto(new Uint8Array());
  const { signal } = fetch.mock.calls[0][1];
  jest.advanceTimersByTime(19_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});
