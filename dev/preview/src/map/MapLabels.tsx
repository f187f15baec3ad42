import type { Coordinates } from '@wayfinch/common';
import { fontFamilies, mapColors } from '@wayfinch/mobile/src/config/theme';
import type { MapLayout } from '@wayfinch/mobile/src/utils/mapCamera';
import type { Point } from 'pigeon-maps';
import { use } from 'react';
import { TileContentContext } from './SchematicTile';

interface MapLabelsProps {
  zoom: number;
  layout: MapLayout;
  markerPixels: Point[];
  toPixel: (coordinates: Coordinates) => Point;
}

const MIN_DISTRICT_ZOOM = 10.5;
const MAX_CITY_ZOOM = 13;
const CHARACTER_WIDTH = 7.5;
const MARKER_RADIUS = 22;
const MIN_VERTICAL_GAP = 28;

/** Labels for the districts or cities that are in view and collide with nothing. */
export function MapLabels({
  zoom,
  layout: { padding, innerSize },
  markerPixels,
  toPixel,
}: MapLabelsProps) {
  const content = use(TileContentContext);
  if (typeof content === 'string') return null;

  const occupiedAreas = markerPixels.map(([x, y]) => ({ x, y, halfWidth: MARKER_RADIUS }));
  const visibleLabels = [];
  const districts = zoom >= MIN_DISTRICT_ZOOM ? content.districts : [];
  const cities = zoom <= MAX_CITY_ZOOM ? content.cities : [];
  for (const label of [...cities, ...districts]) {
    const [x, y] = toPixel(label);
    const halfWidth = (label.name.length * CHARACTER_WIDTH) / 2 + 4;
    const isInView =
      Math.abs(x - padding.left - innerSize.width / 2) < innerSize.width / 2 - halfWidth &&
      Math.abs(y - padding.top - innerSize.height / 2) < (innerSize.height - MIN_VERTICAL_GAP) / 2;
    if (!isInView) continue;
    const isColliding = occupiedAreas.some(
      (area) =>
        Math.abs(area.x - x) < area.halfWidth + halfWidth &&
        Math.abs(area.y - y) < MIN_VERTICAL_GAP,
    );
    if (isColliding) continue;
    occupiedAreas.push({ x, y, halfWidth });
    visibleLabels.push({ ...label, x, y });
  }

  // Generated content keeps the names out of text queries in browser tests, as on a real map.
  return visibleLabels.map(({ name, lat, x, y }) => (
    <span
      key={`${name}${lat}`}
      aria-hidden
      className="map-label"
      data-name={name}
      style={{ left: x, top: y }}
    />
  ));
}

export const mapLabelCss = `
  .map-label {
    position: absolute;
    transform: translate(-50%, -50%);
    pointer-events: none;
    white-space: nowrap;
    text-transform: uppercase;
    letter-spacing: 1px;
    font: 9.5px ${fontFamilies.semiBold};
    color: ${mapColors.label};
    -webkit-text-stroke: 3px ${mapColors.land};
    paint-order: stroke;
  }
  .map-label::after { content: attr(data-name); }
`;
