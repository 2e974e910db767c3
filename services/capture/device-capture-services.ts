import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';
import { createBackendClients } from '../backend/backend-clients';
import { expoCameraPermission } from '../camera/expo-camera-permission';
import { expoPhotoSource } from '../camera/expo-photo-source';
import { createProductLookup } from '../products/create-product-lookup';
import { ExpoScanner } from '../scanner/ExpoScanner';
import { expoSpeechRecognizer } from '../speech/expo-speech-recognizer';
import { getBuiltinFoodIndex } from './builtin-food-index';
import type { CaptureServices } from './capture-services';

/** Open Food Facts asks for `AppName/Version (ContactEmail)`. */
function getUserAgent(): string {
  const product = `Sixleaf/${Constants.expoConfig?.version}`;
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  return contactEmail ? `${product} (${contactEmail})` : product;
}

export function createDeviceCaptureServices(): CaptureServices {
  const { recognizer, mealTextParser, recipeImporter, usdaLookup } = createBackendClients({
    baseUrl: process.env.EXPO_PUBLIC_API_URL,
    fetch,
  });
  return {
    recognizer,
    mealTextParser,
    recipeImporter,
    productLookup: createProductLookup({
      fetch,
      usdaLookup,
      getFoodIndex: getBuiltinFoodIndex,
      userAgent: getUserAgent(),
    }),
    cameraPermission: expoCameraPermission,
    photoSource: expoPhotoSource,
    Scanner: ExpoScanner,
    speechRecognizer: expoSpeechRecognizer,
  };
}
