import { sumEventCounts } from '@wayfinch/backend/src/models/sponsorship.model.ts';
import {
  listBookingLinks,
  type Stay,
} from '@wayfinch/backend/src/services/sponsorship/bookingLink.service.ts';
import { replaceSponsoredItems } from '@wayfinch/backend/src/services/sponsorship/sponsorship.service.ts';
import {
  sponsorshipFileSchema,
  type SponsorshipFile,
} from '@wayfinch/backend/src/sponsorship/sponsorshipFile.schema.ts';
import { adSchema, createPageSchema, type AdContext } from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;

const partner: SponsorshipFile['partners'][number] = {
  id: 'stays',
  name: 'Stays',
  accommodationType: 'hotel',
  urlTemplate: 'https://stays.example/{destination}?area={district}&in={checkIn}&guests={guests}',
};
const ad = {
  id: 'anywhere',
  advertiserName: 'Tours',
  title: 'A tour',
  url: 'https://tours.example',
};

const stay: Stay = {
  destinationId: 'lisbon',
  destinationName: 'Lisbon',
  stayAreas: [
    { name: 'Belém', lat: 38.697, lng: -9.206 },
    { name: 'Baixa & Sé', lat: 38.711, lng: -9.137 },
  ],
  stops: [{ lat: 38.712, lng: -9.14 }],
  checkInDate: '2027-05-21',
  checkOutDate: '2027-05-23',
  guestCount: 3,
};

async function listAdIds(user: TestUser, context: AdContext = {}): Promise<string[]> {
  const response = await user.api.get('/ads').query(context);
  return createPageSchema(adSchema)
    .parse(response.body)
    .items.map((item) => item.id);
}

beforeEach(() =>
  replaceSponsoredItems(database, {
    partners: [partner],
    ads: [
      ad,
      { ...ad, id: 'lisbon', destinationId: 'lisbon' },
      { ...ad, id: 'lisbon-food', destinationId: 'lisbon', category: 'food' },
      { ...ad, id: 'june', startDate: '2027-06-01', endDate: '2027-06-30' },
    ],
  }),
);

describe('booking links', () => {
  it('encode the trip with the district nearest to the stops', async () => {
    const [link] = await listBookingLinks(server.dependencies, stay);

    expect(link?.url).toBe(
      'https://stays.example/Lisbon?area=Baixa+%26+S%C3%A9&in=2027-05-21&guests=3',
    );
  });

  it('omit unknown values', async () => {
    const [link] = await listBookingLinks(server.dependencies, {
      ...stay,
      stayAreas: [],
      checkInDate: null,
    });

    expect(link?.url).toBe('https://stays.example/Lisbon?guests=3');
  });
});

describe('GET /ads', () => {
  it.each<[AdContext, string[]]>([
    [{ destinationId: 'rome' }, ['anywhere']],
    [{ destinationId: 'lisbon' }, ['lisbon', 'anywhere']],
    [{ destinationId: 'lisbon', category: 'food' }, ['lisbon-food', 'lisbon', 'anywhere']],
  ])('answers %j with %j', async (context, expectedIds) => {
    expect(await listAdIds(await createUser(server), context)).toEqual(expectedIds);
  });

  it.each([
    ['2027-05-31T23:59:00Z', false],
    ['2027-06-30T23:59:00Z', true],
    ['2027-07-01T00:00:00Z', false],
  ])('at %s lists the June ad: %s', async (time, isExpected) => {
    server.clock.setTime(time);

    const adIds = await listAdIds(await createUser(server));

    expect(adIds.includes('june')).toBe(isExpected);
  });

  it('leaves out an ad that the user has hidden', async () => {
    const user = await createUser(server);

    await user.api.put('/hidden-ads/anywhere');

    expect(await listAdIds(user)).toEqual([]);
  });

  it('leaves out an ad that is no longer in the file', async () => {
    await replaceSponsoredItems(database, { partners: [], ads: [] });

    expect(await listAdIds(await createUser(server))).toEqual([]);
  });
});

describe('POST /sponsorship-events', () => {
  it('counts a repeated event of one user once', async () => {
    const user = await createUser(server);

    for (const eventType of ['impression', 'impression', 'click']) {
      await user.api.post('/sponsorship-events').send({ itemType: 'ad', itemId: ad.id, eventType });
    }

    expect(await sumEventCounts(database, {})).toEqual([
      { itemType: 'ad', itemId: ad.id, impressionCount: 1, clickCount: 1 },
    ]);
  });
});

describe('the sponsor file', () => {
  it.each([
    ['a valid partner', {}, true],
    ['an http URL', { urlTemplate: 'http://stays.example' }, false],
    ['a placeholder in the host', { urlTemplate: 'https://{destination}.example' }, false],
    ['an unknown placeholder', { urlTemplate: 'https://stays.example/{city}' }, false],
    ['an end before the start', { startDate: '2027-06-02', endDate: '2027-06-01' }, false],
    ['a date in another format', { startDate: '01/06/2027' }, false],
    ['an id between spaces', { id: ' stays ' }, true],
    ['a name with NUL', { name: 'Stays\0' }, false],
  ])('validates %s', (_label, fields, isExpectedValid) => {
    const result = sponsorshipFileSchema.safeParse({
      partners: [{ ...partner, ...fields }],
      ads: [],
    });

    expect(result.success).toBe(isExpectedValid);
  });
});
