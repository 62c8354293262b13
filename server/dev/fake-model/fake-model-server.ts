import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { composeText } from './compose-text.js';
import { composeToolCalls, type FakeToolCall } from './compose-tool-calls.js';
import { parsePrompt } from './parse-prompt.js';

export const FAKE_MODEL_NAME = 'fake-model';
export const FAKE_MODEL_PATH = '/fake/v1';

/** JSON, so that the app's tests can send it from their own process. */
export interface FakeModelBehavior {
  /** Replace what is composed from the prompt. */
  text?: string;
  toolCalls?: FakeToolCall[];
  /** The listed models. Only `FAKE_MODEL_NAME` accepts a chat request. */
  models?: string[];
  apiKey?: string;
  /** The next requests get these responses, one each. */
  errors?: { status: number; message?: string; location?: string }[];
  refusesTools?: boolean;
  wordDelayMs?: number;
  /** Holds a stream after this many words, until the behavior is set again. */
  pauseAfterWordCount?: number;
  /** Null ends the stream without a finish reason. */
  finishReason?: string | null;
}

interface ReceivedChatRequest {
  body: { model: string; max_tokens: number; messages: { role: string; content: string }[]; tools?: unknown[] };
  isAborted: boolean;
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, status: number, message = 'Request failed'): void {
  sendJson(response, status, { error: { message } });
}

function writeChunk(response: ServerResponse, delta: object, finishReason: string | null = null): void {
  response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`);
}

/** An OpenAI-compatible server on a loopback port. It runs no model. */
export class FakeModelServer {
  readonly requests: ReceivedChatRequest[] = [];
  readonly #server = createServer((request, response) =>
    this.#handleRequest(request, response).catch(() => response.destroy()),
  );
  readonly #events = new EventEmitter().setMaxListeners(Infinity);
  #behavior: FakeModelBehavior = {};
  #port = 0;

  get url(): string {
    return `http://127.0.0.1:${this.#port}${FAKE_MODEL_PATH}`;
  }

  /** After `stop`, listens on the same port again. */
  async start(): Promise<this> {
    await once(this.#server.listen(this.#port, '127.0.0.1').unref(), 'listening');
    // A listening TCP server always has an AddressInfo.
    this.#port = (this.#server.address() as AddressInfo).port;
    return this;
  }

  async stop(): Promise<void> {
    this.#server.close().closeAllConnections();
    await once(this.#server, 'close');
  }

  setBehavior(behavior: FakeModelBehavior): void {
    this.#behavior = behavior;
    this.#events.emit('behaviorChange');
  }

  async #handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { apiKey, errors, refusesTools, models = [FAKE_MODEL_NAME] } = this.#behavior;
    const error = errors?.shift();
    if (error?.location) response.setHeader('location', error.location);
    if (error) return sendError(response, error.status, error.message);
    if (apiKey && request.headers.authorization !== `Bearer ${apiKey}`) return sendError(response, 401);
    if (request.url === `${FAKE_MODEL_PATH}/models`)
      return sendJson(response, 200, { data: models.map((id) => ({ id })) });
    if (request.url !== `${FAKE_MODEL_PATH}/chat/completions`) return sendError(response, 404);

    const chatRequest: ReceivedChatRequest = { body: JSON.parse(await readText(request)), isAborted: false };
    this.requests.push(chatRequest);
    response.once('close', () => (chatRequest.isAborted = !response.writableEnded));
    if (chatRequest.body.model !== FAKE_MODEL_NAME) return sendError(response, 404, 'Model not found');
    if (chatRequest.body.tools && refusesTools) return sendError(response, 400, 'Tools are not enabled');
    await this.#streamCompletion(chatRequest, response);
  }

  async #streamCompletion({ body }: ReceivedChatRequest, response: ServerResponse): Promise<void> {
    const { text, toolCalls, wordDelayMs, pauseAfterWordCount, finishReason = 'stop' } = this.#behavior;
    const prompt = parsePrompt(body.messages.at(-1)?.content ?? '');
    response.writeHead(200, { 'content-type': 'text/event-stream' });

    if (body.tools) {
      for (const [index, { name, input }] of (toolCalls ?? composeToolCalls(prompt)).entries()) {
        const call = { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) };
        writeChunk(response, { tool_calls: [{ index, id: `call_${index}`, type: 'function', function: call }] });
      }
    } else {
      for (const [index, word] of (text ?? composeText(prompt)).split(/(?=\s)/).entries()) {
        if (index === pauseAfterWordCount) await once(this.#events, 'behaviorChange');
        if (wordDelayMs) await setTimeout(wordDelayMs);
        writeChunk(response, { content: word });
      }
    }
    writeChunk(response, {}, finishReason);
    response.end(finishReason ? 'data: [DONE]\n\n' : undefined);
  }
}
