import { z } from 'zod';

import { retentionRunStatus } from '../../db/schema/retention.js';
import { timestampSchema } from '../../lib/schemas.js';
import { roomTypeSchema } from '../rooms/schemas.js';
import { MAX_RETENTION_DAYS } from '../workspace/schemas.js';

const messageCountSchema = z.int().describe('Leaves out notices and messages that were already deleted');

export const retentionRunSchema = z
  .object({
    status: z.enum(retentionRunStatus.enumValues),
    messageCount: messageCountSchema,
    roomCount: z.int().describe('The rooms that those messages were in'),
    startedAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'RetentionRun' });

export const retentionStatusSchema = z
  .object({ lastRun: retentionRunSchema.nullable() })
  .meta({ id: 'RetentionStatus' });

export const roomPreviewQuerySchema = z.object({
  retentionDays: z.coerce.number().int().min(1).max(MAX_RETENTION_DAYS),
});

export const defaultPreviewQuerySchema = roomPreviewQuerySchema.extend({ roomType: roomTypeSchema });

export const retentionPreviewSchema = z.object({ messageCount: messageCountSchema }).meta({ id: 'RetentionPreview' });

export type RetentionRun = z.infer<typeof retentionRunSchema>;
export type RetentionStatus = z.infer<typeof retentionStatusSchema>;
export type RetentionPreview = z.infer<typeof retentionPreviewSchema>;
