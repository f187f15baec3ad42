import { randomUUID } from 'node:crypto';
import {
  createPageSchema,
  getStopIds,
  placeDetailSchema,
  placeSearchResultSchema,
  planDeltaSchema,
  planSchema,
  planSummarySchema,
} from '@wayfinch/common';
import { fetchPlan } from '@wayfinch/mobile/src/services/plan.api';
import { createSession, fetchCurrentUser } from '@wayfinch/mobile/src/services/user.api';
import { describe, expect, it } from 'vitest';
import { EMAIL, setUpContractTargets } from './setUpContractTargets.ts';

describe.each(await setUpContractTargets())('$name', ({ anonymousClient, client }) => {
  async function searchPlace() {
    const body = await client.get('/places', { params: { query: 'belem tower' } });
    return placeSearchResultSchema.parse(body).items[0];
  }

  async function createStop(dayNumber?: number) {
    return { id: randomUUID(), placeId: (await searchPlace())?.id, dayNumber };
  }

  async function createPlan() {
    const stop = await createStop();
    const body = { id: randomUUID(), title: 'Lisbon', stops: [stop] };
    return { stop, body, plan: planSchema.parse(await client.post('/plans', body)) };
  }

  describe('sign-in', () => {
    it('returns the user of the token', async () => {
      expect((await fetchCurrentUser(client)).email).toBe(EMAIL);
    });

    it('refuses a wrong code', async () => {
      const request = createSession(anonymousClient, { email: EMAIL, code: '000000' });

      await expect(request).rejects.toMatchObject({ code: 'INVALID_SIGN_IN_CODE' });
    });

    it('refuses a request with no token', async () => {
      await expect(anonymousClient.get('/plans')).rejects.toMatchObject({
        code: 'UNAUTHENTICATED',
      });
    });
  });

  it.each(['places', 'plans', 'threads'])('answers an unknown id of /%s with 404', async (path) => {
    await expect(client.get(`/${path}/${randomUUID()}`)).rejects.toMatchObject({ status: 404 });
  });

  it('returns the details of a place that search found', async () => {
    const place = await searchPlace();

    const detail = placeDetailSchema.parse(await client.get(`/places/${place?.id}`));

    expect(detail.name).toBe('Belém Tower');
  });

  describe('plans', () => {
    it('puts a stop without a day on day 1', async () => {
      const { plan, stop } = await createPlan();

      expect(plan).toMatchObject({ version: 1, stops: [{ id: stop.id, dayNumber: 1 }] });
    });

    it('reads the plan that was created', async () => {
      const { plan } = await createPlan();

      expect(await fetchPlan(client, plan.id)).toEqual(plan);
    });

    it('lists a plan once after a repeated creation', async () => {
      const { plan, body } = await createPlan();
      await client.post('/plans', body);

      const { items } = createPageSchema(planSummarySchema).parse(await client.get('/plans'));

      expect(items.filter(({ id }) => id === plan.id)).toMatchObject([{ stopCount: 1 }]);
    });

    it('renames a plan', async () => {
      const { plan } = await createPlan();

      await client.patch(`/plans/${plan.id}`, { version: 1, title: ' Belém ' });

      expect((await fetchPlan(client, plan.id)).title).toBe('Belém');
    });

    it('deletes a plan', async () => {
      const { plan } = await createPlan();

      await client.delete(`/plans/${plan.id}`);

      await expect(fetchPlan(client, plan.id)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('stops', () => {
    it('returns only the added stops with the next version', async () => {
      const { plan } = await createPlan();
      const stops = [await createStop(1)];

      const body = await client.post('/stops', { planId: plan.id, version: 1, stops });

      expect(planDeltaSchema.parse(body)).toMatchObject({ version: 2, stops });
    });

    it('answers a stale version with the current plan', async () => {
      const { stop } = await createPlan();
      await client.patch(`/stops/${stop.id}`, { version: 1, note: 'First' });

      const request = client.patch(`/stops/${stop.id}`, { version: 1, note: 'Second' });

      await expect(request).rejects.toMatchObject({
        code: 'VERSION_CONFLICT',
        details: { plan: { version: 2, stops: [{ note: 'First' }] } },
      });
    });

    it('returns the stored response for a repeated Idempotency-Key', async () => {
      const { stop } = await createPlan();
      const headers = { 'Idempotency-Key': randomUUID() };
      const sendNote = () =>
        client.patch(`/stops/${stop.id}`, { version: 1, note: 'A' }, { headers });
      const firstBody = planDeltaSchema.parse(await sendNote());

      expect(planDeltaSchema.parse(await sendNote())).toEqual(firstBody);
    });

    it('restores a removed stop', async () => {
      const { plan, stop } = await createPlan();
      const path = `/plans/${plan.id}/edits`;
      await client.post(path, { version: 1, edit: { type: 'removeStops', stopIds: [stop.id] } });

      await client.post(path, { version: 2, edit: { type: 'restoreStops', stops: [stop] } });

      expect(getStopIds((await fetchPlan(client, plan.id)).stops)).toEqual([stop.id]);
    });
  });
});
