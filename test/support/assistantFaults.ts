import { ASSISTANT_QUOTA } from '@wayfinch/backend/src/services/assistant/turn.service.ts';
import { consumeQuota } from '@wayfinch/backend/src/services/quota.service.ts';
import { ApiError } from '@wayfinch/common';
import { vi } from 'vitest';
import type { TestServer } from './createTestServer.ts';
import type { TestUser } from './createUser.ts';

export function failNextModelCall(
  { dependencies }: TestServer,
  error = new ApiError('AI_UNAVAILABLE', 'status 500'),
): void {
  vi.spyOn(dependencies.aiClient, 'parseTripRequest').mockRejectedValueOnce(error);
}

export async function consumeRequests(
  { dependencies, clock }: TestServer,
  user: TestUser,
  requestCount: number,
): Promise<void> {
  const use = { subject: user.id, usedAt: clock.now() };
  for (let index = 0; index < requestCount; index++) {
    await consumeQuota(dependencies.database, ASSISTANT_QUOTA, use);
  }
}
