import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { z } from 'zod';

interface ApiErrorOptions {
  status?: number;
  field?: string;
  retryAfterSeconds?: number;
}

/** A failed request. `code` is the server's, or one of `offline`, `network_error`, `timeout` and `unexpected_response`. */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status of our API's own answer. Undefined without a response, and for a proxy's error page. */
  readonly status?: number;
  /** The first request field that the server rejected. */
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(code: string, detail: string, { status, field, retryAfterSeconds }: ApiErrorOptions = {}) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const problemSchema = z.object({
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string() })).optional(),
});

/** Converts a response that is not 2xx, whose `body` is parsed JSON or text. */
export function createResponseError(status: number, body: unknown, retryAfterHeader?: unknown): ApiError {
  const { data: problem } = problemSchema.safeParse(body);
  if (!problem) return new ApiError('unexpected_response', `Response with status ${status} is not problem+json`);
  const retryAfterSeconds = Number(retryAfterHeader) || undefined;
  return new ApiError(problem.code, problem.detail, { status, field: problem.errors?.[0]?.field, retryAfterSeconds });
}

export function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (response) return createResponseError(response.status, response.data, response.headers['retry-after']);
  if (!onlineManager.isOnline()) return new ApiError('offline', message);
  const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'timeout' : 'network_error', message);
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}

/** Returns whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status < 500 && status !== 429;
}

/** Returns whether the resource is forbidden or deleted, so that a cached copy must not be shown. */
export function isInaccessibleError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}
