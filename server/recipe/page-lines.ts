import { isAmountOnly } from './line-kinds';
import type { PageElement } from './page-parser';
import { cleanText } from './text';

const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption dd details div dl dt fieldset figcaption figure footer form
  h1 h2 h3 h4 h5 h6 header hr legend li main ol p pre section summary table title tr ul`.split(/\s+/),
);
const MAX_LINE_COUNT = 5000;
const MAX_CELL_LENGTH = 100;
const LIST_TAGS = new Set(['ul', 'ol', 'table']);
const ROW_TAGS = new Set(['div', 'dl']);
const CONTROL_TAGS = new Set(['button', 'nav']);
const CELL_TAGS = new Set(['td', 'th']);
const EMPHASIS_TAGS = new Set(['b', 'strong', 'u', 'th']);
const COMMENT_CLASS_PATTERN = /(?:^| )comment-?list(?: |$)/;
const HEADING_TAG_PATTERN = /^(?:h[1-6]|dt|legend|caption|summary)$/;

/** One line of a page, as a browser would break it. */
export interface PageLine {
  text: string;
  /** True when all of the text is in a heading or is emphasised. */
  isHeading: boolean;
  /** The innermost list or table that holds the line. */
  list: PageElement | null;
  /** The tag name and first class of the line's block. Lines of one kind share it. */
  selector: string;
}

interface LineContext extends Omit<PageLine, 'text'> {
  /** True inside a list item or table row, whose blocks form one line. */
  isSingleLine: boolean;
}

const ROOT_CONTEXT: LineContext = { isHeading: false, list: null, selector: '', isSingleLine: false };

function isOutsideArticle({ tagName, id, class: className = '' }: PageElement): boolean {
  return CONTROL_TAGS.has(tagName) || id === 'comments' || COMMENT_CLASS_PATTERN.test(className);
}

function getSelector(element: PageElement): string {
  return `${element.tagName}.${element.class?.trim().split(' ', 1)[0] ?? ''}`;
}

/** Grid layouts put an ingredient's amount and name in two blocks of one row element. */
function isSplitRow(lines: readonly PageLine[]): boolean {
  return (
    lines.filter(({ text }) => isAmountOnly(text)).length === 1 &&
    lines.every(({ text }) => text.length <= MAX_CELL_LENGTH && !text.endsWith('.'))
  );
}

export function listLines(root: PageElement): PageLine[] {
  const lines: PageLine[] = [];
  let markup = '';
  let lineContext = ROOT_CONTEXT;
  let isHeading = true;

  function endLine(): void {
    const text = markup.trim() === '' ? '' : cleanText(markup);
    if (text !== '') lines.push({ text, isHeading, list: lineContext.list, selector: lineContext.selector });
    markup = '';
    isHeading = true;
  }

  function joinSplitRow({ list, selector }: LineContext): void {
    const cells = lines.slice(-2);
    if (!isSplitRow(cells)) return;
    lines.splice(-2, 2, { text: cells.map(({ text }) => text).join(' '), isHeading: false, list, selector });
  }

  function addSeparator(breaksLine: boolean, isWordBoundary: boolean): void {
    if (breaksLine) endLine();
    else if (isWordBoundary) markup += ' ';
  }

  function visitText(text: string, context: LineContext): void {
    markup += text;
    if (text === ' ' || text === '&nbsp;') return;
    isHeading &&= context.isHeading;
    lineContext = context;
  }

  function visitElement(element: PageElement, parent: LineContext): void {
    const { tagName } = element;
    if (isOutsideArticle(element) || lines.length >= MAX_LINE_COUNT) return;
    const isList = LIST_TAGS.has(tagName);
    const isItem = tagName === 'li' || tagName === 'tr';
    const isBlock = BLOCK_TAGS.has(tagName);
    const isHeadingTag = HEADING_TAG_PATTERN.test(tagName);
    const breaksLine = isList || isItem || isHeadingTag || (isBlock && !parent.isSingleLine);
    const context: LineContext = {
      isHeading: parent.isHeading || isHeadingTag || EMPHASIS_TAGS.has(tagName),
      list: isList ? element : parent.list,
      selector: breaksLine ? getSelector(element) : parent.selector,
      isSingleLine: isItem || parent.isSingleLine,
    };
    const isWordBoundary = isBlock || CELL_TAGS.has(tagName);

    addSeparator(breaksLine, isWordBoundary);
    const startIndex = lines.length;
    for (const child of element.children) {
      if (typeof child === 'string') visitText(child, context);
      else visitElement(child, context);
    }
    addSeparator(breaksLine, isWordBoundary);
    if (ROW_TAGS.has(tagName) && lines.length === startIndex + 2) joinSplitRow(context);
  }

  visitElement(root, ROOT_CONTEXT);
  endLine();
  return lines;
}
