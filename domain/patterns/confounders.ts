import { daysInWeek } from 'date-fns/constants';
import { calculateDotProduct, calculateUnitResidual, type Vector } from './vectors';

const WEEKLY_RUN_LENGTHS = [2, 3];
/** Adjusting costs power, so a candidate must be able to shift a statistic by this many standard errors. */
const MIN_BIAS = 1.1;

/** Returns an indicator for each run of two or three weekdays, such as Saturday and Sunday. */
export function listWeeklyRhythms(dayNumbers: Vector): Vector[] {
  const weekdays = Array.from({ length: daysInWeek }, (_, weekday) => weekday);
  return WEEKLY_RUN_LENGTHS.flatMap((runLength) =>
    weekdays.map((shift) =>
      dayNumbers.map((dayNumber) => Number((dayNumber + shift) % daysInWeek < runLength)),
    ),
  );
}

/**
 * Returns the candidate that is most correlated with both the outcome and one exposure beyond what `basis`
 * explains, or null when none is correlated enough to matter.
 */
export function selectConfounder(
  candidates: readonly Vector[],
  outcome: Vector,
  exposures: readonly Vector[],
  basis: readonly Vector[],
): Vector | null {
  const outcomeResidual = calculateUnitResidual(outcome, basis);
  const exposureResiduals = exposures.map((exposure) => calculateUnitResidual(exposure, basis));
  let confounder: Vector | null = null;
  let largestBias = MIN_BIAS;
  for (const candidate of candidates) {
    const residual = calculateUnitResidual(candidate, basis);
    const getCorrelation = (other: Vector): number => Math.abs(calculateDotProduct(residual, other));
    const exposureCorrelation = Math.max(...exposureResiduals.map(getCorrelation));
    const bias = getCorrelation(outcomeResidual) * exposureCorrelation * Math.sqrt(outcome.length);
    if (bias > largestBias) {
      confounder = candidate;
      largestBias = bias;
    }
  }
  return confounder;
}
