export interface SpeechEngine {
  /** A BCP 47 tag. Always English, which is the language that the meal parser reads. */
  locale: string;
  /** When false, audio can go to Apple or Google. */
  isOnDevice: boolean;
}

export type SpeechFailure = 'denied' | 'noSpeech' | 'network' | 'unavailable';

export interface SpeechListener {
  /** Receives everything heard in this session so far. */
  onTranscript(transcript: string): void;
  /** Called once, unless the session is aborted. */
  onEnd(failure: SpeechFailure | null): void;
}

export interface SpeechSession {
  /** Ends the session after its final transcript. */
  stop(): void;
  /** Ends the session with no further call to the listener. */
  abort(): void;
}

export interface SpeechRecognizer {
  /** Resolves to null when the phone has no speech recognition. */
  findEngine(): Promise<SpeechEngine | null>;
  /** Asks only for the permissions that `engine` needs. Resolves to true when they are granted. */
  requestPermission(engine: SpeechEngine): Promise<boolean>;
  startSession(engine: SpeechEngine, listener: SpeechListener): SpeechSession;
}
