import { setTimeout } from 'node:timers/promises';

import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { extractReasoningMiddleware, streamText, wrapLanguageModel, type ToolSet } from 'ai';
import { z } from 'zod';

import { SECOND_MS } from '../../../lib/clock.js';
import { sanitizeText } from '../../../lib/text.js';
import { convertToModelError, createStatusError, ModelError } from './model-error.js';
import type { ModelConnection } from './schemas.js';

export const MODEL_LIST_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 500;
/** Bounds the memory that a server which ignores `max_tokens` can take. */
const MAX_OUTPUT_LENGTH = 100_000;

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string().overwrite(sanitizeText) })).nullable() });

export interface CompletionRequest {
  connection: ModelConnection;
  model: string;
  system?: string;
  prompt: string;
  maxOutputTokens: number;
  tools?: ToolSet;
  /** Aborts the request, and ends the retries. */
  signal: AbortSignal;
  onText?: (delta: string) => void;
}

export interface ToolCall {
  toolName: string;
  input: unknown;
}

interface Completion {
  text: string;
  /** Not validated. */
  toolCalls: ToolCall[];
  isTruncated: boolean;
}

// A redirect would send a room's messages to a host that the admin did not set.
const fetchWithoutRedirects: typeof fetch = (input, options) => fetch(input, { ...options, redirect: 'manual' });

// Given a model's name as a string, the AI SDK would call a hosted gateway.
function createModel({ baseUrl, apiKey }: ModelConnection, model: string) {
  const provider = createOpenAICompatible({
    name: 'workspace',
    baseURL: baseUrl,
    apiKey,
    fetch: fetchWithoutRedirects,
  });
  return wrapLanguageModel({ model: provider(model), middleware: extractReasoningMiddleware({ tagName: 'think' }) });
}

async function readCompletion({
  connection,
  model,
  signal,
  onText,
  ...options
}: CompletionRequest): Promise<Completion> {
  const { fullStream } = streamText({
    ...options,
    model: createModel(connection, model),
    abortSignal: signal,
    maxRetries: 0,
    // The default handler prints the error, and with it the prompt.
    onError: () => {},
  });

  let text = '';
  const toolCalls: ToolCall[] = [];
  // `textStream` would end normally after an error, an abort or a cut connection.
  for await (const part of fullStream) {
    if (part.type === 'error') throw part.error;
    if (part.type === 'tool-call') toolCalls.push(part);
    if (part.type === 'text-delta') {
      text += part.text;
      if (text.length > MAX_OUTPUT_LENGTH) break;
      onText?.(part.text);
    }
    if (part.type === 'finish' && part.finishReason !== 'error' && part.finishReason !== 'content-filter') {
      return { text, toolCalls, isTruncated: part.finishReason === 'length' };
    }
  }
  throw new ModelError('modelError');
}

async function readModelNames({ baseUrl, apiKey }: ModelConnection): Promise<string[]> {
  const headers = apiKey ? { authorization: `Bearer ${apiKey}` } : undefined;
  const signal = AbortSignal.timeout(MODEL_LIST_TIMEOUT_MS);
  const response = await fetchWithoutRedirects(`${baseUrl}/models`, { headers, signal }).catch(() => {
    throw new ModelError('unreachable');
  });
  const body = await response.json().catch(() => undefined);
  if (!response.ok) throw createStatusError(response.status);
  const modelList = modelListSchema.safeParse(body).data;
  if (!modelList) throw new ModelError('notFound', response.status);
  return modelList.data?.map((model) => model.id) ?? [];
}

function isServerBusy({ statusCode }: ModelError): boolean {
  // llama.cpp answers 503 while it loads a model.
  return statusCode === 429 || statusCode === 503;
}

async function retryUntilAborted<Result>(
  signal: AbortSignal,
  isRetryable: (error: ModelError) => boolean,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  while (!signal.aborted) {
    try {
      return await sendRequest();
    } catch (cause) {
      const error = convertToModelError(cause, signal);
      if (!isRetryable(error)) throw error;
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new ModelError('timeout');
}

/** Retries a refused connection or a busy server until `request.signal` aborts. Throws only `ModelError`. */
export function requestCompletion(request: CompletionRequest): Promise<Completion> {
  const isRetryable = (error: ModelError) => error.reason === 'unreachable' || isServerBusy(error);
  return retryUntilAborted(request.signal, isRetryable, () => readCompletion(request));
}

/** Retries a busy server until `signal` aborts. Throws only `ModelError`. */
export function requestModelNames(connection: ModelConnection, signal: AbortSignal): Promise<string[]> {
  return retryUntilAborted(signal, isServerBusy, () => readModelNames(connection));
}
