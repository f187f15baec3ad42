import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import {
  clearModerationQueues,
  decideFirstCase,
  getFirstCase,
  listCases,
  postReport,
  reportAsNewUsers,
} from '../../support/moderationRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createAuthorContent, listUnavailableParts } from './authorContent.ts';

const server = await setUpTestServer();
const moderator = await createUser(server, { isModerator: true });
const reader = await createUser(server);

beforeEach(() => clearModerationQueues(server));

describe.each([
  ['post', ['post', 'feedEntry', 'placePhoto', 'photoUrl']],
  ['comment', ['comment']],
  ['profile', ['post', 'feedEntry', 'comment', 'profile', 'placePhoto', 'photoUrl', 'avatarUrl']],
] as const)('a reported %s', (targetType, expectedParts) => {
  async function createReportedContent(reporterCount: number) {
    const content = await createAuthorContent(server);
    const target = content.targets[targetType];
    return { content, target, reporters: await reportAsNewUsers(server, target, reporterCount) };
  }

  it('stays visible after two reporters', async () => {
    const { content } = await createReportedContent(2);

    expect(await listUnavailableParts(reader, content)).toEqual([]);
  });

  it('is hidden by three parallel reporters', async () => {
    const { content } = await createReportedContent(3);

    expect(await listUnavailableParts(reader, content)).toEqual(expectedParts);
  });

  it('is visible again once kept', async () => {
    const { content } = await createReportedContent(3);

    await decideFirstCase(moderator, 'keep');

    expect(await listUnavailableParts(reader, content)).toEqual([]);
  });

  it('is unavailable once removed', async () => {
    const { content } = await createReportedContent(1);

    await decideFirstCase(moderator, 'remove');

    expect(await listUnavailableParts(reader, content)).toEqual(expectedParts);
  });

  it("leaves the queue with its author's account", async () => {
    const { content } = await createReportedContent(1);

    await content.author.api.delete('/me').expect(204);

    expect((await moderator.api.get('/moderation/counts')).body).toMatchObject({ caseCount: 0 });
  });
});

describe('counting reporters', () => {
  async function createReportedProfile(reporterCount: number) {
    const user = await createUser(server);
    const target = { targetType: 'profile', targetId: user.id } as const;
    const reporters = await reportAsNewUsers(server, target, reporterCount);
    const isVisible = async () => (await reader.api.get(`/profiles/${user.id}`)).ok;
    return { target, reporters, isVisible };
  }

  it('counts repeated reports by one user once', async () => {
    const { target, isVisible } = await createReportedProfile(1);

    await Promise.all([1, 2, 3].map(() => postReport(reader, target).expect(204)));

    expect(await isVisible()).toBe(true);
  });

  it('records ten parallel reports in one case', async () => {
    await createReportedProfile(10);

    expect(await listCases(moderator)).toMatchObject([{ reasonCounts: [{ reportCount: 10 }] }]);
  });

  it('ignores the earlier reporters after "keep"', async () => {
    const { target, reporters, isVisible } = await createReportedProfile(3);
    await decideFirstCase(moderator, 'keep');

    await Promise.all(reporters.map((reporter) => postReport(reporter, target).expect(204)));

    expect(await isVisible()).toBe(true);
  });

  it.each([
    [2, false],
    [3, true],
  ])('reopens a kept case for %i new reporters with isHidden %s', async (count, isHidden) => {
    const { target } = await createReportedProfile(3);
    await decideFirstCase(moderator, 'keep');

    await reportAsNewUsers(server, target, count);

    expect((await getFirstCase(moderator)).content.isHidden).toBe(isHidden);
  });

  it('does not reopen the case of a removed profile', async () => {
    const { target } = await createReportedProfile(1);
    await decideFirstCase(moderator, 'remove');

    await postReport(reader, target).expect(204);

    expect(await listCases(moderator)).toEqual([]);
  });

  it('keeps a hidden item in the queue after its reporters delete their accounts', async () => {
    const { reporters } = await createReportedProfile(3);

    for (const reporter of reporters) await reporter.api.delete('/me').expect(204);

    expect(await getFirstCase(moderator)).toMatchObject({ reasonCounts: [] });
  });
});

describe('POST /reports', () => {
  it('leaves the photo of a hidden post hidden when the profile is kept', async () => {
    const content = await createAuthorContent(server);
    await reportAsNewUsers(server, content.targets.profile);
    server.clock.advanceTime(1000);
    await reportAsNewUsers(server, content.targets.post);

    await decideFirstCase(moderator, 'keep');

    expect(await listUnavailableParts(reader, content)).toEqual([
      'post',
      'feedEntry',
      'placePhoto',
      'photoUrl',
    ]);
  });

  it.each(['post', 'comment', 'profile', 'message', 'ad'] as const)(
    'answers 404 for an unknown %s',
    async (targetType) => {
      expect((await postReport(reader, { targetType, targetId: randomUUID() })).status).toBe(404);
    },
  );

  it('answers 400 for a malformed id', async () => {
    expect((await postReport(reader, { targetType: 'post', targetId: '1' })).status).toBe(400);
  });

  it("answers 403 for the reporter's own content", async () => {
    const response = await postReport(reader, { targetType: 'profile', targetId: reader.id });

    expect(response.status).toBe(403);
  });
});
