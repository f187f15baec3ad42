import { randomUUID } from 'node:crypto';
import {
  EMPTY_REPLY_CONTENT,
  type Itinerary,
  type Place,
  type Reply,
  type ReplyContent,
  type Suggestion,
} from '@wayfinch/common';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  JERONIMOS_MONASTERY,
  SAO_JORGE_CASTLE,
  TIME_OUT_MARKET,
} from './placeFixtures.ts';

const LISBON_DAYS = [
  [SAO_JORGE_CASTLE, TIME_OUT_MARKET, CARMO_MUSEUM],
  [JERONIMOS_MONASTERY, BELEM_TOWER],
];

function createSuggestion(place: Place, dayNumber: number): Suggestion {
  const { name, lat, lng, durationMinutes } = place;
  return {
    id: randomUUID(),
    placeId: place.id,
    place,
    name,
    lat,
    lng,
    dayNumber,
    durationMinutes,
    reason: `A highlight of ${place.district}`,
    localTip: place.category === 'food' ? 'Arrive before one.' : null,
    mealType: place.category === 'food' ? 'lunch' : null,
    legTravelMode: null,
    fixedStartTime: null,
  };
}

/** `placesByDay` holds the places of each day in visiting order. */
export function createItineraryContent(
  placesByDay: Place[][] = LISBON_DAYS,
  fields: Partial<Itinerary> = {},
): ReplyContent & { itinerary: Itinerary } {
  return {
    ...EMPTY_REPLY_CONTENT,
    kind: 'itinerary',
    text: 'The old town first, then the river.',
    chips: [{ label: 'More food', text: 'More food' }],
    suggestions: placesByDay.flatMap((places, dayIndex) =>
      places.map((place) => createSuggestion(place, dayIndex + 1)),
    ),
    itinerary: {
      title: '2 days in Lisbon',
      startDate: null,
      endDate: null,
      travelMode: 'walk',
      days: placesByDay.map((places, dayIndex) => ({
        dayNumber: dayIndex + 1,
        title: places[0]?.district ?? '',
        startTime: '10:00',
      })),
      previousMessageId: null,
      previousStops: [],
      ...fields,
    },
  };
}

export function createReply<Fields extends Partial<Reply>>(fields: Fields): Reply & Fields {
  const defaults: Reply = {
    ...EMPTY_REPLY_CONTENT,
    id: randomUUID(),
    threadId: randomUUID(),
    userMessageId: randomUUID(),
    role: 'assistant',
    status: 'done',
    stage: null,
    errorCode: null,
    isAiGenerated: true,
    createdAt: TEST_START_TIME,
  };
  return { ...defaults, ...fields };
}
