import { millisecondsInDay } from 'date-fns/constants';
import { calculateMean } from '../averages';
import type { CalendarDate } from '../calendar';
import { estimateAutocorrelation, whitenSeries } from './autocorrelation';
import { listWeeklyRhythms, selectConfounder } from './confounders';
import { runPermutationTest } from './permutation-test';
import { calculateDotProduct, calculateUnitResidual, createOrthonormalBasis, type Vector } from './vectors';

export interface SeverityDay {
  date: CalendarDate;
  phaseId: string | null;
  /** Null when no symptom was logged, which counts as 0. */
  maxSeverity: number | null;
}

/** Whether each day was exposed, or null for a day that the comparison leaves out. */
export type Exposure = readonly (boolean | null)[];

export interface AssociationOptions {
  /** The chance of any significant result among the exposures when none has an effect. */
  significanceLevel: number;
  /** False only when the exposures are the phases themselves. */
  isWithinPhase: boolean;
}

/** The difference before whitening must agree with the test by this many standard errors. */
const MIN_UNWHITENED_SCORE = 2;

function groupIndexesByPhase(days: readonly SeverityDay[]): number[][] {
  const phaseIds = [...new Set(days.map(({ phaseId }) => phaseId))];
  return phaseIds.map((phaseId) => days.flatMap((day, index) => (day.phaseId === phaseId ? [index] : [])));
}

function createIndicators(strata: readonly number[][], dayCount: number): Vector[] {
  return strata.map((indexes) => {
    const indicator = new Array<number>(dayCount).fill(0);
    for (const index of indexes) indicator[index] = 1;
    return indicator;
  });
}

/** Subtracts each stratum's share of exposed days. A day that is left out gets 0, so it favours neither group. */
function centerExposure(exposure: Exposure, strata: readonly number[][]): Vector {
  const centered = exposure.map(() => 0);
  for (const indexes of strata) {
    const includedIndexes = indexes.filter((index) => exposure[index] !== null);
    const exposedShare = calculateMean(includedIndexes.map((index) => Number(exposure[index])));
    for (const index of includedIndexes) centered[index] = Number(exposure[index]) - exposedShare;
  }
  return centered;
}

/**
 * Returns for each exposure 1 when severity is significantly higher on exposed days, -1 when it is significantly
 * lower, and otherwise 0. `days` is in date order. docs/patterns.md describes the method.
 */
export function testAssociations(
  days: readonly SeverityDay[],
  exposures: readonly Exposure[],
  { significanceLevel, isWithinPhase }: AssociationOptions,
): number[] {
  const dayNumbers = days.map(({ date }) => Date.parse(date) / millisecondsInDay);
  const severities = days.map(({ maxSeverity }) => maxSeverity ?? 0);
  const phaseStrata = groupIndexesByPhase(days);
  const strata = isWithinPhase ? phaseStrata : [days.map((_, index) => index)];
  const centeredExposures = exposures.map((exposure) => centerExposure(exposure, strata));

  const stratumIndicators = createIndicators(strata, days.length);
  const stratumBasis = createOrthonormalBasis(stratumIndicators);
  // A change of phase is itself a trend over time, so only comparisons within phases adjust for one.
  const candidateGroups = isWithinPhase ? [listWeeklyRhythms(dayNumbers), [dayNumbers]] : [];
  const confounders = candidateGroups
    .map((candidates) => selectConfounder(candidates, severities, centeredExposures, stratumBasis))
    .filter((confounder) => confounder !== null);
  const covariates = [...stratumIndicators, ...confounders];

  const noiseBasis = createOrthonormalBasis([...createIndicators(phaseStrata, days.length), ...confounders]);
  const noise = calculateUnitResidual(severities, noiseBasis);
  const autocorrelation = estimateAutocorrelation(noise, dayNumbers, phaseStrata.length);
  const whiten = (series: Vector): Vector => whitenSeries(series, dayNumbers, autocorrelation);

  const whitenedBasis = createOrthonormalBasis(covariates.map(whiten));
  const outcome = calculateUnitResidual(whiten(severities), whitenedBasis);
  const predictors = centeredExposures.map((exposure) =>
    calculateUnitResidual(whiten(exposure), whitenedBasis),
  );
  // Permuting restores the degrees of freedom that the confounders took from the observed statistics.
  const degreesOfFreedom = days.length - whitenedBasis.length;
  const scale = Math.sqrt(degreesOfFreedom / Math.max(days.length - strata.length, 1));
  const statistics = predictors.map((predictor) => calculateDotProduct(predictor, outcome) * scale);
  const isSignificant = runPermutationTest({ outcome, predictors, statistics, strata, significanceLevel });

  const basis = createOrthonormalBasis(covariates);
  const severityResidual = calculateUnitResidual(severities, basis);
  return centeredExposures.map((exposure, index) => {
    const direction = Math.sign(statistics[index]!);
    const correlation = calculateDotProduct(calculateUnitResidual(exposure, basis), severityResidual);
    const isConfirmed = direction * correlation * Math.sqrt(degreesOfFreedom) >= MIN_UNWHITENED_SCORE;
    return isSignificant[index] && isConfirmed ? direction : 0;
  });
}
