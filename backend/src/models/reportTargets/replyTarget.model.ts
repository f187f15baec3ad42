import { EMPTY_REPLY_CONTENT, type ReplyContent } from '@wayfinch/common';
import { compact } from 'es-toolkit';
import { getTranslator } from '../../locales/getTranslator.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

function listReplyParagraphs(content: ReplyContent): string[] {
  const placeLines = [
    ...content.suggestions.map(({ name, reason, localTip }) => [name, reason, localTip]),
    ...content.unresolvedSuggestions.map(({ name, reason }) => [name, reason]),
    ...content.mentionedPlaces.map(({ place, reason }) => [place.name, reason]),
  ];
  return compact([
    content.text,
    ...placeLines.map((lines) => compact(lines).join('\n')),
    ...content.notices,
  ]);
}

export const replyTargetModel: ReportTargetModel = {
  caseColumn: 'replyId',

  lockRow: (transaction, id) =>
    transaction
      .selectFrom('threadTurns')
      .select('userId as ownerId')
      .where('replyId', '=', id)
      .where('status', '=', 'done')
      .forNoKeyUpdate()
      .executeTakeFirst(),

  findContent: async (database, id) => {
    const row = await database
      .selectFrom('threadTurns')
      .select('content')
      .where('replyId', '=', id)
      .executeTakeFirst();
    if (!row?.content) return undefined;
    return {
      author: null,
      context: null,
      paragraphs: listReplyParagraphs(row.content),
      imageIds: [],
      isHidden: false,
    };
  },

  removeContent: async (transaction, id) => {
    const { language } = await transaction
      .selectFrom('threadTurns')
      .innerJoin('users', 'users.id', 'userId')
      .select('language')
      .where('replyId', '=', id)
      .executeTakeFirstOrThrow();
    const text = getTranslator(language)('moderation.replyRemoved');
    const content: ReplyContent = { ...EMPTY_REPLY_CONTENT, kind: 'refusal', text };
    await transaction
      .updateTable('threadTurns')
      .set({ content: JSON.stringify(content), state: null })
      .where('replyId', '=', id)
      .execute();
  },
};
