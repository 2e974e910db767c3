import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

interface PageLabels {
  file: string;
  url: string;
  ingredients: string[];
  yields: string | null;
  yield_count: number | null;
}

export interface LabelledPage extends PageLabels {
  html: string;
}

/** Reads `recipes/expected.json` and the gzipped pages that it names. */
export async function readLabelledPages(inputDirectory: string): Promise<LabelledPage[]> {
  const pageDirectory = path.join(inputDirectory, 'recipes');
  const labelList: PageLabels[] = JSON.parse(
    await readFile(path.join(pageDirectory, 'expected.json'), 'utf8'),
  );
  return Promise.all(
    labelList.map(async (labels) => ({
      ...labels,
      html: gunzipSync(await readFile(path.join(pageDirectory, labels.file))).toString(),
    })),
  );
}
