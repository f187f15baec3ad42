import type { AiClient } from '@wayfinch/backend/src/clients/aiClient.ts';

export function createCannedAiClient(): AiClient {
  return {};
}
