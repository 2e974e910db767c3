import { MAX_PHOTO_BYTES } from '../../domain/api/meal-items';
import { FAKE_MODEL, JPEG_BYTES, startFakeOllama } from '../../test/support/server/fake-ollama';
import { startBackend } from '../../test/support/server/loopback';
import { findModelDefect } from './ollama';

const RICE = { label: 'rice', portionG: 150, confidence: 0.9 };

async function startRecognition(ollamaOptions, { model = FAKE_MODEL, overrides } = {}) {
  const ollama = await startFakeOllama(ollamaOptions);
  const backend = await startBackend({ OLLAMA_URL: ollama.url, OLLAMA_MODEL: model }, overrides);
  return { ollama, ...backend };
}

async function recognizeReply(items) {
  const { recognizer } = await startRecognition({ content: JSON.stringify({ items }) });
  return recognizer.recognizePhoto(JPEG_BYTES);
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe("the model's reply", () => {
  test('becomes items', async () => {
    expect(await recognizeReply([RICE])).toEqual([RICE]);
  });

  test('may have no items', async () => {
    expect(await recognizeReply([])).toEqual([]);
  });

  test('has its numbers clamped', async () => {
    expect(await recognizeReply([{ label: 'rice', portionG: 9000, confidence: -1 }])).toEqual([
      { label: 'rice', portionG: 2000, confidence: 0 },
    ]);
  });

  test('loses an item without a label', async () => {
    expect(await recognizeReply([{ ...RICE, label: ' ' }, RICE])).toEqual([RICE]);
  });

  test.each([
    ['is not JSON', { content: 'A bowl of rice.' }],
    ['has another shape', { content: '{"items":[{"label":"rice"}]}' }],
    ['was cut off', { content: '{"items":[]}', doneReason: 'length' }],
  ])('fails the request when it %s', async (_, ollamaOptions) => {
    const { recognizer } = await startRecognition(ollamaOptions);
    await expect(recognizer.recognizePhoto(JPEG_BYTES)).rejects.toMatchObject({
      kind: 'server',
      code: 'upstream_failed',
    });
  });
});

describe('the request to Ollama', () => {
  test('has the photo as plain base64 and asks for one structured reply', async () => {
    const { ollama, recognizer } = await startRecognition({ content: '{"items":[]}' });
    await recognizer.recognizePhoto(JPEG_BYTES);
    expect(ollama.bodies[0]).toMatchObject({
      stream: false,
      think: false,
      messages: [{ role: 'user', images: [JPEG_BYTES.toString('base64')] }],
      format: { type: 'object', required: ['items'] },
    });
  });

  test('fails when the model is not installed', async () => {
    const { recognizer } = await startRecognition({}, { model: 'gemma4' });
    await expect(recognizer.recognizePhoto(JPEG_BYTES)).rejects.toMatchObject({ code: 'upstream_failed' });
  });

  test('is cancelled on timeout', async () => {
    const { ollama, recognizer } = await startRecognition(
      {},
      { overrides: { timeoutsMs: { ollama: 1000 } } },
    );
    await expect(recognizer.recognizePhoto(JPEG_BYTES)).rejects.toMatchObject({ code: 'upstream_timeout' });
    await expect(ollama.requests[0].closed).resolves.toBeDefined();
  });

  test('is cancelled when the user cancels', async () => {
    const { ollama, recognizer } = await startRecognition({}, { overrides: { timeoutsMs: { ollama: 1e6 } } });
    const controller = new AbortController();
    const recognition = recognizer.recognizePhoto(JPEG_BYTES, controller.signal);
    await ollama.waitForRequest();
    controller.abort();
    await expect(recognition).rejects.toMatchObject({ kind: 'cancelled' });
    await expect(ollama.requests[0].closed).resolves.toBeDefined();
  });

  test('is refused while four others are running', async () => {
    const { recognizer } = await startRecognition({});
    const recognitions = Array.from({ length: 5 }, () => recognizer.recognizePhoto(JPEG_BYTES));
    await expect(Promise.race(recognitions)).rejects.toMatchObject({ kind: 'server', code: 'server_busy' });
  });
});

describe('without a model', () => {
  test('a photo fails as not configured', async () => {
    const { recognizer } = await startBackend();
    await expect(recognizer.recognizePhoto(JPEG_BYTES)).rejects.toMatchObject({
      kind: 'notConfigured',
      status: 503,
    });
  });

  test.each([
    ['an empty body', Buffer.alloc(0), 'photo_not_jpeg'],
    ['a PNG signature', Buffer.from('89504e470d0a1a0a', 'hex'), 'photo_not_jpeg'],
    ['text after a JPEG signature', Buffer.from('\xff\xd8\xff\xe0 not a photo', 'latin1'), 'photo_not_jpeg'],
    ['a truncated JPEG', JPEG_BYTES.subarray(0, -2), 'photo_not_jpeg'],
    ['a photo over the size limit', Buffer.concat([JPEG_BYTES], MAX_PHOTO_BYTES + 1), 'photo_too_large'],
  ])('%s is still rejected as input', async (_, bytes, code) => {
    const { recognizer } = await startBackend();
    await expect(recognizer.recognizePhoto(bytes)).rejects.toMatchObject({ kind: 'rejected', code });
  });

  test('a chunked upload over the size limit is rejected', async () => {
    const { url } = await startBackend();
    const body = new Blob([Buffer.alloc(MAX_PHOTO_BYTES + 1)]).stream();
    const response = await fetch(`${url}/recognize`, { method: 'POST', body, duplex: 'half' });
    expect(response.status).toBe(413);
  });
});

test.each([
  [{ capabilities: ['completion', 'vision'] }, null],
  [{ capabilities: ['completion'] }, expect.stringContaining('lacks the vision capability')],
  [{ capabilities: ['vision'], remote_host: 'https://cloud.test' }, expect.stringContaining('cloud model')],
])('the start check of a model with details %j', async (modelDetails, expected) => {
  const { url } = await startFakeOllama({ modelDetails });
  expect(await findModelDefect({ url, model: FAKE_MODEL })).toEqual(expected);
});
