import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,500" is 1500 to an English reader and 1.5 to a German one. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const MAX_TEXT_LENGTH = 32;

/** Parses a non-negative number with a decimal point or comma. Returns null for other or ambiguous text. */
export function parseDecimal(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits.length > MAX_TEXT_LENGTH) return null;
  if (!DECIMAL_PATTERN.test(digits) || AMBIGUOUS_COMMA_PATTERN.test(digits)) return null;
  return Number(digits.replace(',', '.'));
}

/** Creates the schema of a text field that holds grams from `minimumG` to `maximumG`. */
export function createGramsFieldSchema(minimumG: number, maximumG: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const digits = text.trim().replace(/\s?g$/i, '');
    const grams = parseDecimal(digits);
    if (grams !== null && grams >= minimumG && grams <= maximumG) return grams;
    context.addIssue({
      code: 'custom',
      message: AMBIGUOUS_COMMA_PATTERN.test(digits)
        ? `Type ${digits.replace(',', '')} or ${Number(digits.replace(',', '.'))}`
        : `${minimumG}–${maximumG} g`,
    });
    return z.NEVER;
  });
}
