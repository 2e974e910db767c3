import type { SuggestedItem } from '../api/meal-items';
import { clampPortion, MAX_PORTION_G } from '../foods/portion';
import type { FoodIndex } from '../foods/search';
import { findFoodMentions, type FoodMention } from './meal-mentions';
import { calculateWeight, getCookedWeightRatio } from './weight';

/** Fixed ranks, not probabilities. */
const CONFIDENCE = { statedAmount: 0.95, guessedAmount: 0.7, unknownFood: 0.4, amountOutOfRange: 0.2 };

export function createSuggestedItem({ label, food, amount }: FoodMention): SuggestedItem {
  const { weightG, isGuessed } = calculateWeight(food, amount);
  const isDryWeight = food && amount.unit && /\b(dry|dried|raw|uncooked)\b/i.test(label);
  const eatenG = weightG * ((isDryWeight ? getCookedWeightRatio(food) : null) ?? 1);

  let confidence = isGuessed ? CONFIDENCE.guessedAmount : CONFIDENCE.statedAmount;
  if (!food) confidence = CONFIDENCE.unknownFood;
  if (eatenG > MAX_PORTION_G || eatenG === 0) confidence = CONFIDENCE.amountOutOfRange;
  return { label, portionG: clampPortion(eatenG), confidence };
}

/**
 * Turns a spoken or typed description into items. `matchFood` resolves the label of each known food,
 * and an unknown food keeps its own words.
 */
export function parseMealText(index: FoodIndex, text: string): SuggestedItem[] {
  return findFoodMentions(index, text).map(createSuggestedItem);
}
