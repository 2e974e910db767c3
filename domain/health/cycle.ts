import { countDaysBetween, listDates, toCalendarDate, type CalendarDate } from '../calendar';
import type { TimeInterval } from './daily-values';
import type { DailyValue, HealthDay } from './health-day';

/** Flow on two dates at most this far apart is one period with an unrecorded day. */
const MAX_FLOW_DISTANCE_DAYS = 2;
/** Longer than this after recorded flow, a period may have gone unrecorded, so the phase is unknown. */
const MAX_DAYS_BETWEEN_PERIODS = 35;

/** Lists each date that an interval covers. An interval that ends at midnight excludes the following day. */
export function listFlowDays(flowIntervals: readonly TimeInterval[]): DailyValue[] {
  const dates = flowIntervals.flatMap(({ startMs, endMs }) =>
    listDates({
      startDate: toCalendarDate(new Date(startMs)),
      endDate: toCalendarDate(new Date(Math.max(startMs, endMs - 1))),
    }),
  );
  return [...new Set(dates)].map((date) => ({ date, value: 1 }));
}

/** Neither platform stores a phase. Dates on which it is unknown, and dates after `endDate`, are omitted. */
export function deriveCyclePhases(
  flowDates: readonly CalendarDate[],
  endDate: CalendarDate,
): Pick<HealthDay, 'date' | 'cyclePhase'>[] {
  const sortedDates = flowDates.filter((date) => date <= endDate).sort();
  return sortedDates.flatMap((flowDate, flowIndex) => {
    const nextFlowDate = sortedDates[flowIndex + 1];
    const isSamePeriod =
      nextFlowDate !== undefined && countDaysBetween(flowDate, nextFlowDate) <= MAX_FLOW_DISTANCE_DAYS;
    return listDates({ startDate: flowDate, endDate: nextFlowDate ?? endDate })
      .filter((date, dayIndex) => date !== nextFlowDate && dayIndex <= MAX_DAYS_BETWEEN_PERIODS)
      .map((date) => ({
        date,
        cyclePhase: date === flowDate || isSamePeriod ? ('period' as const) : ('betweenPeriods' as const),
      }));
  });
}
