import type { ReplyChip } from '@wayfinch/common';
import type { Translator } from '../../../locales/getTranslator.ts';
import type { Conversation } from '../conversation.ts';
import type { ReplyContext } from '../replyContext.ts';
import { DEFAULT_STAY_DAY_COUNT } from '../trips/allocateDays.ts';
import { getAreaId, type TripDestination } from '../trips/tripDestinations.ts';

const MAX_FOLLOW_UP_COUNT = 4;
const FOLLOW_UP_QUESTION_KEYS = ['whatToEat', 'whereToStay', 'whenToGo', 'gettingAround'];
const STARTER_KEYS = ['cityBreak', 'foodWeekend', 'nearMe'];

export function createChip(text: string): ReplyChip {
  return { label: text, text };
}

export function listStarterChips(translate: Translator): ReplyChip[] {
  return STARTER_KEYS.map((key) => createChip(translate(`assistant.chips.starters.${key}`)));
}

export function createGettingAroundChip(translate: Translator): ReplyChip {
  return createChip(translate('assistant.chips.questions.gettingAround'));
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
  return currentTrip?.chips ?? listStarterChips(translate);
}
