import {
  ADVISORY_PATTERN,
  ALLIUM_PATTERN,
  COMPOSITION_STATEMENT_PATTERN,
  DENIAL_PATTERN,
  LIST_HEADING_PATTERN,
} from '../../constants/label-ingredients/statements';

/** Text, or the tokens between a pair of brackets. Punctuation is the text `,`, `;`, `:` or `.`. */
export type LabelToken = string | LabelToken[];

/** Deeper brackets are read as commas, which bounds the recursion over the result. */
const MAX_BRACKET_DEPTH = 8;
/** A full stop before a digit and a comma inside a quantity are part of a number. */
const DELIMITER_PATTERN = /([()[\]{};:]|\.(?!\d)|,(?!\d{1,3} ?(?:%|m?g\b))|(?<!\d),)/;
const ENTITIES: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
  '&quot;': '',
  '&nbsp;': ' ',
};

function cleanLabelText(labelText: string): string {
  const text = labelText
    .normalize('NFKC')
    .replace(/<\/?(?:b|i|u|em|strong|span)\b[^<>]*>|[_*†‡"“”\p{Cf}]/giu, '')
    .replace(/&(?:lt|gt|amp|quot|nbsp);/g, (entity) => ENTITIES[entity] ?? '')
    .replace(/\r\n?/g, '\n')
    .replace(/(?:(?!\n)[\s\p{Cc}])+/gu, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
  // A line break separates ingredients only in a list without commas. Elsewhere it is a wrapped line.
  return text
    .replace(/\n{2,}|[!?]/g, '.')
    .replace(/\n/g, /[,;]\s|[,;]\D/.test(text) ? ' ' : ',')
    .replace(/\b\d{1,3} ?g per 100 ?(?:g|ml)\b[^,;.()[\]]*/gi, '')
    .replace(/[•·|、]| [-–—] (?!\d|and )/g, ',')
    .replace(/\b(min|max|approx|vit|no|e)\.(?= ?[\d(),]| [a-e]\d?\b)/gi, '$1 ');
}

/** Removes a product name or a warning that precedes "Ingredients:". Text that may be a list itself is kept. */
function removeListHeadings(text: string): string {
  const [preamble = '', ...lists] = text.split(LIST_HEADING_PATTERN);
  if (lists.length === 0) return text;
  return (/[,(]/.test(preamble) ? [preamble, ...lists] : lists).join('.');
}

/** Nests tokens by bracket. The contents of a bracket that is never closed join the enclosing list. */
function nestTokens(texts: readonly string[]): LabelToken[] {
  const openGroups: LabelToken[][] = [];
  let tokens: LabelToken[] = [];
  for (const text of texts) {
    if ('([{'.includes(text) && openGroups.length < MAX_BRACKET_DEPTH) {
      openGroups.push(tokens);
      tokens = [];
    } else if (')]}'.includes(text) && openGroups.length > 0) {
      const group = tokens;
      tokens = openGroups.pop() ?? [];
      tokens.push(group);
    } else {
      tokens.push('()[]{}'.includes(text) ? ',' : text);
    }
  }
  return [...openGroups, tokens].flatMap((group) => [...group, ',']);
}

export function splitAtDelimiter(tokens: readonly LabelToken[], delimiter: string): LabelToken[][] {
  const parts: LabelToken[][] = [[]];
  for (const token of tokens) {
    if (token === delimiter) parts.push([]);
    else parts.at(-1)?.push(token);
  }
  return parts;
}

/** A missing full stop must not hide the onion of "rice, no artificial colours, onion". */
function listAlliumsAfterStatement(statement: string, laterTokens: readonly LabelToken[]): LabelToken[] {
  if (DENIAL_PATTERN.test(statement)) return [];
  return laterTokens
    .filter((token) => typeof token === 'string' && ALLIUM_PATTERN.test(token) && !DENIAL_PATTERN.test(token))
    .flatMap((token) => [',', token]);
}

/** Cuts a sentence where a statement such as "may contain" starts. */
export function removeStatement(sentence: readonly LabelToken[]): LabelToken[] {
  const keptTokens: LabelToken[] = [];
  for (const [tokenIndex, token] of sentence.entries()) {
    if (typeof token === 'string') {
      const startIndex = token.search(ADVISORY_PATTERN);
      if (startIndex >= 0) {
        const alliums = listAlliumsAfterStatement(token.slice(startIndex), sentence.slice(tokenIndex + 1));
        return [...keptTokens, token.slice(0, startIndex), ...alliums];
      }
      if (COMPOSITION_STATEMENT_PATTERN.test(token)) continue;
    }
    keptTokens.push(token);
  }
  return keptTokens;
}

export function tokenizeLabel(labelText: string): LabelToken[] {
  const texts = removeListHeadings(cleanLabelText(labelText)).split(DELIMITER_PATTERN);
  return nestTokens(texts.map((text) => text.trim()).filter(Boolean));
}
