import { formatCalendarDate, type CalendarDate } from '../../domain/calendar';

/** Always includes the year, because a backup can be years old. */
export function formatFullDate(date: CalendarDate | undefined): string {
  return date ? formatCalendarDate(date, 'd MMM yyyy') : 'None';
}
