import { coordinatesSchema, type Coordinates } from '@wayfinch/common';
import { z } from 'zod';
import { createInvalidRow, type SkippedRow } from './importReport.ts';
import { findPlaceKind, type PlaceKind } from './placeKinds.ts';
import {
  computeProminence,
  createFallbackId,
  recordNameSchema,
  WIKIDATA_ID_PATTERN,
  type PlaceRecord,
} from './placeRecord.ts';

const OSM_CREDIT = 'OpenStreetMap contributors (ODbL)';
const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

/** The tags that say what a feature is, the most telling first, each with the tags that refine it. */
const KIND_TAG_GROUPS = [
  ['museum', 'tourism'],
  ['amenity', 'religion'],
  ['castle_type', 'historic'],
  ['leisure'],
  ['water', 'natural'],
  ['waterway'],
  ['man_made'],
  ['aerialway'],
  ['shop'],
  ['place'],
  ['boundary'],
  ['building'],
];

const ALTERNATE_NAME_TAGS = [
  'alt_name',
  'short_name',
  'official_name',
  'int_name',
  'name:es',
  'name:pt',
];

type Tags = Partial<Record<string, string>>;

const tagValueSchema = z
  .union([z.string(), z.number()])
  .transform(
    (value) =>
      String(value)
        .toWellFormed()
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim() || undefined,
  )
  .catch(undefined);

function listPositions(coordinates: unknown): unknown[][] {
  if (!Array.isArray(coordinates)) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(listPositions) : [coordinates];
}

/** Converters from spreadsheets write coordinates as strings. */
function parseCoordinate(value: unknown): unknown {
  return typeof value === 'string' && value.trim() ? Number(value) : value;
}

function computeMidpoint(values: number[]): number {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (min + max) / 2;
}

const positionsSchema = z.array(coordinatesSchema).min(1);

/** Returns the center of the bounding box of a point, line or polygon. */
function computeCenter(coordinates: unknown): Coordinates | undefined {
  const { data: positions } = positionsSchema.safeParse(
    listPositions(coordinates).map(([lng, lat]) => ({
      lat: parseCoordinate(lat),
      lng: parseCoordinate(lng),
    })),
  );
  return (
    positions && {
      lat: computeMidpoint(positions.map(({ lat }) => lat)),
      lng: computeMidpoint(positions.map(({ lng }) => lng)),
    }
  );
}

const featureSchema = z.object(
  {
    id: tagValueSchema,
    properties: z.record(z.string(), tagValueSchema, 'are missing'),
    geometry: z.object({ coordinates: z.unknown().optional() }, 'is missing'),
  },
  'feature must be an object',
);

const namesSchema = z.object({ name: recordNameSchema });

function classifyTags(tags: Tags): PlaceKind | undefined {
  const kinds = KIND_TAG_GROUPS.flatMap(
    (keys) => findPlaceKind(keys.map((key) => tags[key]).join(' ')) ?? [],
  );
  // `tourism=attraction` gives the generic type, which any other tag makes more specific.
  return kinds.find((kind) => kind.type !== 'monument') ?? kinds[0];
}

function isOpenToVisitors(tags: Tags): boolean {
  const isDisused =
    tags.disused === 'yes' || 'disused:tourism' in tags || 'disused:amenity' in tags;
  const isClosed = /^(closed|off)$/i.test(tags.opening_hours ?? '');
  return !isDisused && !isClosed && tags.access !== 'private' && tags.access !== 'no';
}

function formatAddress(tags: Tags): string | null {
  if (!tags['addr:street']) return null;
  return [tags['addr:street'], tags['addr:housenumber']].filter(Boolean).join(' ');
}

/** Overpass Turbo writes "way/123". osmium writes the type and the number as two attributes. */
function findOsmId(featureId: string | undefined, tags: Tags): string | undefined {
  const candidates = [featureId, tags['@id'], `${tags['@type']}/${tags['@id']}`];
  return candidates.find((id) => OSM_ID_PATTERN.test(id ?? ''));
}

export function parseOsmFeature(input: unknown, location: string): PlaceRecord | SkippedRow {
  const feature = featureSchema.safeParse(input);
  if (!feature.success) return createInvalidRow(location, feature.error);

  const tags = feature.data.properties;
  const osmId = findOsmId(feature.data.id, tags);
  const names = namesSchema.safeParse({ name: tags['name:en'] ?? tags.name });
  const center = computeCenter(feature.data.geometry.coordinates);
  const kind = classifyTags(tags);
  if (!names.success) return { ...createInvalidRow(location, names.error), detail: osmId };
  if (!center)
    return { location, cause: 'geometry has no valid WGS 84 coordinates', detail: osmId };
  if (!kind) return { location, cause: 'no tag names a supported kind of place', detail: osmId };

  const { name } = names.data;
  const wikidataId = tags.wikidata?.match(WIKIDATA_ID_PATTERN)?.[0] ?? null;
  return {
    ...center,
    externalId: osmId ?? createFallbackId({ name, ...center }),
    name,
    localName: tags.name === name ? null : (tags.name ?? null),
    alternateNames: ALTERNATE_NAME_TAGS.flatMap((key) => tags[key]?.split(/ ?; ?/) ?? []),
    wikidataId,
    kind,
    city: null,
    address: formatAddress(tags),
    countryCode: null,
    openingHours: tags.opening_hours ?? null,
    rating: null,
    reason: tags['description:en'] ?? null,
    description: null,
    isListed: isOpenToVisitors(tags),
    prominence: computeProminence(undefined, wikidataId !== null),
    source: { credit: OSM_CREDIT, url: `https://www.openstreetmap.org/${osmId ?? 'copyright'}` },
  };
}
