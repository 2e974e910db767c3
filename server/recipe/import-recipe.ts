import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { decodeBuffer } from 'encoding-sniffer';
import PQueue from 'p-queue';
import type { ImportedRecipe } from '../../domain/api/recipe';
import { ApiError } from '../api-error';
import { combineSignals } from '../upstream';
import { createRecipeExtractor } from './extract';
import { fetchPage, type PageAgentOptions, type PageResponse } from './fetch-page';

const MAX_PAGE_BYTES = 10 * 1024 * 1024;
const MAX_SMALL_PAGE_BYTES = 2 * 1024 * 1024;
const QUEUE_CONCURRENCY = 2;
/** Other requests run between the slices of a page. */
const SLICE_LENGTH = 64 * 1024;

type RecipeImporter = (url: string, clientSignal: AbortSignal) => Promise<ImportedRecipe>;

async function parsePage({ chunks, charset }: PageResponse): Promise<ImportedRecipe> {
  const html = decodeBuffer(Buffer.concat(chunks.splice(0)), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const extractor = createRecipeExtractor();
  for (let offset = 0; offset < html.length; offset += SLICE_LENGTH) {
    extractor.write(html.slice(offset, offset + SLICE_LENGTH));
    await yieldToEventLoop();
  }
  const recipe = extractor.end();
  if (recipe === null) throw new ApiError('recipe_not_found', 'page has no ingredient list');
  return recipe;
}

/**
 * Creates the importer of one server. Queues bound the memory that parsing takes. A large page finishes its
 * download and is parsed in a queue of its own, so that it cannot delay ordinary pages.
 */
export function createRecipeImporter(timeoutMs: number, agentOptions?: PageAgentOptions): RecipeImporter {
  const smallPageQueue = new PQueue({ concurrency: QUEUE_CONCURRENCY });
  const largePageQueue = new PQueue({ concurrency: QUEUE_CONCURRENCY });

  async function readRecipe(url: string, signal: AbortSignal): Promise<ImportedRecipe> {
    const page = await fetchPage(url, signal, agentOptions);
    if (await page.readUpTo(MAX_SMALL_PAGE_BYTES)) return smallPageQueue.add(() => parsePage(page));
    return largePageQueue.add(
      async () => {
        if (await page.readUpTo(MAX_PAGE_BYTES)) return parsePage(page);
        throw new ApiError('page_too_large', `page exceeds ${MAX_PAGE_BYTES} bytes after decompression`);
      },
      { signal },
    );
  }

  return async (url, clientSignal) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await readRecipe(url, combineSignals(controller.signal, clientSignal));
    } catch (error) {
      throw controller.signal.aborted ? new ApiError('page_timeout', `page exceeded ${timeoutMs} ms`) : error;
    } finally {
      clearTimeout(timer);
      // Closes the connection of a page that was not read to its end.
      controller.abort();
    }
  };
}
