import { json } from 'node:stream/consumers';
import { sendJson, startLoopbackServer } from './loopback';

export const FAKE_USDA_KEY = 'test-key';

/** Starts a fake of FoodData Central's search, which matches each term exactly in the barcode or the name. */
export function startFakeUsda(foods) {
  return startLoopbackServer(async (request, response) => {
    const { query, dataType } = await json(request);
    if (request.url !== '/v1/foods/search' || !Array.isArray(dataType)) {
      sendJson(response, 400, { error: 'Bad Request' });
    } else if (request.headers['x-api-key'] !== FAKE_USDA_KEY) {
      sendJson(response, 403, {
        error: { code: 'API_KEY_INVALID', message: 'An invalid api_key was supplied.' },
      });
    } else {
      const terms = query.split(' OR ');
      const matches = foods.filter(({ gtinUpc, description }) =>
        [gtinUpc, ...description.split(' ')].some((word) => terms.includes(word)),
      );
      sendJson(response, 200, { totalHits: matches.length, foods: matches });
    }
  });
}
