import { Hono } from 'hono';
import { handleError } from './api-error';

let consoleError;

function requestFailingRoute() {
  const app = new Hono().onError(handleError).get('/', () => {
    throw new TypeError('cannot parse "garlic bread"');
  });
  return app.request('/');
}

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => consoleError.mockRestore());

test('an unexpected error gets a generic JSON response', async () => {
  const response = await requestFailingRoute();
  expect(response.status).toBe(500);
  expect(await response.json()).toEqual({
    error: { code: 'internal_error', message: 'unexpected server error' },
  });
});

test('an unexpected error is logged without its message', async () => {
  await requestFailingRoute();
  const [logText] = consoleError.mock.calls[0];
  expect(logText).toContain('TypeError');
  expect(logText).not.toContain('garlic');
});
