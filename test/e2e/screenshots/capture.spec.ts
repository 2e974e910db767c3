import { expect, test } from '../preview';

const RECIPE = {
  name: 'Tomato and spinach pasta',
  ingredients: ['400 g pasta', '2 tbsp olive oil', '2 cloves garlic', '400 g tomatoes', '120 g spinach'],
  servings: 4,
};

async function openMethod(preview, methodLabel, conditions = {}) {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.setConditions(conditions);
  await preview.pressControl('Log meal');
  await preview.pressControl(methodLabel);
}

async function captureState(page, preview, text, name, options?) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 25_000 });
  await preview.captureScreen(name, options);
}

test('camera', async ({ page, preview }) => {
  await openMethod(preview, 'Camera', { isPermissionDenied: true, networkMode: 'timeout' });
  await captureState(page, preview, 'Before your first photo', 'capture-photo-notice');
  await preview.pressControl('Continue');
  await captureState(page, preview, 'Camera access is off', 'capture-camera-denied');
  await preview.pressControl('Open settings');
  await preview.pressControl('Allow everything');
  await captureState(page, preview, 'Looking for foods', 'capture-photo-progress', { isLoading: true });
  await captureState(page, preview, 'Needs connection', 'capture-photo-timeout');
  await preview.setConditions({ networkMode: 'online' });
  await preview.pressControl('Try again');
  await captureState(page, preview, 'Save meal', 'capture-photo-review');
});

test('queued photo', async ({ page, preview }) => {
  await openMethod(preview, 'Photo library', { networkMode: 'offline' });
  await captureState(page, preview, 'Needs connection', 'capture-photo-offline');
  await preview.pressControl('Choose a photo for later');
  await captureState(page, preview, 'Save meal', 'capture-queued-review');
  await preview.pressControl('Save meal');
  await preview.setConditions({ networkMode: 'serverError' });
  await captureState(page, preview, 'is ready to finish', 'capture-queued-banner');
  await preview.pressControl('Finish meal');
  await preview.pressControl('Continue');
  await captureState(page, preview, 'Needs connection', 'capture-finish-failed');
});

test('photo without food', async ({ page, preview }) => {
  await openMethod(preview, 'Photo library');
  await page.evaluate(() => {
    globalThis.sixleafDev.services.recognizer.recognizePhoto = async () => [];
  });
  await preview.pressControl('Continue');
  await captureState(page, preview, 'No food found', 'capture-photo-empty');
});

test('unavailable hardware', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await page.evaluate(() => {
    const { services } = globalThis.sixleafDev;
    services.photoSource.selectPhoto = () => Promise.reject(new Error('picker failed'));
    services.speechRecognizer.findEngine = async () => null;
    services.Scanner = ({ onError }) => void setTimeout(onError);
  });
  await preview.pressControl('Log meal');
  await preview.pressControl('Photo library');
  await preview.pressControl('Continue');
  await captureState(page, preview, 'Could not open that photo', 'capture-picker-failed');
  await preview.pressControl('Back');
  await preview.pressControl('Barcode');
  await captureState(page, preview, 'The camera did not start', 'capture-camera-failed');
  await preview.pressControl('Back');
  await preview.pressControl('Voice');
  await captureState(page, preview, 'Speech is not available', 'capture-voice-unavailable');
});

test('barcode', async ({ page, preview }) => {
  await openMethod(preview, 'Barcode');
  await captureState(page, preview, 'Point at a barcode', 'capture-barcode');
  await preview.pressControl('Scan sample: Unknown');
  await captureState(page, preview, 'Search for a similar food', 'capture-barcode-manual');
  await preview.pressControl('Cancel');
  await captureState(page, preview, 'No ingredient list', 'capture-barcode-not-found');
  await preview.pressControl('Try another code');
  await preview.pressControl('Type the code');
  await preview.enterText('Barcode number', '2000000000016');
  await preview.pressControl('Look up');
  await captureState(page, preview, 'looks wrong', 'capture-barcode-typed');
  await preview.setConditions({ networkMode: 'offline' });
  await preview.enterText('Barcode number', '2000000000015');
  await preview.pressControl('Look up');
  await captureState(page, preview, 'Needs connection', 'capture-barcode-offline');
  await preview.setConditions({ networkMode: 'online' });
  await preview.pressControl('Try again');
  await captureState(page, preview, 'Save meal', 'capture-barcode-review');
});

test('voice', async ({ page, preview }) => {
  await openMethod(preview, 'Voice', { isPermissionDenied: true });
  await captureState(page, preview, 'Hold to speak', 'capture-voice');
  await preview.pressControl('Start recording');
  await captureState(page, preview, 'access is off', 'capture-voice-denied');
  await preview.setConditions({ isPermissionDenied: false });
  await preview.pressControl('Try again');
  await captureState(page, preview, 'Listening', 'capture-voice-listening');
  await preview.pressControl('Stop recording');
  await preview.pressControl('Review meal');
  await captureState(page, preview, 'Save meal', 'capture-voice-review');
});

test('network speech', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await page.evaluate(() => {
    globalThis.sixleafDev.services.speechRecognizer.findEngine = async () => ({
      locale: 'en-GB',
      isOnDevice: false,
    });
  });
  await preview.pressControl('Log meal');
  await preview.pressControl('Voice');
  await captureState(page, preview, 'speech service?', 'capture-voice-consent');
  await preview.pressControl('Type instead');
  await expect(page.getByRole('textbox', { name: 'What you ate' })).toBeFocused();
});

test('recipe', async ({ page, preview }) => {
  // The browser answers for the backend, so that no page is fetched.
  let response = {
    status: 422,
    json: { error: { code: 'page_unavailable', message: 'page has status 403' } },
  };
  await page.route(/:8787\/recipe$/, (route) => route.fulfill(response));

  await openMethod(preview, 'Recipe URL');
  await captureState(page, preview, 'Link to the recipe', 'capture-recipe');
  await preview.enterText('Link to the recipe', 'recipes.example/pasta');
  await preview.pressControl('Get recipe');
  await captureState(page, preview, 'Could not read this page', 'capture-recipe-rejected');
  await preview.pressControl('Change link');
  response = { status: 503, json: { error: { code: 'not_configured', message: 'route is not configured' } } };
  await preview.pressControl('Get recipe');
  await captureState(page, preview, 'is not set up', 'capture-recipe-not-configured');
  await preview.pressControl('Change link');
  await preview.setConditions({ networkMode: 'offline' });
  await preview.pressControl('Get recipe');
  await captureState(page, preview, 'Needs connection', 'capture-recipe-offline');
  response = { status: 200, json: RECIPE };
  await preview.setConditions({ networkMode: 'online' });
  await preview.pressControl('Try again');
  await captureState(page, preview, RECIPE.name, 'capture-recipe-form');
  await preview.enterText('The recipe makes', '');
  await preview.pressControl('Review meal');
  await captureState(page, preview, 'Enter a number', 'capture-recipe-invalid');
  await preview.enterText('The recipe makes', '4');
  await preview.pressControl('Review meal');
  await captureState(page, preview, 'Save meal', 'capture-recipe-review');
});
