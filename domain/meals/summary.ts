import { capitalizeFirstLetter } from '../format';
import type { FoodPortion, MealType } from './meal';

const MIN_MAIN_PORTION_G = 25;

export function getMealTypeLabel(mealType: MealType): string {
  return capitalizeFirstLetter(mealType);
}

/**
 * Lists the foods on one line. "Milk, lactose-free" becomes "Milk (lactose-free)", so commas separate foods.
 * A repeated label appears once, as "Egg ×2".
 */
export function summarizeItems(items: readonly FoodPortion[]): string {
  const labels = items.map(({ label }) => capitalizeFirstLetter(label).replace(/, (.*)/, ' ($1)'));
  return [...new Set(labels)]
    .map((label) => {
      const itemCount = labels.filter((otherLabel) => otherLabel === label).length;
      return itemCount > 1 ? `${label} ×${itemCount}` : label;
    })
    .join(', ');
}

/** Returns the emoji of the first food that is more than a seasoning. */
export function getMealEmoji(items: readonly FoodPortion[]): string {
  const matchedItems = items.filter(({ food }) => food);
  const mainItem = matchedItems.find(({ portionG }) => portionG >= MIN_MAIN_PORTION_G) ?? matchedItems[0];
  return mainItem?.food?.emoji ?? '🍽️';
}
