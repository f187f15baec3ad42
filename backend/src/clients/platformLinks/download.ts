import { PostAccessError } from '../linkMetadataClient.ts';

const MAX_REDIRECT_COUNT = 5;
export const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REQUEST_HEADERS = { 'User-Agent': 'Wayfinch/1.0 (link preview)', 'Accept-Language': 'en' };

export type Fetch = (url: URL, init: RequestInit) => Promise<Response>;

interface DownloadOptions {
  fetch: Fetch;
  /** Matches the whole of each permitted host. */
  hostPattern: RegExp;
  signal: AbortSignal;
}

export interface Download {
  status: number;
  body: Buffer;
  /** The requested URL, then the target of each redirect. */
  visitedUrls: string[];
}

function assertAllowedUrl(url: URL, hostPattern: RegExp): void {
  // `host` includes a port other than 443, which `hostPattern` therefore refuses.
  const isAllowed = url.protocol === 'https:' && hostPattern.test(url.host);
  if (!isAllowed || url.username || url.password) {
    throw new PostAccessError('POST_BLOCKED', `Origin ${url.origin} is not allowed`);
  }
}

/** Counts the bytes after decompression, so Content-Length is not relied on. */
async function readBody(stream: AsyncIterable<Uint8Array> | null): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new RangeError(`Response body must be <= ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Follows redirects itself, so that each target is checked before it is requested. */
export async function downloadUrl(
  initialUrl: string,
  { fetch, hostPattern, signal }: DownloadOptions,
): Promise<Download> {
  const visitedUrls: string[] = [];
  let url = new URL(initialUrl);
  while (visitedUrls.length <= MAX_REDIRECT_COUNT) {
    assertAllowedUrl(url, hostPattern);
    visitedUrls.push(url.href);
    const response = await fetch(url, { headers: REQUEST_HEADERS, redirect: 'manual', signal });
    const location = response.headers.get('Location');
    if (!REDIRECT_STATUSES.includes(response.status) || !location) {
      return { status: response.status, body: await readBody(response.body), visitedUrls };
    }
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new PostAccessError('POST_BLOCKED', `redirectCount must be <= ${MAX_REDIRECT_COUNT}`);
}
