import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoOrigin, PhotoSource } from './photo-source';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.8;

/** The picker's file can be HEIC and keeps its EXIF, GPS included. Encoding from a bitmap drops both. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: MAX_EDGE_PX, maxHeight: MAX_EDGE_PX });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

async function selectPhoto(origin: PhotoOrigin): Promise<string | null> {
  const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: ['images'] });
  const pickerCopy = assets?.[0];
  if (!pickerCopy) return null;
  try {
    return await encodeJpeg(pickerCopy.uri);
  } finally {
    new File(pickerCopy.uri).delete();
  }
}

export const expoPhotoSource: PhotoSource = {
  selectPhoto,
  readBytes: (temporaryUri) => new File(temporaryUri).bytes(),
};
