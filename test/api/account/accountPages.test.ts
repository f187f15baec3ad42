import { MAX_SIGN_IN_ATTEMPTS } from '@wayfinch/common';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createEmailAddress, createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { readSignInCode } from '../../support/readSignInCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer({ environment: { CONTACT_EMAIL: 'help@wayfinch.example' } });
const browser = supertest(server.url);

function submitEmail(email: string) {
  return browser.post('/delete-account/codes').type('form').send({ email });
}

function submitCode(email: string, code: string) {
  return browser.post('/delete-account').type('form').send({ email, code });
}

async function deleteByEmail(email: string) {
  await submitEmail(email).expect(200);
  return submitCode(email, readSignInCode(server.inbox, email)).expect(200);
}

describe.each(['/privacy', '/terms', '/delete-account'])('GET %s', (path) => {
  it('has no script', async () => {
    expect((await browser.get(path).expect(200)).text).not.toContain('<script');
  });

  it('shows no locale key', async () => {
    expect((await browser.get(path)).text).not.toMatch(/(privacy|terms|accountDeletion)\.\w/);
  });

  it("prefers the app's language to the browser's", async () => {
    const response = await browser.get(path).query({ language: 'pt' }).set('Accept-Language', 'es');

    expect(response.text).toContain('<html lang="pt">');
  });
});

it.each(['/privacy', '/terms'])('names the contact address on %s', async (path) => {
  expect((await browser.get(path)).text).toContain('help@wayfinch.example');
});

describe('the deletion page', () => {
  it('deletes the account for the emailed code', async () => {
    const user = await createUser(server);

    await deleteByEmail(user.email);

    expect(getErrorCode(await user.api.get('/me'))).toBe('ACCOUNT_DELETED');
  });

  it('accepts input as people type it', async () => {
    const { email } = await createUser(server);
    const typedEmail = ` ${email.toUpperCase()} `;
    await submitEmail(typedEmail);
    const typedCode = readSignInCode(server.inbox, email).replace(/^.../, '$& ');

    expect((await submitCode(typedEmail, typedCode)).text).toContain('Your account is deleted');
  });

  it('says in the email what the code is for', async () => {
    const { email } = await createUser(server);

    await submitEmail(email);

    expect(server.inbox.listEmails(email)[0]?.subject).toContain('delete your Wayfinch account');
  });

  it('keeps the account after a wrong code', async () => {
    const user = await createUser(server);
    await submitEmail(user.email);

    await submitCode(user.email, '12345').expect(401, /Wrong or expired code/);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const { email } = await createUser(server);
    await submitEmail(email);
    await Promise.all(Array.from({ length: MAX_SIGN_IN_ATTEMPTS }, () => submitCode(email, '1')));

    expect((await submitCode(email, readSignInCode(server.inbox, email))).status).toBe(401);
  });

  it('asks for the code again when the email is submitted twice', async () => {
    const { email } = await createUser(server);
    await submitEmail(email);

    expect((await submitEmail(email).expect(200)).text).toContain('Check your email');
  });

  it('does not reveal whether an email has an account', async () => {
    const getPage = async (email: string) => (await submitEmail(email)).text.replaceAll(email, '');
    const { email } = await createUser(server);

    expect(await getPage(createEmailAddress())).toBe(await getPage(email));
  });

  it('creates no account for an unknown email', async () => {
    const email = createEmailAddress();

    await deleteByEmail(email);

    const users = server.dependencies.database.selectFrom('users').where('email', '=', email);
    expect(await users.select('id').execute()).toEqual([]);
  });

  it('says when the confirmed email has no account', async () => {
    expect((await deleteByEmail(createEmailAddress())).text).toContain(
      'There is nothing to delete',
    );
  });

  it('shows markup in a name as text', async () => {
    const { email } = await createUser(server, { displayName: '<b>Ana</b>' });

    const { text } = await deleteByEmail(email);

    expect(text).toContain('&lt;b&gt;Ana&lt;/b&gt;');
    expect(text).not.toContain('<b>');
  });

  it('shows markup in a mistyped email as text', async () => {
    expect((await submitEmail('"><b>ana')).text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });

  it.each([
    ['/delete-account/codes', ''],
    ['/delete-account/codes', 'email=a%00@example.com'],
    ['/delete-account/codes', 'email=a@example.com&email=b@example.com'],
    ['/delete-account', 'email=a@example.com'],
  ])('answers POST %s with body "%s" with the form and an error', async (path, body) => {
    const response = await browser.post(path).type('form').send(body).expect(400);

    expect(response.text).toContain('role="alert"');
  });
});
