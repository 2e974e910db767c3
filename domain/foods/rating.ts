import { removeFloatError } from '../numbers';
import { hasUnknownAmount, SUBGROUPS, type Subgroup } from '../subgroups';
import type { FoodComposition, FoodRating } from './food';

/**
 * Per-serving cut-offs in grams, from Varney et al. 2017 (doi:10.1111/jgh.13698). Its limit for total polyols
 * is the sum of the sorbitol and mannitol limits, so it needs no check of its own.
 */
const CUTOFFS_G = {
  oligosaccharides: 0.2,
  stapleOligosaccharides: 0.3,
  polyol: 0.2,
  fructose: 0.15,
  fructoseAsOnlyFodmap: 0.4,
  lactose: 1,
};

/** No boundary between moderate and high is published. Twice the cut-off is this app's convention. */
const HIGH_CUTOFF_MULTIPLE = 2;

/** Less than this per 100 g is 0.0 at the precision of most tables, and does not count as a second FODMAP. */
const TRACE_G_PER_100_G = 0.05;

export interface PortionRating {
  rating: FoodRating;
  /** The subgroups at or above their cut-off, largest multiple first. Empty unless moderate or high. */
  subgroups: Subgroup[];
}

interface SubgroupRating {
  subgroup: Subgroup;
  rating: 'moderate' | 'high';
}

export interface PortionThresholds {
  /** The subgroup that reaches its cut-off first. */
  subgroup: Subgroup;
  /** Portions from this weight are moderate. 0 when no amount is low. */
  moderateFromG: number;
  /** Portions above this weight are high. */
  highAboveG: number;
}

interface CutoffShare {
  subgroup: Subgroup;
  /** The amount in one reference serving, divided by its cut-off. */
  multiple: number;
}

function isFructoseOnlyFodmap({ amountsG, refServingG }: FoodComposition): boolean {
  const traceG = (TRACE_G_PER_100_G * refServingG) / 100;
  return SUBGROUPS.every((subgroup) => subgroup === 'fructose' || (amountsG[subgroup] ?? Infinity) < traceG);
}

function listCutoffShares(food: FoodComposition): CutoffShare[] {
  const { amountsG, cutoffGroup } = food;
  const fructanG = amountsG.fructan ?? 0;
  const gosG = amountsG.gos ?? 0;
  const fructoseCutoffG =
    cutoffGroup === 'freshProduce' && isFructoseOnlyFodmap(food)
      ? CUTOFFS_G.fructoseAsOnlyFodmap
      : CUTOFFS_G.fructose;
  const oligosaccharideCutoffG =
    cutoffGroup === 'staple' ? CUTOFFS_G.stapleOligosaccharides : CUTOFFS_G.oligosaccharides;

  const shares: CutoffShare[] = [
    // Fructans and GOS share one cut-off, which is reported under the larger of the two.
    { subgroup: fructanG >= gosG ? 'fructan' : 'gos', multiple: (fructanG + gosG) / oligosaccharideCutoffG },
    { subgroup: 'fructose', multiple: (amountsG.fructose ?? 0) / fructoseCutoffG },
    { subgroup: 'lactose', multiple: (amountsG.lactose ?? 0) / CUTOFFS_G.lactose },
    { subgroup: 'sorbitol', multiple: (amountsG.sorbitol ?? 0) / CUTOFFS_G.polyol },
    { subgroup: 'mannitol', multiple: (amountsG.mannitol ?? 0) / CUTOFFS_G.polyol },
  ];
  return shares.sort((first, second) => second.multiple - first.multiple);
}

/** Returns false when an unknown amount or an ingredient flag rules out the label "low". */
export function isFullyEstimated(food: FoodComposition): boolean {
  return !hasUnknownAmount(food.amountsG) && food.flags.length === 0;
}

/** Returns the subgroups that are moderate or high in a portion, largest multiple of its cut-off first. */
export function rateSubgroups(food: FoodComposition, portionG: number): SubgroupRating[] {
  const ratings = listCutoffShares(food).flatMap<SubgroupRating>(({ subgroup, multiple }) => {
    const portionMultiple = removeFloatError((multiple * portionG) / food.refServingG);
    if (portionMultiple < 1) return [];
    return { subgroup, rating: portionMultiple > HIGH_CUTOFF_MULTIPLE ? 'high' : 'moderate' };
  });
  if (food.isNeverLow && !ratings.some(({ subgroup }) => subgroup === 'fructan')) {
    ratings.push({ subgroup: 'fructan', rating: 'moderate' });
  }
  return ratings;
}

export function ratePortion(food: FoodComposition, portionG: number): PortionRating {
  const ratings = rateSubgroups(food, portionG);
  return {
    rating: ratings[0]?.rating ?? (isFullyEstimated(food) ? 'low' : 'unknown'),
    subgroups: ratings.map(({ subgroup }) => subgroup),
  };
}

/** Returns the weights at which the rating changes, or null for a food with no known FODMAP content. */
export function getPortionThresholds(food: FoodComposition): PortionThresholds | null {
  const [largestShare] = listCutoffShares(food);
  const cutoffPortionG = removeFloatError(food.refServingG / (largestShare?.multiple ?? 0));
  const highAboveG = cutoffPortionG * HIGH_CUTOFF_MULTIPLE;
  if (food.isNeverLow) return { subgroup: 'fructan', moderateFromG: 0, highAboveG };
  if (!largestShare || largestShare.multiple === 0) return null;
  return { subgroup: largestShare.subgroup, moderateFromG: cutoffPortionG, highAboveG };
}
