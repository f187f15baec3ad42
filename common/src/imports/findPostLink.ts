import { z } from 'zod';

export const linkPlatformSchema = z.enum(['tiktok', 'instagram', 'youtube']);
export type LinkPlatform = z.infer<typeof linkPlatformSchema>;

export interface PostLink {
  platform: LinkPlatform;
  /** Canonical: HTTPS, with no tracking parameters. */
  url: string;
}

interface LinkRule {
  platform: LinkPlatform;
  hosts: string[];
  /** Matches the start of the path and query. */
  pattern: RegExp;
  /** `$1` and `$2` are the groups of `pattern`. */
  urlTemplate: string;
}

const TIKTOK_HOSTS = ['tiktok.com', 'www.tiktok.com', 'm.tiktok.com', 'www.tiktokv.com'];
const INSTAGRAM_HOSTS = ['instagram.com', 'www.instagram.com', 'm.instagram.com', 'instagr.am'];
const YOUTUBE_HOSTS = [
  'youtube.com',
  'www.youtube.com',
  'm.youtube.com',
  'www.youtube-nocookie.com',
];
const YOUTUBE_URL_TEMPLATE = 'https://www.youtube.com/watch?v=$1';

/** The first matching rule applies. */
const LINK_RULES: LinkRule[] = [
  {
    platform: 'tiktok',
    hosts: TIKTOK_HOSTS,
    pattern: /^\/(?:(?:@|%40)([\w.-]*)\/(?:video|photo)|v|share\/video|embed(?:\/v2)?)\/(\d+)\b/,
    urlTemplate: 'https://www.tiktok.com/@$1/video/$2',
  },
  {
    platform: 'tiktok',
    hosts: TIKTOK_HOSTS,
    pattern: /^\/t\/([\w-]+)/,
    urlTemplate: 'https://www.tiktok.com/t/$1/',
  },
  {
    platform: 'tiktok',
    hosts: ['vm.tiktok.com'],
    pattern: /^\/([\w-]+)/,
    urlTemplate: 'https://vm.tiktok.com/$1/',
  },
  {
    platform: 'tiktok',
    hosts: ['vt.tiktok.com'],
    pattern: /^\/([\w-]+)/,
    urlTemplate: 'https://vt.tiktok.com/$1/',
  },
  {
    platform: 'instagram',
    hosts: INSTAGRAM_HOSTS,
    pattern: /^\/share\/((?:p\/|reel\/)?[\w-]{5,})/,
    urlTemplate: 'https://www.instagram.com/share/$1/',
  },
  {
    platform: 'instagram',
    hosts: INSTAGRAM_HOSTS,
    pattern: /^(?:\/(?!stories\/)[\w.]+)?\/(?:p|reels?|tv)\/(?!audio\b)([\w-]{5,})/,
    urlTemplate: 'https://www.instagram.com/p/$1/',
  },
  {
    platform: 'youtube',
    hosts: YOUTUBE_HOSTS,
    pattern: /^\/watch\/?\?(?:[^#]*&)?v=([\w-]{11})(?![\w-])/,
    urlTemplate: YOUTUBE_URL_TEMPLATE,
  },
  {
    platform: 'youtube',
    hosts: YOUTUBE_HOSTS,
    // "videoseries" and "live_stream" have the length of a video id.
    pattern: /^\/(?:shorts|live|embed|v)\/(?!videoseries|live_stream)([\w-]{11})(?![\w-])/,
    urlTemplate: YOUTUBE_URL_TEMPLATE,
  },
  {
    platform: 'youtube',
    hosts: ['youtu.be'],
    pattern: /^\/([\w-]{11})(?![\w-])/,
    urlTemplate: YOUTUBE_URL_TEMPLATE,
  },
];

/**
 * Consumes a whole URL of any host, so that a link inside its path or query is not matched.
 * The DNS length limits keep the matching time linear in the length of the text.
 */
const URL_PATTERN =
  /(https?:\/\/|\b[a-z]{2,5}:\/\/|\b)([\w-]{1,63}\.[\w.@-]{1,253}(?::\d+)?)([/?][\w/?#@&=%.:~+-]*)/gi;

function parsePostLink([, scheme = '', host = '', path = '']: string[]): PostLink | null {
  if (!/^(https?:\/\/)?$/i.test(scheme)) return null;

  for (const { platform, hosts, pattern, urlTemplate } of LINK_RULES) {
    const match = hosts.includes(host.toLowerCase()) && pattern.exec(path);
    if (match) return { platform, url: match[0].replace(pattern, urlTemplate) };
  }
  return null;
}

/** Returns the first link in `text` that leads to a single post or video. */
export function findPostLink(text: string): PostLink | null {
  return Array.from(text.matchAll(URL_PATTERN), parsePostLink).find(Boolean) ?? null;
}

export function removeUrls(text: string): string {
  return text.replace(URL_PATTERN, '').trim();
}
