import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves the chip before the selected one in view. */
const SELECTED_CHIP_OFFSET = 140;

/** `scrollRef` goes to a `ChipRow`, and `scrollToChip` to `onLayout` of its selected chip. */
export function useChipScrolling() {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET) });
  }

  return { scrollRef, scrollToChip };
}
