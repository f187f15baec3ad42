import { setTimeout as waitForMs } from 'node:timers/promises';
import {
  ApiError,
  type Coordinates,
  type Language,
  type Reply,
  type ReplyStage,
} from '@wayfinch/common';
import { retryOnConnectionError } from '../../database/retryOnConnectionError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator } from '../../locales/getTranslator.ts';
import { findTurn, toReply, updatePendingTurn, type Turn } from '../../models/turn.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { getCurrentUser } from '../account/user.service.ts';
import type { GeneratedReply, ReplyContext } from './replyContext.ts';
import {
  endTurn,
  failExpiredTurns,
  failTurnIfExpired,
  startTurn,
  type NewTurn,
  type TurnOutcome,
} from './turn.service.ts';

const TURN_POLL_INTERVAL_MS = 200;

interface TurnRequest extends NewTurn {
  userId: string;
  language: Language;
  location: Coordinates | null;
}

type ReplyGenerator = (context: ReplyContext) => Promise<GeneratedReply>;

export async function getTurn(
  { database }: Dependencies,
  key: Pick<Turn, 'threadId' | 'userMessageId'>,
): Promise<Turn> {
  const turn = await findTurn(database, key);
  if (!turn) throw new ApiError('NOT_FOUND', `Message ${key.userMessageId} does not exist`);
  return turn;
}

function refreshTurn(dependencies: Dependencies, turn: Turn): Promise<Turn> {
  return retryOnConnectionError(async () => {
    await failTurnIfExpired(dependencies, turn);
    return getTurn(dependencies, turn);
  });
}

/** Polls the row, because another instance may finish or cancel the turn. Enforces the deadline. */
async function waitUntilTurnEnds(
  dependencies: Dependencies,
  startedTurn: Turn,
  signal?: AbortSignal,
): Promise<Turn> {
  let turn = startedTurn;
  while (turn.status === 'pending') {
    await waitForMs(TURN_POLL_INTERVAL_MS, undefined, { signal });
    turn = await refreshTurn(dependencies, turn);
  }
  return turn;
}

async function reportStage(
  { database, socketServer }: Dependencies,
  turn: Turn,
  stage: ReplyStage,
): Promise<void> {
  const { threadId, userMessageId, userId } = turn;
  if (!(await updatePendingTurn(database, turn, { stage }))) return;
  socketServer.to(getUserRoom(userId)).emit('reply:stage', { threadId, userMessageId, stage });
}

/** Returns the finished turn, or undefined when something else ended it first. */
async function storeReply(
  context: ReplyContext,
  turn: Turn,
  generateReply: ReplyGenerator,
): Promise<Turn | undefined> {
  const storeOutcome = (outcome: TurnOutcome) =>
    retryOnConnectionError(() => endTurn(context, turn, outcome));

  try {
    const reply = await generateReply(context);
    const wasPending = await storeOutcome({ status: 'done', reply });
    return wasPending ? { ...turn, ...reply, status: 'done' } : undefined;
  } catch (error) {
    const errorCode = error instanceof ApiError ? error.code : 'INTERNAL_ERROR';
    const wasPending = await storeOutcome({ status: 'failed', errorCode });
    // After a cancellation, a deletion or the deadline, the error is only their consequence.
    if (!wasPending) return undefined;

    if (errorCode === 'AI_UNAVAILABLE') context.logger.warn('AI call failed', { error });
    throw error;
  }
}

/** Generates the reply of a started turn, until it is stored or something else ends the turn. */
function runAttempt(
  dependencies: Dependencies,
  turn: Turn,
  request: Pick<ReplyContext, 'user' | 'thread' | 'location' | 'language'>,
  generateReply: ReplyGenerator,
): Promise<Turn | undefined> {
  const abortController = new AbortController();
  const context: ReplyContext = {
    ...dependencies,
    ...request,
    messageText: turn.userText,
    isAiGenerated: turn.isAiGenerated,
    translate: getTranslator(request.language),
    signal: abortController.signal,
    reportStage: (stage) => reportStage(dependencies, turn, stage),
  };
  dependencies.runningTurns.add(turn);
  return Promise.race([
    storeReply(context, turn, generateReply),
    waitUntilTurnEnds(dependencies, turn, context.signal),
  ]).finally(() => {
    abortController.abort();
    dependencies.runningTurns.delete(turn);
  });
}

/**
 * Returns the reply to a message, generating it unless the message id is a repeat. Nothing here
 * depends on the HTTP connection, so the reply is stored even after the app has closed.
 */
export async function runTurn(
  dependencies: Dependencies,
  { userId, language, location, ...newTurn }: TurnRequest,
  generateReply: ReplyGenerator,
): Promise<Reply> {
  const user = await getCurrentUser(dependencies, userId);
  await failExpiredTurns(dependencies, userId);
  const { turn, thread, isNewAttempt } = await startTurn(dependencies, user, newTurn);
  const attemptedTurn = isNewAttempt
    ? await runAttempt(dependencies, turn, { user, thread, location, language }, generateReply)
    : undefined;

  const endedTurn =
    attemptedTurn ?? (await waitUntilTurnEnds(dependencies, await getTurn(dependencies, turn)));
  if (endedTurn.errorCode) {
    throw new ApiError(endedTurn.errorCode, `The reply to message ${turn.userMessageId} failed`);
  }
  return toReply(endedTurn);
}
