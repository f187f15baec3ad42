/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
