import type { Place, PlaceOrigin } from './place.schema.ts';

const DEFAULT_DURATION_MINUTES = 60;

interface PrivatePlaceInput
  extends
    Pick<Place, 'id' | 'name' | 'lat' | 'lng'>,
    Partial<
      Pick<Place, 'category' | 'type' | 'city' | 'countryCode' | 'timeZone' | 'durationMinutes'>
    > {
  origin: Exclude<PlaceOrigin, 'catalog'>;
}

/** Creates a traveler's pin or a model's approximate location. */
export function createPrivatePlace(input: PrivatePlaceInput): Place {
  return {
    id: input.id,
    origin: input.origin,
    name: input.name,
    lat: input.lat,
    lng: input.lng,
    category: input.category ?? 'monument',
    type: input.type ?? 'pin',
    destinationId: null,
    city: input.city ?? null,
    district: null,
    countryCode: input.countryCode ?? null,
    rating: null,
    durationMinutes: input.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    timeZone: input.timeZone ?? null,
    openingIntervals: null,
  };
}
