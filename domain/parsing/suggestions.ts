import { MAX_MEAL_TEXT_LENGTH, type SuggestedItem } from '../api/meal-items';
import { clampPortion } from '../foods/portion';
import { matchFood, searchFoods, type FoodIndex } from '../foods/search';
import { createFoodPortion, type DraftItemInput } from '../meals/draft';
import { findFoodMentions } from './meal-mentions';
import { createSuggestedItem } from './meal-text';

const MIN_CERTAIN_CONFIDENCE = 0.6;

/** Matches the items of a photo or a description to foods. */
export function matchSuggestions(index: FoodIndex, items: readonly SuggestedItem[]): DraftItemInput[] {
  return items.map(({ label, portionG: suggestedG, confidence }) => {
    const food = matchFood(index, label);
    const portionG = clampPortion(suggestedG);
    const portion = food ? createFoodPortion(food, portionG) : { label, portionG, food };
    return { ...portion, isUncertain: confidence < MIN_CERTAIN_CONFIDENCE };
  });
}

/** Returns the items of a search query that names several foods or an amount, or null for a plain search. */
export function parseMealQuery(index: FoodIndex, query: string): DraftItemInput[] | null {
  if (query.length > MAX_MEAL_TEXT_LENGTH) return null;
  // One word cannot hold both an amount and a name.
  if (!/[\s,\d]/.test(query.trim()) || matchFood(index, query)) return null;
  const mentions = findFoodMentions(index, query);
  const hasAmount = mentions.some(({ amount }) => amount.quantity !== null);
  // "Milk, who" and "fish and ch" are the start of one food's name.
  const isList =
    mentions.length > 1 && (mentions.every(({ food }) => food) || searchFoods(index, query).length === 0);
  return hasAmount || isList ? matchSuggestions(index, mentions.map(createSuggestedItem)) : null;
}
