import * as fc from 'fast-check';
import { barcodeFieldSchema, getProductFoodId, listLookupCodes } from './barcode';

describe('listLookupCodes', () => {
  test('pads a UPC-A code to 13 digits', () => {
    expect(listLookupCodes({ barcode: '042563008123', barcodeType: 'ean13' })).toEqual(['0042563008123']);
  });

  test('expands a UPC-E scan and also tries the scanned digits', () => {
    expect(listLookupCodes({ barcode: '04252614', barcodeType: 'upc_e' })).toEqual([
      '0042100005264',
      '04252614',
    ]);
  });

  test('does not expand an EAN-8 scan that is also a valid UPC-E code', () => {
    expect(listLookupCodes({ barcode: '01723380', barcodeType: 'ean8' })).toEqual(['01723380']);
  });

  test('tries both readings of a typed code that is valid as EAN-8 and UPC-E', () => {
    expect(listLookupCodes({ barcode: '01723380' })).toEqual(['01723380', '0017233000080']);
  });

  test.each(['', 'https://example.com', '12345', '123456789012345', '1234/../5678'])(
    'has no code for %j',
    (barcode) => {
      expect(listLookupCodes({ barcode })).toEqual([]);
    },
  );

  test('returns only digits for any input', () => {
    const barcodes = fc.oneof(fc.string(), fc.stringMatching(/^[\d -]{0,16}$/));
    fc.assert(
      fc.property(barcodes, fc.constantFrom(undefined, 'upc_e', 'ean8'), (barcode, barcodeType) => {
        for (const code of listLookupCodes({ barcode, barcodeType })) expect(code).toMatch(/^\d{8,14}$/);
      }),
    );
  });
});

describe('getProductFoodId', () => {
  test.each([
    ['042100005264', 'upc_a'],
    ['00042100005264', undefined],
    ['04252614', 'upc_e'],
    ['04252614', undefined],
  ])('gives %s of type %s the id of its EAN-13 form', (barcode, barcodeType) => {
    expect(getProductFoodId(barcode, barcodeType)).toBe(getProductFoodId('0042100005264', 'ean13'));
  });

  test('gives the EAN-8 and UPC-E readings of the same digits different ids', () => {
    expect(getProductFoodId('01723380', 'ean8')).not.toBe(getProductFoodId('01723380', 'upc_e'));
  });
});

describe('barcodeFieldSchema', () => {
  test.each([' 0 42100 00526 4 ', '0-42100-00526-4', '0–42100–00526–4\r\n', '０４２１００００５２６４'])(
    'reads %j',
    (text) => {
      expect(barcodeFieldSchema.parse(text)).toBe('042100005264');
    },
  );

  test('accepts a UPC-E code by the check digit of its expansion', () => {
    expect(barcodeFieldSchema.parse('04252614')).toBe('04252614');
  });

  test.each([
    [' ', 'Type the numbers under the barcode'],
    ['O42100005264', 'Use numbers only'],
    ['4210000526', 'A barcode has 8, 12, 13 or 14 digits. This has 10.'],
    ['042100005265', 'One of the digits looks wrong. Please check them.'],
  ])('rejects %j with its cause', (text, message) => {
    expect(barcodeFieldSchema.safeParse(text).error?.issues[0].message).toBe(message);
  });
});
