import { z } from 'zod';

import { idParamsSchema, idSchema, timestampSchema } from '../../../lib/schemas.js';
import { nameSchema } from '../../../lib/text.js';

export const serviceAccountSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    roomIds: z.array(z.uuid()).describe('Omits the private rooms that the caller is not in'),
    tokenSuffix: z.string().nullable().describe("The token's last four characters; null after it was revoked"),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable().describe('The last use of the current token, accurate to one minute'),
  })
  .meta({ id: 'ServiceAccount' });

export const issuedServiceAccountSchema = serviceAccountSchema
  .extend({ token: z.string().describe('Returned only this once') })
  .meta({ id: 'IssuedServiceAccount' });

export const roomServiceAccountSchema = serviceAccountSchema
  .pick({ id: true, name: true })
  .extend({ isAttached: z.boolean() })
  .meta({ id: 'RoomServiceAccount' });

export const serviceAccountFieldsSchema = z.object({ name: nameSchema });

export const roomServiceAccountParamsSchema = idParamsSchema.extend({ serviceAccountId: idSchema });

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;
export type IssuedServiceAccount = z.infer<typeof issuedServiceAccountSchema>;
export type RoomServiceAccount = z.infer<typeof roomServiceAccountSchema>;
