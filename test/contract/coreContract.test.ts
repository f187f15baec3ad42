import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createTestDevServer } from '../support/createTestDevServer.ts';

// These tests act as an outside client: they use only HTTP, and none of the product's schemas.
const server = await createTestDevServer();
afterAll(server.stop);

const entitySchema = z.object({ id: z.uuid() });
const placeSchema = entitySchema.extend({ name: z.string(), lat: z.number(), lng: z.number() });
const folderSchema = entitySchema.extend({ inviteCode: z.string() });
const planSchema = entitySchema.extend({
  version: z.int(),
  stops: z.array(entitySchema.extend({ placeId: z.uuid(), dayNumber: z.int() })),
});
const suggestionSchema = placeSchema
  .omit({ id: true })
  .extend({ placeId: z.uuid(), reason: z.string(), localTip: z.string(), dayNumber: z.int() });
const replySchema = entitySchema.extend({
  text: z.string().min(1),
  suggestions: z.array(suggestionSchema).min(1),
  bookingLinks: z.array(z.object({})).min(1),
});

function getFirstItem<Item>(itemSchema: z.ZodType<Item>, response: { body: unknown }): Item {
  const listSchema = z.object({
    items: z.tuple([itemSchema], itemSchema),
    nextCursor: z.string().nullable(),
  });
  return listSchema.parse(response.body).items[0];
}

async function signInNewUser() {
  const api = supertest.agent(server.url);
  const email = `${randomUUID()}@example.com`;
  await api.post('/auth/codes').send({ email }).expect(204);
  const emailSchema = z.object({ subject: z.string(), text: z.string() });
  const { text } = getFirstItem(emailSchema, await api.get('/dev/emails').query({ to: email }));

  const response = await api.post('/auth/sessions').send({ email, code: /\d{6}/.exec(text)?.[0] });
  const { token, user } = z.object({ token: z.string(), user: entitySchema }).parse(response.body);
  return { id: user.id, api: api.auth(token, { type: 'bearer' }) };
}

const user = await signInNewUser();
const otherUser = await signInNewUser();
const { api } = user;
await api.patch('/me').send({ hasAiConsent: true, hasAcceptedTerms: true }).expect(200);
const place = getFirstItem(
  placeSchema,
  await api.get('/places?query=belem+tower&lat=38.7&lng=-9.1'),
);

function createStop(dayNumber = 1) {
  return { id: randomUUID(), placeId: place.id, dayNumber };
}

async function createPlan(fields: object = {}) {
  const plan = { id: randomUUID(), title: 'Lisbon', stops: [createStop()], ...fields };
  return planSchema.parse((await api.post('/plans').send(plan)).body);
}

async function createSharedFolder() {
  const response = await api.post('/folders').send({ id: randomUUID(), name: 'Iberia' });
  const folder = folderSchema.parse(response.body);
  const joinResponse = await otherUser.api
    .post('/folders/join')
    .send({ inviteCode: folder.inviteCode });
  return folderSchema.parse(joinResponse.body);
}

async function createMessagesPath(): Promise<string> {
  const thread = entitySchema.parse((await api.post('/threads').send({ id: randomUUID() })).body);
  return `/threads/${thread.id}/messages`;
}

async function createPost(fields: object) {
  const post = { id: randomUUID(), city: 'Lisbon', text: 'Go early', ...fields };
  return entitySchema.parse((await api.post('/posts').send(post)).body);
}

function sendVisit(dwellMs: number) {
  const samples = [dwellMs, 0].map((ageMs) => ({
    lat: place.lat,
    lng: place.lng,
    accuracyM: 10,
    isMocked: false,
    recordedAt: new Date(Date.now() - ageMs).toISOString(),
  }));
  return api.post('/visits').send({ id: randomUUID(), placeId: place.id, samples });
}

describe('the core contract', () => {
  it('reports health without a session', async () => {
    expect((await supertest(server.url).get('/health')).status).toBe(200);
  });

  it('stores changes to the user', async () => {
    const changes = { displayName: 'Inês', units: 'imperial', alertRadiusM: 200 };

    await api.patch('/me').send(changes);

    expect((await api.get('/me')).body).toMatchObject({ id: user.id, ...changes });
  });

  it('deletes the user', async () => {
    const deletedUser = await signInNewUser();

    await deletedUser.api.delete('/me');

    expect((await deletedUser.api.get('/me')).status).toBe(401);
  });

  it('lists the best place first', () => {
    expect(place.name).toBe('Belém Tower');
  });

  it('replies to a message with suggestions for each day', async () => {
    const message = { id: randomUUID(), text: '2 days in Lisbon, museums' };

    const response = await api.post(await createMessagesPath()).send(message);

    const dayNumbers = replySchema.parse(response.body).suggestions.map((item) => item.dayNumber);
    expect(new Set(dayNumbers)).toEqual(new Set([1, 2]));
  });

  it('returns the stored reply for a repeated message id', async () => {
    const path = await createMessagesPath();
    const id = randomUUID();
    const firstResponse = await api.post(path).send({ id, text: '1 day in Porto' });

    const secondResponse = await api.post(path).send({ id, text: '1 day in Rome' });

    expect(replySchema.parse(secondResponse.body)).toEqual(replySchema.parse(firstResponse.body));
  });

  it('returns the stops of a plan in order', async () => {
    const stops = [createStop(1), createStop(1), createStop(2)];
    const { id, version } = await createPlan({ stops });

    expect((await api.get(`/plans/${id}`)).body).toMatchObject({ version, stops });
  });

  it('returns only the added stops', async () => {
    const { id: planId, version } = await createPlan();
    const stops = [createStop()];

    const response = await api.post('/stops').send({ planId, version, stops });

    expect(response.body).toMatchObject({ version: version + 1, stops });
  });

  it('returns only the updated stop', async () => {
    const stop = createStop();
    const { version } = await createPlan({ stops: [createStop(), stop] });

    const response = await api.patch(`/stops/${stop.id}`).send({ version, note: 'Book' });

    expect(response.body).toMatchObject({
      version: version + 1,
      stops: [{ id: stop.id, note: 'Book' }],
    });
  });

  it('answers a stale version with the current plan', async () => {
    const { id: planId, version } = await createPlan();
    await api.post('/stops').send({ planId, version, stops: [createStop()] });

    const response = await api.post('/stops').send({ planId, version, stops: [createStop()] });

    const body = { error: { code: 'VERSION_CONFLICT' }, plan: { version: version + 1 } };
    expect(response).toMatchObject({ status: 409, body });
  });

  it('lists the plans of a joined folder', async () => {
    const plan = await createPlan({ folderId: (await createSharedFolder()).id });

    expect(getFirstItem(entitySchema, await otherUser.api.get('/plans')).id).toBe(plan.id);
  });

  it('hides a plan from a removed member', async () => {
    const folder = await createSharedFolder();
    const plan = await createPlan({ folderId: folder.id });

    await api.delete(`/folders/${folder.id}/members/${otherUser.id}`).expect(204);

    expect((await otherUser.api.get(`/plans/${plan.id}`)).status).toBe(404);
  });

  it.each([
    ['https://www.instagram.com/p/SampleBlocked/', 202, { sourceType: 'link' }],
    ['https://example.com/video', 422, { error: { code: 'LINK_NOT_SUPPORTED' } }],
  ])('answers an import of %s with %i', async (url, status, body) => {
    const response = await api.post('/imports').send({ id: randomUUID(), url });

    expect(response).toMatchObject({ status, body });
  });

  it.each([
    [25_000, 200, { xpAwarded: 250 }],
    [5000, 422, { error: { code: 'VISIT_NOT_CONFIRMED' } }],
  ])('answers a visit of %i ms with %i', async (dwellMs, status, body) => {
    expect(await sendVisit(dwellMs)).toMatchObject({ status, body });
  });

  it('shows a recommendation to another user', async () => {
    const { id } = await createPost({ type: 'recommendation' });

    expect((await otherUser.api.get(`/posts/${id}`)).body).toMatchObject({ id, text: 'Go early' });
  });

  it('copies a shared route into a new plan', async () => {
    const post = await createPost({ type: 'route', planId: (await createPlan()).id });
    const newPlanId = randomUUID();

    const response = await otherUser.api.post(`/posts/${post.id}/copies`).send({ newPlanId });

    expect(response.body).toMatchObject({ id: newPlanId, stops: [{ placeId: place.id }] });
  });

  it.each([
    'scope=global&period=week',
    'scope=global&period=all',
    'scope=friends&period=week',
    'scope=friends&period=all',
  ])('lists the leaderboard for %s', async (query) => {
    const boardSchema = z.object({
      items: z.array(entitySchema),
      nextCursor: z.string().nullable(),
      currentUser: entitySchema,
    });

    const board = boardSchema.parse((await api.get(`/leaderboard?${query}`)).body);

    expect(board.currentUser.id).toBe(user.id);
  });
});
