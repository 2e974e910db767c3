import { addCalendarDays, type CalendarDate, type DateRange } from '../calendar';
import type { Phase } from '../protocol/phase';
import { SUBGROUPS, type Subgroup, type SubgroupTotals } from '../subgroups';
import { compareByStrength, MIN_GROUP_DAY_COUNT } from './comparison';
import { findContextPatterns, type ContextFinding } from './context-findings';
import { hasEntries, isComparable, listReportDays, type ReportDay, type DiaryRecords } from './report-days';
import { classifyLoad, findPatterns, type SubgroupFinding } from './findings';

export const RANGE_DAY_COUNTS = [14, 30, 90] as const;
export type RangeDayCount = (typeof RANGE_DAY_COUNTS)[number];
export const DEFAULT_RANGE_DAY_COUNT: RangeDayCount = 30;

export const MIN_LOGGED_DAY_COUNT = 7;

export type Finding = SubgroupFinding | ContextFinding;

export interface UncomparedSubgroup {
  subgroup: Subgroup;
  reason: 'mostlyAbove' | 'mostlyWithin' | 'tooFewDays';
}

export interface PatternReport {
  range: DateRange;
  /** One for each date of `range`. */
  days: ReportDay[];
  phases: readonly Phase[];
  limitsG: SubgroupTotals;
  loggedDayCount: number;
  /** Strongest first. Empty below `MIN_LOGGED_DAY_COUNT`. */
  findings: Finding[];
  uncomparedSubgroups: UncomparedSubgroup[];
}

export function getTrailingRange(today: CalendarDate, dayCount: number): DateRange {
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
}

/** Identifies a finding within its report. */
export function getFindingId(finding: Finding): string {
  if ('subgroup' in finding) return finding.subgroup;
  return 'healthType' in finding ? finding.healthType : finding.phaseKind;
}

function getUncomparedReason(
  days: readonly ReportDay[],
  subgroup: Subgroup,
  limitG: number,
): UncomparedSubgroup['reason'] {
  const exposure = days.map((day) => classifyLoad(day, subgroup, limitG));
  const aboveCount = exposure.filter((isAbove) => isAbove === true).length;
  const withinCount = exposure.filter((isAbove) => isAbove === false).length;
  if (aboveCount >= MIN_GROUP_DAY_COUNT && days.length - aboveCount < MIN_GROUP_DAY_COUNT)
    return 'mostlyAbove';
  return withinCount >= MIN_GROUP_DAY_COUNT ? 'mostlyWithin' : 'tooFewDays';
}

export function createPatternReport(
  records: DiaryRecords,
  limitsG: SubgroupTotals,
  now: Date,
): PatternReport {
  const days = listReportDays(records, now);
  const loggedDayCount = days.filter(hasEntries).length;
  const comparableDays = loggedDayCount < MIN_LOGGED_DAY_COUNT ? [] : days.filter(isComparable);
  const subgroupFindings = findPatterns(comparableDays, limitsG);
  const uncomparedSubgroups = SUBGROUPS.filter((subgroup) =>
    subgroupFindings.every((finding) => finding.subgroup !== subgroup),
  ).map((subgroup) => ({
    subgroup,
    reason: getUncomparedReason(comparableDays, subgroup, limitsG[subgroup]),
  }));

  const findings = [...subgroupFindings, ...findContextPatterns(comparableDays, records.phases)];
  return {
    range: records.range,
    days,
    phases: records.phases,
    limitsG,
    loggedDayCount,
    findings: findings.sort(compareByStrength),
    uncomparedSubgroups,
  };
}

/** Returns the phases that cover the report's days, oldest first, each with its days. */
export function groupDaysByPhase(
  days: readonly ReportDay[],
  phases: readonly Phase[],
): { phase: Phase; days: ReportDay[] }[] {
  return phases
    .map((phase) => ({ phase, days: days.filter(({ phaseId }) => phaseId === phase.id) }))
    .filter((group) => group.days.length > 0);
}
