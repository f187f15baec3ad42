import { hostApplicationSchema, type HostApplication, type HostProfile } from '@wayfinch/common';
import { mapNotFoundToNull, type ApiClient } from './apiClient';

const APPLICATION_PATH = '/me/host-application';

/** Resolves to null when the user has not applied. */
export async function fetchHostApplication(apiClient: ApiClient): Promise<HostApplication | null> {
  const body = await apiClient.get(APPLICATION_PATH).catch(mapNotFoundToNull);
  return hostApplicationSchema.nullable().parse(body);
}

export async function submitHostApplication(
  apiClient: ApiClient,
  profile: HostProfile,
): Promise<HostApplication> {
  return hostApplicationSchema.parse(await apiClient.put(APPLICATION_PATH, profile));
}

export async function withdrawHostApplication(apiClient: ApiClient): Promise<void> {
  await apiClient.delete(APPLICATION_PATH);
}
