import type { ReactElement } from 'react';
import { Column, ListCard, Row, Section, spacing, Text } from '../../design-system';
import { formatShortDate } from '../../domain/calendar';
import { preventLineBreaks } from '../../domain/format';
import { formatMeanSeverity } from '../../domain/patterns/finding-text';
import { STOOL_BANDS, summarizePhases, type PhaseSummary } from '../../domain/patterns/phase-summary';
import type { PatternReport } from '../../domain/patterns/report';
import { PHASE_LABELS } from '../../domain/protocol/phase';
import { SYMPTOM_LABELS } from '../../domain/symptoms/symptom';
import { useToday } from '../../providers/NowProvider';
import { FigureTable } from '../patterns/FigureTable';
import { EmptyCard } from './EmptyCard';

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible style={{ minWidth: '22%' }}>
      <Text variant="largeStrong" color="symptom">
        {value}
      </Text>
      <Text variant="micro" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

function PhaseSymptoms({ summary }: { summary: PhaseSummary }): ReactElement {
  const today = useToday();
  const { phase, loggedDayCount, symptomDayCount, symptomTypes } = summary;
  const typeCounts = symptomTypes.map(({ type, dayCount }) =>
    preventLineBreaks(`${SYMPTOM_LABELS[type].toLowerCase()}: ${dayCount}`),
  );
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      <Row accessible gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong">{PHASE_LABELS[phase.kind]}</Text>
        <Text variant="caption" color="secondary">
          from {formatShortDate(phase.startedAt, today)}
        </Text>
      </Row>
      <Row gap="xl" align="flex-start" wrap>
        <Figure value={`${symptomDayCount} of ${loggedDayCount}`} label="symptom days" />
        <Figure value={formatMeanSeverity(summary.meanSeverity)} label="average" />
        <Figure value={String(summary.maxSeverity)} label="worst" />
      </Row>
      {symptomTypes.length > 0 && (
        <Text variant="caption" color="secondary">
          Days with {typeCounts.join(', ')}
        </Text>
      )}
    </Column>
  );
}

/** Symptoms and stool forms by phase. */
export function PhaseSections({ report }: { report: PatternReport }): ReactElement {
  const summaries = summarizePhases(report);
  const stoolRows = summaries
    .filter(({ stoolCounts }) => stoolCounts.some((count) => count > 0))
    .map(({ phase, stoolCounts }) => ({
      key: phase.id,
      label: PHASE_LABELS[phase.kind],
      values: stoolCounts,
    }));

  return (
    <>
      <Section
        title="Symptoms by phase"
        footnote="Each logged day’s worst severity, 0–10. A day with meals and no symptom counts as 0."
      >
        <ListCard>
          {summaries.map((summary) => (
            <PhaseSymptoms key={summary.phase.id} summary={summary} />
          ))}
        </ListCard>
      </Section>
      <Section title="Stool forms logged">
        {stoolRows.length > 0 ? (
          <FigureTable
            columnTitles={STOOL_BANDS.map(({ label, minForm, maxForm }) => `${label}\n${minForm}–${maxForm}`)}
            rows={stoolRows}
          />
        ) : (
          <EmptyCard message="None in this period." />
        )}
      </Section>
    </>
  );
}
