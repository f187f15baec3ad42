import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError, type PushMessage, type PushReceiver, type StopChanges } from '@wayfinch/common';
import { Linking } from 'react-native';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../inMemoryServer/createInMemoryServer.ts';
import { createFolder } from '../inMemoryServer/folder.routes.ts';
import { BELEM_TOWER } from '../inMemoryServer/placeFixtures.ts';
import { pressLabel, pressText } from './support/exploreSteps';
import { renderApp } from './support/renderApp';

const KAI = { id: randomUUID(), displayName: 'Kai', avatarUrl: null };
const FOLDER = { id: randomUUID(), name: 'Iberia' };
const PLAN_ID = randomUUID();
const STOP_ID = randomUUID();

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

function createServer(folderId: string | null = FOLDER.id): InMemoryServer {
  const server = createInMemoryServer({ displayName: 'Ana' });
  server.folders.push(createFolder(FOLDER, server.account.user, [KAI]));
  const stops = [{ id: STOP_ID, placeId: BELEM_TOWER.id }];
  server.plans.createPlan(PLAN_ID, { title: 'City break', folderId, stops });
  return server;
}

async function openPlans(options: Parameters<typeof renderApp>[0] = {}): Promise<RenderedApp> {
  const app = await renderApp({ server: createServer(), ...options });
  await pressLabel('Plans');
  await screen.findByText('City break');
  return app;
}

async function openPlan(options?: Parameters<typeof renderApp>[0]): Promise<RenderedApp> {
  const app = await openPlans(options);
  await pressText('City break');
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
    server.routes['POST /folders'] = () => {
      throw new ApiError('FOLDER_LIMIT_REACHED', 'membershipCount is 50');
    };
    await pressLabel('New folder or join one');
    await pressText('New folder');
    fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Summer');

    await pressText('Create folder');

    await screen.findByText(/up to 50 folders/);
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Summer');
  });

  it('moves a plan into a folder', async () => {
    await openPlans({ server: createServer(null) });
    await pressLabel('Options for City break');
    await pressText('Move to folder');

    fireEvent.press(await screen.findByRole('radio', { name: /Iberia/ }));

    expect(await screen.findByText('1 plan · 2 people')).toBeOnTheScreen();
  });

  it('renames a folder', async () => {
    const { server } = await openPlans();
    await pressText('Iberia');
    await pressLabel('Folder options');
    await pressText('Rename folder');
    fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Summer');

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
});

describe('invites', () => {
  it('shares the link of a folder that it creates for the plan', async () => {
    const { server, adapters } = await openPlan({ server: createServer(null) });
    await pressLabel('Invite people');

    await pressText('Share invite link');

    await waitFor(() => expect(server.plans.getPlan(PLAN_ID).folderId).toBe(server.folders[0]?.id));
    expect(adapters.externalApps.shareText).toHaveBeenCalledWith({
      title: 'City break',
      message: `Plan “City break” with me on Wayfinch: ${server.folders[0]?.inviteUrl}`,
    });
  });

  it('shows a link opened while signed out after a restart and sign-in', async () => {
    const server = createServer();
    const folder = createFolder({ id: randomUUID(), name: 'Kyoto' }, KAI);
    server.folders.push(folder);
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockResolvedValueOnce(`wayfinch://invites/${folder.inviteCode}`);
    const { adapters } = await renderApp({ server, isSignedIn: false });
    await screen.findByText('Skip');
    screen.unmount();

    await renderApp({ server, adapters });

    expect(await screen.findByText('Kai invited you to')).toBeOnTheScreen();
  });
});

describe('a shared plan', () => {
  it('marks a stop that another member changed since the last visit', async () => {
    const { server, adapters } = await openPlan();
    screen.unmount();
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

    expect(await screen.findByText('1 change is waiting to sync.')).toBeOnTheScreen();
  });

  it('are sent when the connection returns', async () => {
    const { server, setIsOnline } = await enqueueOfflineNote();
    await screen.findByText('1 change is waiting to sync.');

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
