import Constants from 'expo-constants';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { createBackendClients } from '../services/backend/backend-clients';
import type { CaptureServices } from '../services/capture/capture-services';
import { createFakeCaptureServices } from './fakes/capture';
import type { FakeControls } from './fakes/controls';
import { applyNetworkConditions } from './fakes/network-conditions';
import { SAMPLE_PHOTO_URI } from './fakes/photo-source';
import { decodeDataUri } from './fakes/photo-store';

const SERVER_PORT = 8787;
const IMAGE_BOUNDS = { maxWidth: 800, maxHeight: 800 };

/** The development server runs on the host that serves the bundle. */
function getServerUrl(): string {
  const bundleUrl = Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${SERVER_PORT}`;
}

/** The fake photo store holds data URIs. */
async function encodeJpegDataUri(sourceUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(sourceUri, IMAGE_BOUNDS).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}

/** Text and recipes use the development server. Photos use it only when it has a vision model. */
export function createDevCaptureServices(controls: FakeControls): CaptureServices {
  const fakes = createFakeCaptureServices(controls);
  const baseUrl = getServerUrl();
  const server = createBackendClients({ baseUrl, fetch: applyNetworkConditions(controls, fetch) });

  async function checkHasModel(): Promise<boolean> {
    const health = await createBackendClients({ baseUrl, fetch })
      .checkHealth()
      .catch(() => null);
    return health?.isRecognitionConfigured ?? false;
  }

  /** A real model gets a real photo. So does a phone, whose image decoder cannot read the SVG drawing. */
  async function selectPhoto(): Promise<string | null> {
    if (Platform.OS === 'web' && !(await checkHasModel())) return encodeJpegDataUri(SAMPLE_PHOTO_URI);
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0] ? encodeJpegDataUri(assets[0].uri) : null;
  }

  return {
    ...fakes,
    mealTextParser: server.mealTextParser,
    recipeImporter: server.recipeImporter,
    recognizer: {
      async recognizePhoto(jpegBytes, signal) {
        const { recognizer } = (await checkHasModel()) ? server : fakes;
        return recognizer.recognizePhoto(jpegBytes, signal);
      },
    },
    photoSource: {
      selectPhoto,
      readBytes: async (uri) => decodeDataUri(uri),
    },
  };
}
