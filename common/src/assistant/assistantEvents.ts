import type { ReplyStage, ReplyStatus } from './message.schema.ts';

export interface ReplyReference {
  threadId: string;
  userMessageId: string;
}

/** Sent to every socket of the thread's user. */
export interface AssistantServerEvents {
  'reply:stage': (event: ReplyReference & { stage: ReplyStage }) => void;
  'reply:finished': (event: ReplyReference & { status: ReplyStatus }) => void;
}
