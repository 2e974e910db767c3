import { IRREGULAR_TERMS } from '../../constants/matching/spellings';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[\p{L}\d]+%?/gu;

/** Lower-cases `text`, removes accents and apostrophes, and spells out "&" and "GF". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/&/g, ' and ')
    .replace(/\bgf\b/g, 'gluten free');
}

export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

function singularizeWord(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || word.endsWith('ss') || word.endsWith('us')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(o|x|ch|sh|ss)es$/.test(word) ? -2 : -1);
}

/** Returns the term of a folded word: its singular, in one spelling for all regions. */
export function getTerm(word: string): string {
  const singular = IRREGULAR_TERMS.get(word) ?? singularizeWord(word);
  return IRREGULAR_TERMS.get(singular) ?? singular;
}

export function splitTerms(text: string): string[] {
  return splitWords(text).map(getTerm);
}

export function createTermSet(text: string): ReadonlySet<string> {
  return new Set(splitTerms(text));
}

export function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}
