const SENTENCE_END_PATTERN = /[.!?…]["”'’)»]*$/;
const ABBREVIATION_PATTERN = /^(([A-Z]\.)+|(St|Mt|Dr|Mr|Mrs|Sr|Sra|Sta|Av|No)\.)$/;
const LOWERCASE_START_PATTERN = /^\p{Ll}/u;

function isSentenceEnd(word: string, nextWord: string | undefined): boolean {
  if (nextWord === undefined) return true;
  if (ABBREVIATION_PATTERN.test(word) || LOWERCASE_START_PATTERN.test(nextWord)) return false;
  return SENTENCE_END_PATTERN.test(word);
}

/** Hermes has no `Intl.Segmenter`. */
export function splitSentences(text: string): string[] {
  const words = text.split(/\s+/).filter(Boolean);
  const sentences: string[] = [];
  let startIndex = 0;
  words.forEach((word, index) => {
    if (!isSentenceEnd(word, words[index + 1])) return;
    sentences.push(words.slice(startIndex, index + 1).join(' '));
    startIndex = index + 1;
  });
  return sentences;
}
