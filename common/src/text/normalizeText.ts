const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

function foldLetters(text: string): string {
  // Unicode normalization is the slowest step, and it leaves ASCII unchanged.
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðþı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter);
}

/** Returns the form in which names are compared: lower case, no accents, no punctuation. */
export function normalizeText(text: string): string {
  return foldLetters(text)
    .replace(/['’ʻ]/g, '')
    .replace(/(?:[^\p{L}\p{N}\p{M}]|\ufe0f)+/gu, ' ')
    .trim();
}
