import { describe, expect, it } from 'vitest';
import { findPostLink, removeUrls } from './findPostLink.ts';

const TIKTOK_URL = 'https://www.tiktok.com/@joao.viaja/video/7300000000000000042';
const ANONYMOUS_TIKTOK_URL = 'https://www.tiktok.com/@/video/7300000000000000042';
const INSTAGRAM_URL = 'https://www.instagram.com/p/C9k_Lm2-TzR/';
const YOUTUBE_URL = 'https://www.youtube.com/watch?v=Zx9_Qw-41pL';

describe('findPostLink', () => {
  it.each([
    [`${TIKTOK_URL}?lang=pt&_r=1`, TIKTOK_URL],
    ['tiktok.com/@joao.viaja/video/7300000000000000042', TIKTOK_URL],
    ['http://m.tiktok.com/@joao.viaja/photo/7300000000000000042', TIKTOK_URL],
    [ANONYMOUS_TIKTOK_URL, ANONYMOUS_TIKTOK_URL],
    ['https://m.tiktok.com/v/7300000000000000042.html', ANONYMOUS_TIKTOK_URL],
    ['https://www.tiktokv.com/share/video/7300000000000000042', ANONYMOUS_TIKTOK_URL],
    ['https://www.tiktok.com/embed/7300000000000000042', ANONYMOUS_TIKTOK_URL],
    ['https://www.tiktok.com/embed/v2/7300000000000000042', ANONYMOUS_TIKTOK_URL],
    ['vm.tiktok.com/ZNd4Rt8', 'https://vm.tiktok.com/ZNd4Rt8/'],
    ['https://vt.tiktok.com/ZSd4Rt8/', 'https://vt.tiktok.com/ZSd4Rt8/'],
    ['https://tiktok.com/t/ZPd4Rt8', 'https://www.tiktok.com/t/ZPd4Rt8/'],
  ])('normalizes the TikTok link %s', (text, url) => {
    expect(findPostLink(text)).toEqual({ platform: 'tiktok', url });
  });

  it.each([
    `${INSTAGRAM_URL}?img_index=2&igsh=YWJj%3D`,
    `${INSTAGRAM_URL}c/1801/`,
    'instagram.com/reel/C9k_Lm2-TzR',
    'https://www.instagram.com/reels/C9k_Lm2-TzR/',
    'https://www.instagram.com/tv/C9k_Lm2-TzR/',
    'https://www.instagram.com/joao.viaja/reel/C9k_Lm2-TzR/',
    'http://instagr.am/p/C9k_Lm2-TzR',
  ])('normalizes the Instagram link %s', (text) => {
    expect(findPostLink(text)).toEqual({ platform: 'instagram', url: INSTAGRAM_URL });
  });

  it.each([
    'https://www.instagram.com/share/BBd4Rt8/',
    'https://www.instagram.com/share/p/BBd4Rt8/',
    'https://www.instagram.com/share/reel/_d4Rt8/',
    `https://www.instagram.com/p/${'C9k'.repeat(13)}/`,
  ])('keeps the Instagram link %s unchanged', (url) => {
    expect(findPostLink(url)).toEqual({ platform: 'instagram', url });
  });

  it.each([
    `${YOUTUBE_URL}&list=PL1&index=4`,
    `${YOUTUBE_URL}#t=30`,
    'https://m.youtube.com/watch?feature=shared&v=Zx9_Qw-41pL',
    'youtu.be/Zx9_Qw-41pL?si=abc',
    'https://youtube.com/shorts/Zx9_Qw-41pL',
    'https://www.youtube.com/live/Zx9_Qw-41pL',
    'https://www.youtube-nocookie.com/embed/Zx9_Qw-41pL?start=3',
    'Https://YouTu.be/Zx9_Qw-41pL',
  ])('normalizes the YouTube link %s', (text) => {
    expect(findPostLink(text)).toEqual({ platform: 'youtube', url: YOUTUBE_URL });
  });

  it('keeps a hyphen at the end of a video id', () => {
    expect(findPostLink('youtu.be/Zx9_Qw-41p-')?.url).toMatch(/41p-$/);
  });

  it.each([
    ['white space', `\t${YOUTUBE_URL}\r\n`],
    ['invisible characters', `\u200b${YOUTUBE_URL}\u00a0`],
    ['a sentence', `Next trip? 🤩 See ${YOUTUBE_URL}.`],
    ['text without spaces', `看这个${YOUTUBE_URL}，很好`],
    ['angle brackets', `<${YOUTUBE_URL}>`],
    ['Markdown', `[Rome](${YOUTUBE_URL})`],
    ['an earlier profile link', `https://www.youtube.com/@joao made ${YOUTUBE_URL}`],
    ['a later post link', `${YOUTUBE_URL} ${TIKTOK_URL}`],
  ])('finds the link among %s', (_description, text) => {
    expect(findPostLink(text)?.url).toBe(YOUTUBE_URL);
  });

  it.each(['', '\n', 'Zx9_Qw-41pL', '@joao.viaja', 'http://'])('finds no link in "%s"', (text) => {
    expect(findPostLink(text)).toBeNull();
  });

  it.each([
    'tiktok.com/@joao.viaja?lang=pt',
    'tiktok.com/@joao.viaja/live',
    'tiktok.com/music/som-7300000000000000042',
    'tiktok.com/tag/porto',
    'tiktok.com/discover/porto',
    'vt.tiktok.com/',
    'instagram.com/joao.viaja/',
    'instagram.com/joao.viaja/reels/',
    'instagram.com/reels/audio/99887766/',
    'instagram.com/stories/joao.viaja/99887766/',
    'instagram.com/explore/locations/99887766/',
    'instagram.com/accounts/login/?next=/reel/C9k_Lm2-TzR/',
    'ig.me/m/joao.viaja',
    'youtube.com/',
    'youtube.com/@joao/shorts',
    'youtube.com/JoaoViaja99',
    'youtube.com/channel/UC99887766',
    'youtube.com/playlist?list=PL1',
    'youtube.com/embed/videoseries?list=PL1',
    'youtube.com/results?search_query=porto',
    'youtube.com/clip/Ugkx9988776',
    'youtube.com/post/Ugkx9988776',
  ])('refuses %s, which is not a post', (text) => {
    expect(findPostLink(text)).toBeNull();
  });

  it.each([
    'tiktok.com/@joao.viaja/video/latest',
    'instagram.com/reel/',
    'youtube.com/watch?v=Zx9',
    `${YOUTUBE_URL}0`,
    'youtu.be/',
  ])('refuses the malformed id in %s', (text) => {
    expect(findPostLink(text)).toBeNull();
  });

  it.each([
    'myyoutube.com/watch?v=Zx9_Qw-41pL',
    'my-youtube.com/watch?v=Zx9_Qw-41pL',
    'https://www.youtube.com.example.org/watch?v=Zx9_Qw-41pL',
    'https://www.1nstagram.com/p/C9k_Lm2-TzR/',
    'https://youtu.be@example.org/Zx9_Qw-41pL',
    'https://youtu.be:8443/Zx9_Qw-41pL',
    'https://example.org/youtu.be/Zx9_Qw-41pL',
    `https://example.org?next=${YOUTUBE_URL}`,
    'rtsp://youtu.be/Zx9_Qw-41pL',
    'https://www.dailymotion.com/video/x99887',
  ])('refuses the host or scheme of %s', (text) => {
    expect(findPostLink(text)).toBeNull();
  });
});

describe('removeUrls', () => {
  it('keeps the text around a link', () => {
    expect(removeUrls(`Try Giolitti! ${YOUTUBE_URL}`)).toBe('Try Giolitti!');
  });
});
