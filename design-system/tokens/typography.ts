import type { TextStyle } from 'react-native';

export const textStyles = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '300', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  largeStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  large: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  microStrong: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** Caps on the system's text scale: reading text doubles, and text in a fixed-size control grows less. */
export const maxFontScale = { reading: 2, control: 1.3 } as const;
