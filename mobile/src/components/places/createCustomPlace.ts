import type { Coordinates, Place } from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';

export type PinType = 'pin' | 'hotel';

/** Selects only the color of the pin: no category filter reads a custom place. */
export const CUSTOM_PLACE_CATEGORY = 'viewpoint';
const CUSTOM_PLACE_DURATION_MINUTES = 60;

export function createCustomPlace(name: string, type: PinType, { lat, lng }: Coordinates): Place {
  return {
    id: createUuid(),
    origin: 'custom',
    name,
    category: CUSTOM_PLACE_CATEGORY,
    type,
    lat,
    lng,
    durationMinutes: CUSTOM_PLACE_DURATION_MINUTES,
    destinationId: null,
    city: null,
    district: null,
    countryCode: null,
    rating: null,
    timeZone: null,
    openingIntervals: null,
  };
}
