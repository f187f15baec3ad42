import { normalizeText, type Area } from '@wayfinch/common';

/** True for a catalog destination, and for a city whose whole name is `query`. */
export function isQueriedArea({ name, destinationId }: Area, query: string): boolean {
  return destinationId !== null || normalizeText(name) === normalizeText(query);
}
