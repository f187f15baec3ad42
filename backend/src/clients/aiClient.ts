import type {
  Area,
  CalendarDate,
  ChatMessage,
  Interest,
  Language,
  MealType,
  PlaceCategory,
  PlaceType,
  ReplyChip,
} from '@wayfinch/common';
import type { DestinationFile } from '../catalog/destinationFile.schema.ts';
import type { Answer, GuideText, PlaceExtraction, PlaceRanking } from './aiOutput.schema.ts';
import type { ParsedRequest, TripRequest } from './aiRequest.schema.ts';

export interface AiCallOptions {
  /** The language of all text that the model writes. */
  language: Language;
  signal: AbortSignal;
}

export type ConversationTurn = Pick<ChatMessage, 'role' | 'text'>;

interface DayOutline {
  dayNumber: number;
  /** In visiting order, including the meals. */
  placeNames: string[];
  mealPlaceNames: Record<MealType, string | null>;
}

export type ItineraryOutline = DayOutline[];

export interface ParseTripRequestInput {
  message: string;
  /** Oldest first, without `message`. */
  history: ConversationTurn[];
  today: CalendarDate;
  /** The itinerary that a revision would change, with the request that it was built for. */
  currentItinerary: { trip: TripRequest; days: ItineraryOutline } | null;
  /** The incomplete request that the last reply asked a question about. */
  pendingTrip: TripRequest | null;
  /** The chips of the last reply, when that reply was a question. */
  offeredAnswers: ReplyChip[];
  /** The plan that the thread saves to. */
  plan: { title: string; startDate: CalendarDate | null; endDate: CalendarDate | null } | null;
}

/** What the model is told about a place in the database. */
export interface PlaceSummary {
  name: string;
  category: PlaceCategory;
  type: PlaceType;
  district: string | null;
  interests: Interest[];
  rating: number | null;
  priceLevel: number | null;
  isIndoor: boolean | null;
  isChildFriendly: boolean | null;
  isTopSight: boolean;
  reason: string | null;
  localTip: string | null;
}

export interface SuggestPlacesInput {
  message: string;
  trip: TripRequest;
  destination: Pick<Area, 'name' | 'region' | 'countryCode'>;
  candidates: PlaceSummary[];
  /** The number of places that the days in this destination can hold. */
  placeCount: number;
}

export interface PlaceFacts extends PlaceSummary {
  /** OSM `opening_hours` syntax. */
  openingHours: string | null;
  durationMinutes: number;
  isReservationRecommended: boolean;
  description: string | null;
}

export interface DestinationFacts {
  name: string;
  /** Null for a destination outside the catalog. */
  guide: Pick<DestinationFile, 'tagline' | 'history' | 'facts' | 'stayAreas'> | null;
  places: PlaceFacts[];
}

export interface AnswerQuestionInput {
  question: string;
  history: ConversationTurn[];
  /** The destinations that the question is about. Empty for a general question. */
  destinations: DestinationFacts[];
  itinerary: ItineraryOutline | null;
}

export interface ExtractPlacesInput {
  /** The caption, the title, the pasted text and the text recognized in a screenshot. */
  texts: string[];
  /** The cover or the screenshot. Ignored when the model accepts no images. */
  jpegImages: Buffer[];
}

export interface DescribePlaceInput {
  /** A place gets a guide text of 60 to 100 words, a destination a history of 90 to 160. */
  subject: 'place' | 'destination';
  name: string;
  type: PlaceType | null;
  city: string | null;
  countryCode: string | null;
  /** The existing text in another language. When given, the result is its translation. */
  sourceText: string | null;
}

/**
 * Every method rejects with an ApiError: AI_TIMEOUT when `signal` aborts, and AI_UNAVAILABLE when
 * the server fails or its output is invalid. Returned text is untrusted: pass it through
 * `sanitizeModelText` before storing it.
 */
export interface AiClient {
  parseTripRequest: (
    input: ParseTripRequestInput,
    options: AiCallOptions,
  ) => Promise<ParsedRequest>;
  suggestPlaces: (input: SuggestPlacesInput, options: AiCallOptions) => Promise<PlaceRanking>;
  answerQuestion: (input: AnswerQuestionInput, options: AiCallOptions) => Promise<Answer>;
  extractPlaces: (input: ExtractPlacesInput, options: AiCallOptions) => Promise<PlaceExtraction>;
  describePlace: (input: DescribePlaceInput, options: AiCallOptions) => Promise<GuideText>;
}
