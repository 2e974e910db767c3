import { selectSpeechEngine } from './select-engine';

const IPHONE = {
  isIos: true,
  deviceLocale: 'en-AU',
  isRecognitionAvailable: true,
  supportsOnDeviceRecognition: true,
  installedLocales: ['de-DE', 'en-AU', 'en-GB', 'en-US'],
};
const ANDROID = { ...IPHONE, isIos: false };

test('uses the on-device model for an English device locale', () => {
  expect(selectSpeechEngine(IPHONE)).toEqual({ locale: 'en-AU', isOnDevice: true });
});

test('does not apply iOS on-device support for another language to English', () => {
  expect(selectSpeechEngine({ ...IPHONE, deviceLocale: 'de-DE' })).toEqual({
    locale: 'en-GB',
    isOnDevice: false,
  });
});

test('uses the network in the device locale when iOS has no on-device support', () => {
  expect(selectSpeechEngine({ ...IPHONE, supportsOnDeviceRecognition: false })).toEqual({
    locale: 'en-AU',
    isOnDevice: false,
  });
});

test('uses any installed English model on Android', () => {
  expect(selectSpeechEngine({ ...ANDROID, installedLocales: ['de-DE', 'en-US'] })).toEqual({
    locale: 'en-US',
    isOnDevice: true,
  });
});

test('uses the network on Android 12, which reports on-device support but lists no model', () => {
  expect(selectSpeechEngine({ ...ANDROID, installedLocales: [] })?.isOnDevice).toBe(false);
});

test('returns null when the phone has no recognition service', () => {
  expect(selectSpeechEngine({ ...ANDROID, installedLocales: [], isRecognitionAvailable: false })).toBeNull();
});
