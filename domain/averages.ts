import { sumNumbers } from './numbers';

/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return sumNumbers(values) / values.length;
}
