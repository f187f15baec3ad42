import { normalizeText } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import type { CatalogIndex } from '../catalogIndex.ts';
import { extractPlaces } from './extractPlaces.ts';

const PLACES = ['Tower Bridge', 'Rules', 'Fortnum & Mason', '大英博物館'].map((name) => ({
  name,
  district: null,
  destinationName: 'London',
  isTopSight: name === 'Tower Bridge',
}));

const CATALOG: CatalogIndex = {
  destinationNameByAlias: new Map([
    ['london', 'London'],
    ['paris', 'Paris'],
  ]),
  placesByAlias: new Map(PLACES.map((place) => [normalizeText(place.name), [place]])),
  placesByDistrict: new Map(),
  dayTripNames: new Map(),
};

function extractFromText(text: string) {
  return extractPlaces(CATALOG, { texts: [text], jpegImages: [] });
}

describe('extractPlaces', () => {
  it.each([
    ['sunrise at tower bridge', 'Tower Bridge'],
    ['#towerbridge', 'Tower Bridge'],
    ['Tower Bridqe', 'Tower Bridge'],
    ['tea at @fortnumandmason_london', 'Fortnum & Mason'],
    ['#londonfood: dinner at Rules', 'Rules'],
    ['London なら大英博物館へ', '大英博物館'],
    ['📍 Pie Corner Canteen', 'Pie Corner Canteen'],
  ])('finds in "%s" the name %s', (text, name) => {
    expect(extractFromText(text).places).toMatchObject([{ name }]);
  });

  it.each([
    'Fish and chips, scones and a Sunday roast in London',
    'my rules for London',
    'Rules for a weekend in Paris',
    '📍 London England',
  ])('finds no venue in "%s"', (text) => {
    expect(extractFromText(text).places).toEqual([]);
  });

  it('takes the city from a top sight', () => {
    expect(extractFromText('Tower Bridge').city).toBe('London');
  });
});
