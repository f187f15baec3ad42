import { findPostLink, MAX_SCREENSHOT_EDGE_PX } from '@wayfinch/common';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import type { SharedContent, ShareReceiver } from '../adapters/shareReceiver';
import { compressImage } from './compressImage';

async function toSharedContent(payloads: SharePayload[]): Promise<SharedContent> {
  const imagePayload = payloads.find(({ shareType }) => shareType === 'image');
  const text = payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join(' ');
  // On iOS, an app can share a link together with its preview image.
  if (!imagePayload || findPostLink(text)) return { text };
  return { image: await compressImage(imagePayload.value, MAX_SCREENSHOT_EDGE_PX) };
}

/** Avoids getResolvedSharedPayloadsAsync, which requests the shared URL from the phone. */
export const nativeShareReceiver: ShareReceiver = {
  takeSharedContent: async () => {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // Clearing also deletes the shared file, so it runs after the compression.
    return toSharedContent(payloads).finally(clearSharedPayloads);
  },
};
