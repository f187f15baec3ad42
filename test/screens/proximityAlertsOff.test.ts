import { GUIDE_COOLDOWN_MS } from '@wayfinch/common';
import { SAO_JORGE_CASTLE as CASTLE } from '../inMemoryServer/placeFixtures.ts';
import { flushPromises, getRuntime, openApp, tearDownRuntime } from './support/backgroundApp';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { createServerWithPlan } from './support/planFixtures';

afterEach(tearDownRuntime);

async function openAppWithAlertsOff() {
  const server = createServerWithPlan();
  server.account.user.proximityAlerts = false;
  const locationSource = createFakeLocationSource();
  const app = await openApp(server, { locationSource });

  function emitCastleReading(): Promise<void> {
    const { lat, lng } = CASTLE;
    const recordedAt = app.clock.now().toISOString();
    locationSource.emitReading({ lat, lng, accuracyM: 10, isMocked: false, recordedAt });
    return flushPromises();
  }

  async function visitCastleInForeground(): Promise<void> {
    await emitCastleReading();
    app.clock.advanceTime(20_000);
    await emitCastleReading();
  }

  return { ...app, visitCastleInForeground };
}

describe('with proximity alerts off, an arrival while the app is open', () => {
  it('earns its XP', async () => {
    const { server, visitCastleInForeground } = await openAppWithAlertsOff();

    await visitCastleInForeground();

    expect(server.passport.visits).toMatchObject([{ placeId: CASTLE.id, xpAwarded: 250 }]);
  });

  it('yields no guide card', async () => {
    const { visitCastleInForeground } = await openAppWithAlertsOff();

    await visitCastleInForeground();

    expect(getRuntime().proximityStore.getState().cards).toEqual([]);
  });

  it('is confirmed by a toast', async () => {
    const { visitCastleInForeground } = await openAppWithAlertsOff();

    await visitCastleInForeground();

    expect(getRuntime().toastStore.getState().toast?.detail).toBe('+250 XP');
  });

  it('shows no toast for a repeat visit', async () => {
    const { clock, visitCastleInForeground } = await openAppWithAlertsOff();
    await visitCastleInForeground();
    getRuntime().toastStore.getState().dismissToast();
    clock.advanceTime(GUIDE_COOLDOWN_MS);

    await visitCastleInForeground();

    expect(getRuntime().toastStore.getState().toast).toBeNull();
  });
});

it('with proximity alerts off, records no visit in the background', async () => {
  const { server, restartHeadless, sendDwell } = await openAppWithAlertsOff();
  await restartHeadless();

  await sendDwell(CASTLE);

  expect(server.passport.visits).toEqual([]);
});
