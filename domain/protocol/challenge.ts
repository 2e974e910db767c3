import type { CalendarDate } from '../calendar';
import type { FoodSnapshot } from '../foods/food';
import type { Subgroup } from '../subgroups';

export const FRUCTAN_SOURCES = ['wheat', 'garlic', 'onion', 'other'] as const;
export type FructanSource = (typeof FRUCTAN_SOURCES)[number];

export const CHALLENGE_STATUSES = ['planned', 'active', 'completed', 'stopped'] as const;
export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];

export const CHALLENGE_OUTCOMES = ['tolerated', 'partial', 'not_tolerated'] as const;
export type ChallengeOutcome = (typeof CHALLENGE_OUTCOMES)[number];

export const CHALLENGE_DAY_COUNT = 3;

/** What a challenge tests. `fructanSource` is set for fructans and null for the other subgroups. */
export interface ChallengeTarget {
  subgroup: Subgroup;
  fructanSource: FructanSource | null;
}

/** A day stores only its plan. Its dose is the meal whose `challengeDayId` is this `id`. */
export interface ChallengeDay {
  id: string;
  dayNumber: number;
  plannedDoseG: number;
}

export interface ChallengePlan extends ChallengeTarget {
  id: string;
  testFood: string;
  /** Null when `testFood` was typed freely, so that its doses have no estimate. */
  food: FoodSnapshot | null;
  days: ChallengeDay[];
  createdAt: number;
}

export interface Challenge extends ChallengePlan {
  /** Stays `active` after the last day's result, until the user records the outcome. */
  status: ChallengeStatus;
  startedAt: CalendarDate | null;
  outcome: ChallengeOutcome | null;
  notes: string;
}

export function isSameTarget(first: ChallengeTarget, second: ChallengeTarget): boolean {
  return first.subgroup === second.subgroup && first.fructanSource === second.fructanSource;
}
