import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { ApiError, MAX_DESCRIPTIONS_PER_DAY, placeDetailPageSchema } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import {
  importPlaceFile,
  insertPrivatePlaceInLisbon,
  listNames,
  PRIVATE_ORIGINS,
} from './placeTestHelpers.ts';

const TOWER_ID = getCatalogPlaceId('lisbon', 'belem-tower');
const COLOSSEUM_ID = getCatalogPlaceId('rome', 'colosseum');

const server = await setUpTestServer();
const { database, aiClient } = server.dependencies;
const user = await createUser(server);

beforeEach(async () => {
  await database.deleteFrom('guideTexts').execute();
});

function mockModelText(text: string | null) {
  return vi.spyOn(aiClient, 'describePlace').mockResolvedValue({ text });
}

function requestDescription({ api }: TestUser, placeId = TOWER_ID, language = 'es') {
  return api.post(`/places/${placeId}/descriptions`).set('Accept-Language', language);
}

async function createUserWithUsedQuota(usedCount: number): Promise<TestUser> {
  const quotaUser = await createUser(server);
  const windowStart = new Date(server.clock.now().setUTCHours(0, 0, 0, 0));
  await database
    .insertInto('quotaCounters')
    .values({ subject: quotaUser.id, name: 'descriptions', windowStart, usedCount })
    .execute();
  return quotaUser;
}

describe('GET /places/:id', () => {
  it('returns the catalog details', async () => {
    const response = await user.api.get(`/places/${TOWER_ID}`);

    expect(response.body).toMatchObject({
      name: 'Belém Tower',
      localName: 'Torre de Belém',
      timeZone: 'Europe/Lisbon',
    });
  });

  it('falls back to the English description', async () => {
    const response = await user.api.get(`/places/${TOWER_ID}`).set('Accept-Language', 'pt');

    expect(response.body).toMatchObject({ descriptionLang: 'en' });
  });

  it.each(PRIVATE_ORIGINS)('answers NOT_FOUND for a place of origin %s', async (origin) => {
    const { id } = await insertPrivatePlaceInLisbon(server, origin);

    expect(getErrorCode(await user.api.get(`/places/${id}`))).toBe('NOT_FOUND');
  });
});

describe('GET /places/details', () => {
  it('returns only the public places among the ids', async () => {
    const privatePlace = await insertPrivatePlaceInLisbon(server, 'custom');
    const ids = [TOWER_ID, privatePlace.id, randomUUID(), COLOSSEUM_ID].join();

    const response = await user.api.get('/places/details').query({ ids });

    expect(listNames(placeDetailPageSchema.parse(response.body).items).sort()).toEqual([
      'Belém Tower',
      'Colosseum',
    ]);
  });

  it('refuses more than 100 ids', async () => {
    const ids = Array.from({ length: 101 }, () => TOWER_ID).join();

    expect(getErrorCode(await user.api.get('/places/details').query({ ids }))).toBe(
      'INVALID_REQUEST',
    );
  });
});

describe('POST /places/:id/descriptions', () => {
  it('writes the missing description of an imported place', async () => {
    await importPlaceFile(server, 'name,lat,lng\nChain Bridge,47.499,19.0437');
    const { id } = await database
      .selectFrom('places')
      .select('id')
      .where('name', '=', 'Chain Bridge')
      .executeTakeFirstOrThrow();
    mockModelText('Lions guard it.');

    const response = await requestDescription(user, id, 'en');

    expect(response.body).toMatchObject({ description: 'Lions guard it.', descriptionLang: 'en' });
  });

  it('stores a translation for every traveler', async () => {
    mockModelText('Una torre.');
    await requestDescription(await createUser(server));

    const response = await user.api.get(`/places/${TOWER_ID}`).set('Accept-Language', 'es');

    expect(response.body).toMatchObject({ description: 'Una torre.', descriptionLang: 'es' });
  });

  it('asks the model once for parallel requests', async () => {
    const describePlace = mockModelText('Una torre.');

    await Promise.all([1, 2, 3, 4].map(() => requestDescription(user).expect(200, /Una torre/)));

    expect(describePlace).toHaveBeenCalledOnce();
  });

  it('does not ask the model for a text that the catalog has', async () => {
    const describePlace = mockModelText('Another text.');

    await requestDescription(user, TOWER_ID, 'en').expect(200);

    expect(describePlace).not.toHaveBeenCalled();
  });

  it('removes links from the text', async () => {
    mockModelText('Una torre. https://tickets.example/buy');

    expect((await requestDescription(user)).body).toMatchObject({ description: 'Una torre.' });
  });

  it('keeps the English text when the model has none', async () => {
    mockModelText(null);

    expect((await requestDescription(user)).body).toMatchObject({ descriptionLang: 'en' });
  });

  it('does not ask again about a place that the model does not know', async () => {
    const describePlace = mockModelText(null);
    await requestDescription(user);

    await requestDescription(user).expect(200);

    expect(describePlace).toHaveBeenCalledOnce();
  });

  it('requires AI consent', async () => {
    const response = await requestDescription(await createUser(server, { hasAiConsent: false }));

    expect(getErrorCode(response)).toBe('AI_CONSENT_REQUIRED');
  });

  it('refuses a request over the daily limit', async () => {
    const quotaUser = await createUserWithUsedQuota(MAX_DESCRIPTIONS_PER_DAY - 1);
    await requestDescription(quotaUser, COLOSSEUM_ID).expect(200);

    expect(getErrorCode(await requestDescription(quotaUser))).toBe('DESCRIPTION_QUOTA_EXCEEDED');
  });

  it('uses no quota for a failed AI call', async () => {
    const quotaUser = await createUserWithUsedQuota(MAX_DESCRIPTIONS_PER_DAY - 1);
    mockModelText('Una torre.').mockRejectedValueOnce(new ApiError('AI_UNAVAILABLE', 'Status 500'));
    await requestDescription(quotaUser).expect(503);

    expect((await requestDescription(quotaUser)).body).toMatchObject({ description: 'Una torre.' });
  });

  it.each(PRIVATE_ORIGINS)('answers NOT_FOUND for a place of origin %s', async (origin) => {
    const { id } = await insertPrivatePlaceInLisbon(server, origin);

    expect(getErrorCode(await requestDescription(user, id))).toBe('NOT_FOUND');
  });
});

describe('POST /destinations/:id/histories', () => {
  it('translates the history', async () => {
    mockModelText('Roma nasceu no Tibre.');

    const response = await user.api
      .post('/destinations/rome/histories')
      .set('Accept-Language', 'pt');

    expect(response.body).toMatchObject({ history: 'Roma nasceu no Tibre.', historyLang: 'pt' });
  });
});
