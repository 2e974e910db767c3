import { expoPhotoSource } from './expo-photo-source';

const mockPickImage = jest.fn();
const mockSaveImage = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: () => mockPickImage() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: mockSaveImage, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));

beforeEach(() => {
  mockDeleteFile.mockClear();
  mockPickImage.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] });
  mockSaveImage.mockImplementation(async ({ format }) => ({ uri: `file:///cache/encoded.${format}` }));
});

test('returns the re-encoded JPEG instead of the picked file', async () => {
  expect(await expoPhotoSource.selectPhoto('library')).toBe('file:///cache/encoded.jpeg');
});

test('deletes only the picker copy', async () => {
  await expoPhotoSource.selectPhoto('library');
  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/picked.heic']]);
});

test('deletes the picker copy when encoding fails', async () => {
  mockSaveImage.mockRejectedValue(new Error('image cannot be encoded'));
  await expect(expoPhotoSource.selectPhoto('library')).rejects.toThrow('image cannot be encoded');
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/picked.heic');
});

test('returns null when the picker is cancelled', async () => {
  mockPickImage.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoSource.selectPhoto('library')).toBeNull();
});
