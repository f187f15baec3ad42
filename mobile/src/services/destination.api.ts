import {
  destinationDetailSchema,
  destinationPageSchema,
  type Destination,
  type DestinationDetail,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function fetchDestinations(apiClient: ApiClient): Promise<Destination[]> {
  return destinationPageSchema.parse(await apiClient.get('/destinations')).items;
}

export async function fetchDestinationDetail(
  apiClient: ApiClient,
  destinationId: string,
): Promise<DestinationDetail> {
  return destinationDetailSchema.parse(await apiClient.get(`/destinations/${destinationId}`));
}
