import { EQUIVALENT_UNITS, SIZE_FACTORS, UNITS } from '../../constants/matching/units';
import type { Food, HouseholdMeasure } from '../foods/food';
import { UNMATCHED_PORTION_G } from '../foods/portion';
import { isMeasurementUnit, type Amount, type Measurement } from './amount';

export interface Weight {
  weightG: number;
  /** True when neither the text nor the food's measures gave the weight. */
  isGuessed: boolean;
}

/** More pieces than this, of a food without a piece weight, are taken to be small ones that share a serving. */
const MAX_SERVING_COUNT = 3;

function findMeasure(food: Food | null, unit: string): HouseholdMeasure | undefined {
  const units = [unit, ...EQUIVALENT_UNITS.filter((group) => group.includes(unit)).flat()];
  return units.map((name) => food?.measures.find((measure) => measure.unit === name)).find(Boolean);
}

/** Returns grams per millilitre, from the food's volume measure that is closest to `volumeMl`. */
function findDensity(food: Food | null, volumeMl: number): number | undefined {
  const [closest] = (food?.measures ?? [])
    .flatMap(({ unit, weightG }) => {
      const measureMl = ['cup', 'tablespoon', 'teaspoon'].includes(unit) ? UNITS[unit]?.volumeMl : undefined;
      return measureMl
        ? [{ density: weightG / measureMl, distance: Math.abs(Math.log(measureMl / volumeMl)) }]
        : [];
    })
    .sort((first, second) => first.distance - second.distance);
  const isDrink = food?.measures.some(({ unit }) =>
    ['glass', 'mug', 'shot', 'bottle', 'pint'].includes(unit),
  );
  return isDrink ? 1 : closest?.density;
}

function weighMeasurement(food: Food | null, { quantity, unit }: Measurement): Weight {
  const { massG, volumeMl = 1 } = UNITS[unit] ?? {};
  if (massG !== undefined) return { weightG: quantity * massG, isGuessed: false };
  const measure = findMeasure(food, unit);
  if (measure) return { weightG: quantity * measure.weightG, isGuessed: false };
  const density = findDensity(food, quantity * volumeMl);
  return { weightG: quantity * volumeMl * (density ?? 1), isGuessed: density === undefined };
}

function weighServings(food: Food | null, servingCount: number): Weight {
  return { weightG: servingCount * (food?.refServingG ?? UNMATCHED_PORTION_G), isGuessed: true };
}

function weighPieces(food: Food | null, quantity: number, size: Amount['size']): Weight {
  const sizedMeasure = size ? findMeasure(food, size) : undefined;
  if (sizedMeasure) return { weightG: quantity * sizedMeasure.weightG, isGuessed: false };

  const sizeFactor = SIZE_FACTORS[size ?? 'medium'];
  const [measure] = food?.measures ?? [];
  const isBulkMeasure = ['cup', 'bowl', 'handful', 'tablespoon', 'teaspoon'].includes(measure?.unit ?? 'cup');
  if (!measure || (isBulkMeasure && quantity > MAX_SERVING_COUNT)) {
    return weighServings(food, sizeFactor * (quantity > MAX_SERVING_COUNT ? 1 : quantity));
  }
  return { weightG: quantity * sizeFactor * measure.weightG, isGuessed: isBulkMeasure };
}

function weighUnits(food: Food | null, quantity: number, unit: string, size: Amount['size']): Weight {
  const sizedQuantity = quantity * SIZE_FACTORS[size ?? 'medium'];
  if (isMeasurementUnit(unit)) return weighMeasurement(food, { quantity: sizedQuantity, unit });
  const measure = findMeasure(food, unit);
  if (measure) return { weightG: sizedQuantity * measure.weightG, isGuessed: false };

  const { typicalG, servingCount } = UNITS[unit] ?? {};
  // An error in the weight of a pinch or a sprig is too small to ask the user about.
  if (typicalG !== undefined) return { weightG: sizedQuantity * typicalG, isGuessed: typicalG > 1 };
  if (servingCount !== undefined) return weighServings(food, sizedQuantity * servingCount);
  return weighPieces(food, quantity, size);
}

/** Converts `amount` of `food` to grams. With no amount at all, the weight is one reference serving. */
export function calculateWeight(food: Food | null, { quantity, unit, size, packageSize }: Amount): Weight {
  if (packageSize) {
    return weighMeasurement(food, {
      quantity: (quantity ?? 1) * packageSize.quantity,
      unit: packageSize.unit,
    });
  }
  if (unit !== null) return weighUnits(food, quantity ?? 1, unit, size);
  if (quantity !== null) return weighPieces(food, quantity, size);
  return weighServings(food, SIZE_FACTORS[size ?? 'medium']);
}

/** Returns the cooked weight of 1 g of the dry food, or null for a food that is not cooked from dry. */
export function getCookedWeightRatio(food: Food): number | null {
  return /cooked|boiled/.test(food.name) && /grain|legume/i.test(food.category) ? 2.5 : null;
}
