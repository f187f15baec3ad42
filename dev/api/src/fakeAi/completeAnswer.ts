import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import { findUsStateCode } from '@wayfinch/backend/src/search/usStates.ts';
import { normalizeText, type Language, type ReplyChip } from '@wayfinch/common';
import { isVocabularyWord } from './message/isVocabularyWord.ts';
import { rewriteNumbers } from './message/readMessage.ts';
import { translateText } from './message/translateTokens.ts';
import { isSameWord } from './revision/command.ts';
import { SENTENCES } from './sentences/index.ts';
import {
  AGREEMENT_PHRASES,
  COMMON_WORDS,
  OPTION_FILLER_WORDS,
  OPTION_NUMBER_PHRASES,
} from './vocabulary/grammar.ts';
import { findNumber, findValue } from './vocabulary/phrases.ts';
import { MEAL_PHRASES } from './vocabulary/revisions.ts';

const MAX_ANSWER_WORD_COUNT = 7;
/** More options than this are examples, of which "yes" chooses none. */
const MAX_PROPOSAL_OPTION_COUNT = 3;

/** Reads "yes", "the second one" and a distinctive part of a label, such as "the one in Spain". */
function findChosenOption(
  message: string,
  options: ReplyChip[],
  language: Language,
): ReplyChip | undefined {
  const exactOption = options.find((option) => option.text === message);
  if (exactOption) return exactOption;

  const text = normalizeText(translateText(message, language));
  const acceptsProposal =
    AGREEMENT_PHRASES.test(text) && options.length <= MAX_PROPOSAL_OPTION_COUNT;
  const optionNumber = acceptsProposal
    ? 1
    : findNumber(rewriteNumbers(text), OPTION_NUMBER_PHRASES);
  if (optionNumber) return options[optionNumber - 1];

  const name = text
    .split(' ')
    .filter((word) => !OPTION_FILLER_WORDS.test(word))
    .join(' ');
  const labelPart = findUsStateCode(name)?.toLowerCase() ?? name;
  const matches = options.filter(({ label }) =>
    ` ${normalizeText(translateText(label, language))} `.includes(` ${labelPart} `),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Turns "remove the museum" into "remove the Fado Museum". */
function insertStopName(message: string, stopName: string, language: Language): string {
  const nameWords = normalizeText(stopName)
    .split(' ')
    .filter((word) => !COMMON_WORDS.test(word));
  const description = message.match(/\p{L}+/gu)?.find((source) => {
    const word = translateText(source, language);
    return (
      findValue(word, MEAL_PHRASES) !== null ||
      nameWords.some((nameWord) => isSameWord(word, nameWord))
    );
  });
  return description ? message.replace(description, () => stopName) : `${message} ${stopName}`;
}

/** Expands a short answer to a clarifying question into a message that stands on its own. */
export function completeAnswer(
  { message, history, pendingTrip, offeredAnswers }: ParseTripRequestInput,
  language: Language,
): string {
  const sentences = SENTENCES[language];
  const words = normalizeText(translateText(message, language)).split(' ');
  if (offeredAnswers.length === 0 || words.length > MAX_ANSWER_WORD_COUNT) return message;

  const option = findChosenOption(message, offeredAnswers, language);
  const answer = option?.text ?? message;
  const isName = !isVocabularyWord({ word: words[0] ?? '' });
  const [previousMessage = '', question] = history.slice(-2).map(({ text }) => text);
  if (question === sentences.whichStop && option)
    return insertStopName(previousMessage, answer, language);
  if (question === sentences.whichDestination && !/\d/.test(answer)) {
    return `${sentences.tripTo(answer)}. ${previousMessage}`;
  }
  if (!pendingTrip) return answer;
  // With no cue before it, a small town as in "Ubud, Indonesia" is not read as a name.
  if (option) return answer.includes(',') ? sentences.tripTo(answer) : answer;
  if (/^\d+$/.test(answer)) return sentences.tripLength(answer);
  return isName ? sentences.tripTo(answer) : answer;
}
