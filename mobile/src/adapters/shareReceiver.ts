import type { LocalImage } from './imagePicker';

export type SharedContent = { text: string } | { image: LocalImage };

export interface ShareReceiver {
  /** Resolves to what another app has shared, once, and to null after that. */
  takeSharedContent: () => Promise<SharedContent | null>;
}
