import { listContributions, type Contribution } from '../meals/load';
import type { Phase } from '../protocol/phase';
import { createDayGroup, type DayGroup } from './comparison';
import { isComparable, type ReportDay } from './report-days';
import { groupDaysByPhase, type Finding, type PatternReport } from './report';

const MAX_CONTRIBUTION_COUNT = 5;

export interface FindingDetails {
  /** Newest first. */
  exposedDays: ReportDay[];
  unexposedDays: ReportDay[];
  /** The phases that have days in both groups. */
  phaseComparisons: { phase: Phase; exposed: DayGroup; unexposed: DayGroup }[];
  /** The largest sources of the subgroup on exposed days. Empty for a finding that is not about a subgroup. */
  contributions: Contribution[];
  /** `unclassified` days have uncounted items, lack the Health value, or belong to another phase. */
  excludedDayCounts: { withoutMeal: number; windowOpen: number; unclassified: number };
}

export function getFindingDetails({ days, phases }: PatternReport, finding: Finding): FindingDetails {
  const selectDays = ({ dates }: DayGroup): ReportDay[] =>
    days.filter(({ date }) => dates.includes(date)).reverse();
  const exposedDays = selectDays(finding.exposed);
  const unexposedDays = selectDays(finding.unexposed);
  const exposedItems = exposedDays.flatMap(({ meals }) => meals.flatMap(({ items }) => items));

  return {
    exposedDays,
    unexposedDays,
    phaseComparisons: groupDaysByPhase(exposedDays, phases).flatMap(({ phase, days: phaseDays }) => {
      const otherDays = unexposedDays.filter(({ phaseId }) => phaseId === phase.id);
      if (otherDays.length === 0) return [];
      return [{ phase, exposed: createDayGroup(phaseDays), unexposed: createDayGroup(otherDays) }];
    }),
    contributions:
      'subgroup' in finding
        ? listContributions(exposedItems, finding.subgroup).slice(0, MAX_CONTRIBUTION_COUNT)
        : [],
    excludedDayCounts: {
      withoutMeal: days.filter(({ meals }) => meals.length === 0).length,
      windowOpen: days.filter(({ isWindowOpen }) => isWindowOpen).length,
      unclassified: days.filter(isComparable).length - exposedDays.length - unexposedDays.length,
    },
  };
}
