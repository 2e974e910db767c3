import type { ByteSink, ByteSource, CalculateSha256 } from '../../domain/backup/byte-streams';

export interface InputFile extends ByteSource {
  name: string;
  /** Releases the file, and deletes the copy of it if the system picker made one. */
  close(): void;
}

export interface OutputFile extends ByteSink {
  close(): void;
  /** Closes and deletes the file. */
  discard(): void;
}

export interface OutputDirectory {
  createFile(name: string, mimeType: string): OutputFile;
}

/** The system's file picker. Both functions return null when the user cancels. */
export interface FilePicker {
  pickInputFile(): Promise<InputFile | null>;
  pickOutputDirectory(): Promise<OutputDirectory | null>;
}

export interface BackupServices {
  filePicker: FilePicker;
  calculateSha256: CalculateSha256;
  /** Deletes what the camera, the pickers, the image cache and the HTTP cache have left on the device. */
  deleteTemporaryFiles(): Promise<void>;
  /** Keeps the database and photos out of iCloud backups. On Android the manifest does this. */
  excludeDiaryFromCloudBackup(): Promise<void>;
}
