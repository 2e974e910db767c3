import { readFileSync } from 'node:fs';
import { ICON_CODE_POINTS } from './icons';

test('each code point is the one that the font gives its name', () => {
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const rules = stylesheet.matchAll(/\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g);
  const codePoints = Object.fromEntries([...rules].map(([, name, hex]) => [name, parseInt(hex, 16)]));
  expect(codePoints).toMatchObject(ICON_CODE_POINTS);
});
