import { z } from 'zod';

import { AUDIT_ACTIONS } from '../../db/schema/audit.js';
import { idSchema, timestampSchema } from '../../lib/schemas.js';

export const auditEventSchema = z
  .object({
    id: z.int(),
    action: z.enum(AUDIT_ACTIONS).meta({ id: 'AuditAction' }),
    actorId: idSchema.nullable().describe("Null for an operator's command and for a failed sign-in"),
    targetId: idSchema.nullable(),
    targetName: z.string().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    ipAddress: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });

export type AuditEvent = z.infer<typeof auditEventSchema>;
