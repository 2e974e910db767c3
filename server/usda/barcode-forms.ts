import { isValid } from 'gtin';

const GTIN_LENGTHS = [8, 12, 13, 14];
const UPC_A_LENGTH = 12;

function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

/** Lists the strings under which FoodData Central may store a barcode, since it matches them exactly. */
export function listBarcodeForms(barcode: string): string[] {
  const digits = removeLeadingZeros(barcode);
  const paddedForms = GTIN_LENGTHS.map((length) => digits.padStart(length, '0'));
  const forms = [digits || barcode, ...paddedForms];

  if (barcode.length >= UPC_A_LENGTH && digits.length <= UPC_A_LENGTH) {
    const withoutCheckDigit = digits.padStart(UPC_A_LENGTH, '0').slice(0, -1);
    // With a leading zero, the same digits can be the complete barcode of another product.
    if (!isValid(`0${withoutCheckDigit}`)) forms.push(withoutCheckDigit);
  }
  return [...new Set(forms)];
}
