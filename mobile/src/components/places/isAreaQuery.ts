import { normalizeText, type Area } from '@wayfinch/common';

/** True when `query` matches a catalog destination, or is the whole name of a city. */
export function isAreaQuery(query: string, areas: Area[]): boolean {
  return areas.some(
    ({ name, destinationId }) =>
      destinationId !== null || normalizeText(name) === normalizeText(query),
  );
}
