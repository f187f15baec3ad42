import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../adapters/speechSynthesizer';

/** On Android, expo-speech shuts its engine down with the activity and then emits no event. */
const START_TIMEOUT_MS = 10_000;

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  speakUtterance: ({ text, language, onWordStart }) =>
    new Promise((resolve, reject) => {
      const startTimer = setTimeout(
        () => reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
        START_TIMEOUT_MS,
      );
      Speech.speak(text, {
        // Android passes this to `Locale(language)`, which accepts no region.
        language,
        // The silent switch of an iPhone mutes the application's audio session.
        useApplicationAudioSession: false,
        onStart: () => clearTimeout(startTimer),
        onBoundary: ({ charIndex }: { charIndex: number }) => onWordStart(charIndex),
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),
  stopSpeech: () => Speech.stop(),
};
