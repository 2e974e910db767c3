import type { Citation, Evidence, PublishedValue } from '../../constants/foods/evidence';
import { roundTo, sumNumbers } from '../numbers';
import type { Subgroup } from '../subgroups';
import type { Food, Provenance } from './food';

export interface SourcedAmount extends Provenance {
  gramsPer100G: number;
}

function convertToGrams(value: PublishedValue): number {
  if (typeof value === 'number') return value;
  if (value === 'trace') return 0;
  if ('fructose' in value) return Math.max(value.fructose - value.glucose, 0);
  return (value.minimum + value.maximum) / 2;
}

function describeCitation({ publication, row, value }: Citation): string {
  const reference = `${publication}, ${row}`;
  if (typeof value === 'number') return reference;
  if (value === 'trace') return `${reference}: too little to measure`;
  if ('minimum' in value) return `${reference}: ${value.minimum} to ${value.maximum} g per 100 g`;
  return `${reference}: fructose ${roundTo(value.fructose, 2)} g, glucose ${roundTo(value.glucose, 2)} g per 100 g`;
}

function describeEstimate(origin: string, factor: number, reason?: string): string {
  const scale = factor === 1 ? '' : ` × ${factor}`;
  return `Model-labelled estimate from ${origin}${scale}${reason ? ` (${reason})` : ''}`;
}

/** Returns the amount and user-facing source that `evidence` gives. `getFood` looks up a similar food. */
export function resolveEvidence(
  evidence: Evidence,
  subgroup: Subgroup,
  getFood: (id: string) => Food,
): SourcedAmount {
  switch (evidence.kind) {
    case 'citation':
      return {
        gramsPer100G: convertToGrams(evidence.value),
        basis: evidence.basis,
        source: describeCitation(evidence),
      };
    case 'absent':
      return { gramsPer100G: 0, basis: 'absent', source: evidence.reason };
    case 'scaledCitation':
      return {
        gramsPer100G: convertToGrams(evidence.citation.value) * evidence.factor,
        basis: 'estimated',
        source: describeEstimate(describeCitation(evidence.citation), evidence.factor, evidence.reason),
      };
    case 'mean': {
      const results = evidence.citations.map(
        ({ publication, row, value }) => `${convertToGrams(value)} g (${publication}, ${row})`,
      );
      return {
        gramsPer100G: sumNumbers(evidence.citations.map(({ value }) => convertToGrams(value))) / 2,
        basis: 'estimated',
        source: `Model-labelled estimate: the mean of ${results.join(' and ')} per 100 g`,
      };
    }
    case 'similarFood': {
      const food = getFood(evidence.foodId);
      const amountG = food.amountsG[subgroup];
      if (amountG === null) throw new Error(`Food "${food.id}" has no ${subgroup} amount to estimate from`);
      return {
        gramsPer100G: (amountG / food.refServingG) * 100 * evidence.factor,
        basis: 'estimated',
        source: describeEstimate(food.name.toLowerCase(), evidence.factor, evidence.reason),
      };
    }
    case 'reasoning':
      return {
        gramsPer100G: evidence.gramsPer100G,
        basis: 'estimated',
        source: `Model-labelled estimate: ${evidence.reason}`,
      };
  }
}
