export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ByteSink {
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/** Injected so that a phone hashes in native code, which Hermes cannot match. */
export type CalculateSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
