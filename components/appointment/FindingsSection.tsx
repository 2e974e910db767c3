import type { ReactElement } from 'react';
import { Column, ListCard, Section, SectionHeader, spacing, Text } from '../../design-system';
import {
  CLINICIAN_NOTE,
  describeFinding,
  describeUncomparedSubgroups,
  describeUnreportedDays,
  formatSeverityDifference,
  getFindingLabels,
  getFindingTitle,
} from '../../domain/patterns/finding-text';
import { getFindingId, MIN_LOGGED_DAY_COUNT, type PatternReport } from '../../domain/patterns/report';
import { EvidenceBadge } from '../patterns/FindingCard';
import { EmptyCard } from './EmptyCard';

const rowStyle = { paddingVertical: spacing.md };

function FindingList({ report }: { report: PatternReport }): ReactElement {
  const significantFindings = report.findings.filter(({ evidence }) => evidence === 'significant');
  const inconclusiveDifferences = report.findings
    .filter(({ evidence }) => evidence === 'inconclusive')
    .map(
      (finding) =>
        `${getFindingLabels(finding).topic}\u00A0${formatSeverityDifference(finding.severityDifference)}`,
    );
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
      {inconclusiveDifferences.length > 0 && (
        <Column gap="xs" style={rowStyle}>
          <SectionHeader
            title="Differences in severity"
            accessory={<EvidenceBadge evidence="inconclusive" />}
          />
          <Text variant="caption" color="secondary">
            {inconclusiveDifferences.join(' · ')}
          </Text>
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
