import {
  adSchema,
  createPageSchema,
  type Ad,
  type AdContext,
  type SponsorshipEvent,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const adPageSchema = createPageSchema(adSchema);

export async function fetchAds(apiClient: ApiClient, context: AdContext): Promise<Ad[]> {
  return adPageSchema.parse(await apiClient.get('/ads', { params: context })).items;
}

export async function hideAd(apiClient: ApiClient, adId: string): Promise<void> {
  await apiClient.put(`/hidden-ads/${adId}`);
}

export async function sendSponsorshipEvent(
  apiClient: ApiClient,
  event: SponsorshipEvent,
): Promise<void> {
  await apiClient.post('/sponsorship-events', event);
}
