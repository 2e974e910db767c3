/** Joins two pieces of speech with one space. */
export function appendTranscript(text: string, transcript: string): string {
  return `${text.trimEnd()} ${transcript.trim()}`.trim();
}
