import { findPostLink, type LinkPlatform } from '@wayfinch/common';
import { PostAccessError } from '../linkMetadataClient.ts';
import type { Download } from './download.ts';
import { assertSuccess, parseOEmbed, parseOpenGraph } from './parseResponses.ts';

/** The caption in `120 likes, 4 comments - mara on May 3, 2027: "caption".` */
const INSTAGRAM_CAPTION_PATTERN = /: ["“](.*?)(?:["”]\.?\s*)?$/s;

interface PostSummary {
  title: string | null;
  caption: string | null;
  coverUrl: string | null;
}

interface PageDownloader {
  downloadPage: (url: string) => Promise<Download>;
  /** Resolves to null on any failure. */
  downloadOptionalPage: (url: string) => Promise<Download | null>;
}

interface Platform {
  pageHostPattern: RegExp;
  imageHostPattern: RegExp;
  readPost: (url: string, downloader: PageDownloader) => Promise<PostSummary>;
}

function isTikTokVideoUrl(url: string | undefined): boolean {
  return url?.startsWith('https://www.tiktok.com/@') ?? false;
}

async function resolveTikTokShortLink(url: string, downloader: PageDownloader): Promise<string> {
  const page = await downloader.downloadPage(url);
  const videoUrl = page.visitedUrls
    .map((visitedUrl) => findPostLink(visitedUrl)?.url)
    .find(isTikTokVideoUrl);
  if (videoUrl) return videoUrl;

  assertSuccess(page);
  throw new PostAccessError('POST_UNAVAILABLE', 'Short link does not redirect to a video');
}

/** oEmbed accepts only the full video URL, and returns the caption as `title`. */
async function readTikTokPost(url: string, downloader: PageDownloader): Promise<PostSummary> {
  const videoUrl = isTikTokVideoUrl(url) ? url : await resolveTikTokShortLink(url, downloader);
  const response = await downloader.downloadPage(
    `https://www.tiktok.com/oembed?url=${encodeURIComponent(videoUrl)}`,
  );
  assertSuccess(response, [400]);
  const { title, coverUrl } = parseOEmbed(response);
  return { title: null, caption: title, coverUrl };
}

/** Reads the page, because Instagram's oEmbed has no caption and is licensed for display only. */
async function readInstagramPost(url: string, downloader: PageDownloader): Promise<PostSummary> {
  const page = await downloader.downloadPage(url);
  assertSuccess(page);
  const { description, imageUrl } = parseOpenGraph(page);
  const isPostPage = page.visitedUrls.every(findPostLink);
  if (!isPostPage || !description) {
    throw new PostAccessError('POST_BLOCKED', 'Instagram served a login page');
  }
  const caption = INSTAGRAM_CAPTION_PATTERN.exec(description)?.[1] ?? null;
  return { title: null, caption, coverUrl: imageUrl };
}

async function readYouTubePost(url: string, downloader: PageDownloader): Promise<PostSummary> {
  const response = await downloader.downloadPage(
    `https://www.youtube.com/oembed?format=json&url=${encodeURIComponent(url)}`,
  );
  assertSuccess(response, [400, 401, 403]);
  const oEmbed = parseOEmbed(response);
  const page = await downloader.downloadOptionalPage(url);
  return { ...oEmbed, caption: page && parseOpenGraph(page).description };
}

export const PLATFORMS: Record<LinkPlatform, Platform> = {
  tiktok: {
    pageHostPattern: /^((www|m|vm|vt)\.tiktok|www\.tiktokv)\.com$/,
    imageHostPattern: /^[\w.-]+\.tiktokcdn(-us|-eu)?\.com$/,
    readPost: readTikTokPost,
  },
  instagram: {
    pageHostPattern: /^www\.instagram\.com$/,
    imageHostPattern: /^[\w.-]+\.(cdninstagram\.com|fbcdn\.net)$/,
    readPost: readInstagramPost,
  },
  youtube: {
    pageHostPattern: /^(www|m)\.youtube\.com$/,
    imageHostPattern: /^i\d?\.ytimg\.com$/,
    readPost: readYouTubePost,
  },
};
