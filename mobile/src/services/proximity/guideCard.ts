import {
  getSampleTimeMs,
  idSchema,
  languageSchema,
  watchedPlaceSchema,
  type Arrival,
  type PlaceDetail,
} from '@wayfinch/common';
import { z } from 'zod';
import { splitSentences } from '../../utils/splitSentences';
import { toAudioGuide } from '../../utils/toAudioGuide';

export const guideCardSchema = watchedPlaceSchema.extend({
  /** Also the id of the visit. */
  id: idSchema,
  arrivalTimeMs: z.number(),
  /** `none` is for a private place, which has no guide and awards no XP. */
  textStatus: z.enum(['none', 'loading', 'loaded', 'failed']),
  summary: z.string().nullable(),
  audioGuide: z.object({ text: z.string(), language: languageSchema }).nullable(),
  visitStatus: z.enum(['none', 'sending', 'delayed', 'accepted', 'refused']),
  firstVisitXp: z.int(),
  newCountryXp: z.int(),
});
export type GuideCard = z.infer<typeof guideCardSchema>;

export function createGuideCard(id: string, { place, reason, samples }: Arrival): GuideCard {
  const isCatalogPlace = place.origin === 'catalog';
  return {
    id,
    place,
    reason,
    arrivalTimeMs: getSampleTimeMs(samples[1]),
    textStatus: isCatalogPlace ? 'loading' : 'none',
    summary: null,
    audioGuide: null,
    visitStatus: isCatalogPlace ? 'sending' : 'none',
    firstVisitXp: 0,
    newCountryXp: 0,
  };
}

export function createCardText(detail: PlaceDetail): Partial<GuideCard> {
  const [firstSentence] = splitSentences(detail.description ?? '');
  return {
    textStatus: 'loaded',
    summary: firstSentence ?? detail.reason,
    audioGuide: toAudioGuide(detail),
  };
}
