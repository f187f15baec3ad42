import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { PlaceDetail } from '@wayfinch/common';
import { createPlaceDetail } from '../inMemoryServer/place.routes.ts';
import { SAO_JORGE_CASTLE } from '../inMemoryServer/placeFixtures.ts';
import { createMemoryFileStorage } from '../support/memoryFileStorage.ts';
import { pressLabel, pressText } from './support/userActions';
import { createServerWithPlan, PLAN_ID, PLAN_ROUTE } from './support/planFixtures';
import { renderApp, type RenderAppOptions } from './support/renderApp';

const SWITCH_LABEL = 'Download for offline';

async function renderWithPlan(routes: RenderAppOptions['routes'] = [PLAN_ROUTE]) {
  const server = createServerWithPlan();
  const fileStorage = createMemoryFileStorage();
  const app = await renderApp({ server, adapters: { fileStorage }, routes });
  return { ...app, fileStorage };
}

function createServerWithCastleDetail(fields: Partial<PlaceDetail>) {
  const server = createServerWithPlan();
  const castleIndex = server.places.findIndex(({ id }) => id === SAO_JORGE_CASTLE.id);
  server.places[castleIndex] = createPlaceDetail(SAO_JORGE_CASTLE, fields);
  return server;
}

async function renderDownloadedPlan() {
  const app = await renderWithPlan();
  await pressLabel(SWITCH_LABEL);
  await screen.findByText(/^Ready offline/);
  return app;
}

it('says why a plan cannot be downloaded offline', async () => {
  const { setIsOnline } = await renderWithPlan();
  await screen.findByText('Guides and routes · about 0.1 MB + photos');

  setIsOnline(false);

  expect(screen.getByLabelText(SWITCH_LABEL)).toBeDisabled();
  expect(screen.getByText('Connect to download this plan')).toBeOnTheScreen();
});

it('refuses a download on a full disk', async () => {
  const { fileStorage } = await renderWithPlan();
  fileStorage.disk.capacityBytes = 0;

  await pressLabel(SWITCH_LABEL);

  expect(await screen.findByText('Not enough space on your phone')).toBeOnTheScreen();
  expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();
});

it('explains the plain background when there is no tile server', async () => {
  const { setIsOnline } = await renderDownloadedPlan();

  setIsOnline(false);

  expect(await screen.findByText('No street map offline')).toBeOnTheScreen();
});

it('continues an interrupted download after reconnecting', async () => {
  const { server, setIsOnline } = await renderWithPlan();
  await screen.findByLabelText(SWITCH_LABEL);
  server.network.isReachable = false;
  await pressLabel(SWITCH_LABEL);
  await screen.findByText(/^Interrupted/);

  setIsOnline(false);
  setIsOnline(true);

  expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
});

it('reads a downloaded place detail from the store', async () => {
  const { runtime, server } = await renderDownloadedPlan();
  server.network.isReachable = false;

  const detail = await runtime.offlineStore.getState().readPlaceDetail(SAO_JORGE_CASTLE.id);

  expect(detail?.description).toContain(SAO_JORGE_CASTLE.name);
});

it('shows a downloaded photo from its file', async () => {
  const photo = { imageId: randomUUID(), url: '/images/1', width: 4, height: 3, credit: 'Rui' };
  const server = createServerWithCastleDetail({ photos: [photo] });
  const imageResponse = { status: 200, headers: {}, data: new ArrayBuffer(10) };
  jest.spyOn(server.httpClient, 'get').mockResolvedValue(imageResponse);
  const routes = [{ name: 'PlaceDetail', params: { placeId: SAO_JORGE_CASTLE.id } }];
  const { runtime } = await renderApp({ server, routes });
  const expectedUri = `file:///downloads/v1/${server.account.user.id}/${PLAN_ID}/photos/${photo.imageId}.jpg`;

  await act(async () => runtime.offlineStore.getState().downloadManager?.startDownload(PLAN_ID));

  await waitFor(() =>
    expect(screen.getByLabelText(/photo 1 of 1/)).toHaveProp('source', [{ uri: expectedUri }]),
  );
});

it('writes the missing guides of a download after consent', async () => {
  const server = createServerWithCastleDetail({ description: null, descriptionLang: null });
  server.account.user.hasAiConsent = false;
  await renderApp({ server, routes: [PLAN_ROUTE] });
  await pressLabel(SWITCH_LABEL);
  await screen.findByText('1 place has no guide yet.');

  await pressLabel('Write with AI');
  await pressLabel(/^Allow/);

  await waitFor(() => expect(screen.queryByText('1 place has no guide yet.')).toBeNull());
});

it('deletes the downloads on sign-out', async () => {
  const { runtime, fileStorage } = await renderDownloadedPlan();

  await act(runtime.sessionStore.getState().signOut);

  expect(fileStorage.listPaths()).toEqual([]);
});

describe('Settings', () => {
  async function renderSettingsWithDownload() {
    const app = await renderWithPlan([{ name: 'Settings' }]);
    await act(async () =>
      app.runtime.offlineStore.getState().downloadManager?.startDownload(PLAN_ID),
    );
    await screen.findByText('0.1 MB of 500 MB');
    return app;
  }

  async function clearCache(): Promise<void> {
    await pressText('Clear cache');
    await pressText('Clear');
    await screen.findByText('Cache cleared');
  }

  it('removes one download', async () => {
    await renderSettingsWithDownload();

    await pressLabel('Remove the download of City break');
    await pressText('Remove download');

    expect(await screen.findByText('0 MB of 500 MB')).toBeOnTheScreen();
  });

  it('deletes the downloads with the cache', async () => {
    const { fileStorage } = await renderSettingsWithDownload();

    await clearCache();

    expect(fileStorage.listPaths()).toEqual([]);
  });

  it('keeps a queued edit when the cache is cleared', async () => {
    const { runtime, adapters, setIsOnline } = await renderSettingsWithDownload();
    const edit = { type: 'updatePlan', changes: { title: 'Renamed' } } as const;
    setIsOnline(false);
    await act(async () => {
      const { planSync } = runtime.planStore.getState();
      planSync?.enqueueEdit(PLAN_ID, { edit, places: [], removedStops: [] });
      await planSync?.flushMutationQueue();
    });

    await clearCache();

    expect(await adapters.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(':planMutation:'),
    );
  });
});
