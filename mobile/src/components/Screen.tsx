import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard; usually a `BottomActionBar`, which pads the bottom inset itself. */
  footer?: ReactNode;
  /** Wraps `children` in a scroll view with the gutter. */
  isScrollable?: boolean;
  /** Draws under the status bar and the home bar, for maps and covers. */
  isFullBleed?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullBleed = false,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const topInset = isFullBleed ? 0 : insets.top;
  const bottomInset = isFullBleed || hasTabBar || footer ? 0 : insets.bottom;
  // The keyboard covers the home bar, so the padding reserved for it slides under the keyboard.
  const keyboardOffset = Math.min(0, spacing.md - insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, { paddingTop: topInset }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: bottomInset + spacing.xxl },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, { paddingBottom: bottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
