import type { ReactElement } from 'react';
import {
  Card,
  Column,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Section,
  Text,
  TextCard,
  Tile,
} from '../../design-system';
import { formatAmount, formatCount, formatPortion } from '../../domain/format';
import type { DayGroup } from '../../domain/patterns/comparison';
import { getFindingDetails, type FindingDetails } from '../../domain/patterns/finding-details';
import { explainEvidence, formatMeanSeverity, getFindingLabels } from '../../domain/patterns/finding-text';
import type { Finding, PatternReport } from '../../domain/patterns/report';
import { PHASE_LABELS } from '../../domain/protocol/phase';
import { MAX_SEVERITY } from '../../domain/symptoms/symptom';
import { FigureTable } from './FigureTable';
import { FindingCard } from './FindingCard';
import { FindingDays } from './FindingDays';

interface DetailsProps {
  finding: Finding;
  details: FindingDetails;
}

function GroupMean({ label, group }: { label: string; group: DayGroup }): ReactElement {
  return (
    <Column accessible gap="xs">
      <Row gap="sm" justify="space-between">
        <Text variant="caption" style={{ flex: 1 }}>
          {label} · {formatCount(group.dates.length, 'day')}
        </Text>
        <Text variant="captionStrong" color="symptom">
          {formatMeanSeverity(group.meanSeverity)} of {MAX_SEVERITY}
        </Text>
      </Row>
      <ProgressBar fraction={group.meanSeverity / MAX_SEVERITY} tone="symptom" />
    </Column>
  );
}

function PhaseComparisons({ finding, details }: DetailsProps): ReactElement {
  const { exposedLabel, unexposedLabel } = getFindingLabels(finding);
  const rows = details.phaseComparisons.map(({ phase, exposed, unexposed }) => ({
    key: phase.id,
    label: PHASE_LABELS[phase.kind],
    detail: `${exposed.dates.length} and ${formatCount(unexposed.dates.length, 'day')}`,
    values: [exposed, unexposed].map(({ meanSeverity }) => formatMeanSeverity(meanSeverity)),
  }));
  return (
    <Section title="Average severity within each phase">
      <FigureTable columnTitles={[exposedLabel, unexposedLabel]} rows={rows} />
    </Section>
  );
}

function Contributions({ details }: Pick<DetailsProps, 'details'>): ReactElement {
  return (
    <Section
      title="Foods that added most"
      footnote="Totals over the days above budget. Amounts are estimates."
    >
      <ListCard>
        {details.contributions.map(({ label, emoji, portionG, amountG }, index) => (
          <ListRow
            key={index}
            leading={<Tile emoji={emoji} />}
            title={label}
            subtitle={`${formatPortion(portionG)} eaten`}
            trailing={<Text variant="bodyStrong">{formatAmount(amountG)} g</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function ExcludedDays({ finding, details }: DetailsProps): ReactElement {
  const { withoutMeal, windowOpen, unclassified } = details.excludedDayCounts;
  const reasons = [
    { label: 'No meal logged', dayCount: withoutMeal },
    { label: 'The 24 hours are still running', dayCount: windowOpen },
    { label: getFindingLabels(finding).unclassifiedLabel, dayCount: unclassified },
  ].filter(({ dayCount }) => dayCount > 0);
  const totalCount = withoutMeal + windowOpen + unclassified;
  return (
    <TextCard
      title={totalCount === 0 ? 'No days left out' : `${formatCount(totalCount, 'day')} left out`}
      bullets={reasons.map(({ label, dayCount }) => `${label}: ${formatCount(dayCount, 'day')}`)}
    />
  );
}

export function FindingDetailsView({
  report,
  finding,
}: {
  report: PatternReport;
  finding: Finding;
}): ReactElement {
  const details = getFindingDetails(report, finding);
  const { exposedLabel, unexposedLabel } = getFindingLabels(finding);
  const phaseCount = new Set([...details.exposedDays, ...details.unexposedDays].map(({ phaseId }) => phaseId))
    .size;

  return (
    <>
      <FindingCard finding={finding} />
      <Card>
        <GroupMean label={exposedLabel} group={finding.exposed} />
        <GroupMean label={unexposedLabel} group={finding.unexposed} />
        <Text variant="caption" color="secondary">
          {explainEvidence(finding)}
        </Text>
      </Card>
      <FindingDays finding={finding} details={details} />
      {details.contributions.length > 0 && <Contributions details={details} />}
      {phaseCount > 1 && details.phaseComparisons.length > 0 && (
        <PhaseComparisons finding={finding} details={details} />
      )}
      <ExcludedDays finding={finding} details={details} />
    </>
  );
}
