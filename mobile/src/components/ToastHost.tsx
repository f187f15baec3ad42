import { use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { motion, radii, shadows, spacing } from '../config/theme';
import { useRuntime } from '../runtime/RuntimeContext';
import { IsModalOpenContext } from './ModalHost';
import { Toast } from './Toast';

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 8000;
// Clears the tab bar and the bottom action bar.
const BOTTOM_OFFSET = 72;

export function ToastHost() {
  const { toast, bottomOffset, dismissToast } = useStore(useRuntime().toastStore);
  const insets = useSafeAreaInsets();
  // At the bottom edge, a toast would cover the buttons of a sheet.
  const isAtTop = use(IsModalOpenContext);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.actions ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;

  const bottom = bottomOffset
    ? bottomOffset + spacing.sm
    : Math.max(insets.bottom, spacing.md) + BOTTOM_OFFSET;
  const dismissingActions = toast.actions?.map(({ label, onPress }) => ({
    label,
    onPress: () => {
      dismissToast();
      onPress();
    },
  }));

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      style={[styles.host, isAtTop ? { top: insets.top + spacing.xs } : { bottom }]}
    >
      <Animated.View
        key={toast.id}
        entering={FadeInDown.duration(motion.fadeDurationMs)}
        style={styles.shadow}
      >
        <Toast {...toast} actions={dismissingActions} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  shadow: { borderRadius: radii.featureCard, boxShadow: shadows.floating },
});
