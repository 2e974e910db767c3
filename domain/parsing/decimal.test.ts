import * as fc from 'fast-check';
import { createGramsFieldSchema, parseDecimal } from './decimal';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['0,15', 0.15],
  ['0,125', 0.125],
  [' 12 ', 12],
  [',5', 0.5],
  ['5.', 5],
  ['１２', 12],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', 'abc', '1.2.3', '-1', '1e3', '0x10', 'Infinity', '1 5', '1,500'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('a decimal comma and a decimal point give the same number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 200_000 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseDecimal(text.replace('.', ','))).toBe(Number(text));
    }),
  );
});

describe('grams field', () => {
  const schema = createGramsFieldSchema(1, 2000);

  test('accepts a typed unit', () => {
    expect(schema.parse('150 G')).toBe(150);
  });

  test.each(['0', '2001', 'some'])('names the range for "%s"', (text) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe('1–2000 g');
  });

  test('names both readings of an ambiguous comma', () => {
    expect(schema.safeParse('1,500').error.issues[0].message).toBe('Type 1500 or 1.5');
  });
});
