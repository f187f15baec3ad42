import type { PlaceFacts } from '@wayfinch/backend/src/clients/aiClient.ts';
import { OPENING_HOURS_WORDS, SENTENCES } from '../sentences.ts';
import { listValues } from '../vocabulary/phrases.ts';
import { PLACE_TOPIC_PHRASES, type PlaceTopic } from '../vocabulary/questions.ts';

function formatOpeningHours(openingHours: string): string {
  if (openingHours === '24/7') return SENTENCES.alwaysOpen;
  return openingHours.replace(/[A-Za-z]+|[-,]/g, (token) => OPENING_HOURS_WORDS[token] ?? token);
}

function describeTopic(place: PlaceFacts, topic: PlaceTopic): string | null {
  const { name, openingHours, priceLevel, isChildFriendly } = place;
  switch (topic) {
    case 'hours':
      return openingHours && SENTENCES.hours(name, formatOpeningHours(openingHours));
    case 'price':
      return priceLevel === null ? null : SENTENCES.price(name, priceLevel);
    case 'reservation':
      return SENTENCES.reservation(name, place.isReservationRecommended);
    case 'children':
      return isChildFriendly === null ? null : SENTENCES.children(name, isChildFriendly);
    case 'duration':
      return SENTENCES.duration(name, place.durationMinutes);
  }
}

export function answerAboutPlace(text: string, place: PlaceFacts): string {
  const topics = listValues(text, PLACE_TOPIC_PHRASES);
  const facts =
    topics.length > 0 ? topics.map((topic) => describeTopic(place, topic)) : [place.description];
  const sentences = new Set(facts.map((fact) => fact ?? SENTENCES.unknownFact(place.name)));
  return [...sentences, place.localTip].filter(Boolean).join(' ');
}
