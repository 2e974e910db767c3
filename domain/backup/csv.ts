import { unparse } from 'papaparse';
import type { CalendarDate } from '../calendar';
import { calculatePortionAmounts } from '../foods/portion';
import { capitalizeFirstLetter } from '../format';
import { calculateLoad } from '../meals/load';
import type { Meal } from '../meals/meal';
import { roundTo } from '../numbers';
import { findPhaseOnDate, PHASE_LABELS, type Phase } from '../protocol/phase';
import { getSubgroupNoun, SUBGROUPS } from '../subgroups';
import { getMaxSeverity, SYMPTOM_LABELS, type Symptom } from '../symptoms/symptom';
import { getCalendarDate, getWallClockText, type Timestamp } from '../timestamp';

/** Spreadsheets that expect a decimal comma also expect a semicolon between cells. */
export type DecimalSeparator = '.' | ',';

/** null is an unknown value and becomes an empty cell. */
type Cell = string | number | null;

/** All entries of some whole days, each list in time order. */
interface CsvInput {
  meals: readonly Meal[];
  symptoms: readonly Symptom[];
  phases: readonly Phase[];
}

export interface CsvTable {
  name: 'meals' | 'symptoms' | 'daily-totals';
  columns: string[];
  listRows: (input: CsvInput) => Cell[][];
}

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Papa Parse's default pattern misses leading spaces and text with line breaks. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
const DECIMAL_COUNT = 4;

const AMOUNT_COLUMNS = SUBGROUPS.map((subgroup) => `${capitalizeFirstLetter(getSubgroupNoun(subgroup))} (g)`);

function getPhaseLabel(phases: readonly Phase[], date: CalendarDate): string | null {
  const phase = findPhaseOnDate(phases, date);
  return phase && PHASE_LABELS[phase.kind];
}

function listTimeCells(timestamp: Timestamp, phases: readonly Phase[]): Cell[] {
  const date = getCalendarDate(timestamp);
  return [date, getWallClockText(timestamp).slice(11), getPhaseLabel(phases, date)];
}

function listMealRows({ meals, phases }: CsvInput): Cell[][] {
  return meals.flatMap(({ eatenAt, mealType, items, notes }) => {
    const mealCells = [...listTimeCells(eatenAt, phases), capitalizeFirstLetter(mealType)];
    return items.map(({ label, portionG, food }) => {
      const amountsG = food && calculatePortionAmounts(food, portionG);
      const amountCells = SUBGROUPS.map((subgroup) => amountsG?.[subgroup] ?? null);
      const ingredients = [...new Set(food?.flags.map(({ ingredient }) => ingredient))].join(', ');
      return [...mealCells, food?.name ?? label, portionG, ...amountCells, ingredients, notes];
    });
  });
}

function listSymptomRows({ symptoms, phases }: CsvInput): Cell[][] {
  return symptoms.map(({ occurredAt, type, severity, stoolForm, notes }) => [
    ...listTimeCells(occurredAt, phases),
    SYMPTOM_LABELS[type],
    severity,
    stoolForm,
    notes,
  ]);
}

function createDailyRow(date: CalendarDate, { meals, symptoms, phases }: CsvInput): Cell[] {
  const items = meals.flatMap((meal) => meal.items);
  const { loadG, uncountedItemCount, incompleteSubgroups } = calculateLoad(items);
  const totalCells = SUBGROUPS.map((subgroup) => {
    const isUnknown = items.length === 0 || (loadG[subgroup] === 0 && incompleteSubgroups.includes(subgroup));
    return isUnknown ? null : loadG[subgroup];
  });
  const phaseLabel = getPhaseLabel(phases, date);
  return [date, phaseLabel, meals.length, ...totalCells, uncountedItemCount, getMaxSeverity(symptoms)];
}

function listDailyRows({ meals, symptoms, phases }: CsvInput): Cell[][] {
  const days = new Map<CalendarDate, { meals: Meal[]; symptoms: Symptom[] }>();
  function getDay(timestamp: Timestamp): { meals: Meal[]; symptoms: Symptom[] } {
    const date = getCalendarDate(timestamp);
    const day = days.get(date) ?? { meals: [], symptoms: [] };
    days.set(date, day);
    return day;
  }
  for (const meal of meals) getDay(meal.eatenAt).meals.push(meal);
  for (const symptom of symptoms) getDay(symptom.occurredAt).symptoms.push(symptom);

  return [...days]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .map(([date, day]) => createDailyRow(date, { ...day, phases }));
}

export const CSV_TABLES: readonly CsvTable[] = [
  {
    name: 'meals',
    columns: [
      'Date',
      'Time',
      'Phase',
      'Meal',
      'Food',
      'Portion (g)',
      ...AMOUNT_COLUMNS,
      'On the label',
      'Notes',
    ],
    listRows: listMealRows,
  },
  {
    name: 'symptoms',
    columns: ['Date', 'Time', 'Phase', 'Symptom', 'Severity (0-10)', 'Stool form (1-7)', 'Notes'],
    listRows: listSymptomRows,
  },
  {
    name: 'daily-totals',
    columns: ['Date', 'Phase', 'Meals', ...AMOUNT_COLUMNS, 'Items not counted', 'Worst severity (0-10)'],
    listRows: listDailyRows,
  },
];

/** Returns complete lines, so that the results of several calls can be concatenated. */
export function formatCsvRows(rows: readonly Cell[][], decimalSeparator: DecimalSeparator): string {
  if (rows.length === 0) return '';
  const formatCell = (cell: Cell): string | null =>
    typeof cell === 'number' ? String(roundTo(cell, DECIMAL_COUNT)).replace('.', decimalSeparator) : cell;
  const text = unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      newline: LINE_END,
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet that splits on the other delimiter must not find a formula in the middle of a note.
      quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
    },
  );
  return text + LINE_END;
}

export function formatCsvHeader({ columns }: CsvTable, decimalSeparator: DecimalSeparator): string {
  return BYTE_ORDER_MARK + formatCsvRows([columns], decimalSeparator);
}
