import type { HealthDay } from '../health/health-day';
import type { Phase, PhaseKind } from '../protocol/phase';
import type { HealthType } from '../settings';
import type { SeverityDay } from './association';
import {
  compareByStrength,
  compareSeverity,
  hasEnoughDays,
  MIN_GROUP_DAY_COUNT,
  SIGNIFICANCE_LEVEL,
  type Classifier,
  type Comparison,
} from './comparison';

export const SHORT_SLEEP_HOURS = 7;
export const ACTIVE_DAY_MINUTES = 30;
/** HRV differs widely between people and between platforms, so "low" is relative to the user's own values. */
const LOW_HRV_QUANTILE = 0.25;

export interface ContextDay extends SeverityDay {
  health: HealthDay | null;
}

type HealthSubject = { healthType: HealthType };
type PhaseSubject = { phaseKind: PhaseKind; previousPhaseKind: PhaseKind };
export type ContextFinding = (HealthSubject | PhaseSubject) & Comparison;

function isBelow(value: number | null | undefined, threshold: number): boolean | null {
  return typeof value === 'number' ? value < threshold : null;
}

function listHealthClassifiers(days: readonly ContextDay[]): Classifier<ContextDay, HealthSubject>[] {
  const hrvValues = days.flatMap(({ health }) => health?.hrvMs ?? []).sort((first, second) => first - second);
  const lowHrvMs = hrvValues[Math.ceil(hrvValues.length * LOW_HRV_QUANTILE)] ?? 0;
  const exerciseDates = days.flatMap(({ date, health }) => (health?.exerciseMin ? [date] : [])).sort();
  const [firstExerciseDate = '', lastExerciseDate = ''] = [exerciseDates[0], exerciseDates.at(-1)];

  return [
    {
      subject: { healthType: 'sleep' },
      classifyDay: ({ health }) => isBelow(health?.sleepHours, SHORT_SLEEP_HOURS),
    },
    { subject: { healthType: 'hrv' }, classifyDay: ({ health }) => isBelow(health?.hrvMs, lowHrvMs) },
    {
      subject: { healthType: 'exercise' },
      // A rest day has no record, so only the days outside the recorded period are unknown.
      classifyDay: ({ date, health }) =>
        date >= firstExerciseDate && date <= lastExerciseDate
          ? (health?.exerciseMin ?? 0) >= ACTIVE_DAY_MINUTES
          : null,
    },
    {
      subject: { healthType: 'cycle' },
      classifyDay: ({ health }) => (health?.cyclePhase ? health.cyclePhase === 'period' : null),
    },
  ];
}

/** Compares each kind of phase that has enough days with the one before it. */
function listPhaseClassifiers(
  days: readonly ContextDay[],
  phases: readonly Phase[],
): Classifier<ContextDay, PhaseSubject>[] {
  const kindsById = new Map<string | null, PhaseKind>(phases.map(({ id, kind }) => [id, kind]));
  const dayKinds = days.flatMap(({ phaseId }) => kindsById.get(phaseId) ?? []);
  const kinds = [...new Set(dayKinds)].filter(
    (kind) => dayKinds.filter((dayKind) => dayKind === kind).length >= MIN_GROUP_DAY_COUNT,
  );
  return kinds.flatMap((phaseKind, index) => {
    const previousPhaseKind = kinds[index - 1];
    if (!previousPhaseKind) return [];
    const classifyDay = ({ phaseId }: ContextDay): boolean | null => {
      const kind = kindsById.get(phaseId);
      return kind === phaseKind || kind === previousPhaseKind ? kind === phaseKind : null;
    };
    return [{ subject: { phaseKind, previousPhaseKind }, classifyDay }];
  });
}

/** Compares severity by phase and by Health context, strongest first. `days` is in date order. */
export function findContextPatterns(days: readonly ContextDay[], phases: readonly Phase[]): ContextFinding[] {
  const healthClassifiers = listHealthClassifiers(days).filter((classifier) =>
    hasEnoughDays(days, classifier),
  );
  const phaseClassifiers = listPhaseClassifiers(days, phases);
  // Phases cannot be compared within phases, so the group is two tests that share one significance level.
  const levelPerComparison = SIGNIFICANCE_LEVEL / (healthClassifiers.length + phaseClassifiers.length);
  return [
    ...compareSeverity(days, healthClassifiers, {
      significanceLevel: levelPerComparison * healthClassifiers.length,
      isWithinPhase: true,
    }),
    ...compareSeverity(days, phaseClassifiers, {
      significanceLevel: levelPerComparison * phaseClassifiers.length,
      isWithinPhase: false,
    }),
  ].sort(compareByStrength);
}
