import type { BackendHealth } from '../../domain/api/health';
import type { SuggestedItem } from '../../domain/api/meal-items';
import type { ImportedRecipe } from '../../domain/api/recipe';
import type { UsdaProduct } from '../../domain/api/usda';

export interface Recognizer {
  recognizePhoto(jpegBytes: Uint8Array<ArrayBuffer>, signal?: AbortSignal): Promise<SuggestedItem[]>;
}

export interface MealTextParser {
  parseText(text: string, signal?: AbortSignal): Promise<SuggestedItem[]>;
}

export interface RecipeImporter {
  importRecipe(url: string, signal?: AbortSignal): Promise<ImportedRecipe>;
}

export interface UsdaLookup {
  /** Resolves to null when USDA has no food with the barcode. */
  findProduct(barcode: string, signal?: AbortSignal): Promise<UsdaProduct | null>;
}

/** Every method rejects with a `RequestError`. */
export interface BackendClients {
  recognizer: Recognizer;
  mealTextParser: MealTextParser;
  recipeImporter: RecipeImporter;
  usdaLookup: UsdaLookup;
  checkHealth(signal?: AbortSignal): Promise<BackendHealth>;
}
