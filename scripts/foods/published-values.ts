import type { Citation, PublishedValue, Table } from '../../constants/foods/evidence';
import { removeFloatError, sumNumbers } from '../../domain/numbers';
import type { Subgroup } from '../../domain/subgroups';

export type CsvRow = Record<string, string | undefined>;

export interface PublishedResult {
  value: PublishedValue;
  basis: Citation['basis'];
  /** True when the source reports a related quantity or a range, which supports only an estimate. */
  isProxy: boolean;
}

interface TableFormat {
  fileName: string;
  /** The component that stands for a subgroup that the table does not report under its own name. */
  components?: Partial<Record<Subgroup, string>>;
  isMeasured: (row: CsvRow, component: string) => boolean;
}

export const LITERATURE_FILE_NAME = 'literature_values.csv';

const BLS_MEASURED_ORIGINS = ['analysed', 'literature', 'aggregated', 'other_table'];
const PROXY_COMPONENTS = ['low_molecular_weight_fibre', 'oligosaccharides', 'total_polyols'];

export const TABLE_FORMATS: Record<Table, TableFormat> = {
  'AFCD 3': {
    fileName: 'afcd_release_3.csv',
    components: { fructan: 'inulin', gos: 'raffinose' },
    isMeasured: (row) => row.derivation === 'Analysed',
  },
  'BLS 4.0': {
    fileName: 'bls_4_0.csv',
    components: { fructan: 'low_molecular_weight_fibre' },
    isMeasured: (row, component) => BLS_MEASURED_ORIGINS.includes(row[`${component}_origin`] ?? ''),
  },
  'Ciqual 2025': {
    fileName: 'ciqual_2025.csv',
    components: { sorbitol: 'total_polyols', mannitol: 'total_polyols' },
    isMeasured: () => true,
  },
  'CoFID 2021': {
    fileName: 'cofid_2021.csv',
    components: { fructan: 'oligosaccharides', gos: 'oligosaccharides' },
    isMeasured: (row) => !/calculat|recipe|estimat/i.test(row.data_reference ?? ''),
  },
  'USDA Foundation': {
    fileName: 'usda_foundation.csv',
    components: { fructan: 'low_molecular_weight_fibre', gos: 'raffinose' },
    isMeasured: () => true,
  },
  'USDA SR Legacy': {
    fileName: 'usda_sr.csv',
    isMeasured: (row, component) => Number(row[`${component}_data_points`]) > 0,
  },
};

/** The literature file's names for each subgroup: the quantity itself, then any proxy. */
const LITERATURE_COMPONENTS: Record<Subgroup, string[]> = {
  fructose: ['excess_fructose', 'fructose'],
  lactose: ['lactose'],
  fructan: ['fructan', 'fos_short_chain'],
  gos: ['gos', 'raffinose'],
  sorbitol: ['sorbitol', 'total_polyols'],
  mannitol: ['mannitol'],
};
const LITERATURE_PROXY_COMPONENTS = ['fos_short_chain', 'raffinose', 'total_polyols'];

/** Returns null for a blank, and for CoFID's "present but unquantified". */
function parseCell(text?: string, qualifier?: string): number | 'trace' | null {
  if (text) return Number(text);
  return qualifier && qualifier !== 'present_unquantified' ? 'trace' : null;
}

function pairSugars(
  fructose: number | 'trace' | null,
  glucose: number | 'trace' | null,
): PublishedValue | null {
  if (typeof fructose !== 'number') return fructose;
  if (glucose === null) return null;
  return { fructose, glucose: glucose === 'trace' ? 0 : glucose };
}

function readTableValue(row: CsvRow, component: string): PublishedValue | null {
  const readCell = (name: string): number | 'trace' | null =>
    parseCell(row[`${name}_g`], row[`${name}_qualifier`]);
  if (component === 'fructose') return pairSugars(readCell('fructose'), readCell('glucose'));
  if (component !== 'raffinose' || !row.raffinose_g) return readCell(component);
  const gosCells = [row.raffinose_g, row.stachyose_g, row.verbascose_g];
  return removeFloatError(sumNumbers(gosCells.filter(Boolean).map(Number)));
}

/** Returns null when the table has no such row, or the cell is blank. */
export function findTableResult(
  rows: readonly CsvRow[],
  format: TableFormat,
  { row: rowName }: Citation,
  subgroup: Subgroup,
): PublishedResult | null {
  const row = rows.find(({ source_food_id, name }) => `${source_food_id} ${name?.trim()}` === rowName);
  const component = format.components?.[subgroup] ?? subgroup;
  const value = row ? readTableValue(row, component) : null;
  if (!row || value === null) return null;
  return {
    value,
    basis: format.isMeasured(row, component) ? 'measured' : 'calculated',
    isProxy: PROXY_COMPONENTS.includes(component),
  };
}

function isCitedRow({ citation = '', food, state }: CsvRow, { publication, row }: Citation): boolean {
  const [author = '', ...otherWords] = publication.split(' ');
  const isCitedPaper = citation.startsWith(author) && otherWords.every((word) => citation.includes(word));
  return isCitedPaper && (row === food || row === `${food}, ${state}`);
}

/** Considers only as-eaten values, since dry-matter and unconfirmed ones must not be cited. */
export function findLiteratureResult(
  rows: readonly CsvRow[],
  citation: Citation,
  subgroup: Subgroup,
): PublishedResult | null {
  const citedRows = rows.filter((row) => row.basis === 'as_described' && isCitedRow(row, citation));
  const findRow = (component: string): CsvRow | undefined =>
    citedRows.find((row) => row.subgroup === component);
  const row = LITERATURE_COMPONENTS[subgroup].map(findRow).find(Boolean);
  if (!row) return null;

  const basis = row.qualifier?.startsWith('estimated') ? 'calculated' : 'measured';
  if (row.qualifier === 'range') {
    const value = { minimum: Number(row.g_per_100g_min), maximum: Number(row.g_per_100g_max) };
    return { value, basis, isProxy: true };
  }
  const cell = parseCell(row.g_per_100g, row.qualifier);
  const value =
    row.subgroup === 'fructose' ? pairSugars(cell, parseCell(findRow('glucose')?.g_per_100g)) : cell;
  if (value === null) return null;
  return { value, basis, isProxy: LITERATURE_PROXY_COMPONENTS.includes(row.subgroup ?? '') };
}
