import type { Database } from '../../database/database.ts';

export async function listAssistantRows(database: Database, userId: string) {
  return {
    tripPreferences: await database
      .selectFrom('tripPreferences')
      .select(['destinationId', 'startDate', 'dayCount'])
      .where('userId', '=', userId)
      .execute(),
    chats: await database
      .selectFrom('threads')
      .select(['id', 'generatedTitle', 'customTitle', 'planId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    chatMessages: await database
      .selectFrom('threadTurns')
      .select(['threadId as chatId', 'userText as text', 'createdAt', 'status'])
      .select(['content as reply', 'state as planningState'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
  };
}

export async function listImportRows(database: Database, userId: string) {
  return {
    imports: await database
      .selectFrom('importJobs')
      .select(['id', 'sourceType', 'sourceText', 'sourceUrl', 'title', 'texts', 'status'])
      .select('createdAt')
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    importResults: await database
      .selectFrom('importCandidates')
      .innerJoin('importJobs', 'importJobs.id', 'importCandidates.jobId')
      .select(['jobId as importId', 'name', 'confidence', 'placeId', 'customPlace', 'isRemoved'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
  };
}
