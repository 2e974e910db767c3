import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFilePicker } from './device-file-picker';

const mockFile = { exists: true, delete: jest.fn(), open: () => ({ size: 10, close: () => undefined }) };

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockFile),
  FileMode: {},
  Directory: { pickDirectoryAsync: jest.fn() },
}));

async function pickAndCloseFile(platform) {
  Platform.OS = platform;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', name: 'backup.sixleaf' }] });
  (await deviceFilePicker.pickInputFile()).close();
}

beforeEach(() => jest.clearAllMocks());

test('closing a picked file on Android keeps it, since it is the user’s own backup', async () => {
  await pickAndCloseFile('android');
  expect(mockFile.delete).not.toHaveBeenCalled();
});

test('closing a picked file on iOS deletes it, since it is the picker’s copy', async () => {
  await pickAndCloseFile('ios');
  expect(mockFile.delete).toHaveBeenCalled();
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s means no directory', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));
  expect(await deviceFilePicker.pickOutputDirectory()).toBeNull();
});

test('any other failure of the directory picker is passed on', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('no view controller'));
  await expect(deviceFilePicker.pickOutputDirectory()).rejects.toThrow('no view controller');
});
