import { visitRequestSchema, type VisitResult } from '@wayfinch/common';
import { z } from 'zod';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { isPermanentError } from '../apiClient';
import type { SyncContext } from '../planSync/syncContext';
import { createVisit } from '../visit.api';
import { createStoredValue } from './storedValue';

const RETRY_DELAY_MS = 30_000;

const queuedVisitSchema = z.object({ request: visitRequestSchema, placeName: z.string() });
export type QueuedVisit = z.infer<typeof queuedVisitSchema>;

interface VisitQueueListener {
  onChange: (visits: QueuedVisit[]) => void;
  /** `result` is null when the API refused the visit. */
  onAnswered: (visit: QueuedVisit, result: VisitResult | null) => void;
  /** `visits` stay queued because a request failed. */
  onDelayed: (visits: QueuedVisit[]) => void;
}

export function createVisitQueue(context: SyncContext, listener: VisitQueueListener) {
  const { apiClient, sessionSignal, logError } = context;
  const visits = createStoredValue(
    context,
    'visitQueue',
    z.array(queuedVisitSchema),
    [],
    listener.onChange,
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  sessionSignal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function sendVisit({ request }: QueuedVisit): Promise<VisitResult | null> {
    try {
      return await createVisit(apiClient, request);
    } catch (error) {
      if (isPermanentError(error)) return null;
      throw error;
    }
  }

  async function sendVisits(): Promise<void> {
    for (const visit of visits.get()) {
      if (sessionSignal.aborted) return;
      const result = await sendVisit(visit);
      await visits.set(visits.get().filter(({ request }) => request.id !== visit.request.id));
      if (!sessionSignal.aborted) listener.onAnswered(visit, result);
    }
  }

  /** Sends the queue in order. Never rejects, and retries by itself. */
  const flushVisits = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      await sendVisits();
    } catch (error) {
      logError(error);
      if (sessionSignal.aborted) return;
      listener.onDelayed(visits.get());
      retryTimer = setTimeout(() => void flushVisits(), RETRY_DELAY_MS);
    }
  });

  return {
    restoreState: visits.restoreState,
    flushVisits,
    enqueueVisit: (visit: QueuedVisit) => void visits.set([...visits.get(), visit]),
  };
}
