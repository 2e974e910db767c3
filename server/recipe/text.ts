import { decodeHTML } from 'entities';

const BREAK_TAG_PATTERN = /<(?:br|\/li|\/p)\b[^<>]*>/gi;
const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Converts markup to one line of plain text. Sites often escape their entities twice. */
export function cleanText(markup: string): string {
  return decodeHTML(decodeHTML(markup))
    .replace(BREAK_TAG_PATTERN, ' ')
    .replace(TAG_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits markup at line ends and at the tags that end a line. */
export function splitLines(markup: string): string[] {
  return markup.replace(BREAK_TAG_PATTERN, '\n').split(/[\r\n]+/);
}
