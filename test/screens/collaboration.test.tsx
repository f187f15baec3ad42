import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { PushMessage, PushReceiver, StopChanges } from '@wayfinch/common';
import { Linking } from 'react-native';
import type { InMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { createFolder } from '../inMemoryServer/folder.routes.ts';
import { BELEM_TOWER } from '../inMemoryServer/placeFixtures.ts';
import { PLAN_ID, PLAN_ROUTE } from './support/planFixtures';
import { createServer, failRoute } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';
import {
  createTabRoute,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './support/renderApp';

const KAI = { id: randomUUID(), displayName: 'Kai', avatarUrl: null };
const FOLDER = { id: randomUUID(), name: 'Iberia' };
const STOP_ID = randomUUID();

function createServerWithFolder(folderId: string | null = FOLDER.id): InMemoryServer {
  const server = createServer();
  server.folders.push(createFolder(FOLDER, server.account.user, [KAI]));
  const stops = [{ id: STOP_ID, placeId: BELEM_TOWER.id }];
  server.plans.createPlan(PLAN_ID, { title: 'City break', folderId, stops });
  return server;
}

async function openPlans(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    server: createServerWithFolder(),
    ...options,
    routes: [createTabRoute('Plans')],
  });
  await screen.findByText('City break');
  return app;
}

async function openPlan(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({
    server: createServerWithFolder(),
    ...options,
    routes: [PLAN_ROUTE],
  });
  await screen.findByText(BELEM_TOWER.name);
  return app;
}

function enqueueNote({ runtime }: RenderedApp, note: string): void {
  const edit = { type: 'updateStop', stopId: STOP_ID, changes: { note } } as const;
  const { planSync } = runtime.planStore.getState();
  act(() => void planSync?.enqueueEdit(PLAN_ID, { edit, places: [], removedStops: [] }));
}

function changeStopAsKai({ plans }: InMemoryServer, changes: StopChanges): void {
  const plan = plans.getPlan(PLAN_ID);
  const stops = plan.stops.map((stop) => ({
    ...stop,
    ...changes,
    updatedBy: KAI.id,
    updatedVersion: 2,
  }));
  plans.plansById.set(PLAN_ID, { ...plan, stops, version: 2 });
}

describe('folders', () => {
  it('keeps the typed name when the folder limit is reached', async () => {
    const { server } = await openPlans();
    failRoute(server, 'POST /folders', 'FOLDER_LIMIT_REACHED');
    await pressLabel('New folder or join one');
    await pressText('New folder');
    await typeText('Folder name', 'Summer');

    await pressText('Create folder');

    await screen.findByText(/up to 50 folders/);
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Summer');
  });

  it('moves a plan into a folder', async () => {
    await openPlans({ server: createServerWithFolder(null) });
    await pressLabel('Options for City break');
    await pressText('Move to folder');

    await fireEventAsync.press(await screen.findByRole('radio', { name: /Iberia/ }));

    expect(await screen.findByText('1 plan · 2 people')).toBeOnTheScreen();
  });

  it('renames a folder', async () => {
    const { server } = await openPlans();
    await pressText('Iberia');
    await pressLabel('Folder options');
    await pressText('Rename folder');
    await typeText('Folder name', 'Summer');

    await pressText('Save');

    await waitFor(() => expect(server.folders).toMatchObject([{ name: 'Summer' }]));
  });

  it('deletes a folder after a confirmation', async () => {
    const { server } = await openPlans();
    await pressText('Iberia');
    await pressLabel('Folder options');
    await pressText('Delete folder');
    await screen.findByText('Delete “Iberia”?');

    await pressText('Delete folder');

    await waitFor(() => expect(server.folders).toEqual([]));
  });

  it('asks before it removes a member', async () => {
    await openPlans();
    await pressText('Iberia');
    await pressLabel('Options for the profile of Kai');

    await pressText('Remove Kai');

    expect(await screen.findByText('Remove Kai?')).toBeOnTheScreen();
  });

  it.each(['Report this profile', 'Block Kai'])('offers "%s" for a member', async (actionLabel) => {
    await openPlans();
    await pressText('Iberia');

    await pressLabel('Options for the profile of Kai');

    expect(await screen.findByText(actionLabel)).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it('shares the link of a folder that it creates for the plan', async () => {
    const { server, adapters } = await openPlan({ server: createServerWithFolder(null) });
    await pressLabel('Invite people');

    await pressText('Share invite link');

    await waitFor(() => expect(server.plans.getPlan(PLAN_ID).folderId).toBe(server.folders[0]?.id));
    expect(adapters.externalApps.shareText).toHaveBeenCalledWith({
      title: 'City break',
      message: `Plan “City break” with me on Wayfinch: ${server.folders[0]?.inviteUrl}`,
    });
  });

  it('shows a link opened while signed out after a restart and sign-in', async () => {
    const server = createServerWithFolder();
    const folder = createFolder({ id: randomUUID(), name: 'Kyoto' }, KAI);
    server.folders.push(folder);
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockResolvedValueOnce(`wayfinch://invites/${folder.inviteCode}`);
    const { adapters } = await renderApp({ server, isSignedIn: false });
    await screen.findByText('Skip');
    await screen.unmountAsync();

    await renderApp({ server, adapters });

    expect(await screen.findByText('Kai invited you to')).toBeOnTheScreen();
  });
});

describe('a shared plan', () => {
  function createServerWithStopsByKai(): InMemoryServer {
    const server = createServerWithFolder();
    const plan = server.plans.getPlan(PLAN_ID);
    const stops = plan.stops.map((stop) => ({ ...stop, addedBy: KAI.id }));
    server.plans.plansById.set(PLAN_ID, { ...plan, stops });
    return server;
  }

  it('names no author in the list when one member added every stop', async () => {
    await openPlan({ server: createServerWithStopsByKai() });

    await screen.findByLabelText(/^Shared with/);
    expect(screen.queryByText('Added by Kai')).not.toBeOnTheScreen();
  });

  it("names the author in a stop's sheet", async () => {
    await openPlan({ server: createServerWithStopsByKai() });

    await pressText(BELEM_TOWER.name);

    expect(await screen.findByText(/Added by Kai$/)).toBeOnTheScreen();
  });

  it('marks a stop that another member changed since the last visit', async () => {
    const { server, adapters } = await openPlan();
    await screen.unmountAsync();
    changeStopAsKai(server, { note: 'Booked' });

    await openPlan({ server, adapters });

    expect(await screen.findByText('Updated')).toBeOnTheScreen();
  });

  it('names the member whose note was overwritten', async () => {
    const app = await openPlan();
    changeStopAsKai(app.server, { note: 'Sunset' });

    enqueueNote(app, 'Morning');

    expect(await screen.findByText('Kai also edited Belém Tower')).toBeOnTheScreen();
  });

  it('shows the reconnecting mark when the socket disconnects', async () => {
    const { adapters } = await openPlan();

    act(() =>
      adapters.socket.listeners('disconnect').forEach((listener) => listener('ping timeout')),
    );

    expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('opens from a push message', async () => {
    const onReceive = jest.fn((_listener: (message: PushMessage) => void) => jest.fn());
    const pushService: PushReceiver = { register: () => Promise.resolve(null), onReceive };
    await openPlans({ adapters: { pushService } });
    const message = { title: 'Lisbon', body: 'Kai added 2 stops.', collapseKey: 'stops' };
    act(() => onReceive.mock.lastCall?.[0]({ ...message, target: { planId: PLAN_ID } }));

    await pressText('View');

    expect(await screen.findByText(BELEM_TOWER.name)).toBeOnTheScreen();
  });
});

describe('unsynced changes', () => {
  async function enqueueOfflineNote(): Promise<RenderedApp> {
    const app = await openPlans();
    app.setIsOnline(false);
    enqueueNote(app, 'Buy tickets');
    return app;
  }

  it('are counted while offline', async () => {
    await enqueueOfflineNote();

    expect(
      await screen.findByText("You're offline. 1 change is waiting to sync."),
    ).toBeOnTheScreen();
  });

  it('are sent when the connection returns', async () => {
    const { server, setIsOnline } = await enqueueOfflineNote();
    await screen.findByText("You're offline. 1 change is waiting to sync.");

    setIsOnline(true);

    await waitFor(() => expect(server.plans.getPlan(PLAN_ID).stops[0]?.note).toBe('Buy tickets'));
  });

  it('need a confirmation before signing out', async () => {
    await enqueueOfflineNote();
    await pressLabel('Passport');
    await pressLabel('Settings');

    await pressText('Sign out');

    expect(await screen.findByText('Sign out and lose changes?')).toBeOnTheScreen();
  });

  it('keep their text when the API rejects them', async () => {
    const app = await openPlans();
    app.server.plans.plansById.clear();
    enqueueNote(app, 'Buy tickets');
    await screen.findByText("1 change couldn't be saved.");
    act(app.runtime.toastStore.getState().dismissToast);

    await pressText('Review');

    expect(await screen.findByText('Buy tickets')).toBeOnTheScreen();
  });
});
