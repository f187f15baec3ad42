import {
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
import { AI_REQUEST_TIMEOUT_MS, type ApiClient } from './apiClient';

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
  signal?: AbortSignal,
): Promise<PlaceDetail> {
  const options = { timeout: AI_REQUEST_TIMEOUT_MS, signal };
  return placeDetailSchema.parse(
    await apiClient.post(`/places/${placeId}/descriptions`, undefined, options),
  );
}
