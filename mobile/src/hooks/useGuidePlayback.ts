import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { AudioGuide } from '../stores/speech.store';

const actionByStatus = {
  idle: 'play',
  failed: 'play',
  playing: 'pause',
  paused: 'resume',
} as const;

/** `action` names what `togglePlayback` does next. */
export function useGuidePlayback(guide: AudioGuide | null) {
  const { speechStore } = useRuntime();
  const status = useStore(speechStore, ({ playback }) =>
    playback && playback.text === guide?.text ? playback.status : 'idle',
  );

  function togglePlayback(): void {
    const { playGuide, pausePlayback } = speechStore.getState();
    if (status === 'playing') pausePlayback();
    else if (guide) void playGuide(guide);
  }

  return { status, action: actionByStatus[status], togglePlayback };
}
