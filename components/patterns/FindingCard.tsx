import type { ReactElement } from 'react';
import { Badge, Card, Row, SectionHeader, Text, TextButton } from '../../design-system';
import {
  CLINICIAN_NOTE,
  describeFinding,
  describeUnreportedDays,
  EVIDENCE_LABELS,
  formatSeverityDifference,
  getFindingLabels,
  getFindingTitle,
} from '../../domain/patterns/finding-text';
import type { Finding } from '../../domain/patterns/report';

interface FindingCardProps {
  finding: Finding;
  onOpen?: () => void;
}

export function EvidenceBadge({ evidence }: Pick<Finding, 'evidence'>): ReactElement {
  return (
    <Badge label={EVIDENCE_LABELS[evidence]} tone={evidence === 'significant' ? 'symptom' : 'neutral'} />
  );
}

export function FindingCard({ finding, onOpen }: FindingCardProps): ReactElement {
  const isSignificant = finding.evidence === 'significant';
  const unreportedDaysNote = describeUnreportedDays(finding);
  return (
    <Card gap="sm">
      <SectionHeader
        title={getFindingTitle(finding)}
        accessory={<EvidenceBadge evidence={finding.evidence} />}
      />
      {isSignificant && (
        <Row aria-hidden gap="xs" align="baseline">
          <Text variant="display">{formatSeverityDifference(finding.severityDifference)}</Text>
          <Text variant="caption" color="secondary">
            severity
          </Text>
        </Row>
      )}
      <Text variant={isSignificant ? 'body' : 'caption'} color={isSignificant ? 'primary' : 'secondary'}>
        {describeFinding(finding)}
      </Text>
      {unreportedDaysNote && (
        <Text variant="caption" color="secondary">
          {unreportedDaysNote}
        </Text>
      )}
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {CLINICIAN_NOTE}
        </Text>
        {onOpen && (
          <TextButton
            label="See the days"
            aria-label={`See the days: ${getFindingLabels(finding).topic}`}
            onPress={onOpen}
          />
        )}
      </Row>
    </Card>
  );
}
