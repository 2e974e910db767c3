import { isGTIN, isValid, upcE } from 'gtin';
import { z } from 'zod';

export interface BarcodeInput {
  barcode: string;
  /** The scanner's symbology, such as `ean13` or `upc_e`. Absent for a typed code. */
  barcodeType?: string;
}

const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}.]/gu;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 14;

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

function isValidUpcE(digits: string): boolean {
  return UPC_E_PATTERN.test(digits) && isValid(upcE.expand(digits));
}

/** Pads as Open Food Facts does: to 8 digits when the significant digits fit, otherwise to 13. */
function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

function describeTypingError(digits: string): string | null {
  if (digits === '') return 'Type the numbers under the barcode';
  if (!/^\d+$/.test(digits)) return 'Use numbers only';
  if (!isGTIN(digits)) return `A barcode has 8, 12, 13 or 14 digits. This has ${digits.length}.`;
  if (!isValid(digits) && !isValidUpcE(digits)) return 'One of the digits looks wrong. Please check them.';
  return null;
}

/** The schema of a typed code. It outputs the digits, and its messages are for display beside the field. */
export const barcodeFieldSchema = z.string().transform((text, context) => {
  const digits = removeSeparators(text);
  const message = describeTypingError(digits);
  if (message === null) return digits;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

/**
 * Returns the normalised codes to look up, most likely first, or none when the input is not a product code.
 * Some 8-digit codes are valid as both EAN-8 and UPC-E, so a scan is expanded by `barcodeType` alone.
 * A typed code has no type and is read in each way that its check digit allows.
 */
export function listLookupCodes({ barcode, barcodeType }: BarcodeInput): string[] {
  const digits = removeSeparators(barcode);
  if (!/^\d+$/.test(digits) || digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return [];

  const code = normalizeBarcode(digits);
  const isScannedUpcE = barcodeType === 'upc_e' && digits.length <= 8;
  const isTypedUpcE = barcodeType === undefined && isValidUpcE(digits);
  if (!isScannedUpcE && !isTypedUpcE) return [code];

  const expandedCode = normalizeBarcode(upcE.expand(digits));
  return isTypedUpcE && isValid(digits) ? [code, expandedCode] : [expandedCode, code];
}

/** Returns the id, and so the cache key, that all forms of a code share. */
export function getProductFoodId(barcode: string, barcodeType?: string): string {
  const [code = barcode] = listLookupCodes({ barcode, barcodeType });
  return `barcode:${code}`;
}
