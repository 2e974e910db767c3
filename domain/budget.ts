import { removeFloatError } from './numbers';
import { createGramsFieldSchema } from './parsing/decimal';
import { SUBGROUPS, type SubgroupTotals } from './subgroups';

export type BudgetLevel = 'green' | 'amber' | 'red';

export const DEFAULT_LIMITS_G: SubgroupTotals = {
  fructose: 0.15,
  lactose: 1,
  fructan: 0.3,
  gos: 0.2,
  sorbitol: 0.4,
  mannitol: 0.4,
};

export const MIN_LIMIT_G = 0.01;
export const MAX_LIMIT_G = 10;
export const limitFieldSchema = createGramsFieldSchema(MIN_LIMIT_G, MAX_LIMIT_G);

const AMBER_PERCENT = 75;

export function getBudgetLevel(loadG: number, limitG: number): BudgetLevel {
  const percent = removeFloatError((loadG / limitG) * 100);
  if (percent > 100) return 'red';
  return percent >= AMBER_PERCENT ? 'amber' : 'green';
}

/** Returns a whole percentage that agrees with the level: 74.6 is green and reads 74, 100.2 reads 101. */
export function getBudgetPercent(loadG: number, limitG: number): number {
  const percent = Math.round((loadG / limitG) * 100);
  const level = getBudgetLevel(loadG, limitG);
  if (level === 'green') return Math.min(percent, AMBER_PERCENT - 1);
  return level === 'red' ? Math.max(percent, 101) : percent;
}

/** Returns the highest level that any subgroup rises to between two loads, or null if none rises. */
export function findReachedLevel(
  previousLoadG: SubgroupTotals,
  nextLoadG: SubgroupTotals,
  limitsG: SubgroupTotals,
): Exclude<BudgetLevel, 'green'> | null {
  const reachedLevels = SUBGROUPS.flatMap((subgroup) => {
    const previousLevel = getBudgetLevel(previousLoadG[subgroup], limitsG[subgroup]);
    const nextLevel = getBudgetLevel(nextLoadG[subgroup], limitsG[subgroup]);
    return nextLoadG[subgroup] > previousLoadG[subgroup] && nextLevel !== previousLevel ? nextLevel : [];
  });
  if (reachedLevels.includes('red')) return 'red';
  return reachedLevels.includes('amber') ? 'amber' : null;
}
