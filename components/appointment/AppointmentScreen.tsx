import { useState, type ReactElement } from 'react';
import { Card, Row, Screen, Section, Text } from '../../design-system';
import { formatFullDate, formatShortDate } from '../../domain/calendar';
import { formatAmount, formatCount, preventLineBreaks } from '../../domain/format';
import { sumNumbers } from '../../domain/numbers';
import { hasEntries } from '../../domain/patterns/report-days';
import type { PatternReport, RangeDayCount } from '../../domain/patterns/report';
import { getSubgroupNoun, SUBGROUPS } from '../../domain/subgroups';
import { usePatternReportQuery } from '../../hooks/patterns/usePatternReport';
import { RangeControl } from '../patterns/RangeControl';
import { QueryView } from '../shared/QueryView';
import { FindingsSection } from './FindingsSection';
import { PhaseSections } from './PhaseSections';
import { ChallengesSection, NotesSection } from './ProtocolSections';

/** The longest range, so that the summary reaches back to the start of the diet. */
const INITIAL_DAY_COUNT = 90;

function PeriodCard({ report }: { report: PatternReport }): ReactElement {
  const { days, range, loggedDayCount } = report;
  // Days before the diary began would make it look patchy.
  const periodDays = days.slice(Math.max(days.findIndex(hasEntries), 0));
  const startLabel = formatShortDate(periodDays[0]?.date ?? range.startDate, range.endDate);
  const mealCount = sumNumbers(days.map(({ meals }) => meals.length));
  return (
    <Card accessible gap="xxs">
      <Text variant="captionStrong" color="secondary">
        {periodDays.length > 1 && `${startLabel} to `}
        {formatFullDate(range.endDate)}
      </Text>
      <Row gap="sm" align="baseline" wrap>
        <Text variant="display">{loggedDayCount}</Text>
        <Text color="secondary">of {formatCount(periodDays.length, 'day')} logged</Text>
      </Row>
      <Text variant="caption" color="secondary">
        {loggedDayCount > 0
          ? `Self-reported low-FODMAP diary with ${formatCount(mealCount, 'meal')}.`
          : 'The summary fills in as you log meals and symptoms.'}
      </Text>
    </Card>
  );
}

function LimitsSection({ report }: { report: PatternReport }): ReactElement {
  const budgets = SUBGROUPS.map((subgroup) =>
    preventLineBreaks(`${getSubgroupNoun(subgroup)} ${formatAmount(report.limitsG[subgroup])} g`),
  );
  const uncountedDayCount = report.days.filter(({ uncountedItemCount }) => uncountedItemCount > 0).length;
  const uncountedNote =
    uncountedDayCount > 0 ? ` ${formatCount(uncountedDayCount, 'day')} had items with no estimate.` : '';
  const paragraphs = [
    `FODMAP amounts are estimated from food tables and logged portions, not measured.${uncountedNote}`,
    `Daily budgets are a guide, not validated limits: ${budgets.join(', ')}.`,
    'Links are associations in one person’s diary, tested within phases and corrected for multiple comparisons. Challenges were not blinded. None of this is a diagnosis.',
  ];
  return (
    <Section
      title="Limits of these estimates"
      footnote="This summary is only shown here. It is not sent anywhere."
    >
      <Card gap="sm">
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="caption" color="secondary">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

export function AppointmentScreen(): ReactElement {
  const [dayCount, setDayCount] = useState<RangeDayCount>(INITIAL_DAY_COUNT);
  const reportQuery = usePatternReportQuery(dayCount);
  return (
    <Screen title="Appointment summary">
      <RangeControl dayCount={dayCount} onChange={setDayCount} />
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <PeriodCard report={report} />
            {report.loggedDayCount > 0 && <PhaseSections report={report} />}
            <ChallengesSection />
            <FindingsSection report={report} />
            <NotesSection />
            <LimitsSection report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
