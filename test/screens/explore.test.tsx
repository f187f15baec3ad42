import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '@wayfinch/common';
import type { InMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { createServer, failRouteOnce } from './support/serverSetup';
import { getRowLabel, pressLabel, pressText } from './support/userActions';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { renderApp } from './support/renderApp';

async function typeQuery(query: string) {
  const field = await screen.findByLabelText('Search places or cities');
  await fireEventAsync(field, 'focus');
  await fireEventAsync.changeText(field, query);
}

function listStopNames({ plans }: InMemoryServer): string[][] {
  return [...plans.plansById.values()].map(({ stops }) => stops.map(({ place }) => place.name));
}

describe('map and drawer', () => {
  it('lists nearby places with distance and open status', async () => {
    await renderApp();

    expect(
      await screen.findByLabelText(
        'São Jorge Castle, Our score 4.7, Castle, 360 m, Open until 18:00',
      ),
    ).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await renderApp();

    await pressLabel('Museums');

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
    expect(screen.getByLabelText(getRowLabel(CARMO_MUSEUM))).toBeOnTheScreen();
  });

  it('shows the row of a pressed pin first, selected', async () => {
    await renderApp();

    await pressLabel(LISBON_CATHEDRAL.name);

    const [firstRow] = screen.getAllByLabelText(/Our score/);
    expect(firstRow).toHaveAccessibleName(getRowLabel(LISBON_CATHEDRAL));
    expect(firstRow).toBeSelected();
  });

  it('loads the places on Retry', async () => {
    const server = createServer();
    failRouteOnce(server, 'GET /places/viewport');
    await renderApp({ server });

    await pressLabel('Retry');

    expect(await screen.findByText('Nearby in Lisbon')).toBeOnTheScreen();
  });
});

it.each([
  { label: 'Ask assistant', expectedText: 'Where to next?' },
  { label: 'Import video', expectedText: 'Find places' },
])('opens the screen of "$label"', async ({ label, expectedText }) => {
  await renderApp();

  await pressLabel(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('search', () => {
  it('offers the nearest destinations in a city with no places', async () => {
    await renderApp();
    await typeQuery('porto');

    await pressText('Portugal');

    expect(await screen.findByText('Places in Porto')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lisbon, 274 km away')).toBeOnTheScreen();
  });

  it('lists the places before the second city of the same name', async () => {
    const server = createServer();
    const city = {
      ...BELEM_TOWER,
      name: 'Belém',
      region: null,
      radiusM: 9000,
      destinationId: null,
    };
    const areas = [
      { ...city, countryCode: 'BR', lat: -1.5 },
      { ...city, countryCode: 'MX', lat: 27.7 },
    ];
    server.routes['GET /places'] = () => ({ items: [BELEM_TOWER], nextCursor: null, areas });
    await renderApp({ server });

    await typeQuery('belem');

    await screen.findByText('Brazil');
    const rows = screen.getAllByText(/^(Brazil|Belém Tower|Mexico)$/);
    expect(rows.at(-1)).toHaveTextContent('Mexico');
  });

  it('keeps a query that led to a place across a restart', async () => {
    const { server, adapters } = await renderApp();
    await typeQuery(' belem ');
    await pressLabel(getRowLabel(BELEM_TOWER));
    await screen.findByLabelText('Listen');
    await screen.unmountAsync();

    await renderApp({ server, adapters });
    await typeQuery('');

    expect(await screen.findByText('belem')).toBeOnTheScreen();
  });

  it('refuses a query over the length limit', async () => {
    await renderApp();

    await typeQuery('a'.repeat(MAX_SEARCH_QUERY_LENGTH + 1));

    expect(await screen.findByText('Use up to 200 characters.')).toBeOnTheScreen();
  });
});

describe('quick add', () => {
  async function addCastleToNewPlan() {
    const app = await renderApp();
    await pressLabel('Add São Jorge Castle to a plan');
    await pressText('New plan');
    return app;
  }

  it('adds a second place to the same plan with one press', async () => {
    const { server } = await addCastleToNewPlan();

    await pressLabel('Add Carmo Convent Museum to Lisbon trip');

    await waitFor(() =>
      expect(listStopNames(server)).toEqual([[SAO_JORGE_CASTLE.name, CARMO_MUSEUM.name]]),
    );
  });

  it('removes the stop on Undo', async () => {
    const { server } = await addCastleToNewPlan();
    await pressLabel('Add Carmo Convent Museum to Lisbon trip');
    await waitFor(() => expect(listStopNames(server).flat()).toHaveLength(2));

    await pressLabel('Undo');

    await waitFor(() => expect(listStopNames(server)).toEqual([[SAO_JORGE_CASTLE.name]]));
  });
});

describe('location', () => {
  async function renderWithLocationUpdates() {
    const stopUpdates = jest.fn();
    const watchReadings = jest.fn(() => Promise.resolve(stopUpdates));
    await renderApp({
      adapters: { locationSource: { ...createFakeLocationSource(), watchReadings } },
    });
    await waitFor(() => expect(watchReadings).toHaveBeenCalled());
    return stopUpdates;
  }

  beforeEach(() => focusManager.setFocused(true));

  it('asks for the permission when the user presses locate', async () => {
    await renderApp({ adapters: { locationSource: createFakeLocationSource('denied') } });

    await pressLabel('Show my location');

    expect(await screen.findByText('Nearby in Lisbon')).toBeOnTheScreen();
  });

  it('stops the updates on another tab', async () => {
    const stopUpdates = await renderWithLocationUpdates();

    await pressLabel('Plans');

    await waitFor(() => expect(stopUpdates).toHaveBeenCalledTimes(1));
  });

  it('stops the updates in the background', async () => {
    const stopUpdates = await renderWithLocationUpdates();

    act(() => focusManager.setFocused(false));

    await waitFor(() => expect(stopUpdates).toHaveBeenCalledTimes(1));
  });
});
