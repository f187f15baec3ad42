import type { AiClient } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { RankedPlace } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import {
  EMPTY_TRIP_REQUEST,
  type TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';

const NO_LOCATION = { category: null, lat: null, lng: null };

/** "2 days in Lisbon, museums". */
export const CANNED_TRIP: TripRequest = {
  ...EMPTY_TRIP_REQUEST,
  destinations: [{ name: 'Lisbon', dayCount: null }],
  dayCount: 2,
  interests: ['museums'],
};

export function createRankedPlace(name: string, fields: Partial<RankedPlace> = {}): RankedPlace {
  return { name, reason: 'A canned reason', localTip: 'A canned tip.', ...NO_LOCATION, ...fields };
}

/** Gives the same output for every input. A test replaces one output with `vi.spyOn`. */
export function createCannedAiClient(): AiClient {
  return {
    parseTripRequest: () => Promise.resolve({ kind: 'itinerary', trip: CANNED_TRIP }),
    suggestPlaces: () => Promise.resolve({ places: [] }),
    answerQuestion: () =>
      Promise.resolve({ text: 'Start at Belém Tower.', mentionedPlaceNames: ['Belém Tower'] }),
    extractPlaces: () =>
      Promise.resolve({
        city: 'Lisbon',
        countryCode: 'PT',
        places: [
          { name: 'Belém Tower', confidence: 0.9, ...NO_LOCATION },
          { name: 'Jerónimos Monastery', confidence: 0.3, ...NO_LOCATION },
        ],
      }),
    describePlace: ({ name }, { language }) =>
      Promise.resolve({ text: `A guide to ${name} in ${language}.` }),
  };
}
