import type { Coordinates, Destination, Place } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapViewport, MapViewProps } from '../../adapters/mapView';
import { AppMap } from '../../components/map/AppMap';
import { ClusterPin } from '../../components/map/ClusterPin';
import { createPlaceMarker, MARKER_Z_INDEX } from '../../components/map/createPlaceMarker';
import type { MapPosition } from '../../utils/mapCamera';
import { createClusterIndex, queryClusterIndex, type Cluster } from './clusterIndex';
import { getAreaPosition } from './useExploreCamera';

interface ExploreMapProps extends Pick<
  MapViewProps,
  'camera' | 'userLocation' | 'onViewportChange' | 'onPress'
> {
  viewport: MapViewport | null;
  places?: Place[];
  destinations?: Destination[];
  /** Never part of a cluster. */
  selectedPlace?: Place;
  onPressPlace: (place: Place) => void;
  onMoveCamera: (position: MapPosition) => void;
}

function useClusters<Item extends Coordinates>(
  items: Item[] | undefined,
  viewport: MapViewport | null,
) {
  const index = useMemo(() => createClusterIndex(items ?? []), [items]);
  return viewport ? queryClusterIndex(index, viewport) : { items: [], clusters: [] };
}

export function ExploreMap({
  viewport,
  places,
  destinations,
  selectedPlace,
  onPressPlace,
  onMoveCamera,
  ...mapProps
}: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const unselectedPlaces = useMemo(
    () => places?.filter(({ id }) => id !== selectedPlace?.id),
    [places, selectedPlace],
  );
  const placePins = useClusters(unselectedPlaces, viewport);
  const destinationPins = useClusters(destinations, viewport);

  function toPlaceMarker(place: Place): MapMarker {
    const isSelected = place === selectedPlace;
    return createPlaceMarker(place, { isSelected, onPress: () => onPressPlace(place) });
  }

  function toDestinationMarker(destination: Destination): MapMarker {
    const [type = 'pin'] = destination.coverTypes;
    return createPlaceMarker(
      { ...destination, category: 'viewpoint', type },
      { onPress: () => onMoveCamera(getAreaPosition(destination)) },
    );
  }

  function toClusterMarker({ id, center, count, expansionZoom }: Cluster): MapMarker {
    return {
      id: `cluster:${id}`,
      coordinates: center,
      label: t(destinations ? 'destinationCluster' : 'cluster', { count }),
      content: <ClusterPin count={count} />,
      contentKey: String(count),
      zIndex: MARKER_Z_INDEX.default,
      onPress: () => onMoveCamera({ center, zoom: expansionZoom }),
    };
  }

  const markers = [
    ...[...placePins.clusters, ...destinationPins.clusters].map(toClusterMarker),
    ...destinationPins.items.map(toDestinationMarker),
    ...placePins.items.map(toPlaceMarker),
  ];
  if (selectedPlace) markers.push(toPlaceMarker(selectedPlace));

  return <AppMap label={t('mapLabel')} markers={markers} {...mapProps} />;
}
