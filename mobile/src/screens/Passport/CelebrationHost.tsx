import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CelebrationBanner } from './CelebrationBanner';

const CONFETTI_COUNT = 90;
const CONFETTI_COLORS = [colors.success, colors.accent, colors.pink, colors.warning, colors.link];

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Shows a new level or badge over any screen. One earned in the background waits for the user. */
export function CelebrationHost() {
  const { celebration, dismissCelebration } = useStore(useRuntime().celebrationStore);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isMotionReduced = useReducedMotion();
  const { width } = useSafeAreaFrame();
  if (!celebration || appState === 'background') return null;

  return (
    <>
      {!isMotionReduced && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.confetti]}>
          <ConfettiCannon
            count={CONFETTI_COUNT}
            colors={CONFETTI_COLORS}
            origin={{ x: width / 2, y: 0 }}
            fadeOut
          />
        </View>
      )}
      <CelebrationBanner celebration={celebration} onDismiss={dismissCelebration} />
    </>
  );
}

const styles = StyleSheet.create({
  confetti: { overflow: 'hidden', pointerEvents: 'none' },
});
