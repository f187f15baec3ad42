import { z } from 'zod';
import { errorCodeSchema } from '../api/errors.ts';
import { idSchema } from '../api/id.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { MAX_ITINERARY_DAY_COUNT, MAX_MESSAGE_LENGTH } from '../limits.ts';
import { placeSchema } from '../places/place.schema.ts';
import { interestSchema } from '../places/placeTaxonomy.ts';
import { bookingLinkSchema } from '../sponsorship/sponsorship.schema.ts';
import { calendarDateSchema } from '../time/calendar.ts';
import { paceSchema } from '../users/user.schema.ts';
import {
  itinerarySchema,
  suggestionSchema,
  unresolvedSuggestionSchema,
} from './itinerary.schema.ts';

/** An itinerary passes the first four in order. An answer passes "parsing" and "answering". */
export const replyStageSchema = z.enum([
  'parsing',
  'searching',
  'ranking',
  'scheduling',
  'answering',
]);
export type ReplyStage = z.infer<typeof replyStageSchema>;

const replyStatusSchema = z.enum(['pending', 'done', 'failed', 'cancelled']);
export type ReplyStatus = z.infer<typeof replyStatusSchema>;

/** Shows `label`. A tap sends `text` as the next message. */
const replyChipSchema = z.object({ label: z.string(), text: z.string() });
export type ReplyChip = z.infer<typeof replyChipSchema>;

const mentionedPlaceSchema = z.object({ place: placeSchema, reason: z.string() });
export type MentionedPlace = z.infer<typeof mentionedPlaceSchema>;

export const replyContentSchema = z.object({
  /**
   * Null unless the status is "done". "locationRequest" answers a request for the user's
   * surroundings that came without `location`.
   */
  kind: z.enum(['itinerary', 'answer', 'clarification', 'locationRequest', 'refusal']).nullable(),
  text: z.string(),
  itinerary: itinerarySchema.nullable(),
  /** The steps of `itinerary`, by day and then in visiting order. */
  suggestions: z.array(suggestionSchema),
  unresolvedSuggestions: z.array(unresolvedSuggestionSchema),
  mentionedPlaces: z.array(mentionedPlaceSchema),
  /** Translated sentences about the parts of the request that the itinerary does not meet. */
  notices: z.array(z.string()),
  /** Follow-ups, or the possible answers to a clarification. */
  chips: z.array(replyChipSchema),
  bookingLinks: z.array(bookingLinkSchema),
});
export type ReplyContent = z.infer<typeof replyContentSchema>;

export const EMPTY_REPLY_CONTENT: ReplyContent = {
  kind: null,
  text: '',
  itinerary: null,
  suggestions: [],
  unresolvedSuggestions: [],
  mentionedPlaces: [],
  notices: [],
  chips: [],
  bookingLinks: [],
};

const messageFields = { id: idSchema, threadId: idSchema, createdAt: z.iso.datetime() };

export const userMessageSchema = z.object({
  ...messageFields,
  role: z.literal('user'),
  text: z.string(),
});
export type UserMessage = z.infer<typeof userMessageSchema>;

export const replySchema = replyContentSchema.extend({
  ...messageFields,
  role: z.literal('assistant'),
  userMessageId: idSchema,
  status: replyStatusSchema,
  /** Null unless the status is "pending". */
  stage: replyStageSchema.nullable(),
  /** Null unless the status is "failed". */
  errorCode: errorCodeSchema.nullable(),
  /** False for a reply to an `InterestsMessage`, which uses neither the model nor the quota. */
  isAiGenerated: z.boolean(),
});
export type Reply = z.infer<typeof replySchema>;

export const chatMessageSchema = z.discriminatedUnion('role', [userMessageSchema, replySchema]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

export const newMessageSchema = z.object({
  id: idSchema,
  text: messageTextSchema,
  /** Read only for "near me". It is neither stored nor sent to the model. */
  location: coordinatesSchema.nullish(),
  /** The date on the device, from which "tomorrow" is counted. Defaults to the UTC date. */
  today: calendarDateSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** The form "Plan from my interests". */
export const interestsMessageSchema = z.object({
  id: idSchema,
  destinationId: z.string().min(1).max(100),
  startDate: calendarDateSchema.nullish(),
  dayCount: z.int().min(1).max(MAX_ITINERARY_DAY_COUNT),
  interests: z.array(interestSchema).max(interestSchema.options.length),
  pace: paceSchema,
});
export type InterestsMessage = z.infer<typeof interestsMessageSchema>;

/** The values that the form opens with. `interests` and `pace` are those of the user. */
export const tripPreferencesSchema = interestsMessageSchema
  .omit({ id: true })
  .extend({ destinationId: z.string().nullable() });
export type TripPreferences = z.infer<typeof tripPreferencesSchema>;
