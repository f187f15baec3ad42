import { useMutation } from '@tanstack/react-query';
import { computeDistanceM, sortByWatchPriority, type Place } from '@wayfinch/common';
import { Chip } from '@wayfinch/mobile/src/components/Chip';
import { Icon } from '@wayfinch/mobile/src/components/Icon';
import { ListGroup } from '@wayfinch/mobile/src/components/ListGroup';
import { ListRow } from '@wayfinch/mobile/src/components/ListRow';
import { PlaceTile } from '@wayfinch/mobile/src/components/PlaceTile';
import { colors, sizes, spacing } from '@wayfinch/mobile/src/config/theme';
import { useRuntime } from '@wayfinch/mobile/src/runtime/RuntimeContext';
import { useTripDay } from '@wayfinch/mobile/src/screens/Trip/useTripDay';
import { formatDistance } from '@wayfinch/mobile/src/utils/formatQuantities';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  GRANTED_PERMISSIONS,
  setSimulatedPermissions,
  simulatedLocationStore,
  type SimulatedPermissions,
} from '../previewLocationSource';
import { simulateWalk } from '../simulateWalk';

const MAX_DESTINATION_COUNT = 3;

const PERMISSION_PRESETS: Record<string, SimulatedPermissions> = {
  Always: GRANTED_PERMISSIONS,
  'While using': {
    permissions: { foreground: 'granted', background: 'denied', isPrecise: true },
    notificationPermission: 'granted',
  },
  Approximate: {
    permissions: { foreground: 'granted', background: 'granted', isPrecise: false },
    notificationPermission: 'granted',
  },
  Denied: {
    permissions: { foreground: 'blocked', background: 'blocked', isPrecise: true },
    notificationPermission: 'granted',
  },
  'No notifications': { ...GRANTED_PERMISSIONS, notificationPermission: 'blocked' },
};

export function SimulatedWalkSection() {
  const coordinates = useStore(simulatedLocationStore, (state) => state.coordinates);
  const watchedPlaces = useStore(useRuntime().proximityStore, (state) => state.watchedPlaces);
  const nextPlace = useTripDay()?.remainingStops[0]?.place;
  const walk = useMutation<void, Error, Place>({ mutationFn: simulateWalk, networkMode: 'always' });

  function listDestinations(): Place[] {
    if (walk.isPending) return [walk.variables];
    if (nextPlace) return [nextPlace];
    const sortedPlaces = sortByWatchPriority(watchedPlaces, coordinates);
    return sortedPlaces.slice(0, MAX_DESTINATION_COUNT).map(({ place }) => place);
  }

  const destinations = listDestinations();
  return (
    <ListGroup title="Simulated walk" footnote="The 20 seconds at the place are fast-forwarded.">
      {destinations.length === 0 && (
        <ListRow title="No place to walk to" subtitle="Sign in, with location and alerts on." />
      )}
      {destinations.map((place) => (
        <ListRow
          key={place.id}
          title={`Walk to ${place.name}`}
          subtitle={formatDistance(computeDistanceM(coordinates, place), 'metric', 'en')}
          leading={<PlaceTile place={place} size={sizes.chip} />}
          trailing={
            walk.isPending ? <ActivityIndicator /> : <Icon name="walk" color={colors.link} />
          }
          onPress={walk.isPending ? undefined : () => walk.mutate(place)}
        />
      ))}
    </ListGroup>
  );
}

export function PermissionsSection() {
  const { permissions, notificationPermission } = useStore(simulatedLocationStore);

  return (
    <ListGroup title="Location permission">
      <View role="radiogroup" aria-label="Location permission" style={styles.presets}>
        {Object.entries(PERMISSION_PRESETS).map(([label, preset]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={
              shallow(preset.permissions, permissions) &&
              preset.notificationPermission === notificationPermission
            }
            onPress={() => setSimulatedPermissions(preset)}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: spacing.sm },
});
