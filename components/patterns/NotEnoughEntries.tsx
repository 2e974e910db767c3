import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Column, ProgressBar, spacing, StateView, Text } from '../../design-system';
import { formatCount } from '../../domain/format';
import { MIN_LOGGED_DAY_COUNT, type PatternReport } from '../../domain/patterns/report';

export function NotEnoughEntries({ report }: { report: PatternReport }): ReactElement {
  const router = useRouter();
  const { loggedDayCount, days } = report;
  const remainingDays = formatCount(MIN_LOGGED_DAY_COUNT - loggedDayCount, 'more day');
  return (
    <StateView
      icon="chart-timeline-variant"
      title="Not enough entries yet."
      message={`Charts and possible links appear after ${remainingDays} with a meal or symptom.`}
    >
      <Column gap="sm" style={{ paddingBottom: spacing.md }}>
        <ProgressBar fraction={loggedDayCount / MIN_LOGGED_DAY_COUNT} />
        <Text variant="caption" color="secondary" align="center">
          {loggedDayCount} of {MIN_LOGGED_DAY_COUNT} days logged in the last {days.length}
        </Text>
      </Column>
      <Button label="Log a meal" variant="secondary" onPress={() => router.navigate('/log')} />
    </StateView>
  );
}
