import { illustrations } from '@wayfinch/mobile/src/config/illustrations';
import { z } from 'zod';

/** What Metro exports for an image on the web. */
const webAssetSchema = z.object({ uri: z.string() });

/** A phone bundles the illustrations. A browser has them offline only while an element holds them. */
export function preloadIllustrations(): void {
  for (const asset of new Set(Object.values(illustrations))) {
    const image = new Image();
    image.fetchPriority = 'low';
    image.src = webAssetSchema.parse(asset).uri;
    image.hidden = true;
    document.body.append(image);
  }
}
