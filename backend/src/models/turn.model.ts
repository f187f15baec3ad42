import { EMPTY_REPLY_CONTENT, type Reply, type UserMessage } from '@wayfinch/common';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';
import type { TurnState } from '../database/tables/assistant.tables.ts';

/** A user message together with its reply. */
export type Turn = Selectable<Tables['threadTurns']>;

/** A finished turn without the bulk of its reply. */
export interface TurnSummary extends Pick<Turn, 'userText'> {
  state: Omit<TurnState, 'trip'> | null;
  replyKind: Reply['kind'];
  replyText: string;
  replyChips: Reply['chips'];
}

export function toUserMessage(turn: Turn): UserMessage {
  return {
    id: turn.userMessageId,
    threadId: turn.threadId,
    role: 'user',
    text: turn.userText,
    createdAt: turn.createdAt.toISOString(),
  };
}

export function toReply(turn: Turn): Reply {
  return {
    id: turn.replyId,
    threadId: turn.threadId,
    role: 'assistant',
    userMessageId: turn.userMessageId,
    status: turn.status,
    stage: turn.status === 'pending' ? turn.stage : null,
    errorCode: turn.errorCode,
    isAiGenerated: turn.isAiGenerated,
    createdAt: turn.createdAt.toISOString(),
    ...(turn.content ?? EMPTY_REPLY_CONTENT),
  };
}

export function findTurn(
  database: Database,
  { threadId, userMessageId }: Pick<Turn, 'threadId' | 'userMessageId'>,
): Promise<Turn | undefined> {
  return database
    .selectFrom('threadTurns')
    .selectAll()
    .where('userMessageId', '=', userMessageId)
    .where('threadId', '=', threadId)
    .executeTakeFirst();
}

/** Returns undefined when `row.userMessageId` belongs to another thread. */
export function upsertTurn(
  database: Database,
  row: Insertable<Tables['threadTurns']>,
): Promise<Turn | undefined> {
  return database
    .insertInto('threadTurns')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('userMessageId')
        .doUpdateSet(row)
        .where('threadTurns.threadId', '=', row.threadId),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when the attempt has already ended, so exactly one caller ends each attempt. */
export async function updatePendingTurn(
  database: Database,
  { userMessageId, attemptNumber }: Turn,
  changes: Updateable<Tables['threadTurns']>,
): Promise<boolean> {
  const result = await database
    .updateTable('threadTurns')
    .set(changes)
    .where('userMessageId', '=', userMessageId)
    .where('attemptNumber', '=', attemptNumber)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export function listPendingTurns(database: Database, userId: string): Promise<Turn[]> {
  return database
    .selectFrom('threadTurns')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
}

/** Returns up to `limit + 1` turns, newest first. `createdAt` is unique within a thread. */
export function listTurns(
  database: Database,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Turn[]> {
  const query = database
    .selectFrom('threadTurns')
    .selectAll()
    .where('threadId', '=', threadId)
    .orderBy('createdAt', 'desc')
    .limit(limit + 1);
  return (cursor ? query.where('createdAt', '<', cursor.timestamp) : query).execute();
}

/** Newest first. */
export function listTurnSummaries(
  database: Database,
  threadId: string,
  limit: number,
): Promise<TurnSummary[]> {
  const turns = database
    .selectFrom('threadTurns')
    .select(['userText', 'state', 'content', 'createdAt'])
    .where('threadId', '=', threadId)
    .where('status', '=', 'done')
    .orderBy('createdAt', 'desc')
    .limit(limit);
  // Each JSON operator would decompress the whole content again.
  const reply = sql<Pick<Reply, 'kind' | 'text' | 'chips'>>`jsonb_to_record(content)`.as<'reply'>(
    sql`reply(kind text, text text, chips jsonb)`,
  );
  return database
    .selectFrom([turns.as('turns'), reply])
    .select([
      'userText',
      sql<TurnSummary['state']>`state - 'trip'`.as('state'),
      'reply.kind as replyKind',
      'reply.text as replyText',
      'reply.chips as replyChips',
    ])
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findTurnByReplyId(
  database: Database,
  { threadId, replyId }: Pick<Turn, 'threadId' | 'replyId'>,
): Promise<Turn | undefined> {
  return database
    .selectFrom('threadTurns')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('replyId', '=', replyId)
    .executeTakeFirst();
}

export function findLatestItineraryTurn(
  database: Database,
  threadId: string,
): Promise<Turn | undefined> {
  return database
    .selectFrom('threadTurns')
    .selectAll()
    .where('threadId', '=', threadId)
    .where(sql`jsonb_typeof(state -> 'trip')`, '=', 'object')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
