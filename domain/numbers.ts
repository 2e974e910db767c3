export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Removes binary floating-point error before a threshold comparison, so that 0.1 + 0.2 equals 0.3. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
