import { MAX_ITINERARY_DAY_COUNT, type Interest, type ReplyChip } from '@wayfinch/common';
import type { TripState } from '../../../database/tables/assistant.tables.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import type { Conversation } from '../conversation.ts';
import type { ReplyContext } from '../replyContext.ts';
import { DEFAULT_STAY_DAY_COUNT, isOuting } from '../trips/allocateDays.ts';
import { getAreaId, type TripDestination } from '../trips/tripDestinations.ts';

const MAX_FOLLOW_UP_COUNT = 4;
const MIN_STOP_COUNT_TO_LIGHTEN = 4;
const FOLLOW_UP_INTERESTS: Interest[] = ['food', 'views', 'history'];
const FOLLOW_UP_QUESTION_KEYS = ['whatToEat', 'whereToStay', 'whenToGo', 'gettingAround'];
const STARTER_KEYS = ['cityBreak', 'foodWeekend', 'nearMe'];

export function createChip(text: string): ReplyChip {
  return { label: text, text };
}

export function listStarterChips(translate: Translator): ReplyChip[] {
  return STARTER_KEYS.map((key) => createChip(translate(`assistant.chips.starters.${key}`)));
}

export function listItineraryChips(
  translate: Translator,
  { request, itinerary }: Pick<TripState, 'request' | 'itinerary'>,
): ReplyChip[] {
  const { days, preferences, notices } = itinerary;
  const hasUnusedPlaces = !notices.some(({ type }) => type === 'fewerDays');
  const maxStopCount = Math.max(
    MIN_STOP_COUNT_TO_LIGHTEN,
    ...days.map(({ stops }) => stops.length),
  );
  const busiestDay = days.findLast(({ stops }) => stops.length === maxStopCount);
  const statedInterests = [...preferences.interests, ...preferences.excludedInterests];
  const interest = FOLLOW_UP_INTERESTS.find((candidate) => !statedInterests.includes(candidate));

  const texts: string[] = [];
  if (busiestDay)
    texts.push(translate('assistant.chips.lightenDay', { dayNumber: busiestDay.dayNumber }));
  if (interest) texts.push(translate(`assistant.chips.more.${interest}`));
  if (hasUnusedPlaces && !isOuting(request) && days.length < MAX_ITINERARY_DAY_COUNT) {
    texts.push(translate('assistant.chips.addDay', { context: String(days.length + 1) }));
  }
  texts.push(translate('assistant.chips.questions.gettingAround'));
  return texts.map(createChip);
}

/** Offers a trip to each destination that has none yet, then the questions not yet asked. */
export function listAnswerChips(
  { translate, messageText }: ReplyContext,
  { history, currentTrip }: Conversation,
  destinations: TripDestination[],
): ReplyChip[] {
  const plannedAreaIds = currentTrip?.areas.map(getAreaId) ?? [];
  const planTexts = destinations
    .filter(({ id, candidates }) => candidates.length > 0 && !plannedAreaIds.includes(id))
    .map(({ area }) =>
      translate('assistant.chips.planDestination', {
        count: DEFAULT_STAY_DAY_COUNT,
        name: area.name,
      }),
    );
  const hasGuide = destinations.some(({ guide }) => guide !== null);
  const askedTexts = [messageText, ...history.map(({ text }) => text)];
  const questionTexts = FOLLOW_UP_QUESTION_KEYS.map((key) =>
    translate(`assistant.chips.questions.${key}`),
  ).filter((text) => hasGuide && !askedTexts.includes(text));

  const chips = [...planTexts, ...questionTexts].slice(0, MAX_FOLLOW_UP_COUNT).map(createChip);
  if (chips.length > 0) return chips;
  return currentTrip ? listItineraryChips(translate, currentTrip) : listStarterChips(translate);
}
