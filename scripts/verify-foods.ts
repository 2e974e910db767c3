import { FOOD_CATEGORIES } from '../constants/foods/categories';
import { SUBGROUPS } from '../domain/subgroups';
import { readCsvRows } from './evaluate/read-csv';
import { checkEvidence, listCitations, type RowsByFileName } from './foods/check-evidence';
import { LITERATURE_FILE_NAME, TABLE_FORMATS } from './foods/published-values';

async function readSourceFiles(directory: string): Promise<RowsByFileName> {
  const fileNames = [LITERATURE_FILE_NAME, ...Object.values(TABLE_FORMATS).map(({ fileName }) => fileName)];
  const files: RowsByFileName = {};
  for (const fileName of fileNames) files[fileName] = await readCsvRows(directory, fileName);
  return files;
}

/** Compares every cited value with the source files in `directory`, and fails on any mismatch. */
async function verifyFoods(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: npm run verify:foods -- <directory of food composition CSV files>');
  const files = await readSourceFiles(directory);

  const values = FOOD_CATEGORIES.flatMap(({ foods }) => foods).flatMap((record) =>
    'ingredientsG' in record
      ? []
      : SUBGROUPS.map((subgroup) => ({ foodId: record.id, subgroup, evidence: record[subgroup] })),
  );
  const mismatches = values.flatMap(({ foodId, subgroup, evidence }) =>
    checkEvidence(files, evidence, subgroup).map((message) => `${foodId} ${subgroup}: ${message}`),
  );
  const citationCount = values.flatMap(({ evidence }) => listCitations(evidence)).length;

  console.log(`Checked ${citationCount} cited values: ${mismatches.length} mismatches`);
  if (mismatches.length > 0) throw new Error(mismatches.join('\n'));
}

verifyFoods(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
