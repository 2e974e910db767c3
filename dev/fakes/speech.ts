import type {
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '../../services/speech/speech-recognizer';
import type { FakeControls } from './controls';

const WORDS = 'two eggs, a slice of toast, half an avocado'.split(' ');
const WORD_INTERVAL_MS = 250;

/** Reveals a fixed sentence word by word, and completes it on `stop`. */
function startSession(listener: SpeechListener): SpeechSession {
  let wordCount = 0;
  const timer = setInterval(() => {
    wordCount += 1;
    listener.onTranscript(WORDS.slice(0, wordCount).join(' '));
  }, WORD_INTERVAL_MS);

  return {
    stop: () => {
      clearInterval(timer);
      listener.onTranscript(WORDS.join(' '));
      listener.onEnd(null);
    },
    abort: () => clearInterval(timer),
  };
}

export function createFakeSpeechRecognizer(controls: FakeControls): SpeechRecognizer {
  return {
    findEngine: async () => ({ locale: 'en-GB', isOnDevice: true }),
    requestPermission: async () => !controls.getState().isPermissionDenied,
    startSession: (_engine, listener) => startSession(listener),
  };
}
