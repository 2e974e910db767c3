import { formatCount, formatList, preventLineBreaks } from '../format';
import { roundTo } from '../numbers';
import { PHASE_LABELS } from '../protocol/phase';
import type { HealthType } from '../settings';
import { getSubgroupNoun, SUBGROUP_LABELS } from '../subgroups';
import { MIN_GROUP_DAY_COUNT, type Evidence } from './comparison';
import { ACTIVE_DAY_MINUTES, SHORT_SLEEP_HOURS } from './context-findings';
import type { Finding, UncomparedSubgroup } from './report';

export const CLINICIAN_NOTE = 'Discuss with your clinician.';

export const EVIDENCE_LABELS: Record<Evidence, string> = {
  significant: 'Stands out',
  inconclusive: 'Could be chance',
};

interface FindingLabels {
  topic: string;
  exposedLabel: string;
  unexposedLabel: string;
  /** Completes "Average severity was 2.1 higher …". */
  condition: string;
  /** Why a day with a meal is in neither group. */
  unclassifiedLabel: string;
}

const HEALTH_LABELS: Record<HealthType, FindingLabels> = {
  sleep: {
    topic: 'Short sleep',
    exposedLabel: `Under ${SHORT_SLEEP_HOURS} h`,
    unexposedLabel: `${SHORT_SLEEP_HOURS} h or more`,
    condition: `on days after less than ${SHORT_SLEEP_HOURS} hours of sleep`,
    unclassifiedLabel: 'No sleep recorded',
  },
  hrv: {
    topic: 'Low HRV',
    exposedLabel: 'Low HRV',
    unexposedLabel: 'Other days',
    condition: 'on days with HRV in your lowest quarter',
    unclassifiedLabel: 'No HRV recorded',
  },
  exercise: {
    topic: 'Exercise',
    exposedLabel: `${ACTIVE_DAY_MINUTES} min or more`,
    unexposedLabel: 'Other days',
    condition: `on days with ${ACTIVE_DAY_MINUTES} minutes or more of recorded exercise`,
    unclassifiedLabel: 'Before or after your exercise records',
  },
  cycle: {
    topic: 'Period days',
    exposedLabel: 'Period days',
    unexposedLabel: 'Other days',
    condition: 'on period days',
    unclassifiedLabel: 'No recent cycle data',
  },
};

export function getFindingLabels(finding: Finding): FindingLabels {
  if ('healthType' in finding) return HEALTH_LABELS[finding.healthType];
  if ('subgroup' in finding) {
    const noun = finding.subgroup === 'fructan' ? 'fructan' : getSubgroupNoun(finding.subgroup);
    return {
      topic: SUBGROUP_LABELS[finding.subgroup],
      exposedLabel: 'Above budget',
      unexposedLabel: 'Within budget',
      condition: `on days with ${noun} load above budget`,
      unclassifiedLabel: 'Items not counted, so the load is unknown',
    };
  }
  return {
    topic: PHASE_LABELS[finding.phaseKind],
    exposedLabel: PHASE_LABELS[finding.phaseKind],
    unexposedLabel: PHASE_LABELS[finding.previousPhaseKind],
    condition: `during ${finding.phaseKind} than during ${finding.previousPhaseKind}`,
    unclassifiedLabel: 'In another phase',
  };
}

export function getFindingTitle(finding: Finding): string {
  return `Possible link · ${getFindingLabels(finding).topic}`;
}

export function formatMeanSeverity(meanSeverity: number): string {
  return roundTo(meanSeverity, 1).toFixed(1);
}

/** Formats as "+2.1", "−0.4" or "0.0". */
export function formatSeverityDifference(difference: number): string {
  const magnitude = formatMeanSeverity(Math.abs(difference));
  if (Number(magnitude) === 0) return magnitude;
  return `${difference > 0 ? '+' : '−'}${magnitude}`;
}

/** Formats the number of exposed days as "(n=9 days)". */
export function formatSampleSize({ exposed }: Finding): string {
  return preventLineBreaks(`(n=${exposed.dates.length} days)`);
}

export function describeFinding(finding: Finding): string {
  const magnitude = formatMeanSeverity(Math.abs(finding.severityDifference));
  const direction = finding.severityDifference > 0 ? 'higher' : 'lower';
  const change = Number(magnitude) === 0 ? 'no higher or lower' : `${magnitude} ${direction}`;
  const { condition } = getFindingLabels(finding);
  return `Average severity was ${change} ${condition} ${formatSampleSize(finding)}.`;
}

/** Returns null when every compared day has a logged symptom. */
export function describeUnreportedDays({ exposed, unexposed }: Finding): string | null {
  const unreportedCount = exposed.unreportedDayCount + unexposed.unreportedDayCount;
  if (unreportedCount === 0) return null;
  const comparedDays = formatCount(exposed.dates.length + unexposed.dates.length, 'day');
  return `${unreportedCount} of the ${comparedDays} compared had no symptom logged and counted as 0.`;
}

const UNCOMPARED_TEMPLATES: [UncomparedSubgroup['reason'], (names: string) => string][] = [
  [
    'mostlyAbove',
    (names) => `Nearly every day was above budget for ${names}, so there is nothing to compare.`,
  ],
  [
    'mostlyWithin',
    (names) => `Fewer than ${MIN_GROUP_DAY_COUNT} days are known to be above budget for ${names}.`,
  ],
  ['tooFewDays', (names) => `Too few days have fully counted meals to compare ${names}.`],
];

/** Returns one sentence for each reason that applies. */
export function describeUncomparedSubgroups(uncomparedSubgroups: readonly UncomparedSubgroup[]): string[] {
  return UNCOMPARED_TEMPLATES.flatMap(([reason, createSentence]) => {
    const names = uncomparedSubgroups
      .filter((entry) => entry.reason === reason)
      .map(({ subgroup }) => getSubgroupNoun(subgroup));
    return names.length > 0 ? [createSentence(formatList(names))] : [];
  });
}

export function explainEvidence(finding: Finding): string {
  const isSignificant = finding.evidence === 'significant';
  if ('phaseKind' in finding) {
    return isSignificant
      ? 'This is a larger change than runs of good and bad days usually give. Other things may have changed at the same time.'
      : 'Runs of good and bad days can give a change like this by chance. That does not rule a real change out.';
  }
  const verdict = isSignificant
    ? 'Within each phase, this is a larger difference than chance usually gives. It does not show a cause.'
    : 'Allowing for phases and runs of similar days, this could be chance. That does not rule a link out.';
  return 'subgroup' in finding
    ? `${verdict} A challenge is the way to check before you change what you eat.`
    : verdict;
}
