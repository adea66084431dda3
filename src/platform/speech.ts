import * as Speech from 'expo-speech';

// Slower than any voice reads, so it only ends the wait for an engine that has gone quiet.
const LONGEST_MS_PER_CHARACTER = 150;
const START_UP_MS = 4000;

/**
 * Reads a text in the phone's own voice, then calls `onEnd` once, with whether it could be read.
 * The returned function stops the voice, and `onEnd` is then not called.
 */
export function speak(text: string, language: string, onEnd: (wasRead: boolean) => void): () => void {
  let over = false;
  const finish = (): void => {
    over = true;
    clearTimeout(deadline);
  };
  const end = (wasRead: boolean): void => {
    if (over) return;
    finish();
    onEnd(wasRead);
  };
  const deadline = setTimeout(
    () => {
      end(false);
      void Speech.stop();
    },
    START_UP_MS + text.length * LONGEST_MS_PER_CHARACTER,
  );

  Speech.speak(text, {
    language,
    // iOS then gives the voice its own audio session, which the muted video cannot end.
    useApplicationAudioSession: false,
    onDone: () => end(true),
    onStopped: () => end(true),
    onError: () => end(false),
  });

  return () => {
    if (over) return;
    finish();
    void Speech.stop();
  };
}
