import { placeSearchResultSchema, type Coordinates } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { geocodePlaceNames } from '@wayfinch/backend/src/services/places/geocoding.service.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import {
  importPlaceFile,
  insertPrivatePlaceInLisbon,
  LISBON,
  listNames,
  PRIVATE_ORIGINS,
} from './placeTestHelpers.ts';

const SAN_FRANCISCO = { lat: 37.7749, lng: -122.4194, radiusM: 15_000 };

const server = await setUpTestServer();
const { database } = server.dependencies;
const user = await createUser(server);

const windmillRows = Array.from(
  { length: 260 },
  (_value, index) => `Molen ${index},52,${6 + index / 100},,`,
);
await importPlaceFile(
  server,
  [
    'name,lat,lng,fame_rank,description',
    'Frauenkirche,48.1386,11.5736,,',
    'Frauenkirche,51.0519,13.7415,,',
    'Financial District,40.7075,-74.0089,,',
    'Ribeira Palace,38.7075,-9.1364,,Destroyed palace in Lisbon',
    ...windmillRows,
    'Molen Famous,53,6,5,',
    'Molen Local,-40,175,,',
  ].join('\n'),
);

async function searchPlaces(query: string, position?: Coordinates) {
  const response = await user.api
    .get('/places')
    .query({ query, ...position })
    .expect(200);
  return placeSearchResultSchema.parse(response.body);
}

describe('GET /places', () => {
  it.each([
    ['belem', 'Belém Tower'],
    ['Torre de Belém', 'Belém Tower'],
    ['Belém Tower', 'Belém Tower'],
    ['  BELEM   tower!! ', 'Belém Tower'],
    ['the tower of belem', 'Belém Tower'],
    ['belem to', 'Belém Tower'],
    ['belme tower', 'Belém Tower'],
    ['belemxtower', 'Belém Tower'],
    ['eifel', 'Eiffel Tower'],
    ['saint peters basilica', "St. Peter's Basilica"],
    ['#kiyomizudera', 'Kiyomizu-dera'],
    ['清水寺', 'Kiyomizu-dera'],
    ['louvre museum france', 'Louvre'],
  ])('ranks first for %j: %s', async (query, expected) => {
    const { items } = await searchPlaces(query);

    expect(items[0]?.name).toBe(expected);
  });

  it.each(['Torre de Belém', 'Belém Tower'])('finds only one place for %j', async (query) => {
    const { items } = await searchPlaces(query);

    expect(items).toHaveLength(1);
  });

  it.each([
    ['Pantheon, Paris', 'Paris'],
    ['pantheon roma', 'Rome'],
    ['Frauenkirche, Dresden', 'Dresden'],
    ['Frauenkirche, München', 'Munich'],
  ])('finds %j in %s', async (query, expected) => {
    const { items } = await searchPlaces(query, LISBON);

    expect(items[0]?.city).toBe(expected);
  });

  it.each([
    ['Paris', { lat: 48.85, lng: 2.35 }],
    ['Rome', { lat: 41.9, lng: 12.48 }],
  ])('ranks the namesake in %s first for a traveler there', async (expected, position) => {
    const { items } = await searchPlaces('pantheon', position);

    expect(items[0]?.city).toBe(expected);
  });

  it('ranks the most prominent of hundreds of matches first', async () => {
    const { items } = await searchPlaces('molen');

    expect(items[0]?.name).toBe('Molen Famous');
  });

  it('keeps the nearest of hundreds of matches', async () => {
    const { items } = await searchPlaces('molen', { lat: -40, lng: 175 });

    expect(listNames(items.slice(0, 2))).toContain('Molen Local');
  });

  it.each([
    ['lis', { name: 'Lisbon', destinationId: 'lisbon' }],
    ['Lisboa', { name: 'Lisbon', destinationId: 'lisbon' }],
    ['münchen', { name: 'Munich', timeZone: 'Europe/Berlin', destinationId: null }],
    ['Edinbrugh', { name: 'Edinburgh' }],
    ['Portland, Maine', { name: 'Portland', region: 'ME' }],
    ['Japan', { countryCode: 'JP' }],
  ])('offers the area for %j', async (query, expected) => {
    const { areas } = await searchPlaces(query);

    expect(areas[0]).toMatchObject(expected);
  });

  it.each(['', '  ', '!!! 🙂', "zq' & !(xj:* | \\", '%_', 'ﷺ'.repeat(200)])(
    'finds nothing for text %#',
    async (query) => {
      expect(await searchPlaces(query)).toEqual({ items: [], nextCursor: null, areas: [] });
    },
  );

  it.each(PRIVATE_ORIGINS)('omits a place of origin %s', async (origin) => {
    const { name } = await insertPrivatePlaceInLisbon(server, origin);

    const { items } = await searchPlaces(name, LISBON);

    expect(items).toEqual([]);
  });

  it.each([
    ['a query over the limit', `query=${'a'.repeat(201)}`],
    ['a repeated query', 'query=a&query=b'],
    ['lat without lng', 'query=a&lat=1'],
    ['lat out of range', 'query=a&lat=91&lng=0'],
    ['lat that is no number', 'query=a&lat=north&lng=0'],
  ])('refuses %s', async (_kind, queryString) => {
    expect(getErrorCode(await user.api.get(`/places?${queryString}`))).toBe('INVALID_REQUEST');
  });

  it('reads empty lat and lng as no position', async () => {
    const response = await user.api.get('/places?query=belem&lat=&lng=');

    expect(response.body).toEqual(await searchPlaces('belem'));
  });
});

describe('geocodePlaceNames', () => {
  it.each([
    ['Torre de Belém', 'Belém Tower'],
    ['Belem Towr', 'Belém Tower'],
    ['Castle of São Jorge', 'São Jorge Castle'],
    ['Jerónimos Monastery (cloister), Portugal', 'Jerónimos Monastery'],
  ])('resolves %j to %s', async (name, expected) => {
    const [match] = await geocodePlaceNames(database, [name], LISBON);

    expect(match?.place.name).toBe(expected);
  });

  it.each([
    ['a district', 'Belém'],
    ['the city', 'Lisbon'],
    ['a kind of place', 'museum'],
    ['a dish', 'pastel de nata'],
    ['another number', 'Tram 25'],
    ['a place of another city', 'Colosseum'],
    ['a place that cannot be visited', 'Ribeira Palace'],
    ['an empty name', ''],
  ])('does not resolve %s', async (_kind, name) => {
    expect(await geocodePlaceNames(database, [name], LISBON)).toEqual([undefined]);
  });

  it('does not resolve "Financial District" in San Francisco to New York', async () => {
    expect(await geocodePlaceNames(database, ['Financial District'], SAN_FRANCISCO)).toEqual([
      undefined,
    ]);
  });

  it('resolves worldwide when no circle is given', async () => {
    const [match] = await geocodePlaceNames(database, ['Financial District']);

    expect(match?.place.city).toBe('New York');
  });

  it('scores each name by how well it matches', async () => {
    const matches = await geocodePlaceNames(database, ['Oceanário', 'Nowhere', 'Oceanaro'], LISBON);

    expect(matches.map((match) => match?.score)).toEqual([1, undefined, 0.8]);
  });

  it.each(PRIVATE_ORIGINS)('omits a place of origin %s', async (origin) => {
    const { name } = await insertPrivatePlaceInLisbon(server, origin);

    expect(await geocodePlaceNames(database, [name], LISBON)).toEqual([undefined]);
  });
});
