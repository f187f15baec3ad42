import type { Coordinates } from '@wayfinch/common';
import { projectCoordinates, type WorldPoint } from '@wayfinch/mobile/src/utils/mercator';
import axios from 'axios';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

interface MapLabel extends Coordinates {
  name: string;
}

interface MapFeatures {
  places: Coordinates[];
  districts: MapLabel[];
  cities: MapLabel[];
}

export interface BoundingBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Clockwise on the screen: land is to the right of each edge. */
interface Coastline {
  points: WorldPoint[];
  boundingBox: BoundingBox;
}

export interface MapData extends Omit<MapFeatures, 'places'> {
  coastlines: Coastline[];
  placePoints: WorldPoint[];
}

// Antarctica is left out: the projection cuts it off in a straight line.
const ANTARCTICA_MIN_Y = 0.71;

function createCoastline(ring: Position[]): Coastline {
  const boundingBox = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  const points: WorldPoint[] = [];
  for (const [lng = 0, lat = 0] of ring) {
    const point = projectCoordinates({ lat, lng });
    // Keeps a ring that crosses the antimeridian continuous.
    point.x += Math.round((points.at(-1) ?? point).x - point.x);
    points.push(point);
    boundingBox.minX = Math.min(boundingBox.minX, point.x);
    boundingBox.minY = Math.min(boundingBox.minY, point.y);
    boundingBox.maxX = Math.max(boundingBox.maxX, point.x);
    boundingBox.maxY = Math.max(boundingBox.maxY, point.y);
  }
  return { points, boundingBox };
}

/** A ring that crosses the antimeridian appears at both edges of the world. */
function createWrappedCoastlines(ring: Position[]): Coastline[] {
  const coastline = createCoastline(ring);
  const { minX, maxX } = coastline.boundingBox;
  if (minX >= 0 && maxX <= 1) return [coastline];

  const lngOffset = minX < 0 ? 360 : -360;
  return [coastline, createCoastline(ring.map(([lng = 0, lat = 0]) => [lng + lngOffset, lat]))];
}

export async function fetchMapData(apiUrl: string): Promise<MapData> {
  const [{ data: features }, { data: topology }] = await Promise.all([
    axios.get<MapFeatures>(`${apiUrl}/dev/map-features`),
    axios.get<Topology<{ land: GeometryCollection }>>(`${apiUrl}/dev/map-land`),
  ]);
  const rings = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );

  return {
    cities: features.cities,
    districts: features.districts,
    coastlines: rings
      .flatMap(createWrappedCoastlines)
      .filter(({ boundingBox }) => boundingBox.minY < ANTARCTICA_MIN_Y),
    placePoints: features.places.map(projectCoordinates),
  };
}
