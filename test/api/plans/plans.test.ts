import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { listPlacesByIds } from '@wayfinch/backend/src/models/place.model.ts';
import { deleteExpiredPlanRows } from '@wayfinch/backend/src/services/plans/planCleanup.service.ts';
import {
  createPageSchema,
  getStopIds,
  MAX_PLAN_STOP_COUNT,
  planSchema,
  planSummarySchema,
} from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import {
  createCustomPlace,
  createNewStop,
  createSharedPlan,
  fetchPlan,
  postEdit,
  postPlan,
} from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await createUser(server);
});

function sendPlan(sender: TestUser, fields: object) {
  return sender.api.post('/plans').send({ id: randomUUID(), title: 'Lisbon', ...fields });
}

describe('POST /plans', () => {
  it('stores every plan field', async () => {
    const fields = {
      startDate: '2027-12-03',
      endDate: '2027-12-05',
      travelMode: 'transit',
      isRoundTrip: true,
      dayStartTimes: { 2: '08:15' },
    } as const;

    const plan = await postPlan(user, fields);

    expect(await fetchPlan(user, plan.id)).toMatchObject({ ...fields, dayCount: 3 });
  });

  it('stores every stop field', async () => {
    const stop = createNewStop({
      dayNumber: 2,
      note: `"Tickets" <b>\\ '); 🎟️`,
      durationMinutes: 75,
      localTip: 'Go early',
      mealType: 'lunch',
      legTravelMode: 'drive',
      fixedStartTime: '12:30',
    });

    const plan = await postPlan(user, { stops: [stop] });

    expect((await fetchPlan(user, plan.id)).stops).toMatchObject([{ ...stop, addedBy: user.id }]);
  });

  it('orders the stops by day with Ideas last', async () => {
    const stops = [null, 2, 1].map((dayNumber) => createNewStop({ dayNumber }));
    const { id } = await postPlan(user, { stops });

    const plan = await fetchPlan(user, id);

    expect(plan.stops.map((stop) => stop.dayNumber)).toEqual([1, 2, null]);
  });

  it('returns one plan to parallel requests with the same id', async () => {
    const fields = { id: randomUUID(), stops: [createNewStop()] };

    const [first, second] = await Promise.all([sendPlan(user, fields), sendPlan(user, fields)]);

    expect(planSchema.parse(second.body)).toEqual(first.body);
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['an 81-character title', { title: 'x'.repeat(81) }],
    ['endDate before startDate', { startDate: '2027-05-02', endDate: '2027-05-01' }],
    ['endDate without startDate', { endDate: '2027-05-01' }],
    ['31 days', { startDate: '2027-05-01', endDate: '2027-05-31' }],
    ['an impossible date', { startDate: '2027-02-30' }],
    ['a 501-character note', { stops: [createNewStop({ note: 'x'.repeat(501) })] }],
    ['day 31', { stops: [createNewStop({ dayNumber: 31 })] }],
    ['a malformed stop', { stops: [null] }],
  ])('refuses %s', async (_name, fields) => {
    expect(getErrorCode(await sendPlan(user, fields))).toBe('INVALID_REQUEST');
  });

  it('stores nothing when a stop id belongs to another plan', async () => {
    const fields = { id: randomUUID(), stops: [createNewStop()] };
    await postPlan(await createUser(server), { stops: fields.stops });

    await sendPlan(user, fields).expect(400);

    expect(getErrorCode(await user.api.get(`/plans/${fields.id}`))).toBe('NOT_FOUND');
  });
});

it('pages through the plans of the user', async () => {
  const pageSchema = createPageSchema(planSummarySchema);
  const plans = await Promise.all([postPlan(user), postPlan(user), postPlan(user)]);

  const firstPage = pageSchema.parse((await user.api.get('/plans?limit=2')).body);
  const response = await user.api.get('/plans').query({ cursor: firstPage.nextCursor });

  const summaries = [...firstPage.items, ...pageSchema.parse(response.body).items];
  expect(summaries.map(({ id }) => id).sort()).toEqual(plans.map(({ id }) => id).sort());
});

it("answers 404 on every route of another user's plan", async () => {
  const stop = createNewStop();
  const { id: planId } = await postPlan(await createUser(server), { stops: [stop] });
  const body = { version: 0, planId, stops: [], edit: { type: 'removeStops', stopIds: [] } };

  const responses = await Promise.all([
    user.api.get(`/plans/${planId}`),
    user.api.delete(`/plans/${planId}`),
    user.api.patch(`/plans/${planId}`).send(body),
    user.api.post(`/plans/${planId}/edits`).send(body),
    user.api.post('/stops').send(body),
    user.api.patch(`/stops/${stop.id}`).send(body),
    sendPlan(user, { id: planId }),
  ]);

  expect(new Set(responses.map(getErrorCode))).toEqual(new Set(['NOT_FOUND']));
});

describe('editing stops', () => {
  it('accepts one of two parallel edits of the same version', async () => {
    const stop = createNewStop();
    await postPlan(user, { stops: [stop] });
    const sendNote = () => user.api.patch(`/stops/${stop.id}`).send({ version: 1, note: 'A' });

    const responses = await Promise.all([sendNote(), sendNote()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('applies parallel requests with one Idempotency-Key once', async () => {
    const plan = await postPlan(user);
    const sendTitle = () =>
      user.api
        .patch(`/plans/${plan.id}`)
        .set('Idempotency-Key', 'rename')
        .send({ version: 1, title: 'A' })
        .expect(200);

    await Promise.all([sendTitle(), sendTitle()]);

    expect((await fetchPlan(user, plan.id)).version).toBe(2);
  });

  it('moves a stop with PATCH /stops/:id', async () => {
    const [first, second] = [createNewStop(), createNewStop()];
    const plan = await postPlan(user, { stops: [first, second] });

    await user.api
      .patch(`/stops/${second.id}`)
      .send({ version: 1, dayNumber: 1, afterStopId: null });

    expect(getStopIds((await fetchPlan(user, plan.id)).stops)).toEqual([second.id, first.id]);
  });

  it('restores a removed stop as it was', async () => {
    const removedStop = createNewStop({ dayNumber: 2, note: 'Tickets', visited: true });
    const stops = [removedStop, createNewStop({ dayNumber: 2 })];
    const plan = await postPlan(user, { stops });
    await postEdit(user, plan.id, { type: 'removeStops', stopIds: [removedStop.id] });

    await postEdit(user, plan.id, {
      type: 'restoreStops',
      stops: [{ id: removedStop.id, afterStopId: null }],
    });

    expect((await fetchPlan(user, plan.id)).stops).toMatchObject(stops);
  });

  it.each(['owner', 'editor'] as const)(
    'resets visited for the %s when the id of a removed stop is added again',
    async (role) => {
      const { plan, stop, ...members } = await createSharedPlan(server);
      const changes = { visited: true };
      await postEdit(members[role], plan.id, { type: 'updateStop', stopId: stop.id, changes });
      await postEdit(members.owner, plan.id, { type: 'removeStops', stopIds: [stop.id] });

      await postEdit(members.owner, plan.id, { type: 'addStops', stops: [stop] });

      expect((await fetchPlan(members[role], plan.id)).stops).toMatchObject([{ visited: false }]);
    },
  );

  it('stores an accepted route', async () => {
    const plan = await postPlan(user, { stops: [createNewStop(), createNewStop()] });
    const routeResult = {
      dayNumber: 1,
      orderedStopIds: getStopIds(plan.stops).reverse(),
      distanceM: 900,
      durationS: 700,
      polyline: '_p~iF~ps|U',
      computedAt: TEST_START_TIME,
    };

    await postEdit(user, plan.id, { type: 'acceptRoute', routeResult });

    expect((await fetchPlan(user, plan.id)).routeResults).toEqual([routeResult]);
  });

  it('refuses stop 501', async () => {
    const stops = Array.from({ length: MAX_PLAN_STOP_COUNT }, () => createNewStop());
    const plan = await postPlan(user, { stops });

    const response = await postEdit(user, plan.id, { type: 'addStops', stops: [createNewStop()] });

    expect(getErrorCode(response)).toBe('STOP_LIMIT_REACHED');
  });
});

describe('a custom pin', () => {
  async function createPlanWithPin(owner: TestUser) {
    const pin = createCustomPlace();
    const stops = [createNewStop({ placeId: pin.id })];
    const response = await sendPlan(owner, { stops, customPlaces: [pin] });
    return { pin, plan: planSchema.parse(response.body) };
  }

  it('is created with its stop', async () => {
    const { pin, plan } = await createPlanWithPin(user);

    expect(plan.stops[0]?.place).toMatchObject({
      ...pin,
      origin: 'custom',
      countryCode: 'PT',
      timeZone: 'Europe/Lisbon',
    });
  });

  it('can be the accommodation of another plan of the same user', async () => {
    const { pin } = await createPlanWithPin(user);

    const plan = await postPlan(user, { accommodationId: pin.id });

    expect((await fetchPlan(user, plan.id)).accommodation).toMatchObject(pin);
  });

  it('is not available to another user', async () => {
    const { pin } = await createPlanWithPin(await createUser(server));

    const response = await sendPlan(user, {
      accommodationId: pin.id,
      customPlaces: [createCustomPlace({ id: pin.id, name: 'A guess' })],
    });

    expect(getErrorCode(response)).toBe('NOT_FOUND');
  });

  it('can be saved again after its plan was deleted', async () => {
    const { pin, plan } = await createPlanWithPin(user);
    await user.api.delete(`/plans/${plan.id}`).expect(204);

    const newPlan = await postPlan(user, { accommodationId: pin.id, customPlaces: [pin] });

    expect(newPlan.accommodation).toMatchObject(pin);
  });

  it('cannot occupy the id of a future catalog place', async () => {
    const pin = createCustomPlace({ id: getCatalogPlaceId('lisbon', 'future-museum') });

    const response = await sendPlan(user, { accommodationId: pin.id, customPlaces: [pin] });

    expect(getErrorCode(response)).toBe('INVALID_REQUEST');
  });

  it('is deleted by the cleanup once no plan refers to it', async () => {
    const { pin: keptPin } = await createPlanWithPin(user);
    const { pin, plan } = await createPlanWithPin(user);
    await user.api.delete(`/plans/${plan.id}`);

    await deleteExpiredPlanRows(server.dependencies);

    const places = await listPlacesByIds(server.dependencies.database, [pin.id, keptPin.id]);
    expect(places).toMatchObject([keptPin]);
  });
});
