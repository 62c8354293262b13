import { z } from 'zod';

import { timeCursorSchema } from '../../db/time-order.js';
import { idSchema, timeInputSchema } from '../../lib/schemas.js';
import { createTextSchema } from '../../lib/text.js';
import { fileSchema } from '../files/schemas.js';
import { messageSchema } from '../messages/schemas.js';
import { taskSchema } from '../tasks/schemas.js';

export const SEARCH_PAGE_SIZE = 30;
const MAX_QUERY_LENGTH = 200;

/** The query parameters of every search route. */
export const searchQuerySchema = z.object({
  query: createTextSchema({ max: MAX_QUERY_LENGTH }).describe('Every term must match. Words in quotes are a phrase.'),
  roomId: idSchema.optional(),
  cursor: timeCursorSchema.optional(),
});

/** The fields that a search result adds to its entity. */
const snippetFields = {
  snippet: z.string().describe('Plain text around the first match'),
  highlights: z
    .array(z.object({ start: z.int(), end: z.int() }).meta({ id: 'TextRange' }))
    .describe('The matches in `snippet`, as UTF-16 offsets in ascending order; `end` is exclusive'),
};

export const messageSearchQuerySchema = searchQuerySchema.extend({
  senderId: idSchema.optional(),
  createdAfter: timeInputSchema.optional().describe('Inclusive'),
  createdBefore: timeInputSchema.optional().describe('Exclusive'),
});

export const messageSearchResultSchema = messageSchema.extend(snippetFields).meta({ id: 'MessageSearchResult' });

export const taskSearchResultSchema = taskSchema.extend(snippetFields).meta({ id: 'TaskSearchResult' });

export const fileSearchResultSchema = fileSchema.extend(snippetFields).meta({ id: 'FileSearchResult' });

export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type TaskSearchResult = z.infer<typeof taskSearchResultSchema>;
export type FileSearchResult = z.infer<typeof fileSearchResultSchema>;
