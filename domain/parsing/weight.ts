import { COOKED_TO_DRY_WEIGHT_RATIOS, DRY_GRAMS_PER_CUP } from '../../constants/foods/cooking-ratios';
import {
  BABY_SIZE_FACTOR,
  EQUIVALENT_UNITS,
  PIECE_WEIGHTS_G,
  SIZE_FACTORS,
  UNITS,
} from '../../constants/matching/units';
import type { Food, HouseholdMeasure } from '../foods/food';
import { UNMATCHED_PORTION_G } from '../foods/portion';
import { splitTerms } from '../foods/terms';
import { isMassUnit, isMeasurementUnit, type Amount, type Measurement } from './amount';

export interface Weight {
  weightG: number;
  /** True when neither the text nor the food's measures gave the weight. */
  isGuessed: boolean;
}

const CUP_ML = 240;
const DENSITY_UNITS = ['cup', 'tablespoon', 'teaspoon'];
const DRINK_UNITS = ['glass', 'mug'];
/** Measures that say nothing about the weight of one piece. */
const BULK_UNITS = [...DENSITY_UNITS, 'bowl', 'handful'];
/** A higher count, of a food without a piece weight, is taken to be small pieces that share one serving. */
const MAX_SERVING_COUNT = 3;

function findMeasure(food: Food | null, ...units: string[]): HouseholdMeasure | undefined {
  return units.map((name) => food?.measures.find(({ unit }) => unit === name)).find(Boolean);
}

function findEquivalentMeasure(food: Food | null, unit: string): HouseholdMeasure | undefined {
  return findMeasure(food, unit, ...EQUIVALENT_UNITS.filter((group) => group.includes(unit)).flat());
}

/** Returns grams per millilitre. */
function findDensity(food: Food | null): number | undefined {
  const measure = findMeasure(food, ...DENSITY_UNITS);
  if (findMeasure(food, ...DRINK_UNITS)) return 1;
  return measure && measure.weightG / (UNITS[measure.unit]?.volumeMl ?? CUP_ML);
}

function weighMeasurement(food: Food | null, { quantity, unit }: Measurement): Weight {
  const { massG, volumeMl = 1 } = UNITS[unit] ?? {};
  if (massG !== undefined) return { weightG: quantity * massG, isGuessed: false };
  const measure = findMeasure(food, unit);
  if (measure) return { weightG: quantity * measure.weightG, isGuessed: false };
  const density = findDensity(food);
  return { weightG: quantity * volumeMl * (density ?? 1), isGuessed: density === undefined };
}

function weighServings(food: Food | null, servingCount: number): Weight {
  return { weightG: servingCount * (food?.refServingG ?? UNMATCHED_PORTION_G), isGuessed: true };
}

/** Returns the measure that a count refers to. "A pizza" is a whole one, but "a piece of pizza" is a slice. */
function findCountedMeasure(food: Food | null, { unit, quantity }: Amount): HouseholdMeasure | undefined {
  const [firstMeasure] = food?.measures ?? [];
  const isPart = [...BULK_UNITS, 'slice', 'leaf'].includes(firstMeasure?.unit ?? '');
  const wholeMeasure = isPart && unit === null ? findMeasure(food, 'medium', 'head') : undefined;
  const pieceMeasure = findMeasure(food, 'piece');
  const isManyPieces = (quantity ?? 1) >= MAX_SERVING_COUNT && pieceMeasure !== undefined;
  return isManyPieces ? pieceMeasure : (wholeMeasure ?? (isPart ? pieceMeasure : undefined) ?? firstMeasure);
}

function weighPieces(food: Food | null, amount: Amount): Weight {
  const { size } = amount;
  const quantity = amount.quantity ?? 1;
  const sizedMeasure = size ? findMeasure(food, size) : undefined;
  if (sizedMeasure) return { weightG: quantity * sizedMeasure.weightG, isGuessed: false };

  const sizeFactor = SIZE_FACTORS[size ?? 'medium'];
  const measure = findCountedMeasure(food, amount);
  const isBulk = BULK_UNITS.includes(measure?.unit ?? '') && !findMeasure(food, ...DRINK_UNITS);
  const isSpoon = measure?.unit.endsWith('spoon');
  if (!measure || (isBulk && !isSpoon)) {
    return weighServings(food, sizeFactor * (quantity > MAX_SERVING_COUNT ? 1 : quantity));
  }
  return { weightG: quantity * sizeFactor * measure.weightG, isGuessed: isBulk };
}

function weighUnits(food: Food | null, amount: Amount, unit: string): Weight {
  const quantity = (amount.quantity ?? 1) * SIZE_FACTORS[amount.size ?? 'medium'];
  if (isMeasurementUnit(unit)) return weighMeasurement(food, { quantity, unit });
  const measure = findEquivalentMeasure(food, unit);
  if (measure) return { weightG: quantity * measure.weightG, isGuessed: false };

  const { typicalG, servingCount } = UNITS[unit] ?? {};
  // An error in the weight of a pinch or a sprig is too small to ask the user about.
  if (typicalG !== undefined) return { weightG: quantity * typicalG, isGuessed: typicalG > 1 };
  return servingCount === undefined
    ? weighPieces(food, amount)
    : weighServings(food, quantity * servingCount);
}

/** Weighs a count whose label ends in the kind of piece: "2 lettuce leaves", "6 chicken nuggets". */
function weighNamedPieces(food: Food | null, quantity: number, label: string): Weight | null {
  const lastTerm = splitTerms(label).pop() ?? '';
  const measure = isMeasurementUnit(lastTerm) ? undefined : findEquivalentMeasure(food, lastTerm);
  const pieceG = measure?.weightG ?? PIECE_WEIGHTS_G.get(lastTerm);
  return pieceG === undefined ? null : { weightG: quantity * pieceG, isGuessed: !measure };
}

/** Converts `amount` of `food` to grams. With no amount at all, the weight is one reference serving. */
export function calculateWeight(food: Food | null, amount: Amount, label: string): Weight {
  const { quantity, unit, size, packageSize } = amount;
  if (packageSize) {
    return weighMeasurement(food, {
      quantity: (quantity ?? 1) * packageSize.quantity,
      unit: packageSize.unit,
    });
  }
  if (unit === 'piece') return weighNamedPieces(food, quantity ?? 1, label) ?? weighUnits(food, amount, unit);
  if (unit !== null) return weighUnits(food, amount, unit);
  if (quantity === null) return weighServings(food, SIZE_FACTORS[size ?? 'medium']);
  const isBabySized = /\b(baby|pearl)\b/i.test(label) && findMeasure(food, 'medium') !== undefined;
  const weight = weighNamedPieces(food, quantity, label) ?? weighPieces(food, amount);
  return isBabySized ? { weightG: weight.weightG * BABY_SIZE_FACTOR, isGuessed: true } : weight;
}

/** Converts a dry `amount` of a food that is stored as cooked to cooked grams. Null for any other food. */
export function calculateCookedWeight(food: Food, amount: Amount): Weight | null {
  const ratio = COOKED_TO_DRY_WEIGHT_RATIOS[food.id];
  const dryCupG = DRY_GRAMS_PER_CUP[food.id];
  const unit = amount.packageSize?.unit ?? amount.unit;
  if (ratio === undefined || dryCupG === undefined || !isMeasurementUnit(unit)) return null;
  const dryFood = { ...food, measures: isMassUnit(unit) ? [] : [{ unit: 'cup', weightG: dryCupG }] };
  return { weightG: calculateWeight(dryFood, amount, '').weightG * ratio, isGuessed: false };
}
