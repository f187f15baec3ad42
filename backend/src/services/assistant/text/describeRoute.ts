import type { Interest } from '@wayfinch/common';
import { maxBy, orderBy, uniq, uniqBy } from 'es-toolkit';
import { getInterests, sumVisitMinutes } from '../../../itinerary/candidateRules.ts';
import { listSights } from '../../../itinerary/day/visits.ts';
import type { ItineraryDay } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { getShortDistrictName } from '../trips/districtPlaces.ts';
import {
  getTripDestination,
  getTripPlace,
  listStayDestinations,
  type ScheduledTrip,
} from '../trips/scheduledTrip.ts';

const MAX_PHRASE_COUNT = 4;
/** An interest describes a district when it fills this share of the time there. */
const MIN_THEME_SHARE = 0.35;

/** Returns the one of `interests` on which `sights` spend the most time, if that is a fair share. */
function findMainInterest(sights: CandidatePlace[], interests: Interest[]): Interest | undefined {
  const sumInterestMinutes = (interest: Interest) =>
    sumVisitMinutes(sights.filter((sight) => getInterests(sight).includes(interest)));
  return maxBy(
    interests.filter(
      (interest) => sumInterestMinutes(interest) >= sumVisitMinutes(sights) * MIN_THEME_SHARE,
    ),
    sumInterestMinutes,
  );
}

/** Returns what sets `day` apart: a new district, preferably one that serves a stated interest. */
function findDayTheme(trip: ScheduledTrip, day: ItineraryDay, usedValues: Set<string | undefined>) {
  const isNew = (value: string) => !usedValues.has(value);
  const daySights = listSights(day.stops).map(({ placeId }) => getTripPlace(trip, placeId));
  const statedInterests = trip.itinerary.preferences.interests.filter(isNew);
  const themes = day.districts.filter(isNew).map((district) => {
    const sights = daySights.filter((sight) => sight.district === district);
    const interests = uniq(sights.flatMap((sight) => getInterests(sight).slice(0, 1)));
    const statedInterest = findMainInterest(sights, statedInterests);
    const interest =
      statedInterest ??
      findMainInterest(sights, interests.filter(isNew)) ??
      findMainInterest(sights, interests);
    return {
      district,
      interest,
      isStated: Boolean(statedInterest),
      minutes: sumVisitMinutes(sights),
    };
  });
  return orderBy(themes, ['isStated', 'minutes'], ['desc', 'desc'])[0];
}

function listDayPhrases(translate: Translator, trip: ScheduledTrip): string[] {
  const usedValues = new Set<string | undefined>();
  let previousInterest: Interest | undefined;
  return trip.itinerary.days.flatMap((day) => {
    if (day.isDayTrip) {
      previousInterest = undefined;
      const { name } = getTripDestination(trip, day.destinationId).area;
      return translate('assistant.route.dayTrip', { name });
    }
    const dayTheme = findDayTheme(trip, day, usedValues);
    if (!dayTheme) return [];

    const { district, interest } = dayTheme;
    usedValues.add(district).add(interest);
    const name = getShortDistrictName(district);
    // A repeated theme is said once: "museums around Ueno and Roppongi".
    const isRepeated = interest === previousInterest;
    previousInterest = interest;
    if (!interest || isRepeated) return name;
    const theme = translate(`assistant.interests.${interest}`);
    return translate('assistant.route.district', { theme, district: name });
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
