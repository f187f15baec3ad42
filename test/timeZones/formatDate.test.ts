import { formatDate } from '@wayfinch/mobile/src/utils/formatDates.ts';
import { afterEach, expect, it, vi } from 'vitest';

// Runs in Vitest, since a Jest test cannot change the time zone of its process.

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('keeps a calendar date in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDate('2027-05-21', 'en')).toBe('21 May');
});
