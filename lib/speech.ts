import * as Speech from "expo-speech";

const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 150;

/**
 * Speaks `text` and resolves when the utterance has finished, was stopped or has failed. A device
 * without a speech engine reports none of these, so a timeout stops the utterance and resolves.
 */
export function speakText(text: string, rate: number): Promise<void> {
  return new Promise((resolve) => {
    const timeoutMs = BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
    const timer = setTimeout(() => {
      stopSpeech();
      resolve();
    }, timeoutMs);
    const handleEnd = () => {
      clearTimeout(timer);
      resolve();
    };
    Speech.speak(text, { rate, onDone: handleEnd, onStopped: handleEnd, onError: handleEnd });
  });
}

export function stopSpeech(): void {
  void Speech.stop();
}
