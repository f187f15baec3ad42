import type { Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../config/theme';

interface ChipRowProps extends ViewProps {
  /** Wraps onto more lines, with no gutter. Otherwise the row scrolls edge to edge. */
  isWrapping?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ChipRow({ isWrapping = false, scrollRef, style, ...viewProps }: ChipRowProps) {
  if (isWrapping) return <View style={[styles.wrappingRow, style]} {...viewProps} />;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
