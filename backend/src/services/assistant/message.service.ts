import {
  addCalendarDays,
  getUtcDate,
  type AssistantQuota,
  type ChatMessage,
  type Language,
  type NewMessage,
  type Page,
  type Reply,
} from '@wayfinch/common';
import { createPage, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ThreadKey } from '../../models/thread.model.ts';
import { listTurns, toReply, toUserMessage } from '../../models/turn.model.ts';
import { getRemainingQuota } from '../quota.service.ts';
import { generateReply } from './generateReply.ts';
import { getTurn, runTurn } from './runTurn.ts';
import { getThread } from './thread.service.ts';
import { ASSISTANT_QUOTA, endTurn, failExpiredTurns } from './turn.service.ts';

export interface MessageSender extends ThreadKey {
  language: Language;
}

export function sendMessage(
  dependencies: Dependencies,
  sender: MessageSender,
  message: NewMessage,
): Promise<Reply> {
  const today = message.today ?? getUtcDate(dependencies.clock.now());
  const turnRequest = {
    ...sender,
    userMessageId: message.id,
    userText: message.text,
    location: message.location ?? null,
    isAiGenerated: true,
  };
  return runTurn(dependencies, turnRequest, (context) => generateReply(context, today));
}

/** Newest first. `query.limit` counts user messages, so a page never parts one from its reply. */
export async function listMessages(
  dependencies: Dependencies,
  key: ThreadKey,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const thread = await getThread(dependencies, key);
  await failExpiredTurns(dependencies, key.userId);
  const turns = await listTurns(dependencies.database, thread.id, query);
  const page = createPage(turns, query.limit, (turn) => ({
    timestamp: turn.createdAt,
    id: turn.userMessageId,
  }));
  return { ...page, items: page.items.flatMap((turn) => [toReply(turn), toUserMessage(turn)]) };
}

/** Returns the reply unchanged when it has already ended. */
export async function cancelReply(
  dependencies: Dependencies,
  key: ThreadKey,
  userMessageId: string,
): Promise<Reply> {
  const thread = await getThread(dependencies, key);
  const turn = await getTurn(dependencies, { threadId: thread.id, userMessageId });
  await endTurn(dependencies, turn, { status: 'cancelled' });
  return toReply(await getTurn(dependencies, turn));
}

export async function getAssistantQuota(
  dependencies: Dependencies,
  userId: string,
): Promise<AssistantQuota> {
  await failExpiredTurns(dependencies, userId);
  const now = dependencies.clock.now();
  const tomorrow = addCalendarDays(getUtcDate(now), 1);
  return {
    remaining: await getRemainingQuota(dependencies.database, ASSISTANT_QUOTA, {
      subject: userId,
      usedAt: now,
    }),
    limit: ASSISTANT_QUOTA.limit,
    resetsAt: new Date(tomorrow).toISOString(),
  };
}
