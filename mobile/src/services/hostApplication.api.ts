import {
  hasErrorCode,
  hostApplicationSchema,
  type HostApplication,
  type HostProfile,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const APPLICATION_PATH = '/me/host-application';

/** Resolves to null when the user has not applied. */
export async function fetchHostApplication(apiClient: ApiClient): Promise<HostApplication | null> {
  try {
    return hostApplicationSchema.parse(await apiClient.get(APPLICATION_PATH));
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND')) return null;
    throw error;
  }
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
