import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { expoSpeechRecognizer } from './expo-speech-recognizer';

const mockEvents = new EventEmitter();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(eventName, listener) {
      mockEvents.on(eventName, listener);
      return { remove: () => mockEvents.off(eventName, listener) };
    },
    start: jest.fn(),
    abort: () => mockEvents.emit('end'),
    getSupportedLocales: () => Promise.reject(new Error('service cannot list locales')),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
  },
}));

afterEach(() => mockEvents.removeAllListeners());

function startSession() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  return {
    listener,
    session: expoSpeechRecognizer.startSession({ locale: 'en-GB', isOnDevice: true }, listener),
  };
}

function emitResult(transcript, isFinal) {
  mockEvents.emit('result', { isFinal, results: [{ transcript }] });
}

test('requires on-device recognition for an on-device engine', () => {
  startSession();
  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

test('concatenates final segments and replaces interim ones', () => {
  const { listener } = startSession();
  emitResult('two', false);
  emitResult('two eggs', true);
  emitResult(' and toes', false);
  emitResult(' and toast', true);
  expect(listener.onTranscript).toHaveBeenLastCalledWith('two eggs and toast');
});

test('reports an error when the session ends', () => {
  const { listener } = startSession();
  mockEvents.emit('error', { error: 'not-allowed' });
  mockEvents.emit('end');
  expect(listener.onEnd.mock.calls).toEqual([['denied']]);
});

test('does not call the listener after abort', () => {
  const { listener, session } = startSession();
  session.abort();
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('does not claim on-device recognition when the models cannot be listed', async () => {
  expect(await expoSpeechRecognizer.findEngine()).toEqual({ locale: 'en-GB', isOnDevice: false });
});
