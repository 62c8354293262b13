import { desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';

// Newest-first paging across rooms. `sequence` orders one room's rows within a millisecond, and `id` breaks other ties.

type TimeOrderColumns = Record<'createdAt' | 'sequence' | 'id', AnyColumn>;

export const timeCursorSchema = z
  .string()
  .regex(
    /^\d{1,13}_\d{1,15}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'Invalid cursor: expected a cursor from a previous page',
  )
  .transform((cursor) => {
    const [epochMs, sequence, id = ''] = cursor.split('_');
    return { createdAt: new Date(Number(epochMs)), sequence: Number(sequence), id };
  });

type TimeCursor = z.infer<typeof timeCursorSchema>;

export function formatTimeCursor({ createdAt, sequence, id }: TimeCursor): string {
  return `${createdAt.getTime()}_${sequence}_${id}`;
}

export function orderNewestFirst({ createdAt, sequence, id }: TimeOrderColumns): SQL[] {
  return [desc(createdAt), desc(sequence), desc(id)];
}

export function matchRowsAfterCursor(
  { createdAt, sequence, id }: TimeOrderColumns,
  cursor?: TimeCursor,
): SQL | undefined {
  return (
    cursor && sql`(${createdAt}, ${sequence}, ${id}) < (${cursor.createdAt}, ${cursor.sequence}::bigint, ${cursor.id})`
  );
}
