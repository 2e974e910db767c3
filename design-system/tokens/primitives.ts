/** Raw values without meaning. Components take colours from the semantic layer, never from `palette`. */
export const palette = {
  paper: { 50: '#FFFDF8', 100: '#F7F4EC', 200: '#E9E4D9', 700: '#35312A', 800: '#26231C', 900: '#1B1914' },
  ink: { 100: '#E7E5DE', 300: '#A7A99F', 400: '#83887E', 600: '#5A6259', 900: '#1D201B' },
  pine: { 100: '#E0EBDF', 300: '#9CC2A4', 700: '#2E5C4E', 900: '#1F3A30' },
  green: { 100: '#E1EEDC', 300: '#A4CF9E', 400: '#7DB377', 500: '#4F8C4D', 700: '#35672F', 900: '#22361F' },
  amber: { 100: '#FAEBC6', 300: '#EFC56F', 400: '#DFA63A', 500: '#AD7408', 700: '#7A5206', 900: '#40300F' },
  red: { 100: '#F6DDD8', 300: '#EFA9A0', 400: '#DE8378', 500: '#B4514A', 700: '#96372F', 900: '#45211D' },
  indigo: { 100: '#E2E6F7', 300: '#A3B1EE', 600: '#4A5BA8', 900: '#272E52' },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, md: 14, lg: 18, card: 24, sheet: 28, pill: 999 } as const;

export const durationMs = { short: 120, medium: 200, long: 300 } as const;
