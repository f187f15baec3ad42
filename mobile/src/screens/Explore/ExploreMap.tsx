import type { Coordinates, Destination, Place } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapViewport, MapViewProps } from '../../adapters/mapView';
import { AppMap } from '../../components/map/AppMap';
import { ClusterPin } from '../../components/map/ClusterPin';
import { createPlaceMarker, type MarkerPlace } from '../../components/map/createPlaceMarker';
import { PLACE_PIN_SIZE } from '../../components/map/PlacePin';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapPosition } from '../../utils/mapCamera';
import { createClusters, type Cluster } from './createClusters';
import { cropBounds } from './cropBounds';
import { isInBounds } from './isInBounds';
import { getAreaPosition } from './useExploreCamera';
import { CONTROLS_HEIGHT, DRAWER_COLLAPSED_HEIGHT, useExploreLayout } from './useExploreLayout';

const CLUSTER_ZOOM_STEP = 1.5;
const PIN_RADIUS = PLACE_PIN_SIZE / 2;

interface ExploreMapProps extends Pick<MapViewProps, 'camera' | 'userLocation' | 'onPress'> {
  viewport: MapViewport | null;
  places?: Place[];
  destinations?: Destination[];
  /** Never part of a cluster. */
  selectedPlace?: Place;
  isDrawerCollapsed: boolean;
  /** The bounds exclude the area under the search field and the chips. */
  onViewportChange: (viewport: MapViewport) => void;
  onPressPlace: (place: Place) => void;
  onMoveCamera: (position: MapPosition) => void;
}

/** Omits the items in the lowest `bottomInset` points, where a pin could not be pressed. */
function useClusters<Item extends Coordinates>(
  items: Item[] | undefined,
  viewport: MapViewport | null,
  bottomInset: number,
) {
  return useMemo(() => {
    if (!items || !viewport) return [];
    const bounds = cropBounds(viewport, { bottom: bottomInset + PIN_RADIUS });
    return createClusters(
      items.filter((item) => isInBounds(item, bounds)),
      viewport,
    );
  }, [bottomInset, items, viewport]);
}

export function ExploreMap({
  viewport,
  places,
  destinations,
  selectedPlace,
  isDrawerCollapsed,
  onViewportChange,
  onPressPlace,
  onMoveCamera,
  ...mapProps
}: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const { formatCityName } = useFormatters();
  const { topBarBottom, drawerHeight } = useExploreLayout();
  const bottomInset =
    (isDrawerCollapsed ? DRAWER_COLLAPSED_HEIGHT : drawerHeight) + CONTROLS_HEIGHT;
  const unselectedPlaces = useMemo(
    () => places?.filter(({ id }) => id !== selectedPlace?.id),
    [places, selectedPlace],
  );
  const placeClusters = useClusters(unselectedPlaces, viewport, bottomInset);
  const destinationClusters = useClusters(destinations, viewport, bottomInset);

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
        onViewportChange({
          ...nextViewport,
          bounds: cropBounds(nextViewport, { top: topBarBottom + PIN_RADIUS }),
        })
      }
      {...mapProps}
    />
  );
}
