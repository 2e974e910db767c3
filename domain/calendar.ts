import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

/** A day without a time or zone, as `yyyy-MM-dd`. Strings of this form sort in date order. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the day on which `date` falls in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of the day in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const firstDay = parseCalendarDate(startDate);
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => toCalendarDate(addDays(firstDay, index)));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: CalendarDate): DateRange {
  const startDate = toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

/** Formats as "16 Nov 2026". */
export function formatFullDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'd MMM yyyy');
}

/** Formats as "Mon 16 Nov". */
export function formatWeekdayDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'EEE d MMM');
}

/** Formats as "16 Nov", with the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatCalendarDate(date, 'd MMM') : formatFullDate(date);
}

/** Formats as "Today", "Yesterday", "Tomorrow", a weekday within the last week, or a short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === -1) return 'Tomorrow';
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return ageInDays > 0 && ageInDays < 7 ? formatCalendarDate(date, 'EEEE') : formatShortDate(date, today);
}
