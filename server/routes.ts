import { Hono } from 'hono';
import type { BackendHealth } from '../domain/api/health';
import { MAX_MEAL_TEXT_LENGTH, MAX_PHOTO_BYTES, parseMealRequestSchema } from '../domain/api/meal-items';
import { recipeRequestSchema } from '../domain/api/recipe';
import { API_PATHS } from '../domain/api/routes';
import { usdaRequestSchema } from '../domain/api/usda';
import { BUILTIN_FOODS } from '../domain/foods/catalog';
import { createFoodIndex } from '../domain/foods/search';
import { parseMealText } from '../domain/parsing/meal-text';
import { ApiError } from './api-error';
import { createLimitedRunner } from './concurrency-limit';
import type { ServerConfig } from './config';
import type { PageAgentOptions } from './recipe/fetch-page';
import { createRecipeImporter } from './recipe/import-recipe';
import { isJpeg } from './recognition/jpeg';
import { recognizeFoods } from './recognition/ollama';
import { limitBodySize, readJsonBody } from './request-body';
import { findUsdaProduct } from './usda/usda';

const MAX_JSON_BYTES = 32 * 1024;
const MAX_CONCURRENT_PAGES = 128;
const MAX_CONCURRENT_PHOTOS = 4;
/** Each is shorter than the app's timeout for the route, so that the app receives the cause. */
export const DEFAULT_TIMEOUTS_MS = { page: 10_000, ollama: 18_000, usda: 6000 };

/** What tests and benchmarks replace. No environment variable can change these. */
export interface RouteOverrides {
  timeoutsMs?: Partial<typeof DEFAULT_TIMEOUTS_MS>;
  pageAgentOptions?: PageAgentOptions;
}

export function createRoutes({ ollama, usda }: ServerConfig, overrides: RouteOverrides): Hono {
  const timeoutsMs = { ...DEFAULT_TIMEOUTS_MS, ...overrides.timeoutsMs };
  const foodIndex = createFoodIndex(BUILTIN_FOODS);
  const importRecipe = createRecipeImporter(timeoutsMs.page, overrides.pageAgentOptions);
  const runPageTask = createLimitedRunner(MAX_CONCURRENT_PAGES);
  const runPhotoTask = createLimitedRunner(MAX_CONCURRENT_PHOTOS);
  const limitJsonSize = limitBodySize(MAX_JSON_BYTES, 'body_too_large');
  const routes = new Hono();

  routes.get(API_PATHS.health, (context) =>
    context.json({
      status: 'ok',
      isRecognitionConfigured: ollama !== null,
      isUsdaConfigured: usda !== null,
    } satisfies BackendHealth),
  );

  routes.post(API_PATHS.parseMeal, limitJsonSize, async (context) => {
    const { text } = await readJsonBody(context, parseMealRequestSchema, (issue) =>
      issue?.code === 'too_big'
        ? new ApiError('text_too_long', `text exceeds ${MAX_MEAL_TEXT_LENGTH} characters`)
        : new ApiError('invalid_text', 'text must be a non-empty string'),
    );
    return context.json({ items: parseMealText(foodIndex, text) });
  });

  routes.post(API_PATHS.recipe, limitJsonSize, async (context) => {
    const { url } = await readJsonBody(
      context,
      recipeRequestSchema,
      () => new ApiError('invalid_url', 'url must be an http or https URL'),
    );
    return context.json(await runPageTask(() => importRecipe(url, context.req.raw.signal)));
  });

  routes.post(API_PATHS.recognize, limitBodySize(MAX_PHOTO_BYTES, 'photo_too_large'), async (context) => {
    const photoBytes = Buffer.from(await context.req.arrayBuffer());
    if (!isJpeg(photoBytes)) throw new ApiError('photo_not_jpeg', 'request body must be a complete JPEG');
    if (ollama === null) throw new ApiError('not_configured', 'OLLAMA_URL and OLLAMA_MODEL are not set');
    const deadline = { timeoutMs: timeoutsMs.ollama, signal: context.req.raw.signal };
    return context.json({ items: await runPhotoTask(() => recognizeFoods(ollama, photoBytes, deadline)) });
  });

  routes.post(API_PATHS.usdaProduct, limitJsonSize, async (context) => {
    const { barcode } = await readJsonBody(
      context,
      usdaRequestSchema,
      () => new ApiError('invalid_barcode', 'barcode must be a string of 8 to 14 digits'),
    );
    if (usda === null) throw new ApiError('not_configured', 'USDA_API_KEY is not set');
    const deadline = { timeoutMs: timeoutsMs.usda, signal: context.req.raw.signal };
    return context.json({ product: await findUsdaProduct(usda, barcode, deadline) });
  });

  return routes;
}
