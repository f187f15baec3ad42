import { randomUUID } from 'node:crypto';
import type {
  ExtractedPlace,
  PlaceExtraction,
} from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { importJobSchema, type CandidateInput, type ImportJob } from '@wayfinch/common';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getImportJob, importSource } from '../../support/importRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const LISBON = { city: 'Lisbon', countryCode: 'PT' };
const UNKNOWN_CITY = { city: null, countryCode: null };
const UNLISTED_VENUE = { name: 'Tasca do Zeferino', lat: 38.712, lng: -9.13 };

const server = await setUpTestServer();
const { aiClient, linkMetadataClient } = server.dependencies;
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});
afterEach(() => vi.restoreAllMocks());

/** Imports a post in which the model finds `places`. */
function importPlaces(
  places: (Partial<ExtractedPlace> & { name: string })[],
  location: Omit<PlaceExtraction, 'places'> = LISBON,
): Promise<ImportJob> {
  vi.spyOn(aiClient, 'extractPlaces').mockResolvedValue({
    ...location,
    places: places.map((place) => ({
      confidence: 1,
      category: null,
      lat: null,
      lng: null,
      ...place,
    })),
  });
  return importSource(user, SAMPLE_POSTS.youtube.url);
}

function listResultNames(job: ImportJob): string[] {
  return job.results.map(({ name }) => name);
}

function getFirstCandidatePath(job: ImportJob): string {
  return `/imports/${job.id}/candidates/${job.results[0]?.id ?? randomUUID()}`;
}

async function putFirstCandidate(job: ImportJob, input: CandidateInput): Promise<ImportJob> {
  return importJobSchema.parse((await user.api.put(getFirstCandidatePath(job)).send(input)).body);
}

describe('reading a post', () => {
  it('sends every text of the post to the model', async () => {
    const { url, title, caption } = SAMPLE_POSTS.youtube;
    const extractPlaces = vi.spyOn(aiClient, 'extractPlaces');

    await importSource(user, `For our trip ${url}`);

    expect(extractPlaces.mock.lastCall?.[0].texts).toEqual([title, caption, 'For our trip']);
  });

  it('reads the text on the cover', async () => {
    const job = await importSource(user, SAMPLE_POSTS.instagram.url);

    expect(job.texts.find(({ source }) => source === 'cover')?.text).toContain('Trevi Fountain');
  });

  it('skips a corrupt cover', async () => {
    const post = { title: null, caption: 'Lisbon', cover: Buffer.from('corrupt') };
    vi.spyOn(linkMetadataClient, 'fetchPost').mockResolvedValue(post);

    const job = await importSource(user, SAMPLE_POSTS.tiktok.url);

    expect(job.texts).toEqual([{ source: 'caption', text: 'Lisbon' }]);
  });

  it.each([
    ['Best of Lisbon\nDay 1', 'Best of Lisbon'],
    ['Best of #Lisbon by tram #fyp @ana', 'Best of #Lisbon by tram'],
    ['Lis\0bon', 'Lisbon'],
    ['#fyp #lisbon', null],
  ])('derives from the caption %j the title %j', async (caption, expectedTitle) => {
    vi.spyOn(linkMetadataClient, 'fetchPost').mockResolvedValue({
      title: null,
      caption,
      cover: null,
    });

    expect((await importSource(user, SAMPLE_POSTS.tiktok.url)).title).toBe(expectedTitle);
  });

  it.each([SAMPLE_POSTS.private, SAMPLE_POSTS.blocked])(
    'fails with $errorCode',
    async ({ url, errorCode }) => {
      expect(await importSource(user, url)).toMatchObject({ status: 'failed', error: errorCode });
    },
  );

  it('uses the pasted text when the post is private', async () => {
    const job = await importSource(user, `Belém Tower! ${SAMPLE_POSTS.private.url}`);

    expect(job).toMatchObject({ status: 'done', texts: [{ source: 'pastedText' }] });
  });
});

describe('resolving names', () => {
  it('is empty when the model finds no venue', async () => {
    expect((await importPlaces([])).status).toBe('empty');
  });

  it.each([
    { city: 'Paris', countryCode: 'FR' },
    { city: 'Barcelona', countryCode: 'ES' },
  ])('resolves a homonym within $city', async (location) => {
    const job = await importPlaces([{ name: 'Picasso Museum' }], location);

    expect(job.results).toMatchObject([{ confidence: 1, place: { city: location.city } }]);
  });

  it('resolves a homonym at the coordinates from the model when the city is unknown', async () => {
    const job = await importPlaces(
      [{ name: 'Picasso Museum', lat: 41.385, lng: 2.181 }],
      UNKNOWN_CITY,
    );

    expect(job.results).toMatchObject([{ place: { destinationId: 'barcelona' } }]);
  });

  it('gives a homonym with no location a confidence below 0.4', async () => {
    const job = await importPlaces([{ name: 'Picasso Museum' }], UNKNOWN_CITY);

    expect(job.results[0]?.confidence).toBe(0.35);
  });

  it('leaves a place of another city unresolved', async () => {
    const job = await importPlaces([{ name: 'Eiffel Tower', lat: 48.858, lng: 2.294 }]);

    expect(job.results).toMatchObject([{ name: 'Eiffel Tower', place: null }]);
  });

  it('lowers the confidence of a misspelled name', async () => {
    const job = await importPlaces([{ name: 'Jeronimus Monastery' }]);

    expect(job.results[0]?.confidence).toBeCloseTo(0.65, 1);
  });

  it('merges two names of one place', async () => {
    const job = await importPlaces([{ name: 'Belém Tower' }, { name: 'Torre de Belém' }]);

    expect(listResultNames(job)).toEqual(['Belém Tower']);
  });

  it('keeps two venues that are 30 m apart', async () => {
    const neighbor = { ...UNLISTED_VENUE, name: 'Adega da Quitéria', lat: 38.71227 };

    const job = await importPlaces([UNLISTED_VENUE, neighbor]);

    expect(job.results.map(({ place }) => place?.origin)).toEqual(['approximate', 'approximate']);
  });

  it('gives an approximate place the same id in a later import', async () => {
    const firstJob = await importPlaces([UNLISTED_VENUE]);

    const secondJob = await importPlaces([UNLISTED_VENUE]);

    expect(secondJob.results[0]?.placeId).toBe(firstJob.results[0]?.place?.id);
  });

  it('lets the user save an approximate place to a plan', async () => {
    const job = await importPlaces([UNLISTED_VENUE]);
    const stops = [{ id: randomUUID(), placeId: job.results[0]?.placeId, dayNumber: 1 }];

    const response = await user.api
      .post('/plans')
      .send({ id: randomUUID(), title: 'Lisbon', stops });

    expect(response.body).toMatchObject({ stops });
  });

  it('hides an approximate place from other users', async () => {
    const job = await importPlaces([UNLISTED_VENUE]);
    const otherUser = await createUser(server);

    await otherUser.api.get(`/places/${job.results[0]?.placeId}`).expect(404);
  });
});

describe('editing candidates', () => {
  it('resolves an edited name within the city of the post', async () => {
    const job = await importPlaces([{ name: 'That boat museum' }]);

    const { results } = await putFirstCandidate(job, { name: 'maritime museum' });

    expect(results).toMatchObject([{ name: 'Maritime Museum', place: { city: 'Lisbon' } }]);
  });

  it('keeps one candidate when a name is edited to that of another', async () => {
    const job = await importPlaces([{ name: 'MAAT' }, { name: 'Belém Tower' }]);

    const editedJob = await putFirstCandidate(job, { name: 'Torre de Belém' });

    expect(listResultNames(editedJob)).toEqual(['Belém Tower']);
  });

  it('adds a dropped pin to an empty import', async () => {
    const pin = { ...UNLISTED_VENUE, id: randomUUID(), durationMinutes: 60 };

    const job = await putFirstCandidate(await importPlaces([]), {
      customPlace: { ...pin, category: 'food', type: 'pin' },
    });

    expect(job.results).toMatchObject([{ place: { ...pin, origin: 'custom' } }]);
  });

  it('omits a removed candidate', async () => {
    const job = await importPlaces([{ name: 'MAAT' }, { name: 'Belém Tower' }]);

    await user.api.patch(getFirstCandidatePath(job)).send({ isRemoved: true });

    expect(listResultNames(await getImportJob(user, job.id))).toEqual(['Belém Tower']);
  });

  it('restores a removed candidate at its index', async () => {
    const job = await importPlaces([{ name: 'MAAT' }, { name: 'Belém Tower' }]);
    await user.api.patch(getFirstCandidatePath(job)).send({ isRemoved: true });

    await user.api.patch(getFirstCandidatePath(job)).send({ isRemoved: false });

    expect(listResultNames(await getImportJob(user, job.id))).toEqual(['MAAT', 'Belém Tower']);
  });

  it.each([
    ['put', { name: 'Tram 28' }],
    ['patch', { isRemoved: true }],
  ] as const)('answers %s by another user with 404', async (method, body) => {
    const job = await importPlaces([{ name: 'MAAT' }]);
    const otherUser = await createUser(server);

    await otherUser.api[method](getFirstCandidatePath(job)).send(body).expect(404);
  });
});
