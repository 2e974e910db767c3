import type { Href } from 'expo-router';
import type { ChallengeTarget } from '../../domain/protocol/challenge';
import type { StartChallengeStep } from '../../domain/protocol/next-step';
import type { PhaseKind } from '../../domain/protocol/phase';
import type { Subgroup } from '../../domain/subgroups';

export const PROTOCOL_ROUTE = '/protocol';
export const PHASE_DATES_ROUTE = '/phase/dates';

export function getChangePhaseRoute(kind?: PhaseKind): Href {
  return { pathname: '/phase/change', params: { kind } };
}

export function getNewChallengeRoute({ subgroup, fructanSource }: Partial<ChallengeTarget> = {}): Href {
  return { pathname: '/challenge/new', params: { subgroup, source: fructanSource ?? undefined } };
}

/** The form edits a planned challenge, and repeats any other. */
export function getChallengeFormRoute(challengeId: string): Href {
  return { pathname: '/challenge/new', params: { challengeId } };
}

export function getStartStepRoute({ plannedId, target }: StartChallengeStep): Href {
  return plannedId ? getChallengeFormRoute(plannedId) : getNewChallengeRoute(target);
}

export function getChallengeRoute(id: string): Href {
  return { pathname: '/challenge/[id]', params: { id } };
}

export function getOutcomeRoute(id: string): Href {
  return { pathname: '/outcome/[id]', params: { id } };
}

export function getSubgroupRoute(subgroup: Subgroup): Href {
  return { pathname: '/challenges/[subgroup]', params: { subgroup } };
}

/** `id` edits a note. `subgroup` is preselected for a new one. */
export function getToleranceNoteRoute(params: { id?: string; subgroup?: Subgroup }): Href {
  return { pathname: '/tolerance-note', params };
}
