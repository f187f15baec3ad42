import {
  AI_TIMEOUT_MS,
  ApiError,
  MAX_ASSISTANT_REQUESTS_PER_DAY,
  MAX_PLAN_TITLE_LENGTH,
  type ErrorCode,
  type Thread,
  type User,
} from '@wayfinch/common';
import { truncateText } from '../../clients/sanitizeModelText.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockThread, updateThreadRow } from '../../models/thread.model.ts';
import {
  findTurn,
  listPendingTurns,
  updatePendingTurn,
  upsertTurn,
  type Turn,
} from '../../models/turn.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { consumeQuota, refundQuota, type Quota } from '../quota.service.ts';
import { assertAiConsent } from './aiConsent.ts';
import type { GeneratedReply } from './replyContext.ts';
import { getThread } from './thread.service.ts';

export const ASSISTANT_QUOTA: Quota = {
  name: 'assistantRequests',
  limit: MAX_ASSISTANT_REQUESTS_PER_DAY,
  window: 'day',
  errorCode: 'ASSISTANT_QUOTA_EXCEEDED',
};

export type NewTurn = Pick<Turn, 'threadId' | 'userMessageId' | 'userText' | 'isAiGenerated'>;

export type TurnOutcome =
  | { status: 'done'; reply: GeneratedReply }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'cancelled' };

interface StartedTurn {
  turn: Turn;
  thread: Thread;
  /** False when the message id repeats a turn that is pending, done or cancelled. */
  isNewAttempt: boolean;
}

/** Later than every earlier turn, even within one millisecond or on an instance whose clock lags. */
function getNextActivityTime(thread: Thread, now: Date): Date {
  return new Date(Math.max(now.getTime(), Date.parse(thread.updatedAt) + 1));
}

/** Stores a pending reply and reserves its quota in one transaction. A failed turn starts again. */
export function startTurn(
  { database, clock }: Dependencies,
  user: User,
  newTurn: NewTurn,
): Promise<StartedTurn> {
  const threadKey = { threadId: newTurn.threadId, userId: user.id };
  return database.transaction().execute(async (transaction) => {
    await lockThread(transaction, threadKey);
    const thread = await getThread({ database: transaction }, threadKey);
    const existingTurn = await findTurn(transaction, newTurn);
    if (existingTurn && existingTurn.status !== 'failed') {
      return { turn: existingTurn, thread, isNewAttempt: false };
    }

    const now = clock.now();
    if (newTurn.isAiGenerated) {
      assertAiConsent(user);
      await consumeQuota(transaction, ASSISTANT_QUOTA, { subject: user.id, usedAt: now });
    }

    const updatedAt = getNextActivityTime(thread, now);
    const generatedTitle =
      thread.title ?? truncateText(newTurn.userText.replace(/\s+/g, ' '), MAX_PLAN_TITLE_LENGTH);
    await updateThreadRow(transaction, threadKey, { generatedTitle, updatedAt });
    const turn = await upsertTurn(transaction, {
      ...newTurn,
      userId: user.id,
      status: 'pending',
      stage: newTurn.isAiGenerated ? 'parsing' : 'searching',
      errorCode: null,
      attemptNumber: (existingTurn?.attemptNumber ?? 0) + 1,
      attemptStartedAt: now,
      createdAt: existingTurn?.createdAt ?? updatedAt,
    });
    if (!turn) {
      throw new ApiError('NOT_FOUND', `Message ${newTurn.userMessageId} is not in this thread`);
    }
    return { turn, thread, isNewAttempt: true };
  });
}

function toOutcomeColumns(outcome: TurnOutcome) {
  if (outcome.status !== 'done') return outcome;
  const { content, state } = outcome.reply;
  return { status: outcome.status, content: JSON.stringify(content), state: JSON.stringify(state) };
}

/** Returns false, changing nothing, when the attempt has already ended: a failure is refunded once. */
export async function endTurn(
  { database, socketServer }: Dependencies,
  turn: Turn,
  outcome: TurnOutcome,
): Promise<boolean> {
  const { threadId, userId, userMessageId } = turn;
  const wasPending = await database.transaction().execute(async (transaction) => {
    // Takes the locks in the order of startTurn, which rules out a deadlock.
    await lockThread(transaction, turn);
    if (!(await updatePendingTurn(transaction, turn, toOutcomeColumns(outcome)))) return false;

    if (outcome.status === 'failed' && turn.isAiGenerated) {
      await refundQuota(transaction, ASSISTANT_QUOTA, {
        subject: userId,
        usedAt: turn.attemptStartedAt,
      });
    }
    if (outcome.status === 'done' && outcome.reply.content.itinerary) {
      await updateThreadRow(transaction, turn, {
        generatedTitle: outcome.reply.content.itinerary.title,
      });
    }
    return true;
  });
  if (!wasPending) return false;

  socketServer
    .to(getUserRoom(userId))
    .emit('reply:finished', { threadId, userMessageId, status: outcome.status });
  return true;
}

export async function failTurnIfExpired(dependencies: Dependencies, turn: Turn): Promise<void> {
  const elapsedMs = dependencies.clock.now().getTime() - turn.attemptStartedAt.getTime();
  if (elapsedMs < AI_TIMEOUT_MS) return;
  await endTurn(dependencies, turn, { status: 'failed', errorCode: 'AI_TIMEOUT' });
}

/** Ends and refunds the turns that a stopped instance left pending. */
export async function failExpiredTurns(dependencies: Dependencies, userId: string): Promise<void> {
  const pendingTurns = await listPendingTurns(dependencies.database, userId);
  for (const turn of pendingTurns) await failTurnIfExpired(dependencies, turn);
}
