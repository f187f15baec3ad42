import { ApiError, planSchema } from '@wayfinch/common';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { isPermanentError, NetworkError } from '../apiClient';
import { sendPlanCreation, sendPlanDeletion, sendPlanEdit } from '../plan.api';
import type { MutationQueue, RejectedMutation, StoredMutation } from './mutationQueue';
import type { PlanLoader } from './planLoader';
import type { PlanReplica } from './planReplica';
import type { SyncContext } from './syncContext';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SenderOptions {
  queue: MutationQueue;
  replica: PlanReplica;
  loader: PlanLoader;
  onRejected: (rejection: RejectedMutation) => void;
  /** `isDelayed` is true when mutations remain queued because a request failed. */
  onFlushed: (isDelayed: boolean) => void;
}

/** Returns a function that sends the queue in order. It never rejects, and retries by itself. */
export function createMutationSender(
  { apiClient, sessionSignal, logError }: SyncContext,
  { queue, replica, loader, onRejected, onFlushed }: SenderOptions,
): () => Promise<void> {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  sessionSignal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function sendRequest(mutation: StoredMutation, version: number): Promise<void> {
    const { edit, planId } = mutation;
    if (edit.type === 'createPlan') {
      replica.adoptPlan(await sendPlanCreation(apiClient, mutation, edit.plan));
    } else if (edit.type === 'deletePlan') {
      await sendPlanDeletion(apiClient, mutation);
      replica.removePlan(planId);
    } else {
      await loader.receiveDelta(await sendPlanEdit(apiClient, mutation, edit, version));
    }
  }

  function rejectMutation(mutation: StoredMutation, { code: errorCode }: ApiError): void {
    if (mutation.edit.type === 'deletePlan' && errorCode === 'NOT_FOUND') {
      replica.removePlan(mutation.planId);
      return queue.removeMutation(mutation);
    }
    const rejection = { ...mutation, errorCode };
    queue.markRejected(rejection);
    onRejected(rejection);
    loader.refetchPlan(mutation.planId).catch(logError);
  }

  function adoptConflictPlan(error: ApiError, sentVersion: number): void {
    const plan = planSchema.parse(error.details.plan);
    // A server that was restored from a backup reports a version below `sentVersion`.
    if (replica.getVersion(plan.id) === sentVersion) replica.replacePlan(plan);
    else replica.adoptPlan(plan);
  }

  /** Rejects on a failure that keeps `mutation` queued for a later retry. */
  async function sendMutation(mutation: StoredMutation): Promise<void> {
    const version = replica.getVersion(mutation.planId);
    try {
      await sendRequest(mutation, version);
      queue.removeMutation(mutation);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'VERSION_CONFLICT') return adoptConflictPlan(error, version);
      if (!isPermanentError(error)) throw error;
      rejectMutation(mutation, error);
    }
  }

  /** Returns false after a failure. A failure of one plan does not hold back the others. */
  async function sendPendingMutations(): Promise<boolean> {
    const failedPlanIds = new Set<string>();
    while (!sessionSignal.aborted) {
      const mutation = queue.listPending().find(({ planId }) => !failedPlanIds.has(planId));
      if (!mutation) break;
      try {
        await sendMutation(mutation);
      } catch (error) {
        if (error instanceof NetworkError) return false;
        logError(error);
        failedPlanIds.add(mutation.planId);
      }
    }
    return failedPlanIds.size === 0;
  }

  const flushMutationQueue = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    const isComplete = await sendPendingMutations();
    onFlushed(!isComplete);
    if (isComplete || sessionSignal.aborted) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(() => void flushMutationQueue(), retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  });

  return flushMutationQueue;
}
