import type { Subgroup } from '../../domain/subgroups';

export type Table =
  'AFCD 3' | 'BLS 4.0' | 'Ciqual 2025' | 'CoFID 2021' | 'USDA Foundation' | 'USDA SR Legacy';

/** The first author or publisher, and the year. docs/food-data.md has the full references. */
type Paper =
  | 'Chumpitazi 2018'
  | 'Ferjančič 2024'
  | 'foodintolerances.org'
  | 'Indian Food Composition Tables 2017'
  | 'Lee 2015'
  | 'Liljebo 2020'
  | 'Matias 2024'
  | 'Muir 2007'
  | 'Natale 2025'
  | 'Pejcz 2024'
  | 'Prichard 2016'
  | 'Siva 2019'
  | 'Varney 2017'
  | 'Whelan 2011'
  | 'Yao 2014';

/** Grams per 100 g, as published. `trace` is a result below the limit of detection or quantification. */
export type PublishedValue =
  number | 'trace' | { fructose: number; glucose: number } | { minimum: number; maximum: number };

export interface Citation {
  kind: 'citation';
  basis: 'measured' | 'calculated';
  publication: Table | Paper;
  /** A table's food code and name, or a paper's name for the food. */
  row: string;
  value: PublishedValue;
}

/** The origin of one subgroup's amount per 100 g. Every `reason` is shown to users. */
export type Evidence =
  | Citation
  | { kind: 'absent'; reason: string }
  | { kind: 'scaledCitation'; citation: Citation; factor: number; reason: string }
  | { kind: 'mean'; citations: [Citation, Citation] }
  | { kind: 'similarFood'; foodId: string; factor: number; reason?: string }
  | { kind: 'reasoning'; gramsPer100G: number; reason: string };

export function citeMeasured(publication: Table | Paper, row: string, value: PublishedValue): Citation {
  return { kind: 'citation', basis: 'measured', publication, row, value };
}

/** Cites a value that the publisher calculated, imputed or assumed. */
export function citeCalculated(publication: Table | Paper, row: string, value: PublishedValue): Citation {
  return { kind: 'citation', basis: 'calculated', publication, row, value };
}

/** Estimates from a published value for another form of the food, or for a related quantity. */
export function estimateFromCitation(citation: Citation, factor: number, reason: string): Evidence {
  return { kind: 'scaledCitation', citation, factor, reason };
}

/** Averages the only two independent measurements of a food, where they disagree widely. */
export function estimateMean(first: Citation, second: Citation): Evidence {
  return { kind: 'mean', citations: [first, second] };
}

/** Estimates from the same subgroup of another catalogue food. */
export function estimateFromFood(foodId: string, factor = 1, reason?: string): Evidence {
  return { kind: 'similarFood', foodId, factor, reason };
}

export function estimateAmount(gramsPer100G: number, reason: string): Evidence {
  return { kind: 'reasoning', gramsPer100G, reason };
}

/** Applies `evidence` to all six subgroups. Properties after the spread override it. */
export function fillSubgroups(evidence: Evidence): Record<Subgroup, Evidence> {
  return {
    fructose: evidence,
    lactose: evidence,
    fructan: evidence,
    gos: evidence,
    sorbitol: evidence,
    mannitol: evidence,
  };
}

export const NO_MILK: Evidence = { kind: 'absent', reason: 'Lactose occurs only in milk' };
export const NOT_IN_MILK: Evidence = { kind: 'absent', reason: 'Does not occur in plain milk products' };
export const NOT_IN_ANIMALS: Evidence = {
  kind: 'absent',
  reason: 'Does not occur in plain meat, fish or eggs',
};
export const NOT_IN_FAT: Evidence = { kind: 'absent', reason: 'Does not dissolve in oil or fat' };
export const NO_CARBOHYDRATE: Evidence = { kind: 'absent', reason: 'Contains no carbohydrate' };
export const REMOVED_BY_REFINING: Evidence = { kind: 'absent', reason: 'Removed by refining or distilling' };
