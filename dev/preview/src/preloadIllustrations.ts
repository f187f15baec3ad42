import { illustrations } from '@wayfinch/mobile/src/config/illustrations';
import { z } from 'zod';

/** What Metro exports for an image on the web. */
const webAssetSchema = z.object({ uri: z.string() });

/**
 * A phone bundles the illustrations, but a browser has one offline only while an element holds it.
 * They load in sequence, which leaves the other connections to the fonts.
 */
export function preloadIllustrations(assets = Object.values(illustrations)): void {
  const [asset, ...remainingAssets] = assets;
  if (asset === undefined) return;

  const image = new Image();
  image.hidden = true;
  image.onload = () => preloadIllustrations(remainingAssets);
  image.src = webAssetSchema.parse(asset).uri;
  document.body.append(image);
}
