import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_DIRECTORY, type PhotoStore } from './photo-store';

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

function createPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
  directory.create({ idempotent: true });
  return directory;
}

function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const filePhotoStore: PhotoStore = {
  getUri: (path) => getPhotoFile(path).uri,
  async copyFrom(temporaryUri, path) {
    createPhotoDirectory();
    await new File(temporaryUri).copy(getPhotoFile(path), { overwrite: true });
  },
  async readBytes(path) {
    const file = getPhotoFile(path);
    return file.exists ? file.bytes() : null;
  },
  async writeBytes(path, bytes) {
    createPhotoDirectory();
    await getPhotoFile(path).write(bytes);
  },
  // Unlike list(), info() creates no native object per file.
  listPaths: async () =>
    (createPhotoDirectory().info().files ?? []).map((name) => `${PHOTO_DIRECTORY}/${name}`),
  deletePhoto: async (path) => deleteFileIfPresent(getPhotoFile(path)),
  deleteTemporaryFile: async (uri) => deleteFileIfPresent(new File(uri)),
};
