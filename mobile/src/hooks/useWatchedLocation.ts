import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import type { LocationSample } from '@wayfinch/common';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

// The runtime keeps `focusManager` in step with AppState.
const subscribeToAppState = (listener: () => void) => focusManager.subscribe(listener);
const getIsAppActive = () => focusManager.isFocused();

/** Returns the last reading. Updates run only while the screen is focused and the app is active. */
export function useWatchedLocation(): LocationSample | null {
  const { permissions, lastReading, watchLocation } = useStore(useRuntime().locationStore);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  const isEnabled = permissions?.foreground === 'granted' && isScreenFocused && isAppActive;

  useEffect(() => (isEnabled ? watchLocation() : undefined), [isEnabled, watchLocation]);

  return lastReading;
}
