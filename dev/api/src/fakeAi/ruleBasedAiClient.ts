import type { AiClient } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Database } from '@wayfinch/backend/src/database/database.ts';

export function createRuleBasedAiClient(database: Database): AiClient {
  return { database };
}
