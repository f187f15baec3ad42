import { sendModerationNotice } from '@wayfinch/backend/src/services/moderation/notice.service.ts';
import type { HostDecision, Language } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import {
  applyAsHost,
  clearModerationQueues,
  decideFirstCase,
  postHostDecision,
  postReport,
} from '../../support/moderationRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { waitUntil } from '../../support/waitUntil.ts';
import { createAuthorContent } from './authorContent.ts';

const APPROVAL: HostDecision = { status: 'approved' };

const server = await setUpTestServer();
const { mailer, logger, pool } = server.dependencies;
const moderator = await createUser(server, { isModerator: true });
const reporter = await createUser(server);

function waitForEmail({ email }: TestUser) {
  return waitUntil(() => server.inbox.listEmails(email)[0]);
}

async function listQueuedNotices({ id }: TestUser) {
  const { rows } = await pool.query<{ lastError: string | null }>(
    'SELECT last_error AS "lastError" FROM graphile_worker.jobs WHERE key LIKE $1',
    [`%${id}%`],
  );
  return rows;
}

async function createApplicant(language: Language = 'en'): Promise<TestUser> {
  const applicant = await createUser(server, { language });
  await applyAsHost(applicant);
  return applicant;
}

beforeEach(() => clearModerationQueues(server));

describe('the author of reported content', () => {
  it.each([
    ['post', 'Your Wayfinch post was removed'],
    ['comment', 'Your Wayfinch comment was removed'],
    ['profile', 'Your Wayfinch profile is hidden'],
  ] as const)('is told when a %s is removed', async (targetType, expectedSubject) => {
    const { author, targets } = await createAuthorContent(server);
    await postReport(reporter, targets[targetType]);

    await decideFirstCase(moderator, 'remove');

    expect((await waitForEmail(author)).subject).toBe(expectedSubject);
  });

  it('is told which text was removed', async () => {
    const { author, comment, targets } = await createAuthorContent(server);
    await postReport(reporter, targets.comment);

    await decideFirstCase(moderator, 'remove');

    expect((await waitForEmail(author)).text).toContain(`“${comment.text}”`);
  });

  it('is not told when it is kept', async () => {
    const { author, targets } = await createAuthorContent(server);
    await postReport(reporter, targets.post);

    await decideFirstCase(moderator, 'keep');

    const queuedNotices = await listQueuedNotices(author);
    expect([...queuedNotices, ...server.inbox.listEmails(author.email)]).toEqual([]);
  });
});

describe('a host applicant', () => {
  it.each([
    ['en', "You're now a local host on Wayfinch"],
    ['es', 'Ya eres anfitrión local en Wayfinch'],
    ['pt', 'Agora você é anfitrião local no Wayfinch'],
  ] as const)('is told of an approval in %s', async (language, expectedSubject) => {
    const applicant = await createApplicant(language);

    await postHostDecision(moderator, applicant, APPROVAL);

    expect((await waitForEmail(applicant)).subject).toBe(expectedSubject);
  });

  it('is told the reason for a rejection', async () => {
    const applicant = await createApplicant();

    await postHostDecision(moderator, applicant, {
      status: 'rejected',
      rejectionReason: 'notLocal',
    });

    expect((await waitForEmail(applicant)).text).toContain('No clear link to the city');
  });
});

describe('when SMTP fails', () => {
  function failEmails({ email }: TestUser) {
    vi.spyOn(logger, 'error').mockReturnValue(logger);
    return vi.spyOn(mailer, 'sendEmail').mockRejectedValue(new Error(`550 <${email}> refused`));
  }

  /** Resolves after the first attempt to send the notice has failed. */
  async function approveDuringOutage() {
    const applicant = await createApplicant();
    const sendEmail = failEmails(applicant);
    await postHostDecision(moderator, applicant, APPROVAL).expect(204);
    const errorText = await waitUntil(
      async () => (await listQueuedNotices(applicant))[0]?.lastError,
    );
    return { applicant, sendEmail, errorText };
  }

  it('the decision stands', async () => {
    const { applicant } = await approveDuringOutage();

    expect((await applicant.api.get('/me')).body).toMatchObject({ hostStatus: 'approved' });
  });

  it('the notice is sent once SMTP is back', async () => {
    const { applicant, sendEmail } = await approveDuringOutage();

    sendEmail.mockRestore();

    expect((await waitForEmail(applicant)).subject).toContain('local host');
  });

  it('the recorded error holds no email address', async () => {
    const { errorText } = await approveDuringOutage();

    expect(errorText).toContain('550 <[recipient]> refused');
  });

  it('the queued notice is deleted with the account', async () => {
    const { applicant } = await approveDuringOutage();

    await applicant.api.delete('/me').expect(204);

    expect(await listQueuedNotices(applicant)).toEqual([]);
  });

  it('the last attempt ends the task', async () => {
    const user = await createUser(server);
    failEmails(user);
    const notice = { userId: user.id, type: 'hostApproved' } as const;

    const task = sendModerationNotice(server.dependencies, notice, { isLastAttempt: true });

    await expect(task).resolves.toBeUndefined();
  });
});
