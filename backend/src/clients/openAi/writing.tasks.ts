import {
  answerSchema,
  guideTextSchema,
  placeRankingSchema,
  type Answer,
  type GuideText,
  type PlaceRanking,
} from '../aiOutput.schema.ts';
import type { ModelTask } from './requestCompletion.ts';

export const SUGGEST_PLACES_TASK: ModelTask<PlaceRanking> = {
  name: 'suggestPlaces',
  outputSchema: placeRankingSchema,
  maxCompletionTokens: 12_000,
  instructions: `Choose about "placeCount" places in "destination" for the traveler's "trip" and "message", best first. The app assigns days and times, so give neither.

- Lead with the stated interests, keep the top sights, and include places for lunch and dinner. Respect the exclusions, children, rain, budget and needs, and wishes that appear only in the message. Keep to "districtNames" where it has any. Never state that a place is accessible or suits a diet.
- Prefer "candidates". Copy a candidate's name exactly, untranslated, and leave category, lat and lng null.
- Add a place of your own only when the candidates are too few, or miss something that the traveler asked for. It must be a real, specific place inside the destination that you are sure still exists. Give its usual name and a category. Give lat and lng only if you know them to within a few hundred meters.
- reason: why this traveler would go, in 3 to 8 words with no final period, such as "Roofless Gothic arches".
- localTip: one practical sentence of at most 120 characters that a resident would give, with no prices or opening hours. Keep to the facts of a candidate's own tip. Use null rather than guess.
- The candidates' own reasons and tips are in English. Write yours in the output language.`,
};

export const ANSWER_QUESTION_TASK: ModelTask<Answer> = {
  name: 'answerQuestion',
  outputSchema: answerSchema,
  maxCompletionTokens: 4000,
  instructions: `Answer the traveler's "question" like a well-informed local friend, for a phone screen: the answer first, at most 130 words, in short paragraphs.

- "destinations" holds the app's checked facts and places. Base the answer on them, and prefer them where they differ from your memory. openingHours is in OpenStreetMap syntax: put it into words. priceLevel runs from 0 (free) to 3.
- Where they are silent, use only well-established knowledge. Say plainly what you do not know. You have no live data on weather, prices, events or availability. For visas, health and law, send the traveler to the official source.
- "itinerary" is the trip planned in this conversation, if there is one. You cannot change it or book anything in this task.
- mentionedPlaceNames: the sights and restaurants that your answer names, in order, spelled as in "destinations" where they are listed. The app shows them as rows under the answer.`,
};

export const DESCRIBE_PLACE_TASK: ModelTask<GuideText> = {
  name: 'describePlace',
  outputSchema: guideTextSchema,
  maxCompletionTokens: 3000,
  instructions: `Write the text that the app reads aloud about "name".

- When "sourceText" is given, translate it faithfully, and add nothing.
- Otherwise, for the subject "place", write 60 to 100 words for someone standing there: what it is, one story or fact, and one thing to look at. For the subject "destination", tell its history in 90 to 160 words.
- Write for the ear: short sentences, and no brackets, abbreviations or brochure adjectives. Give no prices or opening hours.
- State only what you are sure of. If you do not know this exact subject in this city, return null for text.`,
};
