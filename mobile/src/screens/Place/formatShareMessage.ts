import type { Place, PlaceDetail } from '@wayfinch/common';

/** The link is a Google Maps URL, which opens on any device, with or without this app. */
export function formatShareMessage({ name, city, lat, lng }: Place, detail?: PlaceDetail): string {
  const address = [detail?.address, city].filter(Boolean).join(', ');
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`;
  return [name, detail?.reason, address, mapUrl].filter(Boolean).join('\n');
}
