import { calculateMean } from '../averages';
import { formatAmount, formatCount } from '../format';
import { HEALTH_FIELDS, HEALTH_TYPE_LABELS, type HealthDay } from '../health/health-day';
import { roundTo } from '../numbers';
import { SUBGROUP_LABELS, type Subgroup } from '../subgroups';
import { MAX_SEVERITY } from '../symptoms/symptom';
import { isComparable, type ReportDay } from './report-days';
import { formatMeanSeverity } from './finding-text';
import { classifyLoad } from './findings';

const OVERLAY_TYPES = ['sleep', 'hrv', 'exercise'] as const;
export type OverlayType = (typeof OVERLAY_TYPES)[number];

const OVERLAY_UNITS: Record<OverlayType, { unit: string; decimalCount: number; axisStep: number }> = {
  sleep: { unit: 'h', decimalCount: 1, axisStep: 1 },
  hrv: { unit: 'ms', decimalCount: 0, axisStep: 10 },
  exercise: { unit: 'min', decimalCount: 0, axisStep: 30 },
};

export interface ChartSeries {
  caption: string;
  /** The chart in words, for screen readers. */
  summary: string;
  /** One for each day. Null is a gap. */
  values: (number | null)[];
  minimum: number;
  maximum: number;
}

function getChartSeverity(day: ReportDay): number | null {
  return day.maxSeverity ?? (isComparable(day) ? 0 : null);
}

export function createSeveritySeries(days: readonly ReportDay[]): ChartSeries {
  const values = days.map(getChartSeverity);
  const severities = values.filter((value) => value !== null);
  const summary =
    severities.length === 0
      ? 'No symptoms logged.'
      : `Average ${formatMeanSeverity(calculateMean(severities))} and highest ${Math.max(...severities)} of ` +
        `${MAX_SEVERITY}, over ${formatCount(severities.length, 'day')}.`;
  return {
    caption: `Worst symptom, 0–${MAX_SEVERITY}`,
    summary: `Worst symptom by day. ${summary}`,
    values,
    minimum: 0,
    maximum: MAX_SEVERITY,
  };
}

/** One large meal can be 20 times the limit, so the axis stops at a multiple that keeps the limit readable. */
const MAX_AXIS_LIMIT_MULTIPLE = 4;

export function createLoadSeries(
  days: readonly ReportDay[],
  subgroup: Subgroup,
  limitG: number,
): ChartSeries {
  const mealDays = days.filter(({ meals }) => meals.length > 0);
  const highestG = Math.max(0, ...mealDays.map(({ loadG }) => loadG[subgroup]));
  const aboveCount = mealDays.filter((day) => classifyLoad(day, subgroup, limitG)).length;
  const unknownCount = mealDays.filter((day) => classifyLoad(day, subgroup, limitG) === null).length;
  const unknownText = unknownCount > 0 ? ` Unknown on ${formatCount(unknownCount, 'day')}.` : '';
  const label = SUBGROUP_LABELS[subgroup];
  return {
    caption: `${label} · budget ${formatAmount(limitG)} g`,
    summary:
      `${label} by day. Above the ${formatAmount(limitG)} g budget on ${aboveCount} of ` +
      `${formatCount(mealDays.length, 'day')} with meals.${unknownText} Highest ${formatAmount(highestG)} g.`,
    values: days.map(({ meals, loadG }) => (meals.length > 0 ? loadG[subgroup] : null)),
    minimum: 0,
    maximum: Math.min(Math.max(highestG, limitG * 1.25), limitG * MAX_AXIS_LIMIT_MULTIPLE),
  };
}

function formatOverlayValue(type: OverlayType, value: number): string {
  const { unit, decimalCount } = OVERLAY_UNITS[type];
  return `${roundTo(value, decimalCount)} ${unit}`;
}

function getOverlayValue(health: HealthDay | null, type: OverlayType): number | null {
  return health?.[HEALTH_FIELDS[type]] ?? null;
}

export function listAvailableOverlays(days: readonly ReportDay[]): OverlayType[] {
  return OVERLAY_TYPES.filter((type) => days.some(({ health }) => getOverlayValue(health, type) !== null));
}

/** `type` must be one of `listAvailableOverlays(days)`. */
export function createOverlaySeries(days: readonly ReportDay[], type: OverlayType): ChartSeries {
  const { unit, axisStep } = OVERLAY_UNITS[type];
  const values = days.map(({ health }) => getOverlayValue(health, type));
  const knownValues = values.filter((value) => value !== null);
  const [lowest, highest] = [Math.min(...knownValues), Math.max(...knownValues)];
  const minimum = Math.floor(lowest / axisStep) * axisStep;
  const maximum = Math.max(Math.ceil(highest / axisStep) * axisStep, minimum + axisStep);
  return {
    caption: `${HEALTH_TYPE_LABELS[type]}, ${minimum}–${maximum} ${unit}`,
    summary:
      `${HEALTH_TYPE_LABELS[type]} by day. Average ${formatOverlayValue(type, calculateMean(knownValues))}, from ` +
      `${formatOverlayValue(type, lowest)} to ${formatOverlayValue(type, highest)}, over ${formatCount(knownValues.length, 'day')}.`,
    values,
    minimum,
    maximum,
  };
}

export function describeDayLoad(day: ReportDay, subgroup: Subgroup): string {
  if (day.meals.length === 0) return 'No meals';
  const load = `${SUBGROUP_LABELS[subgroup]} ${formatAmount(day.loadG[subgroup])} g`;
  return day.uncountedItemCount > 0
    ? `${load}, ${formatCount(day.uncountedItemCount, 'item')} not counted`
    : load;
}

export function describeDaySeverity({ meals, maxSeverity, isWindowOpen }: ReportDay): string {
  if (maxSeverity === null) return isWindowOpen ? 'No symptom so far' : 'No symptom logged';
  if (meals.length === 0) return `Worst ${maxSeverity}`;
  return `Worst ${maxSeverity} ${isWindowOpen ? 'so far' : 'within 24 h'}`;
}

/** Returns null when the day has no value of `type`. */
export function describeDayOverlay({ health }: ReportDay, type: OverlayType): string | null {
  const value = getOverlayValue(health, type);
  return value === null ? null : `${HEALTH_TYPE_LABELS[type]} ${formatOverlayValue(type, value)}`;
}
