import type { Plan, PlanDay, ScheduleStep, Stop } from '@wayfinch/common';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type FlatList, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { LegRow } from '../../components/LegRow';
import { sizes, spacing } from '../../config/theme';
import { usePlanCollaboration } from '../Folder/usePlanCollaboration';
import { StepLegRow } from './StepLegRow';
import { StopRow } from './StopRow';
import { useMoveStop } from './useMoveStop';

const HANDLE_COLUMN_WIDTH = sizes.touchTarget + 2 * spacing.gutter;
const DRAG_ACTIVATION_DISTANCE = 4;
/** In viewport heights. Every edit renders each mounted row, because its times can change. */
const RENDER_WINDOW_SIZE = 5;
/** Fills the list below its header on a tall phone. */
const INITIAL_ROW_COUNT = 5;

interface StopListProps {
  plan: Plan;
  day: PlanDay;
  /** The list scrolls to this stop and highlights it. */
  selectedStopId: string | null;
  header: ReactElement;
  footer: ReactElement;
  onStopPress: (stop: Stop) => void;
}

/** Limited to the handles, so that the chip rows and the back swipe keep their gestures. */
function createDragGesture() {
  return Gesture.Pan()
    .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]);
}

export function StopList({
  plan,
  day,
  selectedStopId,
  header,
  footer,
  onStopPress,
}: StopListProps) {
  const listRef = useRef<FlatList<ScheduleStep<Stop>>>(null);
  const dragGesture = useMemo(() => createDragGesture(), []);
  const moveStop = useMoveStop(plan.id, day);
  const getStopActivity = usePlanCollaboration(plan);
  const { steps, returnLeg } = day.schedule;
  // Another day shares no row with this one, so its visible rows render before the others.
  const isDaySwitching = useDeferredValue(day.dayNumber) !== day.dayNumber;

  const scrollToStop = useEffectEvent((stopId: string | null) => {
    const index = day.stops.findIndex((stop) => stop.id === stopId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => scrollToStop(selectedStopId), [selectedStopId]);

  function renderOutgoingLeg(index: number) {
    const nextStep = steps[index + 1];
    if (nextStep) return <StepLegRow step={nextStep} />;
    return returnLeg ? <LegRow {...returnLeg} /> : <View style={styles.endSpacer} />;
  }

  function renderStep({ item: step, index }: ListRenderItemInfo<ScheduleStep<Stop>>) {
    return (
      <View style={styles.item}>
        <StopRow
          step={step}
          number={index + 1}
          activity={getStopActivity(step.stop)}
          isSelected={step.stop.id === selectedStopId}
          onPress={() => onStopPress(step.stop)}
          onMove={(indexOffset) => moveStop(index, index + indexOffset)}
        />
        {renderOutgoingLeg(index)}
      </View>
    );
  }

  return (
    <ReorderableList
      ref={listRef}
      data={isDaySwitching ? steps.slice(0, INITIAL_ROW_COUNT) : steps}
      keyExtractor={(step) => step.stop.id}
      renderItem={renderStep}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      panGesture={dragGesture}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      onReorder={({ from, to }) => moveStop(from, to)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter },
  endSpacer: { height: spacing.lg },
});
