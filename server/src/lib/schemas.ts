import { z } from 'zod';

/** Lower-cased, so that an id from a request compares equal to the same id from the database. */
export const idSchema = z.uuid().toLowerCase();

/** Duplicates are removed. */
export const idListSchema = z
  .array(idSchema)
  .max(1000)
  .overwrite((ids) => [...new Set(ids)]);

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 string in UTC. */
export const timestampSchema = z.iso.datetime();

/** A time in a request: ISO 8601 with an offset, or a date, which means its start in UTC. */
export const timeInputSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.date()], 'Invalid time: expected an ISO 8601 timestamp or date')
  .transform((text) => new Date(text))
  // PostgreSQL rejects the ISO form of year 0 and of five-digit years.
  .pipe(z.date().min(new Date('0001-01-01')).max(new Date('9999-12-31T23:59:59.999Z')));

/** The response schema of a status without a body. */
export const noContentSchema = z.undefined().describe('No content');

/** A query parameter holding the `nextCursor` of a list that is ordered by an integer column. */
export const integerCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Invalid cursor: expected a cursor from a previous page')
  .transform(Number);

export const cursorQuerySchema = z.object({ cursor: integerCursorSchema.optional() });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query with `LIMIT pageSize + 1`; the extra row only shows that a next page exists. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => string | number,
): List<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? String(getCursor(lastItem)) : null };
}
