import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Card, Chip, Column, radius, Row, Text, useTheme } from '../../design-system';
import type { CalendarDate } from '../../domain/calendar';
import { HEALTH_TYPE_LABELS } from '../../domain/health/health-day';
import { clampNumber } from '../../domain/numbers';
import {
  createOverlaySeries,
  createSeveritySeries,
  listAvailableOverlays,
  type OverlayType,
} from '../../domain/patterns/chart-series';
import { hasEntries } from '../../domain/patterns/report-days';
import { classifyLoad } from '../../domain/patterns/findings';
import type { PatternReport } from '../../domain/patterns/report';
import type { Subgroup } from '../../domain/subgroups';
import { LineLane, LoadLane, PeriodLane } from './ChartLanes';
import { DayReadout } from './DayReadout';
import { PhaseBands } from './PhaseBands';

const SEVERITY_HEIGHT = 64;
const OVERLAY_HEIGHT = 44;

interface PatternChartProps {
  report: PatternReport;
  subgroup: Subgroup;
}

function listShownOverlays({ days }: PatternReport, enabledOverlays: readonly OverlayType[]): OverlayType[] {
  return listAvailableOverlays(days).filter((type) => enabledOverlays.includes(type));
}

/** Memoised, so that dragging across the chart redraws only the selection. */
const Lanes = memo(function Lanes(
  props: PatternChartProps & { enabledOverlays: readonly OverlayType[]; width: number },
): ReactElement {
  const { report, subgroup, enabledOverlays, width } = props;
  const { days, limitsG } = report;
  return (
    <Column gap="sm">
      <LineLane series={createSeveritySeries(days)} tone="symptom" width={width} height={SEVERITY_HEIGHT} />
      <LoadLane days={days} subgroup={subgroup} limitG={limitsG[subgroup]} width={width} />
      {listShownOverlays(report, enabledOverlays).map((type) => (
        <LineLane
          key={type}
          series={createOverlaySeries(days, type)}
          tone="neutral"
          width={width}
          height={OVERLAY_HEIGHT}
        />
      ))}
      <PeriodLane days={days} width={width} />
    </Column>
  );
});

export function PatternChart({ report, subgroup }: PatternChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const [enabledOverlays, setEnabledOverlays] = useState<OverlayType[]>([]);

  const { days, limitsG } = report;
  const dayWidth = width / days.length;
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days.findLast(hasEntries);
  const selectedIndex = days.findIndex((day) => day === selectedDay);
  const availableOverlays = listAvailableOverlays(days);
  const hasUnknownLoad = days.some((day) => classifyLoad(day, subgroup, limitsG[subgroup]) === null);

  function selectIndex(index: number): void {
    setSelectedDate(days[clampNumber(index, 0, days.length - 1)]?.date ?? null);
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / dayWidth));
  }

  function toggleOverlay(type: OverlayType): void {
    setEnabledOverlays((types) =>
      types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
    );
  }

  return (
    <Card gap="sm">
      <View testID="pattern-chart" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {selectedDay?.date === selectedDate && (
          <View
            style={[
              styles.selection,
              { backgroundColor: colors.track, left: selectedIndex * dayWidth, width: dayWidth },
            ]}
          />
        )}
        <Lanes report={report} subgroup={subgroup} enabledOverlays={enabledOverlays} width={width} />
        {/* `locationX` is relative to the touched view, so one empty view takes every touch. */}
        <View
          aria-hidden
          testID="pattern-chart-touch-area"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderMove={selectTouchedDay}
          onResponderRelease={selectTouchedDay}
        />
      </View>
      <PhaseBands report={report} />
      {hasUnknownLoad && (
        <Text variant="micro" color="secondary">
          Grey bars are days with items not counted.
        </Text>
      )}
      {selectedDay && (
        <DayReadout
          day={selectedDay}
          subgroup={subgroup}
          overlays={listShownOverlays(report, enabledOverlays)}
          hasPrevious={selectedIndex > 0}
          hasNext={selectedIndex < days.length - 1}
          onStep={(dayOffset) => selectIndex(selectedIndex + dayOffset)}
        />
      )}
      {availableOverlays.length > 0 && (
        <Row gap="sm" wrap>
          {availableOverlays.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={HEALTH_TYPE_LABELS[type]}
              isSelected={enabledOverlays.includes(type)}
              onPress={() => toggleOverlay(type)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  selection: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.sm },
});
