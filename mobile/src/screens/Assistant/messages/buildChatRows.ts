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
import { findChangedDay } from '../itinerary/findChangedDay';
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
  | { type: 'day'; day: ScheduledDay }
  | { type: 'step'; step: ScheduleStep<Suggestion>; number: number; isNew: boolean }
  | { type: 'unresolved'; suggestion: UnresolvedSuggestion }
  | { type: 'mentionedPlace'; mention: MentionedPlace }
  | { type: 'booking'; links: BookingLink[] }
  | { type: 'footer'; message: UserMessage; reply: Reply; hasFollowUps: boolean };

export type ChatRow = RowContent & { key: string; userMessageId: string | null };

interface ChatRowsInput {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The one itinerary that is listed step by step. */
  expandedReply: ItineraryReply | null;
  isQuotaExhausted: boolean;
}

function buildItineraryRows(reply: ItineraryReply, messages: ChatMessage[]): RowContent[] {
  const previousPlaceIds = new Set(reply.itinerary.previousStops.map((stop) => stop.placeId));
  const rows: RowContent[] = [
    { type: 'map', reply, initialDayNumber: findChangedDay(reply, messages) },
  ];
  for (const day of scheduleItinerary(reply)) {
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

function buildPlaceRows(reply: Reply, { messages, expandedReply }: ChatRowsInput): RowContent[] {
  const rows: RowContent[] = [];
  if (reply.id === expandedReply?.id) {
    rows.push(...buildItineraryRows(expandedReply, messages));
  } else if (isItineraryReply(reply)) {
    return [{ type: 'collapsedItinerary', reply }];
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
