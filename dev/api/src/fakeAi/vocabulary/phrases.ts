/** Maps each value to the phrases that express it. */
export type PhraseTable<Value> = [value: Value, phrases: RegExp][];

/**
 * Compiles a comma-separated list into one pattern that matches whole words of `Message.text`.
 * An entry is a regular expression in lower case, with no accents or apostrophes. Where one entry
 * begins another, the longer one goes first.
 */
export function definePhrases(list: string): RegExp {
  const phrases = list.split(',').map((phrase) => phrase.trim());
  return new RegExp(`(?<!\\S)(?:${phrases.join('|')})(?!\\S)`);
}

export function listMatches(text: string, phrases: RegExp): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(phrases, 'g'))];
}

/** Returns the numbers that the first matching phrase captures. */
export function listNumbers(text: string, phrases: RegExp): number[] {
  return phrases.exec(text)?.slice(1).filter(Boolean).map(Number) ?? [];
}

export function findNumber(text: string, phrases: RegExp): number | null {
  return listNumbers(text, phrases)[0] ?? null;
}

export function listValues<Value>(text: string, table: PhraseTable<Value>): Value[] {
  return table.filter(([, phrases]) => phrases.test(text)).map(([value]) => value);
}

export function findValue<Value>(text: string, table: PhraseTable<Value>): Value | null {
  return listValues(text, table)[0] ?? null;
}

export function startsWithPhrase(text: string, phrases: RegExp): boolean {
  return text.trimStart().search(phrases) === 0;
}

export function endsWithPhrase(text: string, phrases: RegExp): boolean {
  return new RegExp(`${phrases.source}$`).test(text.trimEnd());
}
