import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, radius, Row, spacing, Text, Touchable, useTheme } from '../../design-system';
import { formatWeekdayDate } from '../../domain/calendar';
import {
  describeDayLoad,
  describeDayOverlay,
  describeDaySeverity,
  type OverlayType,
} from '../../domain/patterns/chart-series';
import { hasEntries, type ReportDay } from '../../domain/patterns/report-days';
import type { Subgroup } from '../../domain/subgroups';
import { useSelectDate } from '../../hooks/useSelectedDate';

interface DayReadoutProps {
  day: ReportDay;
  subgroup: Subgroup;
  overlays: readonly OverlayType[];
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (dayOffset: number) => void;
}

/** The values of the chart's selected day. Its arrows reach days that are narrower than a finger. */
export function DayReadout({
  day,
  subgroup,
  overlays,
  hasPrevious,
  hasNext,
  onStep,
}: DayReadoutProps): ReactElement {
  const { colors } = useTheme();
  const router = useRouter();
  const selectDate = useSelectDate();
  const dateLabel = formatWeekdayDate(day.date);
  const diaryValues = hasEntries(day)
    ? [describeDaySeverity(day), describeDayLoad(day, subgroup)]
    : ['Nothing logged'];
  const healthValues = [
    ...overlays.flatMap((type) => describeDayOverlay(day, type) ?? []),
    ...(day.health?.cyclePhase === 'period' ? ['Period'] : []),
  ];

  function openDay(): void {
    selectDate(day.date);
    router.navigate('/');
  }

  return (
    <Row style={[styles.readout, { backgroundColor: colors.page }]}>
      <IconButton
        icon="chevron-left"
        label="Previous day in chart"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable aria-live="polite" onPress={openDay} style={styles.values}>
        <Text variant="captionStrong" align="center">
          {dateLabel} ·{' '}
          <Text variant="captionStrong" color="action">
            Open day
          </Text>
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {diaryValues.join('\n')}
          {healthValues.length > 0 && `\n${healthValues.join(' · ')}`}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next day in chart"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { borderRadius: radius.md, marginHorizontal: -spacing.sm },
  values: { flex: 1, minHeight: 70, paddingVertical: spacing.sm },
});
