import { calculateMean } from '../averages';
import type { Phase } from '../protocol/phase';
import { getMaxSeverity, SYMPTOM_TYPES, type Symptom, type SymptomType } from '../symptoms/symptom';
import { hasEntries, type ReportDay } from './report-days';
import { groupDaysByPhase, type PatternReport } from './report';

/** Stool form is ordinal, so it is reported as counts by band and never as a mean. */
export const STOOL_BANDS = [
  { label: 'Hard', minForm: 1, maxForm: 2 },
  { label: 'Normal', minForm: 3, maxForm: 5 },
  { label: 'Loose', minForm: 6, maxForm: 7 },
] as const;

/** Symptoms count on the date when they occurred. A symptom day has a severity above 0. */
export interface PhaseSummary {
  phase: Phase;
  loggedDayCount: number;
  symptomDayCount: number;
  /** The mean of each logged day's highest severity, with 0 for a day without symptoms. */
  meanSeverity: number;
  maxSeverity: number;
  /** Most frequent first. Types that did not occur are omitted. */
  symptomTypes: { type: SymptomType; dayCount: number }[];
  /** In the order of `STOOL_BANDS`. */
  stoolCounts: number[];
}

function summarizePhase(phase: Phase, loggedDays: readonly ReportDay[]): PhaseSummary {
  const severities = loggedDays.map(({ symptoms }) => getMaxSeverity(symptoms) ?? 0);
  const stoolForms = loggedDays.flatMap(({ symptoms }) =>
    symptoms.flatMap(({ stoolForm }) => stoolForm ?? []),
  );
  const countDaysWith = (type: Symptom['type']): number =>
    loggedDays.filter(({ symptoms }) =>
      symptoms.some((symptom) => symptom.type === type && symptom.severity > 0),
    ).length;

  return {
    phase,
    loggedDayCount: loggedDays.length,
    symptomDayCount: severities.filter((severity) => severity > 0).length,
    meanSeverity: calculateMean(severities),
    maxSeverity: Math.max(...severities),
    symptomTypes: SYMPTOM_TYPES.map((type) => ({ type, dayCount: countDaysWith(type) }))
      .filter(({ dayCount }) => dayCount > 0)
      .sort((first, second) => second.dayCount - first.dayCount),
    stoolCounts: STOOL_BANDS.map(
      ({ minForm, maxForm }) => stoolForms.filter((form) => form >= minForm && form <= maxForm).length,
    ),
  };
}

/** Summarises each phase that has a logged day in the report, oldest first. */
export function summarizePhases({ days, phases }: PatternReport): PhaseSummary[] {
  return groupDaysByPhase(days.filter(hasEntries), phases).map((group) =>
    summarizePhase(group.phase, group.days),
  );
}
