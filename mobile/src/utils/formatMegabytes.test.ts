import { expect, it } from 'vitest';
import { formatMegabytes } from './formatMegabytes';

it.each([
  [0, 'en', '0 MB'],
  [200, 'en', '0.1 MB'],
  [4_800_000, 'en', '4.6 MB'],
  [4_800_000, 'pt', '4,6 MB'],
  [524_288_000, 'en', '500 MB'],
])('formats %d bytes in %s as %s', (sizeBytes, language, expectedText) => {
  expect(formatMegabytes(sizeBytes, language)).toBe(expectedText);
});
