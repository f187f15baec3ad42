import type { Coordinates, Destination, Place } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapViewport, MapViewProps } from '../../adapters/mapView';
import { AppMap } from '../../components/map/AppMap';
import { ClusterPin } from '../../components/map/ClusterPin';
import { createPlaceMarker, MARKER_Z_INDEX } from '../../components/map/createPlaceMarker';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapPosition } from '../../utils/mapCamera';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../utils/mercator';
import { createClusterIndex, queryClusterIndex, type Cluster } from './clusterIndex';
import { getAreaPosition } from './useExploreCamera';
import { useExploreLayout } from './useExploreLayout';

interface ExploreMapProps extends Pick<MapViewProps, 'camera' | 'userLocation' | 'onPress'> {
  viewport: MapViewport | null;
  places?: Place[];
  destinations?: Destination[];
  /** Never part of a cluster. */
  selectedPlace?: Place;
  /** The bounds exclude the area under the search field and the chips. */
  onViewportChange: (viewport: MapViewport) => void;
  onPressPlace: (place: Place) => void;
  onMoveCamera: (position: MapPosition) => void;
}

function cropViewportTop(viewport: MapViewport, topInset: number): MapViewport {
  const { bounds, zoom } = viewport;
  const { x, y } = projectCoordinates({ lat: bounds.north, lng: bounds.west });
  const north = unprojectPoint({ x, y: y + topInset / getWorldSize(zoom) }).lat;
  return { ...viewport, bounds: { ...bounds, north: Math.max(north, viewport.center.lat) } };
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
  onViewportChange,
  onPressPlace,
  onMoveCamera,
  ...mapProps
}: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const { formatCityName } = useFormatters();
  const { topBarBottom } = useExploreLayout();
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
      { ...destination, name: formatCityName(destination.name), category: 'viewpoint', type },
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

  return (
    <AppMap
      label={t('mapLabel')}
      markers={markers}
      onViewportChange={(nextViewport) =>
        onViewportChange(cropViewportTop(nextViewport, topBarBottom))
      }
      {...mapProps}
    />
  );
}
