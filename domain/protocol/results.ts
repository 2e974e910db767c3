import { CHALLENGE_PRESETS } from '../../constants/challenge-presets';
import { MAX_LIMIT_G } from '../budget';
import { removeFloatError } from '../numbers';
import { SUBGROUPS, type Subgroup, type SubgroupTotals } from '../subgroups';
import { isSameTarget, type ChallengeOutcome, type ChallengeTarget } from './challenge';
import type { ChallengeProgress } from './progress';

export type ChallengeResult = ChallengeProgress & { outcome: ChallengeOutcome };

export interface BudgetOffer {
  subgroup: Subgroup;
  currentLimitG: number;
  offeredLimitG: number;
  /** The lowest tolerated amount, which is above `offeredLimitG` when `MAX_LIMIT_G` applies. */
  toleratedAmountG: number;
}

export function hasOutcome(challenge: ChallengeProgress): challenge is ChallengeResult {
  return challenge.outcome !== null;
}

/** Returns the latest challenge of `target` that has an outcome. `challenges` is in start order. */
export function findResult(
  challenges: readonly ChallengeProgress[],
  target: ChallengeTarget,
): ChallengeResult | null {
  return challenges.filter(hasOutcome).findLast((challenge) => isSameTarget(challenge, target)) ?? null;
}

export function listUntestedTargets(challenges: readonly ChallengeProgress[]): ChallengeTarget[] {
  return CHALLENGE_PRESETS.filter((preset) => !findResult(challenges, preset));
}

/** The four fructan targets share one budget, so an untested or unknown one counts as 0. */
function getLowestToleratedAmountG(challenges: readonly ChallengeProgress[], subgroup: Subgroup): number {
  const targets = CHALLENGE_PRESETS.filter((preset) => preset.subgroup === subgroup);
  return Math.min(...targets.map((target) => findResult(challenges, target)?.toleratedDose?.amountG ?? 0));
}

/** Returns the budgets that are below their tolerated amount, which is rounded down to 0.01 g. */
export function listBudgetOffers(
  challenges: readonly ChallengeProgress[],
  limitsG: SubgroupTotals,
): BudgetOffer[] {
  return SUBGROUPS.map((subgroup) => {
    const toleratedAmountG = getLowestToleratedAmountG(challenges, subgroup);
    const offeredLimitG = Math.min(Math.floor(removeFloatError(toleratedAmountG * 100)) / 100, MAX_LIMIT_G);
    return { subgroup, currentLimitG: limitsG[subgroup], offeredLimitG, toleratedAmountG };
  }).filter(({ currentLimitG, offeredLimitG }) => offeredLimitG > currentLimitG);
}

export function countTestedTargets(challenges: readonly ChallengeProgress[]): number {
  return CHALLENGE_PRESETS.length - listUntestedTargets(challenges).length;
}

/**
 * Returns the first target of the plan that has no result and is not active or planned, preferring those of
 * `subgroup` and `fructanSource`. Both come from links, so unknown values are ignored.
 */
export function suggestTarget(
  challenges: readonly ChallengeProgress[],
  subgroup?: string,
  fructanSource?: string,
): ChallengeTarget {
  const hasCurrentChallenge = (target: ChallengeTarget): boolean =>
    challenges.some(
      (challenge) =>
        isSameTarget(challenge, target) && (challenge.status !== 'stopped' || hasOutcome(challenge)),
    );
  const subgroupTargets = CHALLENGE_PRESETS.filter((preset) => preset.subgroup === subgroup);
  const candidates = subgroupTargets.length > 0 ? subgroupTargets : CHALLENGE_PRESETS;
  return (
    subgroupTargets.find((target) => target.fructanSource === fructanSource) ??
    candidates.find((target) => !hasCurrentChallenge(target)) ??
    subgroupTargets[0] ?? { subgroup: 'lactose', fructanSource: null }
  );
}
