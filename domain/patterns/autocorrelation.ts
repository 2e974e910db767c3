import { clampNumber } from '../numbers';
import type { Vector } from './vectors';

/** A short diary says little about its own autocorrelation, so the estimate is shrunk towards this prior. */
const PRIOR_AUTOCORRELATION = 0.4;
const PRIOR_WEIGHT_DAYS = 15;
const MAX_AUTOCORRELATION = 0.9;

/**
 * Estimates the correlation between consecutive days from `residuals` of length 1, which were left by fitting
 * `meanCount` means. `dayNumbers` is in ascending order.
 */
export function estimateAutocorrelation(residuals: Vector, dayNumbers: Vector, meanCount: number): number {
  let productSum = 0;
  let pairCount = 0;
  for (let index = 1; index < residuals.length; index += 1) {
    if (dayNumbers[index]! - dayNumbers[index - 1]! !== 1) continue;
    productSum += residuals[index]! * residuals[index - 1]!;
    pairCount += 1;
  }
  if (pairCount === 0) return PRIOR_AUTOCORRELATION;

  const sampleEstimate = (productSum * residuals.length) / pairCount;
  // Fitting means biases the sample estimate downwards by about this much.
  const bias = (meanCount + 2 * sampleEstimate) / residuals.length;
  const weightedSum = (sampleEstimate + bias) * pairCount + PRIOR_AUTOCORRELATION * PRIOR_WEIGHT_DAYS;
  return clampNumber(weightedSum / (pairCount + PRIOR_WEIGHT_DAYS), 0, MAX_AUTOCORRELATION);
}

/** Prais-Winsten transform: subtracts from each value what the previous one predicts, allowing for gaps. */
export function whitenSeries(series: Vector, dayNumbers: Vector, autocorrelation: number): number[] {
  return series.map((value, index) => {
    if (index === 0) return value;
    const correlation = autocorrelation ** Math.max(dayNumbers[index]! - dayNumbers[index - 1]!, 1);
    return (value - correlation * series[index - 1]!) / Math.sqrt(1 - correlation ** 2);
  });
}
