import type {
  SpeechSynthesizer,
  Utterance,
  UtteranceResult,
} from '@wayfinch/mobile/src/adapters/speechSynthesizer';

interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Every utterance that was started, in order. */
  utterances: Utterance[];
  finishUtterance: () => Promise<void>;
}

/** An utterance lasts until the test finishes it or the app stops it. */
export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const utterances: Utterance[] = [];
  let resolveUtterance: ((result: UtteranceResult) => void) | undefined;

  return {
    utterances,
    speakUtterance: (utterance) =>
      new Promise((resolve) => {
        utterances.push(utterance);
        resolveUtterance = resolve;
      }),
    stopSpeech: () => Promise.resolve(resolveUtterance?.('stopped')),
    finishUtterance: () => Promise.resolve(resolveUtterance?.('finished')),
  };
}
