import { addCalendarDays, type CalendarDate, type DateRange } from '../calendar';

/** A number of days that ends today, or the whole diary. */
export const EXPORT_PERIODS = [30, 90, 'all'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Returns the part of `entryRange` that is in the period, or null when there is none. */
export function limitToPeriod(
  entryRange: DateRange | null,
  period: ExportPeriod,
  today: CalendarDate,
): DateRange | null {
  if (!entryRange || period === 'all') return entryRange;
  const periodStart = addCalendarDays(today, 1 - period);
  if (periodStart > entryRange.endDate) return null;
  return periodStart > entryRange.startDate ? { ...entryRange, startDate: periodStart } : entryRange;
}
