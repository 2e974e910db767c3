import { formatPortion, preventLineBreaks } from '../format';
import { SUBGROUP_LABELS, type Subgroup } from '../subgroups';
import type { ChallengeOutcome, ChallengeStatus, ChallengeTarget, FructanSource } from './challenge';
import type { ChallengeProgress, DayResult } from './progress';

export const FRUCTAN_SOURCE_LABELS: Record<FructanSource, string> = {
  wheat: 'Wheat',
  garlic: 'Garlic',
  onion: 'Onion',
  other: 'Other',
};

export const OUTCOME_LABELS: Record<ChallengeOutcome, string> = {
  tolerated: 'Tolerated',
  partial: 'Partly tolerated',
  not_tolerated: 'Not tolerated',
};

export const STATUS_LABELS: Record<ChallengeStatus, string> = {
  planned: 'Planned',
  active: 'In progress',
  completed: 'Completed',
  stopped: 'Stopped',
};

export const DAY_RESULT_LABELS: Record<DayResult, string> = {
  pending: 'Pending',
  ok: 'Tolerated',
  symptoms: 'Symptoms',
  stopped: 'Stopped',
};

export function getSubgroupTitle(subgroup: Subgroup): string {
  return subgroup === 'fructose' ? 'Excess fructose' : SUBGROUP_LABELS[subgroup];
}

/** Formats as "Lactose" or "Garlic fructans". */
export function getTargetLabel({ subgroup, fructanSource }: ChallengeTarget): string {
  return fructanSource ? `${FRUCTAN_SOURCE_LABELS[fructanSource]} fructans` : getSubgroupTitle(subgroup);
}

/** Lowercases a leading capital for use inside a sentence, and keeps an acronym such as "GOS". */
export function toSentenceNoun(name: string): string {
  return name.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
}

/** Formats as "250 g milk". */
export function formatDose(doseG: number, testFood: string): string {
  return `${preventLineBreaks(formatPortion(doseG))} ${toSentenceNoun(testFood)}`;
}

/** Formats as "Mango · up to 150 g" for the `prefix` "Mango", or returns `prefix` when no dose was tolerated. */
export function appendToleratedDose(prefix: string, { toleratedDose }: ChallengeProgress): string {
  if (!toleratedDose) return prefix;
  return `${prefix} · ${preventLineBreaks(`up to ${formatPortion(toleratedDose.eatenG)}`)}`;
}
