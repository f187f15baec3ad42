import type { Coordinates, Destination, Place } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapViewport, MapViewProps } from '../../adapters/mapView';
import { AppMap } from '../../components/map/AppMap';
import { ClusterPin } from '../../components/map/ClusterPin';
import { createPlaceMarker, type MarkerPlace } from '../../components/map/createPlaceMarker';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapPosition } from '../../utils/mapCamera';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../utils/mercator';
import { CLUSTER_RADIUS, createClusters, type Cluster } from './createClusters';
import { getAreaPosition } from './useExploreCamera';
import { useExploreLayout } from './useExploreLayout';

const CLUSTER_ZOOM_STEP = 1.5;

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
  return useMemo(
    () => (items && viewport ? createClusters(items, viewport) : []),
    [items, viewport],
  );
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
  const placeClusters = useClusters(unselectedPlaces, viewport);
  const destinationClusters = useClusters(destinations, viewport);

  function toClusterMarker(place: MarkerPlace, count: number): MapMarker {
    const zoom = (viewport?.zoom ?? 0) + CLUSTER_ZOOM_STEP;
    return {
      ...createPlaceMarker(place, { onPress: () => onMoveCamera({ center: place, zoom }) }),
      label: t(destinations ? 'destinationCluster' : 'cluster', { count }),
      content: <ClusterPin place={place} count={count} />,
      contentKey: String(count),
    };
  }

  function toPlaceMarker(cluster: Cluster<Place>): MapMarker {
    const [place] = cluster;
    if (cluster.length > 1) return toClusterMarker(place, cluster.length);
    const isSelected = place === selectedPlace;
    return createPlaceMarker(place, { isSelected, onPress: () => onPressPlace(place) });
  }

  function toDestinationMarker(cluster: Cluster<Destination>): MapMarker {
    const [destination] = cluster;
    const [type = 'pin'] = destination.coverTypes;
    const name = formatCityName(destination.name);
    const place: MarkerPlace = { ...destination, name, category: 'viewpoint', type };
    if (cluster.length > 1) return toClusterMarker(place, cluster.length);
    return createPlaceMarker(place, { onPress: () => onMoveCamera(getAreaPosition(destination)) });
  }

  const markers = [
    ...destinationClusters.map(toDestinationMarker),
    ...placeClusters.map(toPlaceMarker),
  ];
  if (selectedPlace) markers.push(toPlaceMarker([selectedPlace]));

  return (
    <AppMap
      label={t('mapLabel')}
      markers={markers}
      onViewportChange={(nextViewport) =>
        onViewportChange(cropViewportTop(nextViewport, topBarBottom + CLUSTER_RADIUS / 2))
      }
      {...mapProps}
    />
  );
}
