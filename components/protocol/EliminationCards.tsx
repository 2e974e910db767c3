import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Column, ProgressBar, Row, SectionHeader, Text } from '../../design-system';
import type { CalendarDate } from '../../domain/calendar';
import { formatCount } from '../../domain/format';
import {
  MIN_COMPARED_DAY_COUNT,
  MIN_ELIMINATION_WEEKS,
  type SymptomTrend,
  type WeekComparison,
  type WeekSeverity,
} from '../../domain/protocol/elimination';
import type { EliminationStep } from '../../domain/protocol/next-step';
import { MAX_SEVERITY } from '../../domain/symptoms/symptom';
import { getChangePhaseRoute, PHASE_DATES_ROUTE } from '../../hooks/protocol/routes';
import { useWeekComparisonQuery } from '../../hooks/protocol/useProtocol';
import { QueryView } from '../shared/QueryView';
import { StepCard } from './StepCard';

const NOT_EASED_ADVICE = 'Your entries do not show symptoms easing. See your clinician before going on.';

const REVIEW_ADVICE: Record<SymptomTrend, string> = {
  lower:
    'Your entries show lower symptoms than in the first week. If that is how it feels, start reintroducing foods.',
  similar: NOT_EASED_ADVICE,
  higher: NOT_EASED_ADVICE,
  unknown: 'If your symptoms have eased, start reintroducing foods. If not, see your clinician.',
};

const TREND_DESCRIPTIONS: Record<SymptomTrend, string> = {
  lower: 'Lower than in the first week.',
  similar: 'About the same as in the first week.',
  higher: 'Higher than in the first week.',
  unknown: `A comparison needs entries on ${MIN_COMPARED_DAY_COUNT} days of each week.`,
};

function EliminationStepCard({ step, trend }: { step: EliminationStep; trend: SymptomTrend }): ReactElement {
  const router = useRouter();
  const startReintroduction = (): void => router.push(getChangePhaseRoute('reintroduction'));

  if (step.kind === 'reviewElimination') {
    const isClinicianFirst = trend === 'similar' || trend === 'higher';
    return (
      <StepCard step={step} message={`Elimination is not meant to last. ${REVIEW_ADVICE[trend]}`}>
        <Column gap="sm" style={{ flexDirection: isClinicianFirst ? 'column-reverse' : 'column' }}>
          <Button
            label="Start reintroduction"
            variant={isClinicianFirst ? 'secondary' : 'primary'}
            onPress={startReintroduction}
          />
          <Button
            label="Appointment summary"
            variant={isClinicianFirst ? 'primary' : 'secondary'}
            onPress={() => router.push('/appointment')}
          />
        </Column>
      </StepCard>
    );
  }

  const canStartReintroduction = step.weekNumber > MIN_ELIMINATION_WEEKS;
  const message = canStartReintroduction
    ? 'Keep logging meals and symptoms. Once your symptoms have settled, you can start reintroducing foods.'
    : 'Choose low-FODMAP foods, and log your meals and symptoms each day.';
  return (
    <StepCard step={step} message={message}>
      <Column gap="xs">
        <Button label="Log a meal" onPress={() => router.navigate('/log')} />
        {canStartReintroduction && (
          <Button label="Start reintroduction" variant="text" onPress={startReintroduction} />
        )}
        {step.weekNumber === 1 && (
          <Button label="I started earlier" variant="text" onPress={() => router.push(PHASE_DATES_ROUTE)} />
        )}
      </Column>
    </StepCard>
  );
}

function WeekFigure({ label, week }: { label: string; week: WeekSeverity | null }): ReactElement {
  const meanSeverity = week?.meanSeverity ?? null;
  return (
    <Column fill accessible gap="xs">
      <Text variant="captionStrong">{label}</Text>
      <Text variant="display" color={meanSeverity === null ? 'secondary' : 'primary'}>
        {meanSeverity?.toFixed(1) ?? '–'}
      </Text>
      <ProgressBar
        fraction={(meanSeverity ?? 0) / MAX_SEVERITY}
        tone={meanSeverity === null ? 'neutral' : 'symptom'}
      />
      <Text variant="caption" color="secondary">
        {week ? `${formatCount(week.loggedDayCount, 'day')} logged` : 'From week 2'}
      </Text>
    </Column>
  );
}

function WeekComparisonCard({ firstWeek, recentWeek, trend }: WeekComparison): ReactElement {
  return (
    <Card>
      <SectionHeader title="Average of each day’s worst symptom, 0–10" />
      <Row gap="xl" align="flex-start">
        <WeekFigure label="First week" week={firstWeek} />
        <WeekFigure label="Latest week" week={recentWeek} />
      </Row>
      <Text variant="caption" color="secondary">
        {TREND_DESCRIPTIONS[trend]} A day with meals and no symptom counts as&nbsp;0.
      </Text>
    </Card>
  );
}

export function EliminationCards({
  step,
  startedAt,
}: {
  step: EliminationStep;
  startedAt: CalendarDate;
}): ReactElement {
  const comparisonQuery = useWeekComparisonQuery(startedAt);
  return (
    <>
      <EliminationStepCard step={step} trend={comparisonQuery.data?.trend ?? 'unknown'} />
      <QueryView query={comparisonQuery}>{(comparison) => <WeekComparisonCard {...comparison} />}</QueryView>
    </>
  );
}
