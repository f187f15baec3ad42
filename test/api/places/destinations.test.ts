import { TRAVEL_REGIONS } from '@wayfinch/backend/src/search/travelRegions.ts';
import { resolveDestination } from '@wayfinch/backend/src/services/places/area.service.ts';
import { destinationDetailSchema, destinationPageSchema } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { listNames } from './placeTestHelpers.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;
const user = await createUser(server);

describe('GET /destinations', () => {
  it('lists the whole catalog', async () => {
    const response = await user.api.get('/destinations');

    expect(destinationPageSchema.parse(response.body).items).toHaveLength(30);
  });

  it('lists the nearest destinations first for a position', async () => {
    const response = await user.api.get('/destinations').query({ lat: 38.7, lng: -9.42, limit: 3 });

    expect(listNames(destinationPageSchema.parse(response.body).items)).toEqual([
      'Sintra',
      'Lisbon',
      'Porto',
    ]);
  });
});

describe('GET /destinations/:id', () => {
  it('includes the top sights', async () => {
    const response = await user.api.get('/destinations/rome');

    expect(listNames(destinationDetailSchema.parse(response.body).topPlaces)).toContain(
      'Colosseum',
    );
  });

  it('answers NOT_FOUND for an unknown id', async () => {
    expect(getErrorCode(await user.api.get('/destinations/atlantis'))).toBe('NOT_FOUND');
  });
});

describe('resolveDestination', () => {
  it.each([
    [' LISBOA ', 'lisbon'],
    ['Lisbn', 'lisbon'],
    ['Pari', 'paris'],
    ['東京', 'tokyo'],
    ['NYC', 'new-york'],
    ['Singapore', 'singapore'],
    ['Paris France', 'paris'],
    ['Florence, Tuscany', 'florence'],
    ['Yosemite, California', 'yosemite'],
    ['Belém, Lisbon', 'lisbon'],
  ])('resolves %j to the destination %s', async (text, destinationId) => {
    expect(await resolveDestination(database, text)).toMatchObject({
      kind: 'destination',
      area: { destinationId },
    });
  });

  it.each([
    ['München', { name: 'Munich', timeZone: 'Europe/Berlin' }],
    ['Edinbrugh', { name: 'Edinburgh' }],
    ['Venice', { countryCode: 'IT' }],
    ['Geneva', { countryCode: 'CH' }],
    ['Luxembourg', { countryCode: 'LU' }],
    ['Washington', { region: 'DC' }],
    ['Hong Kong, China', { countryCode: 'HK' }],
    ['New Delhi', { countryCode: 'IN' }],
    ['Florida, Uruguay', { countryCode: 'UY' }],
    ['LA', { name: 'Los Angeles' }],
    ['Córdoba, España', { countryCode: 'ES' }],
    ['Paris, Texas', { region: 'TX' }],
    ['Paris, Texas, USA', { region: 'TX' }],
    ['Athens GA', { region: 'GA' }],
  ])('resolves %j to a city', async (text, area) => {
    expect(await resolveDestination(database, text)).toMatchObject({ kind: 'city', area });
  });

  it.each([
    ['Cordoba', ['AR', 'ES']],
    ['London, Ontario', ['GB', 'CA']],
  ])('finds %j ambiguous', async (text, countryCodes) => {
    expect(await resolveDestination(database, text)).toMatchObject({
      kind: 'ambiguous',
      areas: countryCodes.map((countryCode) => ({ countryCode })),
    });
  });

  it.each(['Japan', 'Japão', 'Japn'])('offers the destinations of the country %j', async (text) => {
    expect(await resolveDestination(database, text)).toMatchObject({
      kind: 'country',
      destinations: [{ name: 'Kyoto' }, { name: 'Tokyo' }],
    });
  });

  it.each([
    ['Bali, Indonesia', ['Ubud', 'Denpasar']],
    ['the Algarve', ['Faro', 'Lagos']],
    ['Washington state', ['Seattle', 'Spokane']],
    ['Ohio', []],
  ])('offers the towns of the region %j', async (text, names) => {
    expect(await resolveDestination(database, text)).toMatchObject({
      kind: 'region',
      areas: names.map((name) => ({ name })),
    });
  });

  it('resolves every town of TRAVEL_REGIONS to one area', async () => {
    const towns = TRAVEL_REGIONS.flatMap((region) => region.towns);

    const resolutions = await Promise.all(towns.map((town) => resolveDestination(database, town)));

    const isResolved = resolutions.map((resolution) => 'area' in resolution);
    expect(towns.filter((_town, index) => !isResolved[index])).toEqual([]);
  });

  it.each(['', '???', 'Narnia', 'Kyoto, Brazil'])('does not know %j', async (text) => {
    expect(await resolveDestination(database, text)).toEqual({ kind: 'unknown' });
  });
});
