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

/** Returns the form in which names are compared: lower case, no accents, no punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʻ]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðþı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]+|\ufe0f/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
}
