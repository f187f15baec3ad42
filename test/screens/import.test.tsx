import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ImportJob } from '@wayfinch/common';
import type { InMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { createCandidate } from '../inMemoryServer/import.routes.ts';
import {
  BELEM_TOWER,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { createServer, failRoute } from './support/serverSetup';
import { getRowLabel, pressLabel, pressText, typeText } from './support/userActions';
import { createTabRoute, renderApp, type RenderedApp } from './support/renderApp';

const VIDEO_URL = 'https://youtu.be/Zx9_Qw-41pL';

async function submitLink(server?: InMemoryServer): Promise<RenderedApp> {
  const app = await renderApp({ server, routes: [createTabRoute('Plans'), { name: 'Import' }] });
  await typeText('Link to a video or post', VIDEO_URL);
  await pressLabel('Find places');
  return app;
}

async function startImport(server?: InMemoryServer): Promise<RenderedApp> {
  const app = await submitLink(server);
  await screen.findByText('Waiting to start');
  return app;
}

/** Changes the stored job, and delivers the socket event for the change. */
async function updateJob({ server, adapters }: RenderedApp, changes: Partial<ImportJob>) {
  const [listener] = adapters.socket.listeners('import:progress');
  for (const job of server.importJobs) {
    const { id, status, stage } = Object.assign(job, changes);
    await act(() => Promise.resolve(listener?.({ id, status, stage })));
  }
}

async function openResults(server?: InMemoryServer): Promise<RenderedApp> {
  const app = await startImport(server);
  const results = [
    createCandidate(SAO_JORGE_CASTLE, 0.9),
    createCandidate(BELEM_TOWER, 0.4),
    createCandidate(LISBON_CATHEDRAL, 0.39),
  ];
  await updateJob(app, { status: 'done', results });
  await screen.findByLabelText('Add to plan (2)');
  return app;
}

function listPlans({ plans }: InMemoryServer) {
  return [...plans.plansById.values()];
}

describe('starting an import', () => {
  it('asks for AI consent first', async () => {
    const { server } = await submitLink(createServer({ hasAiConsent: false }));

    await screen.findByText('Allow AI features');

    expect(server.importJobs).toEqual([]);
  });

  it('keeps the link when the daily limit is reached', async () => {
    const server = createServer();
    failRoute(server, 'POST /imports', 'IMPORT_QUOTA_EXCEEDED');

    await submitLink(server);

    await screen.findByText(/You've used today's 20 imports/);
    expect(screen.getByDisplayValue(VIDEO_URL)).toBeOnTheScreen();
  });

  it('starts at once for a link that was shared before launch', async () => {
    const takeSharedContent = jest.fn().mockResolvedValueOnce({ text: VIDEO_URL });

    const { server } = await renderApp({ adapters: { shareReceiver: { takeSharedContent } } });

    await screen.findByText('Waiting to start');
    expect(server.importJobs).toMatchObject([{ sourceText: VIDEO_URL }]);
  });
});

describe('a running import', () => {
  it('shows the stage from a socket event', async () => {
    const app = await startImport();

    await updateJob(app, { status: 'analyzing', stage: 'resolving' });

    expect(await screen.findByText('Finding them on the map')).toBeOnTheScreen();
  });

  it('polls for the outcome when no event arrives', async () => {
    const { server } = await startImport();

    for (const job of server.importJobs) job.status = 'empty';

    expect(await screen.findByText('Search manually')).toBeOnTheScreen();
  });

  it('opens its results from the pill after the user has left', async () => {
    const app = await startImport();
    await pressLabel('Keep exploring');
    await updateJob(app, { status: 'done', results: [createCandidate(BELEM_TOWER)] });

    await pressText('1 place found');

    expect(await screen.findByLabelText('Add to plan (1)')).toBeOnTheScreen();
  });

  it('is deleted by Cancel', async () => {
    const { server } = await startImport();

    await pressLabel('Cancel import');

    await waitFor(() => expect(server.importJobs).toEqual([]));
  });
});

describe('results', () => {
  it('leaves a candidate below 0.4 unselected', async () => {
    await openResults();

    expect(screen.getByLabelText('Select Lisbon Cathedral')).not.toBeChecked();
  });

  it('disables saving when nothing is selected', async () => {
    await openResults();

    await pressLabel('Select São Jorge Castle');
    await pressLabel('Select Belém Tower');

    expect(screen.getByLabelText('Add to plan (0)')).toBeDisabled();
  });

  it('keeps the existing stop of a place that the target plan already has', async () => {
    const server = createServer();
    const stop = { id: randomUUID(), placeId: SAO_JORGE_CASTLE.id, note: 'Book ahead' };
    server.plans.createPlan(randomUUID(), { title: 'Spring trip', stops: [stop] });
    await openResults(server);

    await pressLabel('Save to: New plan');
    await pressText('Spring trip');
    await pressLabel('Add to plan (2)');

    const stops = [stop, { placeId: BELEM_TOWER.id }];
    await waitFor(() => expect(listPlans(server)).toMatchObject([{ stops }]));
  });

  it('opens the target plan at the added places', async () => {
    const server = createServer();
    const stops = [{ id: randomUUID(), placeId: SAO_JORGE_CASTLE.id }];
    server.plans.createPlan(randomUUID(), { title: 'Spring trip', stops });
    await openResults(server);
    await pressLabel('Save to: New plan');
    await pressText('Spring trip');
    await pressLabel('Add to plan (2)');

    await pressText('View plan');

    expect(await screen.findByLabelText(`Reorder ${BELEM_TOWER.name}`)).toBeOnTheScreen();
  });

  it('deletes the new plan on Undo', async () => {
    const { server } = await openResults();
    await pressLabel('Add to plan (2)');
    await waitFor(() => expect(listPlans(server)).toHaveLength(1));

    await pressText('Undo');

    await waitFor(() => expect(listPlans(server)).toEqual([]));
  });

  it('selects the place that an edited name resolves to', async () => {
    await openResults();
    await pressLabel('Options for Lisbon Cathedral');
    await pressText('Edit name');

    await typeText('Place name', 'Time Out Market');
    await pressLabel('Save');

    expect(await screen.findByLabelText('Select Time Out Market')).toBeChecked();
  });

  it('restores a removed candidate on Undo', async () => {
    await openResults();
    await pressLabel('Options for Belém Tower');
    await pressText('Remove');
    await screen.findByText('2 places found');

    await pressText('Undo');

    expect(await screen.findByText('3 places found')).toBeOnTheScreen();
  });
});

describe('an import with no results', () => {
  it('lists a place that is found manually', async () => {
    await updateJob(await startImport(), { status: 'empty' });
    await pressLabel('Search manually');

    await typeText('Search places or cities', 'Belém');
    await pressLabel(getRowLabel(BELEM_TOWER));

    expect(await screen.findByLabelText('Select Belém Tower')).toBeChecked();
  });

  it('imports a screenshot instead of a private post', async () => {
    const app = await startImport();
    await updateJob(app, { status: 'failed', error: 'POST_UNAVAILABLE' });

    await pressLabel('Choose a screenshot');

    await screen.findByText('Waiting to start');
    expect(app.server.importJobs[0]?.sourceType).toBe('image');
  });
});
