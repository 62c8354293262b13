import { APICallError } from 'ai';

import type { AgentFailureReason } from '../../../db/schema/agents.js';

const CONTEXT_ERROR_PATTERN = /context (size|length|window)/i;

/** Has no `cause`, because the AI SDK's errors hold the request body, which must not reach a log. */
export class ModelError extends Error {
  constructor(
    readonly reason: AgentFailureReason,
    readonly statusCode?: number,
  ) {
    super(`Model request failed: reason is ${reason}, statusCode is ${statusCode ?? 'absent'}`);
    this.name = 'ModelError';
  }
}

export function createStatusError(statusCode: number, responseBody = ''): ModelError {
  if (statusCode === 401 || statusCode === 403) return new ModelError('unauthorized', statusCode);
  if (statusCode === 404) return new ModelError('notFound', statusCode);
  return new ModelError(CONTEXT_ERROR_PATTERN.test(responseBody) ? 'contextExceeded' : 'modelError', statusCode);
}

export function convertToModelError(error: unknown, signal: AbortSignal): ModelError {
  if (signal.aborted) return new ModelError('timeout');
  if (error instanceof ModelError) return error;
  if (!APICallError.isInstance(error)) return new ModelError('modelError');
  return error.statusCode ? createStatusError(error.statusCode, error.responseBody) : new ModelError('unreachable');
}
