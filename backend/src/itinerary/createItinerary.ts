import { addCalendarDays, paceSchema, type LocalTime, type Pace } from '@wayfinch/common';
import { keyBy } from 'es-toolkit';
import { getDayDistricts } from './day/dayDistricts.ts';
import { listSights } from './day/visits.ts';
import { DEFAULT_PREFERENCES } from './defaultPreferences.ts';
import type {
  BuildItineraryInput,
  Itinerary,
  ItineraryDay,
  ItineraryStop,
} from './itinerary.types.ts';
import { PACE_LIMITS } from './paceLimits.ts';

interface CreateItineraryInput extends Pick<BuildItineraryInput, 'destinations' | 'preferences'> {
  days: Pick<ItineraryDay, 'destinationId' | 'startTime' | 'stops'>[];
}

/** Returns `minPace`, or the first faster pace that allows as many sights as `stops` has. */
function inferPace(stops: ItineraryStop[], minPace: Pace): Pace {
  const sightCount = listSights(stops).length;
  const minLimit = Math.max(sightCount, PACE_LIMITS[minPace].maxSightCount);
  return paceSchema.options.find((pace) => PACE_LIMITS[pace].maxSightCount >= minLimit) ?? 'packed';
}

function getFixedStartTimes(stops: ItineraryStop[]): Record<string, LocalTime> {
  return Object.fromEntries(
    stops.flatMap(({ placeId, fixedStartTime }) =>
      fixedStartTime ? [[placeId, fixedStartTime]] : [],
    ),
  );
}

/** Turns the days of a saved plan into an itinerary that `reviseItinerary` accepts. */
export function createItinerary(input: CreateItineraryInput): Itinerary {
  const fixedStartTimes = getFixedStartTimes(input.days.flatMap(({ stops }) => stops));
  const preferences = { ...DEFAULT_PREFERENCES, fixedStartTimes, ...input.preferences };
  const candidatesById = keyBy(
    input.destinations.flatMap(({ candidates }) => candidates),
    ({ id }) => id,
  );
  const days = input.days.map((day, dayIndex) => ({
    ...day,
    dayNumber: dayIndex + 1,
    date: preferences.startDate && addCalendarDays(preferences.startDate, dayIndex),
    isDayTrip: false,
    pace: inferPace(day.stops, preferences.pace),
    conditions: { dayStartTime: day.startTime },
    districts: getDayDistricts(
      day.stops.flatMap((stop) => {
        const candidate = candidatesById[stop.placeId];
        return candidate ? { ...stop, candidate } : [];
      }),
    ),
  }));
  return { preferences, days, notices: [] };
}
