import { z } from 'zod';

import { idSchema } from '../../../lib/schemas.js';

export const MAX_CHANGE_COUNT = 20;

export const applyProposalSchema = z.object({
  changeIndexes: z
    .array(z.int().min(0))
    .min(1)
    .max(MAX_CHANGE_COUNT)
    .overwrite((indexes) => [...new Set(indexes)]),
  listId: idSchema.optional().describe("Takes the new tasks instead of the proposal's own list"),
});

export type ApplyProposalInput = z.infer<typeof applyProposalSchema>;
