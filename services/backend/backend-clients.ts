import { healthResponseSchema } from '../../domain/api/health';
import { mealItemsResponseSchema } from '../../domain/api/meal-items';
import { recipeResponseSchema } from '../../domain/api/recipe';
import { API_PATHS } from '../../domain/api/routes';
import { usdaResponseSchema } from '../../domain/api/usda';
import { RequestError } from '../http/request-error';
import { requestJson, type FetchFunction, type JsonRequest } from '../http/request-json';
import type { BackendClients } from './backend';

const RECOGNITION_TIMEOUT_MS = 20_000;
/** Longer than the server's page timeout, so that the server reports a slow site. */
const RECIPE_TIMEOUT_MS = 15_000;
const DEFAULT_TIMEOUT_MS = 8000;

interface BackendOptions {
  /** Undefined or empty when the build has no backend: every call then fails as `notConfigured`. */
  baseUrl: string | undefined;
  fetch: FetchFunction;
}

function createJsonPost(body: object): Pick<JsonRequest<unknown>, 'method' | 'headers' | 'body'> {
  return { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

export function createBackendClients({ baseUrl, fetch }: BackendOptions): BackendClients {
  async function requestBackend<Body>(path: string, request: Omit<JsonRequest<Body>, 'url'>): Promise<Body> {
    if (!baseUrl) throw new RequestError('notConfigured', `baseUrl is required to request ${path}`);
    return requestJson(fetch, { ...request, url: baseUrl.replace(/\/$/, '') + path });
  }

  return {
    recognizer: {
      async recognizePhoto(jpegBytes, signal) {
        const { items } = await requestBackend(API_PATHS.recognize, {
          method: 'POST',
          headers: { 'Content-Type': 'image/jpeg' },
          body: jpegBytes,
          responseSchema: mealItemsResponseSchema,
          timeoutMs: RECOGNITION_TIMEOUT_MS,
          signal,
        });
        return items;
      },
    },
    mealTextParser: {
      async parseText(text, signal) {
        const { items } = await requestBackend(API_PATHS.parseMeal, {
          ...createJsonPost({ text }),
          responseSchema: mealItemsResponseSchema,
          timeoutMs: DEFAULT_TIMEOUT_MS,
          signal,
        });
        return items;
      },
    },
    recipeImporter: {
      importRecipe(url, signal) {
        return requestBackend(API_PATHS.recipe, {
          ...createJsonPost({ url }),
          responseSchema: recipeResponseSchema,
          timeoutMs: RECIPE_TIMEOUT_MS,
          signal,
        });
      },
    },
    usdaLookup: {
      async findProduct(barcode, signal) {
        const { product } = await requestBackend(API_PATHS.usdaProduct, {
          ...createJsonPost({ barcode }),
          responseSchema: usdaResponseSchema,
          timeoutMs: DEFAULT_TIMEOUT_MS,
          signal,
        });
        return product;
      },
    },
    checkHealth(signal) {
      return requestBackend(API_PATHS.health, {
        responseSchema: healthResponseSchema,
        timeoutMs: DEFAULT_TIMEOUT_MS,
        signal,
      });
    },
  };
}
