import type { Interest, ReplyChip } from '@wayfinch/common';
import { compact, difference, maxBy } from 'es-toolkit';
import { canAddDay } from '../../../itinerary/revision/calendarOperations.ts';
import { canIncreaseInterest } from '../../../itinerary/revision/interestOperations.ts';
import { canLightenDay } from '../../../itinerary/revision/paceOperations.ts';
import {
  createRevisionState,
  type RevisionState,
} from '../../../itinerary/revision/revisionState.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import type { ScheduledTrip } from '../trips/scheduledTrip.ts';
import { createChip, createGettingAroundChip } from './chips.ts';

const MIN_STOP_COUNT_TO_LIGHTEN = 4;
const FOLLOW_UP_INTERESTS: Interest[] = ['food', 'views', 'history'];

function offerLighterDay(translate: Translator, state: RevisionState): string | null {
  const busiestDay = maxBy(state.days.toReversed(), ({ stops }) => stops.length);
  if (!busiestDay || busiestDay.stops.length < MIN_STOP_COUNT_TO_LIGHTEN) return null;

  const { dayNumber } = busiestDay;
  if (!canLightenDay(state, dayNumber)) return null;
  return translate('assistant.chips.lightenDay', { dayNumber });
}

function offerInterest(translate: Translator, state: RevisionState): string | null {
  const { interests, excludedInterests } = state.preferences;
  const options = difference(FOLLOW_UP_INTERESTS, [...interests, ...excludedInterests]);
  const interest = options.find((option) => canIncreaseInterest(state, option));
  return interest ? translate(`assistant.chips.more.${interest}`) : null;
}

function offerAddedDay(translate: Translator, state: RevisionState): string | null {
  if (!canAddDay(state)) return null;
  return translate('assistant.chips.addDay', { context: String(state.days.length + 1) });
}

/** Offers only the revisions that the scheduler can carry out. */
export function listItineraryChips(translate: Translator, trip: ScheduledTrip): ReplyChip[] {
  const state = createRevisionState(trip);
  const isShortened = trip.itinerary.notices.some(({ type }) => type === 'fewerDays');
  const texts = compact([
    offerLighterDay(translate, state),
    offerInterest(translate, state),
    isShortened || isOuting(trip.request) ? null : offerAddedDay(translate, state),
  ]);
  return [...texts.map(createChip), createGettingAroundChip(translate)];
}
