import type { PushReceiver } from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function registerPushToken(
  apiClient: ApiClient,
  pushService: PushReceiver,
): Promise<void> {
  const token = await pushService.register();
  if (token) await apiClient.put('/me/push-token', { token });
}
