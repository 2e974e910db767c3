import type { ReactElement } from 'react';
import { Badge, Column, Row, Text, type BadgeProps } from '../../design-system';
import { formatAmount, formatList } from '../../domain/format';
import type { MealLabel } from '../../domain/meals/label';
import { getSubgroupNoun, SUBGROUP_LABELS, type Subgroup } from '../../domain/subgroups';
import { RATING_BADGES } from '../shared/RatingBadge';

export function getMealBadge(label: MealLabel): BadgeProps {
  if (label.kind === 'stacking') return { label: 'Stacking', tone: 'amber' };
  if (label.kind === 'low' || label.kind === 'unknown') return RATING_BADGES[label.kind];
  const [firstName, ...otherNames] = label.subgroups.map((subgroup) => SUBGROUP_LABELS[subgroup]);
  return {
    label: otherNames.length > 0 ? `${firstName} +${otherNames.length}` : `${firstName}`,
    tone: RATING_BADGES[label.kind].tone,
    // The icon tells high from moderate without colour.
    icon: label.kind === 'high' ? 'chevron-double-up' : 'chevron-up',
  };
}

function explainSubgroups(highSubgroups: Subgroup[], moderateSubgroups: Subgroup[]): string {
  return Object.entries({ High: highSubgroups, Moderate: moderateSubgroups })
    .filter(([, subgroups]) => subgroups.length > 0)
    .map(([level, subgroups]) => `${level} in ${formatList(subgroups.map(getSubgroupNoun))}.`)
    .join(' ');
}

export function explainMealLabel(label: MealLabel): string {
  switch (label.kind) {
    case 'low':
      return 'Each food is low at its portion.';
    case 'unknown':
      return 'An item lacks a full estimate or has a flagged ingredient, so this meal cannot be called low.';
    case 'stacking':
      return `No counted food is over its cut-off, but this sitting adds up to ${formatAmount(label.windowLoadG)} g${label.isLactose ? ' of lactose' : ''}.`;
    default:
      return explainSubgroups(
        label.highSubgroups,
        label.subgroups.filter((subgroup) => !label.highSubgroups.includes(subgroup)),
      );
  }
}

/** The meal's label with the reason for it. */
export function MealLabelNote({ label }: { label: MealLabel }): ReactElement {
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="caption">{explainMealLabel(label)}</Text>
      </Column>
      <Badge {...getMealBadge(label)} />
    </Row>
  );
}
