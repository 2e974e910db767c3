/** Kept meal photos. A `path` is relative to the document directory, which can move between app versions. */
export interface PhotoStore {
  /** Returns a URI that an image component can display. */
  getUri(path: string): string;
  /** Copies a temporary JPEG into the store. */
  copyFrom(temporaryUri: string, path: string): Promise<void>;
  /** Returns null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  listPaths(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deletePhoto(path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

export const PHOTO_DIRECTORY = 'photos';

export function createPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
