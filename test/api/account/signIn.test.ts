import {
  MAX_SIGN_IN_ATTEMPTS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  SIGN_IN_CODE_TTL_MINUTES,
  SIGN_IN_RESEND_INTERVAL_S,
  signInResponseSchema,
} from '@wayfinch/common';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createEmailAddress } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { readSignInCode } from '../../support/readSignInCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { database, mailer, logger } = server.dependencies;
const api = supertest(server.url);

const requestCode = (email: string) => api.post('/auth/codes').send({ email });
const submitCode = (email: string, code: string) =>
  api.post('/auth/sessions').send({ email, code });

async function receiveCode(email = createEmailAddress()) {
  await requestCode(email).expect(204);
  const code = readSignInCode(server.inbox, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitInParallel(email: string, code: string, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, () => submitCode(email, code)));
}

function failNextEmail(): void {
  vi.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));
  vi.spyOn(logger, 'error').mockReturnValue(logger);
}

describe('POST /auth/codes', () => {
  it('rejects a malformed address', async () => {
    expect(getErrorCode(await requestCode('ana@'))).toBe('INVALID_REQUEST');
  });

  it('sends one email for parallel requests', async () => {
    const email = createEmailAddress();

    await Promise.all([requestCode(email), requestCode(email), requestCode(email)]);

    expect(server.inbox.listEmails(email)).toHaveLength(1);
  });

  it('limits the codes per address per hour', async () => {
    const email = createEmailAddress();
    for (let sentCount = 0; sentCount < MAX_SIGN_IN_CODES_PER_HOUR; sentCount++) {
      await receiveCode(email);
      server.clock.advanceTime(SIGN_IN_RESEND_INTERVAL_S * 1000);
    }

    expect(getErrorCode(await requestCode(email))).toBe('SIGN_IN_LIMIT_REACHED');
  });

  it('reports an SMTP failure', async () => {
    failNextEmail();

    expect(getErrorCode(await requestCode(createEmailAddress()))).toBe('MAIL_UNAVAILABLE');
  });

  it('accepts an immediate retry after an SMTP failure', async () => {
    const email = createEmailAddress();
    failNextEmail();
    await requestCode(email);

    expect((await requestCode(email)).status).toBe(204);
  });
});

describe('POST /auth/sessions', () => {
  it('creates an account with an empty profile', async () => {
    const { email, code } = await receiveCode();

    const response = await submitCode(email, code);

    expect(response.body).toMatchObject({ user: { email, displayName: '', xp: 0, level: 1 } });
  });

  it.each([
    ['upper case', (email: string) => email.toUpperCase()],
    ['stray spaces', (email: string) => ` ${email.replace('@', ' @')}\u00a0`],
  ])('ignores %s in the address', async (_label, retypeEmail) => {
    const { email, code } = await receiveCode();

    const response = await submitCode(retypeEmail(email), code);

    expect(response.body).toMatchObject({ user: { email } });
  });

  it('rejects a wrong code', async () => {
    const { email, wrongCode } = await receiveCode();

    expect(getErrorCode(await submitCode(email, wrongCode))).toBe('INVALID_SIGN_IN_CODE');
  });

  it.each([
    [SIGN_IN_CODE_TTL_MINUTES * 60 - 1, 200],
    [SIGN_IN_CODE_TTL_MINUTES * 60, 401],
  ])('answers a code that is %i s old with %i', async (ageS, expectedStatus) => {
    const { email, code } = await receiveCode();
    server.clock.advanceTime(ageS * 1000);

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [MAX_SIGN_IN_ATTEMPTS - 1, 200],
    [MAX_SIGN_IN_ATTEMPTS, 401],
  ])(
    'answers the right code after %i parallel wrong attempts with %i',
    async (attemptCount, expectedStatus) => {
      const { email, code, wrongCode } = await receiveCode();
      await submitInParallel(email, wrongCode, attemptCount);

      expect((await submitCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('accepts a code once under parallel requests', async () => {
    const { email, code } = await receiveCode();

    const responses = await submitInParallel(email, code, 4);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('stores no code in plain text', async () => {
    const { email, code } = await receiveCode();

    const row = await database
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect(Object.values(row).join()).not.toContain(code);
  });

  it('stores no token in plain text', async () => {
    const { email, code } = await receiveCode();
    const { token, user } = signInResponseSchema.parse((await submitCode(email, code)).body);

    const row = await database
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();

    expect(Object.values(row).join()).not.toContain(token);
  });
});
