import type { PlanDay } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPolyline } from '../../adapters/mapView';
import { PlaceRow } from '../../components/PlaceRow';
import { DayMap } from '../../components/plans/DayMap';
import { colors, getDayColor, radii, shadows, sizes, spacing } from '../../config/theme';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';

const SELECTED_STOP_CARD_HEIGHT = 84;

interface RouteMapAreaProps {
  day: PlanDay;
  /** The order before optimization, drawn as a dashed line. */
  previousDay: PlanDay | null;
  selectedStopId: string | null;
  onSelectStop: (stopId: string | null) => void;
}

function createPreviousPolyline({ path }: PlanDay): MapPolyline {
  return {
    id: 'previous-route',
    points: path,
    color: colors.controlOutline,
    width: 2,
    isDashed: true,
  };
}

export function RouteMapArea({
  day,
  previousDay,
  selectedStopId,
  onSelectStop,
}: RouteMapAreaProps) {
  const insets = useSafeAreaInsets();
  const openPlace = useOpenPlace();
  const { formatStepTime } = useScheduleTexts();
  const selectedIndex = day.stops.findIndex((stop) => stop.id === selectedStopId);
  const selectedStep = day.schedule.steps[selectedIndex];

  return (
    <View style={styles.area}>
      <DayMap
        day={day}
        padding={{
          top: insets.top + sizes.button,
          bottom: radii.sheet + (selectedStep ? SELECTED_STOP_CARD_HEIGHT : spacing.sm),
          left: spacing.gutter,
          right: spacing.gutter,
        }}
        polylines={previousDay ? [createPreviousPolyline(previousDay)] : []}
        selectedStopId={selectedStopId}
        onStopPress={onSelectStop}
        onPress={() => onSelectStop(null)}
      />
      {selectedStep && (
        <PlaceRow
          place={selectedStep.stop.place}
          title={selectedStep.stop.place.name}
          number={selectedIndex + 1}
          numberColor={getDayColor(day.dayNumber)}
          overline={day.dayNumber === null ? undefined : formatStepTime(selectedStep)}
          onPress={() => openPlace(selectedStep.stop.place)}
          style={styles.selectedStop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends under the rounded corners of the panel.
  area: { flex: 1, marginBottom: -radii.sheet },
  selectedStop: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    boxShadow: shadows.floating,
  },
});
