import { roundTo } from './numbers';

/** Formats a FODMAP amount without its unit. A positive amount never reads as 0. */
export function formatAmount(amountG: number): string {
  if (amountG > 0 && amountG < 0.005) return '<0.01';
  return String(roundTo(amountG, amountG < 10 ? 2 : 1));
}

/** Formats the weight of a portion of food, with its unit. */
export function formatPortion(portionG: number): string {
  return `${roundTo(portionG, 1)} g`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins words as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
