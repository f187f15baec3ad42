import { getLocalDateTime } from '@wayfinch/common';
import type { ReplyContext } from '../replyContext.ts';
import type { TripAreas } from '../trips/resolveTripAreas.ts';
import { listScheduledPlaces, type ScheduledTrip } from '../trips/scheduledTrip.ts';
import { getAreaId } from '../trips/tripDestinations.ts';
import { listInterestNames } from './describeItinerary.ts';

function describeSkippedAreas(
  { translate }: ReplyContext,
  { itinerary }: ScheduledTrip,
  tripAreas: TripAreas,
): string | null {
  const unplannedNames = tripAreas.requestedAreas
    .filter(({ area }) => !itinerary.days.some((day) => day.destinationId === getAreaId(area)))
    .map(({ area }) => area.name);
  const names = [...tripAreas.skippedNames, ...unplannedNames];
  return names.length > 0 ? translate('assistant.notices.destinationsSkipped', { names }) : null;
}

function describeStartDate({ translate, clock }: ReplyContext, trip: ScheduledTrip): string | null {
  const { startDate } = trip.itinerary.preferences;
  if (startDate === null) return null;

  const today = getLocalDateTime(clock.now(), trip.destinations[0]?.timeZone ?? 'UTC').date;
  if (startDate < today) return translate('assistant.notices.datesPassed');
  const isPostponed = startDate > (trip.request.startDate ?? today);
  return isPostponed ? translate('assistant.notices.tooLateToday') : null;
}

function describeMissedInterests({ translate }: ReplyContext, trip: ScheduledTrip): string | null {
  const coveredInterests = listScheduledPlaces(trip).flatMap((place) => place.interests);
  const missedInterests = trip.request.interests.filter(
    (interest) => !coveredInterests.includes(interest),
  );
  if (missedInterests.length === 0) return null;
  return translate('assistant.notices.interestsNotCovered', {
    interests: listInterestNames(translate, missedInterests),
  });
}

/** Returns the notices for the parts of a request that the scheduler does not report on. */
export function describeUnmetRequest(
  context: ReplyContext,
  trip: ScheduledTrip,
  tripAreas: TripAreas,
): string[] {
  return [
    describeSkippedAreas(context, trip, tripAreas),
    describeStartDate(context, trip),
    describeMissedInterests(context, trip),
  ].filter((sentence) => sentence !== null);
}
