import { createReadStream } from 'node:fs';

const MAX_SOURCE_IMAGE_BYTES = 50 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Wikimedia Commons refuses requests with a generic user agent. */
const USER_AGENT = 'Wayfinch photo import';

export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

async function openDownload(url: string): Promise<AsyncIterable<Uint8Array>> {
  const response = await fetch(url, {
    headers: { 'User-Agent': USER_AGENT },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (response.ok && response.body) return response.body;

  await response.body?.cancel();
  throw new Error(`${url} returned status ${response.status}`);
}

/** `source` is an http or https URL, or a file path. */
export async function readImageBytes(source: string): Promise<Buffer> {
  const stream: AsyncIterable<Uint8Array> = isHttpUrl(source)
    ? await openDownload(source)
    : createReadStream(source);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_IMAGE_BYTES) {
      throw new Error(`${source} has more than ${MAX_SOURCE_IMAGE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
