import { placeCategorySchema } from '@wayfinch/common';
import { z } from 'zod';

// Strict structured output needs every field to be required, so an optional value is nullable.

/** Unverified: callers accept them only inside the area that the place should lie in. */
const modelCoordinateFields = { lat: z.number().nullable(), lng: z.number().nullable() };

/** Identified by name alone: the model never sees or supplies an id. */
const rankedPlaceSchema = z.object({
  name: z.string(),
  reason: z.string(),
  localTip: z.string().nullable(),
  category: placeCategorySchema.nullable(),
  ...modelCoordinateFields,
});
export type RankedPlace = z.infer<typeof rankedPlaceSchema>;

/** `places` is ordered best first. */
export const placeRankingSchema = z.object({ places: z.array(rankedPlaceSchema) });
export type PlaceRanking = z.infer<typeof placeRankingSchema>;

export const answerSchema = z.object({
  text: z.string().min(1),
  mentionedPlaceNames: z.array(z.string()),
});
export type Answer = z.infer<typeof answerSchema>;

const extractedPlaceSchema = z.object({
  name: z.string(),
  /** From 0 to 1: how certain it is that the post recommends this venue. */
  confidence: z.number().min(0).max(1),
  category: placeCategorySchema.nullable(),
  ...modelCoordinateFields,
});
export type ExtractedPlace = z.infer<typeof extractedPlaceSchema>;

export const placeExtractionSchema = z.object({
  /** The city that the post is about. */
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
  places: z.array(extractedPlaceSchema),
});
export type PlaceExtraction = z.infer<typeof placeExtractionSchema>;

export const guideTextSchema = z.object({
  /** Null when the model knows too little about the subject to describe it. */
  text: z.string().min(1).nullable(),
});
export type GuideText = z.infer<typeof guideTextSchema>;
