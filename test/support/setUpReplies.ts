import { randomUUID } from 'node:crypto';
import type { RankedPlace } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import type {
  ParsedRequest,
  RequestedOperation,
  TripRequest,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import type { NewMessage, Reply } from '@wayfinch/common';
import { beforeEach, vi } from 'vitest';
import { CANNED_TRIP } from './cannedAiClient.ts';
import { createChat, type TestChat } from './createChat.ts';
import { createUser, type TestUser } from './createUser.ts';
import { setUpTestServer } from './setUpTestServer.ts';

/** Starts a server and, for each test, a chat whose messages the model parses as the test says. */
export async function setUpReplies() {
  const server = await setUpTestServer();
  const { aiClient } = server.dependencies;
  let chat: TestChat;

  async function startChat(user: TestUser, planId?: string): Promise<void> {
    chat = await createChat(user, planId);
  }
  beforeEach(async () => startChat(await createUser(server)));

  function getReplyTo(request: ParsedRequest, fields?: Partial<NewMessage>): Promise<Reply> {
    vi.spyOn(aiClient, 'parseTripRequest').mockResolvedValueOnce(request);
    return chat.getReply('A message', fields);
  }

  return {
    server,
    getChat: () => chat,
    startChat,
    getReplyTo,
    planTrip: (destinationNames: string[], changes: Partial<TripRequest> = {}) => {
      const destinations = destinationNames.map((name) => ({ name, dayCount: null }));
      return getReplyTo({ kind: 'itinerary', trip: { ...CANNED_TRIP, destinations, ...changes } });
    },
    reviseTrip: (...operations: RequestedOperation[]) =>
      getReplyTo({ kind: 'revision', operations }),
    askAbout: (destinationNames: string[]) =>
      getReplyTo({
        kind: 'question',
        question: 'Where do I start?',
        destinationNames,
        isNearUser: false,
      }),
    mockRanking: (places: RankedPlace[]) =>
      vi.spyOn(aiClient, 'suggestPlaces').mockResolvedValue({ places }),
  };
}

export function listNames({ suggestions }: Reply, dayNumber?: number): string[] {
  return suggestions
    .filter((suggestion) => suggestion.dayNumber === (dayNumber ?? suggestion.dayNumber))
    .map(({ name }) => name);
}

export function listChipTexts({ chips }: Reply): string[] {
  return chips.map(({ text }) => text);
}

export function savePlan(user: TestUser, planId: string, { suggestions }: Reply) {
  const stops = suggestions.map(({ placeId, dayNumber }) => ({
    id: randomUUID(),
    placeId,
    dayNumber,
  }));
  return user.api.post('/plans').send({ id: planId, title: 'Trip', stops });
}
