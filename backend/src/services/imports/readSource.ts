import {
  getPostLink,
  MAX_IMPORT_TEXT_LENGTH,
  removeUrls,
  type ImportErrorCode,
  type ImportText,
} from '@wayfinch/common';
import { PostAccessError } from '../../clients/linkMetadataClient.ts';
import { removeUnstorableCharacters } from '../../clients/removeUnstorableCharacters.ts';
import { truncateText } from '../../clients/sanitizeModelText.ts';
import { recognizeText } from '../../ocr/recognizeText.ts';
import { normalizeImage } from '../image.service.ts';
import type { ImportContext } from './importContext.ts';

const MAX_COVER_EDGE_PX = 1280;
const MAX_TITLE_LENGTH = 100;
const TRAILING_TAGS_PATTERN = /(?:(?:^| )[#@]\S+)+$/;

interface SourceContent {
  texts: ImportText[];
  jpegImages: Buffer[];
  /** Why the post itself could not be read. */
  error: ImportErrorCode | null;
}

function toStorableText(text: string): string {
  return truncateText(removeUnstorableCharacters(text).trim(), MAX_IMPORT_TEXT_LENGTH);
}

/** Returns no entry for a text without a letter. */
function createTexts(source: ImportText['source'], text: string | null): ImportText[] {
  return text && /\p{L}/u.test(text) ? [{ source, text: toStorableText(text) }] : [];
}

async function readImage(
  { ocrWorkerPool, reportStage, signal }: ImportContext,
  source: ImportText['source'],
  jpeg: Buffer | null,
): Promise<SourceContent> {
  if (!jpeg) return { texts: [], jpegImages: [], error: null };

  await reportStage('recognizing');
  const text = toStorableText(await recognizeText(ocrWorkerPool, jpeg, signal));
  return { texts: [{ source, text }], jpegImages: [jpeg], error: null };
}

async function decodeCover({ logger }: ImportContext, cover: Buffer): Promise<Buffer | null> {
  try {
    return (await normalizeImage(cover, MAX_COVER_EDGE_PX)).jpeg;
  } catch (error) {
    logger.info('Cover of a post was skipped', { error });
    return null;
  }
}

async function readPost(context: ImportContext, sourceText: string): Promise<SourceContent> {
  const { linkMetadataClient, logger, signal } = context;
  const link = getPostLink(sourceText);
  await context.reportStage('fetching');
  try {
    const post = await linkMetadataClient.fetchPost(link, signal);
    const jpeg = post.cover && (await decodeCover(context, post.cover));
    const cover = await readImage(context, 'cover', jpeg);
    const texts = [...createTexts('title', post.title), ...createTexts('caption', post.caption)];
    return { ...cover, texts: [...texts, ...cover.texts] };
  } catch (error) {
    if (!(error instanceof PostAccessError) || signal.aborted) throw error;
    logger.info('Post could not be read', { platform: link.platform, error });
    return { texts: [], jpegImages: [], error: error.code };
  }
}

export async function readSource(context: ImportContext): Promise<SourceContent> {
  const { sourceText, jpeg } = context.job;
  if (sourceText === null) return readImage(context, 'screenshot', jpeg);

  const post = await readPost(context, sourceText);
  return { ...post, texts: [...post.texts, ...createTexts('pastedText', removeUrls(sourceText))] };
}

/** Returns the title, or else the first line of the caption, without its trailing hashtags. */
export function deriveTitle(texts: ImportText[]): string | null {
  const heading = texts.find(({ source }) => source === 'title' || source === 'caption');
  const [firstLine = ''] = heading?.text.split('\n') ?? [];
  return (
    truncateText(firstLine.trim(), MAX_TITLE_LENGTH).replace(TRAILING_TAGS_PATTERN, '') || null
  );
}
