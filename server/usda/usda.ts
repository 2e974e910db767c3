import { z } from 'zod';
import type { UsdaProduct } from '../../domain/api/usda';
import type { UsdaConfig } from '../config';
import { postUpstreamJson, type RequestDeadline } from '../upstream';
import { listBarcodeForms } from './barcode-forms';

const PAGE_SIZE = 10;
const SERVING_UNITS = new Map<string, 'g' | 'ml'>([
  ['g', 'g'],
  ['grm', 'g'],
  ['ml', 'ml'],
  ['mlt', 'ml'],
]);

const foodSchema = z.object({
  description: z.string().trim(),
  gtinUpc: z.string().trim().nullish(),
  publishedDate: z.string().nullish(),
  brandName: z.string().trim().nullish(),
  brandOwner: z.string().trim().nullish(),
  ingredients: z.string().trim().nullish(),
  servingSize: z.number().nullish(),
  servingSizeUnit: z.string().nullish(),
  foodNutrients: z
    .array(
      z.object({
        nutrientId: z.number().nullish(),
        unitName: z.string().nullish(),
        value: z.number().nullish(),
      }),
    )
    .default([]),
});
type UsdaFood = z.infer<typeof foodSchema>;

const searchResponseSchema = z.object({ foods: z.array(foodSchema) });

function getNutrientG({ foodNutrients }: UsdaFood, nutrientId: number): number | null {
  const { unitName, value } = foodNutrients.find((nutrient) => nutrient.nutrientId === nutrientId) ?? {};
  return unitName?.toUpperCase() === 'G' && typeof value === 'number' && value >= 0 ? value : null;
}

function getServingSize({ servingSize, servingSizeUnit }: UsdaFood): UsdaProduct['servingSize'] {
  const unit = SERVING_UNITS.get(servingSizeUnit?.toLowerCase() ?? '');
  return unit && servingSize && servingSize > 0 ? { quantity: servingSize, unit } : null;
}

function createProduct(food: UsdaFood): UsdaProduct {
  return {
    name: food.description,
    brand: food.brandName || food.brandOwner || null,
    ingredientsText: food.ingredients || null,
    servingSize: getServingSize(food),
    nutrientsG: {
      carbohydrate: getNutrientG(food, 1005),
      sugars: getNutrientG(food, 2000) ?? getNutrientG(food, 1063),
      glucose: getNutrientG(food, 1011),
      fructose: getNutrientG(food, 1012),
      lactose: getNutrientG(food, 1013),
      sorbitol: getNutrientG(food, 1056),
      xylitol: getNutrientG(food, 1078),
      polyols: getNutrientG(food, 1086),
      inulin: getNutrientG(food, 1403),
    },
  };
}

/** Returns the most recently published Branded food with the barcode, or null. */
export async function findUsdaProduct(
  { url, apiKey }: UsdaConfig,
  barcode: string,
  deadline: RequestDeadline,
): Promise<UsdaProduct | null> {
  const barcodeForms = listBarcodeForms(barcode);
  const { foods } = await postUpstreamJson({
    ...deadline,
    serviceName: 'USDA',
    baseUrl: url,
    path: '/v1/foods/search',
    headers: { 'X-Api-Key': apiKey },
    body: { query: barcodeForms.join(' OR '), dataType: ['Branded'], pageSize: PAGE_SIZE },
    responseSchema: searchResponseSchema,
  });
  const [food] = foods
    .filter(({ description, gtinUpc }) => description !== '' && barcodeForms.includes(gtinUpc ?? ''))
    .sort((first, second) => (second.publishedDate ?? '').localeCompare(first.publishedDate ?? ''));
  return food ? createProduct(food) : null;
}
