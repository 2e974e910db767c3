import type { ReactElement } from 'react';
import { Column, ListCard, Row, Section, SectionHeader, spacing, Text } from '../../design-system';
import {
  CLINICIAN_NOTE,
  describeFinding,
  describeUncomparedSubgroups,
  describeUnreportedDays,
  formatSampleSize,
  formatSeverityDifference,
  getFindingLabels,
  getFindingTitle,
} from '../../domain/patterns/finding-text';
import {
  getFindingId,
  MIN_LOGGED_DAY_COUNT,
  type Finding,
  type PatternReport,
} from '../../domain/patterns/report';
import { EvidenceBadge } from '../patterns/FindingCard';
import { EmptyCard } from './EmptyCard';

const rowStyle = { paddingVertical: spacing.md };

function DifferenceRow({ finding }: { finding: Finding }): ReactElement {
  return (
    <Row accessible gap="sm">
      <Text variant="caption" color="secondary" style={{ flex: 1 }}>
        {getFindingLabels(finding).topic} {formatSampleSize(finding)}
      </Text>
      <Text variant="caption" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
        {formatSeverityDifference(finding.severityDifference)}
      </Text>
    </Row>
  );
}

function FindingList({ report }: { report: PatternReport }): ReactElement {
  const significantFindings = report.findings.filter(({ evidence }) => evidence === 'significant');
  const inconclusiveFindings = report.findings.filter(({ evidence }) => evidence === 'inconclusive');
  const uncomparedNotes = describeUncomparedSubgroups(report.uncomparedSubgroups);

  return (
    <ListCard>
      {significantFindings.map((finding) => (
        <Column key={getFindingId(finding)} gap="xs" style={rowStyle}>
          <SectionHeader
            title={getFindingTitle(finding)}
            accessory={<EvidenceBadge evidence="significant" />}
          />
          <Text variant="caption">
            {describeFinding(finding)} {describeUnreportedDays(finding)}
          </Text>
        </Column>
      ))}
      {inconclusiveFindings.length > 0 && (
        <Column gap="xs" style={rowStyle}>
          <SectionHeader title="Severity difference" accessory={<EvidenceBadge evidence="inconclusive" />} />
          {inconclusiveFindings.map((finding) => (
            <DifferenceRow key={getFindingId(finding)} finding={finding} />
          ))}
        </Column>
      )}
      {uncomparedNotes.length > 0 && (
        <Text variant="caption" color="secondary" style={rowStyle}>
          {uncomparedNotes.join(' ')}
        </Text>
      )}
    </ListCard>
  );
}

export function FindingsSection({ report }: { report: PatternReport }): ReactElement {
  const hasEnoughEntries = report.loggedDayCount >= MIN_LOGGED_DAY_COUNT;
  return (
    <Section title="Possible links" footnote={hasEnoughEntries ? CLINICIAN_NOTE : undefined}>
      {hasEnoughEntries ? (
        <FindingList report={report} />
      ) : (
        <EmptyCard message={`These need ${MIN_LOGGED_DAY_COUNT} logged days.`} />
      )}
    </Section>
  );
}
