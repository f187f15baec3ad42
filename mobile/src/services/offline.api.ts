import {
  MAX_PLACE_DETAIL_BATCH_SIZE,
  placeDetailPageSchema,
  tileSourceResponseSchema,
  type PlaceDetail,
  type TileSource,
} from '@wayfinch/common';
import { HttpStatusCode, type AxiosInstance } from 'axios';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { NetworkError, type ApiClient } from './apiClient';

/** Includes the wait for a connection, which a batch of images shares. */
const IMAGE_TIMEOUT_MS = 60_000;
const ABSENT_IMAGE_STATUSES: number[] = [HttpStatusCode.NoContent, HttpStatusCode.NotFound];
const ACCEPTED_IMAGE_STATUSES = [HttpStatusCode.Ok, ...ABSENT_IMAGE_STATUSES];

export async function fetchTileSource(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<TileSource | null> {
  return tileSourceResponseSchema.parse(await apiClient.get('/tile-source', { signal })).tileSource;
}

export async function fetchPlaceDetails(
  apiClient: ApiClient,
  placeIds: string[],
  signal: AbortSignal,
): Promise<PlaceDetail[]> {
  const pages = await Promise.all(
    splitIntoBatches(placeIds, MAX_PLACE_DETAIL_BATCH_SIZE).map((batch) =>
      apiClient.get('/places/details', { params: { ids: batch.join(',') }, signal }),
    ),
  );
  return pages.flatMap((page) => placeDetailPageSchema.parse(page).items);
}

/**
 * Resolves to no bytes for a deleted photo, or a tile outside the server's coverage. Takes
 * `httpClient` because the tile server must not receive the session token.
 */
export async function fetchImage(
  httpClient: AxiosInstance,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const { status, headers, data } = await httpClient.get<ArrayBuffer>(url, {
    signal,
    timeout: IMAGE_TIMEOUT_MS,
    responseType: 'arraybuffer',
    validateStatus: (responseStatus) => ACCEPTED_IMAGE_STATUSES.includes(responseStatus),
  });
  if (ABSENT_IMAGE_STATUSES.includes(status)) return new Uint8Array();

  // A captive portal answers every request with its own page.
  const contentType = String(headers['content-type']);
  if (contentType.startsWith('text/')) {
    throw new NetworkError(`Expected an image, received Content-Type ${contentType}`);
  }
  return new Uint8Array(data);
}
