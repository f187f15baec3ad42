import { useEffect, useRef } from 'react';
import {
  FlatList,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../../config/theme';
import { StepCard, type NumberedStep } from './StepCard';
import type { SelectionScope } from './usePlaceSelection';

interface StepCarouselProps {
  steps: NumberedStep[];
  scope: SelectionScope;
  selectedStepId: string | null;
  onSelect: (stepId: string) => void;
}

const CARD_GAP = spacing.sm;
/** The visible width of the next card, which shows that the row scrolls. */
const NEXT_CARD_WIDTH = 28;

export function StepCarousel({ steps, scope, selectedStepId, onSelect }: StepCarouselProps) {
  const listRef = useRef<FlatList<NumberedStep>>(null);
  const snapInterval = useSafeAreaFrame().width - spacing.gutter - NEXT_CARD_WIDTH;
  const selectedIndex = steps.findIndex(({ step }) => step.stop.id === selectedStepId);

  useEffect(() => {
    if (selectedIndex >= 0)
      listRef.current?.scrollToOffset({ offset: selectedIndex * snapInterval });
  }, [selectedIndex, snapInterval]);

  function selectVisibleStep({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const visibleStep = steps[Math.round(nativeEvent.contentOffset.x / snapInterval)];
    if (visibleStep) onSelect(visibleStep.step.stop.id);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={steps}
      keyExtractor={({ step }) => step.stop.id}
      getItemLayout={(_steps, index) => ({
        index,
        length: snapInterval,
        offset: index * snapInterval,
      })}
      renderItem={({ item }) => (
        <StepCard
          {...item}
          scope={scope}
          isHighlighted={item.step.stop.id === selectedStepId}
          style={[styles.card, { width: snapInterval - CARD_GAP }]}
        />
      )}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onMomentumScrollEnd={selectVisibleStep}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.gutter, paddingRight: NEXT_CARD_WIDTH },
  card: { justifyContent: 'center', marginRight: CARD_GAP },
});
