import findTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import { placeCategorySchema } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { findEnclosingCircle, isInsideCircle } from '../geo/circles.ts';
import { readCatalogFiles } from './catalogFiles.ts';
import { expandOpeningHours } from './expandOpeningHours.ts';

const MINIMUM_COUNTS = [
  { slugs: 'lisbon rome kyoto', total: 45, food: 12, viewpoint: 3 },
  {
    slugs: `porto madrid barcelona paris london florence amsterdam berlin prague vienna athens
      istanbul tokyo seoul bangkok singapore new-york san-francisco mexico-city rio-de-janeiro
      cape-town marrakesh sydney`,
    total: 36,
    food: 10,
    viewpoint: 3,
  },
  { slugs: 'sintra madeira yosemite banff', total: 15, food: 3, viewpoint: 2 },
].flatMap(({ slugs, ...counts }) => slugs.split(/\s+/).map((slug) => ({ slug, ...counts })));

const destinations = (await readCatalogFiles()).map((file) => file.destination);
const places = destinations.flatMap((destination) =>
  destination.places.map((place) => ({
    ...place,
    destination,
    path: `${destination.slug}/${place.slug}`,
  })),
);

function listFailingPaths(isValid: (place: (typeof places)[number]) => boolean): string[] {
  return places.filter((place) => !isValid(place)).map((place) => place.path);
}

function listDuplicates(values: (string | null)[]): (string | null)[] {
  return values.filter((value, index) => value !== null && values.indexOf(value) !== index);
}

function countPlaces(slug: string, category: string): number {
  return places
    .filter((place) => place.destination.slug === slug)
    .filter((place) => category === 'total' || place.category === category).length;
}

describe('the catalog files', () => {
  it.each(['total', 'food', 'viewpoint'] as const)('reach the minimum %s count', (category) => {
    const shortfalls = MINIMUM_COUNTS.filter(
      (minimum) => countPlaces(minimum.slug, category) < minimum[category],
    );

    expect(shortfalls).toEqual([]);
  });

  it.each(placeCategorySchema.options)('have the category %s in every city', (category) => {
    const slugs = MINIMUM_COUNTS.filter(({ total }) => total > 15).map(({ slug }) => slug);

    expect(slugs.filter((slug) => countPlaces(slug, category) === 0)).toEqual([]);
  });

  it.each(['path', 'wikidataId', 'reason', 'localTip', 'description'] as const)(
    'repeat no %s',
    (field) => {
      expect(listDuplicates(places.map((place) => place[field]))).toEqual([]);
    },
  );

  it('repeat no destination text', () => {
    const texts = destinations.flatMap(({ tagline, history, facts }) => [
      tagline,
      history,
      ...Object.values(facts),
    ]);

    expect(listDuplicates(texts)).toEqual([]);
  });

  it('start no two descriptions with the same ten words', () => {
    const openings = places.map(({ description }) => description.split(' ', 10).join(' '));

    expect(listDuplicates(openings)).toEqual([]);
  });

  it('have opening hours that expand to intervals', () => {
    const osmValues = new Set(places.flatMap((place) => place.openingHours ?? []));

    expect([...osmValues].filter((osmValue) => !expandOpeningHours(osmValue)?.length)).toEqual([]);
  });

  it('keep each place inside the radius of its destination', () => {
    expect(listFailingPaths((place) => isInsideCircle(place, place.destination))).toEqual([]);
  });

  it('assign each place to the nearest destination that encloses it', () => {
    expect(
      listFailingPaths((place) => findEnclosingCircle(destinations, place) === place.destination),
    ).toEqual([]);
  });

  it('keep each place but those of the Vatican inside the country of its destination', () => {
    const failingPaths = listFailingPaths(
      ({ lat, lng, destination }) => iso1A2Code([lng, lat]) === destination.countryCode,
    );

    expect(failingPaths).toEqual([
      'rome/vatican-museums',
      'rome/st-peters-basilica',
      'rome/st-peters-square',
    ]);
  });

  it('give each destination the time zone of its position', () => {
    expect(destinations.map(({ timeZone }) => timeZone)).toEqual(
      destinations.map(({ lat, lng }) => findTimeZone(lat, lng)),
    );
  });
});
