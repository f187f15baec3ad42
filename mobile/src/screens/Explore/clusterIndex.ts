import type { Coordinates } from '@wayfinch/common';
import Supercluster from 'supercluster';
import type { MapViewport } from '../../adapters/mapView';
import { TILE_SIZE } from '../../utils/mercator';

/** In points; about the width of a pin. */
const CLUSTER_RADIUS = 34;
const MAX_CLUSTER_ZOOM = 17;

export interface Cluster {
  id: number;
  center: Coordinates;
  count: number;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

type ClusterIndex<Item> = Supercluster<{ item: Item }, object>;

export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  const index: ClusterIndex<Item> = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );
}

/** Returns the clusters inside the viewport, and the items there that belong to none. */
export function queryClusterIndex<Item>(
  index: ClusterIndex<Item>,
  { bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>,
): { items: Item[]; clusters: Cluster[] } {
  const features = index.getClusters(
    [bounds.west, bounds.south, bounds.east, bounds.north],
    Math.round(zoom),
  );
  const items: Item[] = [];
  const clusters: Cluster[] = [];
  for (const { properties, geometry } of features) {
    if ('item' in properties) {
      items.push(properties.item);
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    clusters.push({
      id: properties.cluster_id,
      center: { lat, lng },
      count: properties.point_count,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    });
  }
  return { items, clusters };
}
