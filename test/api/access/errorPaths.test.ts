import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createChat } from '../../support/createChat.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { postRecommendation } from '../../support/postRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createEmailBody, createPlanBody, POSITION } from './requestInputs.ts';
import { setUpLogCheck } from './setUpLogCheck.ts';

const { logger, getLogText } = setUpLogCheck();
const server = await setUpTestServer({ logger });
const { aiClient, database, mailer } = server.dependencies;

/** Runs the PL/pgSQL `statement` before each insert into `table`, until the test ends. */
async function addInsertTrigger(table: string, statement: string): Promise<void> {
  const definition = `
    CREATE FUNCTION test_trigger() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN ${statement}; RETURN NEW; END $$;
    CREATE TRIGGER test_trigger BEFORE INSERT ON ${table}
      FOR EACH ROW EXECUTE FUNCTION test_trigger()`;
  await sql.raw(definition).execute(database);
  onTestFinished(async () => {
    await sql`DROP FUNCTION test_trigger CASCADE`.execute(database);
  });
}

describe('the log of a failure', () => {
  it.each(['recipient', 'code'])('omits the %s that an SMTP error quotes', async (name) => {
    vi.spyOn(mailer, 'sendEmail').mockImplementation(({ to, subject }) =>
      Promise.reject(new Error(`550 <${to}> rejected: ${subject}`)),
    );

    await supertest(server.url).post('/auth/codes').send(createEmailBody()).expect(503);

    expect(getLogText()).toContain(`[${name}]`);
  });

  it('omits the row that a PostgreSQL error quotes', async () => {
    const { api } = await createUser(server);
    await addInsertTrigger('places', 'NEW.name := NULL');

    await api.post('/plans').send(createPlanBody({})).expect(500);

    expect(getLogText()).toContain('violates not-null constraint');
    expect(getLogText()).not.toContain(String(POSITION.lat));
  });

  it('omits the location of a message whose reply fails', async () => {
    const chat = await createChat(await createUser(server));
    vi.spyOn(aiClient, 'parseTripRequest').mockRejectedValue(
      Object.assign(new Error('Model call failed'), { request: POSITION }),
    );

    await chat.postMessage({ location: POSITION });

    expect(getLogText()).toContain('Model call failed');
    expect(getLogText()).not.toContain(String(POSITION.lat));
  });
});

describe('a conflict with a concurrent transaction', () => {
  it.each([
    ['a deleted parent row', 'NOT_FOUND', 'DELETE FROM posts WHERE id = NEW.post_id'],
    ['a deadlock', 'DATABASE_UNAVAILABLE', 'RAISE deadlock_detected'],
  ])('reports %s as %s', async (_label, expectedCode, statement) => {
    const user = await createUser(server);
    const post = await postRecommendation(user);
    const comment = { id: randomUUID(), text: 'Thanks' };
    await addInsertTrigger('comments', statement);

    const response = await user.api.post(`/posts/${post.id}/comments`).send(comment);

    expect(getErrorCode(response)).toBe(expectedCode);
  });
});
