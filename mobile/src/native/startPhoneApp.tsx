import { registerRootComponent } from 'expo';
import { Image } from 'expo-image';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppAdapters } from '../adapters/appAdapters';
import { App } from '../App';
import { createAppRuntime } from '../runtime/createAppRuntime';
import { registerBackgroundTasks } from '../tasks/registerBackgroundTasks';
import { createReloadGate } from './createReloadGate';

/** Runs at module scope, so that a headless start has a runtime with no component mounted. */
export function startPhoneApp(adapters: AppAdapters): void {
  const runtime = createAppRuntime(adapters);
  runtime.sessionStore.getState().addSignOutHandler(async () => {
    await Image.clearDiskCache();
  });
  registerBackgroundTasks(runtime);
  preventAutoHideAsync().catch(adapters.logError);

  const hideSplashScreen = () => void hideAsync().catch(adapters.logError);
  const ReloadGate = createReloadGate();
  registerRootComponent(() => (
    <ReloadGate logError={adapters.logError}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App runtime={runtime} onReady={hideSplashScreen} />
      </SafeAreaProvider>
    </ReloadGate>
  ));
}
