import {
  EMPTY_REPLY_CONTENT,
  replyContentSchema,
  type Area,
  type Coordinates,
  type Language,
  type ReplyContent,
  type ReplyStage,
  type Thread,
  type User,
} from '@wayfinch/common';
import type { ParsedRequest } from '../../clients/aiRequest.schema.ts';
import type { TripState, TurnState } from '../../database/tables/assistant.tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Translator } from '../../locales/getTranslator.ts';

/** What every step of one reply receives. */
export interface ReplyContext extends Dependencies {
  user: User;
  thread: Thread;
  messageText: string;
  location: Coordinates | null;
  isAiGenerated: boolean;
  language: Language;
  translate: Translator;
  /** Aborts at the deadline, on cancellation and when the thread is deleted. */
  signal: AbortSignal;
  reportStage: (stage: ReplyStage) => Promise<void>;
}

/** The fields of a reply that differ from EMPTY_REPLY_CONTENT, with its `TurnState` fields. */
export interface ReplyDraft extends Partial<ReplyContent> {
  kind: NonNullable<ReplyContent['kind']>;
  text: string;
  areas?: Area[];
  trip?: TripState;
}

export interface GeneratedReply {
  content: ReplyContent;
  state: TurnState;
}

export function completeReply(
  request: ParsedRequest,
  { areas = [], trip, ...content }: ReplyDraft,
): GeneratedReply {
  return {
    // Parsing reduces each candidate row to the fields of `Place`.
    content: replyContentSchema.parse({ ...EMPTY_REPLY_CONTENT, ...content }),
    state: { request, areas, trip: trip ?? null },
  };
}
