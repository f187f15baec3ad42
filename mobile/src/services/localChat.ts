import {
  ApiError,
  EMPTY_REPLY_CONTENT,
  placeSchema,
  replySchema,
  userMessageSchema,
  type Reply,
  type UserMessage,
} from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

/** The state of a thread that only this device has. */
export const localChatSchema = z.object({
  draftText: z.string(),
  /** The message that is in flight or has failed, with a placeholder for its reply. */
  outgoing: z.object({ message: userMessageSchema, reply: replySchema }).nullable(),
  /** Place ids, so that a selection carries over to a revision. */
  selectedPlaceIds: z.array(z.string()),
  /** The places that the user chose for unresolved suggestions. */
  placesByUnresolvedId: z.record(z.string(), placeSchema),
});
export type LocalChat = z.infer<typeof localChatSchema>;

export const EMPTY_LOCAL_CHAT: LocalChat = {
  draftText: '',
  outgoing: null,
  selectedPlaceIds: [],
  placesByUnresolvedId: {},
};

function clearSentText(draftText: string, sentText: string): string {
  return draftText.trim() === sentText ? '' : draftText;
}

export function startOutgoing(chat: LocalChat, message: UserMessage): LocalChat {
  const reply: Reply = {
    ...EMPTY_REPLY_CONTENT,
    id: createUuid(),
    threadId: message.threadId,
    createdAt: message.createdAt,
    role: 'assistant',
    userMessageId: message.id,
    status: 'pending',
    stage: 'parsing',
    errorCode: null,
    isAiGenerated: true,
  };
  const draftText = clearSentText(chat.draftText, message.text);
  return { ...chat, draftText, outgoing: { message, reply } };
}

/** Returns the text to an empty draft. `errorCode` stays null when the API did not answer. */
export function failOutgoing(chat: LocalChat, error?: unknown): LocalChat {
  if (chat.outgoing?.reply.status !== 'pending') return chat;
  const { message, reply } = chat.outgoing;
  const errorCode = error instanceof ApiError ? error.code : null;
  return {
    ...chat,
    draftText: chat.draftText || message.text,
    outgoing: { message, reply: { ...reply, status: 'failed', stage: null, errorCode } },
  };
}

/** Applies a reply that the API has stored. A cancelled or refused text returns to an empty draft. */
export function confirmMessage(chat: LocalChat, message: UserMessage, reply: Reply): LocalChat {
  const isTextKept = reply.status === 'cancelled' || reply.kind === 'refusal';
  const draftText = isTextKept
    ? chat.draftText || message.text
    : clearSentText(chat.draftText, message.text);
  const outgoing = chat.outgoing?.message.id === message.id ? null : chat.outgoing;
  return { ...chat, draftText, outgoing };
}

export function setPlacesSelected(
  chat: LocalChat,
  placeIds: string[],
  isSelected: boolean,
): LocalChat {
  const otherIds = chat.selectedPlaceIds.filter((placeId) => !placeIds.includes(placeId));
  return { ...chat, selectedPlaceIds: isSelected ? [...otherIds, ...placeIds] : otherIds };
}
