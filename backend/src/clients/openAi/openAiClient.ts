import type { AiConfig } from '../../config/config.ts';
import type { AiClient } from '../aiClient.ts';

export function createOpenAiClient(config: AiConfig): AiClient {
  return { config };
}
