import { ApiError } from '@wayfinch/common';
import {
  CARMO_MUSEUM,
  createPlace,
  SAO_JORGE_CASTLE as CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import {
  flushPromises,
  getRuntime,
  openApp,
  startInBackground,
  tearDownRuntime,
} from './support/backgroundApp';
import { createFakeGuideNotifier } from './support/fakeBackgroundAdapters';
import {
  createServerWithPlan,
  createStop,
  listVisitedNames,
  PLAN_ID,
} from './support/planFixtures';

afterEach(tearDownRuntime);

describe('an arrival in the background', () => {
  it('displays a notification before the task ends, across a process restart', async () => {
    const { clock, displayNotification, restartHeadless, sendSample } = await startInBackground();
    await sendSample(CASTLE);
    await restartHeadless();
    clock.advanceTime(20_000);

    await sendSample(CASTLE);

    expect(displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'You are at São Jorge Castle',
        body: '+250 XP · This is São Jorge Castle.',
      }),
    );
  });

  it('is detected at a notable place that is in no plan', async () => {
    const { server, sendDwell } = await startInBackground();
    await sendDwell(CARMO_MUSEUM);
    expect(server.passport.visits).toMatchObject([{ placeId: CARMO_MUSEUM.id }]);
  });

  it('is not repeated after a process restart', async () => {
    const { displayNotification, restartHeadless, sendDwell } = await startInBackground();
    await sendDwell(CASTLE);
    await restartHeadless();

    await sendDwell(CASTLE);

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  it('is not detected from mocked locations', async () => {
    const { sendDwell } = await startInBackground();
    await sendDwell(CASTLE, true);
    expect(getRuntime().proximityStore.getState().cards).toEqual([]);
  });

  it('yields only an in-app card when notifications are denied', async () => {
    const guideNotifier = createFakeGuideNotifier('blocked');
    const { sendDwell } = await startInBackground(createServerWithPlan(), { guideNotifier });

    await sendDwell(CASTLE);

    expect(getRuntime().proximityStore.getState().cards).toHaveLength(1);
    expect(guideNotifier.displayNotification).not.toHaveBeenCalled();
  });

  it("yields a card without a visit at a traveler's own pin", async () => {
    const pin = createPlace({ origin: 'custom', rating: null });
    const { sendDwell } = await startInBackground(
      createServerWithPlan({ stops: [createStop(pin)] }, [pin]),
    );

    await sendDwell(pin);

    expect(getRuntime().proximityStore.getState().cards).toMatchObject([{ visitStatus: 'none' }]);
  });

  it('loses its card once the traveler has left', async () => {
    const { sendDwell, sendSample } = await startInBackground();
    await sendDwell(CASTLE);

    await sendSample(CARMO_MUSEUM);

    expect(getRuntime().proximityStore.getState().cards).toEqual([]);
  });

  it.each([
    { startDate: '2027-05-10', expectedNames: [CASTLE.name] },
    { startDate: '2027-05-12', expectedNames: [] },
    { startDate: null, expectedNames: [] },
  ])(
    'on 10 May completes $expectedNames in a plan that starts $startDate',
    async ({ startDate, expectedNames }) => {
      const { server, clock, sendDwell } = await startInBackground(
        createServerWithPlan({ startDate }),
      );
      clock.setTime('2027-05-10T12:00:00');

      await sendDwell(CASTLE);

      expect(listVisitedNames(server)).toEqual(expectedNames);
    },
  );
});

describe('the card of a place with no description', () => {
  it.each([
    { hasAiConsent: true, expectedSummary: 'A generated description.' },
    { hasAiConsent: false, expectedSummary: null },
  ])(
    'has the summary $expectedSummary when hasAiConsent is $hasAiConsent',
    async ({ hasAiConsent, expectedSummary }) => {
      const server = createServerWithPlan();
      server.account.user.hasAiConsent = hasAiConsent;
      for (const place of server.places) {
        Object.assign(place, { description: null, descriptionLang: null, reason: null });
      }
      const { sendDwell } = await startInBackground(server);

      await sendDwell(CASTLE);

      expect(getRuntime().proximityStore.getState().cards[0]?.summary).toBe(expectedSummary);
    },
  );
});

describe('the visit queue', () => {
  it('sends an offline visit after a restart, with its own time', async () => {
    const { server, clock, restartHeadless, sendDwell } = await startInBackground();
    server.network.isReachable = false;
    await sendDwell(CASTLE);
    clock.setTime('2027-05-12T09:00:00Z');
    server.network.isReachable = true;

    await restartHeadless();
    await flushPromises();

    expect(server.passport.visits).toMatchObject([{ visitedAt: '2027-05-10T09:00:20.000Z' }]);
  });

  it.each([
    { code: 'IMPOSSIBLE_TRAVEL', expectedCount: 0 },
    { code: 'RATE_LIMITED', expectedCount: 1 },
  ] as const)('holds $expectedCount visits after $code', async ({ code, expectedCount }) => {
    const { server, sendDwell } = await startInBackground();
    server.routes['POST /visits'] = () => Promise.reject(new ApiError(code, code));

    await sendDwell(CASTLE);

    expect(getRuntime().proximityStore.getState().unsentVisitCount).toBe(expectedCount);
  });
});

it('shows the guide of a downloaded plan after an offline start', async () => {
  const { server, restartHeadless, sendDwell } = await openApp();
  await getRuntime().offlineStore.getState().downloadManager?.startDownload(PLAN_ID);
  await flushPromises();
  server.network.isReachable = false;
  await restartHeadless();

  await sendDwell(CASTLE);

  const [card] = getRuntime().proximityStore.getState().cards;
  expect(card?.audioGuide?.text).toBe('This is São Jorge Castle. It is very old.');
});
