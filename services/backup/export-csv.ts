import { listEntryDates } from '../../db/backup/diary-summary';
import type { Queries } from '../../db/database';
import { listMeals } from '../../db/repositories/meals';
import { listPhases } from '../../db/repositories/phases';
import { listSymptoms } from '../../db/repositories/symptoms';
import type { ByteSink } from '../../domain/backup/byte-streams';
import {
  CSV_TABLES,
  formatCsvHeader,
  formatCsvRows,
  type CsvTable,
  type DecimalSeparator,
} from '../../domain/backup/csv';
import type { CalendarDate, DateRange } from '../../domain/calendar';
import type { Services } from '../services';
import type { OutputDirectory } from './backup-services';
import { createFileName, writeOutputFiles, type ReportProgress } from './output-files';

const DAYS_PER_PAGE = 30;
const CSV_MIME_TYPE = 'text/csv';

export interface CsvOptions {
  range: DateRange;
  decimalSeparator: DecimalSeparator;
}

async function writeText(sink: ByteSink, text: string): Promise<void> {
  if (text !== '') await sink.writeBytes(new TextEncoder().encode(text));
}

function splitIntoRanges(sortedDates: readonly CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const [index, date] of sortedDates.entries()) {
    const pageIndex = Math.floor(index / DAYS_PER_PAGE);
    ranges[pageIndex] = { startDate: ranges[pageIndex]?.startDate ?? date, endDate: date };
  }
  return ranges;
}

async function writeTables(
  queries: Queries,
  outputs: readonly { table: CsvTable; sink: ByteSink }[],
  { range, decimalSeparator }: CsvOptions,
  reportProgress: ReportProgress,
): Promise<void> {
  for (const { table, sink } of outputs) await writeText(sink, formatCsvHeader(table, decimalSeparator));

  const phases = await listPhases(queries);
  const pageRanges = splitIntoRanges(await listEntryDates(queries, range));
  for (const [index, pageRange] of pageRanges.entries()) {
    const meals = await listMeals(queries, pageRange);
    const symptoms = await listSymptoms(queries, pageRange);
    for (const { table, sink } of outputs) {
      await writeText(sink, formatCsvRows(table.listRows({ meals, symptoms, phases }), decimalSeparator));
    }
    reportProgress((index + 1) / pageRanges.length);
  }
}

/** Writes one file per table to `directory`, and returns their names. */
export async function exportCsv(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  directory: OutputDirectory,
  options: CsvOptions,
  reportProgress: ReportProgress,
): Promise<string[]> {
  const now = clock.getNow();
  const files = CSV_TABLES.map((table) => ({ table, name: createFileName(table.name, 'csv', now) }));
  await writeOutputFiles(directory, (createFile) => {
    const outputs = files.map(({ table, name }) => ({ table, sink: createFile(name, CSV_MIME_TYPE) }));
    return database.runQuery((queries) => writeTables(queries, outputs, options, reportProgress));
  });
  return files.map(({ name }) => name);
}
