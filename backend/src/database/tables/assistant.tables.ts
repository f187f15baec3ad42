import type {
  Area,
  CalendarDate,
  ErrorCode,
  ReplyContent,
  ReplyStage,
  ReplyStatus,
} from '@wayfinch/common';
import type { Generated, JSONColumnType } from 'kysely';
import type { ParsedRequest, TripRequest } from '../../clients/aiRequest.schema.ts';
import type { Itinerary } from '../../itinerary/itinerary.types.ts';

/** What a revision needs of an itinerary reply. */
export interface TripState {
  request: TripRequest;
  /** The destinations that the traveler stays in, without day trips. */
  areas: Area[];
  itinerary: Itinerary;
}

export interface TurnState {
  request: ParsedRequest;
  /** The destinations that the reply is about. A later question that names none refers to them. */
  areas: Area[];
  trip: TripState | null;
}

export interface AssistantTables {
  threads: {
    id: string;
    userId: string;
    generatedTitle: string | null;
    customTitle: string | null;
    planId: string | null;
    savedMessageId: string | null;
    createdAt: Date;
    updatedAt: Date;
  };
  threadTurns: {
    userMessageId: string;
    replyId: Generated<string>;
    threadId: string;
    userId: string;
    userText: string;
    isAiGenerated: boolean;
    status: ReplyStatus;
    stage: ReplyStage | null;
    errorCode: ErrorCode | null;
    content: JSONColumnType<ReplyContent | null, string | null, string | null>;
    state: JSONColumnType<TurnState | null, string | null, string | null>;
    attemptNumber: number;
    attemptStartedAt: Date;
    createdAt: Date;
  };
  threadPlaces: {
    threadId: string;
    placeId: string;
  };
  tripPreferences: {
    userId: string;
    destinationId: string | null;
    startDate: CalendarDate | null;
    dayCount: number;
  };
}
