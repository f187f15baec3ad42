import { expect, it } from 'vitest';
import { computeBadgeProgress, type StampFacts } from './badges.ts';

it('does not add up the stamps of same-named cities in two countries', () => {
  const stamps = ['ES', 'ES', 'AR'].map((countryCode, index): StampFacts => ({
    placeId: String(index),
    category: 'museum',
    city: 'Córdoba',
    countryCode,
  }));

  const cityBadges = computeBadgeProgress(stamps).filter(({ code }) => code === 'city');

  expect(cityBadges).toMatchObject([{ city: 'Córdoba', currentCount: 2 }]);
});
