import { between, gt, sql } from 'drizzle-orm';
import { COLLECTION_NAMES, type CollectionName, type DiaryPage } from '../../domain/backup/records';
import type { Queries } from '../database';
import { BACKED_UP_TABLES, COLLECTIONS, EXCLUDED_TABLES } from './collections';

const PAGE_SIZE = 100;

async function readCollection<Name extends CollectionName>(
  queries: Queries,
  collection: Name,
  handlePage: (page: DiaryPage<Name>) => Promise<void>,
): Promise<void> {
  const { table, listRecords } = COLLECTIONS[collection];
  const rowId = sql<number>`${table}.rowid`;
  let previousRowId = 0;
  for (;;) {
    const rows = await queries
      .select({ rowId })
      .from(table)
      .where(gt(rowId, previousRowId))
      .orderBy(rowId)
      .limit(PAGE_SIZE);
    const lastRowId = rows.at(-1)?.rowId;
    if (lastRowId === undefined) return;
    const records = await listRecords(queries, between(rowId, previousRowId + 1, lastRowId));
    await handlePage({ collection, records });
    previousRowId = lastRowId;
  }
}

/** Passes every record to `handlePage`, holding one page in memory at a time. */
export async function readDiaryPages(
  queries: Queries,
  handlePage: (page: DiaryPage) => Promise<void>,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) await readCollection(queries, collection, handlePage);
}

export async function countDiaryRecords(queries: Queries): Promise<number> {
  let recordCount = 0;
  for (const { table } of Object.values(COLLECTIONS)) recordCount += await queries.$count(table);
  return recordCount;
}

export function insertDiaryPage<Name extends CollectionName>(
  queries: Queries,
  { collection, records }: DiaryPage<Name>,
): Promise<void> {
  return COLLECTIONS[collection].insertRecords(queries, records);
}

export async function deleteAllRows(queries: Queries): Promise<void> {
  for (const table of [...BACKED_UP_TABLES, ...EXCLUDED_TABLES].reverse()) await queries.delete(table);
}

/** Shrinks the file to its remaining rows. It cannot run inside a transaction. */
export async function removeFreePages(queries: Queries): Promise<void> {
  await queries.run(sql`VACUUM`);
}
