import { clampNumber, sumNumbers } from '../numbers';
import type { LabelIngredient } from './ingredient';
import { findFodmapFreeKind } from './ingredient-vocabulary';

/** A share of the whole product, in percent. */
export interface Share {
  percent: number;
  /** The largest share that the order and the stated percentages allow. */
  maxPercent: number;
}

export const WHOLE_PRODUCT: Share = { percent: 100, maxPercent: 100 };

/** The nth ingredient without a stated share gets the weight 1 / n ** RANK_EXPONENT. */
const RANK_EXPONENT = 1.5;
const MAX_ADDITIVE_PERCENT = 1;
/** Added salt is assumed to be at most this share, unless the label states more. */
const MIN_SALT_LIMIT_PERCENT = 2;
/** Rounded percentages and water lost in cooking let stated shares exceed their whole. */
const ROUNDING_FACTOR = 1.05;
const BISECTION_STEP_COUNT = 30;

interface ShareRange {
  minPercent: number;
  maxPercent: number;
  weight: number;
}

/** Converts stated percentages to shares of the product. One that the descending order rules out is dropped. */
function listStatedPercents(ingredients: readonly LabelIngredient[], whole: Share): (number | null)[] {
  const statedTotal = sumNumbers(ingredients.map(({ percent }) => percent ?? 0));
  const isShareOfParent = statedTotal > whole.maxPercent * ROUNDING_FACTOR;
  return ingredients.map(({ percent }, index) => {
    if (percent === null || percent * (index + 1) > 100 * ROUNDING_FACTOR) return null;
    return isShareOfParent ? (percent * whole.percent) / 100 : percent;
  });
}

function listShareRanges(
  ingredients: readonly LabelIngredient[],
  whole: Share,
  saltPercent: number,
): ShareRange[] {
  const statedPercents = listStatedPercents(ingredients, whole);
  let limitPercent = Math.max(
    whole.maxPercent - sumNumbers(statedPercents.map((percent) => percent ?? 0)),
    0,
  );
  let rank = 0;

  const ranges = ingredients.map(({ name, maxPercent: statedMaxPercent }, index): ShareRange => {
    const statedPercent = statedPercents[index] ?? null;
    const kind = index === 0 ? null : findFodmapFreeKind(name);
    if (kind !== 'additive') rank += 1;
    if (statedPercent !== null) {
      limitPercent = Math.min(limitPercent, statedPercent);
      return { minPercent: statedPercent, maxPercent: statedPercent, weight: 0 };
    }
    if (kind === 'salt') limitPercent = Math.min(limitPercent, Math.max(saltPercent, MIN_SALT_LIMIT_PERCENT));
    const maxPercent = Math.min(
      limitPercent,
      whole.maxPercent / rank,
      statedMaxPercent ?? Infinity,
      kind === 'additive' ? MAX_ADDITIVE_PERCENT : Infinity,
    );
    return { minPercent: 0, maxPercent, weight: rank ** -RANK_EXPONENT };
  });

  // An ingredient weighs at least as much as the next one with a stated share.
  let nextStatedPercent = 0;
  for (const range of ranges.toReversed()) {
    if (range.weight === 0) nextStatedPercent = range.minPercent;
    else range.minPercent = Math.min(nextStatedPercent, range.maxPercent);
  }
  return ranges;
}

function scaleRanges(ranges: readonly ShareRange[], scale: number): number[] {
  return ranges.map(({ minPercent, maxPercent, weight }) =>
    clampNumber(weight * scale, minPercent, maxPercent),
  );
}

/**
 * Divides `whole` among a list that is in descending order of weight. Stated percentages are kept.
 * The shares add up to less than `whole` when the list cannot account for it.
 */
export function estimateShares(
  ingredients: readonly LabelIngredient[],
  whole: Share,
  saltPercent = 0,
): Share[] {
  const ranges = listShareRanges(ingredients, whole, saltPercent);
  let lowScale = 0;
  let highScale = whole.percent * ingredients.length ** RANK_EXPONENT;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const scale = (lowScale + highScale) / 2;
    if (sumNumbers(scaleRanges(ranges, scale)) < whole.percent) lowScale = scale;
    else highScale = scale;
  }
  return scaleRanges(ranges, highScale).map((percent, index) => ({
    percent,
    maxPercent: ranges[index]?.maxPercent ?? percent,
  }));
}
