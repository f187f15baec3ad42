import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ParsedRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { ApiError } from '@wayfinch/common';
import { vi } from 'vitest';
import { CANNED_TRIP } from './cannedAiClient.ts';
import type { TestChat } from './createChat.ts';
import type { TestApi } from './createTestServer.ts';
import type { TestUser } from './createUser.ts';
import { postLink } from './importRequests.ts';

const CANNED_REQUEST: ParsedRequest = { kind: 'itinerary', trip: CANNED_TRIP };

/** Sends message `id`, and returns once the model has been called. The call ends on `finishCall`. */
export async function startPendingReply(
  { dependencies }: TestApi,
  chat: TestChat,
  id: string = randomUUID(),
) {
  const modelCall = new Promise<{ signal: AbortSignal; finishCall: () => void }>((resolveCall) => {
    vi.spyOn(dependencies.aiClient, 'parseTripRequest').mockImplementationOnce(
      (_input, { signal }) =>
        new Promise((resolve) =>
          resolveCall({ signal, finishCall: () => resolve(CANNED_REQUEST) }),
        ),
    );
  });
  const request = chat.user.api.post(`${chat.path}/messages`).send({ id, text: 'A trip' });
  const response = Promise.resolve(request);
  return { request, response, ...(await modelCall) };
}

/** Starts an import, and resolves once it is in an AI call that lasts until `aiSignal` aborts. */
export async function startPendingImport({ dependencies }: TestApi, owner: TestUser) {
  const id = randomUUID();
  const aiCall = new Promise<AbortSignal>((resolve) => {
    vi.spyOn(dependencies.aiClient, 'extractPlaces').mockImplementationOnce(
      async (_input, { signal }) => {
        resolve(signal);
        await once(signal, 'abort');
        throw new ApiError('AI_TIMEOUT', 'extractPlaces was aborted');
      },
    );
  });
  await postLink(owner, SAMPLE_POSTS.youtube.url, id);
  return { id, aiSignal: await aiCall };
}
