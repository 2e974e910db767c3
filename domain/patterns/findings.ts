import { getBudgetLevel } from '../budget';
import { SUBGROUPS, type Subgroup, type SubgroupTotals } from '../subgroups';
import type { SeverityDay } from './association';
import { compareSeverity, SIGNIFICANCE_LEVEL, type Comparison } from './comparison';

/** A day that has a meal, and whose 24 hours have passed. */
export interface PatternDay extends SeverityDay {
  loadG: SubgroupTotals;
  uncountedItemCount: number;
}

export interface SubgroupFinding extends Comparison {
  subgroup: Subgroup;
}

/** Returns whether the load is above the limit, or null when uncounted items leave that open. */
export function classifyLoad(day: PatternDay, subgroup: Subgroup, limitG: number): boolean | null {
  if (getBudgetLevel(day.loadG[subgroup], limitG) === 'red') return true;
  return day.uncountedItemCount > 0 ? null : false;
}

/** Compares severity above and within each limit, strongest first. `days` can have gaps and any order. */
export function findPatterns(days: readonly PatternDay[], limitsG: SubgroupTotals): SubgroupFinding[] {
  const classifiers = SUBGROUPS.map((subgroup) => ({
    subject: { subgroup },
    classifyDay: (day: PatternDay) => classifyLoad(day, subgroup, limitsG[subgroup]),
  }));
  return compareSeverity(days, classifiers, { significanceLevel: SIGNIFICANCE_LEVEL, isWithinPhase: true });
}
