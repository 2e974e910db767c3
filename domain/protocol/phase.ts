import type { CalendarDate } from '../calendar';

export const PHASE_KINDS = ['elimination', 'reintroduction', 'personalisation'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

export const PHASE_LABELS: Record<PhaseKind, string> = {
  elimination: 'Elimination',
  reintroduction: 'Reintroduction',
  personalisation: 'Personalisation',
};

export interface Phase {
  id: string;
  kind: PhaseKind;
  startedAt: CalendarDate;
  /** The start date of the next phase, or null for the open phase. */
  endedAt: CalendarDate | null;
}

/** Returns the phase open on `date`, or the first phase for an earlier date. `phases` is in start order. */
export function findPhaseOnDate(phases: readonly Phase[], date: CalendarDate): Phase | null {
  return phases.findLast((phase) => phase.startedAt <= date) ?? phases[0] ?? null;
}

/** Returns `today`, or the open phase's start date if travel to an earlier time zone put that ahead of today. */
export function getLatestStartDate(openPhase: Phase | null, today: CalendarDate): CalendarDate {
  return openPhase && openPhase.startedAt > today ? openPhase.startedAt : today;
}

export const PHASE_DESCRIPTIONS: Record<PhaseKind, string> = {
  elimination: 'Eat low-FODMAP foods for 2 to 6 weeks, to see whether symptoms ease.',
  reintroduction: 'Test one subgroup at a time, to find what you tolerate.',
  personalisation: 'Bring back what suits you, and note what you learn.',
};
