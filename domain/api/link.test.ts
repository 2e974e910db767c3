import * as fc from 'fast-check';
import { linkSchema } from './link';

test.each([
  ['https://example.com/soup', 'https://example.com/soup'],
  ['http://example.com/soup?page=2', 'http://example.com/soup?page=2'],
  ['  https://example.com/soup \r\n', 'https://example.com/soup'],
  ['example.com/soup', 'https://example.com/soup'],
  ['Www.Example.com', 'https://www.example.com/'],
  ['example.com:8080/soup', 'https://example.com:8080/soup'],
  ['HTTPS://EXAMPLE.COM/Soup', 'https://example.com/Soup'],
  ['https://example.com/lentil soup', 'https://example.com/lentil%20soup'],
  ['Try this: lentil soup https://example.com/soup', 'https://example.com/soup'],
  ['https://example.com/soup\nSent from my phone', 'https://example.com/soup'],
])('%j is parsed as %s', (text, expected) => {
  expect(linkSchema.parse(text)).toBe(expected);
});

test.each([
  'ftp://example.com/soup',
  'file:///recipes/soup.html',
  'javascript:alert(1)',
  'mailto:cook@example.com',
  'cook@example.com',
  'lentil soup',
  'soup',
  'https://',
])('%j is rejected with the accepted schemes', (text) => {
  expect(linkSchema.safeParse(text).error.issues[0].message).toBe(
    'Use a link that starts with http or https',
  );
});

test('blank text asks for a link', () => {
  expect(linkSchema.safeParse('  ').error.issues[0].message).toBe('Paste a link to a recipe');
});

test('a link over the length limit is rejected', () => {
  expect(linkSchema.safeParse(`https://example.com/${'a'.repeat(2048)}`).success).toBe(false);
});

test('parsing the parsed link again gives the same link', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), (text) => {
      const link = linkSchema.parse(text);
      expect(linkSchema.parse(link)).toBe(link);
    }),
  );
});
