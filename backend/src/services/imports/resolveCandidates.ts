import {
  coordinatesSchema,
  MAX_CUSTOM_PLACE_NAME_LENGTH,
  MAX_IMPORT_CANDIDATE_COUNT,
  normalizeText,
  type Area,
  type Place,
} from '@wayfinch/common';
import { round, uniqBy } from 'es-toolkit';
import type { ExtractedPlace, PlaceExtraction } from '../../clients/aiOutput.schema.ts';
import { sanitizeModelText } from '../../clients/sanitizeModelText.ts';
import type { Database } from '../../database/database.ts';
import type { CandidateFields } from '../../models/importCandidate.model.ts';
import { toApproximatePlace } from '../assistant/trips/approximatePlaces.ts';
import { findAreaAt, resolveDestination } from '../places/area.service.ts';
import { geocodePlaceNames, listPlaceIdsByFullName } from '../places/geocoding.service.ts';

/** Factors of the model's confidence. The second leaves a candidate unselected. */
const APPROXIMATE_MATCH_FACTOR = 0.5;
const AMBIGUOUS_MATCH_FACTOR = 0.35;

export interface ResolvedCandidate {
  name: string;
  confidence: number;
  place: Place | null;
}

interface PostLocation {
  area: Area | null;
  countryCode: string | null;
}

export function toCandidateFields({ name, confidence, place }: ResolvedCandidate): CandidateFields {
  return { name, confidence: round(confidence, 2), placeId: place?.id ?? null, customPlace: null };
}

async function findPostArea(
  database: Database,
  { city, countryCode }: PlaceExtraction,
): Promise<Area | null> {
  if (!city) return null;
  const resolution = await resolveDestination(
    database,
    countryCode ? `${city}, ${countryCode}` : city,
  );
  return 'area' in resolution ? resolution.area : null;
}

/** Geocodes `name`. The confidence is the square of the match score, so half a name is unselected. */
export async function matchCatalogPlace(
  database: Database,
  name: string,
  { area, countryCode }: PostLocation,
): Promise<ResolvedCandidate> {
  const unresolvedCandidate = { name, confidence: 0, place: null };
  const [match] = await geocodePlaceNames(database, [name], area ?? undefined);
  if (!match) return unresolvedCandidate;

  const { place, score } = match;
  const candidate = { name: place.name, confidence: score ** 2, place };
  if (area) return candidate;
  if (countryCode && place.countryCode !== countryCode.toUpperCase()) return unresolvedCandidate;

  const homonymIds = await listPlaceIdsByFullName(database, name);
  if (homonymIds.length <= 1) return candidate;
  return { ...candidate, confidence: candidate.confidence * AMBIGUOUS_MATCH_FACTOR };
}

async function resolveCandidate(
  database: Database,
  { userId, ...postLocation }: PostLocation & { userId: string },
  extractedPlace: ExtractedPlace,
): Promise<ResolvedCandidate> {
  const { name, confidence } = extractedPlace;
  // In a post about several cities, the model's coordinates tell which one a name belongs to.
  const { data: coordinates } = coordinatesSchema.safeParse(extractedPlace);
  const area = postLocation.area ?? (coordinates && (await findAreaAt(database, coordinates)));
  const match = await matchCatalogPlace(database, name, { ...postLocation, area: area ?? null });
  // With userId as the namespace of its id, the same name in a later import is a duplicate.
  const approximatePlace =
    area && toApproximatePlace(userId, area, { ...extractedPlace, reason: '', localTip: null });

  if (approximatePlace && match.confidence < APPROXIMATE_MATCH_FACTOR) {
    return { name, confidence: confidence * APPROXIMATE_MATCH_FACTOR, place: approximatePlace };
  }
  return { ...match, confidence: confidence * match.confidence };
}

/** Returns one candidate per place, the most confident first. */
export async function resolveCandidates(
  database: Database,
  userId: string,
  extraction: PlaceExtraction,
): Promise<{ area: Area | null; candidates: ResolvedCandidate[] }> {
  const area = await findPostArea(database, extraction);
  const scope = { userId, area, countryCode: extraction.countryCode };
  const extractedPlaces = extraction.places
    .slice(0, MAX_IMPORT_CANDIDATE_COUNT)
    .map((place) => ({
      ...place,
      name: sanitizeModelText(place.name, MAX_CUSTOM_PLACE_NAME_LENGTH),
    }))
    .filter(({ name }) => normalizeText(name) !== '');

  const candidates: ResolvedCandidate[] = [];
  for (const place of extractedPlaces)
    candidates.push(await resolveCandidate(database, scope, place));
  candidates.sort((first, second) => second.confidence - first.confidence);
  return {
    area,
    candidates: uniqBy(candidates, ({ name, place }) => place?.id ?? normalizeText(name)),
  };
}
