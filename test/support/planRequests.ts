import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import {
  folderSchema,
  planSchema,
  type ContentEdit,
  type CustomPlace,
  type Folder,
  type NewPlan,
  type NewStop,
  type Plan,
} from '@wayfinch/common';
import type { TestApi } from './createTestServer.ts';
import { createUser, type TestUser } from './createUser.ts';

export function createCatalogStops(
  destinationSlug: string,
  placeSlugs: string[],
  fields: Partial<NewStop> = {},
): NewStop[] {
  return placeSlugs.map((placeSlug) =>
    createNewStop({ placeId: getCatalogPlaceId(destinationSlug, placeSlug), ...fields }),
  );
}

/** Returns a stop at Belém Tower, unless `fields` names another place. */
export function createNewStop(fields: Partial<NewStop> = {}): NewStop {
  return { id: randomUUID(), placeId: getCatalogPlaceId('lisbon', 'belem-tower'), ...fields };
}

export function createCustomPlace(fields: Partial<CustomPlace> = {}): CustomPlace {
  return {
    id: randomUUID(),
    name: 'Our apartment',
    lat: 38.6916,
    lng: -9.216,
    category: 'monument',
    type: 'pin',
    durationMinutes: 30,
    ...fields,
  };
}

export async function postPlan(
  user: TestUser,
  plan: Partial<NewPlan> & { customPlaces?: CustomPlace[] } = {},
): Promise<Plan> {
  const body = { id: randomUUID(), title: '2 days in Lisbon', ...plan };
  return planSchema.parse((await user.api.post('/plans').send(body).expect(200)).body);
}

export async function fetchPlan(user: TestUser, planId: string): Promise<Plan> {
  return planSchema.parse((await user.api.get(`/plans/${planId}`).expect(200)).body);
}

/** Sends `edit` with the current version of the plan. */
export async function postEdit(user: TestUser, planId: string, edit: ContentEdit) {
  const { version } = await fetchPlan(user, planId);
  return user.api.post(`/plans/${planId}/edits`).send({ version, edit });
}

export async function postFolder(user: TestUser, name = 'Iberia with Kai'): Promise<Folder> {
  const response = await user.api.post('/folders').send({ id: randomUUID(), name }).expect(200);
  return folderSchema.parse(response.body);
}

export function postJoin(user: TestUser, { inviteCode }: Pick<Folder, 'inviteCode'>) {
  return user.api.post('/folders/join').send({ inviteCode });
}

/** Creates a plan of Ana in her folder, of which Kai is an editor. `stop` is its first stop. */
export async function createSharedPlan(server: TestApi, fields: Partial<NewPlan> = {}) {
  const owner = await createUser(server, { displayName: 'Ana' });
  const editor = await createUser(server, { displayName: 'Kai' });
  const folder = await postFolder(owner);
  await postJoin(editor, folder).expect(200);
  const stop = createNewStop();
  const stops = [stop, ...(fields.stops ?? [])];
  const plan = await postPlan(owner, { ...fields, folderId: folder.id, stops });
  return { owner, editor, folder, plan, stop };
}
