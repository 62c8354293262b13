import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { z } from 'zod';

import { HttpError, NotFoundError, RateLimitError, ValidationError } from '../lib/errors.js';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

const fieldErrorSchema = z
  .object({
    field: z.string().describe('Dotted path within the body, query or path parameters, such as `memberIds.2`'),
    code: z.string(),
    detail: z.string(),
  })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable identifier of the failure'),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional().describe('The invalid fields of a 400 response'),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

type Problem = Omit<z.infer<typeof problemSchema>, 'title'>;

const MAX_FIELD_ERRORS = 20;

const CODES_BY_STATUS: Record<number, string> = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function convertToProblem(error: FastifyError): Problem {
  const { statusCode: status = 500, code, message: detail } = error;
  if (error instanceof ValidationError) return { status, code, detail, errors: [{ field: error.field, code, detail }] };
  if (error instanceof HttpError) return { status, code, detail };

  if (error.validation) {
    const errors = error.validation.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
      field: issue.instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
      code: issue.keyword,
      detail: String(issue.message),
    }));
    const summary = errors.map((fieldError) => `${fieldError.field}: ${fieldError.detail}`).join('; ');
    return { status, code: 'invalid_input', detail: summary, errors };
  }

  // Fastify's own refusals: malformed JSON, an oversized body, an unknown content type.
  if (status < 500) return { status, code: CODES_BY_STATUS[status] ?? 'invalid_request', detail };
  return { status: 500, code: 'internal_error', detail: 'The server failed to handle the request' };
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const problem = convertToProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply
    .code(problem.status)
    .type(PROBLEM_CONTENT_TYPE)
    .send({ title: STATUS_CODES[problem.status], ...problem });
}

/** Answers every failure with problem details. */
export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.url}`);
  });
});
