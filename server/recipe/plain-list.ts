import {
  hasAmount,
  hasUnit,
  isMetadata,
  isSectionHeading,
  removeBullet,
  startsWithNumber,
} from './line-kinds';
import type { PageLine } from './page-lines';

const START_HEADING_PATTERN =
  /^(?:(?:the|recipe|main) )?ingredients?\b[^.?!]{0,40}$|^(?:what )?you(?:['’]ll| will)? need\W?$|^shopping list\W?$/i;
/** A repeated "Ingredients" heading also ends a section: it starts a second recipe or a print copy. */
const END_HEADING_PATTERN =
  /^(?:[a-z]+ )?(?:instructions?|directions?|method|preparation|procedure|steps?|equipment|tools|utensils|notes?|nutrition(?:al)?|comments)\b[^.,]{0,30}$|^how to [^.,]{0,60}$|^ingredients\W?$/i;
/** A section ends after this many consecutive lines that have no amount and are outside its list. */
const MAX_GAP_LINE_COUNT = 8;
const MAX_AMOUNT_LINE_LENGTH = 250;
const MAX_OTHER_LINE_LENGTH = 160;
const MAX_WORD_COUNT = 16;
const MAX_SENTENCE_WORD_COUNT = 8;
const MIN_AMOUNT_COUNT_WITHOUT_HEADING = 3;

interface ClassifiedLine extends Omit<PageLine, 'isHeading'> {
  kind: 'startHeading' | 'endHeading' | 'subheading' | 'prose' | 'metadata' | 'amount' | 'other';
}

function isProse(text: string): boolean {
  if (startsWithNumber(text) && !isMetadata(text)) return text.length > MAX_AMOUNT_LINE_LENGTH;
  if (text.length > MAX_OTHER_LINE_LENGTH) return true;
  const wordCount = text.replace(/\([^()]*\)/g, '').split(' ').length;
  return wordCount > (/[.!?]$/.test(text) ? MAX_SENTENCE_WORD_COUNT : MAX_WORD_COUNT);
}

function getLineKind(text: string, isHeading: boolean): ClassifiedLine['kind'] {
  if (isProse(text)) return 'prose';
  if (START_HEADING_PATTERN.test(text)) return 'startHeading';
  if (hasAmount(text)) return 'amount';
  if (END_HEADING_PATTERN.test(text)) return 'endHeading';
  if (isMetadata(text)) return 'metadata';
  return isHeading || isSectionHeading(text) ? 'subheading' : 'other';
}

function classifyLine({ text: bulletedText, isHeading, list, selector }: PageLine): ClassifiedLine {
  const text = removeBullet(bulletedText);
  return { text, list, selector, kind: getLineKind(text, isHeading) };
}

/** Returns the index at which the method, or other content, follows the section at `startIndex`. */
function findSectionEnd(lines: readonly ClassifiedLine[], startIndex: number): number {
  let lastAmountLine: ClassifiedLine | undefined;
  let gapLineCount = 0;
  for (let index = startIndex; index < lines.length; index += 1) {
    const line = lines[index]!;
    const continuesList = line.list !== null && line.list === lastAmountLine?.list;
    const isEnd =
      line.kind === 'prose' ? !continuesList : line.kind !== 'amount' && END_HEADING_PATTERN.test(line.text);
    if (lastAmountLine && isEnd) return index;

    if (line.kind === 'amount') lastAmountLine = line;
    const isGap = line.kind !== 'amount' && line.kind !== 'startHeading' && !continuesList;
    gapLineCount = isGap ? gapLineCount + 1 : 0;
    if (gapLineCount > MAX_GAP_LINE_COUNT) return index;
  }
  return lines.length;
}

/** Keeps the lines that are marked up like the lines with a unit, which drops controls and subheadings. */
function selectIngredients(section: readonly ClassifiedLine[]): string[] {
  const amountLines = section.filter(({ kind }) => kind === 'amount');
  const unitLines = amountLines.filter(({ text }) => hasUnit(text));
  const selectors = new Set((unitLines.length > 0 ? unitLines : amountLines).map(({ selector }) => selector));
  const lists = new Set(amountLines.map(({ list }) => list));
  return section
    .filter(({ kind, selector, list }) => {
      if (!selectors.has(selector)) return false;
      return kind === 'prose' ? list !== null && lists.has(list) : kind === 'amount' || kind === 'other';
    })
    .map(({ text }) => text);
}

function listSections(
  lines: readonly ClassifiedLine[],
  isSectionStart: (line: ClassifiedLine) => boolean,
): string[][] {
  const sections: string[][] = [];
  let endIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < endIndex || !isSectionStart(line)) continue;
    endIndex = findSectionEnd(lines, index);
    sections.push(selectIngredients(lines.slice(index, endIndex)));
  }
  return sections;
}

/** Returns the first section with the most lines that pass `isCounted`, if it has `minimumCount` of them. */
function findBestSection(
  sections: readonly string[][],
  isCounted: (text: string) => boolean,
  minimumCount: number,
): string[] | undefined {
  const counts = sections.map((section) => section.filter(isCounted).length);
  return sections[counts.indexOf(Math.max(minimumCount, ...counts))];
}

function findHeadedList(lines: readonly ClassifiedLine[]): string[] | undefined {
  const sections = listSections(lines, ({ kind }) => kind === 'startHeading');
  return findBestSection(
    sections.filter(({ length }) => length > 1),
    hasAmount,
    1,
  );
}

function findUnheadedList(lines: readonly ClassifiedLine[]): string[] | undefined {
  const isMeasured = (text: string): boolean => startsWithNumber(text) && hasUnit(text);
  const measuredLists = new Set(lines.filter(({ text }) => isMeasured(text)).map(({ list }) => list));
  const sections = listSections(lines, ({ kind, text, list }) =>
    list === null ? kind === 'amount' && startsWithNumber(text) : measuredLists.has(list),
  );
  return findBestSection(sections, isMeasured, MIN_AMOUNT_COUNT_WITHOUT_HEADING);
}

/** Finds the ingredients in a page's visible text: under a heading, or else as a run of measured lines. */
export function findPlainIngredients(pageLines: readonly PageLine[]): string[] {
  const lines = pageLines.map(classifyLine);
  const headedList = findHeadedList(lines) ?? [];
  const unheadedList = findUnheadedList(lines) ?? [];
  // A navigation link named "Ingredients" also looks like a heading.
  const isHeadingMisleading = headedList.filter(hasUnit).length * 2 < unheadedList.filter(hasUnit).length;
  return isHeadingMisleading ? unheadedList : headedList;
}
