import { calculateMean } from '../averages';
import type { CalendarDate } from '../calendar';
import { testAssociations, type AssociationOptions, type SeverityDay } from './association';

export const MIN_GROUP_DAY_COUNT = 3;
/** Below the 5% target, which leaves room for diaries that fit the test's assumptions less well. */
export const SIGNIFICANCE_LEVEL = 0.035;
/** A smaller difference is shown as 0.0. */
const MIN_SHOWN_DIFFERENCE = 0.05;

export type Evidence = 'significant' | 'inconclusive';

export interface DayGroup {
  dates: CalendarDate[];
  meanSeverity: number;
  /** Days without a logged symptom, which count as 0. */
  unreportedDayCount: number;
}

export interface Comparison {
  exposed: DayGroup;
  unexposed: DayGroup;
  /** The mean of the exposed days minus the mean of the others, over the whole range. */
  severityDifference: number;
  evidence: Evidence;
}

export interface Classifier<Day, Subject> {
  subject: Subject;
  /** Returns whether `day` was exposed, or null to leave it out. */
  classifyDay(day: Day): boolean | null;
}

export function createDayGroup(days: readonly SeverityDay[]): DayGroup {
  return {
    dates: days.map(({ date }) => date),
    meanSeverity: calculateMean(days.map(({ maxSeverity }) => maxSeverity ?? 0)),
    unreportedDayCount: days.filter(({ maxSeverity }) => maxSeverity === null).length,
  };
}

export function hasEnoughDays<Day>(days: readonly Day[], { classifyDay }: Classifier<Day, unknown>): boolean {
  const exposure = days.map(classifyDay);
  return [true, false].every(
    (group) => exposure.filter((isExposed) => isExposed === group).length >= MIN_GROUP_DAY_COUNT,
  );
}

/** Sorts significant comparisons first, then larger differences. */
export function compareByStrength(first: Comparison, second: Comparison): number {
  if (first.evidence !== second.evidence) return first.evidence === 'significant' ? -1 : 1;
  return Math.abs(second.severityDifference) - Math.abs(first.severityDifference);
}

/** Compares severity for each classifier that has enough days, and corrects for their number. */
export function compareSeverity<Day extends SeverityDay, Subject extends object>(
  days: readonly Day[],
  classifiers: readonly Classifier<Day, Subject>[],
  options: AssociationOptions,
): (Subject & Comparison)[] {
  const testedClassifiers = classifiers.filter((classifier) => hasEnoughDays(days, classifier));
  if (testedClassifiers.length === 0) return [];

  const testedDays = days
    .filter((day) => testedClassifiers.some(({ classifyDay }) => classifyDay(day) !== null))
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
  const exposures = testedClassifiers.map(({ classifyDay }) => testedDays.map(classifyDay));
  const directions = testAssociations(testedDays, exposures, options);

  return testedClassifiers
    .map(({ subject }, index): Subject & Comparison => {
      const selectDays = (group: boolean): Day[] =>
        testedDays.filter((_, dayIndex) => exposures[index]?.[dayIndex] === group);
      const exposed = createDayGroup(selectDays(true));
      const unexposed = createDayGroup(selectDays(false));
      const severityDifference = exposed.meanSeverity - unexposed.meanSeverity;
      // Across phases the overall difference can point the other way, and that is the one a card shows.
      const isSignificant = severityDifference * (directions[index] ?? 0) >= MIN_SHOWN_DIFFERENCE;
      const evidence = isSignificant ? 'significant' : 'inconclusive';
      return { ...subject, exposed, unexposed, severityDifference, evidence };
    })
    .sort(compareByStrength);
}
