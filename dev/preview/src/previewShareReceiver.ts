import type { SharedContent, ShareReceiver } from '@wayfinch/mobile/src/adapters/shareReceiver';

let pendingContent: SharedContent | null = null;

/** Simulates sharing `text` from another app, which brings this one to the foreground. */
export function simulateShare(text: string): void {
  pendingContent = { text };
  document.dispatchEvent(new Event('visibilitychange'));
}

export const previewShareReceiver: ShareReceiver = {
  takeSharedContent: () => {
    const content = pendingContent;
    pendingContent = null;
    return Promise.resolve(content);
  },
};
