export interface Network {
  /** False only when the device knows that it is offline. Request timeouts cover the other failures. */
  checkIsOnline(): Promise<boolean>;
  /**
   * Returns a function that removes the listener. Use its argument: just after a connection is lost,
   * `checkIsOnline` can still return true on Android.
   */
  addChangeListener(listener: (isOnline: boolean) => void): () => void;
}
