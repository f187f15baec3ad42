import {
  computeDistanceM,
  coordinatesSchema,
  createPrivatePlace,
  normalizeText,
  type Area,
  type Place,
  type PlaceCategory,
} from '@wayfinch/common';
import { v5 as createNameBasedId } from 'uuid';
import type { RankedPlace } from '../../../clients/aiOutput.schema.ts';
import {
  insertPrivatePlaces,
  listCandidatePlacesByIds,
  type CandidatePlace,
} from '../../../models/place.model.ts';
import { insertThreadPlaces } from '../../../models/thread.model.ts';
import type { ReplyContext } from '../replyContext.ts';
import { getAreaId } from './tripDestinations.ts';

type ApproximatePlace = Place & Partial<CandidatePlace>;

const DEFAULTS_BY_CATEGORY: Record<PlaceCategory, Partial<CandidatePlace>> = {
  monument: { type: 'monument', durationMinutes: 60, interests: ['history', 'architecture'] },
  museum: { type: 'museum', durationMinutes: 90, interests: ['museums'], isIndoor: true },
  nature: { type: 'park', durationMinutes: 60, interests: ['nature'], isIndoor: false },
  viewpoint: { type: 'viewpoint', durationMinutes: 30, interests: ['views'] },
  food: {
    type: 'restaurant',
    durationMinutes: 60,
    interests: ['food'],
    mealTypes: ['lunch', 'dinner'],
  },
};

/** Returns undefined unless the model's coordinates lie inside `area`. */
export function toApproximatePlace(
  idNamespace: string,
  area: Area,
  rankedPlace: RankedPlace,
): ApproximatePlace | undefined {
  const { data: coordinates } = coordinatesSchema.safeParse(rankedPlace);
  if (!coordinates || computeDistanceM(area, coordinates) > area.radiusM) return undefined;

  const { name, reason, localTip } = rankedPlace;
  const place = createPrivatePlace({
    // A name keeps its id within idNamespace, so saving twice is recognized as a duplicate.
    id: createNameBasedId(`${getAreaId(area)}/${normalizeText(name)}`, idNamespace),
    origin: 'approximate',
    name,
    category: rankedPlace.category ?? undefined,
    ...coordinates,
    city: area.name,
    countryCode: area.countryCode,
    timeZone: area.timeZone,
  });
  return { ...place, ...DEFAULTS_BY_CATEGORY[place.category], reason, localTip };
}

/** Stores those of `rankedPlaces` that have usable coordinates, as private places of the thread. */
export async function createApproximatePlaces(
  { database, thread }: ReplyContext,
  area: Area,
  rankedPlaces: RankedPlace[],
): Promise<CandidatePlace[]> {
  const places = rankedPlaces.flatMap(
    (rankedPlace) => toApproximatePlace(thread.id, area, rankedPlace) ?? [],
  );
  if (places.length === 0) return [];

  const placeIds = places.map(({ id }) => id);
  await database.transaction().execute(async (transaction) => {
    await insertPrivatePlaces(transaction, places);
    await insertThreadPlaces(transaction, thread.id, placeIds);
  });
  return listCandidatePlacesByIds(database, placeIds);
}
