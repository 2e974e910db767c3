import type { ImportedRecipe } from '../../domain/api/recipe';
import type { DraftItemInput } from '../../domain/meals/draft';
import { matchSuggestions } from '../../domain/parsing/suggestions';
import type { BarcodeInput } from '../../domain/products/barcode';
import { useServices } from '../../providers/services';
import { lookUpProductWithCache } from '../../services/capture/product-cache';
import { requireConnection } from '../../services/capture/require-connection';
import type { ProductLookupResult } from '../../services/products/product-lookup';
import { useFoodIndexGetter } from '../foods/useFoods';

interface MealAnalyzer {
  analyzePhoto(jpegBytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<DraftItemInput[]>;
  analyzeText(text: string, signal: AbortSignal): Promise<DraftItemInput[]>;
  lookUpProduct(input: BarcodeInput, signal: AbortSignal): Promise<ProductLookupResult>;
  importRecipe(url: string, signal: AbortSignal): Promise<ImportedRecipe>;
}

/** The remote step of each logging method, for both new and queued meals. */
export function useMealAnalyzer(): MealAnalyzer {
  const services = useServices();
  const { network, recognizer, mealTextParser, recipeImporter } = services;
  const getFoodIndex = useFoodIndexGetter();

  return {
    async analyzePhoto(jpegBytes, signal) {
      await requireConnection(network);
      const suggestions = await recognizer.recognizePhoto(jpegBytes, signal);
      return matchSuggestions(getFoodIndex(), suggestions);
    },
    async analyzeText(text, signal) {
      await requireConnection(network);
      const suggestions = await mealTextParser.parseText(text, signal);
      return matchSuggestions(getFoodIndex(), suggestions);
    },
    lookUpProduct: (input, signal) => lookUpProductWithCache(services, input, signal),
    async importRecipe(url, signal) {
      await requireConnection(network);
      return recipeImporter.importRecipe(url, signal);
    },
  };
}
