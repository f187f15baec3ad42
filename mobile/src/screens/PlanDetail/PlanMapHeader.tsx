import type { Coordinates, PlanDay } from '@wayfinch/common';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DayMap } from '../../components/plans/DayMap';
import { radii, sizes, spacing } from '../../config/theme';

/** The visible height below the status bar, as a fraction of the window. */
const MAP_HEIGHT_RATIO = 0.24;
const EMPTY_DAY_ZOOM = 12;

interface PlanMapHeaderProps {
  day: PlanDay;
  /** Where the map opens while the day has no route. */
  center: Coordinates | null;
  selectedStopId: string | null;
  onStopPress: (stopId: string) => void;
  onPress: () => void;
}

/** Extends `radii.sheet` under the next sibling, whose rounded corners then show the map. */
export function PlanMapHeader({ day, center, ...mapProps }: PlanMapHeaderProps) {
  const insets = useSafeAreaInsets();
  const height = insets.top + useWindowDimensions().height * MAP_HEIGHT_RATIO + radii.sheet;
  const padding = {
    top: insets.top + sizes.touchTarget,
    bottom: radii.sheet,
    left: spacing.lg,
    right: spacing.lg,
  };
  const isEmpty = day.path.length === 0;

  return (
    <View style={{ height, marginBottom: -radii.sheet }}>
      <DayMap
        {...mapProps}
        day={day}
        padding={padding}
        camera={
          isEmpty && center ? { type: 'center', center, zoom: EMPTY_DAY_ZOOM, padding } : undefined
        }
      />
    </View>
  );
}
