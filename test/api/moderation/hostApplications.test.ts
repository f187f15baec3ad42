import {
  createPageSchema,
  hostApplicationSchema,
  MAX_HOST_BIO_LENGTH,
  type HostDecision,
} from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import {
  applyAsHost,
  clearModerationQueues,
  HOST_PROFILE,
  postHostDecision,
} from '../../support/moderationRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const APPROVAL: HostDecision = { status: 'approved' };
const REJECTION: HostDecision = { status: 'rejected', rejectionReason: 'lacksDetail' };

const server = await setUpTestServer();
const moderator = await createUser(server, { isModerator: true });

async function createApplicant(decision?: HostDecision): Promise<TestUser> {
  const applicant = await createUser(server);
  await applyAsHost(applicant);
  if (decision) await postHostDecision(moderator, applicant, decision).expect(204);
  return applicant;
}

async function getApplicationPage(query: object = {}) {
  const response = await moderator.api.get('/moderation/host-applications').query(query);
  return createPageSchema(hostApplicationSchema).parse(response.body);
}

beforeEach(() => clearModerationQueues(server));

describe('applying as host', () => {
  it('sets the status to pending', async () => {
    const applicant = await createApplicant();

    expect((await applicant.api.get('/me')).body).toMatchObject({ hostStatus: 'pending' });
  });

  it('normalizes the input', async () => {
    const user = await createUser(server);

    const application = await applyAsHost(user, { city: ' Porto ', languages: ['pt', 'pt'] });

    expect(application).toMatchObject({ city: 'Porto', languages: ['pt'] });
  });

  it.each([
    ['a blank bio', { bio: ' \n' }],
    ['a bio over the limit', { bio: 'a'.repeat(MAX_HOST_BIO_LENGTH + 1) }],
    ['a NUL character', { bio: 'a\0b' }],
    ['no city', { city: '' }],
    ['no language', { languages: [] }],
    ['an unknown language', { languages: ['xx'] }],
  ])('answers 400 for %s', async (_description, fields) => {
    const user = await createUser(server);

    const response = await user.api
      .put('/me/host-application')
      .send({ ...HOST_PROFILE, ...fields });

    expect(response.status).toBe(400);
  });

  it('keeps a pending application off the profile', async () => {
    const applicant = await createApplicant();

    expect((await moderator.api.get(`/profiles/${applicant.id}`)).body).toMatchObject({
      host: null,
    });
  });

  it('returns a rejected application to pending', async () => {
    const applicant = await createApplicant(REJECTION);

    expect(await applyAsHost(applicant)).toMatchObject({
      status: 'pending',
      rejectionReason: null,
    });
  });

  it.each([
    [{ bio: 'A new bio' }, 'approved'],
    [{ city: 'LISBON' }, 'approved'],
    [{ city: 'Porto' }, 'pending'],
  ])('leaves a host who edits %o as %s', async (fields, expectedStatus) => {
    const host = await createApplicant(APPROVAL);

    expect((await applyAsHost(host, fields)).status).toBe(expectedStatus);
  });

  it('resets the status on withdrawal', async () => {
    const host = await createApplicant(APPROVAL);

    await host.api.delete('/me/host-application').expect(204);

    expect((await host.api.get('/me')).body).toMatchObject({ hostStatus: 'none' });
  });
});

describe('reviewing a host application', () => {
  it('publishes the host profile on approval', async () => {
    const host = await createApplicant(APPROVAL);

    const response = await moderator.api.get(`/profiles/${host.id}`);

    expect(response.body).toMatchObject({ isHost: true, host: HOST_PROFILE });
  });

  it('gives the applicant the reason for a rejection', async () => {
    const applicant = await createApplicant(REJECTION);

    expect((await applicant.api.get('/me/host-application')).body).toMatchObject(REJECTION);
  });

  it('accepts only one of two parallel decisions', async () => {
    const applicant = await createApplicant();

    const responses = await Promise.all(
      [APPROVAL, REJECTION].map((decision) => postHostDecision(moderator, applicant, decision)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([204, 404]);
  });

  it('answers 404 for a user who has not applied', async () => {
    const response = await postHostDecision(moderator, await createUser(server), APPROVAL);

    expect(response.status).toBe(404);
  });

  it("answers 403 to the applicant's own decision", async () => {
    const applicant = await createApplicant();

    expect((await postHostDecision(applicant, applicant, APPROVAL)).status).toBe(403);
  });

  it('pages the pending applications, oldest first', async () => {
    await createApplicant(APPROVAL);
    const firstApplicant = await createApplicant();
    server.clock.advanceTime(1000);
    const secondApplicant = await createApplicant();

    const firstPage = await getApplicationPage({ limit: 1 });
    const secondPage = await getApplicationPage({ limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ applicant: { id: firstApplicant.id } }] },
      { items: [{ applicant: { id: secondApplicant.id } }], nextCursor: null },
    ]);
  });
});
