import type { SpeechEngine } from './speech-recognizer';

const DEFAULT_LOCALE = 'en-GB';

export interface SpeechCapabilities {
  isIos: boolean;
  deviceLocale: string;
  isRecognitionAvailable: boolean;
  /** iOS reports this for the device locale only. */
  supportsOnDeviceRecognition: boolean;
  /** Android: the installed on-device models, and none before version 13. iOS: every supported locale. */
  installedLocales: readonly string[];
}

function isEnglish(locale: string): boolean {
  return locale.startsWith('en-');
}

/**
 * Both platforms silently use the network when the requested locale has no on-device model, so `isOnDevice`
 * is true only for a locale that the platform has confirmed.
 */
export function selectSpeechEngine(capabilities: SpeechCapabilities): SpeechEngine | null {
  const { isIos, deviceLocale, supportsOnDeviceRecognition, isRecognitionAvailable } = capabilities;
  const englishLocales = capabilities.installedLocales.filter(isEnglish);
  const preferredLocale = englishLocales.find((locale) => locale === deviceLocale);
  const onDeviceLocale = isIos ? preferredLocale : (preferredLocale ?? englishLocales[0]);

  if (supportsOnDeviceRecognition && onDeviceLocale) return { locale: onDeviceLocale, isOnDevice: true };
  return isRecognitionAvailable ? { locale: preferredLocale ?? DEFAULT_LOCALE, isOnDevice: false } : null;
}
