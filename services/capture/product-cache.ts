import { millisecondsInWeek } from 'date-fns/constants';
import { findStoredFood, saveStoredFood } from '../../db/repositories/foods';
import { getProductFoodId, type BarcodeInput } from '../../domain/products/barcode';
import { isConnectionFailure } from '../http/request-error';
import type { ProductLookupResult } from '../products/product-lookup';
import type { Services } from '../services';
import { requireConnection } from './require-connection';

/** Manufacturers change recipes, so an older entry is used only when the providers have no answer. */
const MAX_CACHE_AGE_MS = millisecondsInWeek;

type ProductCacheServices = Pick<Services, 'database' | 'clock' | 'network' | 'productLookup'>;

export async function lookUpProductWithCache(
  { database, clock, network, productLookup }: ProductCacheServices,
  input: BarcodeInput,
  signal?: AbortSignal,
): Promise<ProductLookupResult> {
  const foodId = getProductFoodId(input.barcode, input.barcodeType);
  const nowMs = clock.getNow().getTime();
  const cached = await database.runQuery((queries) => findStoredFood(queries, foodId));
  if (cached && nowMs - cached.updatedAt < MAX_CACHE_AGE_MS) return { status: 'found', food: cached.food };

  let result: ProductLookupResult;
  try {
    await requireConnection(network);
    result = await productLookup.lookUpProduct(input, signal);
  } catch (error) {
    if (cached && isConnectionFailure(error)) return { status: 'found', food: cached.food };
    throw error;
  }
  if (result.status === 'notFound') return cached ? { status: 'found', food: cached.food } : result;

  const storedFood = { food: result.food, ingredients: null, updatedAt: nowMs };
  await database
    .runTransaction((queries) => saveStoredFood(queries, storedFood))
    // The product is usable without the cache, and saving the meal reports the same storage failure.
    .catch(() => undefined);
  return result;
}
