import { spacing } from './primitives';

/** Sizes in points that several components share. */
export const sizes = {
  touchTarget: 44,
  button: 48,
  field: 48,
  listRow: 52,
  tile: 40,
  progressBar: 8,
  screenEdge: spacing.xl,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const floatingShadow = '0 6px 24px rgba(0, 0, 0, 0.22)';
