import type { Interest, ReplyChip } from '@wayfinch/common';
import { compact, difference, maxBy } from 'es-toolkit';
import { findApplicableOperation } from '../../../itinerary/reviseItinerary.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import type { ScheduledTrip } from '../trips/scheduledTrip.ts';
import { createChip, createGettingAroundChip } from './chips.ts';

const MIN_STOP_COUNT_TO_LIGHTEN = 4;
const FOLLOW_UP_INTERESTS: Interest[] = ['food', 'views', 'history'];

function offerLighterDay(translate: Translator, trip: ScheduledTrip): string | undefined {
  const busiestDay = maxBy(trip.itinerary.days.toReversed(), ({ stops }) => stops.length);
  if (!busiestDay || busiestDay.stops.length < MIN_STOP_COUNT_TO_LIGHTEN) return undefined;

  const { dayNumber } = busiestDay;
  const operation = findApplicableOperation(trip, [{ type: 'lightenDay', dayNumber }]);
  return operation && translate('assistant.chips.lightenDay', { dayNumber });
}

function offerInterest(translate: Translator, trip: ScheduledTrip): string | undefined {
  const { days, preferences } = trip.itinerary;
  const statedInterests = [...preferences.interests, ...preferences.excludedInterests];
  const operations = difference(FOLLOW_UP_INTERESTS, statedInterests).flatMap((interest) =>
    days.map(({ dayNumber }) => ({ type: 'increaseInterest' as const, interest, dayNumber })),
  );
  const operation = findApplicableOperation(trip, operations);
  return operation && translate(`assistant.chips.more.${operation.interest}`);
}

function offerAddedDay(translate: Translator, trip: ScheduledTrip): string | undefined {
  const { days, notices } = trip.itinerary;
  if (isOuting(trip.request) || notices.some(({ type }) => type === 'fewerDays')) return undefined;

  const operation = findApplicableOperation(trip, [{ type: 'addDay', destinationId: null }]);
  return operation && translate('assistant.chips.addDay', { context: String(days.length + 1) });
}

/** Offers only the revisions that the scheduler can carry out. */
export function listItineraryChips(translate: Translator, trip: ScheduledTrip): ReplyChip[] {
  const texts = compact([
    offerLighterDay(translate, trip),
    offerInterest(translate, trip),
    offerAddedDay(translate, trip),
  ]);
  return [...texts.map(createChip), createGettingAroundChip(translate)];
}
