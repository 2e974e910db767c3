import type { UsdaProduct } from '../api/usda';
import { parseIngredientList } from './ingredient-list';
import type { Product } from './product';

/** USDA's branded names are in capitals. */
function convertToSentenceCase(text: string): string {
  return text === text.toUpperCase() ? text.charAt(0) + text.slice(1).toLowerCase() : text;
}

export function convertUsdaProduct({
  name,
  brand,
  ingredientsText,
  servingSize,
  nutrientsG,
}: UsdaProduct): Product {
  return {
    provider: 'USDA FoodData Central',
    name: convertToSentenceCase(name),
    brand: brand && convertToSentenceCase(brand),
    servingG: servingSize?.quantity ?? null,
    ingredients: parseIngredientList(ingredientsText ?? ''),
    // The record has no protein or fat, so carbohydrate alone stands for the solids.
    nutrientsG: { ...nutrientsG, solids: nutrientsG.carbohydrate },
    hasNutritionTable: Object.values(nutrientsG).some((grams) => grams !== null),
    categories: [],
    isLabelledLactoseFree: false,
  };
}
