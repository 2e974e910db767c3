import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker, InputFile, OutputDirectory, OutputFile } from './backup-services';

/** The codes with which `pickDirectoryAsync` rejects on iOS and Android when the user cancels. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickInputFile(): Promise<InputFile | null> {
  // Any type is accepted, because a backup is recognised by its content and may have been renamed.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: asset.name,
    sizeBytes: handle.size ?? file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // The iOS picker returns a copy in the app's temporary directory. Android returns the original.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

function createOutputFile(directory: Directory, name: string, mimeType: string): OutputFile {
  const file = directory.createFile(name, mimeType);
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
    discard() {
      handle.close();
      file.delete();
    },
  };
}

async function pickOutputDirectory(): Promise<OutputDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { createFile: (name, mimeType) => createOutputFile(directory, name, mimeType) };
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const deviceFilePicker: FilePicker = { pickInputFile, pickOutputDirectory };
