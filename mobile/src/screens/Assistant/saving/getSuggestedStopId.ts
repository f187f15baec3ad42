import { v5 as createNameBasedUuid } from 'uuid';

/** The id is reproducible, so an update can tell the stops that a thread saved from all others. */
export function getSuggestedStopId(threadId: string, planId: string, placeId: string): string {
  return createNameBasedUuid(`${planId}:${placeId}`, threadId);
}
