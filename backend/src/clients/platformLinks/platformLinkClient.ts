import type { PostLink } from '@wayfinch/common';
import type { Logger } from '../../config/logger.ts';
import {
  PostAccessError,
  type LinkMetadataClient,
  type PostMetadata,
} from '../linkMetadataClient.ts';
import { downloadUrl, type Download, type Fetch } from './download.ts';
import { assertSuccess } from './parseResponses.ts';
import { PLATFORMS } from './platforms.ts';

const DEFAULT_DOWNLOAD_TIMEOUT_MS = 8000;

interface PlatformLinkClientOptions {
  fetch: Fetch;
  logger: Logger;
  /** Applies to each download, including its redirects and its body. */
  timeoutMs?: number;
}

async function fetchPost(
  { fetch, logger, timeoutMs = DEFAULT_DOWNLOAD_TIMEOUT_MS }: PlatformLinkClientOptions,
  link: PostLink,
  jobSignal: AbortSignal,
): Promise<PostMetadata> {
  async function downloadRequired(url: string, hostPattern: RegExp): Promise<Download> {
    // Node 20 can garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    const signal = AbortSignal.any([jobSignal, timeoutController.signal]);
    return downloadUrl(url, { fetch, hostPattern, signal }).finally(() => clearTimeout(timer));
  }

  async function downloadOptional(url: string, hostPattern: RegExp): Promise<Download | null> {
    try {
      const download = await downloadRequired(url, hostPattern);
      assertSuccess(download);
      return download;
    } catch (error) {
      logger.info('Optional part of a post was skipped', { platform: link.platform, error });
      return null;
    }
  }

  const { pageHostPattern, imageHostPattern, readPost } = PLATFORMS[link.platform];
  const { title, caption, coverUrl } = await readPost(link.url, {
    downloadPage: (url) => downloadRequired(url, pageHostPattern),
    downloadOptionalPage: (url) => downloadOptional(url, pageHostPattern),
  });
  const cover = coverUrl ? await downloadOptional(coverUrl, imageHostPattern) : null;
  return { title, caption, cover: cover?.body ?? null };
}

/** Reads the public metadata of TikTok, Instagram and YouTube posts. Needs no key. */
export function createPlatformLinkClient(options: PlatformLinkClientOptions): LinkMetadataClient {
  return {
    fetchPost: (link, signal) =>
      fetchPost(options, link, signal).catch((error: unknown) => {
        if (error instanceof PostAccessError) throw error;
        throw new PostAccessError('PLATFORM_UNREACHABLE', `Request failed: ${String(error)}`);
      }),
  };
}
