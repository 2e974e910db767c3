import type { ComponentType } from 'react';
import type { MealTextParser, RecipeImporter, Recognizer } from '../backend/backend';
import type { CameraPermission } from '../camera/camera-permission';
import type { PhotoSource } from '../camera/photo-source';
import type { ProductLookup } from '../products/product-lookup';
import type { ScannerProps } from '../scanner/scanner';
import type { SpeechRecognizer } from '../speech/speech-recognizer';

export interface CaptureServices {
  recognizer: Recognizer;
  mealTextParser: MealTextParser;
  recipeImporter: RecipeImporter;
  productLookup: ProductLookup;
  cameraPermission: CameraPermission;
  photoSource: PhotoSource;
  Scanner: ComponentType<ScannerProps>;
  speechRecognizer: SpeechRecognizer;
}
