import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops its undeclared fields. The type provider's own serializer encodes instead of parsing,
 * which zod cannot compile and which visits each value twice.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    // Compiled on first use, so that start-up does not wait for every route's schemas.
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};
