/** The backend's paths. User input always travels in a POST body, so that no access log can record it. */
export const API_PATHS = {
  health: '/health',
  parseMeal: '/parse-meal',
  recipe: '/recipe',
  recognize: '/recognize',
  usdaProduct: '/usda/product',
} as const;
