export interface Network {
  /** False only when the device knows that it is offline. Request timeouts cover the other failures. */
  checkIsOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}
