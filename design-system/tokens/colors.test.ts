import { darkColors, lightColors } from './colors';

const TONES = ['neutral', 'action', 'green', 'amber', 'red', 'symptom'];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_scheme, colors) => {
  test.each(TONES)('text on the %s tint meets WCAG AA', (tone) => {
    for (const textColor of [colors[tone].text, colors.text, colors.secondaryText]) {
      expect(calculateContrast(textColor, colors[tone].tint)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(TONES)('%s text on the page and on a card meets WCAG AA', (tone) => {
    for (const background of [colors.page, colors.card]) {
      expect(calculateContrast(colors[tone].text, background)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(TONES)('a %s graphic on a card meets WCAG AA', (tone) => {
    expect(calculateContrast(colors[tone].fill, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
