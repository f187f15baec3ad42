import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { fontAssets } from './config/fonts';
import { colors } from './config/theme';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './runtime/createAppRuntime';
import { RuntimeContext } from './runtime/RuntimeContext';
import { SessionUnreadableScreen } from './screens/Onboarding/SessionUnreadableScreen';

interface AppProps {
  runtime: AppRuntime;
  /** Called when the first screen has been laid out. */
  onReady?: () => void;
}

/** The entry point supplies the safe-area context. */
export function App({ runtime, onReady }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const restoreStatus = useStore(runtime.sessionStore, (state) => state.restoreStatus);
  if (restoreStatus === 'pending' || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={onReady}>
      <StatusBar style="light" />
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <QueryClientProvider client={runtime.queryClient}>
            <KeyboardProvider>
              <ErrorBoundary>
                {restoreStatus === 'failed' ? <SessionUnreadableScreen /> : <RootNavigator />}
              </ErrorBoundary>
            </KeyboardProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
