import type { FoodIndex } from '../../domain/foods/search';
import { listLookupCodes, type BarcodeInput } from '../../domain/products/barcode';
import { OPEN_FOOD_FACTS_FIELDS, openFoodFactsResponseSchema } from '../../domain/products/open-food-facts';
import type { Product } from '../../domain/products/product';
import { createProductFood, getProductName, hasCompositionData } from '../../domain/products/product-food';
import { convertUsdaProduct } from '../../domain/products/usda-product';
import type { UsdaLookup } from '../backend/backend';
import { RequestError } from '../http/request-error';
import { requestJson, type FetchFunction } from '../http/request-json';
import type { ProductLookup, ProductLookupResult } from './product-lookup';

interface ProductLookupOptions {
  fetch: FetchFunction;
  usdaLookup: UsdaLookup;
  /** Returns the index of the built-in foods. It is first called when a product has been found. */
  getFoodIndex: () => FoodIndex;
  /** Open Food Facts requires the form `AppName/Version (ContactEmail)`. */
  userAgent: string;
}

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org/api/v2/product';
const TIMEOUT_MS = 8000;

export function createProductLookup(options: ProductLookupOptions): ProductLookup {
  const { fetch, usdaLookup, getFoodIndex, userAgent } = options;

  async function findOpenFoodFactsProduct(
    codes: readonly string[],
    signal?: AbortSignal,
  ): Promise<Product | null> {
    for (const code of codes) {
      try {
        const product = await requestJson(fetch, {
          url: `${OPEN_FOOD_FACTS_URL}/${code}.json?fields=${OPEN_FOOD_FACTS_FIELDS.join(',')}`,
          headers: { 'User-Agent': userAgent },
          responseSchema: openFoodFactsResponseSchema,
          timeoutMs: TIMEOUT_MS,
          signal,
        });
        if (product) return product;
      } catch (error) {
        if (!(error instanceof RequestError) || error.kind !== 'rejected') throw error;
        // Any other refusal, such as 403 for a blocked address, says nothing about the product.
        if (error.status !== 404) throw new RequestError('server', error.message, { status: error.status });
      }
    }
    return null;
  }

  /** USDA is a second source, so its failure leaves the result to Open Food Facts. */
  async function findUsdaProduct(code: string, signal?: AbortSignal): Promise<Product | null> {
    try {
      const usdaProduct = await usdaLookup.findProduct(code, signal);
      return usdaProduct && convertUsdaProduct(usdaProduct);
    } catch (error) {
      if (error instanceof RequestError && error.kind !== 'cancelled') return null;
      throw error;
    }
  }

  function createResult(input: BarcodeInput, records: readonly (Product | null)[]): ProductLookupResult {
    const products = records.filter((product) => product !== null);
    return products.some(hasCompositionData)
      ? { status: 'found', food: createProductFood(getFoodIndex(), input, products) }
      : { status: 'notFound', name: getProductName(products) };
  }

  return {
    async lookUpProduct(input, signal) {
      const codes = listLookupCodes(input);
      const [primaryCode] = codes;
      if (primaryCode === undefined) return { status: 'notFound', name: null };

      const product = await findOpenFoodFactsProduct(codes, signal);
      const result = createResult(input, [product]);
      const amountsG = result.status === 'found' ? result.food.amountsG : null;
      const hasSugarProfile = amountsG !== null && amountsG.fructose !== null && amountsG.lactose !== null;
      if (hasSugarProfile) return result;

      const usdaProduct = await findUsdaProduct(primaryCode, signal);
      return usdaProduct ? createResult(input, [product, usdaProduct]) : result;
    },
  };
}
