import type { Coordinates } from '@wayfinch/common';
import Supercluster from 'supercluster';
import type { MapViewport } from '../../adapters/mapView';
import { getWorldSize } from '../../utils/mercator';

/** In points; slightly more than the width of a pin. */
export const CLUSTER_RADIUS = 42;
/** From this zoom on, every item has its own pin. */
const MIN_UNCLUSTERED_ZOOM = 17.5;

/** The first item gives the pin its position and its illustration. */
export type Cluster<Item> = [Item, ...Item[]];

interface ClusterProperties<Item> {
  items: Cluster<Item>;
}

/**
 * Returns the clusters in the viewport. Each item joins the first earlier one within
 * CLUSTER_RADIUS, so `items` must be sorted by descending importance.
 */
export function createClusters<Item extends Coordinates>(
  items: Item[],
  { bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>,
): Cluster<Item>[] {
  // A single level that spans the world keeps the radius exact at a fractional zoom.
  const index = new Supercluster<ClusterProperties<Item>, ClusterProperties<Item>>({
    maxZoom: 0,
    extent: getWorldSize(zoom),
    radius: CLUSTER_RADIUS,
    minPoints: zoom < MIN_UNCLUSTERED_ZOOM ? 2 : Infinity,
    map: (point) => ({ items: [...point.items] }),
    reduce: (cluster, point) => cluster.items.push(...point.items),
  });
  index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: { items: [item] },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );
  return index
    .getClusters([bounds.west, bounds.south, bounds.east, bounds.north], 0)
    .map(({ properties }) => properties.items);
}
