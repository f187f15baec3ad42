import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useExploreLayout } from './useExploreLayout';

/**
 * Without a transition, the stack lays a covered screen out at height 0, where BottomSheet resets
 * to index 0. The index is restored once the sheet has a position below the top bar again.
 */
export function useDrawerIndex(sheetRef: RefObject<BottomSheet | null>, initialIndex: number) {
  const { topBarBottom } = useExploreLayout();
  const isScreenFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const animatedPosition = useSharedValue(0);
  const isRestorePending = useSharedValue(false);

  function handleIndexChange(nextIndex: number) {
    if (isScreenFocused) setIndex(nextIndex);
    else isRestorePending.set(true);
  }

  const restoreIndex = () => sheetRef.current?.snapToIndex(index);

  useAnimatedReaction(
    () => isRestorePending.get() && animatedPosition.get() > topBarBottom,
    (shouldRestore) => {
      if (!shouldRestore) return;
      isRestorePending.set(false);
      scheduleOnRN(restoreIndex);
    },
  );

  return { index, animatedPosition, handleIndexChange };
}

export type DrawerState = ReturnType<typeof useDrawerIndex>;
