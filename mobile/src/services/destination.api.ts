import {
  destinationDetailSchema,
  destinationPageSchema,
  type Destination,
  type DestinationDetail,
} from '@wayfinch/common';
import { AI_REQUEST_TIMEOUT_MS, type ApiClient } from './apiClient';

export async function fetchDestinations(apiClient: ApiClient): Promise<Destination[]> {
  return destinationPageSchema.parse(await apiClient.get('/destinations')).items;
}

export async function fetchDestinationDetail(
  apiClient: ApiClient,
  destinationId: string,
): Promise<DestinationDetail> {
  return destinationDetailSchema.parse(await apiClient.get(`/destinations/${destinationId}`));
}

/** Resolves to the destination with its history in the app's language. */
export async function translateDestinationHistory(
  apiClient: ApiClient,
  destinationId: string,
): Promise<DestinationDetail> {
  const options = { timeout: AI_REQUEST_TIMEOUT_MS };
  return destinationDetailSchema.parse(
    await apiClient.post(`/destinations/${destinationId}/histories`, undefined, options),
  );
}
