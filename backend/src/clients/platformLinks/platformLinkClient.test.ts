import { createServer, type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { getPostLink } from '@wayfinch/common';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../config/logger.ts';
import { listenOnPort } from '../../startServer.ts';
import { MAX_RESPONSE_BYTES } from './download.ts';
import { createPlatformLinkClient } from './platformLinkClient.ts';

const TIKTOK_URL = 'https://www.tiktok.com/@joao/video/42';
const INSTAGRAM_URL = 'https://www.instagram.com/p/C9kLm2/';
const YOUTUBE_URL = 'https://www.youtube.com/watch?v=Zx9_Qw-41pL';
const TIKTOK_OEMBED = 'www.tiktok.com/oembed';
const INSTAGRAM_PAGE = 'www.instagram.com/p/C9kLm2/';
const YOUTUBE_OEMBED = 'www.youtube.com/oembed';

type Handler = (response: ServerResponse) => unknown;

/** Keyed by the platform's host and path. */
const handlers = new Map<string, Handler>();
const requestedUrls: URL[] = [];

function sendStatus(status: number): Handler {
  return (response) => response.writeHead(status).end('Not JSON');
}

function sendJson(body: object): Handler {
  return (response) => response.end(JSON.stringify(body));
}

function sendPage(description: string): Handler {
  return (response) => response.end(`<meta property="og:description" content="${description}">`);
}

function sendRedirect(location: string): Handler {
  return (response) => response.writeHead(302, { location }).end();
}

const server = createServer(({ url = '' }, response) => {
  const handleRequest = handlers.get(url.slice(1)) ?? sendStatus(404);
  handleRequest(response);
});
const loopbackUrl = `http://127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`;

/** Sends the request for any host to the loopback server. */
function fetchFromLoopback(url: URL, init: RequestInit): Promise<Response> {
  requestedUrls.push(url);
  // With any other mode, fetch itself would follow a redirect away from the loopback server.
  expect(init.redirect).toBe('manual');
  return fetch(`${loopbackUrl}/${url.host}${url.pathname}`, init);
}

function fetchPost(url: string, timeoutMs?: number) {
  const logger = createLogger('error');
  const client = createPlatformLinkClient({ fetch: fetchFromLoopback, logger, timeoutMs });
  return client.fetchPost(getPostLink(url), new AbortController().signal);
}

beforeEach(() => {
  handlers.clear();
  requestedUrls.length = 0;
});

afterAll(() => {
  server.close().closeAllConnections();
});

describe('TikTok', () => {
  it('returns the oEmbed title as the caption', async () => {
    handlers.set(TIKTOK_OEMBED, sendJson({ title: 'Porto in a day' }));

    expect(await fetchPost(TIKTOK_URL)).toEqual({
      title: null,
      caption: 'Porto in a day',
      cover: null,
    });
  });

  it('requests oEmbed with the video URL behind a short link', async () => {
    handlers.set('vm.tiktok.com/ZNd4/', sendRedirect(`${TIKTOK_URL}?_r=1`));
    handlers.set(TIKTOK_OEMBED, sendJson({ title: 'Porto in a day' }));

    await fetchPost('https://vm.tiktok.com/ZNd4/');

    expect(requestedUrls.at(-1)?.searchParams.get('url')).toBe(TIKTOK_URL);
  });

  it('reports a short link to the home page as unavailable', async () => {
    handlers.set('vm.tiktok.com/ZNd4/', sendRedirect('https://www.tiktok.com/'));
    handlers.set('www.tiktok.com/', sendPage('Home'));

    await expect(fetchPost('vm.tiktok.com/ZNd4')).rejects.toHaveProperty(
      'code',
      'POST_UNAVAILABLE',
    );
  });
});

describe('Instagram', () => {
  it('returns the caption without the like and comment counts', async () => {
    handlers.set(
      INSTAGRAM_PAGE,
      sendPage('9 likes, 2 comments - joao on May 3, 2027: &quot;Caf&#xe9; &amp; port&quot;. '),
    );

    expect((await fetchPost(INSTAGRAM_URL)).caption).toBe('Café & port');
  });

  it('reports a login redirect as blocked', async () => {
    handlers.set(INSTAGRAM_PAGE, sendRedirect('/accounts/login/?next=/p/C9kLm2/'));
    handlers.set('www.instagram.com/accounts/login/', sendPage('Log in to see photos'));

    await expect(fetchPost(INSTAGRAM_URL)).rejects.toHaveProperty('code', 'POST_BLOCKED');
  });
});

describe('YouTube', () => {
  it('combines the oEmbed title with the description of the page', async () => {
    handlers.set(YOUTUBE_OEMBED, sendJson({ title: 'Rome' }));
    handlers.set('www.youtube.com/watch', sendPage('0:10 Colosseum'));

    expect(await fetchPost(YOUTUBE_URL)).toMatchObject({
      title: 'Rome',
      caption: '0:10 Colosseum',
    });
  });

  it('returns the title when the page redirects to a consent form', async () => {
    handlers.set(YOUTUBE_OEMBED, sendJson({ title: 'Rome' }));
    handlers.set('www.youtube.com/watch', sendRedirect('https://consent.youtube.com/m'));

    expect(await fetchPost(YOUTUBE_URL)).toMatchObject({ title: 'Rome', caption: null });
  });

  it('downloads the cover', async () => {
    handlers.set(YOUTUBE_OEMBED, sendJson({ thumbnail_url: 'https://i.ytimg.com/cover.jpg' }));
    handlers.set('i.ytimg.com/cover.jpg', (response) => response.end('cover bytes'));

    expect((await fetchPost(YOUTUBE_URL)).cover?.toString()).toBe('cover bytes');
  });
});

describe('failures', () => {
  it.each([
    [400, TIKTOK_OEMBED, 'POST_UNAVAILABLE', TIKTOK_URL],
    [200, TIKTOK_OEMBED, 'POST_BLOCKED', TIKTOK_URL],
    [503, TIKTOK_OEMBED, 'PLATFORM_UNREACHABLE', TIKTOK_URL],
    [401, YOUTUBE_OEMBED, 'POST_UNAVAILABLE', YOUTUBE_URL],
    [403, YOUTUBE_OEMBED, 'POST_UNAVAILABLE', YOUTUBE_URL],
    [404, INSTAGRAM_PAGE, 'POST_UNAVAILABLE', INSTAGRAM_URL],
    [429, INSTAGRAM_PAGE, 'POST_BLOCKED', INSTAGRAM_URL],
  ])('maps a plain-text %i from %s to %s', async (status, route, expectedCode, url) => {
    handlers.set(route, sendStatus(status));

    await expect(fetchPost(url)).rejects.toHaveProperty('code', expectedCode);
  });
});

describe('limits', () => {
  it.each([
    ['another host', 'https://www.instagram.com.example/p/C9kLm2/'],
    ['plain HTTP', 'http://www.instagram.com/p/C9kLm2/'],
    ['another port', 'https://www.instagram.com:8443/p/C9kLm2/'],
    ['credentials', 'https://user@www.instagram.com/p/C9kLm2/'],
    ['a local address', loopbackUrl],
  ])('does not follow a redirect with %s', async (_description, location) => {
    handlers.set(INSTAGRAM_PAGE, sendRedirect(location));

    await expect(fetchPost(INSTAGRAM_URL)).rejects.toHaveProperty('code', 'POST_BLOCKED');
    expect(requestedUrls).toHaveLength(1);
  });

  it('does not request a cover from another host', async () => {
    handlers.set(TIKTOK_OEMBED, sendJson({ thumbnail_url: 'https://p16.tiktokcdn.com.example/a' }));

    await fetchPost(TIKTOK_URL);

    expect(requestedUrls).toHaveLength(1);
  });

  it('stops after five redirects', async () => {
    handlers.set(INSTAGRAM_PAGE, sendRedirect(INSTAGRAM_URL));

    await expect(fetchPost(INSTAGRAM_URL)).rejects.toThrow('redirectCount must be <= 5');
  });

  it('refuses a body that exceeds the limit after decompression', async () => {
    const body = gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1));
    handlers.set(INSTAGRAM_PAGE, (response) =>
      response.setHeader('Content-Encoding', 'gzip').end(body),
    );

    await expect(fetchPost(INSTAGRAM_URL)).rejects.toThrow('Response body must be <=');
  });

  it('aborts a body that never ends', async () => {
    handlers.set(INSTAGRAM_PAGE, (response) => response.write('<html>'));

    await expect(fetchPost(INSTAGRAM_URL, 50)).rejects.toHaveProperty(
      'code',
      'PLATFORM_UNREACHABLE',
    );
  });
});
