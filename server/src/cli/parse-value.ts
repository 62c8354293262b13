import type { Command } from 'commander';
import type { z } from 'zod';

/** Exits with a message that names `label` if `value` does not match `schema`. */
export function parseValue(command: Command, label: string, schema: z.ZodType<string>, value: string): string {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  return command.error(`error: ${label}: ${result.error.issues.map((issue) => issue.message).join('; ')}`);
}
