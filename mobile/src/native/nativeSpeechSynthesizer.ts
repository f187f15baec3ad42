import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../adapters/speechSynthesizer';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  speakUtterance: ({ text, language, onWordStart }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android passes this to `Locale(language)`, which accepts no region.
        language,
        // The silent switch of an iPhone mutes the application's audio session.
        useApplicationAudioSession: false,
        onBoundary: ({ charIndex }: { charIndex: number }) => onWordStart(charIndex),
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),
  stopSpeech: () => Speech.stop(),
};
