import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import { findUsStateCode } from '@wayfinch/backend/src/search/usStates.ts';
import { normalizeText, type ReplyChip } from '@wayfinch/common';
import { isVocabularyWord } from './message/isVocabularyWord.ts';
import { rewriteNumbers } from './message/readMessage.ts';
import { isSameWord } from './revision/command.ts';
import { SENTENCES } from './sentences.ts';
import {
  AGREEMENT_PHRASES,
  COMMON_WORDS,
  OPTION_FILLER_WORDS,
  OPTION_NUMBER_PHRASES,
} from './vocabulary/grammar.ts';
import { findNumber, findValue } from './vocabulary/phrases.ts';
import { MEAL_PHRASES } from './vocabulary/revisions.ts';

const MAX_ANSWER_WORD_COUNT = 7;

/** Reads "yes", "the second one" and a distinctive part of a label, such as "the one in Spain". */
function findChosenOption(words: string[], options: ReplyChip[]): ReplyChip | undefined {
  const text = words.join(' ');
  const optionNumber = AGREEMENT_PHRASES.test(text)
    ? 1
    : findNumber(rewriteNumbers(text), OPTION_NUMBER_PHRASES);
  if (optionNumber) return options[optionNumber - 1];

  const name = words.filter((word) => !OPTION_FILLER_WORDS.test(word)).join(' ');
  const labelPart = findUsStateCode(name)?.toLowerCase() ?? name;
  const matches = options.filter(({ label }) =>
    ` ${normalizeText(label)} `.includes(` ${labelPart} `),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Turns "remove the museum" into "remove the Fado Museum". */
function insertStopName(message: string, stopName: string): string {
  const nameWords = normalizeText(stopName)
    .split(' ')
    .filter((word) => !COMMON_WORDS.test(word));
  const description = message.match(/\p{L}+/gu)?.find((source) => {
    const word = normalizeText(source);
    return (
      findValue(word, MEAL_PHRASES) !== null ||
      nameWords.some((nameWord) => isSameWord(word, nameWord))
    );
  });
  return description ? message.replace(description, () => stopName) : `${message} ${stopName}`;
}

/** Expands a short answer to a clarifying question into a message that stands on its own. */
export function completeAnswer({
  message,
  history,
  pendingTrip,
  offeredAnswers,
}: ParseTripRequestInput): string {
  const words = normalizeText(message).split(' ');
  if (offeredAnswers.length === 0 || words.length > MAX_ANSWER_WORD_COUNT) return message;

  const option = findChosenOption(words, offeredAnswers);
  const answer = option?.text ?? message;
  const isName = !isVocabularyWord({ word: words[0] ?? '' });
  const [previousMessage = '', question] = history.slice(-2).map(({ text }) => text);
  if (question === SENTENCES.whichStop && option) return insertStopName(previousMessage, answer);
  if (question === SENTENCES.whichDestination && !/\d/.test(answer)) {
    return `${SENTENCES.tripTo(answer)}, ${previousMessage}`;
  }
  if (option || !pendingTrip) return answer;
  if (/^\d+$/.test(answer)) return SENTENCES.tripLength(answer);
  return isName ? SENTENCES.tripTo(answer) : answer;
}
