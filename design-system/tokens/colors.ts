import { palette } from './primitives';

/** Green, amber and red mean FODMAP load or tolerance, and always come with a word or a number. */
export type Tone = 'neutral' | 'action' | 'green' | 'amber' | 'red' | 'symptom';

interface ToneColors {
  /** Bars, lines and other graphics. */
  fill: string;
  /** Text on the page, a card or `tint`. */
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  /** Tracks, fields and dividers. */
  track: string;
  text: string;
  secondaryText: string;
  /** Text and icons on `action.fill`. */
  onAction: string;
  scrim: string;
}

const { paper, ink, pine, green, amber, red, indigo } = palette;

export const lightColors: Colors = {
  page: paper[100],
  card: paper[50],
  track: paper[200],
  text: ink[900],
  secondaryText: ink[600],
  onAction: paper[50],
  scrim: 'rgba(27, 25, 20, 0.4)',
  neutral: { fill: ink[400], text: ink[600], tint: paper[200] },
  action: { fill: pine[700], text: pine[700], tint: pine[100] },
  green: { fill: green[500], text: green[700], tint: green[100] },
  amber: { fill: amber[500], text: amber[700], tint: amber[100] },
  red: { fill: red[500], text: red[700], tint: red[100] },
  symptom: { fill: indigo[600], text: indigo[600], tint: indigo[100] },
};

export const darkColors: Colors = {
  page: paper[900],
  card: paper[800],
  track: paper[700],
  text: ink[100],
  secondaryText: ink[300],
  onAction: paper[900],
  scrim: 'rgba(0, 0, 0, 0.6)',
  neutral: { fill: ink[400], text: ink[300], tint: paper[700] },
  action: { fill: pine[300], text: pine[300], tint: pine[900] },
  green: { fill: green[400], text: green[300], tint: green[900] },
  amber: { fill: amber[400], text: amber[300], tint: amber[900] },
  red: { fill: red[400], text: red[300], tint: red[900] },
  symptom: { fill: indigo[300], text: indigo[300], tint: indigo[900] },
};

export type ContentColor = Tone | 'primary' | 'secondary' | 'onAction';

export function getContentColor(colors: Colors, color: ContentColor): string {
  if (color === 'primary') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onAction' ? colors.onAction : colors[color].text;
}
