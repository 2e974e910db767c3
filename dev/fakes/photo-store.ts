import { PHOTO_DIRECTORY, type PhotoStore } from '../../services/photos/photo-store';

function encodeDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
}

/** Keeps each photo as a base64 data URI in `urisByPath`, which can be the browser's localStorage. */
export function createFakePhotoStore(urisByPath: Record<string, string> = {}): PhotoStore {
  return {
    getUri: (path) => urisByPath[path] ?? '',
    async copyFrom(temporaryUri, path) {
      urisByPath[path] = temporaryUri;
    },
    async readBytes(path) {
      const uri = urisByPath[path];
      return uri === undefined ? null : decodeDataUri(uri);
    },
    async writeBytes(path, bytes) {
      urisByPath[path] = encodeDataUri(bytes);
    },
    listPaths: async () => Object.keys(urisByPath).filter((path) => path.startsWith(`${PHOTO_DIRECTORY}/`)),
    async deletePhoto(path) {
      delete urisByPath[path];
    },
    // A data URI has no file behind it.
    deleteTemporaryFile: async () => undefined,
  };
}
