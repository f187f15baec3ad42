const MARKDOWN_LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const HTML_TAG_PATTERN = /<\/?[a-z][^>]*>/gi;
const URL_PATTERN =
  /\b(?:[a-z][a-z\d+-]*:\/\/|www\.|(?:mailto|tel|javascript|data):(?=\S))\S*[^\s.,;:!?)]/gi;
/** The last label is lower case, so a missing space as in "St.Peter" is not a host name. */
const HOST_NAME_PATTERN = /(?:[\w.+-]+@)?\b(?:[\w-]+\.)+[a-z]{2,}\b(?:\/\S*[^\s.,;:!?)])?/g;
const MARKDOWN_MARKER_PATTERN = /\*\*|`|^#+ /gm;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\n]/gu;

/** Cuts `text` at a word boundary, so that it fits `maxLength` with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/\s+\S*$/, '');
  return `${prefix.toWellFormed()}…`;
}

/** Returns storable plain text with no link or markup, of at most `maxLength` characters. */
export function sanitizeModelText(text: string, maxLength: number): string {
  const plainText = text
    // Bounds the matching time of the patterns below.
    .slice(0, maxLength * 4)
    .toWellFormed()
    .replace(CONTROL_CHARACTER_PATTERN, ' ')
    .replace(MARKDOWN_LINK_PATTERN, '$1')
    .replace(HTML_TAG_PATTERN, '')
    .replace(MARKDOWN_MARKER_PATTERN, '')
    .replace(URL_PATTERN, '')
    .replace(HOST_NAME_PATTERN, '')
    .replace(/\(\s*\)/g, '')
    .replace(/ +([.,])/g, '$1')
    .replace(/ {2,}/g, ' ')
    .trim();
  return truncateText(plainText, maxLength);
}
