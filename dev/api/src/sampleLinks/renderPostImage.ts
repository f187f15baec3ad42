import { createRequire } from 'node:module';
import { escape as escapeMarkup } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);
const SCREENSHOT_SIZE = { width: 1080, height: 2340 };
const COVER_SIZE = { width: 540, height: 720 };
const MARGIN_PX = 48;

const LAYOUTS = {
  lightFeed: {
    background: '#FFFFFF',
    color: '#111111',
    photoTop: 320,
    photoHeight: 1080,
    textTop: 1560,
    fontSizePx: 40,
  },
  darkFeed: {
    background: '#000000',
    color: '#F5F5F5',
    photoTop: 320,
    photoHeight: 1080,
    textTop: 1560,
    fontSizePx: 40,
  },
  video: {
    background: '#000000',
    color: '#FFFFFF',
    photoTop: 0,
    photoHeight: 2160,
    textTop: 640,
    fontSizePx: 72,
  },
};

export type PostImageLayout = keyof typeof LAYOUTS;

/** A skyline at dusk, which is harder to read text from than a flat color. */
function createPhotoSvg(width: number, height: number): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 90 160" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#3B6FB6"/><stop offset=".6" stop-color="#F2A877"/>
      </linearGradient>
      <pattern id="windows" width="5" height="7" patternUnits="userSpaceOnUse">
        <rect width="5" height="7" fill="#6B3F35"/><rect width="2" height="3" fill="#E9C46A"/>
      </pattern>
      <rect width="90" height="160" fill="url(#sky)"/>
      <circle cx="66" cy="56" r="11" fill="#F6C76B"/>
      <path d="M0 160V84h12V52l7-12 7 12v38h14V74h20v22h12V80h18v80z" fill="url(#windows)"/>
      <path d="M0 160v-32q25-14 45 0t45-4v36z" fill="#1D3B36"/>
    </svg>`);
}

function createTextLayer(
  text: string,
  options: { top: number; width: number; fontSizePx: number; color: string },
): OverlayOptions {
  const textInput = {
    text: `<span foreground="${options.color}">${escapeMarkup(text)}</span>`,
    font: `Inter Semi-Bold ${options.fontSizePx}`,
    fontfile: FONT_PATH,
    width: options.width - 2 * MARGIN_PX,
    rgba: true,
  };
  return { input: { text: textInput }, left: MARGIN_PX, top: options.top };
}

export function renderCover(text: string): Promise<Buffer> {
  const { width, height } = COVER_SIZE;
  return sharp(createPhotoSvg(width, height))
    .composite([createTextLayer(text, { top: 120, width, fontSizePx: 52, color: '#FFFFFF' })])
    .jpeg()
    .toBuffer();
}

/** Draws a phone screenshot of a post with `text`, among the interface texts of a social app. */
export function renderScreenshot(layout: PostImageLayout, text: string): Promise<Buffer> {
  const { background, color, photoTop, photoHeight, textTop, fontSizePx } = LAYOUTS[layout];
  const { width } = SCREENSHOT_SIZE;
  const createLabel = (label: string, top: number) =>
    createTextLayer(label, { top, width, color, fontSizePx: 36 });

  return sharp({ create: { ...SCREENSHOT_SIZE, channels: 3, background } })
    .composite([
      { input: createPhotoSvg(width, photoHeight), left: 0, top: photoTop },
      createLabel('9:41', 48),
      createLabel('nora.on.the.road  ·  Follow', 220),
      createLabel('2,418 likes    96 comments    Share', 1460),
      createTextLayer(text, { top: textTop, width, color, fontSizePx }),
      createLabel('Home        Search        Inbox        Profile', 2220),
    ])
    .jpeg()
    .toBuffer();
}
