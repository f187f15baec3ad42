import type { ChatMessage } from '@wayfinch/common';
import { useMemo, useState } from 'react';
import { applyResolvedPlaces, isItineraryReply } from './itinerary/scheduleItinerary';
import { useLocalChat } from './useLocalChat';

/** One itinerary is expanded: the latest, or the one that the user opened since the last message. */
export function useExpandedItinerary(threadId: string, messages: ChatMessage[]) {
  const placesByUnresolvedId = useLocalChat(threadId, (chat) => chat.placesByUnresolvedId);
  const [choice, setChoice] = useState<{ replyId: string; lastReplyId?: string } | null>(null);
  const itineraryReplies = useMemo(() => messages.filter(isItineraryReply), [messages]);
  const lastReply = messages.findLast((message) => message.role === 'assistant');
  const chosenReplyId = choice?.lastReplyId === lastReply?.id ? choice?.replyId : undefined;

  const expandedReply = useMemo(() => {
    const reply =
      itineraryReplies.find(({ id }) => id === chosenReplyId) ?? itineraryReplies.at(-1);
    return reply ? applyResolvedPlaces(reply, placesByUnresolvedId) : null;
  }, [chosenReplyId, itineraryReplies, placesByUnresolvedId]);

  return {
    itineraryReplies,
    expandedReply,
    focusedReply: chosenReplyId && expandedReply ? expandedReply : lastReply,
    expandItinerary: (replyId: string) => setChoice({ replyId, lastReplyId: lastReply?.id }),
  };
}
