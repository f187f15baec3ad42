import { ApiError } from '@wayfinch/common';
import { APIError, type OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import type { AiConfig } from '../../config/config.ts';
import type { AiCallOptions } from '../aiClient.ts';
import { AiRefusalError } from '../aiRefusalError.ts';
import { removeUnstorableCharacters } from '../removeUnstorableCharacters.ts';
import { createSystemPrompt } from './systemPrompt.ts';

export interface ModelTask<Output> {
  name: string;
  instructions: string;
  outputSchema: z.ZodType<Output>;
  /** Includes the reasoning tokens of a model that uses them. */
  maxCompletionTokens: number;
}

export interface CompletionRequest<Output> extends AiCallOptions {
  task: ModelTask<Output>;
  /** Sent as JSON in the user message, so that user text never joins the instructions. */
  input: unknown;
  jpegImages?: Buffer[];
}

/** The SDK does not validate responses, and a compatible server may send any body. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

function createUserMessage(
  input: unknown,
  jpegImages: Buffer[],
): OpenAI.ChatCompletionMessageParam {
  const text = JSON.stringify(input);
  if (jpegImages.length === 0) return { role: 'user', content: text };

  const imageParts = jpegImages.map((jpeg): OpenAI.ChatCompletionContentPart => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
  }));
  return { role: 'user', content: [{ type: 'text', text }, ...imageParts] };
}

function createRequestBody(
  config: AiConfig,
  { task, input, jpegImages = [], language }: CompletionRequest<unknown>,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const schemaFormat = zodResponseFormat(task.outputSchema, task.name);
  const jsonSchema = schemaFormat.json_schema.schema;
  return {
    model: config.model,
    max_completion_tokens: task.maxCompletionTokens,
    response_format:
      config.responseFormat === 'json_schema' ? schemaFormat : { type: config.responseFormat },
    messages: [
      { role: 'system', content: createSystemPrompt(task.instructions, jsonSchema, language) },
      createUserMessage(input, config.acceptsImages ? jpegImages : []),
    ],
  };
}

/** The message omits the server's error text, which can quote the API key or the input. */
function toCallError(error: unknown, { task, signal }: CompletionRequest<unknown>): ApiError {
  if (signal.aborted) return new ApiError('AI_TIMEOUT', `${task.name} was aborted`);

  const hasStatus = error instanceof APIError && error.status !== undefined;
  const cause = hasStatus ? `status ${error.status}` : 'no readable response';
  return new ApiError('AI_UNAVAILABLE', `${task.name} failed with ${cause}`);
}

function readContent(responseBody: unknown, taskName: string): string {
  const choice = completionSchema.safeParse(responseBody).data?.choices[0];
  if (!choice) throw new ApiError('AI_UNAVAILABLE', `${taskName} returned no completion`);
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new AiRefusalError(taskName);
  }
  if (choice.finish_reason !== 'stop') {
    throw new ApiError(
      'AI_UNAVAILABLE',
      `${taskName} ended with finish_reason ${choice.finish_reason}`,
    );
  }
  return choice.message.content ?? '';
}

function reviveStorableValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? removeUnstorableCharacters(value) : value;
}

/** Without a schema format, models wrap the object in a code fence or precede it with reasoning. */
function parseJsonObject(content: string, taskName: string): unknown {
  const answer = content.replace(/^[\s\S]*<\/think>/, '');
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    return JSON.parse(json, reviveStorableValue);
  } catch {
    throw new ApiError('AI_UNAVAILABLE', `${taskName} returned content that is not JSON`);
  }
}

export async function requestCompletion<Output>(
  openAi: OpenAI,
  config: AiConfig,
  request: CompletionRequest<Output>,
): Promise<Output> {
  const { task } = request;
  // The SDK leaves a listener on the signal of each call, and all calls of a reply share one.
  const signal = AbortSignal.any([request.signal]);
  const responseBody = await openAi.chat.completions
    .create(createRequestBody(config, request), { signal })
    .catch((error: unknown) => {
      throw toCallError(error, request);
    });

  const json = parseJsonObject(readContent(responseBody, task.name), task.name);
  const result = task.outputSchema.safeParse(json);
  if (result.success) return result.data;

  const path = result.error.issues[0]?.path.join('.');
  throw new ApiError('AI_UNAVAILABLE', `${task.name} returned an invalid value at "${path}"`);
}
