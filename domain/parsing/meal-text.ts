import type { SuggestedItem } from '../api/meal-items';
import { clampPortion, MAX_PORTION_G } from '../foods/portion';
import type { FoodIndex } from '../foods/search';
import { findFoodMentions, type FoodMention } from './meal-mentions';
import { calculateCookedWeight, calculateWeight } from './weight';

/** Fixed ranks, not probabilities. */
const CONFIDENCE = {
  statedAmount: 0.95,
  guessedAmount: 0.7,
  ambiguousFood: 0.5,
  unknownFood: 0.4,
  amountOutOfRange: 0.2,
};

export function createSuggestedItem({ label, food, amount, isAmbiguous }: FoodMention): SuggestedItem {
  const isDry = /\b(dry|dried|raw|uncooked)\b/i.test(label);
  const { weightG, isGuessed } =
    (food && isDry ? calculateCookedWeight(food, amount) : null) ?? calculateWeight(food, amount, label);

  let confidence = isGuessed ? CONFIDENCE.guessedAmount : CONFIDENCE.statedAmount;
  if (isAmbiguous) confidence = CONFIDENCE.ambiguousFood;
  if (!food) confidence = CONFIDENCE.unknownFood;
  if (weightG > MAX_PORTION_G || weightG === 0) confidence = CONFIDENCE.amountOutOfRange;
  return { label, portionG: clampPortion(weightG), confidence };
}

/**
 * Turns a spoken or typed description into items. `matchFood` resolves the label of each known food,
 * and an unknown food keeps its own words.
 */
export function parseMealText(index: FoodIndex, text: string): SuggestedItem[] {
  return findFoodMentions(index, text).map(createSuggestedItem);
}
