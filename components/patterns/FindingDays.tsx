import { useState, type ReactElement } from 'react';
import { Badge, Button, ListCard, ListRow, Section, SegmentedControl } from '../../design-system';
import { formatWeekdayDate } from '../../domain/calendar';
import { describeDayLoad, describeDayOverlay } from '../../domain/patterns/chart-series';
import type { ReportDay } from '../../domain/patterns/report-days';
import type { FindingDetails } from '../../domain/patterns/finding-details';
import { getFindingLabels } from '../../domain/patterns/finding-text';
import type { Finding } from '../../domain/patterns/report';
import { MAX_SEVERITY } from '../../domain/symptoms/symptom';
import { useReturnToDay } from '../../hooks/useReturnToDay';

const GROUPS = ['exposed', 'unexposed'] as const;
const INITIAL_DAY_COUNT = 5;

function describeExposure(day: ReportDay, finding: Finding): string | undefined {
  if ('subgroup' in finding) return describeDayLoad(day, finding.subgroup);
  if (!('healthType' in finding) || finding.healthType === 'cycle') return undefined;
  return describeDayOverlay(day, finding.healthType) ?? 'None recorded';
}

export function FindingDays({
  finding,
  details,
}: {
  finding: Finding;
  details: FindingDetails;
}): ReactElement {
  const returnToDay = useReturnToDay();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('exposed');
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = getFindingLabels(finding);
  const days = details[`${group}Days`];
  const shownDays = isExpanded ? days : days.slice(0, INITIAL_DAY_COUNT);

  return (
    <Section title="The days" footnote="Each shows the worst symptom within 24 hours after any of its meals.">
      <SegmentedControl
        label="Days"
        values={GROUPS}
        value={group}
        getLabel={(value) => labels[`${value}Label`]}
        onChange={setGroup}
      />
      <ListCard>
        {shownDays.map((day) => (
          <ListRow
            key={day.date}
            title={formatWeekdayDate(day.date)}
            subtitle={describeExposure(day, finding)}
            trailing={
              day.maxSeverity === null ? (
                <Badge label="None logged" />
              ) : (
                <Badge label={`${day.maxSeverity} of ${MAX_SEVERITY}`} tone="symptom" />
              )
            }
            hasChevron
            onPress={() => returnToDay(day.date)}
          />
        ))}
        {shownDays.length < days.length && (
          <Button label={`Show all ${days.length} days`} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </Section>
  );
}
