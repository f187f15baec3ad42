import { SIGN_IN_CODE_LENGTH } from '@wayfinch/common';

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/**
 * Returns the code after the field changes from `previousCode` to `text`. A pasted code replaces
 * the typed digits, and a digit typed after a complete code starts a new one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const isRestarting = previousCode.length === SIGN_IN_CODE_LENGTH && /\d/.test(appendedText);
  const typedText = isRestarting ? appendedText : text;
  const codeText = WHOLE_CODE_PATTERN.exec(appendedText)?.[0] ?? typedText;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
