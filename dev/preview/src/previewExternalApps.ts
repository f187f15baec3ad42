import type { ExternalApps } from '@wayfinch/mobile/src/adapters/externalApps';
import { colors, fontFamilies } from '@wayfinch/mobile/src/config/theme';
import { createGoogleMapsUrl } from '@wayfinch/mobile/src/utils/directionsUrl';

/** Shows what the phone would pass to another app, until the next click. */
function showSystemDialog(title: string, text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.textContent = `${title}\n\n${text}\n\nTap to close`;
  dialog.style.cssText = `width: 290px; max-height: 70vh; padding: 20px; border: none; outline: none;
    border-radius: 22px; white-space: pre-wrap; overflow-wrap: anywhere; color: ${colors.cardText};
    font: 14px/20px ${fontFamilies.medium}; box-shadow: 0 0 0 100vmax ${colors.backdrop}`;
  dialog.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return Promise.resolve();
}

export const previewExternalApps: ExternalApps = {
  shareText: ({ message }) => showSystemDialog('On a phone, the share sheet sends:', message),
  openDirections: (request) =>
    showSystemDialog('On a phone, the map app opens:', createGoogleMapsUrl(request)),
};
