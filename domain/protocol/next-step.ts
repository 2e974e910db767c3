import { addCalendarDays, type CalendarDate } from '../calendar';
import { getCalendarDate } from '../timestamp';
import type { ChallengeTarget } from './challenge';
import { getWeekNumber, MAX_ELIMINATION_WEEKS } from './elimination';
import type { Phase } from './phase';
import { findActiveChallenge, findNextDay, type ChallengeProgress, type DayProgress } from './progress';
import { listUntestedTargets } from './results';

export const WASHOUT_DAY_COUNT = 3;

export type ActiveChallengeStep = { challenge: ChallengeProgress } & (
  | { kind: 'logDose'; day: DayProgress; dueDate: CalendarDate }
  | { kind: 'considerStopping' | 'awaitResult' | 'recordOutcome' }
);

export interface StartChallengeStep {
  kind: 'startChallenge';
  target: ChallengeTarget;
  /** The id of the planned challenge to start, or null to start from the preset. */
  plannedId: string | null;
  /** The first day after the suggested washout, or null when none is in progress. */
  resumeDate: CalendarDate | null;
}

export interface EliminationStep {
  kind: 'continueElimination' | 'reviewElimination';
  weekNumber: number;
}

export type NextStep =
  | ActiveChallengeStep
  | StartChallengeStep
  | EliminationStep
  | { kind: 'startPersonalisation' }
  | { kind: 'keepNotes' };

function findLastDoseDate(challenges: readonly ChallengeProgress[]): CalendarDate | null {
  const dates = challenges.flatMap(({ days }) =>
    days.flatMap(({ dose }) => (dose ? [getCalendarDate(dose.eatenAt)] : [])),
  );
  return dates.sort().at(-1) ?? null;
}

/** Returns the first day after the washout that follows the latest dose, or null once that day has come. */
export function findResumeDate(
  challenges: readonly ChallengeProgress[],
  today: CalendarDate,
): CalendarDate | null {
  const lastDoseDate = findLastDoseDate(challenges);
  const resumeDate = lastDoseDate && addCalendarDays(lastDoseDate, WASHOUT_DAY_COUNT + 1);
  return resumeDate && resumeDate > today ? resumeDate : null;
}

export function getActiveChallengeStep(
  challenge: ChallengeProgress,
  today: CalendarDate,
): ActiveChallengeStep {
  const day = findNextDay(challenge);
  if (!day) return { kind: challenge.needsOutcome ? 'recordOutcome' : 'awaitResult', challenge };

  const latestResult = challenge.days.findLast(({ result }) => result !== 'pending')?.result;
  if (latestResult === 'symptoms') return { kind: 'considerStopping', challenge };

  const lastDoseDate = findLastDoseDate([challenge]);
  const dueDate = lastDoseDate && lastDoseDate >= today ? addCalendarDays(lastDoseDate, 1) : today;
  return { kind: 'logDose', challenge, day, dueDate };
}

export function getNextStep(
  openPhase: Phase,
  challenges: readonly ChallengeProgress[],
  today: CalendarDate,
): NextStep {
  const activeChallenge = findActiveChallenge(challenges);
  if (activeChallenge) return getActiveChallengeStep(activeChallenge, today);

  if (openPhase.kind === 'elimination') {
    const weekNumber = getWeekNumber(openPhase.startedAt, today);
    return {
      kind: weekNumber >= MAX_ELIMINATION_WEEKS ? 'reviewElimination' : 'continueElimination',
      weekNumber,
    };
  }

  const isReintroduction = openPhase.kind === 'reintroduction';
  const planned = challenges.find(({ status }) => status === 'planned');
  const target = planned ?? (isReintroduction ? listUntestedTargets(challenges)[0] : undefined);
  if (!target) return { kind: isReintroduction ? 'startPersonalisation' : 'keepNotes' };
  return {
    kind: 'startChallenge',
    target,
    plannedId: planned?.id ?? null,
    resumeDate: findResumeDate(challenges, today),
  };
}
