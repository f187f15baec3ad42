import { errorCodeSchema, planMutationSchema, type ErrorCode } from '@wayfinch/common';
import { z } from 'zod';
import type { SyncContext } from './syncContext';

const KEY_PREFIX = 'planMutation:';

const storedMutationSchema = planMutationSchema.extend({
  sequenceNumber: z.int(),
  /** Kept here because the plan may be gone when the mutation is rejected. */
  planTitle: z.string(),
  /** Set once the API has refused the mutation. It is then kept only for its text. */
  errorCode: errorCodeSchema.nullable(),
});
export type StoredMutation = z.infer<typeof storedMutationSchema>;
export type RejectedMutation = StoredMutation & { errorCode: ErrorCode };
type NewMutation = Omit<StoredMutation, 'sequenceNumber' | 'errorCode'>;

interface QueueListener {
  onChange: (planIds: string[]) => void;
  onWriteError: (error: unknown) => void;
}

function isRejected(mutation: StoredMutation): mutation is RejectedMutation {
  return mutation.errorCode !== null;
}

/** The mutations that the API has not stored, with one storage row each. */
export function createMutationQueue(
  { userStorage, logError }: SyncContext,
  { onChange, onWriteError }: QueueListener,
) {
  let mutations: StoredMutation[] = [];

  function writeMutation(mutation: StoredMutation): void {
    userStorage.write(KEY_PREFIX + mutation.id, mutation).catch(onWriteError);
  }

  function appendMutation(newMutation: NewMutation): void {
    const sequenceNumber = (mutations.at(-1)?.sequenceNumber ?? 0) + 1;
    const mutation = { ...newMutation, sequenceNumber, errorCode: null };
    mutations = [...mutations, mutation];
    writeMutation(mutation);
    onChange([mutation.planId]);
  }

  async function restoreMutations(): Promise<void> {
    const keys = await userStorage.listKeys(KEY_PREFIX);
    const rows = await Promise.all(
      keys.map((key) => userStorage.read(key, storedMutationSchema).catch(logError)),
    );
    // Mutations appended during the read are newer than every stored row.
    const newMutations = mutations;
    mutations = rows
      .flatMap((row) => row ?? [])
      .filter((row) => !newMutations.some(({ id }) => id === row.id))
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    newMutations.forEach(appendMutation);
  }

  function removeMutation({ id, planId }: StoredMutation): void {
    mutations = mutations.filter((mutation) => mutation.id !== id);
    userStorage.remove([KEY_PREFIX + id]).catch(logError);
    onChange([planId]);
  }

  function markRejected(rejection: RejectedMutation): void {
    mutations = mutations.map((mutation) => (mutation.id === rejection.id ? rejection : mutation));
    writeMutation(rejection);
    onChange([rejection.planId]);
  }

  return {
    restoreMutations,
    appendMutation,
    removeMutation,
    markRejected,
    listPending: () => mutations.filter((mutation) => !isRejected(mutation)),
    listRejected: () => mutations.filter(isRejected),
  };
}

export type MutationQueue = ReturnType<typeof createMutationQueue>;
