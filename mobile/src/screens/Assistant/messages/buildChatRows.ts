import type {
  BookingLink,
  ChatMessage,
  MentionedPlace,
  Reply,
  ScheduleStep,
  Suggestion,
  UnresolvedSuggestion,
  UserMessage,
} from '@wayfinch/common';
import { listChangedDays } from '../itinerary/listChangedDays';
import {
  isItineraryReply,
  scheduleItinerary,
  type ItineraryReply,
  type ScheduledDay,
} from '../itinerary/scheduleItinerary';

type RowContent =
  | { type: 'userMessage'; message: UserMessage }
  | { type: 'progress' | 'failure'; message: UserMessage; reply: Reply }
  | { type: 'quotaNotice' }
  | { type: 'replyText'; reply: Reply }
  | { type: 'collapsedItinerary'; reply: ItineraryReply }
  | { type: 'map'; reply: ItineraryReply; initialDayNumber: number }
  | { type: 'day' | 'collapsedDay'; day: ScheduledDay }
  | { type: 'step'; step: ScheduleStep<Suggestion>; number: number; isNew: boolean }
  | { type: 'unresolved'; suggestion: UnresolvedSuggestion }
  | { type: 'mentionedPlacesMap'; reply: Reply }
  | { type: 'mentionedPlace'; mention: MentionedPlace }
  | { type: 'booking'; links: BookingLink[] }
  | { type: 'footer'; message: UserMessage; reply: Reply; hasFollowUps: boolean };

export type ChatRow = RowContent & { key: string; userMessageId: string | null };

interface ChatRowsInput {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The one itinerary that is listed step by step. */
  expandedReply: ItineraryReply | null;
  /** The days that a revision left unchanged are collapsed, except for these. */
  expandedDayNumbers: number[];
  isQuotaExhausted: boolean;
}

function buildItineraryRows(
  reply: ItineraryReply,
  { messages, expandedDayNumbers }: ChatRowsInput,
): RowContent[] {
  const previousPlaceIds = new Set(reply.itinerary.previousStops.map((stop) => stop.placeId));
  const changedDayNumbers = listChangedDays(reply, messages);
  const listedDayNumbers = new Set([...changedDayNumbers, ...expandedDayNumbers]);
  const firstChangedStop = reply.suggestions.find(({ dayNumber }) =>
    changedDayNumbers.includes(dayNumber),
  );
  const initialDayNumber = firstChangedStop?.dayNumber ?? 1;
  const rows: RowContent[] = [{ type: 'map', reply, initialDayNumber }];
  for (const day of scheduleItinerary(reply)) {
    if (!listedDayNumbers.has(day.dayNumber) && day.unresolvedSuggestions.length === 0) {
      rows.push({ type: 'collapsedDay', day });
      continue;
    }
    rows.push({ type: 'day', day });
    for (const [index, step] of day.schedule.steps.entries()) {
      const isNew = previousPlaceIds.size > 0 && !previousPlaceIds.has(step.stop.placeId);
      rows.push({ type: 'step', step, number: index + 1, isNew });
    }
    for (const suggestion of day.unresolvedSuggestions)
      rows.push({ type: 'unresolved', suggestion });
  }
  return rows;
}

function buildPlaceRows(reply: Reply, input: ChatRowsInput): RowContent[] {
  const { expandedReply } = input;
  const rows: RowContent[] = [];
  if (reply.id === expandedReply?.id) {
    rows.push(...buildItineraryRows(expandedReply, input));
  } else if (isItineraryReply(reply)) {
    return [{ type: 'collapsedItinerary', reply }];
  } else if (reply.mentionedPlaces.length > 0) {
    rows.push({ type: 'mentionedPlacesMap', reply });
  }
  for (const mention of reply.mentionedPlaces) rows.push({ type: 'mentionedPlace', mention });
  if (reply.bookingLinks.length > 0) rows.push({ type: 'booking', links: reply.bookingLinks });
  return rows;
}

/** Flattens the thread to one row per step, so that the list virtualizes inside a long reply. */
export function buildChatRows(input: ChatRowsInput): ChatRow[] {
  const { messages, isQuotaExhausted } = input;
  const replies = messages.filter((message) => message.role === 'assistant');
  const repliesByMessageId = new Map(replies.map((reply) => [reply.userMessageId, reply]));
  const lastReply = replies.at(-1);
  const lastDoneReply = replies.findLast((reply) => reply.status === 'done');

  function buildReplyRows(message: UserMessage): RowContent[] {
    const reply = repliesByMessageId.get(message.id);
    if (!reply) return [];
    if (reply.status === 'pending') return [{ type: 'progress', message, reply }];
    if (reply.status === 'failed' && reply === lastReply) {
      return isQuotaExhausted ? [] : [{ type: 'failure', message, reply }];
    }
    if (reply.status !== 'done') return [{ type: 'replyText', reply }];
    return [
      { type: 'replyText', reply },
      ...buildPlaceRows(reply, input),
      {
        type: 'footer',
        message,
        reply,
        hasFollowUps: reply === lastDoneReply && !isQuotaExhausted,
      },
    ];
  }

  const rows = messages
    .filter((message) => message.role === 'user')
    .flatMap((message) => {
      const contents: RowContent[] = [{ type: 'userMessage', message }, ...buildReplyRows(message)];
      return contents.map((content, index): ChatRow => ({
        ...content,
        key: `${message.id}:${content.type}:${index}`,
        userMessageId: message.id,
      }));
    });
  if (isQuotaExhausted && lastReply?.status !== 'pending') {
    rows.push({ type: 'quotaNotice', key: 'quotaNotice', userMessageId: null });
  }
  return rows;
}
