export type Vector = readonly number[];

/** A shorter vector is zero apart from floating-point error. */
const MIN_LENGTH = 1e-6;

export function calculateDotProduct(first: Vector, second: Vector): number {
  // The permutation test spends most of its time here, and without a JIT a loop is faster than `reduce`.
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index -= 1) sum += first[index]! * second[index]!;
  return sum;
}

/**
 * Removes the part of `vector` that the orthonormal `basis` explains, and scales the rest to length 1, or to 0
 * when nothing is left. The dot product of two results is their partial correlation.
 */
export function calculateUnitResidual(vector: Vector, basis: readonly Vector[]): number[] {
  let residual = vector;
  for (const basisVector of basis) {
    const coefficient = calculateDotProduct(residual, basisVector);
    residual = residual.map((value, index) => value - coefficient * basisVector[index]!);
  }
  const length = Math.sqrt(calculateDotProduct(residual, residual));
  return residual.map((value) => (length < MIN_LENGTH ? 0 : value / length));
}

/** Gram-Schmidt orthonormalisation. Linearly dependent vectors are dropped. */
export function createOrthonormalBasis(vectors: readonly Vector[]): Vector[] {
  const basis: Vector[] = [];
  for (const vector of vectors) {
    const residual = calculateUnitResidual(vector, basis);
    if (residual.some((value) => value !== 0)) basis.push(residual);
  }
  return basis;
}
