import OpenAI from 'openai';
import type { AiConfig } from '../../config/config.ts';
import type { AiClient } from '../aiClient.ts';
import { EXTRACT_PLACES_TASK } from './extractPlaces.task.ts';
import { PARSE_TRIP_REQUEST_TASK } from './parseTripRequest.task.ts';
import { requestCompletion, type CompletionRequest } from './requestCompletion.ts';
import { ANSWER_QUESTION_TASK, DESCRIBE_PLACE_TASK, SUGGEST_PLACES_TASK } from './writing.tasks.ts';

/** The SDK requires a key even when the server takes none. */
const PLACEHOLDER_API_KEY = 'none';

export function createOpenAiClient(config: AiConfig): AiClient {
  const openAi = new OpenAI({
    baseURL: config.baseUrl,
    apiKey: config.apiKey ?? PLACEHOLDER_API_KEY,
    // A failure is refunded and shown with Retry at once, instead of using up the deadline.
    maxRetries: 0,
  });

  function runTask<Output>(request: CompletionRequest<Output>): Promise<Output> {
    return requestCompletion(openAi, config, request);
  }

  return {
    parseTripRequest: async (input, options) => {
      const { request } = await runTask({ task: PARSE_TRIP_REQUEST_TASK, input, ...options });
      return request;
    },
    suggestPlaces: (input, options) => runTask({ task: SUGGEST_PLACES_TASK, input, ...options }),
    answerQuestion: (input, options) => runTask({ task: ANSWER_QUESTION_TASK, input, ...options }),
    describePlace: (input, options) => runTask({ task: DESCRIBE_PLACE_TASK, input, ...options }),
    extractPlaces: ({ texts, jpegImages }, options) =>
      runTask({ task: EXTRACT_PLACES_TASK, input: { texts }, jpegImages, ...options }),
  };
}
