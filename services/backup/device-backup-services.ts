import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { privateStorageModule } from '../../modules/private-storage';
import { PHOTO_DIRECTORY } from '../photos/photo-store';
import type { BackupServices } from './backup-services';
import { deviceFilePicker } from './device-file-picker';

/** Holds the diary in the document directory, and the Health cache in the cache directory. */
const DATABASE_DIRECTORY = 'SQLite';

async function excludeDiaryFromCloudBackup(): Promise<void> {
  if (!privateStorageModule) return;
  for (const name of [DATABASE_DIRECTORY, PHOTO_DIRECTORY]) {
    const directory = new Directory(Paths.document, name);
    directory.create({ idempotent: true });
    await privateStorageModule.excludeFromBackup(directory.uri);
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // The Health cache is an open database, which is erased through its connection.
  for (const entry of Paths.cache.list().filter(({ name }) => name !== DATABASE_DIRECTORY)) {
    try {
      entry.delete();
    } catch {
      // The system keeps protected entries of its own here, which must not block the deletion of the rest.
    }
  }
  await privateStorageModule?.clearTemporaryDirectory();
}

export function createDeviceBackupServices(): BackupServices {
  return {
    filePicker: deviceFilePicker,
    calculateSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    deleteTemporaryFiles,
    excludeDiaryFromCloudBackup,
  };
}
