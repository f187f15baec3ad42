import type {
  AnswerQuestionInput,
  DestinationFacts,
} from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Answer } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import { listDistrictNames } from '@wayfinch/backend/src/services/assistant/trips/districtPlaces.ts';
import type { Message, MessageReader } from '../message/readMessage.ts';
import { NEAR_USER_PHRASES } from '../vocabulary/destinations.ts';
import {
  GREETING_PHRASES,
  THANKS_PHRASES,
  UNSUPPORTED_TOPIC_PHRASES,
} from '../vocabulary/questions.ts';
import { answerAboutDestination } from './answerAboutDestination.ts';
import { answerAboutItinerary, describeDay } from './answerAboutItinerary.ts';
import { answerAboutPlace } from './answerAboutPlace.ts';

const MAX_SMALL_TALK_WORD_COUNT = 6;

function listFactualAnswers(
  { text, mentions, sentences }: Message,
  destinations: DestinationFacts[],
): Answer[] {
  if (UNSUPPORTED_TOPIC_PHRASES.test(text)) return [];

  const namedPlaces = destinations
    .flatMap(({ places }) => places)
    .filter((place) => mentions.some(({ kind, name }) => kind === 'place' && name === place.name));
  if (namedPlaces.length > 0) {
    return namedPlaces.map((place) => ({
      text: answerAboutPlace(sentences, text, place),
      mentionedPlaceNames: [place.name],
    }));
  }

  const districtNames = mentions.filter(({ kind }) => kind === 'district').map(({ name }) => name);
  return destinations.flatMap((destination) => {
    const places = destination.places.filter(
      ({ district }) =>
        districtNames.length === 0 ||
        listDistrictNames(district).some((name) => districtNames.includes(name)),
    );
    return (
      answerAboutDestination(sentences, text, { ...destination, places }, destinations.length) ?? []
    );
  });
}

/** Says which of the named cities and regions the answer does not cover in full. */
function describeCoverage(
  { mentions, sentences }: Message,
  destinations: DestinationFacts[],
): string[] {
  const coveredNames = destinations.map(({ name }) => name);
  const isCovered = (name: string) =>
    coveredNames.some((coveredName) => name.startsWith(coveredName));
  const hasUncoveredName = mentions.some(
    ({ kind, name }) => (kind === 'city' || kind === 'region') && !isCovered(name),
  );
  return hasUncoveredName ? [sentences.limitedCoverage(coveredNames)] : [];
}

function explainMissingAnswer(
  { text, mentions, sentences }: Message,
  destinations: DestinationFacts[],
): string {
  const isShort = text.split(' ').length <= MAX_SMALL_TALK_WORD_COUNT;
  if (isShort && THANKS_PHRASES.test(text)) return sentences.thanks;
  if (isShort && GREETING_PHRASES.test(text)) return sentences.greeting;
  if (destinations.length > 0) return sentences.notInGuide(destinations.map(({ name }) => name));
  if (mentions.length > 0) return sentences.noGuide([...new Set(mentions.map(({ name }) => name))]);
  return NEAR_USER_PHRASES.test(text) ? sentences.noPlacesNearby : sentences.noGeneralAnswer;
}

/** Answers only from the facts in `input`, and says so when they do not cover the question. */
export async function answerQuestion(
  readMessage: MessageReader,
  input: AnswerQuestionInput,
): Promise<Answer> {
  const destinations = input.destinations.filter(({ places }) => places.length > 0);
  const message = await readMessage(input.question, {
    destinationNames: destinations.map(({ name }) => name),
    stopNames: input.itinerary?.flatMap(({ placeNames }) => placeNames) ?? [],
  });
  const places = destinations.flatMap((destination) => destination.places);
  const itineraryAnswer = input.itinerary && answerAboutItinerary(message, input.itinerary, places);
  if (itineraryAnswer) return itineraryAnswer;

  const answers = listFactualAnswers(message, destinations);
  if (answers.length === 0) {
    const text = explainMissingAnswer(message, destinations);
    return describeDay(message, input.itinerary ?? []) ?? { text, mentionedPlaceNames: [] };
  }

  return {
    text: [...describeCoverage(message, destinations), ...answers.map(({ text }) => text)].join(
      '\n\n',
    ),
    mentionedPlaceNames: answers.flatMap(({ mentionedPlaceNames }) => mentionedPlaceNames),
  };
}
