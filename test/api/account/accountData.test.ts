import { AVATAR_EDGE_PX, userSchema } from '@wayfinch/common';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { connectSocket } from '../../support/connectSocket.ts';
import { createJpeg } from '../../support/createJpeg.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { createSharedPlan } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createActiveUser } from './createActiveUser.ts';
import { listUserColumns } from './scanDatabase.ts';

const server = await setUpTestServer();

const EXPORT_FIELD_BY_TABLE_NAME = {
  blocks: 'blockedUsers',
  comments: 'comments',
  folder_members: 'folders',
  folders: 'folders',
  follows: 'followedUsers',
  hidden_ads: 'hiddenAds',
  host_applications: 'hostApplications',
  images: 'photos',
  import_jobs: 'imports',
  plans: 'plans',
  post_likes: 'likedPosts',
  post_saves: 'savedPosts',
  posts: 'posts',
  reports: 'reports',
  scores: 'scores',
  sessions: 'sessions',
  stops: 'notesInOtherPlans',
  thread_turns: 'chatMessages',
  threads: 'chats',
  trip_preferences: 'tripPreferences',
  user_badges: 'badges',
  visited_stops: 'visitedStops',
  visits: 'visits',
};
/** Stored responses hold other members' notes, and cases come from other users' reports. */
const UNEXPORTED_TABLE_NAMES = ['idempotency_keys', 'moderation_cases'];

describe('GET /me/export', async () => {
  const { user, otherUser, userText, otherText } = await createActiveUser(server);
  const response = await user.api.get('/me/export').expect(200);

  it('accounts for every table that refers to users', async () => {
    const tableNames = (await listUserColumns(server)).map(({ tableName }) => tableName);

    expect(new Set(tableNames)).toEqual(
      new Set([...Object.keys(EXPORT_FIELD_BY_TABLE_NAME), ...UNEXPORTED_TABLE_NAMES]),
    );
  });

  it.each(Object.entries(EXPORT_FIELD_BY_TABLE_NAME))('lists %s as %s', (_tableName, field) => {
    expect(response.body).toHaveProperty([field, 0]);
  });

  it('holds the profile', () => {
    expect(response.body).toMatchObject({ profile: { email: user.email, homeCity: userText } });
  });

  it('holds the stops of a plan', () => {
    const expectedStop = { note: userText, place: { name: userText, lat: 38.71, lng: -9.14 } };
    const { plans } = z.object({ plans: z.array(z.looseObject({})) }).parse(response.body);

    expect(plans.find(({ title }) => title === userText)).toMatchObject({ stops: [expectedStop] });
  });

  it.each([
    ["another user's email", otherUser.email],
    ["another user's private text", otherText],
    ['the session token', user.token],
  ])('leaves out %s', (_description, text) => {
    expect(response.text).not.toContain(text);
  });

  it("has none of other users' rows for a new user", async () => {
    const newUser = await createUser(server);

    const userData = z.looseObject({}).parse((await newUser.api.get('/me/export')).body);

    const nonEmptyLists = Object.entries(userData).filter(
      ([, value]) => Array.isArray(value) && value.length > 0,
    );
    expect(nonEmptyLists).toEqual([['sessions', [expect.anything()]]]);
  });

  it('leaves out invite codes', async () => {
    const { editor, folder } = await createSharedPlan(server);

    expect((await editor.api.get('/me/export').expect(200)).text).not.toContain(folder.inviteCode);
  });

  it('refuses the sixth request in a minute', async () => {
    const { api } = await createUser(server);
    await Promise.all(Array.from({ length: 5 }, () => api.get('/me/export').expect(200)));

    expect(getErrorCode(await api.get('/me/export'))).toBe('RATE_LIMITED');
  });
});

describe('an avatar', () => {
  function putAvatar(user: TestUser, image: Buffer) {
    return user.api.put('/me/avatar').attach('image', image, 'avatar.jpg');
  }

  async function uploadAvatar(user: TestUser): Promise<string> {
    const response = await putAvatar(user, await createJpeg(900, 900)).expect(200);
    return z.object({ avatarUrl: z.string() }).parse(response.body).avatarUrl;
  }

  function listImageRows(user: TestUser) {
    const { database } = server.dependencies;
    return database.selectFrom('images').select('id').where('ownerId', '=', user.id).execute();
  }

  it('is served resized', async () => {
    const avatarUrl = await uploadAvatar(await createUser(server));

    const response = await supertest(server.url).get(avatarUrl);

    const { width } = await sharp(z.instanceof(Buffer).parse(response.body)).metadata();
    expect(width).toBe(AVATAR_EDGE_PX);
  });

  it('leaves one image after parallel replacements', async () => {
    const user = await createUser(server);

    await Promise.all([uploadAvatar(user), uploadAvatar(user), uploadAvatar(user)]);

    expect(await listImageRows(user)).toHaveLength(1);
  });

  it('leaves no image after its removal', async () => {
    const user = await createUser(server);
    await uploadAvatar(user);

    await user.api.delete('/me/avatar').expect(200);

    expect(await listImageRows(user)).toEqual([]);
  });

  it('stays when its replacement is not an image', async () => {
    const user = await createUser(server);
    const avatarUrl = await uploadAvatar(user);

    await putAvatar(user, Buffer.from('Boarding pass')).expect(422);

    expect(userSchema.parse((await user.api.get('/me')).body).avatarUrl).toBe(avatarUrl);
  });

  it('is not served while the profile is hidden', async () => {
    const avatarUrl = await uploadAvatar(await createUser(server, { isProfileHidden: true }));

    expect((await supertest(server.url).get(avatarUrl)).status).toBe(404);
  });
});

it("announces a new name to the user's folders", async () => {
  const { owner, editor, folder } = await createSharedPlan(server);
  const socket = await connectSocket(server, editor.token);
  const update = new Promise((resolve) => socket.once('folder:updated', resolve));

  await owner.api.patch('/me').send({ displayName: 'Ana Sofia' });

  expect(await update).toEqual({ folderId: folder.id });
});
