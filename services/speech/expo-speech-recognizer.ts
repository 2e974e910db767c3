import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { selectSpeechEngine } from './select-engine';
import type {
  SpeechEngine,
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from './speech-recognizer';
import { appendTranscript } from './transcript';

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  network: 'network',
};

async function findEngine(): Promise<SpeechEngine | null> {
  // Android rejects when its service cannot list models, which confirms none.
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => ({
    installedLocales: [],
  }));
  return selectSpeechEngine({
    isIos: Platform.OS === 'ios',
    deviceLocale: getLocales()[0].languageTag,
    isRecognitionAvailable: ExpoSpeechRecognitionModule.isRecognitionAvailable(),
    supportsOnDeviceRecognition: ExpoSpeechRecognitionModule.supportsOnDeviceRecognition(),
    installedLocales,
  });
}

async function requestPermission({ isOnDevice }: SpeechEngine): Promise<boolean> {
  const { granted } = isOnDevice
    ? await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()
    : await ExpoSpeechRecognitionModule.requestPermissionsAsync();
  return granted;
}

function startSession({ locale, isOnDevice }: SpeechEngine, listener: SpeechListener): SpeechSession {
  let finalTranscript = '';
  let failure: SpeechFailure | null = null;

  function endSession(): void {
    removeListeners();
    listener.onEnd(failure);
  }

  const subscriptions = [
    // In continuous mode, each result covers only the speech since the last final result.
    ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
      const transcript = appendTranscript(finalTranscript, results[0]?.transcript ?? '');
      if (isFinal) finalTranscript = transcript;
      listener.onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      failure = FAILURES_BY_ERROR_CODE[error] ?? 'unavailable';
    }),
    ExpoSpeechRecognitionModule.addListener('end', endSession),
  ];

  function removeListeners(): void {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: isOnDevice,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
  });

  return {
    stop: () => ExpoSpeechRecognitionModule.stop(),
    abort: () => {
      removeListeners();
      ExpoSpeechRecognitionModule.abort();
    },
  };
}

export const expoSpeechRecognizer: SpeechRecognizer = { findEngine, requestPermission, startSession };
