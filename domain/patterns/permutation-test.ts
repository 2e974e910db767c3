import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xorshift128plus } from 'pure-rand/generator/xorshift128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { calculateDotProduct, type Vector } from './vectors';

const PERMUTATION_COUNT = 399;
/** A rotation of a shuffled list is as random as a new shuffle, and far cheaper without a JIT. */
const ROTATIONS_PER_SHUFFLE = 20;
/** A statistic is significant early if no permutation has reached it when a borderline one would expect this many. */
const MIN_EXPECTED_EXCEEDANCES = 4;
/** A constant seed gives the same result for the same diary. */
const SEED = 0x5eed1eaf;
/** Lets a permutation that ties with a statistic count as reaching it, despite floating-point error. */
const TIE_TOLERANCE = 1e-9;

/** Fisher-Yates shuffle, in place. */
function shuffleValues(values: number[], generator: RandomGenerator): void {
  for (let index = values.length - 1; index > 0; index -= 1) {
    const otherIndex = uniformInt(generator, 0, index);
    const value = values[index]!;
    values[index] = values[otherIndex]!;
    values[otherIndex] = value;
  }
}

function rotateValues(values: number[], generator: RandomGenerator): void {
  values.push(...values.splice(0, uniformInt(generator, 0, values.length - 1)));
}

interface PermutationTest {
  outcome: Vector;
  predictors: readonly Vector[];
  /** The observed statistic of each predictor, on the scale of its dot product with a permuted `outcome`. */
  statistics: readonly number[];
  /** Non-empty groups of indexes. Values of `outcome` are exchanged only within a group. */
  strata: readonly (readonly number[])[];
  significanceLevel: number;
}

/**
 * Returns whether each statistic is significant against the permutation distribution of the largest absolute
 * statistic, which corrects for the number of predictors (Westfall and Young's single-step maxT).
 */
export function runPermutationTest(test: PermutationTest): boolean[] {
  const { outcome, predictors, statistics, strata, significanceLevel } = test;
  // The observed order is one more permutation that reaches each statistic.
  const maxExceedanceCount = Math.floor(significanceLevel * (PERMUTATION_COUNT + 1) + TIE_TOLERANCE) - 1;
  const thresholds = statistics.map((statistic) => Math.abs(statistic) - TIE_TOLERANCE);
  const outcomeGroups = strata.map((indexes) => indexes.map((index) => outcome[index]!));
  const groupedPredictors = predictors.map((predictor) => strata.flat().map((index) => predictor[index]!));
  const generator = xorshift128plus(SEED);
  let exceedanceCounts = statistics.map(() => 0);

  for (let permutationIndex = 0; permutationIndex < PERMUTATION_COUNT; permutationIndex += 1) {
    const isZeroConclusive = permutationIndex * significanceLevel >= MIN_EXPECTED_EXCEEDANCES;
    if (exceedanceCounts.every((count) => count > maxExceedanceCount || (count === 0 && isZeroConclusive)))
      break;
    const permuteValues = permutationIndex % ROTATIONS_PER_SHUFFLE === 0 ? shuffleValues : rotateValues;
    for (const values of outcomeGroups) permuteValues(values, generator);
    const permutedOutcome = ([] as number[]).concat(...outcomeGroups);
    const maxStatistic = Math.max(
      ...groupedPredictors.map((predictor) => Math.abs(calculateDotProduct(predictor, permutedOutcome))),
    );
    exceedanceCounts = exceedanceCounts.map(
      (count, index) => count + Number(maxStatistic >= thresholds[index]!),
    );
  }
  return exceedanceCounts.map((count) => count <= maxExceedanceCount);
}
