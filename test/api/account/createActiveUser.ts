import { randomUUID } from 'node:crypto';
import { replaceSponsoredItems } from '@wayfinch/backend/src/services/sponsorship/sponsorship.service.ts';
import supertest from 'supertest';
import { createChat } from '../../support/createChat.ts';
import { createJpeg } from '../../support/createJpeg.ts';
import type { TestServer } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { applyAsHost, postReport } from '../../support/moderationRequests.ts';
import {
  createCustomPlace,
  createNewStop,
  fetchPlan,
  postFolder,
  postJoin,
  postPlan,
} from '../../support/planRequests.ts';
import { postComment, postRecommendation, uploadPhoto } from '../../support/postRequests.ts';
import { getPlaceByName, sendVisit } from '../passport/visitTestHelpers.ts';

interface Scenario {
  server: TestServer;
  user: TestUser;
  otherUser: TestUser;
  /** Every text that `user` writes and that deletion must remove. */
  userText: string;
  /** Every private text that `otherUser` writes. */
  otherText: string;
}

async function patchStop(user: TestUser, planId: string, stopId: string, changes: object) {
  const { version } = await fetchPlan(user, planId);
  const request = user.api.patch(`/stops/${stopId}`).set('Idempotency-Key', randomUUID());
  await request.send({ version, ...changes }).expect(200);
}

async function addPlans({ user, otherUser, userText, otherText }: Scenario): Promise<void> {
  const pin = createCustomPlace({ name: userText, lat: 38.71, lng: -9.14 });
  const { id: folderId } = await postFolder(user, userText);
  const stops = [createNewStop({ placeId: pin.id, note: userText })];
  await postPlan(user, { title: userText, folderId, stops, customPlaces: [pin] });

  const sharedFolder = await postFolder(user);
  await postJoin(otherUser, sharedFolder).expect(200);
  const [ownStop, otherStop] = [createNewStop(), createNewStop()];
  const ownPlan = await postPlan(user, { folderId: sharedFolder.id, stops: [ownStop] });
  const otherPlan = await postPlan(otherUser, { folderId: sharedFolder.id, stops: [otherStop] });
  await patchStop(otherUser, ownPlan.id, ownStop.id, { note: otherText });
  await patchStop(user, otherPlan.id, otherStop.id, { note: userText, visited: true });
  // The stored response to this edit holds the note of `user`, but not their id.
  await patchStop(otherUser, otherPlan.id, otherStop.id, { durationMinutes: 15 });
}

async function addChat({ server, user, userText }: Scenario): Promise<void> {
  const reply = await (await createChat(user)).getReply(userText);
  await postReport(user, { targetType: 'message', targetId: reply.id }).expect(204);
  await server.dependencies.database
    .insertInto('tripPreferences')
    .values({ userId: user.id, destinationId: 'lisbon', dayCount: 2 })
    .execute();
}

async function addImport({ server, user, userText }: Scenario): Promise<void> {
  const { database, clock } = server.dependencies;
  const jobId = randomUUID();
  await database
    .insertInto('importJobs')
    .values({
      id: jobId,
      userId: user.id,
      sourceType: 'link',
      sourceText: userText,
      language: 'en',
      status: 'done',
      leaseExpiresAt: clock.now(),
      createdAt: clock.now(),
    })
    .execute();
  await database
    .insertInto('importCandidates')
    .values({ jobId, name: userText, confidence: 1 })
    .execute();
}

async function addVisit({ server, user }: Scenario): Promise<void> {
  await sendVisit(user, await getPlaceByName(server, 'Belém Tower')).expect(200);
}

/** Makes `reader` react in every way to `author` and to a new post of theirs. */
async function addReactions(
  author: TestUser,
  reader: TestUser,
  texts: { post?: string; comment?: string },
) {
  const photoIds = [await uploadPhoto(author)];
  const text = texts.post ?? 'Go early';
  const { id: postId } = await postRecommendation(author, { text, photoIds });
  await postComment(reader, postId, texts.comment);
  await reader.api.put(`/posts/${postId}/like`).expect(204);
  await reader.api.put(`/posts/${postId}/save`).expect(204);
  await reader.api.put(`/follows/${author.id}`).expect(204);
  await postReport(reader, { targetType: 'profile', targetId: author.id }).expect(204);
}

async function addPosts({ user, otherUser, userText }: Scenario): Promise<void> {
  await addReactions(user, otherUser, { post: userText });
  await addReactions(otherUser, user, { comment: userText });

  const { id: planId } = await postPlan(user, { stops: [createNewStop()] });
  const post = { id: randomUUID(), type: 'route', city: 'Lisbon', text: userText, planId };
  await user.api.post('/posts').send(post).expect(200);
  const copy = { newPlanId: randomUUID() };
  await otherUser.api.post(`/posts/${post.id}/copies`).send(copy).expect(200);
}

async function addBlocks({ server, user, otherText }: Scenario): Promise<void> {
  const blockedUser = await createUser(server, { displayName: 'Spammer' });
  const blockingUser = await createUser(server, { displayName: otherText });
  await user.api.put(`/blocks/${blockedUser.id}`).expect(204);
  await blockingUser.api.put(`/blocks/${user.id}`).expect(204);
}

async function addProfile({ server, user, userText }: Scenario): Promise<void> {
  const ad = { id: 'tour', advertiserName: 'Tours', title: 'A tour', url: 'https://tours.example' };
  await replaceSponsoredItems(server.dependencies.database, { partners: [], ads: [ad] });
  await user.api.put(`/hidden-ads/${ad.id}`).expect(204);

  await applyAsHost(user, { bio: userText });
  await user.api
    .put('/me/avatar')
    .attach('image', await createJpeg(), 'a.jpg')
    .expect(200);
  await user.api.put('/me/push-token').send({ token: userText }).expect(204);
  await supertest(server.url).post('/auth/codes').send({ email: user.email }).expect(204);
}

/** Creates a user who has data of every kind, and to whom other users' data refers. */
export async function createActiveUser(server: TestServer): Promise<Scenario> {
  const [userText, otherText] = [randomUUID(), randomUUID()];
  const user = await createUser(server, { displayName: userText, homeCity: userText });
  const otherUser = await createUser(server, { displayName: 'Kai' });
  const scenario = { server, user, otherUser, userText, otherText };

  for (const addData of [addPlans, addChat, addImport, addVisit, addPosts, addBlocks, addProfile]) {
    await addData(scenario);
  }
  return scenario;
}
