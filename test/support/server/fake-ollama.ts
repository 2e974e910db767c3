import { json } from 'node:stream/consumers';
import { sendJson, startLoopbackServer } from './loopback';

export const FAKE_MODEL = 'gemma3:4b';

/** A grey square of 8 by 8 pixels. */
export const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/**
 * Starts a fake of Ollama's documented /api/chat and /api/show. `content` is the model's reply; without it,
 * a chat request is never answered.
 */
export async function startFakeOllama({ content, doneReason = 'stop', modelDetails } = {}) {
  const bodies = [];
  const server = await startLoopbackServer(async (request, response) => {
    const body = await json(request);
    bodies.push(body);
    if (body.model !== FAKE_MODEL) {
      sendJson(response, 404, { error: `model '${body.model}' not found` });
    } else if (request.url === '/api/show') {
      sendJson(response, 200, modelDetails);
    } else if (content !== undefined) {
      const message = { role: 'assistant', content };
      sendJson(response, 200, { model: body.model, message, done: true, done_reason: doneReason });
    }
  });
  return { ...server, bodies };
}
