import { expect, it } from 'vitest';
import { formatCountryName } from './formatCountryName';

it.each([
  ['JP', 'es', 'Japón'],
  ['JP', 'pt', 'Japão'],
  ['KR', 'en', 'South Korea'],
  ['QM', 'en', 'QM'],
])('names %s in %s as %s', (countryCode, language, expected) => {
  expect(formatCountryName(countryCode, language)).toBe(expected);
});
