import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { DEFAULT_LIMITS_G } from '../../domain/budget';
import { listDates } from '../../domain/calendar';
import { clampNumber } from '../../domain/numbers';
import type { PatternDay } from '../../domain/patterns/findings';
import { mapSubgroups } from '../../domain/subgroups';
import { MAX_SEVERITY } from '../../domain/symptoms/symptom';

export interface Scenario {
  dayCount: number;
  /** Points of severity added on days with fructans above the limit. */
  fructanEffect?: number;
  severityAutocorrelation?: number;
  /** The chance that a subgroup repeats the previous day's exposure instead of being drawn again. */
  exposurePersistence?: number;
  /** Halfway through, mean severity falls from 5 to 3 and exposure from 60% to 10%. */
  hasPhaseChange?: boolean;
  /** The same fall as `hasPhaseChange`, spread evenly over one phase. */
  hasTrend?: boolean;
  /** On these weekdays (0 is Monday) severity is 2 higher, and exposure is 70% instead of 20%. */
  peakWeekdays?: readonly number[];
  /** Lower severities are not logged. */
  minLoggedSeverity?: number;
  /** The share of days that are missing. */
  gapShare?: number;
}

/** Starts on a Monday. */
const DATES = listDates({ startDate: '2026-01-05', endDate: '2026-06-30' });
const SEVERITY_STANDARD_DEVIATION = 2;

/** Box-Muller transform. */
export function drawStandardNormal(generator: RandomGenerator): number {
  const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
  return radius * Math.cos(2 * Math.PI * uniformFloat64(generator));
}

function getDayMeans(
  scenario: Scenario,
  progress: number,
  weekday: number,
): { severity: number; exposure: number } {
  if (scenario.peakWeekdays) {
    return scenario.peakWeekdays.includes(weekday)
      ? { severity: 5.5, exposure: 0.7 }
      : { severity: 3.5, exposure: 0.2 };
  }
  if (!scenario.hasPhaseChange && !scenario.hasTrend) return { severity: 4, exposure: 0.35 };
  const fall = scenario.hasTrend ? progress : Math.round(progress);
  return { severity: 5 - 2 * fall, exposure: 0.6 - 0.5 * fall };
}

/** Severity is a first-order autoregressive series, rounded to the 0 to 10 scale. */
export function simulateDays(scenario: Scenario, generator: RandomGenerator): PatternDay[] {
  const { dayCount, fructanEffect = 0, severityAutocorrelation = 0.4, exposurePersistence = 0 } = scenario;
  const { hasPhaseChange = false, minLoggedSeverity = 0, gapShare = 0 } = scenario;
  const drawBoolean = (probability: number): boolean => uniformFloat64(generator) < probability;
  const firstWeekday = Math.floor(uniformFloat64(generator) * 7);
  let noise = drawStandardNormal(generator);
  let isExposed = mapSubgroups(() => false);

  const days = DATES.slice(firstWeekday, firstWeekday + dayCount).map((date, index) => {
    const progress = index / dayCount;
    const means = getDayMeans(scenario, progress, (firstWeekday + index) % 7);
    isExposed = mapSubgroups((subgroup) =>
      index > 0 && drawBoolean(exposurePersistence) ? isExposed[subgroup] : drawBoolean(means.exposure),
    );
    noise =
      severityAutocorrelation * noise +
      Math.sqrt(1 - severityAutocorrelation ** 2) * drawStandardNormal(generator);
    const effect = isExposed.fructan ? fructanEffect : 0;
    const severity = clampNumber(
      Math.round(means.severity + effect + SEVERITY_STANDARD_DEVIATION * noise),
      0,
      MAX_SEVERITY,
    );
    return {
      date,
      phaseId: hasPhaseChange && progress >= 0.5 ? 'second' : 'first',
      loadG: mapSubgroups((subgroup) => DEFAULT_LIMITS_G[subgroup] * (isExposed[subgroup] ? 2 : 0.5)),
      uncountedItemCount: 0,
      maxSeverity: severity < minLoggedSeverity ? null : severity,
    };
  });
  return days.filter(() => !drawBoolean(gapShare));
}
