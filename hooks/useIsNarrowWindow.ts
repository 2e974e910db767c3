import { useWindowDimensions } from 'react-native';

/** The window width that three bars, or an item's six estimates, need at the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone with enlarged text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
