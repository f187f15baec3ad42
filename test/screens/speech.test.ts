import { nativeSpeechSynthesizer } from '@wayfinch/mobile/src/native/nativeSpeechSynthesizer';
import { createCoreRuntime } from '@wayfinch/mobile/src/runtime/createCoreRuntime';
import { createSpeechStore, type AudioGuide } from '@wayfinch/mobile/src/stores/speech.store';
import * as Speech from 'expo-speech';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { createTestAdapters } from './support/createTestAdapters';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(() => Promise.resolve()) }));

const GUIDE: AudioGuide = { text: 'Olhe para cima. A torre é de 1519.', language: 'pt' };
const OTHER_GUIDE: AudioGuide = { text: 'Look down. Mind the step.', language: 'en' };

beforeEach(() => jest.clearAllMocks());

/** Plays GUIDE through the speech store and the native adapter. */
function startGuide() {
  const adapters = {
    ...createTestAdapters(createInMemoryServer()),
    speechSynthesizer: nativeSpeechSynthesizer,
  };
  const { getState } = createSpeechStore(createCoreRuntime(adapters));
  return { getState, playbackEnded: getState().playGuide(GUIDE) };
}

const getSpokenTexts = () => jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
const getOptions = (callIndex: number) => jest.mocked(Speech.speak).mock.calls[callIndex]?.[1];
const finishUtterance = (callIndex: number) => Promise.resolve(getOptions(callIndex)?.onDone?.());

it('speaks one sentence at a time', () => {
  startGuide();

  expect(getSpokenTexts()).toEqual(['Olhe para cima.']);
});

it('passes the bare language code of the text', () => {
  startGuide();

  expect(getOptions(0)?.language).toBe('pt');
});

it('uses an audio session that the silent switch does not mute', () => {
  startGuide();

  expect(getOptions(0)?.useApplicationAudioSession).toBe(false);
});

it('stops the engine on pause', () => {
  startGuide().getState().pausePlayback();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('resumes at the paused sentence', async () => {
  const { getState } = startGuide();
  await finishUtterance(0);
  getState().pausePlayback();

  void getState().playGuide(GUIDE);

  expect(getSpokenTexts().slice(1)).toEqual(['A torre é de 1519.', 'A torre é de 1519.']);
});

it('clears the playback after the last sentence', async () => {
  const { getState, playbackEnded } = startGuide();

  await finishUtterance(0);
  await finishUtterance(1);
  await playbackEnded;

  expect(getState().playback).toBeNull();
});

it('ignores a late event of a replaced guide', async () => {
  const { getState } = startGuide();
  void getState().playGuide(OTHER_GUIDE);

  await finishUtterance(0);

  expect(getSpokenTexts()).toEqual(['Olhe para cima.', 'Look down.']);
});

it('pauses when the system interrupts the speech', async () => {
  const { getState, playbackEnded } = startGuide();

  getOptions(0)?.onStopped?.();
  await playbackEnded;

  expect(getState().playback?.status).toBe('paused');
});

it('reports a failure of the engine', async () => {
  const { getState, playbackEnded } = startGuide();

  getOptions(0)?.onError?.(new Error('No speech engine is installed'));
  await playbackEnded;

  expect(getState().playback?.status).toBe('failed');
});

describe('nativeSpeechSynthesizer', () => {
  const UTTERANCE = { text: 'Look up.', language: 'en', onWordStart: jest.fn() } as const;

  it('rejects an utterance that has not started after 10 s', async () => {
    const result = nativeSpeechSynthesizer.speakUtterance(UTTERANCE);

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('Speech did not start');
  });

  it('lets a started utterance run for longer than 10 s', async () => {
    const result = nativeSpeechSynthesizer.speakUtterance(UTTERANCE);
    const options = getOptions(0);

    options?.onStart?.();
    jest.advanceTimersByTime(20_000);
    options?.onDone?.();

    await expect(result).resolves.toBe('finished');
  });
});
