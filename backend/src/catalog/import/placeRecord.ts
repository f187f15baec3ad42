import { MAX_PLACE_NAME_LENGTH, type PlaceSource } from '@wayfinch/common';
import { z } from 'zod';
import type { PublicPlace } from '../../models/catalogPlace.model.ts';
import type { PlaceKind } from './placeKinds.ts';

export const WIKIDATA_ID_PATTERN = /^Q\d+$/;

const UNRANKED_PROMINENCE = 0.1;
const UNRANKED_WIKIDATA_PROMINENCE = 0.2;

/** Prominence falls from 1 at rank 1 to 0 at this rank. */
const MAX_FAME_RANK = 1_000_000;

/** One row or feature of an import file. */
export interface PlaceRecord extends Pick<
  PublicPlace,
  | 'name'
  | 'localName'
  | 'alternateNames'
  | 'wikidataId'
  | 'lat'
  | 'lng'
  | 'city'
  | 'address'
  | 'countryCode'
  | 'openingHours'
  | 'rating'
  | 'reason'
  | 'description'
  | 'isListed'
  | 'prominence'
> {
  /** Identifies the record across runs. The id of a new place is derived from it. */
  externalId: string;
  kind: PlaceKind;
  source: PlaceSource;
}

export const requiredTextSchema = z.string('is missing');

export const recordNameSchema = requiredTextSchema
  .normalize('NFC')
  .max(MAX_PLACE_NAME_LENGTH, `must have at most ${MAX_PLACE_NAME_LENGTH} characters`)
  .regex(/[\p{L}\p{N}]/u, 'must contain a letter or a digit')
  // The Wikidata query service returns the id when an item has no label.
  .refine((name) => !WIKIDATA_ID_PATTERN.test(name), 'is a Wikidata id');

export function computeProminence(fameRank: number | undefined, hasWikidataId: boolean): number {
  if (fameRank === undefined)
    return hasWikidataId ? UNRANKED_WIKIDATA_PROMINENCE : UNRANKED_PROMINENCE;
  return Math.max(UNRANKED_PROMINENCE, 1 - Math.log(fameRank) / Math.log(MAX_FAME_RANK));
}

/** The id of a record whose source has none. */
export function createFallbackId({
  name,
  lat,
  lng,
}: Pick<PlaceRecord, 'name' | 'lat' | 'lng'>): string {
  return [name, lat.toFixed(4), lng.toFixed(4)].join('/');
}
