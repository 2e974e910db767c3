import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, radius, Row, spacing, Text, useTheme } from '../../design-system';
import { formatShortDate } from '../../domain/calendar';
import { formatCount } from '../../domain/format';
import { groupDaysByPhase, type PatternReport } from '../../domain/patterns/report';
import { PHASE_LABELS, type PhaseKind } from '../../domain/protocol/phase';

const BAND_OPACITIES: Record<PhaseKind, number> = {
  elimination: 0.25,
  reintroduction: 0.6,
  personalisation: 1,
};

/** The chart's time axis: a band for each phase, the dates at both ends, and the phases' names in order. */
export function PhaseBands({ report }: { report: PatternReport }): ReactElement {
  const { colors } = useTheme();
  const { startDate, endDate } = report.range;
  const groups = groupDaysByPhase(report.days, report.phases);
  const getBandStyle = (kind: PhaseKind): ViewStyle => ({
    backgroundColor: colors.action.fill,
    opacity: BAND_OPACITIES[kind],
  });
  const startLabel = formatShortDate(startDate, endDate);
  const phaseSummaries = groups.map(
    ({ phase, days }) => `${PHASE_LABELS[phase.kind]}, ${formatCount(days.length, 'day')}.`,
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={[`From ${startLabel} to today.`, ...phaseSummaries].join(' ')}
      gap="xs"
    >
      <Row gap="xxs">
        {groups.map(({ phase, days }) => (
          <View key={phase.id} style={[styles.band, getBandStyle(phase.kind), { flex: days.length }]} />
        ))}
      </Row>
      <Row justify="space-between">
        {[startLabel, 'Today'].map((label) => (
          <Text key={label} variant="micro" color="secondary" isCompact>
            {label}
          </Text>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {[...new Set(groups.map(({ phase }) => phase.kind))].map((kind) => (
          <Row key={kind} gap="xs">
            <View style={[styles.band, styles.swatch, getBandStyle(kind)]} />
            <Text variant="micro" color="secondary" isCompact>
              {PHASE_LABELS[kind]}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { height: spacing.xs, borderRadius: radius.pill },
  swatch: { width: spacing.sm + spacing.xxs },
  legend: { columnGap: spacing.sm, rowGap: spacing.xxs },
});
