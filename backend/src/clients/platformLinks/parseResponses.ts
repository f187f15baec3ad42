import { load as loadHtml } from 'cheerio/slim';
import { z } from 'zod';
import { PostAccessError } from '../linkMetadataClient.ts';
import type { Download } from './download.ts';

const NOT_FOUND_STATUSES = [404, 410];

const oEmbedSchema = z.object({ title: z.string().nullish(), thumbnail_url: z.string().nullish() });

/** `unavailableStatuses` are the platform's own statuses for a private or deleted post. */
export function assertSuccess({ status }: Download, unavailableStatuses: number[] = []): void {
  if (status === 200) return;

  const message = `Platform responded with status ${status}`;
  if ([...NOT_FOUND_STATUSES, ...unavailableStatuses].includes(status)) {
    throw new PostAccessError('POST_UNAVAILABLE', message);
  }
  throw new PostAccessError(status < 500 ? 'POST_BLOCKED' : 'PLATFORM_UNREACHABLE', message);
}

export function parseOEmbed({ body }: Download) {
  try {
    const oEmbed = oEmbedSchema.parse(JSON.parse(body.toString()));
    return { title: oEmbed.title ?? null, coverUrl: oEmbed.thumbnail_url ?? null };
  } catch {
    // A bot check answers with status 200 and an HTML page.
    throw new PostAccessError('POST_BLOCKED', 'Response body is not an oEmbed document');
  }
}

export function parseOpenGraph({ body }: Download) {
  const selectElements = loadHtml(body.toString());
  const getProperty = (name: string) =>
    selectElements(`meta[property="og:${name}"]`).attr('content') ?? null;
  return { description: getProperty('description'), imageUrl: getProperty('image') };
}
