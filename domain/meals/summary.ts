import { capitalizeFirstLetter } from '../format';
import type { FoodPortion, MealType } from './meal';

export function getMealTypeLabel(mealType: MealType): string {
  return capitalizeFirstLetter(mealType);
}

/** Lists the foods on one line. "Milk, lactose-free" becomes "Milk (lactose-free)", so commas separate foods. */
export function summarizeItems(items: readonly FoodPortion[]): string {
  return items.map(({ label }) => label.replace(/, (.*)/, ' ($1)')).join(', ');
}

/** Returns the emoji of the heaviest matched item. */
export function getMealEmoji(items: readonly FoodPortion[]): string {
  const [heaviestItem] = items
    .filter(({ food }) => food)
    .sort((first, second) => second.portionG - first.portionG);
  return heaviestItem?.food?.emoji ?? '🍽️';
}
