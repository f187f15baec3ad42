import { expect, it } from 'vitest';
import { parseCodeInput } from './parseCodeInput';

it.each([
  ['appends a typed digit', '48', '481', '481'],
  ['deletes a digit', '481027', '48102', '48102'],
  ['ignores a letter', '481027', '481027x', '481027'],
  ['keeps leading zeros', '', '001027', '001027'],
  ['removes the separator of a pasted code', '', ' 481-027 ', '481027'],
  ['finds the code in a pasted sentence', '', 'For 10 minutes, use 481027.', '481027'],
  ['replaces typed digits with a pasted code', '99', '99481027', '481027'],
  ['starts a new code after a complete one', '481027', '4810275', '5'],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
