import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { SuggestedItem } from '../../domain/api/meal-items';
import { BUILTIN_FOODS } from '../../domain/foods/catalog';
import { createFoodIndex, matchFood } from '../../domain/foods/search';
import { parseConfig } from '../../server/config';
import { recognizeFoods } from '../../server/recognition/ollama';
import { DEFAULT_TIMEOUTS_MS } from '../../server/routes';
import { formatShare, type ReportRow } from '../report';
import { readCsvRows } from './read-csv';

const LABEL_FILE_NAME = 'labels.csv';

function createSkippedReport(reason: string): ReportRow[] {
  return [{ metric: 'Photo recognition', result: `skipped: ${reason}` }];
}

/**
 * Scores the configured model on `photos/labels.csv`, whose rows give a JPEG's `file` and its `foods`
 * separated by "|". Two labels are the same food when they match the same catalogue entry.
 */
export async function evaluatePhotos(inputDirectory: string): Promise<ReportRow[]> {
  const { ollama } = parseConfig(process.env);
  if (ollama === null) return createSkippedReport('OLLAMA_URL and OLLAMA_MODEL are not set');
  const photoDirectory = path.join(inputDirectory, 'photos');
  const labelPath = path.join(photoDirectory, LABEL_FILE_NAME);
  if (!existsSync(labelPath)) return createSkippedReport(`${labelPath} does not exist`);

  const foodIndex = createFoodIndex(BUILTIN_FOODS);
  const getFoodKey = (label: string): string => matchFood(foodIndex, label)?.id ?? label.trim().toLowerCase();
  const rows = await readCsvRows<'file' | 'foods'>(photoDirectory, LABEL_FILE_NAME);
  const counts = { expected: 0, suggested: 0, correct: 0, failedPhotos: 0 };
  for (const { file, foods } of rows) {
    const jpegBytes = await readFile(path.join(photoDirectory, file));
    const items = await recognizeFoods(ollama, jpegBytes, { timeoutMs: DEFAULT_TIMEOUTS_MS.ollama }).catch(
      (error: Error): SuggestedItem[] => {
        console.error(`${file}: ${error.message}`);
        counts.failedPhotos += 1;
        return [];
      },
    );
    const expectedKeys = new Set(foods.split('|').filter(Boolean).map(getFoodKey));
    const suggestedKeys = new Set(items.map(({ label }) => getFoodKey(label)));
    counts.expected += expectedKeys.size;
    counts.suggested += suggestedKeys.size;
    counts.correct += [...suggestedKeys].filter((key) => expectedKeys.has(key)).length;
  }

  return [
    { metric: 'Labelled foods found', result: formatShare(counts.correct, counts.expected) },
    {
      metric: 'Suggestions right',
      result: counts.suggested === 0 ? 'no suggestions' : formatShare(counts.correct, counts.suggested),
    },
    { metric: 'Photos that failed or timed out', result: formatShare(counts.failedPhotos, rows.length) },
  ];
}
