import path from 'node:path';
import { normalizeText, placeTypeSchema, type PlaceSource } from '@wayfinch/common';
import { z } from 'zod';
import { findCountryCode, isCountryCode } from '../../search/countries.ts';
import type { SkippedRow } from './importReport.ts';
import { getSummarySubject, isVisitable } from './isVisitable.ts';
import { findPlaceKind, type PlaceKind } from './placeKinds.ts';
import {
  computeProminence,
  createFallbackId,
  recordNameSchema,
  requiredTextSchema,
  WIKIDATA_ID_PATTERN,
  type PlaceRecord,
} from './placeRecord.ts';
import { readCsvRows } from './readCsvRows.ts';

/** A longer description is a guide text, not a one-line summary. */
const MAX_SUMMARY_LENGTH = 250;
const MAX_TEXT_LENGTH = 2000;

const DEFAULT_KIND: PlaceKind = {
  category: 'monument',
  type: 'monument',
  interests: ['history'],
  durationMinutes: 20,
};

/** Mostly wrecks, crash sites and airfields, so a row is listed only when it names a known kind. */
const RARELY_VISITABLE_CATEGORIES = ['macabre', 'military'];

/** Reads a decimal comma and a typographic minus sign. */
function parseDecimal(text: string): number {
  return Number(text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-'));
}

/** Reads "-9.14" and "9.14° W". */
function parseDegrees(text: string): number {
  const [, digits, hemisphere = ''] = /^([\d.,]+) ?°? ?([NSEW]?)$/i.exec(text) ?? [];
  if (!digits) return parseDecimal(text.replace(/(?<=\d)°$/, ''));
  return /[SW]/i.test(hemisphere) ? -parseDecimal(digits) : parseDecimal(digits);
}

function createNumberSchema(parseNumber: (text: string) => number, min: number, max: number) {
  const isInRange = (text: string) => parseNumber(text) >= min && parseNumber(text) <= max;
  return requiredTextSchema
    .refine(isInRange, `must be a number from ${min} to ${max}`)
    .transform(parseNumber);
}

/** A rank is an integer, so a separator before three digits groups thousands. */
function parseRank(text: string): number {
  return parseDecimal(text.replace(/[,.'’ ](?=\d{3}\b)/g, ''));
}

const optionalTextSchema = z
  .string()
  .normalize('NFC')
  .max(MAX_TEXT_LENGTH, `must have at most ${MAX_TEXT_LENGTH} characters`)
  .optional();

const rowSchema = z
  .object({
    name: recordNameSchema,
    lat: createNumberSchema(parseDegrees, -90, 90),
    lng: createNumberSchema(parseDegrees, -180, 180),
    wikidataId: z
      .string()
      .overwrite((text) => text.replace(/.*\//, '').toUpperCase())
      .regex(WIKIDATA_ID_PATTERN, 'must be an id such as Q243')
      .optional(),
    rating: createNumberSchema(parseDecimal, 0, 5).optional(),
    fameRank: createNumberSchema(parseRank, 1, 1_000_000_000).optional(),
    sourceUrl: z.httpUrl('must be an http or https URL').optional(),
    localName: optionalTextSchema,
    alternateNames: optionalTextSchema,
    category: optionalTextSchema,
    type: optionalTextSchema,
    city: optionalTextSchema,
    country: optionalTextSchema,
    address: optionalTextSchema,
    openingHours: optionalTextSchema,
    description: optionalTextSchema,
    source: optionalTextSchema,
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, 'lat and lng are both 0');
type Row = z.output<typeof rowSchema>;

const headersByField: Record<keyof Row, string[]> = {
  name: ['name', 'placename', 'title', 'itemlabel'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  wikidataId: ['wikidataid', 'wikidata', 'qid'],
  rating: ['rating', 'score'],
  fameRank: ['famerank', 'rank'],
  sourceUrl: ['sourceurl'],
  localName: ['localname'],
  alternateNames: ['alternatenames', 'altnames'],
  category: ['category', 'kind'],
  type: ['type'],
  city: ['city'],
  country: ['countrycode', 'iso', 'country'],
  address: ['address'],
  openingHours: ['openinghours', 'hours'],
  description: ['description', 'summary'],
  source: ['source', 'credit'],
};

/** The category column fixes the category. The type, the summary or the name then refine it. */
function classifyRow({ category = '', type = '', name }: Row, summary: string): PlaceKind {
  const broadKind = findPlaceKind(category);
  const kind =
    findPlaceKind(type.replace(/(?<=[a-z])[A-Z]/g, ' $&'), broadKind?.category) ??
    findPlaceKind(getSummarySubject(summary), broadKind?.category) ??
    findPlaceKind(name, broadKind?.category ?? (category ? DEFAULT_KIND.category : undefined)) ??
    broadKind ??
    DEFAULT_KIND;
  const explicitType = placeTypeSchema.options.find((option) => option === type);
  return explicitType ? { ...kind, type: explicitType } : kind;
}

function getSource({ source, sourceUrl, wikidataId }: Row, filePath: string): PlaceSource {
  if (wikidataId && !source) {
    return { credit: 'Wikidata (CC0)', url: `https://www.wikidata.org/wiki/${wikidataId}` };
  }
  return { credit: source ?? path.parse(filePath).name, url: sourceUrl ?? null };
}

function parseCountry(country = ''): string | null {
  const code = country.toUpperCase();
  return isCountryCode(code) ? code : (findCountryCode(normalizeText(country)) ?? null);
}

function createRecord(row: Row, filePath: string): PlaceRecord {
  const { name, lat, lng, wikidataId, description = '' } = row;
  const isSummary = description.length <= MAX_SUMMARY_LENGTH;
  const summary = isSummary ? description : '';
  const kind = classifyRow(row, summary);
  const isKnownSite =
    !RARELY_VISITABLE_CATEGORIES.includes(normalizeText(row.category ?? '')) ||
    findPlaceKind(getSummarySubject(summary), DEFAULT_KIND.category) !== undefined ||
    kind.type === 'cemetery';
  return {
    externalId: wikidataId ?? createFallbackId(row),
    name,
    localName: row.localName ?? null,
    alternateNames: row.alternateNames?.split(/ ?[;|] ?/).filter(Boolean) ?? [],
    wikidataId: wikidataId ?? null,
    lat,
    lng,
    kind,
    city: row.city ?? null,
    address: row.address ?? null,
    countryCode: parseCountry(row.country),
    openingHours: row.openingHours ?? null,
    rating: row.rating ?? null,
    reason: summary || null,
    description: isSummary ? null : description,
    isListed: isKnownSite && isVisitable(summary),
    prominence: computeProminence(row.fameRank, wikidataId !== undefined),
    source: getSource(row, filePath),
  };
}

export async function* readCsvPlaces(filePath: string): AsyncGenerator<PlaceRecord | SkippedRow> {
  const format = { headersByField, requiredFields: ['name', 'lat', 'lng'], rowSchema };
  for await (const row of readCsvRows(filePath, format)) {
    yield 'cause' in row ? row : createRecord(row.values, filePath);
  }
}
