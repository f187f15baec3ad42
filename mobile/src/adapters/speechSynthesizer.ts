import type { Language } from '@wayfinch/common';

export interface Utterance {
  /** One sentence: Android rejects long text and cannot pause. */
  text: string;
  language: Language;
  /** Receives the index in `text` of the word about to be spoken. Some engines never call it. */
  onWordStart: (characterIndex: number) => void;
}

/** `stopped` follows `stopSpeech`, or an interruption by the system. */
export type UtteranceResult = 'finished' | 'stopped';

export interface SpeechSynthesizer {
  /** Rejects when the engine fails. */
  speakUtterance: (utterance: Utterance) => Promise<UtteranceResult>;
  stopSpeech: () => Promise<void>;
}
