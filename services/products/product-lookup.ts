import type { Food } from '../../domain/foods/food';
import type { BarcodeInput } from '../../domain/products/barcode';

export type ProductLookupResult =
  | { status: 'found'; food: Food }
  /** `name` is set when a provider lists the product without ingredients or FODMAP nutrients. */
  | { status: 'notFound'; name: string | null };

export interface ProductLookup {
  /**
   * A found food's id is `getProductFoodId(barcode, barcodeType)`.
   * Rejects with `ServiceError` when Open Food Facts cannot be reached or refuses the request.
   */
  lookUpProduct(input: BarcodeInput, signal?: AbortSignal): Promise<ProductLookupResult>;
}
