import { isDeepStrictEqual } from 'node:util';
import type { Citation, Evidence, Table } from '../../constants/foods/evidence';
import type { Subgroup } from '../../domain/subgroups';
import {
  findLiteratureResult,
  findTableResult,
  LITERATURE_FILE_NAME,
  TABLE_FORMATS,
  type CsvRow,
  type PublishedResult,
} from './published-values';

export type RowsByFileName = Record<string, readonly CsvRow[]>;

export function listCitations(evidence: Evidence): Citation[] {
  if (evidence.kind === 'citation') return [evidence];
  if (evidence.kind === 'scaledCitation') return [evidence.citation];
  return evidence.kind === 'mean' ? evidence.citations : [];
}

function isTable(publication: string): publication is Table {
  return publication in TABLE_FORMATS;
}

function findResult(files: RowsByFileName, citation: Citation, subgroup: Subgroup): PublishedResult | null {
  if (!isTable(citation.publication)) {
    return findLiteratureResult(files[LITERATURE_FILE_NAME] ?? [], citation, subgroup);
  }
  const format = TABLE_FORMATS[citation.publication];
  return findTableResult(files[format.fileName] ?? [], format, citation, subgroup);
}

/** Returns one message for each citation in `evidence` that the source files do not support. */
export function checkEvidence(files: RowsByFileName, evidence: Evidence, subgroup: Subgroup): string[] {
  return listCitations(evidence).flatMap((citation) => {
    const reference = `${citation.publication}, ${citation.row}`;
    const result = findResult(files, citation, subgroup);
    if (!result) return `${reference} has no ${subgroup} value`;
    if (!isDeepStrictEqual(result.value, citation.value)) {
      return `${reference} gives ${JSON.stringify(result.value)}, not ${JSON.stringify(citation.value)}`;
    }
    if (result.basis !== citation.basis) return `${reference} is ${result.basis}, not ${citation.basis}`;
    if (result.isProxy && evidence.kind === 'citation') return `${reference} supports only an estimate`;
    return [];
  });
}
