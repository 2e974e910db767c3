import { FOOD_IDS_BY_FRUCTAN_SOURCE } from '../../constants/fructan-sources';
import type { FoodSnapshot } from '../foods/food';
import type { Subgroup } from '../subgroups';
import type { FructanSource } from './challenge';
import type { ChallengeProgress } from './progress';
import { findResult, hasOutcome, type ChallengeResult } from './results';

/** Returns null unless the food's fructans come from wheat, garlic or onion alone. */
export function findListedFructanSource(foodId: string): FructanSource | null {
  const sources = ['wheat', 'garlic', 'onion'] as const;
  return sources.find((source) => FOOD_IDS_BY_FRUCTAN_SOURCE[source].includes(foodId)) ?? null;
}

/** The test food takes precedence over the source that was selected in the form. */
function getTestedFructanSource({ food, fructanSource }: ChallengeResult): FructanSource | null {
  return (food && findListedFructanSource(food.id)) ?? fructanSource;
}

/** Returns null for a food whose fructans have a mixed or unknown source. */
function findFructanSource({ id, source, cutoffGroup, isNeverLow }: FoodSnapshot): FructanSource | null {
  const listedSource = findListedFructanSource(id);
  if (listedSource) return listedSource;
  return source === 'builtin' && cutoffGroup === 'freshProduce' && !isNeverLow ? 'other' : null;
}

/** Returns the latest result that applies to `subgroup` in `food`. A fructan result applies only to its source. */
export function findResultForFood(
  challenges: readonly ChallengeProgress[],
  food: FoodSnapshot,
  subgroup: Subgroup,
): ChallengeResult | null {
  if (subgroup !== 'fructan') return findResult(challenges, { subgroup, fructanSource: null });
  const fructanSource = findFructanSource(food);
  const results = challenges.filter(hasOutcome).filter((result) => result.subgroup === 'fructan');
  return (
    results.findLast(
      (result) => getTestedFructanSource(result) === fructanSource || result.food?.id === food.id,
    ) ?? null
  );
}
