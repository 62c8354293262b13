import { z } from 'zod';

import { truncateText } from '../../../lib/text.js';
import { MAX_MESSAGE_LENGTH } from '../../messages/schemas.js';

// Senders deviate from their formats, so a missing or mistyped field reads as empty and the rest is still posted.

export const lenientTextSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .transform((value) => truncateText(String(value).trim(), MAX_MESSAGE_LENGTH))
  .catch('');

export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema).catch([]);
}

/** Every schema in `shape` must itself be lenient. */
export function createLenientObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(schema.parse({}));
}
