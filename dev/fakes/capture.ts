import type { CaptureServices } from '../../services/capture/capture-services';
import { createFakeBackendClients } from './backend';
import type { FakeControls } from './controls';
import { FakeScanner } from './FakeScanner';
import { createFakePhotoSource } from './photo-source';
import { createFakeProductLookup } from './products';
import { createFakeSpeechRecognizer } from './speech';

export function createFakeCaptureServices(controls: FakeControls): CaptureServices {
  const { recognizer, mealTextParser, recipeImporter, usdaLookup } = createFakeBackendClients(controls);
  const checkIsGranted = async (): Promise<boolean> => !controls.getState().isPermissionDenied;
  return {
    recognizer,
    mealTextParser,
    recipeImporter,
    productLookup: createFakeProductLookup(controls, usdaLookup),
    cameraPermission: { request: checkIsGranted, isGranted: checkIsGranted },
    photoSource: createFakePhotoSource(),
    Scanner: FakeScanner,
    speechRecognizer: createFakeSpeechRecognizer(controls),
  };
}
