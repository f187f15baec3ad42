import { randomUUID } from 'node:crypto';
import { planSchema, type Plan } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import {
  createCatalogStops,
  createCustomPlace,
  createNewStop,
  fetchPlan,
  postPlan,
} from '../../support/planRequests.ts';
import { fetchPost, postRoute } from '../../support/postRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

/** Shares a plan of two days and one idea, which has every kind of private content. */
async function shareRoute() {
  const author = await createUser(server, { displayName: 'Ines' });
  const pin = createCustomPlace({ name: 'Flat of Rita', lat: 38.777123 });
  const hotel = createCustomPlace({ name: 'Hotel Aurora', lat: 38.788456 });
  const stops = [
    ...createCatalogStops('lisbon', ['maat', 'belem-tower'], { note: 'Door code 4711' }),
    createNewStop({ placeId: pin.id }),
    ...createCatalogStops('lisbon', ['carmo-convent'], { dayNumber: 2, localTip: 'Ask for Rui' }),
    ...createCatalogStops('lisbon', ['fado-museum'], { dayNumber: null }),
  ];
  const newPlan = {
    startDate: '2031-03-17',
    accommodationId: hotel.id,
    customPlaces: [pin, hotel],
    stops,
  };
  const plan = await postPlan(author, newPlan);
  return { author, plan, post: await postRoute(author, plan.id), reader: await createUser(server) };
}

async function copyPost(
  user: TestUser,
  postId: string,
  newPlanId: string = randomUUID(),
): Promise<Plan> {
  const response = await user.api.post(`/posts/${postId}/copies`).send({ newPlanId }).expect(200);
  return planSchema.parse(response.body);
}

describe('a shared route', () => {
  it.each([
    ['note', 'Door code'],
    ['tip of a stop', 'Ask for Rui'],
    ['date', '2031-03'],
    ['name of a pin', 'Flat of Rita'],
    ['position of a pin', '38.777123'],
    ['name of the accommodation', 'Hotel Aurora'],
    ['position of the accommodation', '38.788456'],
  ])('leaks no %s', async (_, privateText) => {
    const { post, reader } = await shareRoute();

    const responses = await Promise.all([
      reader.api.get('/posts').query({ authorId: post.authorId }).expect(200),
      reader.api.get(`/posts/${post.id}`).expect(200),
      reader.api.post(`/posts/${post.id}/copies`).send({ newPlanId: randomUUID() }).expect(200),
    ]);

    expect(responses.map(({ text }) => text).join()).not.toContain(privateText);
  });

  it('outlives its plan', async () => {
    const { author, plan, post, reader } = await shareRoute();

    await author.api.delete(`/plans/${plan.id}`).expect(204);

    expect((await fetchPost(reader, post.id)).planSnapshot).toHaveLength(4);
  });

  it('is returned for a repeated id after its plan was deleted', async () => {
    const { author, plan, post } = await shareRoute();
    const { id, type, city, text } = post;
    await author.api.delete(`/plans/${plan.id}`).expect(204);

    const response = await author.api
      .post('/posts')
      .send({ id, type, city, text, planId: plan.id });

    expect(response).toMatchObject({ status: 200, body: post });
  });

  it('requires a stop at a catalog place', async () => {
    const user = await createUser(server);
    const plan = await postPlan(user);

    await expect(postRoute(user, plan.id)).rejects.toThrow('422');
  });

  it("cannot be made from another user's plan", async () => {
    const { plan, reader } = await shareRoute();

    await expect(postRoute(reader, plan.id)).rejects.toThrow('404');
  });
});

describe('a copied route', () => {
  it('has the public stops in their positions', async () => {
    const { plan, post, reader } = await shareRoute();
    const publicStops = plan.stops.filter(({ place }) => place.origin === 'catalog');

    const copy = await copyPost(reader, post.id);

    expect(copy.stops).toMatchObject(
      publicStops.map(({ placeId, dayNumber }) => ({ placeId, dayNumber })),
    );
  });

  it('keeps the travel mode of a leg', async () => {
    const author = await createUser(server);
    const stops = createCatalogStops('lisbon', ['maat', 'fado-museum'], {
      legTravelMode: 'transit',
    });
    const plan = await postPlan(author, { stops });
    const post = await postRoute(author, plan.id);

    const copy = await copyPost(await createUser(server), post.id);

    expect(copy.stops[1]?.legTravelMode).toBe('transit');
  });

  it('credits the author after an edit', async () => {
    const { author, post, reader } = await shareRoute();
    const { id, version } = await copyPost(reader, post.id);

    await reader.api.patch(`/plans/${id}`).send({ version, title: 'Mine' }).expect(200);

    const { credit } = await fetchPlan(reader, id);
    expect(credit).toEqual({ postId: post.id, authorId: author.id, authorName: 'Ines' });
  });

  it('does not name a blocked author', async () => {
    const { author, post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    await reader.api.put(`/blocks/${author.id}`).expect(204);

    expect((await fetchPlan(reader, copy.id)).credit).toBeNull();
  });

  it('keeps its credit through an edit during a block', async () => {
    const { author, post, reader } = await shareRoute();
    const { id, version } = await copyPost(reader, post.id);
    await reader.api.put(`/blocks/${author.id}`).expect(204);

    await reader.api.patch(`/plans/${id}`).send({ version, title: 'Mine' }).expect(200);
    await reader.api.delete(`/blocks/${author.id}`).expect(204);

    expect((await fetchPlan(reader, id)).credit).toMatchObject({ authorId: author.id });
  });

  it('keeps its credit when the post is deleted', async () => {
    const { author, post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    await author.api.delete(`/posts/${post.id}`).expect(204);

    const { credit } = await fetchPlan(reader, copy.id);
    expect(credit).toMatchObject({ postId: null, authorName: 'Ines' });
  });

  it('is created once for a repeated newPlanId', async () => {
    const { post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    expect(await copyPost(reader, post.id, copy.id)).toEqual(copy);
  });
});
