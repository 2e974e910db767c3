export interface Haptics {
  /** `warning` is for a budget that turns amber, and `error` for one that turns red. */
  playFeedback(kind: 'success' | 'warning' | 'error'): void;
}
