import type { CatalogIndex } from '../catalogIndex.ts';

/**
 * A name in a message. A "region" is a country, a state or a province. An "unknown" name is
 * capitalized like a destination, but may be a person or an event.
 */
export type Mention =
  | { kind: 'city' | 'region' | 'unknown'; name: string; isDayTrip?: boolean }
  | { kind: 'place'; name: string; destinationName: string | null }
  | { kind: 'district'; name: string; destinationName: string };

export interface MentionMatch {
  mention: Mention;
  tokenCount: number;
}

export interface MentionContext {
  catalog: CatalogIndex;
  /** The gazetteer weight of each run of words in the message that names a city. */
  cityWeightByName: Map<string, number>;
  /** The catalog destinations that the message or the current itinerary is about. */
  destinationNames: string[];
  /** The stops of the current itinerary, by their names in `normalizeText` form. */
  stopNameByAlias: Map<string, string>;
  /** The words before the position that is being read, with placeholders for mentions. */
  precedingText: string;
  previousMention: Mention | undefined;
}
