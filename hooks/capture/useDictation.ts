import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../providers/services';
import type { SpeechEngine, SpeechFailure, SpeechSession } from '../../services/speech/speech-recognizer';
import { appendTranscript } from '../../services/speech/transcript';
import { queryKeys } from '../query-keys';

export interface Dictation {
  /** Undefined while loading, and null when the phone has no speech recognition. */
  engine: SpeechEngine | null | undefined;
  isListening: boolean;
  failure: SpeechFailure | null;
  startListening(): void;
  /** Stops after the final transcript. */
  stopListening(): void;
  /** Stops at once and leaves the text as it is. */
  abortListening(): void;
}

/** Appends live speech to `text` through `setText`. */
export function useDictation(text: string, setText: (text: string) => void): Dictation {
  const { speechRecognizer } = useServices();
  const { data, isError } = useQuery({
    queryKey: queryKeys.capture('speechEngine'),
    queryFn: () => speechRecognizer.findEngine(),
    gcTime: 0,
  });
  const engine = isError ? null : data;
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const sessionRef = useRef<SpeechSession>(null);
  useEffect(() => () => sessionRef.current?.abort(), []);

  function endSession(endFailure: SpeechFailure | null): void {
    sessionRef.current = null;
    setIsListening(false);
    setFailure(endFailure);
  }

  function abortListening(): void {
    sessionRef.current?.abort();
    endSession(null);
  }

  async function openSession(speechEngine: SpeechEngine): Promise<void> {
    // The button can be released under the permission prompt, and the microphone must then stay closed.
    const pendingSession = new AbortController();
    sessionRef.current = { stop: abortListening, abort: () => pendingSession.abort() };
    setFailure(null);
    setIsListening(true);

    const isGranted = await speechRecognizer.requestPermission(speechEngine);
    if (!isGranted) return endSession('denied');
    if (pendingSession.signal.aborted) return;

    let hasTranscript = false;
    sessionRef.current = speechRecognizer.startSession(speechEngine, {
      onTranscript(transcript) {
        hasTranscript ||= transcript !== '';
        setText(appendTranscript(text, transcript));
      },
      onEnd(sessionFailure) {
        const isSilence = sessionFailure === null || sessionFailure === 'noSpeech';
        if (isSilence) endSession(hasTranscript ? null : 'noSpeech');
        else endSession(sessionFailure);
      },
    });
  }

  return {
    engine,
    isListening,
    failure,
    startListening() {
      if (engine && !sessionRef.current) openSession(engine).catch(() => endSession('unavailable'));
    },
    stopListening: () => sessionRef.current?.stop(),
    abortListening,
  };
}
