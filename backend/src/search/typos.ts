const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** One edit turns a shorter name into too many other names. */
export const MIN_TYPO_TEXT_LENGTH = 4;

/** Bounds the variant count, which is about 54 per character. */
const MAX_VARIED_TEXT_LENGTH = 40;

/** Lists the texts that are one deletion, insertion, substitution or transposition from `text`. */
export function listOneEditVariants(text: string): string[] {
  const characters = [...text];
  if (characters.length > MAX_VARIED_TEXT_LENGTH) return [];

  const letters = new Set([...LATIN_LETTERS, ' ', ...text.replace(/\d/g, '')]);
  const variants = new Set<string>();
  for (let index = 0; index <= characters.length; index++) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = ''] = characters.slice(index);
    const tail = characters.slice(index + 2).join('');
    variants.add(head + next + tail).add(head + next + current + tail);
    for (const letter of letters) {
      variants.add(head + letter + next + tail).add(head + letter + current + next + tail);
    }
  }
  variants.delete(text);
  return [...variants];
}

export function listDeletionVariants(text: string): string[] {
  const characters = [...text];
  return characters.map((_character, index) => characters.toSpliced(index, 1).join(''));
}

export function isOneEditApart(first: string, second: string): boolean {
  if (first === second || Math.abs(first.length - second.length) > 1) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const hasEqualTails = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualTails(1, 1) ||
    hasEqualTails(1, 0) ||
    hasEqualTails(0, 1) ||
    (isTransposed && hasEqualTails(2, 2))
  );
}
