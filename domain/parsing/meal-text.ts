import type { SuggestedItem } from '../api/meal-items';
import { clampPortion, MAX_PORTION_G } from '../foods/portion';
import type { FoodIndex } from '../foods/search';
import { findFoodMentions, type FoodMention } from './meal-mentions';
import { calculateCookedWeight, calculateWeight } from './weight';

/** Fixed ranks, not probabilities. */
const CONFIDENCE = {
  statedAmount: 0.95,
  guessedAmount: 0.7,
  ambiguous: 0.5,
  unknownFood: 0.4,
  amountOutOfRange: 0.2,
};

const MIN_UNITLESS_GRAMS = 50;

export function createSuggestedItem({ label, food, amount, isAmbiguous }: FoodMention): SuggestedItem {
  const isDry = /\b(dry|dried|raw|uncooked)\b/i.test(label);
  const { weightG, isGuessed } =
    (food && isDry ? calculateCookedWeight(food, amount) : null) ?? calculateWeight(food, amount, label);

  // In "rice 150" the number cannot be a count, so it is taken as grams.
  const count = amount.unit === null && !amount.packageSize ? (amount.quantity ?? 0) : 0;
  if (count >= MIN_UNITLESS_GRAMS && count <= MAX_PORTION_G && (isGuessed || weightG > MAX_PORTION_G))
    return { label, portionG: count, confidence: food ? CONFIDENCE.ambiguous : CONFIDENCE.unknownFood };

  let confidence = isGuessed ? CONFIDENCE.guessedAmount : CONFIDENCE.statedAmount;
  if (isAmbiguous) confidence = CONFIDENCE.ambiguous;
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
