import { z } from 'zod';

export const SUBGROUPS = ['fructose', 'lactose', 'fructan', 'gos', 'sorbitol', 'mannitol'] as const;
export type Subgroup = (typeof SUBGROUPS)[number];
export const subgroupSchema = z.enum(SUBGROUPS);

/** Grams by subgroup. `null` is an unknown amount, which is never the same as 0. */
export type SubgroupAmounts = Record<Subgroup, number | null>;
export const subgroupAmountsSchema = z.record(subgroupSchema, z.number().nonnegative().nullable());

/** Grams by subgroup where every value is known, such as a sum or a limit. */
export type SubgroupTotals = Record<Subgroup, number>;

export const SUBGROUP_LABELS: Record<Subgroup, string> = {
  fructose: 'Fructose',
  lactose: 'Lactose',
  fructan: 'Fructans',
  gos: 'GOS',
  sorbitol: 'Sorbitol',
  mannitol: 'Mannitol',
};

/** Returns the subgroup's name for use inside a sentence. */
export function getSubgroupNoun(subgroup: Subgroup): string {
  if (subgroup === 'fructose') return 'excess fructose';
  return subgroup === 'gos' ? 'GOS' : SUBGROUP_LABELS[subgroup].toLowerCase();
}

export function mapSubgroups<Value>(getValue: (subgroup: Subgroup) => Value): Record<Subgroup, Value> {
  const values = {} as Record<Subgroup, Value>;
  for (const subgroup of SUBGROUPS) values[subgroup] = getValue(subgroup);
  return values;
}

export function hasUnknownAmount(amountsG: SubgroupAmounts): boolean {
  return SUBGROUPS.some((subgroup) => amountsG[subgroup] === null);
}
