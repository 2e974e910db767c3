import { integer, text } from 'drizzle-orm/sqlite-core';
import { getCalendarDate, type Timestamp } from '../domain/timestamp';

/** The columns of an entry's `Timestamp`. `localDate` follows from the other two and exists for its index. */
export const timestampColumns = {
  epochMs: integer('epoch_ms').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  localDate: text('local_date').notNull(),
};

export function toTimestampColumns(timestamp: Timestamp): Timestamp & { localDate: string } {
  return { ...timestamp, localDate: getCalendarDate(timestamp) };
}
