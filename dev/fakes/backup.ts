import { sha256 } from '@noble/hashes/sha2';
import { concatBytes } from '@noble/hashes/utils';
import type { BackupServices, InputFile, OutputFile } from '../../services/backup/backup-services';
import type { FakeControls } from './controls';

const SLOW_WRITE_DELAY_MS = 400;

interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeFileSystem {
  /** Files outside the app. The picker picks the last one, and saved files are appended. */
  userFiles: FakeFile[];
  isPickerCancelled: boolean;
  hasTemporaryFiles: boolean;
  isExcludedFromCloudBackup: boolean;
}

export interface FakeBackupServices extends BackupServices {
  fakeFileSystem: FakeFileSystem;
}

export function createFakeInputFile({ name, bytes }: FakeFile): InputFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}

export function createFakeBackupServices(controls: FakeControls): FakeBackupServices {
  const fileSystem: FakeFileSystem = {
    userFiles: [{ name: 'Shopping list.txt', bytes: new TextEncoder().encode('Oats, kiwi fruit, rice') }],
    isPickerCancelled: false,
    hasTemporaryFiles: true,
    isExcludedFromCloudBackup: false,
  };

  function createFile(name: string): OutputFile {
    const file: FakeFile = { name, bytes: new Uint8Array() };
    const chunks: Uint8Array[] = [];
    fileSystem.userFiles.push(file);
    return {
      async writeBytes(bytes) {
        const { storageMode } = controls.getState();
        if (storageMode === 'full') throw new Error('write failed: ENOSPC (No space left on device)');
        if (storageMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
        chunks.push(bytes);
      },
      close() {
        file.bytes = concatBytes(...chunks);
      },
      discard() {
        fileSystem.userFiles = fileSystem.userFiles.filter((other) => other !== file);
      },
    };
  }

  return {
    fakeFileSystem: fileSystem,
    filePicker: {
      async pickInputFile() {
        const file = fileSystem.userFiles.at(-1);
        return file && !fileSystem.isPickerCancelled ? createFakeInputFile(file) : null;
      },
      pickOutputDirectory: async () => (fileSystem.isPickerCancelled ? null : { createFile }),
    },
    calculateSha256: async (bytes) => sha256(bytes),
    async deleteTemporaryFiles() {
      fileSystem.hasTemporaryFiles = false;
    },
    async excludeDiaryFromCloudBackup() {
      fileSystem.isExcludedFromCloudBackup = true;
    },
  };
}
