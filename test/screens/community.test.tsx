import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createPrivatePlace,
  createSharedRoute,
  MAX_POST_LENGTH,
  type User,
} from '@wayfinch/common';
import { RefreshControl } from 'react-native';
import { createPost } from '../inMemoryServer/community.routes.ts';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../inMemoryServer/createInMemoryServer.ts';
import { BELEM_TOWER } from '../inMemoryServer/placeFixtures.ts';
import { deferRoute, failRoute, SERVER_ERROR_TEXT, serveTwoPages } from './support/serverSetup';
import { pressLabel, pressText, typeText } from './support/userActions';
import { createTabRoute, renderApp, type RenderAppOptions } from './support/renderApp';

const INES = { id: randomUUID(), displayName: 'Ines', avatarUrl: null, isHost: true };
const RAVI = { id: randomUUID(), displayName: 'Ravi', avatarUrl: null, isHost: false };
const TIP_TEXT = 'Go <b>early</b> & skip the queue';
const ROUTE_TITLE = 'By the river';
const PIN = createPrivatePlace({
  ...BELEM_TOWER,
  id: randomUUID(),
  name: 'Our flat',
  origin: 'custom',
});

/** The user has one plan. The feed has a tip by Ravi, then a route by Ines. */
function createServerWithPosts(userFields: Partial<User> = {}): InMemoryServer {
  const server = createInMemoryServer({
    displayName: 'Ana',
    hasAcceptedTerms: true,
    ...userFields,
  });
  const stops = [BELEM_TOWER, PIN].map((place) => ({ id: randomUUID(), placeId: place.id }));
  const plan = server.plans.createPlan(randomUUID(), { title: 'City break', stops }, [PIN]);
  const { overview: route, stops: planSnapshot } = createSharedRoute(plan, ROUTE_TITLE);
  server.community.posts = [
    createPost(RAVI, { text: TIP_TEXT, likes: 4 }),
    createPost(INES, { type: 'route', route, planSnapshot }),
  ];
  return server;
}

async function openCommunity(options: RenderAppOptions = {}) {
  const app = await renderApp({
    server: createServerWithPosts(),
    ...options,
    routes: [createTabRoute('Community')],
  });
  await screen.findByText(TIP_TEXT);
  return app;
}

async function writeTip(text: string, server = createServerWithPosts()) {
  const app = await openCommunity({ server });
  act(() => app.runtime.postDraftStore.getState().updateDraft({ place: BELEM_TOWER }));
  await pressLabel('New post');
  await typeText('Your tip', text);
  return app;
}

async function sendComment(text: string): Promise<void> {
  await pressText(TIP_TEXT);
  await typeText('Comment', text);
  await pressLabel('Send comment');
}

describe('the feed', () => {
  it.each(['Routes', 'Hosts'])('filters by %s', async (chipLabel) => {
    await openCommunity();

    await pressLabel(chipLabel);

    await screen.findByText(ROUTE_TITLE);
    expect(screen.queryByText(TIP_TEXT)).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    const server = createServerWithPosts();
    serveTwoPages(server, 'GET /posts', server.community.posts);
    await openCommunity({ server });

    await fireEventAsync(screen.getByText(TIP_TEXT), 'endReached');

    expect(await screen.findByText(ROUTE_TITLE)).toBeOnTheScreen();
  });

  it('shows a new post after a pull to refresh', async () => {
    const { server } = await openCommunity();
    server.community.posts.unshift(createPost(INES, { text: 'Just opened' }));

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Just opened')).toBeOnTheScreen();
  });

  it('counts a like before the API answers', async () => {
    const { server } = await openCommunity();
    deferRoute(server, 'PUT /posts/:id/like');

    await pressLabel('Like, 4 likes');

    expect(await screen.findByLabelText('Like, 5 likes')).toBeChecked();
  });

  it('reverts a like that fails', async () => {
    const { server } = await openCommunity();
    failRoute(server, 'PUT /posts/:id/like');

    await pressLabel('Like, 4 likes');

    await screen.findByText(SERVER_ERROR_TEXT);
    expect(await screen.findByLabelText('Like, 4 likes')).not.toBeChecked();
  });

  it('credits the author on a copied plan', async () => {
    await openCommunity();

    await pressLabel('Copy route');
    await pressText('View plan');

    expect(await screen.findByText('Route by Ines')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { setIsOnline } = await openCommunity();

    setIsOnline(false);

    await screen.findByText(/Community needs a connection/);
    expect(screen.getByLabelText('New post')).toBeDisabled();
    expect(screen.getByLabelText('Copy route')).toBeDisabled();
  });

  it('removes a post that its author deletes', async () => {
    await openCommunity({ server: createServerWithPosts({ id: RAVI.id }) });
    await pressLabel(/options.*Ravi/i);
    await pressText('Delete post');

    await pressLabel('Delete post');

    await waitFor(() => expect(screen.queryAllByText(TIP_TEXT).length).toBe(0));
  });
});

describe('a post', () => {
  it('lists a sent comment', async () => {
    await openCommunity();

    await sendComment('How early?');

    await screen.findByLabelText('1 comment');
    expect(await screen.findByText('How early?')).toBeOnTheScreen();
  });

  it('keeps a comment that fails to send', async () => {
    const { server } = await openCommunity();
    failRoute(server, 'POST /posts/:id/comments');

    await sendComment('How early?');

    await screen.findByText(SERVER_ERROR_TEXT);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('How early?');
  });

  it('keeps the text that is typed while a comment is being sent', async () => {
    const { server } = await openCommunity();
    const sendResponse = deferRoute(server, 'POST /posts/:id/comments');
    await sendComment('How early?');
    await typeText('Comment', 'How early? And where');

    sendResponse();

    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue('And where'));
  });

  it('shows earlier comments above the loaded ones', async () => {
    const { server } = await openCommunity();
    const [newer, older] = ['Comment 2', 'Comment 1'].map((text) => ({
      ...createPost(INES, { text }),
      postId: randomUUID(),
    }));
    serveTwoPages(server, 'GET /posts/:id/comments', [newer, older]);
    await pressText(TIP_TEXT);

    await pressText('Show earlier comments');

    await screen.findByText('Comment 1');
    expect(screen.getAllByText(/^Comment \d/)[0]).toHaveTextContent('Comment 1');
  });

  it('says when it was deleted', async () => {
    const { server } = await openCommunity();
    server.community.posts = [];

    await pressText(TIP_TEXT);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  it('posts once the terms are accepted', async () => {
    const { server } = await writeTip(
      'Bring a hat',
      createServerWithPosts({ hasAcceptedTerms: false }),
    );
    await pressLabel('Post');

    await pressLabel('Agree and post');

    await screen.findByText('Posted to Community');
    expect(server.community.posts[0]).toMatchObject({ text: 'Bring a hat', city: 'Lisbon' });
  });

  it('names the limit of a text that is too long', async () => {
    await writeTip('a'.repeat(MAX_POST_LENGTH + 1));

    await pressLabel('Post');

    expect(await screen.findByText('Use up to 2,000 characters.')).toBeOnTheScreen();
  });

  it('keeps the draft after a failed send', async () => {
    const { server } = await writeTip('Bring a hat');
    failRoute(server, 'POST /posts');

    await pressLabel('Post');

    await screen.findByText('Not posted. Your draft is saved.');
    expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('Bring a hat');
  });

  it('restores the draft after a restart', async () => {
    const { server, adapters } = await writeTip('Bring a hat');
    await screen.unmountAsync();

    await openCommunity({ server, adapters });
    await pressLabel('New post');

    expect(await screen.findByLabelText('Your tip')).toHaveDisplayValue('Bring a hat');
  });

  it("leaves the user's own pin out of the preview of a plan", async () => {
    await renderApp({ server: createServerWithPosts(), routes: [createTabRoute('Plans')] });
    await pressLabel('Options for City break');

    await pressText('Post to Community');

    await screen.findByText('1 private stop is left out');
    expect(screen.queryByText(PIN.name)).toBeNull();
  });
});
