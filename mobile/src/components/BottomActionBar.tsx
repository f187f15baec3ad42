import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';

interface BottomActionBarProps {
  /** `row` shares the width between the children. */
  direction?: 'row' | 'column';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function BottomActionBar({ direction = 'row', style, children }: BottomActionBarProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View style={[styles.bar, { flexDirection: direction, paddingBottom }, style]}>
      {direction === 'row'
        ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
