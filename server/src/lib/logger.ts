import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

// Logs the route pattern instead of the URL, whose query can hold search terms.
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

// Lists the fields to keep: Drizzle's message holds the query parameters, and pg's `detail` holds row values.
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Creates a JSON logger that writes no user content, token or secret. Pass errors under the `err` key. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { req: serializeRequest, err: serializeError },
    },
    destination,
  );
}
