import type { ChatMessage } from '@wayfinch/common';
import { useMemo, useState } from 'react';
import { applyResolvedPlaces, isItineraryReply } from './itinerary/scheduleItinerary';
import { useLocalChat } from './useLocalChat';

/** One itinerary is expanded: the latest, or the one that the user opened since the last message. */
export function useExpandedItinerary(threadId: string, messages: ChatMessage[]) {
  const placesByUnresolvedId = useLocalChat(threadId, (chat) => chat.placesByUnresolvedId);
  const [selection, setSelection] = useState<{ replyId: string; lastReplyId?: string } | null>(
    null,
  );
  const itineraryReplies = useMemo(() => messages.filter(isItineraryReply), [messages]);
  const lastReply = messages.findLast((message) => message.role === 'assistant');
  const selectedReplyId = selection?.lastReplyId === lastReply?.id ? selection?.replyId : undefined;

  const expandedReply = useMemo(() => {
    const reply =
      itineraryReplies.find(({ id }) => id === selectedReplyId) ?? itineraryReplies.at(-1);
    return reply ? applyResolvedPlaces(reply, placesByUnresolvedId) : null;
  }, [selectedReplyId, itineraryReplies, placesByUnresolvedId]);

  return {
    itineraryReplies,
    expandedReply,
    focusedReply: selectedReplyId && expandedReply ? expandedReply : lastReply,
    expandItinerary: (replyId: string) => setSelection({ replyId, lastReplyId: lastReply?.id }),
  };
}
