import { expect, it } from 'vitest';
import { computeBadgeProgress, type StampFacts } from './badges.ts';

function listCityBadges(locations: Pick<StampFacts, 'city' | 'countryCode' | 'timeZone'>[]) {
  const stamps = locations.map((location, index): StampFacts => ({
    ...location,
    placeId: String(index),
    category: 'museum',
  }));
  return computeBadgeProgress(stamps).filter(({ code }) => code === 'city');
}

it('does not add up the stamps of same-named cities in two countries', () => {
  const spanishLocation = { city: 'Córdoba', countryCode: 'ES', timeZone: 'Europe/Madrid' };

  const cityBadges = listCityBadges([
    spanishLocation,
    spanishLocation,
    { city: 'Córdoba', countryCode: 'AR', timeZone: 'America/Argentina/Cordoba' },
  ]);

  expect(cityBadges).toMatchObject([{ city: 'Córdoba', currentCount: 2 }]);
});

it('counts a stamp in the Vatican toward Rome', () => {
  const cityBadges = listCityBadges([
    { city: 'Rome', countryCode: 'IT', timeZone: 'Europe/Rome' },
    { city: 'Rome', countryCode: 'VA', timeZone: 'Europe/Rome' },
  ]);

  expect(cityBadges).toMatchObject([{ city: 'Rome', currentCount: 2 }]);
});
