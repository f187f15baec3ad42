import { createPageSchema, publicUserSchema, type Page, type PublicUser } from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const blockedUserPageSchema = createPageSchema(publicUserSchema);

export async function fetchBlockedUsers(
  apiClient: ApiClient,
  cursor: string | undefined,
): Promise<Page<PublicUser>> {
  return blockedUserPageSchema.parse(await apiClient.get('/blocks', { params: { cursor } }));
}

export async function blockUser(apiClient: ApiClient, userId: string): Promise<void> {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(apiClient: ApiClient, userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}
