import { signInResponseSchema } from '@wayfinch/common';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createEmailAddress } from '../../support/createUser.ts';
import { readSignInCode } from '../../support/readSignInCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

function createClient(languageTag: string) {
  return supertest.agent(server.url).set('Accept-Language', languageTag);
}

it.each([
  ['es-MX', 'es tu código de Wayfinch'],
  ['pt-BR', 'é o seu código do Wayfinch'],
  ['de-DE', 'is your Wayfinch code'],
])('for %s, the subject of the sign-in email says "%s"', async (languageTag, expectedText) => {
  const email = createEmailAddress();

  await createClient(languageTag).post('/auth/codes').send({ email });

  expect(server.inbox.listEmails(email)[0]?.subject).toContain(expectedText);
});

it('gives a new account the language of its sign-in request', async () => {
  const client = createClient('pt-BR');
  const email = createEmailAddress();
  await client.post('/auth/codes').send({ email });
  const code = readSignInCode(server.inbox, email);

  const response = await client.post('/auth/sessions').send({ email, code });

  expect(signInResponseSchema.parse(response.body).user.language).toBe('pt');
});

it.each([
  ['/privacy', 'es', 'Qué guardamos'],
  ['/terms', 'pt', 'Regras da comunidade'],
])('serves %s in %s', async (path, languageTag, expectedText) => {
  expect((await createClient(languageTag).get(path)).text).toContain(expectedText);
});
