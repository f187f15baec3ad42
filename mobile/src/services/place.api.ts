import {
  AI_TIMEOUT_MS,
  nearbyPlacesSchema,
  placeDetailSchema,
  placeSearchResultSchema,
  viewportPlacesSchema,
  type Coordinates,
  type NearbyPlaces,
  type NearbyQuery,
  type PlaceDetail,
  type PlaceSearchQuery,
  type PlaceSearchResult,
  type ViewportPlaces,
  type ViewportQuery,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

/** Longer than the API's own deadline, so that its AI_TIMEOUT error arrives first. */
export const GUIDE_TIMEOUT_MS = AI_TIMEOUT_MS + 5000;

export async function searchPlaces(
  apiClient: ApiClient,
  params: PlaceSearchQuery,
  signal?: AbortSignal,
): Promise<PlaceSearchResult> {
  return placeSearchResultSchema.parse(await apiClient.get('/places', { params, signal }));
}

export async function fetchNearbyPlaces(
  apiClient: ApiClient,
  { lat, lng }: Coordinates,
  filter?: Omit<NearbyQuery, keyof Coordinates>,
): Promise<NearbyPlaces> {
  const params = { lat, lng, ...filter };
  return nearbyPlacesSchema.parse(await apiClient.get('/places/nearby', { params }));
}

export async function fetchViewportPlaces(
  apiClient: ApiClient,
  params: Omit<ViewportQuery, 'limit'>,
  signal: AbortSignal,
): Promise<ViewportPlaces> {
  return viewportPlacesSchema.parse(await apiClient.get('/places/viewport', { params, signal }));
}

export async function fetchPlaceDetail(
  apiClient: ApiClient,
  placeId: string,
): Promise<PlaceDetail> {
  return placeDetailSchema.parse(await apiClient.get(`/places/${placeId}`));
}

/** Resolves to the place with a description in the app's language. */
export async function generatePlaceDescription(
  apiClient: ApiClient,
  placeId: string,
): Promise<PlaceDetail> {
  const options = { timeout: GUIDE_TIMEOUT_MS };
  return placeDetailSchema.parse(
    await apiClient.post(`/places/${placeId}/descriptions`, undefined, options),
  );
}
