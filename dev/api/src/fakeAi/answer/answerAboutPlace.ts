import type { PlaceFacts } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Sentences } from '../sentences/index.ts';
import { listValues } from '../vocabulary/phrases.ts';
import { PLACE_TOPIC_PHRASES, type PlaceTopic } from '../vocabulary/questions.ts';

function formatOpeningHours(sentences: Sentences, openingHours: string): string {
  if (openingHours === '24/7') return sentences.alwaysOpen;
  return openingHours.replace(
    /[A-Za-z]+|[-,]/g,
    (token) => sentences.openingHoursWords[token] ?? token,
  );
}

function describeTopic(sentences: Sentences, place: PlaceFacts, topic: PlaceTopic): string | null {
  const { name, openingHours, priceLevel, isChildFriendly } = place;
  switch (topic) {
    case 'hours':
      return openingHours && sentences.hours(name, formatOpeningHours(sentences, openingHours));
    case 'price':
      return priceLevel === null ? null : sentences.price(name, priceLevel);
    case 'reservation':
      return sentences.reservation(name, place.isReservationRecommended);
    case 'children':
      return isChildFriendly === null ? null : sentences.children(name, isChildFriendly);
    case 'duration':
      return sentences.duration(name, place.durationMinutes);
  }
}

export function answerAboutPlace(sentences: Sentences, text: string, place: PlaceFacts): string {
  const topics = listValues(text, PLACE_TOPIC_PHRASES);
  const unknownFact = sentences.unknownFact(place.name);
  const facts = new Set(
    topics.map((topic) => describeTopic(sentences, place, topic) ?? unknownFact),
  );
  const description = topics.length === 0 ? place.description : null;
  const catalogText = [description, place.localTip].filter(Boolean).join(' ');
  if (catalogText) facts.add(sentences.catalogText(catalogText));
  return [...facts].join(' ') || unknownFact;
}
