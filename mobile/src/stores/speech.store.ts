import type { Language } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { splitSentences } from '../utils/splitSentences';
import { subscribeToSession } from './session.store';

export interface AudioGuide {
  /** Identifies the guide, so every control that shows this text shares one playback. */
  text: string;
  /** The language of `text`, which may differ from the user's. */
  language: Language;
}

interface Playback extends AudioGuide {
  status: 'playing' | 'paused' | 'failed';
  /** Playback resumes at the start of this sentence. */
  sentenceIndex: number;
  /** From 0 to 1. */
  progress: number;
}

interface SpeechState {
  playback: Playback | null;
  /** Resumes `guide`, or starts it in place of another. Resolves when it ends, pauses or fails. */
  playGuide: (guide: AudioGuide) => Promise<void>;
  pausePlayback: () => void;
  stopPlayback: () => void;
}

export type SpeechStore = StoreApi<SpeechState>;

export function createSpeechStore({ adapters, sessionStore }: CoreRuntime): SpeechStore {
  const { speechSynthesizer, logError } = adapters;
  let abortController: AbortController | null = null;

  function updatePlayback(changes: Partial<Playback>): void {
    store.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
  }

  function abortSpeech(): void {
    if (!abortController) return;
    abortController.abort();
    abortController = null;
    speechSynthesizer.stopSpeech().catch(logError);
  }

  async function speakSentences(playback: Playback, signal: AbortSignal): Promise<void> {
    const sentences = splitSentences(playback.text);
    for (const [sentenceIndex, text] of sentences.entries()) {
      if (sentenceIndex < playback.sentenceIndex) continue;
      const spokenLength = sentences.slice(0, sentenceIndex).join(' ').length;
      const reportProgress = (characterIndex: number) => {
        const progress = (spokenLength + characterIndex) / playback.text.length;
        if (!signal.aborted) updatePlayback({ sentenceIndex, progress });
      };

      reportProgress(0);
      const utterance = { text, language: playback.language, onWordStart: reportProgress };
      const result = await speechSynthesizer.speakUtterance(utterance);
      if (signal.aborted) return;
      if (result === 'stopped') return updatePlayback({ status: 'paused' });
    }
    store.setState({ playback: null });
  }

  const store = createStore<SpeechState>((set, get) => ({
    playback: null,

    playGuide: async (guide) => {
      abortSpeech();
      abortController = new AbortController();
      const { signal } = abortController;
      const previous = get().playback;
      const position = previous?.text === guide.text ? previous : { sentenceIndex: 0, progress: 0 };
      const playback: Playback = { ...position, ...guide, status: 'playing' };
      set({ playback });
      try {
        await speakSentences(playback, signal);
      } catch (error) {
        logError(error);
        if (!signal.aborted) updatePlayback({ status: 'failed' });
      }
    },

    pausePlayback: () => {
      abortSpeech();
      updatePlayback({ status: 'paused' });
    },

    stopPlayback: () => {
      abortSpeech();
      set({ playback: null });
    },
  }));

  subscribeToSession(sessionStore, store.getState().stopPlayback);
  return store;
}
