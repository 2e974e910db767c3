import type { LabelIngredient } from './ingredient';

/** `solids` is carbohydrate, protein and fat together. */
type Nutrient =
  'solids' | 'sugars' | 'glucose' | 'fructose' | 'lactose' | 'sorbitol' | 'polyols' | 'inulin' | 'salt';

/** One provider's record of a packaged food. */
export interface Product {
  provider: 'Open Food Facts' | 'USDA FoodData Central';
  name: string | null;
  brand: string | null;
  /** Millilitres count as grams. */
  servingG: number | null;
  ingredients: LabelIngredient[];
  /** Grams per 100 g as sold. A nutrient that the label does not state is absent or null. */
  nutrientsG: Partial<Record<Nutrient, number | null>>;
  /** True when the record lists nutrition facts, even if none of them is usable. */
  hasNutritionTable: boolean;
  /** The provider's category names in English, in lower case. */
  categories: string[];
  isLabelledLactoseFree: boolean;
}
