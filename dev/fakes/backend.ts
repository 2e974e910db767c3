import { parseMealRequestSchema, type SuggestedItem } from '../../domain/api/meal-items';
import type { ImportedRecipe } from '../../domain/api/recipe';
import { API_PATHS } from '../../domain/api/routes';
import type { BackendClients } from '../../services/backend/backend';
import { createBackendClients } from '../../services/backend/backend-clients';
import type { FetchFunction } from '../../services/http/request-json';
import type { FakeControls } from './controls';
import { applyNetworkConditions, createJsonResponse } from './network-conditions';

const BASE_URL = 'https://backend.invalid';

const PHOTO_ITEMS: SuggestedItem[] = [
  { label: 'salmon', portionG: 140, confidence: 0.92 },
  { label: 'white rice', portionG: 180, confidence: 0.88 },
  { label: 'broccoli', portionG: 75, confidence: 0.45 },
  { label: 'house dressing', portionG: 20, confidence: 0.4 },
];

const RECIPE: ImportedRecipe = {
  name: 'Tomato and spinach pasta',
  ingredients: ['400 g pasta', '2 tbsp olive oil', '2 cloves garlic', '400 g tomatoes', '120 g spinach'],
  servings: 4,
  yieldText: 'Serves 4',
};

function splitOnCommas(text: string): SuggestedItem[] {
  const labels = text.split(',').map((label) => label.trim());
  return labels.filter(Boolean).map((label) => ({ label, portionG: 100, confidence: 0.9 }));
}

const fetchFromFakeBackend: FetchFunction = async (url, { body }) => {
  switch (url.slice(BASE_URL.length)) {
    case API_PATHS.recognize:
      return createJsonResponse(200, { items: PHOTO_ITEMS });
    case API_PATHS.parseMeal: {
      const { text } = parseMealRequestSchema.parse(JSON.parse(String(body)));
      return createJsonResponse(200, { items: splitOnCommas(text) });
    }
    case API_PATHS.recipe:
      return createJsonResponse(200, RECIPE);
    case API_PATHS.usdaProduct:
      return createJsonResponse(200, { product: null });
    default:
      return createJsonResponse(404, null);
  }
};

/** The real clients over a backend that answers in memory. */
export function createFakeBackendClients(controls: FakeControls): BackendClients {
  return createBackendClients({
    baseUrl: BASE_URL,
    fetch: applyNetworkConditions(controls, fetchFromFakeBackend),
  });
}
