import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import type { Coordinates, NewPlan } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { createPlaceDetail } from '../inMemoryServer/place.routes.ts';
import {
  createPlace,
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { createFakeClock } from '../support/fakeClock.ts';
import { pressLabel, pressText } from './support/userActions';
import { createFakeGuideNotifier } from './support/fakeBackgroundAdapters';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { createFakeSpeechSynthesizer } from './support/fakeSpeechSynthesizer';
import { createTabRoute, renderApp } from './support/renderApp';
import {
  createServerWithPlan,
  createStop,
  listVisitedNames,
  PLAN_ID,
} from './support/planFixtures';

const CASTLE_CARD_LABEL = 'You are at São Jorge Castle';

async function startTrip(server = createServerWithPlan(), overrides: Partial<AppAdapters> = {}) {
  const clock = createFakeClock();
  const locationSource = createFakeLocationSource();
  const speechSynthesizer = createFakeSpeechSynthesizer();
  const app = await renderApp({
    server,
    adapters: { clock, locationSource, speechSynthesizer, ...overrides },
    routes: [createTabRoute('Plans')],
  });
  act(() => app.runtime.tripStore.getState().startTrip(PLAN_ID, 1));
  await pressLabel('Resume trip');

  async function simulateDwell({ lat, lng }: Coordinates): Promise<void> {
    for (const intervalMs of [60_000, 20_000]) {
      clock.advanceTime(intervalMs);
      const recordedAt = clock.now().toISOString();
      const sample = { lat, lng, accuracyM: 10, isMocked: false, recordedAt };
      await act(() => Promise.resolve(locationSource.emitReading(sample)));
    }
  }

  return { ...app, utterances: speechSynthesizer.utterances, simulateDwell };
}

async function findNextStopText(text: string | RegExp) {
  return within(await screen.findByLabelText('Next stop')).findByText(text);
}

describe('Start trip', () => {
  const stops = [createStop(SAO_JORGE_CASTLE), createStop(LISBON_CATHEDRAL, 2)];

  async function pressStartTrip(fields: Partial<NewPlan>): Promise<void> {
    const clock = createFakeClock();
    clock.setTime('2027-05-10T12:00:00');
    await renderApp({
      server: createServerWithPlan(fields),
      adapters: { clock },
      routes: [createTabRoute('Plans')],
    });
    await pressText('City break');
    await pressLabel('Start trip');
  }

  it('starts today in a dated plan', async () => {
    await pressStartTrip({ stops, startDate: '2027-05-09' });
    expect(await findNextStopText('Lisbon Cathedral')).toBeOnTheScreen();
  });

  it('starts the chosen day of an undated plan', async () => {
    await pressStartTrip({ stops });

    const sheet = await screen.findByLabelText('Which day are you starting?');
    await fireEventAsync.press(within(sheet).getByText('Day 2'));

    expect(await findNextStopText('Lisbon Cathedral')).toBeOnTheScreen();
  });
});

describe("today's view", () => {
  it('describes the next stop', async () => {
    await startTrip();
    expect(await findNextStopText('Next stop · 470 m')).toBeOnTheScreen();
    expect(await findNextStopText('Open until 18:00')).toBeOnTheScreen();
  });

  it('opens directions to the stop after a skipped one', async () => {
    const { adapters } = await startTrip();
    await pressLabel('Skip');

    await pressLabel('Directions');

    expect(jest.mocked(adapters.externalApps.openDirections).mock.calls).toMatchObject([
      [{ destination: { lat: LISBON_CATHEDRAL.lat }, travelMode: 'walk' }],
    ]);
  });

  it('moves a stop of the last day to a new day', async () => {
    const { server } = await startTrip();
    await pressLabel('Move to tomorrow');
    await waitFor(() =>
      expect(server.plans.getPlan(PLAN_ID).stops.at(-1)).toMatchObject({
        placeId: SAO_JORGE_CASTLE.id,
        dayNumber: 2,
      }),
    );
  });

  it('marks a later stop as done without a visit', async () => {
    const { server } = await startTrip();
    await pressLabel("Today's stops");

    await pressLabel('Mark Lisbon Cathedral as done');

    await waitFor(() => expect(listVisitedNames(server)).toEqual(['Lisbon Cathedral']));
    expect(server.passport.visits).toEqual([]);
  });

  it('resumes at the same stop after an offline restart', async () => {
    const { server, adapters } = await startTrip();
    await pressLabel('Skip');
    await findNextStopText('Lisbon Cathedral');
    await screen.unmountAsync();
    server.network.isReachable = false;

    await renderApp({ server, adapters, routes: [createTabRoute('Plans')] });
    await pressLabel('Resume trip');

    expect(await findNextStopText('Lisbon Cathedral')).toBeOnTheScreen();
  });

  it('summarizes the trip before it ends', async () => {
    const { simulateDwell } = await startTrip();
    await simulateDwell(SAO_JORGE_CASTLE);
    await pressLabel('End trip');
    const summary = within(await screen.findByLabelText('End this trip?'));

    expect(await summary.findByText('1/2')).toBeOnTheScreen();
    expect(await summary.findByText('250')).toBeOnTheScreen();
  });

  it('ends the trip after a confirmation', async () => {
    await startTrip();
    await pressLabel('End trip');

    const summary = within(await screen.findByLabelText('End this trip?'));
    await fireEventAsync.press(summary.getByLabelText('End trip'));

    await screen.findByLabelText('Plans');
    expect(screen.queryByLabelText('Resume trip')).toBeNull();
  });

  it('asks for notifications after the disclosure has led to a background grant', async () => {
    const locationSource = createFakeLocationSource({
      foreground: 'granted',
      background: 'denied',
      isPrecise: true,
    });
    const { adapters } = await startTrip(createServerWithPlan(), { locationSource });
    await pressLabel('Turn on');

    await pressLabel('Continue');

    await waitFor(() => expect(adapters.guideNotifier.requestPermission).toHaveBeenCalled());
  });
});

describe('the guide card', () => {
  it("shows today's stop before a nearer notable place", async () => {
    const server = createServerWithPlan();
    const gate = createPlace({ name: 'Castle Gate', lat: 38.7125, lng: -9.1331 });
    server.places.push(createPlaceDetail(gate));
    const { simulateDwell } = await startTrip(server);

    await simulateDwell(gate);

    expect(await screen.findByLabelText(/^You are at/)).toHaveAccessibleName(CASTLE_CARD_LABEL);
    await pressLabel('Close guide');
    expect(await screen.findByLabelText('You are at Castle Gate')).toBeOnTheScreen();
  });

  it('speaks only after Listen by default', async () => {
    const { simulateDwell, utterances } = await startTrip();
    await simulateDwell(SAO_JORGE_CASTLE);
    await screen.findByText('+50 XP');

    await pressLabel('Listen');

    expect(utterances).toMatchObject([{ text: 'This is São Jorge Castle.' }]);
  });

  it('speaks on arrival with automatic audio', async () => {
    const { simulateDwell, utterances } = await startTrip();
    await pressLabel("Today's stops");
    await pressLabel('Automatic audio');

    await simulateDwell(SAO_JORGE_CASTLE);

    await waitFor(() => expect(utterances).toMatchObject([{ text: 'This is São Jorge Castle.' }]));
  });

  it('links to the place', async () => {
    const { simulateDwell } = await startTrip();
    await simulateDwell(SAO_JORGE_CASTLE);
    await screen.findByLabelText(CASTLE_CARD_LABEL);

    await pressLabel('See details');

    expect(await screen.findByText(/^Rua Augusta 1/)).toBeOnTheScreen();
  });
});

it('opens the place of the notification that started the app', async () => {
  const guideNotifier = createFakeGuideNotifier();
  guideNotifier.subscribeToPresses = (listener) => Promise.resolve(listener(LISBON_CATHEDRAL.id));

  await renderApp({ adapters: { guideNotifier } });

  expect(await screen.findByText(/^This is Lisbon Cathedral/)).toBeOnTheScreen();
});

it('saves a new alert radius from Settings', async () => {
  const { server } = await renderApp({ routes: [{ name: 'Settings' }] });

  await pressLabel('Increase Alert radius');

  await waitFor(() => expect(server.account.user.alertRadiusM).toBe(130));
});
