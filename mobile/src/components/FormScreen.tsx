import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';

interface FormScreenProps {
  header: ReactNode;
  /** A `BottomActionBar`, which stays above the keyboard. */
  footer: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the hint or the error below the focused field in view. */
const CARET_MARGIN = 56;

/** Unlike `Screen`, scrolls the focused field clear of the keyboard and the footer. */
export function FormScreen({ header, footer, contentStyle, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        // The footer's padding for the home bar slides under the keyboard.
        offset={{ opened: Math.max(0, insets.bottom - spacing.md) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});
