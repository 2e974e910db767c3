import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const challengeDays = sqliteTable('challenge_days', {
  id: text('id').primaryKey(),
});
