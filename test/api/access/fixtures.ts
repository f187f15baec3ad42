import { randomUUID } from 'node:crypto';
import { insertImportJob } from '@wayfinch/backend/src/models/importJob.model.ts';
import { joinFolder } from '@wayfinch/backend/src/services/folders/invite.service.ts';
import { replaceSponsoredItems } from '@wayfinch/backend/src/services/sponsorship/sponsorship.service.ts';
import { createChat } from '../../support/createChat.ts';
import { createEmailAddress, createUser } from '../../support/createUser.ts';
import { applyAsHost, postReport } from '../../support/moderationRequests.ts';
import { createCustomPlace, createNewStop, postPlan } from '../../support/planRequests.ts';
import {
  postComment,
  postRecommendation,
  postRoute,
  uploadPhoto,
} from '../../support/postRequests.ts';
import { readSignInCode } from '../../support/readSignInCode.ts';
import type { Scenario } from './scenario.ts';

/** The values that a request names. A key that equals a path parameter fills that parameter. */
export type Fixture = Record<string, string>;

export function getFolderFixture({ folder }: Scenario): Fixture {
  return { id: folder.id, inviteCode: folder.inviteCode };
}

export async function addMember({ server, folder }: Scenario): Promise<Fixture> {
  const member = await createUser(server);
  await joinFolder(server.dependencies, member.id, folder.inviteCode);
  return { id: folder.id, userId: member.id };
}

export async function addUser({ server }: Scenario): Promise<Fixture> {
  return { id: (await createUser(server)).id };
}

export async function addSignInCode({ server, anonymous }: Scenario): Promise<Fixture> {
  const email = createEmailAddress();
  await anonymous.api.post('/auth/codes').send({ email }).expect(204);
  return { email, code: readSignInCode(server.inbox, email) };
}

export async function addPlan({ owner, folder }: Scenario) {
  const stop = createNewStop();
  const plan = await postPlan(owner, { folderId: folder.id, stops: [stop] });
  return { id: plan.id, stopId: stop.id };
}

export async function addStop(scenario: Scenario): Promise<Fixture> {
  return { id: (await addPlan(scenario)).stopId };
}

export async function addPin({ owner, folder }: Scenario): Promise<Fixture> {
  const pin = createCustomPlace();
  const stops = [createNewStop({ placeId: pin.id })];
  await postPlan(owner, { folderId: folder.id, stops, customPlaces: [pin] });
  return { id: pin.id };
}

export async function addThread({ owner }: Scenario): Promise<Fixture> {
  return { id: (await createChat(owner)).threadId };
}

export async function addMessage({ owner }: Scenario): Promise<Fixture> {
  const chat = await createChat(owner);
  const reply = await chat.getReply();
  return { id: chat.threadId, messageId: reply.userMessageId, replyId: reply.id };
}

export async function addImport({ server, owner }: Scenario): Promise<Fixture> {
  const { database, clock } = server.dependencies;
  const [id, candidateId] = [randomUUID(), randomUUID()];
  await insertImportJob(database, {
    id,
    userId: owner.id,
    sourceType: 'link',
    language: 'en',
    status: 'done',
    leaseExpiresAt: clock.now(),
    createdAt: clock.now(),
  });
  const { placeId } = createNewStop();
  await owner.api.put(`/imports/${id}/candidates/${candidateId}`).send({ placeId }).expect(200);
  return { id, candidateId };
}

export async function addRoutePost(scenario: Scenario): Promise<Fixture> {
  const plan = await addPlan(scenario);
  return { id: (await postRoute(scenario.owner, plan.id)).id };
}

export async function addPost({ owner }: Scenario): Promise<Fixture> {
  const { id } = await postRecommendation(owner);
  return { id, postId: id, reaction: 'like' };
}

export async function addComment({ owner }: Scenario): Promise<Fixture> {
  const post = await postRecommendation(owner);
  return { id: (await postComment(owner, post.id)).id };
}

export async function addCommentedPost({ owner }: Scenario): Promise<Fixture> {
  const { id } = await postRecommendation(owner);
  return { id, commentId: (await postComment(owner, id)).id };
}

export async function addPhoto({ owner }: Scenario): Promise<Fixture> {
  return { id: await uploadPhoto(owner) };
}

export async function addCase({ server, owner, stranger }: Scenario): Promise<Fixture> {
  const imageId = await uploadPhoto(owner);
  const post = await postRecommendation(owner, { photoIds: [imageId] });
  await postReport(stranger, { targetType: 'post', targetId: post.id }).expect(204);
  const { id } = await server.dependencies.database
    .selectFrom('moderationCases')
    .select('id')
    .where('postId', '=', post.id)
    .executeTakeFirstOrThrow();
  return { id, imageId };
}

export async function addHostApplication({ owner }: Scenario): Promise<Fixture> {
  await applyAsHost(owner);
  return { id: owner.id };
}

export async function addAd({ server }: Scenario): Promise<Fixture> {
  const ad = { id: 'tour', advertiserName: 'Tours', title: 'A tour', url: 'https://tours.example' };
  await replaceSponsoredItems(server.dependencies.database, { partners: [], ads: [ad] });
  return { id: ad.id };
}
