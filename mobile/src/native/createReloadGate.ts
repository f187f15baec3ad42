import { reloadAppAsync } from 'expo';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, Platform } from 'react-native';

interface ReloadGateProps extends PropsWithChildren {
  logError: (error: unknown) => void;
}

/** Calls `action` once the activity has resumed. Returns a function that cancels the call. */
function runWhenActive(action: () => void): () => void {
  if (AppState.currentState === 'active') {
    action();
    return () => undefined;
  }
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    subscription.remove();
    action();
  });
  return () => subscription.remove();
}

/**
 * On Android the process can outlive its activity, as when the app is swiped away during a trip.
 * expo-speech shuts its engine down with the activity, and only a reload creates another. The
 * returned component reloads the app when it mounts a second time, which means a new activity.
 */
export function createReloadGate() {
  let hasMounted = false;

  return function ReloadGate({ logError, children }: ReloadGateProps) {
    const [isReloading, setIsReloading] = useState(hasMounted && Platform.OS === 'android');

    useEffect(() => {
      hasMounted = true;
      if (!isReloading) return;
      return runWhenActive(() => {
        reloadAppAsync('The activity was created again').catch((error: unknown) => {
          logError(error);
          setIsReloading(false);
        });
      });
    }, [isReloading, logError]);

    // A mounted app would consume the shared post or the link that the reloaded app must open.
    return isReloading ? null : children;
  };
}
