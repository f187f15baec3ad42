import type { Itinerary, Suggestion } from '@wayfinch/common';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';

type BaselineStop = Pick<Suggestion, 'placeId' | 'dayNumber'> & Partial<Suggestion>;

/** The version that a plan and a revision both derive from. */
export interface Baseline {
  stops: BaselineStop[];
  /** Null when only the places of that version are known. */
  itinerary: Itinerary | null;
  /** True when the assistant revised the plan itself, not an earlier reply. */
  isPlan: boolean;
}

/** Returns null when `reply` is not a revision of what the thread's plan holds. */
export function findBaseline(
  reply: ItineraryReply,
  loadedReplies: ItineraryReply[],
  savedMessageId: string | null,
): Baseline | null {
  if (reply.id === savedMessageId) return null;
  const repliesById = new Map(loadedReplies.map((loadedReply) => [loadedReply.id, loadedReply]));

  let { itinerary } = reply;
  while (itinerary.previousMessageId) {
    const ancestor = repliesById.get(itinerary.previousMessageId);
    if (!ancestor) break;
    itinerary = ancestor.itinerary;
    if (ancestor.id === savedMessageId) {
      return { stops: ancestor.suggestions, itinerary, isPlan: false };
    }
  }

  // `itinerary` is now the oldest loaded version, and none since it has been saved.
  const { previousStops, previousMessageId } = itinerary;
  if (previousStops.length === 0) return null;
  return { stops: previousStops, itinerary: null, isPlan: previousMessageId === null };
}
