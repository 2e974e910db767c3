import { FOOD_IDS_BY_FRUCTAN_SOURCE } from '../../constants/fructan-sources';
import type { FoodSnapshot } from '../foods/food';
import type { Subgroup } from '../subgroups';
import type { FructanSource } from './challenge';
import type { ChallengeProgress } from './progress';
import { findResult, hasOutcome, type ChallengeResult } from './results';

/** Returns null for a food whose fructans have a mixed or unknown source. */
function findFructanSource({ id, source, cutoffGroup, isNeverLow }: FoodSnapshot): FructanSource | null {
  const listedSource = (['wheat', 'garlic', 'onion'] as const).find((candidate) =>
    FOOD_IDS_BY_FRUCTAN_SOURCE[candidate].includes(id),
  );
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
    results.findLast((result) => result.fructanSource === fructanSource || result.food?.id === food.id) ??
    null
  );
}
