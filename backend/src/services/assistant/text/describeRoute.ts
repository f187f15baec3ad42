import type { Interest } from '@wayfinch/common';
import { maxBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { getInterests } from '../../../itinerary/candidateRules.ts';
import { listSights } from '../../../itinerary/day/visits.ts';
import type { ItineraryDay } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import {
  getTripDestination,
  getTripPlace,
  listStayDestinations,
  type ScheduledTrip,
} from '../trips/scheduledTrip.ts';

const MAX_PHRASE_COUNT = 4;

function sumInterestMinutes(sights: CandidatePlace[], interest: Interest): number {
  const matches = sights.filter((sight) => getInterests(sight).includes(interest));
  return sumBy(matches, ({ durationMinutes }) => durationMinutes);
}

/** Returns the one of `interests` on which `sights` spend the most time. */
function findMainInterest(sights: CandidatePlace[], interests: Interest[]): Interest | undefined {
  const coveredInterests = sights.flatMap(getInterests);
  return maxBy(
    interests.filter((interest) => coveredInterests.includes(interest)),
    (interest) => sumInterestMinutes(sights, interest),
  );
}

/** Returns what sets `day` apart from the earlier days: a new district, and a new interest in it. */
function findDayTheme(trip: ScheduledTrip, day: ItineraryDay, usedValues: Set<string | undefined>) {
  const isNew = (value: string) => !usedValues.has(value);
  const sights = listSights(day.stops).map(({ placeId }) => getTripPlace(trip, placeId));
  const district = day.districts.find(isNew);
  const districtSights = sights.filter((sight) => sight.district === district);
  const primaryInterests = uniq(districtSights.flatMap((sight) => getInterests(sight).slice(0, 1)));
  const interest =
    findMainInterest(districtSights, trip.itinerary.preferences.interests.filter(isNew)) ??
    findMainInterest(districtSights, primaryInterests.filter(isNew));
  return { district, interest };
}

function listDayPhrases(translate: Translator, trip: ScheduledTrip): string[] {
  const usedValues = new Set<string | undefined>();
  return trip.itinerary.days.flatMap((day) => {
    if (day.isDayTrip) {
      const { name } = getTripDestination(trip, day.destinationId).area;
      return translate('assistant.route.dayTrip', { name });
    }
    const { district, interest } = findDayTheme(trip, day, usedValues);
    if (!district) return [];

    usedValues.add(district).add(interest);
    if (!interest) return district;
    const theme = translate(`assistant.interests.${interest}`);
    return translate('assistant.route.district', { theme, district });
  });
}

function listStayPhrases(translate: Translator, trip: ScheduledTrip): string[] {
  const stayDays = trip.itinerary.days.filter(({ isDayTrip }) => !isDayTrip);
  return uniqBy(stayDays, ({ destinationId }) => destinationId).map(
    ({ destinationId, dayNumber }, stayIndex) => {
      const { name } = getTripDestination(trip, destinationId).area;
      const key = stayIndex === 0 ? 'firstStay' : 'laterStay';
      return translate(`assistant.route.${key}`, { name, dayNumber });
    },
  );
}

/** Returns a phrase such as "museums in Alfama first, then history in Belém". */
export function describeRoute(translate: Translator, trip: ScheduledTrip): string | null {
  const hasOneStay = listStayDestinations(trip).length === 1;
  const phrases = hasOneStay ? listDayPhrases(translate, trip) : listStayPhrases(translate, trip);
  const [first = null, ...later] = phrases.slice(0, MAX_PHRASE_COUNT);
  if (phrases.length > MAX_PHRASE_COUNT) later.push(translate('assistant.route.more'));
  return later.length > 0 ? translate('assistant.route.sequence', { first, later }) : first;
}
