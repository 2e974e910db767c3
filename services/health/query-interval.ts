import { addCalendarDays, parseCalendarDate, type DateRange } from '../../domain/calendar';

/** Returns the instants that cover `range`, from the day before, when its first night's sleep starts. */
export function getQueryInterval(range: DateRange): { startDate: Date; endDate: Date } {
  return {
    startDate: parseCalendarDate(addCalendarDays(range.startDate, -1)),
    endDate: parseCalendarDate(addCalendarDays(range.endDate, 1)),
  };
}
