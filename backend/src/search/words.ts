/** Keeps a lexeme far below PostgreSQL's limit of 2,046 bytes. */
const MAX_LEXEME_LENGTH = 64;

/** Articles and prepositions, which people leave out of a name or add to it. */
const STOP_WORDS = createWordSet(`
  the of and in at on near a an de del della di do da dos das du des el la le les los las il
  y e et en em der die van von
`);

/** Words that name a kind of place, and so say little about which one is meant. */
const GENERIC_WORDS = createWordSet(`
  abbey bar basilica beach bridge building cafe castle cathedral chapel church convent falls fort
  fortress fountain gallery garden gardens gate hall hill house island lake market memorial
  monastery monument mosque mount museum national palace park restaurant saint shrine square
  station street temple tower viewpoint
  castelo castillo catedral chiesa galleria iglesia igreja jardim jardin mercado miradouro
  mirador musee museo museu palacio palais palazzo parc parque piazza plaza ponte praca torre
`);

const FULL_WORD_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['sq', 'square'],
]);

function createWordSet(text: string): Set<string> {
  return new Set(splitWords(text));
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function expandAbbreviation(word: string): string {
  return FULL_WORD_BY_ABBREVIATION.get(word) ?? word;
}

/** Drops the stop words, unless `normalizedText` has no other word. */
export function listSignificantWords(normalizedText: string): string[] {
  const words = splitWords(normalizedText);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

/** The form in which "Senso-ji", "Sensoji" and "#sensoji" are equal. */
export function removeSpaces(normalizedText: string): string {
  return normalizedText.replaceAll(' ', '');
}

export function createLexeme(word: string): string {
  return word.slice(0, MAX_LEXEME_LENGTH).toWellFormed();
}
