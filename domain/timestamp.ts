import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { formatRelativeDate, parseCalendarDate, type CalendarDate } from './calendar';

/** An instant and the UTC offset where it was logged, so that its day and time do not move with travel. */
export const timestampSchema = z.object({
  epochMs: z.int().min(0).max(Date.UTC(9999, 0)),
  utcOffsetMinutes: z.number().min(-840).max(840),
});
export type Timestamp = z.infer<typeof timestampSchema>;

export const MAX_FUTURE_MS = millisecondsInHour;
export const FUTURE_TIME_MESSAGE = 'Choose a time up to 1 hour from now';

export function createTimestamp(date: Date): Timestamp {
  return { epochMs: date.getTime(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** Returns the time of day of `now` on `date`. */
export function createTimestampOnDate(date: CalendarDate, now: Date): Timestamp {
  return createTimestamp(set(parseCalendarDate(date), { hours: now.getHours(), minutes: now.getMinutes() }));
}

/** Returns the wall-clock time where the entry was logged, as `yyyy-MM-ddTHH:mm`. */
export function getWallClockText({ epochMs, utcOffsetMinutes }: Timestamp): string {
  return new Date(epochMs + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 16);
}

export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return getWallClockText(timestamp).slice(0, 10);
}

/** Returns a Date whose local fields show the entry's wall-clock time, for a date and time picker. */
export function toPickerDate(timestamp: Timestamp): Date {
  return parseISO(getWallClockText(timestamp));
}

/** Moves `timestamp` to the picked wall-clock time. An entry from another zone keeps its own offset. */
export function applyPickerDate(timestamp: Timestamp, pickerDate: Date): Timestamp {
  const picked = createTimestamp(pickerDate);
  const { utcOffsetMinutes } = timestamp;
  const isFromDeviceZone = createTimestamp(new Date(timestamp.epochMs)).utcOffsetMinutes === utcOffsetMinutes;
  if (isFromDeviceZone) return picked;
  const offsetDifferenceMs = (picked.utcOffsetMinutes - utcOffsetMinutes) * millisecondsInMinute;
  return { epochMs: picked.epochMs + offsetDifferenceMs, utcOffsetMinutes };
}

export function isTooFarInFuture(timestamp: Timestamp, now: Date): boolean {
  return timestamp.epochMs > now.getTime() + MAX_FUTURE_MS;
}

/** Formats as "8:05" or "19:20". */
export function formatTime(timestamp: Timestamp): string {
  return getWallClockText(timestamp).slice(11).replace(/^0/, '');
}

/** Formats as "Today, 19:20". */
export function formatDateAndTime(timestamp: Timestamp, today: CalendarDate): string {
  return `${formatRelativeDate(getCalendarDate(timestamp), today)}, ${formatTime(timestamp)}`;
}
