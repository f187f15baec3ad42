import { passportSchema } from '@wayfinch/common';
import { expect, it } from 'vitest';
import type { TestUser } from '../../support/createUser.ts';
import { createSharedPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { getPlaceByName, recordVisit } from './visitTestHelpers.ts';

const server = await setUpTestServer();

async function listStampNames({ api }: TestUser): Promise<string[]> {
  const { stamps } = passportSchema.parse((await api.get('/passport')).body);
  return stamps.map((stamp) => stamp.name);
}

it('gives the stamp only to the member who reached the stop', async () => {
  const { owner, editor } = await createSharedPlan(server);

  await recordVisit(editor, await getPlaceByName(server, 'Belém Tower'));

  expect(await listStampNames(editor)).toEqual(['Belém Tower']);
  expect(await listStampNames(owner)).toEqual([]);
});
