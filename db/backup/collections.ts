import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { CollectionName, DiaryRecords } from '../../domain/backup/records';
import type { Meal } from '../../domain/meals/meal';
import type { Queries } from '../database';
import { listMealsWhere } from '../repositories/meals';
import { updateSettings } from '../repositories/settings';
import { listSymptomsWhere } from '../repositories/symptoms';
import { pinnedFoods, storedFoods } from '../schema/foods';
import { mealDrafts, mealItems, meals, savedMeals } from '../schema/meals';
import { challengeDays, challenges, phases, toleranceNotes } from '../schema/protocol';
import { budgets, settings } from '../schema/settings';
import { symptoms } from '../schema/symptoms';
import { toTimestampColumns } from '../timestamp-columns';

/** Maps one collection of a backup to and from its tables. */
interface Collection<Record> {
  /** Has one row per record. */
  table: SQLiteTable;
  listRecords(queries: Queries, condition: SQL): Promise<Record[]>;
  insertRecords(queries: Queries, records: Record[]): Promise<void>;
}

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

async function insertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_INSERT) {
    await queries.insert(table).values(rows.slice(start, start + MAX_ROWS_PER_INSERT));
  }
}

function listRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  condition: SQL,
): Promise<Table['$inferSelect'][]> {
  return queries
    .select()
    .from(table as SQLiteTable)
    .where(condition)
    .orderBy(sql`rowid`);
}

/** For a table whose rows are the records. */
function createRowCollection<Table extends SQLiteTable>(table: Table): Collection<Table['$inferSelect']> {
  return {
    table,
    listRecords: (queries, condition) => listRows(queries, table, condition),
    insertRecords: (queries, records) => insertRows(queries, table, records as SQLiteInsertValue<Table>[]),
  };
}

async function insertMeals(queries: Queries, records: Meal[]): Promise<void> {
  const mealRows = records.map(({ eatenAt, items, ...columns }) => ({
    ...columns,
    ...toTimestampColumns(eatenAt),
  }));
  const itemRows = records.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, mealId: id, position })),
  );
  await insertRows(queries, meals, mealRows);
  await insertRows(queries, mealItems, itemRows);
}

export const COLLECTIONS: { [Name in CollectionName]: Collection<DiaryRecords[Name]> } = {
  settings: {
    table: settings,
    listRecords: async (queries, condition) =>
      (await listRows(queries, settings, condition)).map(({ values }) => values),
    async insertRecords(queries, records) {
      for (const values of records) await updateSettings(queries, values);
    },
  },
  budgets: createRowCollection(budgets),
  phases: createRowCollection(phases),
  challenges: createRowCollection(challenges),
  challengeDays: createRowCollection(challengeDays),
  toleranceNotes: createRowCollection(toleranceNotes),
  storedFoods: {
    table: storedFoods,
    listRecords: (queries, condition) => listRows(queries, storedFoods, condition),
    insertRecords(queries, records) {
      const rows = records.map((record) => ({ ...record, id: record.food.id, source: record.food.source }));
      return insertRows(queries, storedFoods, rows);
    },
  },
  pinnedFoods: createRowCollection(pinnedFoods),
  savedMeals: createRowCollection(savedMeals),
  symptoms: {
    table: symptoms,
    listRecords: listSymptomsWhere,
    insertRecords(queries, records) {
      const rows = records.map(({ occurredAt, ...columns }) => ({
        ...columns,
        ...toTimestampColumns(occurredAt),
      }));
      return insertRows(queries, symptoms, rows);
    },
  },
  meals: { table: meals, listRecords: listMealsWhere, insertRecords: insertMeals },
};

/** Each table comes after those that it references. */
export const BACKED_UP_TABLES: SQLiteTable[] = [
  ...Object.values(COLLECTIONS).map(({ table }) => table),
  mealItems,
];

/** A draft is unsaved input, and its photo is a temporary file. */
export const EXCLUDED_TABLES: SQLiteTable[] = [mealDrafts];
