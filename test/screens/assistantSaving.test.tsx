import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Place } from '@wayfinch/common';
import * as checkboxModule from '@wayfinch/mobile/src/components/Checkbox';
import type { InMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
  TIME_OUT_MARKET,
} from '../inMemoryServer/placeFixtures.ts';
import { createItineraryContent } from '../inMemoryServer/replyFixtures.ts';
import { openAssistant, openReply, sendMessage } from './support/assistantSteps';
import { createServer, deferRoute } from './support/serverSetup';
import { getRowLabel, pressLabel, pressText } from './support/userActions';
import { createTabRoute, renderApp } from './support/renderApp';

const DAY_PLACES = [SAO_JORGE_CASTLE, TIME_OUT_MARKET, CARMO_MUSEUM];

function openItinerary(server?: InMemoryServer) {
  return openReply(createItineraryContent([DAY_PLACES], { startDate: '2027-06-04' }), server);
}

function createServerWithPlan(): InMemoryServer {
  const server = createServer();
  const stops = [{ id: randomUUID(), placeId: SAO_JORGE_CASTLE.id }];
  server.plans.createPlan(randomUUID(), { title: 'Spring trip', stops });
  return server;
}

async function expectStoredPlans(server: InMemoryServer, placesByPlan: Place[][]): Promise<void> {
  const listStoredNames = () =>
    [...server.plans.plansById.values()].map(({ stops }) => stops.map(({ place }) => place.name));
  const expectedNames = placesByPlan.map((places) => places.map(({ name }) => name));
  await waitFor(() => expect(listStoredNames()).toEqual(expectedNames));
}

async function openRevisionOfSavedItinerary() {
  const { server } = await openItinerary();
  await pressLabel('Save all (3)');
  const previousMessageId = server.assistant.messages[1]?.id;
  server.assistant.generateContent = () =>
    createItineraryContent([[SAO_JORGE_CASTLE, LISBON_CATHEDRAL, TIME_OUT_MARKET, BELEM_TOWER]], {
      previousMessageId,
    });
  await pressLabel('More food');
  return server;
}

it('selects every place of one day', async () => {
  await openReply();

  await pressLabel('Select all of day 2');

  expect(screen.getByLabelText('Save selected (2)')).toBeOnTheScreen();
});

it('re-renders one checkbox when a place is selected', async () => {
  const renderCheckbox = jest.spyOn(checkboxModule, 'Checkbox');
  await openItinerary();
  renderCheckbox.mockClear();

  fireEvent.press(screen.getByLabelText(CARMO_MUSEUM.name));

  expect(renderCheckbox).toHaveBeenCalledTimes(1);
});

it('marks only the saved places', async () => {
  await openItinerary();
  await pressLabel(CARMO_MUSEUM.name);

  await pressLabel('Save selected (1)');

  expect(await screen.findByLabelText(/, saved$/)).toHaveAccessibleName(
    `${CARMO_MUSEUM.name}, saved`,
  );
});

it('replaces the confirmation when another place is selected', async () => {
  await openItinerary();
  await pressLabel(CARMO_MUSEUM.name);
  await pressLabel('Save selected (1)');
  await screen.findByText('1 place saved');

  await pressLabel(TIME_OUT_MARKET.name);

  expect(screen.getByLabelText('Save selected (1)')).toBeOnTheScreen();
});

it('saves the schedule fields of the itinerary', async () => {
  const { server } = await openItinerary();

  await pressLabel('Save all (3)');

  await expectStoredPlans(server, [DAY_PLACES]);
  expect([...server.plans.plansById.values()][0]).toMatchObject({
    startDate: '2027-06-04',
    dayStartTimes: { 1: '10:00' },
    stops: [{ durationMinutes: 90 }, { mealType: 'lunch', localTip: 'Arrive before one.' }, {}],
  });
});

it('makes one plan on a double tap', async () => {
  const { server } = await openItinerary();
  const saveButton = screen.getByLabelText('Save all (3)');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('3 places saved');
  await expectStoredPlans(server, [DAY_PLACES]);
});

it('does not request a new plan before the API has created it', async () => {
  const { server } = await openItinerary();
  deferRoute(server, 'POST /plans');
  const fetchPlan = jest.spyOn(server.routes, 'GET /plans/:id');

  await pressLabel('Save all (3)');

  await screen.findByText('3 places saved');
  expect(fetchPlan).not.toHaveBeenCalled();
});

it('deletes the new plan on Undo', async () => {
  const { server } = await openItinerary();
  await pressLabel('Save all (3)');
  await expectStoredPlans(server, [DAY_PLACES]);

  await pressLabel('Undo');

  await expectStoredPlans(server, []);
});

it('sends a save that was made offline after reconnecting', async () => {
  const { server, setIsOnline } = await openItinerary();
  setIsOnline(false);
  await pressLabel('Save all (3)');
  await screen.findByText('3 places saved');

  setIsOnline(true);

  await expectStoredPlans(server, [DAY_PLACES]);
  await waitFor(() => expect(server.assistant.threads[0]?.planId).not.toBeNull());
});

it('remembers the plan of an offline save after a restart', async () => {
  const { server, adapters, runtime, setIsOnline } = await openItinerary();
  setIsOnline(false);
  await pressLabel('Save all (3)');
  await screen.findByText('3 places saved');
  await screen.unmountAsync();
  runtime.sessionStore.setState({ session: null });
  server.network.isReachable = true;

  await openAssistant(server, adapters);

  await waitFor(() => expect(server.assistant.threads[0]?.planId).not.toBeNull());
  expect(await screen.findByLabelText('View plan')).toBeOnTheScreen();
});

it('skips a place that the chosen plan already has', async () => {
  const { server } = await openItinerary(createServerWithPlan());
  await pressLabel('Save to: New plan');
  await pressText('Spring trip');

  await pressLabel('Save all (2)');

  expect(await screen.findByText('1 was already in Spring trip')).toBeOnTheScreen();
  await expectStoredPlans(server, [DAY_PLACES]);
});

it('targets a new plan for a trip to another destination', async () => {
  const { server } = await openItinerary();
  await pressLabel('Save all (3)');
  const romePlace = { ...BELEM_TOWER, destinationId: 'rome' };
  server.assistant.generateContent = () => createItineraryContent([[romePlace]]);

  await sendMessage('A day in Rome');

  await screen.findByLabelText('Save all (1)');
  expect(screen.getByLabelText('Save to: New plan')).toBeOnTheScreen();
});

it('targets the plan that the chat was started from', async () => {
  await renderApp({ server: createServerWithPlan(), routes: [createTabRoute('Plans')] });
  await pressText('Spring trip');
  await pressLabel('Ask assistant');
  await screen.findByText('What shall we change?');

  await sendMessage();

  expect(await screen.findByLabelText('Save to: Spring trip')).toBeOnTheScreen();
});

it('saves an unresolved place once it is found by search', async () => {
  const unresolved = {
    id: randomUUID(),
    name: 'Cathedral',
    reason: '',
    dayNumber: 1,
    searchCenter: CARMO_MUSEUM,
  };
  const { server } = await openReply({
    ...createItineraryContent([[CARMO_MUSEUM]]),
    unresolvedSuggestions: [unresolved],
  });
  await pressLabel('Search for Cathedral');
  await pressLabel(getRowLabel(LISBON_CATHEDRAL));

  await pressLabel('Save all (2)');

  await expectStoredPlans(server, [[CARMO_MUSEUM, LISBON_CATHEDRAL]]);
});

it('applies a revision to the saved plan', async () => {
  const server = await openRevisionOfSavedItinerary();

  await pressLabel('Update plan (+2, −1)');

  await expectStoredPlans(server, [
    [SAO_JORGE_CASTLE, LISBON_CATHEDRAL, TIME_OUT_MARKET, BELEM_TOWER],
  ]);
});

it('applies a revision once on a double tap', async () => {
  const server = await openRevisionOfSavedItinerary();
  const updateButton = await screen.findByLabelText('Update plan (+2, −1)');
  act(() => {
    fireEvent.press(updateButton);
    fireEvent.press(updateButton);
  });

  await pressLabel('Undo');

  await expectStoredPlans(server, [DAY_PLACES]);
});

it('offers the update again after Undo', async () => {
  await openRevisionOfSavedItinerary();
  await pressLabel('Update plan (+2, −1)');

  await pressLabel('Undo');

  expect(await screen.findByLabelText('Update plan (+2, −1)')).toBeOnTheScreen();
});
