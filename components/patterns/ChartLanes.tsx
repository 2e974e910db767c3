import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Column, Row, Text, useTheme, type Tone } from '../../design-system';
import { getBudgetLevel } from '../../domain/budget';
import { formatAmount, formatCount } from '../../domain/format';
import { clampNumber } from '../../domain/numbers';
import { createLoadSeries, type ChartSeries } from '../../domain/patterns/chart-series';
import type { ReportDay } from '../../domain/patterns/report-days';
import { classifyLoad } from '../../domain/patterns/findings';
import type { Subgroup } from '../../domain/subgroups';

const LOAD_HEIGHT = 64;
const PERIOD_HEIGHT = 6;
/** Leaves room for a point at either end of the scale. */
const LINE_INSET = 4;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_SHARE = 0.66;

interface LaneProps {
  caption: string;
  note?: string;
  summary: string;
  width: number;
  height: number;
  children: ReactNode;
}

/** One horizontal strip of the chart. All lanes divide their width equally among the days. */
function Lane({ caption, note, summary, width, height, children }: LaneProps): ReactElement {
  return (
    <Column accessible role="img" aria-label={summary} gap="xxs">
      <Row gap="sm" justify="space-between" wrap>
        {[caption, note].map(
          (text) =>
            text && (
              <Text key={text} variant="micro" color="secondary" isCompact>
                {text}
              </Text>
            ),
        )}
      </Row>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </Column>
  );
}

interface LineLaneProps {
  series: ChartSeries;
  tone: Tone;
  width: number;
  height: number;
}

export function LineLane({ series, tone, width, height }: LineLaneProps): ReactElement {
  const { colors } = useTheme();
  const { values, minimum, maximum } = series;
  const dayWidth = width / values.length;
  const baseline = height - LINE_INSET;
  const points = values.map((value, index) => {
    if (value === null) return null;
    const y = baseline - ((value - minimum) / (maximum - minimum)) * (height - 2 * LINE_INSET);
    return `${((index + 0.5) * dayWidth).toFixed(1)} ${y.toFixed(1)}`;
  });
  const linePath = points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point}` : ''))
    .join('');
  // A round cap on a very short segment draws a dot, so that all the points are one native view.
  const dotPath = points.map((point) => (point ? `M${point}h0.01` : '')).join('');
  const dotSize = clampNumber(dayWidth * 0.55, 2.5, 6);
  const stroke = {
    stroke: colors[tone].fill,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Lane caption={series.caption} summary={series.summary} width={width} height={height}>
      <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.track} />
      <Path d={linePath} strokeWidth={Math.min(dotSize / 2.2, 2)} {...stroke} />
      <Path d={dotPath} strokeWidth={dotSize} {...stroke} />
    </Lane>
  );
}

interface LoadLaneProps {
  days: readonly ReportDay[];
  subgroup: Subgroup;
  limitG: number;
  width: number;
}

export function LoadLane({ days, subgroup, limitG, width }: LoadLaneProps): ReactElement {
  const { colors } = useTheme();
  const { caption, summary, values, maximum } = createLoadSeries(days, subgroup, limitG);
  const dayWidth = width / days.length;
  const barWidth = dayWidth * BAR_WIDTH_SHARE;
  const getHeight = (amountG: number): number =>
    clampNumber((amountG / maximum) * LOAD_HEIGHT, MIN_BAR_HEIGHT, LOAD_HEIGHT);
  const limitY = LOAD_HEIGHT - getHeight(limitG);
  const isClipped = values.some((amountG) => amountG !== null && amountG > maximum);
  const note = isClipped ? `Bars stop at ${formatAmount(maximum)} g` : undefined;

  return (
    <Lane caption={caption} note={note} summary={summary} width={width} height={LOAD_HEIGHT}>
      {days.map((day, index) => {
        const amountG = values[index] ?? null;
        if (amountG === null) return null;
        const isUnknown = classifyLoad(day, subgroup, limitG) === null;
        return (
          <Rect
            key={day.date}
            x={(index + 0.5) * dayWidth - barWidth / 2}
            y={LOAD_HEIGHT - getHeight(amountG)}
            width={barWidth}
            height={getHeight(amountG)}
            rx={Math.min(barWidth / 2, 3)}
            fill={colors[isUnknown ? 'neutral' : getBudgetLevel(amountG, limitG)].fill}
          />
        );
      })}
      <Line x1={0} x2={width} y1={limitY} y2={limitY} stroke={colors.secondaryText} strokeDasharray="3 3" />
    </Lane>
  );
}

/** Renders nothing when no day is a period day. */
export function PeriodLane({
  days,
  width,
}: {
  days: readonly ReportDay[];
  width: number;
}): ReactElement | null {
  const { colors } = useTheme();
  const dayWidth = width / days.length;
  const indexes = days.flatMap(({ health }, index) => (health?.cyclePhase === 'period' ? [index] : []));
  if (indexes.length === 0) return null;

  const dotPath = indexes.map((index) => `M${(index + 0.5) * dayWidth} ${PERIOD_HEIGHT / 2}h0.01`).join('');
  const summary = `${formatCount(indexes.length, 'period day')} in this range.`;
  return (
    <Lane caption="Period days" summary={summary} width={width} height={PERIOD_HEIGHT}>
      <Path d={dotPath} stroke={colors.secondaryText} strokeWidth={PERIOD_HEIGHT - 1} strokeLinecap="round" />
    </Lane>
  );
}
