import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Symptom } from '../../domain/symptoms/symptom';
import { timestampColumns } from '../timestamp-columns';

export const symptoms = sqliteTable(
  'symptoms',
  {
    id: text('id').primaryKey(),
    ...timestampColumns,
    type: text('type').$type<Symptom['type']>().notNull(),
    severity: integer('severity').notNull(),
    stoolForm: integer('stool_form'),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('symptoms_local_date').on(table.localDate),
    index('symptoms_epoch_ms').on(table.epochMs),
    check('symptoms_severity', sql`${table.severity} between 0 and 10`),
    check('symptoms_stool_form', sql`${table.stoolForm} between 1 and 7`),
  ],
);
