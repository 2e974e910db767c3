import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Row, sizes, spacing, Text, Touchable, useTheme } from '../../design-system';
import { formatCalendarDate, getWeekRange, listDates, type CalendarDate } from '../../domain/calendar';
import { getMaxSeverity, MAX_SEVERITY } from '../../domain/symptoms/symptom';
import { getCalendarDate } from '../../domain/timestamp';
import { useSymptomsQuery } from '../../hooks/symptoms/useSymptoms';
import { useToday } from '../../providers/NowProvider';

const RING_SIZE = 38;
const RING_WIDTH = 3;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The arc is the day's worst symptom. A logged severity of 0 shows as a dot, and no entry as nothing. */
function SeverityRing({
  severity,
  isSelected,
}: {
  severity: number | null;
  isSelected: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...circle} stroke={colors.track} fill="none" />
      {isSelected && <Circle {...circle} r={RING_RADIUS - 2 * RING_WIDTH + 2} fill={colors.action.fill} />}
      {severity !== null && (
        <Circle
          {...circle}
          fill="none"
          stroke={colors.symptom.fill}
          strokeLinecap="round"
          strokeDasharray={[Math.max((severity / MAX_SEVERITY) * RING_LENGTH, 0.1), RING_LENGTH]}
        />
      )}
    </Svg>
  );
}

interface WeekStripProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const today = useToday();
  const week = getWeekRange(selectedDate);
  const { data: symptoms = [] } = useSymptomsQuery(week);

  return (
    <Row role="radiogroup" aria-label="Days of the week" justify="space-between" style={styles.strip}>
      {listDates(week).map((date) => {
        const severity = getMaxSeverity(
          symptoms.filter(({ occurredAt }) => getCalendarDate(occurredAt) === date),
        );
        const severityText = severity === null ? 'no symptoms logged' : `worst symptom ${severity} of 10`;
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatCalendarDate(date, 'EEEE d MMMM')}, ${severityText}`}
            disabled={date > today}
            onPress={() => onSelectDate(date)}
            style={styles.day}
          >
            <Text
              variant={date === today ? 'microStrong' : 'micro'}
              color={date === today ? 'action' : 'secondary'}
              isCompact
            >
              {formatCalendarDate(date, 'EEEEE')}
            </Text>
            <View style={styles.dayNumber}>
              <SeverityRing severity={severity} isSelected={isSelected} />
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAction' : 'primary'}
                allowFontScaling={false}
              >
                {formatCalendarDate(date, 'd')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets are wider than the content of a 320-point screen, so the strip may enter the margins.
  strip: { width: '100%', minWidth: 7 * sizes.touchTarget, alignSelf: 'center' },
  day: { alignItems: 'center', gap: spacing.xxs },
  dayNumber: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
