import { replaceSponsoredItems } from '@wayfinch/backend/src/services/sponsorship/sponsorship.service.ts';
import { reportedImageSchema } from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { createChat } from '../../support/createChat.ts';
import { createUser } from '../../support/createUser.ts';
import {
  casePageSchema,
  clearModerationQueues,
  decideFirstCase,
  getFirstCase,
  listCases,
  postCaseDecision,
  postReport,
  reportAsNewUsers,
} from '../../support/moderationRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createAuthorContent } from './authorContent.ts';

const server = await setUpTestServer();
const moderator = await createUser(server, { isModerator: true });
const reader = await createUser(server);

beforeEach(() => clearModerationQueues(server));

describe('the moderation queue', () => {
  async function reportNewProfile(displayName: string): Promise<void> {
    const { id } = await createUser(server, { displayName });
    await postReport(reader, { targetType: 'profile', targetId: id }).expect(204);
    server.clock.advanceTime(1000);
  }

  async function getCasePage(query: object) {
    return casePageSchema.parse((await moderator.api.get('/moderation/cases').query(query)).body);
  }

  it.each(['counts', 'cases', 'host-applications'])(
    'answers 403 to a traveler for /moderation/%s',
    async (resource) => {
      expect((await reader.api.get(`/moderation/${resource}`)).status).toBe(403);
    },
  );

  it('pages the cases, oldest first', async () => {
    await reportNewProfile('First');
    await reportNewProfile('Second');

    const firstPage = await getCasePage({ limit: 1 });
    const secondPage = await getCasePage({ limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ content: { paragraphs: ['First'] } }] },
      { items: [{ content: { paragraphs: ['Second'] } }], nextCursor: null },
    ]);
  });

  it('accepts only one of two parallel decisions', async () => {
    await reportNewProfile('Kai');
    const { id } = await getFirstCase(moderator);

    const responses = await Promise.all([
      postCaseDecision(moderator, id, 'keep'),
      postCaseDecision(moderator, id, 'remove'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 404]);
  });

  it.each(['post', 'profile'] as const)('serves the hidden image of a %s', async (targetType) => {
    await reportAsNewUsers(server, (await createAuthorContent(server)).targets[targetType]);
    const { id, content } = await getFirstCase(moderator);

    const response = await moderator.api.get(
      `/moderation/cases/${id}/images/${content.imageIds[0]}`,
    );

    expect(reportedImageSchema.parse(response.body).dataUrl).toMatch(/^data:image\/jpeg;base64,./);
  });

  it('answers 404 for an image outside the case', async () => {
    const { targets, photoId } = await createAuthorContent(server);
    await postReport(reader, targets.comment);
    const { id } = await getFirstCase(moderator);

    expect((await moderator.api.get(`/moderation/cases/${id}/images/${photoId}`)).status).toBe(404);
  });
});

describe('a reported reply', () => {
  async function createReportedReply() {
    const chat = await createChat(await createUser(server));
    const reply = await chat.getReply('A private request');
    const target = { targetType: 'message', targetId: reply.id } as const;
    await postReport(chat.user, target).expect(204);
    return { chat, reply, target };
  }

  it('is shown with every suggestion', async () => {
    const { reply } = await createReportedReply();

    const [text, ...placeTexts] = (await getFirstCase(moderator)).content.paragraphs;

    expect([text, ...placeTexts.map((placeText) => placeText.split('\n')[0])]).toEqual(
      expect.arrayContaining([reply.text, ...reply.suggestions.map(({ name }) => name)]),
    );
  });

  it('reveals nothing else of the chat or its user', async () => {
    const { chat } = await createReportedReply();

    const caseJson = JSON.stringify(await getFirstCase(moderator));

    expect(caseJson).not.toMatch(new RegExp(`A private request|${chat.user.id}`));
  });

  it('is replaced with a note once removed', async () => {
    const { chat, reply } = await createReportedReply();

    await decideFirstCase(moderator, 'remove');

    expect((await chat.listMessages()).find(({ id }) => id === reply.id)).toMatchObject({
      text: 'A moderator removed this reply after your report.',
      suggestions: [],
    });
  });

  it('leaves the queue with its thread', async () => {
    const { chat } = await createReportedReply();

    await chat.user.api.delete(chat.path);

    expect(await listCases(moderator)).toEqual([]);
  });

  it('answers 404 to a report by another user', async () => {
    const { target } = await createReportedReply();

    expect((await postReport(reader, target)).status).toBe(404);
  });
});

describe('a reported ad', () => {
  const adFields = { advertiserName: 'Tours', title: 'A tour', url: 'https://tours.example' };

  function loadAd(id: string): Promise<void> {
    const file = { partners: [], ads: [{ ...adFields, id }] };
    return replaceSponsoredItems(server.dependencies.database, file);
  }

  async function createReportedAd(id: string, reporterCount: number): Promise<void> {
    await loadAd(id);
    await reportAsNewUsers(server, { targetType: 'ad', targetId: id }, reporterCount);
  }

  it('is shown with its link', async () => {
    await createReportedAd('shown', 1);

    expect((await getFirstCase(moderator)).content).toMatchObject({
      context: adFields.advertiserName,
      paragraphs: [adFields.title, adFields.url],
    });
  });

  it('stays hidden when the operator reloads it', async () => {
    await createReportedAd('reloaded', 3);

    await loadAd('reloaded');

    expect((await reader.api.get('/ads')).body).toMatchObject({ items: [] });
  });

  it.each([
    ['keep', 3, [{ id: 'keep' }]],
    ['remove', 1, []],
  ] as const)('follows the decision "%s"', async (action, reporterCount, expectedAds) => {
    await createReportedAd(action, reporterCount);

    await decideFirstCase(moderator, action);

    expect((await reader.api.get('/ads')).body).toMatchObject({ items: expectedAds });
  });
});
