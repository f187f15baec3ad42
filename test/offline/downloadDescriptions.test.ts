import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { ApiError, MAX_DESCRIPTIONS_PER_DAY } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser } from '../support/createUser.ts';
import { createNewStop, postPlan } from '../support/planRequests.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { setUpCompletedDownload } from './setUpDownload.ts';

const server = await setUpTestServer();
const { database, aiClient } = server.dependencies;

const BELEM_TOWER_ID = getCatalogPlaceId('lisbon', 'belem-tower');
const CARMO_CONVENT_ID = getCatalogPlaceId('lisbon', 'carmo-convent');

await database
  .updateTable('places')
  .set({ description: null })
  .where('id', '=', BELEM_TOWER_ID)
  .execute();

beforeEach(async () => {
  await database.deleteFrom('guideTexts').execute();
});

function failNextModelCall() {
  return vi
    .spyOn(aiClient, 'describePlace')
    .mockRejectedValueOnce(new ApiError('AI_UNAVAILABLE', 'The model is down'));
}

it('has a generated description after a cold start with no connection', async () => {
  const { restartClient } = await setUpCompletedDownload(server);

  const client = await restartClient({ isOnline: false });

  expect(client.findPlaceDetail(BELEM_TOWER_ID)?.description).toBe('A guide to Belém Tower in en.');
});

it("translates a description into the app's language", async () => {
  const { client } = await setUpCompletedDownload(server, { language: 'es' });

  expect(client.findPlaceDetail(CARMO_CONVENT_ID)?.descriptionLang).toBe('es');
});

it('counts the missing description without AI consent', async () => {
  const { getDownload } = await setUpCompletedDownload(server, { hasAiConsent: false });

  expect(getDownload()).toMatchObject({ status: 'complete', missingGuideCount: 1 });
});

it('spends the daily quota on a missing description before the translations', async () => {
  const otherPlaces = await database
    .selectFrom('places')
    .select('id')
    .where('destinationId', '=', 'rome')
    .limit(MAX_DESCRIPTIONS_PER_DAY + 5)
    .execute();
  const placeIds = [...otherPlaces.map(({ id }) => id), BELEM_TOWER_ID];
  const user = await createUser(server);
  const plan = await postPlan(user, {
    stops: placeIds.map((placeId) => createNewStop({ placeId })),
  });

  const { getDownload } = await setUpCompletedDownload(server, { user, plan, language: 'es' });

  expect(getDownload()).toMatchObject({ status: 'complete', missingGuideCount: 0 });
});

describe('after a failure of the model', () => {
  it('completes the download', async () => {
    failNextModelCall();

    const { getDownload } = await setUpCompletedDownload(server);

    expect(getDownload()).toMatchObject({ status: 'complete', missingGuideCount: 1 });
  });

  it('does not ask again for each edit', async () => {
    const describePlace = failNextModelCall();
    const { client, plan } = await setUpCompletedDownload(server);

    client.planSync.editPlan(plan.id, { type: 'updatePlan', changes: { title: 'Renamed' } });
    await client.syncPlans();

    expect(describePlace).toHaveBeenCalledTimes(1);
  });

  it('asks again at the next start', async () => {
    failNextModelCall();
    const { plan, restartClient } = await setUpCompletedDownload(server);

    const client = await restartClient({ isOnline: true });

    expect(client.getState().downloads[plan.id]?.missingGuideCount).toBe(0);
  });
});
