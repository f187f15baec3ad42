import type {
  SpeechSynthesizer,
  Utterance,
  UtteranceResult,
} from '@wayfinch/mobile/src/adapters/speechSynthesizer';
import { nativeSpeechSynthesizer } from '@wayfinch/mobile/src/native/nativeSpeechSynthesizer';

const SILENT_MS_PER_CHARACTER = 65;

// Chromium starts loading its voices at the first call.
speechSynthesis.getVoices();

function simulateUtterance({ text }: Utterance): Promise<UtteranceResult> {
  return new Promise((resolve) => {
    setTimeout(() => resolve('finished'), text.length * SILENT_MS_PER_CHARACTER);
  });
}

/** Uses the browser's voices. A browser with none plays silence of about the same duration. */
export const previewSpeechSynthesizer: SpeechSynthesizer = {
  ...nativeSpeechSynthesizer,
  speakUtterance: (utterance) =>
    speechSynthesis.getVoices().length > 0
      ? nativeSpeechSynthesizer.speakUtterance(utterance)
      : simulateUtterance(utterance),
};
