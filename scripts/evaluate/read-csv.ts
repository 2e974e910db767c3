import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';

/** Reads a CSV file whose first row names the columns. */
export async function readCsvRows<Column extends string>(
  directory: string,
  fileName: string,
): Promise<Record<Column, string>[]> {
  const text = await readFile(path.join(directory, fileName), 'utf8');
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
