export type PhotoOrigin = 'camera' | 'library';

export interface PhotoSource {
  /**
   * Opens the system camera or photo picker. Resolves to the URI of a temporary JPEG without metadata, which
   * the caller must delete, or to null when the user cancels. Only `camera` needs a permission.
   */
  selectPhoto(origin: PhotoOrigin): Promise<string | null>;
  readBytes(temporaryUri: string): Promise<Uint8Array<ArrayBuffer>>;
}
