import { formatPortion } from '../format';
import type { Food, HouseholdMeasure } from './food';
import { clampPortion, MAX_PORTION_G, MIN_PORTION_G } from './portion';

const COUNT_SYMBOLS = new Map([
  [1, '1'],
  [2, '2'],
  [0.5, '½'],
  [3, '3'],
  [0.25, '¼'],
  [4, '4'],
  [0.75, '¾'],
  [1.5, '1½'],
]);
const MEASURE_TOLERANCE = 0.06;
const SIZE_WORD_PATTERN = /(small|medium|large|whole)$/;

export interface PortionPreset {
  label: string;
  portionG: number;
}

function pluralizeUnit(unit: string): string {
  if (SIZE_WORD_PATTERN.test(unit)) return unit;
  if (/(s|ch|sh|x)$/.test(unit)) return `${unit}es`;
  return `${unit.replace(/f$/, 've').replace(/([^aeiou])y$/, '$1ie')}s`;
}

function createPreset({ unit, weightG }: HouseholdMeasure, count: number): PortionPreset {
  return {
    label: `${COUNT_SYMBOLS.get(count)} ${count > 1 ? pluralizeUnit(unit) : unit}`,
    portionG: count * weightG,
  };
}

/** Returns a half, one and two of the food's first measure, and one of each other measure with a new weight. */
export function listPortionPresets(measures: readonly HouseholdMeasure[]): PortionPreset[] {
  return measures
    .flatMap((measure, index) =>
      (index === 0 ? [0.5, 1, 2] : [1]).map((count) => createPreset(measure, count)),
    )
    .filter(({ portionG }) => portionG >= MIN_PORTION_G && portionG <= MAX_PORTION_G)
    .map(({ label, portionG }) => ({ label, portionG: clampPortion(portionG) }))
    .filter(
      ({ portionG }, index, presets) => presets.findIndex((preset) => preset.portionG === portionG) === index,
    );
}

/** Formats as "1 glass · 250 g", or as the weight alone when no simple count of a measure is close to it. */
export function describeServing({ measures, refServingG }: Pick<Food, 'measures' | 'refServingG'>): string {
  const closePreset = [...COUNT_SYMBOLS.keys()]
    .flatMap((count) => measures.map((measure) => createPreset(measure, count)))
    .find(({ portionG }) => Math.abs(portionG / refServingG - 1) <= MEASURE_TOLERANCE);
  return closePreset ? `${closePreset.label} · ${formatPortion(refServingG)}` : formatPortion(refServingG);
}

function getStepG(portionG: number): number {
  if (portionG < 10) return 1;
  if (portionG < 50) return 5;
  return portionG < 200 ? 10 : 25;
}

/** Returns the next round portion above or below `portionG`. Steps grow with the portion. */
export function stepPortion(portionG: number, direction: 1 | -1): number {
  if (direction === 1) {
    const stepG = getStepG(portionG);
    return clampPortion((Math.floor(portionG / stepG) + 1) * stepG);
  }
  const stepG = getStepG(portionG - 0.1);
  return clampPortion((Math.ceil(portionG / stepG) - 1) * stepG);
}

/** Returns the largest round portion under `thresholdG`, which is 0 when not even 1 g is under it. */
export function roundPortionBelow(thresholdG: number): number {
  const stepG = thresholdG <= 30 ? 1 : 5;
  return Math.max(0, (Math.ceil(thresholdG / stepG) - 1) * stepG);
}
